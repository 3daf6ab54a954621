import {
  anchorAt,
  formatDrawOverKey,
  IDENTITY,
  noteTextSchema,
  placementAt,
  placeOfNote,
  sequencesShownAt,
  type DrawOver,
} from '@pegbar/model';
import { DEFAULT_ERASER, type StrokeStyle } from '@pegbar/paint';
import { compose, invert } from '@pegbar/render';
import { createStore } from 'zustand/vanilla';
import { Previews } from '../editing/previews.ts';
import { createGestureRecogniser, type Gesture } from '../gestures/index.ts';
import { Screen } from '../screen/screen.ts';
import { View } from '../screen/view.ts';
import { Cursor } from '../timeline/cursor.ts';
import { Playback } from '../timeline/playback.ts';
import type { Drag } from '../tools/tool.ts';
import type { Workspace } from '../workspace.ts';
import { DrawOverPad } from './draw-over-pad.ts';
import { unfinishedNote } from './unfinished-note.ts';

export type NoteDraft = Awaited<ReturnType<typeof openNoteDraft>>;

export interface NoteSpot {
  readonly shotId: string;
  readonly frame: number;
  /** The sequence that the note is about, if it shows at that frame. Otherwise the top one that does. */
  readonly sequenceId?: string | undefined;
  /** For a frame that the server drew: a device's copy that is older is fetched again. */
  readonly isFromServer?: boolean;
}

export function shotAsItIs({ shots }: Workspace, { shotId, isFromServer }: NoteSpot) {
  return shots.visit(shotId, async (replica) => {
    if (isFromServer && !replica.fromServer) await replica.refresh().catch(() => undefined);
    return replica.state.getState();
  });
}

/** A note that is being made: one frame on a screen of its own, under a clear sheet. It needs no editor and no lock. */
export async function openNoteDraft(workspace: Workspace, spot: NoteSpot) {
  const { platform, images, notePen, preferences } = workspace;
  // It stands still under the pen, whatever others do to the shot meanwhile.
  const seen = await shotAsItIs(workspace, spot);
  const { shot, content } = seen;
  const canvasSize = { width: shot.width, height: shot.height };

  const unfinished = unfinishedNote(platform.store, shot.id);
  const resumed = await unfinished.load();
  const place = resumed && placeOfNote(resumed.anchor, content);

  const previews = new Previews({ state: createStore(() => seen) });
  const cursor = new Cursor(previews);
  cursor.seek(place?.frame ?? spot.frame);
  const { frame } = cursor.current;
  const playback = new Playback({ ...platform, cursor, previews, fps: shot.fps });
  const view = new View(canvasSize);
  const screen = new Screen({ ...platform, canvasSize, images, previews, cursor, view, playback });

  const pad = new DrawOverPad(workspace, canvasSize, resumed?.marks ?? [], screen.redraw);
  screen.addOverlay((canvas) => {
    const [a, b, c, d, e, f] = view.frameTransform;
    canvas.save();
    canvas.concat([a, c, e, b, d, f, 0, 0, 1]);
    pad.draw(canvas);
    canvas.restore();
  });

  const sequences = sequencesShownAt(content, frame);
  const { sequenceId } = anchorAt(
    content,
    frame,
    sequences.find(({ id }) => id === (place?.sequence?.id ?? spot.sequenceId))?.id,
  );
  const state = createStore(() => ({ sequenceId, text: resumed?.text ?? '', isErasing: false }));
  const words = () => ({
    anchor: anchorAt(content, frame, state.getState().sequenceId),
    text: state.getState().text,
  });
  state.subscribe(() => unfinished.keep(words()));
  pad.state.subscribe(() => unfinished.keep(words(), pad.marks));

  function styleOf(isErasing: boolean): StrokeStyle {
    const { brush, hex } = notePen.getState();
    const common = { color: { hex, alpha: 1 }, seed: Math.floor(platform.random() * 2 ** 32) };
    if (!isErasing) return { ...common, brush, mode: 'paint' };
    return {
      ...common,
      brush: { ...DEFAULT_ERASER, width: Math.max(DEFAULT_ERASER.width, brush.width) },
      mode: 'erase',
    };
  }

  let drag: Drag | undefined;
  function take(gesture: Gesture): void {
    switch (gesture.type) {
      case 'dragStart': {
        const style = styleOf(gesture.purpose === 'erase' || state.getState().isErasing);
        const first = view.sampleOnCanvas(gesture.sample, view.frameTransform);
        drag = gesture.purpose === 'sample' ? undefined : pad.begin(style, first);
        return;
      }
      case 'dragMove':
        return drag?.move(gesture.samples.map((sample) => view.sampleOnCanvas(sample, view.frameTransform)));
      case 'dragEnd':
        return drag?.end(gesture.timeMs);
      case 'dragCancel':
        return drag?.cancel();
      case 'transformChange':
        return view.change(gesture.change);
      case 'resetView':
        return view.reset();
      case 'undo':
      case 'redo':
        return pad[gesture.type]();
      default:
    }
  }
  const input = createGestureRecogniser({
    clock: platform.clock,
    emit: take,
    penOnly: () => preferences.getState().penOnly,
  });

  /** It is drawn at the frame's own size, so it is sharp however its sequence is scaled, and placed within that sequence. */
  async function finishDrawOver(): Promise<{ drawOver: DrawOver; png: Uint8Array } | undefined> {
    const { bitmap } = pad;
    if (!bitmap) return undefined;
    const sequence = sequences.find(({ id }) => id === state.getState().sequenceId);
    const placement = sequence ? placementAt(content, sequence, frame, canvasSize).transform : IDENTITY;
    const drawOver = {
      key: formatDrawOverKey(shot.filmId, platform.newId()),
      transform: compose(invert(placement), bitmap.transform),
    };
    return { drawOver, png: await platform.graphics.encodePng(bitmap.image) };
  }

  return {
    shot,
    frame,
    /** It is the note that was left unfinished in this shot, on its own frame, and not a new one. */
    isResumed: resumed !== undefined,
    /** Those that the note could be about, top first. */
    sequences,
    state,
    pen: notePen,
    settings: workspace.settings,
    pad,
    view,
    screen,
    input,

    /** Gives the note's id once the note is safe on the device. */
    async post(): Promise<string> {
      input.reset();
      const { drawOver = null, png } = (await finishDrawOver()) ?? {};
      const { anchor, text } = words();
      const note = {
        ...anchor,
        text: noteTextSchema.parse(text),
        drawOver,
        // With unsent work, what its author saw is the shot as it will be once that has arrived.
        shotUpdatedAt: seen.save.pendingOps === 0 ? shot.updatedAt : undefined,
      };
      const noteId = platform.newId();
      await workspace.notes.add(shot.id, { type: 'add', noteId, note }, png);
      await unfinished.forget();
      return noteId;
    },

    discard(): void {
      input.reset();
      void unfinished.forget();
    },

    close(): void {
      input.reset();
      for (const part of [screen, pad, cursor, previews]) part.dispose();
    },
  };
}
