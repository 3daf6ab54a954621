import { exposureAt, findSequence, shotLength } from '@pegbar/model';
import { openShotNotes } from '@pegbar/sync';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Editing } from '../editing/editing.ts';
import type { Screen } from '../screen/screen.ts';
import type { View } from '../screen/view.ts';
import type { Playback } from '../timeline/playback.ts';
import type { Workspace } from '../workspace.ts';
import { drawOverOverlay } from './draw-overs.ts';
import type { NoteSpot } from './note-draft.ts';
import { NO_NOTES, placeNotes, type PlacedNote } from './placed-notes.ts';

/** More on one frame would hide the drawing. The newest show, and any other when it is selected. */
const MOST_DRAW_OVERS_SHOWN = 6;
/** A scrub passes many notes, and fetches none of their draw-overs until it slows to this. */
const REST_MS = 200;

interface NotesParts {
  readonly shotId: string;
  readonly editing: Editing;
  readonly screen: Screen;
  readonly view: View;
  readonly playback: Playback;
  readonly workspace: Pick<Workspace, 'platform' | 'notes'>;
}

interface Reading {
  /** While the notes are being read, the draw-overs at the playhead show. */
  readonly isReading: boolean;
  readonly selectedId: string | undefined;
  /** Where a new note is being made. */
  readonly writingAt: Pick<NoteSpot, 'frame' | 'sequenceId'> | undefined;
  /** The version that a note was made on, while it is compared with the shot. */
  readonly compared: { readonly versionId: string; readonly frame: number } | undefined;
  /** Their draw-overs show on every frame, until they are resolved. */
  readonly onLightTable: readonly string[];
}

/** The open shot's notes: where they are, which is selected, and which draw-overs show. */
export function openNotes({ shotId, editing, screen, view, playback, workspace }: NotesParts) {
  const { previews, cursor } = editing;
  const { store, clock } = workspace.platform;
  const list = openShotNotes(workspace.platform, workspace.notes, shotId);
  const placed = createStore(() => NO_NOTES);
  const state = createStore<Reading>(() => ({
    isReading: false,
    selectedId: undefined,
    writingAt: undefined,
    compared: undefined,
    onLightTable: [],
  }));
  /** Whether an unresolved note is on the playhead's frame, and whether a draw-over lies on the light table. */
  const sight = createStore(() => ({ isAtNote: false, isTracing: false }));
  const drawOvers = drawOverOverlay({ ...editing, screen, view });
  /** A note that was asked for before it had arrived. */
  let awaitedId: string | undefined;
  let restTimer: unknown;

  const lightTableKey = `light-table-notes/shot/${shotId}`;
  store.get(lightTableKey).then(
    (stored) => stored && state.setState({ onLightTable: JSON.parse(stored as string) as string[] }),
    () => undefined,
  );

  function isInSight({ note, frame, sequenceId }: PlacedNote): boolean {
    const { content } = previews;
    const sequence = sequenceId === undefined ? undefined : findSequence(content, sequenceId);
    const shown = sequence && exposureAt(sequence, cursor.current.frame, shotLength(content));
    return frame === cursor.current.frame || shown?.drawing.id === note.drawingId;
  }

  const hasOpenDrawOver = ({ note }: PlacedNote) => note.drawOver !== null && !note.resolved;

  const openAtPlayhead = () =>
    (placed.getState().byFrame.get(cursor.current.frame) ?? []).filter(({ note }) => !note.resolved);

  /** Runs at each frame of a scrub, so it looks notes up and never goes through them all. */
  function showDrawOvers(): void {
    const { isReading, selectedId, onLightTable } = state.getState();
    const { byId } = placed.getState();
    const selected = byId.get(selectedId ?? '');
    const atPlayhead = isReading && restTimer === undefined ? openAtPlayhead() : [];
    const inSight =
      selected && isInSight(selected)
        ? [selected]
        : atPlayhead.filter(hasOpenDrawOver).slice(-MOST_DRAW_OVERS_SHOWN);
    const traced = playback.direction
      ? []
      : onLightTable.flatMap((id) => byId.get(id) ?? []).filter(hasOpenDrawOver);
    drawOvers.show(
      inSight.filter((each) => each.note.drawOver && !traced.includes(each)),
      traced,
    );
    const seen = {
      isAtNote: !playback.direction && openAtPlayhead().length > 0,
      isTracing: traced.length > 0,
    };
    if (!shallow(seen, sight.getState())) sight.setState(seen);
  }

  function followPlayhead(): void {
    clock.clearTimeout(restTimer);
    const rest = () => {
      restTimer = undefined;
      showDrawOvers();
    };
    restTimer = state.getState().isReading ? clock.setTimeout(rest, REST_MS) : undefined;
    showDrawOvers();
  }

  /** Goes to a note, now or once it has arrived. */
  function select(noteId: string | undefined): void {
    const found = placed.getState().byId.get(noteId ?? '');
    awaitedId = found ? undefined : noteId;
    state.setState({ selectedId: noteId });
    if (!found) return;
    playback.pause();
    cursor.seek(found.frame, found.sequenceId);
  }

  function read(noteId: string | undefined): void {
    select(noteId);
    state.setState({ isReading: true });
  }

  function keepOnLightTable(onLightTable: readonly string[]): void {
    state.setState({ onLightTable });
    // On a full device the choice lasts only while the shot is open.
    store.write({ put: [[lightTableKey, JSON.stringify(onLightTable)]] }).catch(() => false);
  }

  function place(): void {
    placed.setState(placeNotes(list.state.getState().notes, previews.content, placed.getState()), true);
    if (awaitedId !== undefined && placed.getState().byId.has(awaitedId)) select(awaitedId);
    showDrawOvers();
  }
  place();

  const stops = [
    list.state.subscribe(place),
    previews.state.subscribe(({ content }, before) => content !== before.content && place()),
    cursor.state.subscribe(({ frame }, before) => frame !== before.frame && followPlayhead()),
    playback.state.subscribe(showDrawOvers),
    state.subscribe(showDrawOvers),
  ];

  return {
    list,
    outbox: workspace.notes.state,
    placed,
    state,
    drawOvers: drawOvers.state,
    sight,
    /** Replies that are not sent yet, by their note's id. */
    typedReplies: new Map<string, string>(),
    select,
    /** Opens the notes at one of them, or at their list. */
    read,

    readAtPlayhead(): void {
      const [only, ...more] = openAtPlayhead();
      read(more.length === 0 ? only?.note.id : undefined);
    },

    startWriting(): void {
      playback.pause();
      state.setState({ writingAt: { frame: cursor.current.frame, sequenceId: cursor.current.sequence?.id } });
    },
    stopWriting: () => state.setState({ writingAt: undefined }),

    compare(compared: Reading['compared']): void {
      playback.pause();
      state.setState({ compared });
    },

    setReading(isReading: boolean): void {
      if (!isReading) select(undefined);
      state.setState({ isReading });
    },

    setOnLightTable(noteId: string, isOn: boolean): void {
      const others = state.getState().onLightTable.filter((id) => id !== noteId);
      keepOnLightTable(isOn ? [...others, noteId] : others);
    },
    clearLightTable: () => keepOnLightTable([]),

    dispose(): void {
      for (const stop of stops) stop();
      clock.clearTimeout(restTimer);
      drawOvers.dispose();
      list.close();
    },
  };
}
