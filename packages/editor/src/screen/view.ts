import { cameraAt, findSequence, IDENTITY, type Transform } from '@pegbar/model';
import type { StrokeSample } from '@pegbar/paint';
import {
  compose,
  invert,
  rectOfSize,
  scaleOf,
  transformedBounds,
  transformPoint,
  about,
  rotation,
  type Point,
  type Rect,
  type Size,
} from '@pegbar/render';
import { createStore } from 'zustand/vanilla';
import type { Editing } from '../editing/editing.ts';
import type { PointerSample } from '../gestures/index.ts';
import { placementOf, stageBounds } from './staging.ts';

const SMALLEST_SCALE = 0.04;
const LARGEST_SCALE = 64;
const MIRROR: Transform = [-1, 0, 0, 1, 0, 0];

const greatestDivisor = (a: number, b: number): number => (b === 0 ? a : greatestDivisor(b, a % b));

/** A slightly smaller scale at which the canvas ends on whole points, so that no sliver of paper shows at its edge. */
function withWholeEdges(scale: number, { width, height }: Size): number {
  const steps = greatestDivisor(width, height);
  const snapped = Math.floor(scale * steps) / steps;
  return snapped > 0.95 * scale ? snapped : scale;
}

interface ViewState {
  /** Takes what stands still, which is the frame or else the stage, to the area's points. */
  readonly transform: Transform;
  /** While it is, it follows the area's size. */
  readonly fitted: boolean;
  readonly mirrored: boolean;
  /** The whole stage, with the frame moving over it, in place of what the camera sees. */
  readonly showsStage: boolean;
}

type Shown = Pick<Editing, 'previews' | 'cursor' | 'canvasSize' | 'images'>;

/** Where the shot lies in the drawing area. To a tool, the canvas is the current sequence, wherever that has moved. */
export class View {
  readonly state = createStore<ViewState>(() => ({
    transform: IDENTITY,
    fitted: true,
    mirrored: false,
    showsStage: false,
  }));

  readonly #canvasSize: Size;
  #room: Rect;
  #shown: Shown | undefined;

  constructor(canvasSize: Size) {
    this.#canvasSize = canvasSize;
    this.#room = { x: 0, y: 0, ...canvasSize };
  }

  /** Its screen calls this. */
  follow(shown: Shown): void {
    this.#shown = shown;
  }

  /** From the current sequence's pixels to the area's points. */
  get transform(): Transform {
    return this.transformOf(undefined);
  }

  /** The same for any sequence, at the playhead. */
  transformOf(sequenceId: string | undefined): Transform {
    const shown = this.#shown;
    if (!shown) return this.#still;
    const sequence = sequenceId === undefined ? undefined : findSequence(shown.previews.content, sequenceId);
    const placement = placementOf(shown, sequence);
    return placement === IDENTITY ? this.frameTransform : compose(this.frameTransform, placement);
  }

  /** From the frame's pixels to the area's points, at the playhead. */
  get frameTransform(): Transform {
    const shown = this.#shown;
    if (!shown || !this.showsStage) return this.#still;
    const camera = cameraAt(shown.previews.content, shown.cursor.current.frame, this.#canvasSize);
    return compose(this.#still, invert(camera.transform));
  }

  /** The pixels of the current sequence that the frame covers, or if it is turned, a box around them. */
  get frameInSequence(): Rect {
    const frame = rectOfSize(this.#canvasSize);
    return this.#shown ? transformedBounds(invert(placementOf(this.#shown)), frame) : frame;
  }

  get showsStage(): boolean {
    return this.state.getState().showsStage;
  }

  showStage(showsStage: boolean): void {
    if (showsStage === this.showsStage) return;
    this.state.setState({ showsStage });
    this.reset();
  }

  /** The part of the area that no control covers. */
  get room(): Rect {
    return this.#room;
  }

  setRoom(room: Rect): void {
    this.#room = room;
    if (this.state.getState().fitted) this.reset();
  }

  reset(): void {
    const whole = this.#shown && this.showsStage ? stageBounds(this.#shown) : rectOfSize(this.#canvasSize);
    const { width, height } = whole;
    const largest = Math.min(this.#room.width / width, this.#room.height / height);
    const scale = Math.max(SMALLEST_SCALE, withWholeEdges(largest, whole));
    const { x, y } = this.#centre();
    const corner = [
      Math.round(x - (whole.x + width / 2) * scale),
      Math.round(y - (whole.y + height / 2) * scale),
    ] as const;
    const fit = [scale, 0, 0, scale, ...corner] as const;
    const transform = this.state.getState().mirrored ? compose(about({ x, y }, MIRROR), fit) : fit;
    this.state.setState({ transform, fitted: true });
  }

  /** Applies a change that is given in the area's points. */
  change(by: Transform): void {
    const wanted = compose(by, this.#still);
    const scale = scaleOf(wanted);
    // At a limit the zoom stops, and the view stays where it is, or the canvas would slide away.
    if (!(scale >= SMALLEST_SCALE && scale <= LARGEST_SCALE)) return;
    this.state.setState({ transform: wanted, fitted: false });
  }

  zoomBy(factor: number): void {
    this.change(about(this.#centre(), [factor, 0, 0, factor, 0, 0]));
  }

  rotateBy(radians: number): void {
    this.change(about(this.#centre(), rotation(radians)));
  }

  /** One canvas pixel to a point. */
  showActualSize(): void {
    this.zoomBy(1 / scaleOf(this.transform));
  }

  /** Seeing a drawing reversed shows its faults. The artwork itself is not changed. */
  toggleMirror(): void {
    const transform = compose(about(this.#centre(), MIRROR), this.#still);
    this.state.setState(({ mirrored }) => ({ transform, mirrored: !mirrored }));
  }

  toArea(point: Point): Point {
    return transformPoint(this.transform, point);
  }

  /** The pen's lean turns with the view too. */
  sampleOnCanvas(sample: PointerSample, toArea = this.transform): StrokeSample {
    const toCanvas = invert(toArea);
    const [a, b, c, d] = toCanvas;
    const scale = scaleOf(toCanvas);
    const { tiltX, tiltY } = sample;
    const tilt = { tiltX: (a * tiltX + c * tiltY) / scale, tiltY: (b * tiltX + d * tiltY) / scale };
    return { ...sample, ...transformPoint(toCanvas, sample), ...tilt };
  }

  get #still(): Transform {
    return this.state.getState().transform;
  }

  #centre(): Point {
    const { x, y, width, height } = this.#room;
    return { x: x + width / 2, y: y + height / 2 };
  }
}
