import { bitmapKeysIn, invert, unfadedSteps, type Point } from '@pegbar/render';
import type { Editing } from '../editing/editing.ts';
import { drawFrame } from '../screen/draw-frame.ts';
import type { Screen } from '../screen/screen.ts';
import { liesOutsideFrame, placementOf } from '../screen/staging.ts';
import type { View } from '../screen/view.ts';
import { drawLoupe, loupeOver, type Loupe } from './loupe.ts';
import type { ToolMode } from './tool-mode.ts';
import type { ToolSettings } from './tool-settings.ts';
import type { Tool } from './tool.ts';

interface EyedropperParts extends Pick<
  Editing,
  'graphics' | 'images' | 'canvasSize' | 'previews' | 'cursor' | 'notify'
> {
  readonly screen: Screen;
  readonly view: View;
  readonly toolMode: ToolMode;
  readonly settings: ToolSettings;
}

/** Takes the colour that the frame shows on its paper. Nothing changes until the pointer lifts. */
export function eyedropperTool(parts: EyedropperParts): Tool {
  const { graphics, images, canvasSize, previews, cursor, screen, view, toolMode, settings, notify } = parts;
  let loupe: Loupe | undefined;
  const steps = () => unfadedSteps(previews.content, cursor.current.frame, canvasSize);

  screen.addOverlay(
    (canvas) => loupe && drawLoupe(graphics.skia, canvas, loupe, settings.state.getState().color.hex),
  );

  function look(point: Point | undefined): void {
    loupe?.pixels.dispose();
    loupe = undefined;
    screen.redraw();
    if (!point) return;
    const pixel = { x: Math.floor(point.x), y: Math.floor(point.y), width: 1, height: 1 };
    if (!view.showsStage && liesOutsideFrame(parts, pixel)) return;
    // In the current sequence's own pixels, so that its colours come out exactly however it is placed.
    const transform = invert(placementOf(parts));
    loupe = loupeOver(graphics, { pixel, at: view.toArea(point), room: view.room }, (canvas) =>
      drawFrame(canvas, { ...parts, steps: steps(), transform, outerPaperHex: '#FFFFFF' }),
    );
  }

  return {
    begin(first) {
      look(first);
      return {
        move: (samples) => look(samples.at(-1)),
        end() {
          const hex = loupe?.hex;
          look(undefined);
          if (hex === undefined) return;
          if (images.statusOf(bitmapKeysIn(steps())) !== 'loaded')
            return notify('This frame has not loaded yet. Try again in a moment.');
          settings.setColor({ hex });
          toolMode.colorWasSampled();
        },
        cancel: () => look(undefined),
      };
    },
  };
}
