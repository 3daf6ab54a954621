import { applyInk, type Bitmap, type Stroke, type StrokeSample, type StrokeStyle } from '@pegbar/paint';
import { drawWithSkia, rectOfSize, type Size } from '@pegbar/render';
import type { SkCanvas } from '@shopify/react-native-skia';
import { createStore } from 'zustand/vanilla';
import { withCatchUp } from '../tools/catch-up.ts';
import type { Drag } from '../tools/tool.ts';
import type { Workspace } from '../workspace.ts';

export interface Mark {
  readonly style: StrokeStyle;
  readonly samples: StrokeSample[];
}

/** A clear sheet of a frame's size, drawn on with the editor's own strokes. Undo replays them, so it keeps no pixels. */
export class DrawOverPad {
  readonly state = createStore(() => ({ hasInk: false, canUndo: false, canRedo: false }));

  readonly #workspace: Pick<Workspace, 'platform' | 'strokes'>;
  readonly #size: Size;
  readonly #redraw: () => void;
  readonly #marks: Mark[];
  #undone: Mark[] = [];
  #bitmap: Bitmap | undefined;
  #wet: Stroke | undefined;

  constructor(
    workspace: Pick<Workspace, 'platform' | 'strokes'>,
    size: Size,
    marks: readonly Mark[],
    redraw: () => void,
  ) {
    this.#workspace = workspace;
    this.#size = size;
    this.#marks = [...marks];
    this.#redraw = redraw;
    this.#replayAll();
  }

  get marks(): readonly Mark[] {
    return this.#marks;
  }

  /** Cropped to its ink. Valid until the next change. */
  get bitmap(): Bitmap | undefined {
    return this.#bitmap;
  }

  begin(style: StrokeStyle, first: StrokeSample): Drag {
    const mark: Mark = { style, samples: [] };
    const stroke = (this.#wet = this.#workspace.strokes.begin(style, rectOfSize(this.#size)));
    const pen = withCatchUp(this.#workspace.platform, (samples) => {
      mark.samples.push(...samples);
      stroke.add(samples);
      this.#redraw();
    });
    pen.add([first]);
    const lift = (isKept: boolean) => {
      pen.stop();
      this.#wet = undefined;
      if (!isKept) stroke.dispose();
      else if (this.#lay(stroke)) {
        this.#marks.push(mark);
        this.#undone = [];
      }
      this.#publish();
    };
    return { move: (samples) => pen.add(samples), end: () => lift(true), cancel: () => lift(false) };
  }

  undo(): void {
    this.#undone.push(...this.#marks.splice(-1));
    this.#replayAll();
  }

  redo(): void {
    const mark = this.#undone.pop();
    if (!mark) return;
    this.#marks.push(mark);
    this.#replay(mark);
    this.#publish();
  }

  /** In the frame's pixels. */
  draw(canvas: SkCanvas): void {
    const bitmap = this.#bitmap;
    // An eraser must take only from this sheet.
    if (this.#wet?.mode === 'erase') canvas.saveLayer();
    else canvas.save();
    if (bitmap) {
      const step = {
        type: 'bitmap',
        key: 'sheet',
        transform: bitmap.transform,
        blend: 'normal',
        opacity: 1,
      } as const;
      drawWithSkia(this.#workspace.platform.graphics.skia, canvas, [step], { imageOf: () => bitmap.image });
    }
    this.#wet?.draw(canvas);
    canvas.restore();
  }

  dispose(): void {
    this.#bitmap?.image.dispose();
    this.#bitmap = undefined;
  }

  #replayAll(): void {
    this.dispose();
    for (const mark of this.#marks) this.#replay(mark);
    this.#publish();
  }

  #replay({ style, samples }: Mark): void {
    const stroke = this.#workspace.strokes.begin(style, rectOfSize(this.#size));
    stroke.add(samples);
    this.#lay(stroke);
  }

  /** Says whether it changed a pixel. */
  #lay(stroke: Stroke): boolean {
    stroke.end();
    const inked = applyInk(this.#workspace.platform.graphics, this.#bitmap, stroke);
    stroke.dispose();
    if (!inked) return false;
    this.dispose();
    this.#bitmap = inked.bitmap;
    return true;
  }

  #publish(): void {
    const [canUndo, canRedo] = [this.#marks.length > 0, this.#undone.length > 0];
    this.state.setState({ hasInk: this.#bitmap !== undefined, canUndo, canRedo });
    this.#redraw();
  }
}
