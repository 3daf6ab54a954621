import { IDENTITY, type Transform } from '@pegbar/model';
import {
  compose,
  invert,
  scaleOf,
  transformPoint,
  translation,
  type Point,
  type Rect,
  type Size,
} from '@pegbar/render';
import { createStore } from 'zustand/vanilla';

const SMALLEST_SCALE = 0.04;
const LARGEST_SCALE = 64;

/** Where the canvas lies in the drawing area. */
export class View {
  /** `transform` takes canvas pixels to the area's points. While `fitted`, it follows the area's size. */
  readonly state = createStore<{ transform: Transform; fitted: boolean }>(() => ({
    transform: IDENTITY,
    fitted: true,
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
  setRoom(room: Rect): void {
    this.#room = room;
    if (this.state.getState().fitted) this.reset();
  }

  reset(): void {
    const { width, height } = this.#canvasSize;
    const scale = Math.max(SMALLEST_SCALE, Math.min(this.#room.width / width, this.#room.height / height));
    const { x, y } = this.#centre();
    const corner = [Math.round(x - (width * scale) / 2), Math.round(y - (height * scale) / 2)] as const;
    this.state.setState({ transform: [scale, 0, 0, scale, ...corner], fitted: true });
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
    const { x, y } = this.#centre();
    this.change(compose([factor, 0, 0, factor, x, y], translation(-x, -y)));
  }

  toCanvas(point: Point): Point {
    return transformPoint(invert(this.transform), point);
  }

  #centre(): Point {
    const { x, y, width, height } = this.#room;
    return { x: x + width / 2, y: y + height / 2 };
  }
}
