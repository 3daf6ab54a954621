import { compose, drawTinted } from '@pegbar/render';
import type { Editing } from '../editing/editing.ts';
import type { Platform } from '../platform.ts';
import type { DrawSkins } from '../screen/draw-frame.ts';
import type { Screen } from '../screen/screen.ts';
import type { View } from '../screen/view.ts';
import type { Playback } from '../timeline/playback.ts';
import type { DragStart } from '../tools/tool.ts';
import { Flipper } from './flipper.ts';
import { openOnionSettings } from './onion-settings.ts';
import { Shifter } from './shifter.ts';
import { followSkins, type Skin } from './skins.ts';

export { FLIP_REACH } from './flipper.ts';

interface LightTableParts {
  readonly shotId: string;
  readonly editing: Editing;
  readonly screen: Screen;
  readonly view: View;
  readonly playback: Playback;
  readonly platform: Platform;
}

/** Onion skin, flipping, and shift and trace. They change only what the screen shows, so nothing else can see them. */
export function openLightTable({ shotId, editing, screen, view, playback, platform }: LightTableParts) {
  const { clock } = platform;
  const onion = openOnionSettings(platform, shotId);
  const skins = followSkins({ ...editing, onion, playback, clock, redraw: screen.redraw });
  const flipper = new Flipper({ ...editing, playback, clock });
  const shifter = new Shifter({ ...editing, onion, skins, view, playback });
  const isFlipping = () => flipper.state.getState().offset !== undefined;

  /** The nearest lies on top, whichever way they are laid. */
  function painterOf(nearestFirst: readonly Skin[]): DrawSkins {
    return (canvas, how) => {
      for (const skin of how.operator === 'normal' ? [...nearestFirst].reverse() : nearestFirst) {
        const shift = shifter.shiftOf(skin);
        const sheets = skins
          .sheetsOf(skin)
          .map(({ image, transform }) => ({ image, transform: compose(shift, transform) }));
        drawTinted(editing.graphics.skia, canvas, sheets, { ...skin, ...how });
      }
    };
  }

  function light(): void {
    const shown = skins.state.getState().skins;
    // Skins would blur the movement that a flip is meant to show.
    const drawSkins = shown.length > 0 && !isFlipping() ? painterOf(shown) : undefined;
    screen.setLighting({ drawSkins, flippedFrame: () => flipper.frame });
  }

  skins.state.subscribe(light);
  flipper.state.subscribe(light);
  shifter.state.subscribe(screen.redraw);
  screen.addOverlay((canvas) => {
    if (!isFlipping()) shifter.drawHandles(canvas);
  });

  return {
    onion,
    skins: skins.state,
    flipper,
    shifter,
    /** While a skin is being shifted, drags and pinches are its own. */
    beginDrag: (first: DragStart) => shifter.beginDrag(first),
    beginPinch: () => shifter.beginPinch(),
    dispose(): void {
      for (const part of [shifter, flipper, skins, onion]) part.dispose();
    },
  };
}
