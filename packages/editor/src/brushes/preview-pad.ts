import {
  BLEND_OF_INK_MODE,
  brushPreview,
  type Stroke,
  type StrokeEngine,
  type StrokeSample,
  type StrokeStyle,
} from '@pegbar/paint';
import { FilterMode, MipmapMode, rectOfSize, type Size } from '@pegbar/render';
import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import { createStore } from 'zustand/vanilla';
import { createGestureRecogniser, type Gesture, type GestureRecogniser } from '../gestures/index.ts';
import type { Platform } from '../platform.ts';
import type { Display } from '../screen/screen.ts';
import type { StrokeToolName, ToolSettings } from '../tools/tool-settings.ts';
import type { CustomTips } from './custom-tips.ts';

/** All of them are made again at each change of a setting, so the oldest go. */
const MOST_MARKS = 24;
/** A wider brush is narrowed to this share of the pad's height, as the sample stroke's is. */
const WIDEST_SHARE = 0.6;
const SAMPLE_MARGIN = 12;
const INK_TO_ERASE = '#5B616B';

interface PadParts {
  readonly platform: Pick<Platform, 'graphics' | 'clock' | 'requestFrame'>;
  readonly strokes: StrokeEngine;
  readonly settings: ToolSettings;
  readonly tips: CustomTips;
}

/** What was drawn, and the stroke that the present settings make of it. */
interface Mark {
  readonly samples: StrokeSample[];
  readonly seed: number;
  stroke?: Stroke | undefined;
}

/** A scrap of canvas for trying a brush or an eraser. It is transparent, and a point on it is a canvas pixel. */
export class PreviewPad {
  readonly state = createStore(() => ({ isDrawnOn: false }));
  readonly input: GestureRecogniser;

  readonly #parts: PadParts;
  readonly #tool: StrokeToolName;
  #marks: Mark[] = [];
  #wet: Mark | undefined;
  #sample: SkImage | undefined;
  #size: Size | undefined;
  #display: Display | undefined;
  #unsubscribe: (() => void)[] = [];
  #isRequested = false;

  constructor(parts: PadParts, tool: StrokeToolName) {
    this.#parts = parts;
    this.#tool = tool;
    const { clock } = parts.platform;
    this.input = createGestureRecogniser({
      clock,
      emit: (gesture) => this.#take(gesture),
      penOnly: () => false,
    });
  }

  /** Without a display it holds nothing that needs disposing. */
  readonly showOn = (display: Display | undefined): void => {
    const { settings, tips } = this.#parts;
    for (const unsubscribe of this.#unsubscribe) unsubscribe();
    this.#unsubscribe = display
      ? [settings.state.subscribe(this.#restyle), tips.state.subscribe(this.#restyle)]
      : [];
    this.#display = display;
    this.#restyle();
  };

  resize({ width, height }: Size): void {
    this.#size =
      width >= 1 && height >= 1 ? { width: Math.floor(width), height: Math.floor(height) } : undefined;
    this.#restyle();
  }

  clear(): void {
    this.#keepOnly([]);
  }

  #take(gesture: Gesture): void {
    const wet = this.#wet;
    switch (gesture.type) {
      case 'dragStart':
        this.#wet = { samples: [gesture.sample], seed: (this.#marks.at(-1)?.seed ?? 0) + 1 };
        return this.#keepOnly([...this.#marks, this.#wet].slice(-MOST_MARKS));
      case 'dragMove':
        wet?.samples.push(...gesture.samples);
        wet?.stroke?.add(gesture.samples);
        return this.#redraw();
      case 'dragEnd':
        this.#wet = undefined;
        wet?.stroke?.end();
        return this.#redraw();
      case 'dragCancel':
        this.#wet = undefined;
        return this.#keepOnly(this.#marks.filter((mark) => mark !== wet));
      case 'undo':
        return this.#keepOnly(this.#marks.slice(0, -1));
      default:
    }
  }

  #keepOnly(marks: Mark[]): void {
    for (const mark of this.#marks) if (!marks.includes(mark)) dropStroke(mark);
    this.#marks = marks;
    this.state.setState({ isDrawnOn: marks.length > 0 });
    this.#redraw();
  }

  readonly #restyle = (): void => {
    this.#marks.forEach(dropStroke);
    this.#sample?.dispose();
    this.#sample = undefined;
    this.#redraw();
  };

  #redraw(): void {
    if (this.#isRequested || !this.#display) return;
    this.#isRequested = true;
    this.#parts.platform.requestFrame(() => {
      this.#isRequested = false;
      const size = this.#size;
      if (size) this.#display?.draw((canvas) => this.#draw(canvas, size));
    });
  }

  #style({ height }: Size): Omit<StrokeStyle, 'seed'> {
    const { color, [this.#tool]: brush } = this.#parts.settings.state.getState();
    const fitted = { ...brush, width: Math.min(brush.width, Math.ceil(WIDEST_SHARE * height)) };
    return this.#tool === 'eraser'
      ? { brush: fitted, mode: 'erase', color: { ...color, alpha: 1 } }
      : { brush: fitted, mode: 'paint', color };
  }

  #draw(canvas: SkCanvas, size: Size): void {
    const { platform, strokes } = this.#parts;
    const { skia } = platform.graphics;
    const style = this.#style(size);
    if (style.mode === 'erase') canvas.drawColor(skia.Color(INK_TO_ERASE));
    for (const mark of this.#marks) {
      if (!mark.stroke) {
        mark.stroke = strokes.begin({ ...style, seed: mark.seed }, rectOfSize(size));
        mark.stroke.add(mark.samples);
        if (mark !== this.#wet) mark.stroke.end();
      }
      mark.stroke.draw(canvas);
    }
    if (this.#marks.length > 0) return;
    const room = { ...size, width: Math.max(1, size.width - 2 * SAMPLE_MARGIN) };
    this.#sample ??= brushPreview(platform.graphics, strokes, style.brush, {
      size: room,
      color: style.color,
    });
    const paint = skia.Paint();
    paint.setBlendMode(BLEND_OF_INK_MODE[style.mode]);
    canvas.drawImageOptions(this.#sample, SAMPLE_MARGIN, 0, FilterMode.Linear, MipmapMode.None, paint);
    paint.dispose();
  }
}

function dropStroke(mark: Mark): void {
  mark.stroke?.dispose();
  mark.stroke = undefined;
}
