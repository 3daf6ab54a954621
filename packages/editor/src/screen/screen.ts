import {
  cameraAt,
  findDrawing,
  findLayer,
  placementAt,
  shotLength,
  type Placement,
  type SequenceNode,
  type ShotContent,
  type Transform,
} from '@pegbar/model';
import {
  bitmapKeysIn,
  isShift,
  placedSteps,
  scaleOf,
  sequenceSteps,
  stepsFingerprint,
  type DrawStep,
} from '@pegbar/render';
import type { Clock } from '@pegbar/sync';
import type { SkCanvas } from '@shopify/react-native-skia';
import { dequal } from 'dequal/lite';
import { createStore } from 'zustand/vanilla';
import type { ImageClaim, ImageStatus } from '../bitmaps/bitmap-images.ts';
import type { Editing } from '../editing/editing.ts';
import { TRACING_BUDGET_BYTES } from '../light-table/tracings.ts';
import type { Playback } from '../timeline/playback.ts';
import { drawFrame, type DrawSkins, type LiveLayer } from './draw-frame.ts';
import { ReadAhead } from './read-ahead.ts';
import { placementOf } from './staging.ts';
import type { View } from './view.ts';

/** The platform's on-screen canvas. */
export interface Display {
  /** Device pixels to a point. */
  readonly pixelRatio: number;
  /** Replaces what is shown. The canvas is transparent, and measured in points. `imageBytes` is about how much
   * the images that it draws take, so that the GPU can keep those and little else. */
  draw(paint: (canvas: SkCanvas) => void, imageBytes?: number): void;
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

/** Other people's unsaved work, which only the screen shows. */
export interface GuestScene {
  readonly content: ShotContent;
  readonly live: ReadonlyMap<string, LiveLayer>;
  /** Whether their ink has grown since the last frame, and whether more of it waits for the next. */
  readonly hasChanged: boolean;
  readonly isBehind: boolean;
}

type Guests = (frameOf: (sequence: SequenceNode) => number) => GuestScene;

interface Scene extends Pick<Lighting, 'drawSkins'> {
  readonly guestLayers?: GuestScene['live'] | undefined;
  readonly steps: readonly DrawStep[];
  /** How many of the steps belong to the sequences below the current one. */
  readonly stepsBelow: number;
  /** The current sequence's. */
  readonly placement: Transform;
  readonly camera: Placement;
}

/** While a frame's images load, the frame before it stays this long. A blank would flash. */
const LINGER_MS = 250;
/** From this many device pixels to a canvas pixel, they are shown as squares. */
const SQUARE_PIXELS_FROM = 3;
/** Below this many, thin lines would break up unless they were averaged. */
const REDUCED_BELOW = 0.5;
/** Light enough to draw on, and dull enough for the frame to stand out. */
const STAGE_PAPER = '#C4C7CC';

/** On the whole stage, keys fade the current sequence no further, so that it can still be worked on. */
const GHOST_OPACITY = 0.3;

const bitmapKeysUnder = (live: ReadonlyMap<string, LiveLayer>) =>
  [...live.values()].flatMap(({ layer }) => layer.bitmapKey ?? []);

interface ScreenParts extends Pick<Editing, 'canvasSize' | 'graphics' | 'images' | 'previews' | 'cursor'> {
  readonly view: View;
  readonly playback: Playback;
  readonly clock: Clock;
  readonly requestFrame: (run: () => void) => void;
}

/** Keeps the display showing the cursor's frame, drawing at most once for each of the display's own frames. */
export class Screen {
  readonly state = createStore<{ images: ImageStatus }>(() => ({ images: 'loaded' }));

  readonly #parts: ScreenParts;
  readonly #claim: ImageClaim;
  readonly #ahead: ReadAhead;
  readonly #overlays = new Set<Overlay>();
  readonly #unsubscribe: (() => void)[];
  #display: Display | undefined;
  #lighting: Lighting = {};
  #guests: Guests | undefined;
  #holdsLastFrame = false;
  #shown: Scene;
  #incompleteSinceMs: number | undefined;
  #isWhole = true;
  #isRequested = false;
  #isStale = true;

  constructor(parts: ScreenParts) {
    const { images, previews, cursor, view, playback } = parts;
    this.#parts = parts;
    view.follow(parts);
    this.#claim = images.claim('screen', () => (this.#isWhole ? this.#request() : this.redraw()));
    this.#ahead = new ReadAhead(images, playback);
    this.#unsubscribe = [
      previews.state.subscribe(this.redraw),
      view.state.subscribe(this.redraw),
      cursor.state.subscribe(this.#request),
      playback.state.subscribe(this.#request),
    ];
    // The first frame's files are fetched while the display is still being set up.
    const first = this.#scene(new Set(), undefined);
    this.#shown = { ...first, steps: [] };
    this.#claim.want(bitmapKeysIn(first.steps));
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

  setGuests(guests: Guests): void {
    this.#guests = guests;
  }

  /** Past the shot's end, shows its last drawings in place of bare paper. */
  holdLastFrame(isHeld: boolean): void {
    this.#holdsLastFrame = isHeld;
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
    this.#ahead.dispose();
  }

  readonly #request = (): void => {
    if (this.#isRequested || !this.#display) return;
    this.#isRequested = true;
    this.#parts.requestFrame(() => {
      const { playback } = this.#parts;
      playback.advance();
      this.#isRequested = false;
      if (this.#display) this.#update(this.#display);
      const isLingering = this.#incompleteSinceMs !== undefined && this.state.getState().images === 'loaded';
      if (playback.direction || isLingering) this.#request();
    });
  };

  #update(display: Display): void {
    const { graphics, images, canvasSize, previews, view, cursor, playback } = this.#parts;
    const flippedFrame = this.#lighting.flippedFrame?.();
    const guests = this.#guests?.((sequence) => this.#frameOf(sequence, flippedFrame));
    if (guests?.hasChanged) this.#isStale = true;
    if (guests?.isBehind) this.#request();
    const wantedLive = this.#liveLayers(guests?.live);
    const wanted = this.#scene(new Set(wantedLive.keys()), flippedFrame, guests);
    const keys = [...bitmapKeysIn(wanted.steps), ...bitmapKeysUnder(wantedLive)];
    const status = images.statusOf(keys);
    const hasInk = previews.state.getState().inks.length > 0 && flippedFrame === undefined;
    const scene = this.#lingers(status, hasInk) ? this.#shown : wanted;
    const { steps, stepsBelow, drawSkins, placement, camera } = scene;
    const live = scene === wanted ? wantedLive : this.#liveLayers(scene.guestLayers);
    // In playback it is too late to load this frame, so the claim only holds on to what is there.
    const held = [...keys, ...bitmapKeysIn(steps), ...bitmapKeysUnder(live)];
    this.#claim.want(playback.direction ? held.filter((key) => images.rasterOf(key)) : held);
    this.#ahead.follow(previews.content, cursor.current.frame);
    display.label?.(status === 'loaded' ? cursor.current.frame : undefined);

    const isShown = () =>
      drawSkins === this.#shown.drawSkins &&
      dequal([placement, camera], [this.#shown.placement, this.#shown.camera]) &&
      stepsFingerprint(steps) === stepsFingerprint(this.#shown.steps);
    const isWhole = images.statusOf(scene === wanted ? keys : bitmapKeysIn(steps)) === 'loaded';
    if (!this.#isStale && isWhole === this.#isWhole && isShown()) return;
    this.#isWhole = isWhole;
    this.#isStale = false;
    this.#shown = scene;
    const { frameTransform: transform, showsStage } = view;
    // A scaled or turned sequence is always smoothed, and must not look different under the pen.
    const isUpright = isShift(placement);
    const magnification = scaleOf(transform) * display.pixelRatio;
    const sampling = isUpright && magnification >= SQUARE_PIXELS_FROM ? 'pixels' : 'smooth';
    const isReduced = !isUpright || magnification < REDUCED_BELOW;
    const skins = drawSkins && { draw: drawSkins, stepsBelow, placement, isReduced };
    display.draw(
      (canvas) => {
        drawFrame(canvas, {
          graphics,
          images,
          canvasSize,
          transform,
          sampling,
          steps,
          live,
          skins,
          withoutMipmaps: !isReduced,
          ...(showsStage ? { outerPaperHex: STAGE_PAPER } : { opacity: camera.opacity }),
        });
        for (const overlay of this.#overlays) overlay(canvas);
      },
      images.bytesOf(held) + (skins ? TRACING_BUDGET_BYTES : 0),
    );
  }

  #frameOf({ id }: SequenceNode, flippedFrame: number | undefined): number {
    const { cursor, previews } = this.#parts;
    const { frame, sequence, drawing } = cursor.current;
    if (id === sequence?.id && flippedFrame !== undefined) return flippedFrame;
    return this.#holdsLastFrame && !drawing ? Math.min(frame, shotLength(previews.content)) : frame;
  }

  #scene(liveLayerIds: ReadonlySet<string>, flippedFrame: number | undefined, guests?: GuestScene): Scene {
    const { content } = guests ?? this.#parts.previews;
    const { canvasSize, cursor, view } = this.#parts;
    const { sequence: current, frame } = cursor.current;
    const shotFrames = shotLength(content);
    const steps: DrawStep[] = [];
    let stepsBelow = 0;
    for (const sequence of content.sequences) {
      if (sequence.id === current?.id) stepsBelow = steps.length;
      const drawn = sequenceSteps(sequence, this.#frameOf(sequence, flippedFrame), shotFrames, {
        liveLayerIds,
      });
      // Flipped drawings stay on the pegs, where the playhead has put those.
      const { transform, opacity } = placementAt(content, sequence, frame, canvasSize);
      const least = view.showsStage && sequence.id === current?.id ? GHOST_OPACITY : 0;
      steps.push(...placedSteps(drawn, { transform, opacity: Math.max(opacity, least) }));
    }
    return {
      steps,
      stepsBelow,
      placement: placementOf(this.#parts),
      camera: cameraAt(content, frame, canvasSize),
      drawSkins: this.#lighting.drawSkins,
      guestLayers: guests?.live,
    };
  }

  /** Whether to go on showing the last frame, because this one's images are still on their way. */
  #lingers(status: ImageStatus, hasInk: boolean): boolean {
    const { clock, playback } = this.#parts;
    this.#incompleteSinceMs = status === 'loading' ? (this.#incompleteSinceMs ?? clock.now()) : undefined;
    const isBrief =
      this.#incompleteSinceMs !== undefined && clock.now() - this.#incompleteSinceMs < LINGER_MS;
    const said = isBrief ? 'loaded' : status;
    if (said !== this.state.getState().images) this.state.setState({ images: said });
    // Playback drops a late frame, and never shows half of one.
    return status === 'loading' && !hasInk && (isBrief || playback.direction !== undefined);
  }

  #liveLayers(guestLayers: Scene['guestLayers']): Map<string, LiveLayer> {
    const { content, inks } = this.#parts.previews.state.getState();
    const live = new Map(guestLayers);
    for (const { drawingId, layerId, ink } of inks) {
      const drawing = findDrawing(content, drawingId)?.drawing;
      const layer = drawing && findLayer(drawing, layerId);
      const under = live.get(layerId) ?? (layer && { layer, inks: [] });
      if (under) live.set(layerId, { layer: under.layer, inks: [...under.inks, ink] });
    }
    return live;
  }
}
