import { IDENTITY, type Transform } from '@pegbar/model';
import {
  about,
  compose,
  FilterMode,
  invert,
  MipmapMode,
  rectOfSize,
  scaleOf,
  transformPoint,
  translation,
  type Point,
  type Size,
} from '@pegbar/render';
import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import { createStore } from 'zustand/vanilla';
import { bytesOf } from '../bitmaps/image-cache.ts';
import { createGestureRecogniser, type Gesture, type GestureRecogniser } from '../gestures/index.ts';
import type { Platform } from '../platform.ts';
import type { Display } from '../screen/screen.ts';
import { drawLoupe, loupeOver, type Loupe } from '../tools/loupe.ts';
import type { ToolMode } from '../tools/tool-mode.ts';
import type { ToolSettings } from '../tools/tool-settings.ts';
import { loadSheet } from './sheet-images.ts';

/** Points to a pixel. From `SHARP_FROM_SCALE`, pixels show as squares, which is what the eyedropper takes. */
const LARGEST_SCALE = 32;
const SHARP_FROM_SCALE = 4;
/** Of the size that fits the window. */
const SMALLEST_SHARE = 0.5;

export interface ViewerParts {
  readonly toolMode: ToolMode;
  readonly settings: ToolSettings;
  /** The canvas's own, which knows when a touch is the palm of a hand that is drawing. */
  readonly input: Pick<GestureRecogniser, 'ignoresTouch'>;
}

/** Shows one model sheet in a window of its own. A drag moves it, or with the eyedropper takes a colour from it. */
export class SheetViewer {
  /** `error` says why the sheet could not be loaded. */
  readonly state = createStore<{ isLoading: boolean; error?: unknown }>(() => ({ isLoading: false }));
  readonly input: Pick<GestureRecogniser, 'pointer' | 'wheel'>;

  readonly #platform: Platform;
  readonly #parts: ViewerParts;
  readonly #recogniser: GestureRecogniser;
  #loads = 0;
  #image: SkImage | undefined;
  #display: Display | undefined;
  #size: Size = { width: 1, height: 1 };
  /** From the sheet's pixels to the window's points. Without one, the sheet fits the window. */
  #moved: Transform | undefined;
  #drag: { readonly isSampling: boolean; at: Point } | undefined;
  #loupe: Loupe | undefined;
  #isFrameDue = false;

  constructor(platform: Platform, parts: ViewerParts) {
    this.#platform = platform;
    this.#parts = parts;
    this.#recogniser = createGestureRecogniser({
      clock: platform.clock,
      emit: (gesture) => this.#take(gesture),
      penOnly: () => false,
    });
    this.input = {
      wheel: this.#recogniser.wheel,
      pointer: (input) => {
        const isPalm = input.kind === 'touch' && input.phase === 'down' && parts.input.ignoresTouch();
        if (!isPalm) this.#recogniser.pointer(input);
      },
    };
  }

  async show(bitmapKey: string | undefined): Promise<void> {
    const load = ++this.#loads;
    this.#setImage(undefined);
    this.state.setState({ isLoading: bitmapKey !== undefined }, true);
    if (bitmapKey === undefined) return;
    try {
      const image = await loadSheet(this.#platform, bitmapKey);
      if (load !== this.#loads) return image.dispose();
      this.#setImage(image);
      this.state.setState({ isLoading: false });
    } catch (error) {
      if (load === this.#loads) this.state.setState({ isLoading: false, error });
    }
  }

  showOn(display: Display | undefined): void {
    this.#display = display;
    this.#draw();
  }

  resize(size: Size): void {
    this.#size = size;
    this.#redraw();
  }

  fit(): void {
    this.#moved = undefined;
    this.#redraw();
  }

  zoomBy(factor: number): void {
    this.#change(about({ x: this.#size.width / 2, y: this.#size.height / 2 }, [factor, 0, 0, factor, 0, 0]));
  }

  get #fitted(): Transform {
    if (!this.#image) return IDENTITY;
    const [width, height, room] = [this.#image.width(), this.#image.height(), this.#size];
    const scale = Math.min(room.width / width, room.height / height);
    return [scale, 0, 0, scale, (room.width - width * scale) / 2, (room.height - height * scale) / 2];
  }

  get #transform(): Transform {
    return this.#moved ?? this.#fitted;
  }

  #setImage(image: SkImage | undefined): void {
    this.#recogniser.reset();
    this.#look(undefined);
    this.#image?.dispose();
    this.#image = image;
    this.fit();
  }

  #change(by: Transform): void {
    const wanted = compose(by, this.#transform);
    const [scale, grows] = [scaleOf(wanted), scaleOf(by) - 1];
    // A window that was resized may leave the scale past a limit, from where it can still come back.
    if (grows > 1e-9 && scale > LARGEST_SCALE) return;
    if (grows < -1e-9 && scale < SMALLEST_SHARE * scaleOf(this.#fitted)) return;
    this.#moved = wanted;
    this.#redraw();
  }

  #take(gesture: Gesture): void {
    const { toolMode, settings } = this.#parts;
    if (gesture.type === 'transformChange') this.#change(gesture.change);
    if (gesture.type === 'resetView') this.fit();
    if (gesture.type === 'dragStart') {
      this.#drag = {
        isSampling: gesture.purpose === 'sample' || toolMode.tool === 'eyedropper',
        at: gesture.sample,
      };
      if (this.#drag.isSampling) this.#look(gesture.sample);
    }
    if (gesture.type === 'dragMove' && this.#drag) {
      const [from, to] = [this.#drag.at, gesture.samples.at(-1) ?? this.#drag.at];
      this.#drag.at = to;
      if (this.#drag.isSampling) this.#look(to);
      else this.#change(translation(to.x - from.x, to.y - from.y));
    }
    if (gesture.type === 'dragEnd' && this.#loupe) {
      settings.setColor({ hex: this.#loupe.hex });
      toolMode.colorWasSampled();
    }
    if (gesture.type === 'dragEnd' || gesture.type === 'dragCancel') {
      this.#drag = undefined;
      this.#look(undefined);
    }
  }

  #look(at: Point | undefined): void {
    this.#loupe?.pixels.dispose();
    this.#loupe = undefined;
    this.#redraw();
    const image = this.#image;
    if (!at || !image) return;
    const pixel = transformPoint(invert(this.#transform), at);
    if (pixel.x < 0 || pixel.y < 0 || pixel.x >= image.width() || pixel.y >= image.height()) return;
    const place = { pixel, at, room: rectOfSize(this.#size) };
    this.#loupe = loupeOver(this.#platform.graphics, place, (canvas) => this.#drawSheet(canvas, image, true));
  }

  /** On white, as the canvas is, so that a sheet of black line with no background can be seen. */
  #drawSheet(canvas: SkCanvas, image: SkImage, isSharp: boolean): void {
    const { skia } = this.#platform.graphics;
    const paint = skia.Paint();
    paint.setColor(skia.Color('#FFFFFF'));
    canvas.drawRect({ x: 0, y: 0, width: image.width(), height: image.height() }, paint);
    if (isSharp) canvas.drawImageOptions(image, 0, 0, FilterMode.Nearest, MipmapMode.None, paint);
    else canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear, paint);
    paint.dispose();
  }

  #redraw(): void {
    if (this.#isFrameDue) return;
    this.#isFrameDue = true;
    this.#platform.requestFrame(() => {
      this.#isFrameDue = false;
      this.#draw();
    });
  }

  #draw(): void {
    const image = this.#image;
    this.#display?.draw(
      (canvas) => {
        if (!image) return;
        const [a, b, c, d, e, f] = this.#transform;
        canvas.save();
        canvas.concat([a, c, e, b, d, f, 0, 0, 1]);
        this.#drawSheet(canvas, image, scaleOf(this.#transform) >= SHARP_FROM_SCALE);
        canvas.restore();
        const { color } = this.#parts.settings.state.getState();
        if (this.#loupe) drawLoupe(this.#platform.graphics.skia, canvas, this.#loupe, color.hex);
      },
      image && bytesOf(image),
    );
  }
}
