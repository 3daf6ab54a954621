import type { Point } from '@pegbar/render';
import type { Clock } from '@pegbar/sync';
import { createStore } from 'zustand/vanilla';
import type { Editing } from '../../editing/editing.ts';
import { lastFrameInUse } from '../cursor.ts';
import type { Playback } from '../playback.ts';

export const ROW_HEIGHT = 48;
export const RULER_HEIGHT = 28;

const FRAME_WIDTH = { least: 0.5, usual: 21, most: 64 };
/** A flung view loses speed by a factor of e in this time, and stops below this speed. */
const COAST_MS = 325;
const SLOWEST_PT_PER_MS = 0.03;

/** In points. `width` and `height` are the tracks', which lie right of the names and below the ruler. */
export interface ViewportState {
  readonly scrollX: number;
  readonly scrollY: number;
  readonly frameWidth: number;
  readonly namesWidth: number;
  readonly width: number;
  readonly height: number;
}

interface ViewportParts extends Pick<Editing, 'cursor' | 'previews'> {
  readonly playback: Playback;
  readonly clock: Clock;
  readonly requestFrame: (run: () => void) => void;
}

const clamp = (value: number, least: number, most: number) => Math.max(least, Math.min(value, most));

/**
 * The part of the timeline that is in sight. It scrolls by numbers, not in a scroll view: a long shot is wider
 * than a browser lets an element be.
 */
export class Viewport {
  readonly state = createStore<ViewportState>(() => ({
    scrollX: 0,
    scrollY: 0,
    frameWidth: FRAME_WIDTH.usual,
    namesWidth: 0,
    width: 0,
    height: 0,
  }));
  /** Set while a hand is on the timeline, so that the view does not follow the playhead away from under it. */
  isHeld = false;

  readonly #parts: ViewportParts;
  #motion: unknown;

  constructor(parts: ViewportParts) {
    this.#parts = parts;
    const { cursor, previews, playback } = parts;
    cursor.state.subscribe(({ frame, sequence }, before) => {
      if (this.isHeld) return;
      // Someone who scrolls away during playback is left to look.
      const follows = !playback.direction || this.#shows(before.frame);
      if (frame !== before.frame && follows) this.#revealFrame(frame);
      if (sequence?.id !== before.sequence?.id) this.#revealRow();
    });
    playback.state.subscribe(({ direction }, before) => {
      if (direction && !before.direction) this.#revealFrame(cursor.current.frame);
    });
    previews.state.subscribe(({ content }, before) => {
      if (content.sequences.length < before.content.sequences.length)
        this.scrollTo({ y: this.current.scrollY });
    });
  }

  get current(): ViewportState {
    return this.state.getState();
  }

  get clock(): Clock {
    return this.#parts.clock;
  }

  get isZoomed(): boolean {
    return this.current.frameWidth !== FRAME_WIDTH.usual;
  }

  get mostScrollY(): number {
    return Math.max(0, this.#parts.previews.content.sequences.length * ROW_HEIGHT - this.current.height);
  }

  /** The time at a point of the timeline, in frames since the start: frame 1 runs from 0 to 1. */
  framesAt(x: number): number {
    const { scrollX, namesWidth, frameWidth } = this.current;
    return (scrollX + x - namesWidth) / frameWidth;
  }

  /** Likewise in rows, from the top. */
  rowsAt(y: number): number {
    return (this.current.scrollY + y - RULER_HEIGHT) / ROW_HEIGHT;
  }

  resize(size: Pick<ViewportState, 'namesWidth' | 'width' | 'height'>): void {
    const { frame } = this.#parts.cursor.current;
    const wasShown = this.#shows(frame);
    this.state.setState(size);
    this.scrollTo({ y: this.current.scrollY });
    if (wasShown) this.#revealFrame(frame);
    this.#revealRow();
  }

  scrollTo({ x, y }: Partial<Point>): void {
    const now = this.current;
    // A view that a shortened shot has left beyond the end does not jump back.
    const mostX = Math.max(now.scrollX, this.#mostScrollX(now.frameWidth));
    const scrollX = clamp(x ?? now.scrollX, 0, mostX);
    const scrollY = clamp(y ?? now.scrollY, 0, this.mostScrollY);
    if (scrollX !== now.scrollX || scrollY !== now.scrollY) this.state.setState({ scrollX, scrollY });
  }

  scrollBy({ x, y }: Point): void {
    this.scrollTo({ x: this.current.scrollX + x, y: this.current.scrollY + y });
  }

  /** Puts the time `frames` at the point `x` of the timeline. */
  zoomTo(wantedWidth: number, frames: number, x: number): void {
    const frameWidth = clamp(wantedWidth, FRAME_WIDTH.least, FRAME_WIDTH.most);
    const scrollX = clamp(
      frames * frameWidth - (x - this.current.namesWidth),
      0,
      this.#mostScrollX(frameWidth),
    );
    this.state.setState({ frameWidth, scrollX });
  }

  /** About the playhead, which comes into sight. */
  zoomBy(factor: number): void {
    const { frameWidth, scrollX, namesWidth, width } = this.current;
    const { frame } = this.#parts.cursor.current;
    const x = this.#shows(frame) ? (frame - 0.5) * frameWidth - scrollX : width / 2;
    this.zoomTo(frameWidth * factor, frame - 0.5, namesWidth + x);
  }

  resetZoom(): void {
    this.zoomBy(FRAME_WIDTH.usual / this.current.frameWidth);
    this.state.setState({ frameWidth: FRAME_WIDTH.usual });
    const { frame } = this.#parts.cursor.current;
    if (frame * FRAME_WIDTH.usual <= this.current.width) this.scrollTo({ x: 0 });
  }

  fitShot(): void {
    const { width, namesWidth } = this.current;
    const frames = Math.max(1, lastFrameInUse(this.#parts.previews.content));
    this.zoomTo((width - ROW_HEIGHT) / frames, 0, namesWidth);
  }

  /** Calls `move` at each of the display's frames, until it returns false or another motion starts. */
  animate(move: (elapsedMs: number) => boolean): void {
    const { clock, requestFrame } = this.#parts;
    const motion = (this.#motion = {});
    let lastMs = clock.now();
    const step = () => {
      const elapsedMs = clock.now() - lastMs;
      lastMs += elapsedMs;
      if (this.#motion !== motion) return;
      if (move(elapsedMs)) requestFrame(step);
      else this.stop();
    };
    requestFrame(step);
  }

  /** Says whether the view was moving. */
  stop(): boolean {
    const wasMoving = this.#motion !== undefined;
    this.#motion = undefined;
    return wasMoving;
  }

  fling(axis: keyof Point, ptPerMs: number): void {
    let speed = ptPerMs;
    if (Math.abs(speed) < SLOWEST_PT_PER_MS) return;
    this.animate((elapsedMs) => {
      const [before, lost] = [this.current, speed * (1 - Math.exp(-elapsedMs / COAST_MS))];
      this.scrollBy({ x: 0, y: 0, [axis]: lost * COAST_MS });
      speed -= lost;
      return Math.abs(speed) >= SLOWEST_PT_PER_MS && (elapsedMs === 0 || this.current !== before);
    });
  }

  /** There is always empty room past the end, to put the playhead in. */
  #mostScrollX(frameWidth: number): number {
    const { previews, cursor, playback } = this.#parts;
    const last = Math.max(lastFrameInUse(previews.content), playback.lastPlayable, cursor.current.frame);
    return Math.max(0, last * frameWidth - this.current.width / 4);
  }

  #shows(frame: number): boolean {
    const { scrollX, width, frameWidth } = this.current;
    return (frame - 0.5) * frameWidth >= scrollX && frame * frameWidth <= scrollX + width;
  }

  /** Turns a page, since scrolling a little at every frame would render at every frame. */
  #revealFrame(frame: number): void {
    const { width, frameWidth } = this.current;
    if (this.#shows(frame) || width === 0) return;
    this.stop();
    const share = this.#parts.playback.direction === 'backward' ? 0.8 : 0.2;
    this.scrollTo({ x: (frame - 1) * frameWidth - width * share });
  }

  #revealRow(): void {
    const { sequences } = this.#parts.previews.content;
    const { sequence } = this.#parts.cursor.current;
    const { scrollY, height } = this.current;
    if (!sequence) return;
    const top = (sequences.length - 1 - sequences.indexOf(sequence)) * ROW_HEIGHT;
    this.scrollTo({ y: Math.min(top, Math.max(scrollY, top + ROW_HEIGHT - height)) });
  }
}
