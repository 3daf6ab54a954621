import { findDrawing, findLayer, shotLength, type ShotContent } from '@pegbar/model';
import { bitmapKeysIn, frameSteps, scaleOf, stepsFingerprint, type DrawStep } from '@pegbar/render';
import type { Clock } from '@pegbar/sync';
import type { SkCanvas } from '@shopify/react-native-skia';
import { createStore } from 'zustand/vanilla';
import type { ImageClaim } from '../bitmaps/bitmap-images.ts';
import type { Editing } from '../editing/editing.ts';
import type { Playback } from '../timeline/playback.ts';
import { drawFrame, type LiveLayer } from './draw-frame.ts';
import { keysAhead } from './read-ahead.ts';
import type { View } from './view.ts';

/** The platform's on-screen canvas. */
export interface Display {
  /** Device pixels to a point. */
  readonly pixelRatio: number;
  /** Replaces what is shown. The canvas is transparent, and measured in points. */
  draw(paint: (canvas: SkCanvas) => void): void;
}

/** Draws above the artwork, in the area's points. */
export type Overlay = (canvas: SkCanvas) => void;

/** While a frame's images load, the frame before it stays this long. A blank would flash. */
const LINGER_MS = 250;
/** From this many device pixels to a canvas pixel, they are shown as squares. */
const SQUARE_PIXELS_FROM = 3;

interface ScreenParts extends Pick<Editing, 'canvasSize' | 'graphics' | 'images' | 'previews' | 'cursor'> {
  readonly view: View;
  readonly playback: Playback;
  readonly clock: Clock;
  readonly requestFrame: (run: () => void) => void;
}

/** Keeps the display showing the cursor's frame, drawing at most once for each of the display's own frames. */
export class Screen {
  readonly state = createStore<{ images: 'loaded' | 'loading' | 'failed' }>(() => ({ images: 'loaded' }));

  readonly #parts: ScreenParts;
  readonly #claim: ImageClaim;
  readonly #ahead: ImageClaim;
  readonly #overlays = new Set<Overlay>();
  readonly #unsubscribe: (() => void)[];
  #display: Display | undefined;
  #shown: readonly DrawStep[] = [];
  #incompleteSinceMs: number | undefined;
  #readAheadFor: unknown[] = [];
  #isRequested = false;
  #isStale = true;

  constructor(parts: ScreenParts) {
    const { images, previews, cursor, view, playback } = parts;
    this.#parts = parts;
    this.#claim = images.claim('screen', this.redraw);
    this.#ahead = images.claim('ahead');
    this.#unsubscribe = [
      previews.state.subscribe(this.redraw),
      view.state.subscribe(this.redraw),
      cursor.state.subscribe(this.#request),
      playback.state.subscribe(this.#request),
    ];
  }

  /** Also call it when the display has been resized. */
  showOn(display: Display | undefined): void {
    this.#display = display;
    this.redraw();
  }

  addOverlay(overlay: Overlay): void {
    this.#overlays.add(overlay);
  }

  readonly redraw = (): void => {
    this.#isStale = true;
    this.#request();
  };

  dispose(): void {
    this.#display = undefined;
    for (const unsubscribe of this.#unsubscribe) unsubscribe();
    this.#claim.release();
    this.#ahead.release();
  }

  readonly #request = (): void => {
    if (this.#isRequested || !this.#display) return;
    this.#isRequested = true;
    this.#parts.requestFrame(() => {
      const { playback } = this.#parts;
      playback.advance();
      this.#isRequested = false;
      if (this.#display) this.#update(this.#display);
      if (playback.direction || this.#incompleteSinceMs !== undefined) this.#request();
    });
  };

  #update(display: Display): void {
    const { graphics, images, canvasSize, previews, cursor, view } = this.#parts;
    const { content } = previews;
    const live = this.#liveLayers();
    const wanted = frameSteps(content, cursor.current.frame, { liveLayerIds: new Set(live.keys()) });
    const keys = [
      ...bitmapKeysIn(wanted),
      ...[...live.values()].flatMap(({ layer }) => layer.bitmapKey ?? []),
    ];
    const steps = this.#lingers(keys, live.size > 0) ? this.#shown : wanted;
    this.#claim.want([...keys, ...bitmapKeysIn(steps)]);
    this.#readAhead(content);

    if (!this.#isStale && stepsFingerprint(steps) === stepsFingerprint(this.#shown)) return;
    this.#isStale = false;
    this.#shown = steps;
    const { transform } = view;
    const sampling = scaleOf(transform) * display.pixelRatio >= SQUARE_PIXELS_FROM ? 'pixels' : 'smooth';
    display.draw((canvas) => {
      drawFrame(canvas, { graphics, images, canvasSize, transform, sampling, steps, live });
      for (const overlay of this.#overlays) overlay(canvas);
    });
  }

  /** Whether to go on showing the last frame, because this one's images are still on their way. */
  #lingers(keys: readonly string[], hasInk: boolean): boolean {
    const { images, clock } = this.#parts;
    const status = images.statusOf(keys);
    if (status === 'loading' && this.state.getState().images === 'loaded') {
      this.#incompleteSinceMs ??= clock.now();
      if (clock.now() - this.#incompleteSinceMs < LINGER_MS) return !hasInk;
    }
    this.#incompleteSinceMs = undefined;
    if (status !== this.state.getState().images) this.state.setState({ images: status });
    return false;
  }

  #readAhead(content: ShotContent): void {
    const { cursor, playback } = this.#parts;
    const position = [content, cursor.current.frame, playback.direction];
    if (position.every((part, i) => part === this.#readAheadFor[i])) return;
    this.#readAheadFor = position;
    const loop = playback.direction
      ? playback.loop
      : { first: 1, last: Math.max(cursor.current.frame, shotLength(content)) };
    this.#ahead.want(keysAhead(content, cursor.current.frame, playback.direction, loop));
  }

  #liveLayers(): Map<string, LiveLayer> {
    const { content, inks } = this.#parts.previews.state.getState();
    const live = new Map<string, LiveLayer>();
    for (const { drawingId, layerId, ink } of inks) {
      const drawing = findDrawing(content, drawingId)?.drawing;
      const layer = drawing && findLayer(drawing, layerId);
      if (layer) live.set(layerId, { layer, inks: [...(live.get(layerId)?.inks ?? []), ink] });
    }
    return live;
  }
}
