import type { Note, Transform } from '@pegbar/model';
import { compose, drawWithSkia, type DrawStep } from '@pegbar/render';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { ImageStatus } from '../bitmaps/bitmap-images.ts';
import type { Editing } from '../editing/editing.ts';
import type { Screen } from '../screen/screen.ts';
import type { View } from '../screen/view.ts';
import type { PlacedNote } from './placed-notes.ts';

/** On the light table, the artist's own line must show through. */
const TRACING_OPACITY = 0.45;

/** `fromSequence` takes the pixels of the note's sequence to the target's units. */
export function drawOverSteps({ drawOver }: Note, fromSequence: Transform, opacity: number): DrawStep[] {
  if (!drawOver) return [];
  const transform = compose(fromSequence, drawOver.transform);
  return [{ type: 'bitmap', key: drawOver.key, transform, blend: 'normal', opacity }];
}

interface DrawOverParts extends Pick<Editing, 'graphics' | 'images'> {
  readonly screen: Screen;
  readonly view: View;
}

/**
 * Shows draw-overs above the artwork. They are an overlay of the screen and never among a frame's steps, which is
 * why no export, fill or eyedropper sees them.
 */
export function drawOverOverlay({ graphics, images, screen, view }: DrawOverParts) {
  const state = createStore<{ images: ImageStatus }>(() => ({ images: 'loaded' }));
  let solid: readonly PlacedNote[] = [];
  let faint: readonly PlacedNote[] = [];
  let keys: string[] = [];

  function refresh(): void {
    const status = images.statusOf(keys);
    if (status !== state.getState().images) state.setState({ images: status });
    screen.redraw();
  }
  const claim = images.claim('screen', refresh);

  const stepsOf = (notes: readonly PlacedNote[], opacity: number) =>
    notes.flatMap(({ note, sequenceId }) =>
      drawOverSteps(
        note,
        sequenceId === undefined ? view.frameTransform : view.transformOf(sequenceId),
        opacity,
      ),
    );

  screen.addOverlay((canvas) => {
    if (keys.length === 0) return;
    const steps = [...stepsOf(faint, TRACING_OPACITY), ...stepsOf(solid, 1)];
    drawWithSkia(graphics.skia, canvas, steps, { imageOf: (key) => images.get(key) });
  });

  return {
    state,
    show(nextSolid: readonly PlacedNote[], nextFaint: readonly PlacedNote[]): void {
      if (shallow(solid, nextSolid) && shallow(faint, nextFaint)) return;
      [solid, faint] = [nextSolid, nextFaint];
      keys = [...nextSolid, ...nextFaint].flatMap(({ note }) => note.drawOver?.key ?? []);
      claim.want(keys);
      refresh();
    },
    dispose: () => claim.release(),
  };
}
