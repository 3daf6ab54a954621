import {
  findSequence,
  keyAt,
  keysOf,
  motionOf,
  shotLength,
  stepsToKeys,
  together,
  type Easing,
  type Motion,
  type ShotContent,
  type Step,
  type Track,
} from '@pegbar/model';
import type { Point } from '@pegbar/render';
import { createStore } from 'zustand/vanilla';
import type { Editing } from '../editing/editing.ts';
import { reasonLocked } from '../editing/sequence-lock.ts';
import type { LiveChange } from '../sound/sound-commands.ts';
import type { Playback } from '../timeline/playback.ts';
import type { ToolMode } from '../tools/tool-mode.ts';
import { inkMiddleOf } from './ink-box.ts';
import {
  frameBetweenNeighbours,
  keyOrPoseAt,
  leadingKey,
  pivotOnceKeyed,
  stepsToChange,
  stepsToPivot,
  type KeyChange,
  type KeyPlace,
} from './key-edits.ts';

export type KeyCommands = ReturnType<typeof keyCommands>;

/** Each edit is one undo step, and undoing it comes back to its frame. */
export function keyCommands(editing: Editing, playback: Playback, toolMode: ToolMode) {
  const { cursor, previews, queue, history, notify } = editing;
  /** While `placesPivot`, the next press on the canvas puts the sequence's pivot there. */
  const state = createStore(() => ({ ofCamera: false, placesPivot: false }));

  // Choosing a sequence means to move that one.
  cursor.state.subscribe(({ sequence }, before) => {
    if (sequence?.id !== before.sequence?.id) state.setState({ ofCamera: false, placesPivot: false });
  });

  let copied: Motion | undefined;

  /** The camera or the current sequence, at the playhead. */
  function here(): KeyPlace {
    const { sequence, frame } = cursor.current;
    return { track: state.getState().ofCamera ? null : (sequence?.id ?? null), frame };
  }

  function goTo({ track, frame }: KeyPlace): void {
    playback.pause();
    state.setState({ ofCamera: track === null, placesPivot: false });
    cursor.seek(frame, track ?? undefined);
  }

  function commit({ track, frame }: KeyPlace, steps: readonly Step[]): void {
    if (steps.length === 0) return;
    const at = { frame, sequenceId: track ?? cursor.current.sequence?.id };
    if (!history.commit(together(steps), { at })) return;
    const lastFrame = shotLength(previews.content);
    if (steps.some((step) => step.type === 'setKey' && step.key.frame > lastFrame)) {
      notify(`The shot ends at frame ${lastFrame}. Hold a drawing for longer to play up to this key.`);
    }
  }

  function edit(place: KeyPlace, stepsFor: (content: ShotContent) => readonly Step[]): void {
    queue.add(() => commit(place, stepsFor(previews.content)));
  }

  /** The steps are worked out again at the end, since others may have changed the keys meanwhile. */
  function live<Value>(
    place: KeyPlace,
    stepsFor: (content: ShotContent, value: Value) => readonly Step[],
  ): LiveChange<Value> {
    const [before, preview] = [previews.content, previews.show({})];
    let shown: Value | undefined;
    return {
      show(value) {
        shown = value;
        preview.update({ op: together(stepsFor(before, value)) });
      },
      commit: () =>
        queue.add(() => {
          preview.remove();
          if (shown !== undefined) commit(place, stepsFor(previews.content, shown));
        }),
      cancel: () => preview.remove(),
    };
  }

  function pivotOf(content: ShotContent, { track, frame }: KeyPlace): Point {
    const sequence = track === null ? undefined : findSequence(content, track);
    return sequence ? pivotOnceKeyed(sequence, inkMiddleOf(editing, sequence, frame)) : { x: 0, y: 0 };
  }

  function withPivot(content: ShotContent, place: KeyPlace, steps: readonly Step[]): readonly Step[] {
    if (place.track === null || steps.length === 0) return steps;
    return [...stepsToPivot(content, place.track, pivotOf(content, place)), ...steps];
  }

  function adjust(place = here()): LiveChange<KeyChange> {
    playback.pause();
    return live(place, (content, change) => withPivot(content, place, stepsToChange(content, place, change)));
  }

  return {
    state,
    here,
    goTo,
    pivotOf,
    adjust,

    /** Takes up the Animate tool, on a sequence or with null on the camera. */
    animate(track: Track, frame = cursor.current.frame): void {
      goTo({ track, frame });
      toolMode.choose('animate');
    },

    reasonNotToChange({ track }: KeyPlace): string | undefined {
      const sequence = track === null ? undefined : findSequence(previews.content, track);
      return history.reasonReadOnly ?? (sequence?.locked ? reasonLocked(sequence) : undefined);
    },

    /** Makes a key there if there is none. */
    change(change: KeyChange, place = here()): void {
      const edited = adjust(place);
      edited.show(change);
      edited.commit();
    },

    /** Of the key that leads through that frame. With no keys yet, it makes one. */
    setEasing(easing: Easing, place = here()): void {
      edit(place, (content) => {
        const { track: sequenceId, frame } = place;
        const leading = leadingKey(keysOf(content, sequenceId), frame);
        if (leading) return stepsToChange(content, { ...place, frame: leading.frame }, { easing });
        const key = { ...keyOrPoseAt(content, place), easing };
        return withPivot(content, place, [{ type: 'setKey', sequenceId, key }]);
      });
    },

    /** It keeps what shows at that frame, such as the pose that a move is to start from. */
    addKey(place = here()): void {
      goTo(place);
      edit(place, (content) => {
        if (keyAt(content, place.track, place.frame)) return [];
        return withPivot(content, place, [
          { type: 'setKey', sequenceId: place.track, key: keyOrPoseAt(content, place) },
        ]);
      });
    },

    deleteKey(place = here()): void {
      const { track: sequenceId, frame } = place;
      edit(place, (content) =>
        keyAt(content, sequenceId, frame) ? [{ type: 'deleteKey', sequenceId, frame }] : [],
      );
    },

    deleteAllKeys(track: Track): void {
      edit({ track, frame: cursor.current.frame }, (content) =>
        stepsToKeys(keysOf(content, track), [], track),
      );
    },

    hasCopy: () => copied !== undefined,

    copyKeys(track: Track): void {
      const sequence = track === null ? undefined : findSequence(previews.content, track);
      copied = motionOf({ ...sequence, keys: keysOf(previews.content, track) });
    },

    /** In place of its own keys, and with the pivot and parallax, so that a mouth moves as one with its body. */
    pasteKeys(track: Track): void {
      if (!copied) return;
      const { keys, ...set } = copied;
      edit({ track, frame: cursor.current.frame }, (content) => [
        ...(track === null ? [] : [{ type: 'updateMotion', sequenceId: track, set } as const]),
        ...stepsToKeys(keysOf(content, track), keys, track),
      ]);
    },

    /** Show it a frame. The key stops at its neighbours, and the playhead goes with it. */
    retime(place: KeyPlace): LiveChange<number> {
      const { track: sequenceId, frame } = place;
      const before = previews.content;
      const moving = live(place, (_, to: number) =>
        to === frame ? [] : [{ type: 'updateKey', sequenceId, frame, set: { frame: to } }],
      );
      goTo(place);
      return {
        ...moving,
        show(wanted) {
          const to = frameBetweenNeighbours(before, place, wanted);
          if (to === cursor.current.frame) return;
          moving.show(to);
          cursor.seek(to);
        },
      };
    },

    /** To the next key, or with -1 to the one before. */
    step(by: 1 | -1): void {
      const { track, frame } = here();
      const beyond = keysOf(previews.content, track).filter((key) => Math.sign(key.frame - frame) === by);
      const key = beyond.at(by > 0 ? 0 : -1);
      if (key) goTo({ track, frame: key.frame });
    },

    adjustParallax: (sequenceId: string) =>
      live({ track: sequenceId, frame: cursor.current.frame }, (content, parallax: number) =>
        parallax === motionOf(findSequence(content, sequenceId) ?? {}).parallax
          ? []
          : [{ type: 'updateMotion', sequenceId, set: { parallax } }],
      ),

    adjustPivot: (sequenceId: string) =>
      live({ track: sequenceId, frame: cursor.current.frame }, (content, pivot: Point) =>
        stepsToPivot(content, sequenceId, pivot),
      ),
  };
}
