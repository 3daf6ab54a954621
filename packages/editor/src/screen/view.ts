import { IDENTITY, type Transform } from '@pegbar/model';
import type { StrokeSample } from '@pegbar/paint';
import {
  compose,
  invert,
  scaleOf,
  transformPoint,
  about,
  rotation,
  type Point,
  type Rect,
  type Size,
} from '@pegbar/render';
import { createStore } from 'zustand/vanilla';
import type { PointerSample } from '../gestures/index.ts';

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

/** Where the canvas lies in the drawing area. */
export class View {
  /** `transform` takes canvas pixels to the area's points. While `fitted`, it follows the area's size. */
  readonly state = createStore<{ transform: Transform; fitted: boolean; mirrored: boolean }>(() => ({
    transform: IDENTITY,
    fitted: true,
    mirrored: false,
  }));

  readonly #canvasSize: Size;
  #room: Rect;

  constructor(canvasSize: Size) {
    this.#canvasSize = canvasSize;
    this.#room = { x: 0, y: 0, ...canvasSize };
  }

  get transform(): Transform {
    return this.state.getState().transform;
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
    const { width, height } = this.#canvasSize;
    const largest = Math.min(this.#room.width / width, this.#room.height / height);
    const scale = Math.max(SMALLEST_SCALE, withWholeEdges(largest, this.#canvasSize));
    const { x, y } = this.#centre();
    const corner = [Math.round(x - (width * scale) / 2), Math.round(y - (height * scale) / 2)] as const;
    const fit = [scale, 0, 0, scale, ...corner] as const;
    const transform = this.state.getState().mirrored ? compose(about({ x, y }, MIRROR), fit) : fit;
    this.state.setState({ transform, fitted: true });
  }

  /** Applies a change that is given in the area's points. */
  change(by: Transform): void {
    const wanted = compose(by, this.transform);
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
    const transform = compose(about(this.#centre(), MIRROR), this.transform);
    this.state.setState(({ mirrored }) => ({ transform, mirrored: !mirrored }));
  }

  toArea(point: Point): Point {
    return transformPoint(this.transform, point);
  }

  /** The pen's lean turns with the view too. */
  sampleOnCanvas(sample: PointerSample): StrokeSample {
    const toCanvas = invert(this.transform);
    const [a, b, c, d] = toCanvas;
    const scale = scaleOf(toCanvas);
    const { tiltX, tiltY } = sample;
    const tilt = { tiltX: (a * tiltX + c * tiltY) / scale, tiltY: (b * tiltX + d * tiltY) / scale };
    return { ...sample, ...transformPoint(toCanvas, sample), ...tilt };
  }

  #centre(): Point {
    const { x, y, width, height } = this.#room;
    return { x: x + width / 2, y: y + height / 2 };
  }
}
