import { findDrawing, findLayer, shotLength, type ShotContent } from '@pegbar/model';
import { bitmapKeysIn, scaleOf, sequenceSteps, stepsFingerprint, type DrawStep } from '@pegbar/render';
import type { Clock } from '@pegbar/sync';
import type { SkCanvas } from '@shopify/react-native-skia';
import { createStore } from 'zustand/vanilla';
import type { ImageClaim } from '../bitmaps/bitmap-images.ts';
import type { Editing } from '../editing/editing.ts';
import type { Playback } from '../timeline/playback.ts';
import { drawFrame, type DrawSkins, type LiveLayer } from './draw-frame.ts';
import { keysAhead } from './read-ahead.ts';
import type { View } from './view.ts';

/** The platform's on-screen canvas. */
export interface Display {
  /** Device pixels to a point. */
  readonly pixelRatio: number;
  /** Replaces what is shown. The canvas is transparent, and measured in points. */
  draw(paint: (canvas: SkCanvas) => void): void;
  /** Is told which frame it shows whole, if any. It is how a benchmark sees dropped frames from outside. */
  label?(frame: number | undefined): void;
}

/** Draws above the artwork, in the area's points. */
export type Overlay = (canvas: SkCanvas) => void;

/** What the light table does to the current sequence. */
interface Lighting {
  readonly drawSkins?: DrawSkins | undefined;
  /** A frame for it to show in place of the playhead's. */
  readonly flippedFrame?: () => number | undefined;
}

interface Scene extends Pick<Lighting, 'drawSkins'> {
  readonly steps: readonly DrawStep[];
  /** How many of the steps belong to the sequences below the current one. */
  readonly stepsBelow: number;
}

/** While a frame's images load, the frame before it stays this long. A blank would flash. */
const LINGER_MS = 250;
/** From this many device pixels to a canvas pixel, they are shown as squares. */
const SQUARE_PIXELS_FROM = 3;
/** Below this many, a skin's thin lines would break up unless they were averaged. */
const REDUCED_BELOW = 0.5;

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
  #lighting: Lighting = {};
  #shown: Scene = { steps: [], stepsBelow: 0 };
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
    // The first frame's files are fetched while the display is still being set up.
    this.#claim.want(bitmapKeysIn(this.#scene(new Set(), undefined).steps));
  }

  /** Also call it when the display has been resized. */
  showOn(display: Display | undefined): void {
    this.#display = display;
    this.redraw();
  }

  addOverlay(overlay: Overlay): void {
    this.#overlays.add(overlay);
  }

  setLighting(lighting: Lighting): void {
    this.#lighting = lighting;
    this.#request();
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
    const { graphics, images, canvasSize, previews, view } = this.#parts;
    const live = this.#liveLayers();
    const flippedFrame = this.#lighting.flippedFrame?.();
    const wanted = this.#scene(new Set(live.keys()), flippedFrame);
    const keys = [
      ...bitmapKeysIn(wanted.steps),
      ...[...live.values()].flatMap(({ layer }) => layer.bitmapKey ?? []),
    ];
    const scene = this.#lingers(keys, live.size > 0 && flippedFrame === undefined) ? this.#shown : wanted;
    const { steps, stepsBelow, drawSkins } = scene;
    this.#claim.want([...keys, ...bitmapKeysIn(steps)]);
    this.#readAhead(previews.content);
    display.label?.(images.statusOf(keys) === 'loaded' ? this.#parts.cursor.current.frame : undefined);

    const isShown = () =>
      drawSkins === this.#shown.drawSkins && stepsFingerprint(steps) === stepsFingerprint(this.#shown.steps);
    if (!this.#isStale && isShown()) return;
    this.#isStale = false;
    this.#shown = scene;
    const { transform } = view;
    const magnification = scaleOf(transform) * display.pixelRatio;
    const sampling = magnification >= SQUARE_PIXELS_FROM ? 'pixels' : 'smooth';
    const skins = drawSkins && { draw: drawSkins, stepsBelow, isReduced: magnification < REDUCED_BELOW };
    display.draw((canvas) => {
      drawFrame(canvas, { graphics, images, canvasSize, transform, sampling, steps, live, skins });
      for (const overlay of this.#overlays) overlay(canvas);
    });
  }

  #scene(liveLayerIds: ReadonlySet<string>, flippedFrame: number | undefined): Scene {
    const { content } = this.#parts.previews;
    const { frame, sequence: current } = this.#parts.cursor.current;
    const shotFrames = shotLength(content);
    const steps: DrawStep[] = [];
    let stepsBelow = 0;
    for (const sequence of content.sequences) {
      const isCurrent = sequence.id === current?.id;
      if (isCurrent) stepsBelow = steps.length;
      steps.push(
        ...sequenceSteps(sequence, isCurrent ? (flippedFrame ?? frame) : frame, shotFrames, { liveLayerIds }),
      );
    }
    return { steps, stepsBelow, drawSkins: this.#lighting.drawSkins };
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
