import { scaleOf, type Point, type SkiaApi } from '@pegbar/render';
import type { SkCanvas } from '@shopify/react-native-skia';
import { drawGuide } from '../screen/guides.ts';
import type { Screen } from '../screen/screen.ts';
import type { View } from '../screen/view.ts';
import { strokeToolOf, type ToolMode } from './tool-mode.ts';
import type { ToolSettings } from './tool-settings.ts';

/** Smaller than this, the ring would only smudge the pointer. */
const SMALLEST_RADIUS = 3;

interface OutlineParts {
  readonly skia: SkiaApi;
  readonly screen: Screen;
  readonly view: View;
  readonly toolMode: ToolMode;
  readonly settings: ToolSettings;
}

/** A ring of the brush's size, around a mouse or a hovering pen. */
export class BrushOutline {
  readonly dispose: () => void;

  readonly #parts: OutlineParts;
  #at: Point | undefined;

  constructor(parts: OutlineParts) {
    this.#parts = parts;
    parts.screen.addOverlay((canvas) => this.#draw(canvas));
    const refresh = () => this.moveTo(this.#at);
    parts.toolMode.state.subscribe(refresh);
    this.dispose = parts.settings.state.subscribe(refresh);
  }

  moveTo(at: Point | undefined): void {
    if (at ?? this.#at) this.#parts.screen.redraw();
    this.#at = at;
  }

  #draw(canvas: SkCanvas): void {
    const { skia, view, toolMode, settings } = this.#parts;
    const radius =
      (settings.state.getState()[strokeToolOf(toolMode.tool)].width * scaleOf(view.transform)) / 2;
    const makesStrokes = ['brush', 'eraser', 'shape'].includes(toolMode.tool);
    if (!this.#at || !makesStrokes || radius < SMALLEST_RADIUS) return;
    const { x, y } = this.#at;
    drawGuide(skia, (paint) => canvas.drawCircle(x, y, radius, paint));
  }
}
