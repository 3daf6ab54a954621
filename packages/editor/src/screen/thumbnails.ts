import {
  bitmapKeysIn,
  drawToImage,
  intersectionOf,
  rectOfSize,
  stepsFingerprint,
  widened,
  type DrawStep,
  type Rect,
  type Size,
} from '@pegbar/render';
import type { Clock } from '@pegbar/sync';
import { LRUCache } from 'lru-cache';
import type { ImageClaim } from '../bitmaps/bitmap-images.ts';
import type { Editing } from '../editing/editing.ts';
import { boundsOfSteps } from '../editing/flatten.ts';
import { drawFrame } from './draw-frame.ts';

const HEIGHT_PX = 66;
const LARGE_SIDE_PX = 704;
const BUDGET_BYTES = 8 * 1024 * 1024;
/** They are drawn on the JS thread, so they wait for a pause of this long in drawing, stepping and playback. */
const PAUSE_MS = 200;
/** A drawing with little on it is shown closer, but never so close that its place in the frame is lost. */
const MOST_ZOOM = 2;
/** Near enough to tell one mouth from another. */
const CLOSE = { heightPx: 108, mostZoom: 12 };
const SHAPE = 4 / 3;

/** A large one shows the whole canvas, so that two can be compared. A close one shows only the ink, however small. */
type ThumbnailSize = 'small' | 'close' | 'large';

const fingerprintOf = (steps: readonly DrawStep[], size: ThumbnailSize) => size + stepsFingerprint(steps);

interface Request {
  readonly steps: readonly DrawStep[];
  readonly size: ThumbnailSize;
  readonly listeners: Set<(uri: string) => void>;
}

interface ThumbnailParts extends Pick<Editing, 'graphics' | 'images' | 'canvasSize' | 'previews' | 'cursor'> {
  readonly clock: Clock;
}

/** The part of the frame around some ink, or of the stage if none of it is in the frame. */
function framing(size: Size, inkBounds: Rect | undefined, mostZoom: number): Rect {
  const frame = rectOfSize(size);
  const isOutside = inkBounds && !intersectionOf(inkBounds, frame);
  const canvas = isOutside ? widened(inkBounds, Math.min(size.width, size.height) / MOST_ZOOM / 2) : frame;
  const ink = (inkBounds && intersectionOf(inkBounds, canvas)) ?? canvas;
  const wanted = Math.max(
    1.1 * ink.height,
    (1.1 * ink.width) / SHAPE,
    Math.min(canvas.width, canvas.height) / mostZoom,
  );
  const [width, height] = [Math.min(wanted * SHAPE, canvas.width), Math.min(wanted, canvas.height)];
  const x = Math.max(canvas.x, Math.min(ink.x + (ink.width - width) / 2, canvas.x + canvas.width - width));
  const y = Math.max(
    canvas.y,
    Math.min(ink.y + (ink.height - height) / 2, canvas.y + canvas.height - height),
  );
  return { x, y, width, height };
}

/** Small pictures of drawings and layers, as data URIs: a browser allows only sixteen GPU canvases. */
export class Thumbnails {
  readonly #parts: ThumbnailParts;
  readonly #claim: ImageClaim;
  readonly #requests = new Map<string, Request>();
  readonly #made = new LRUCache<string, string>({
    maxSize: BUDGET_BYTES,
    sizeCalculation: (uri, fingerprint) => uri.length + fingerprint.length,
  });
  #timer: unknown;
  #busyUntilMs = 0;

  constructor(parts: ThumbnailParts) {
    this.#parts = parts;
    this.#claim = parts.images.claim('thumbnail', () => this.#schedule(0));
    const noteActivity = () => (this.#busyUntilMs = parts.clock.now() + PAUSE_MS);
    parts.cursor.state.subscribe(noteActivity);
    parts.previews.state.subscribe(noteActivity);
  }

  peek(steps: readonly DrawStep[], size: ThumbnailSize = 'small'): string | undefined {
    return this.#made.get(fingerprintOf(steps, size));
  }

  /** Calls `listener` once the picture exists, unless the returned function is called first. */
  request(
    steps: readonly DrawStep[],
    listener: (uri: string) => void,
    size: ThumbnailSize = 'small',
  ): () => void {
    const fingerprint = fingerprintOf(steps, size);
    const request = this.#requests.get(fingerprint) ?? { steps, size, listeners: new Set() };
    this.#requests.set(fingerprint, request);
    request.listeners.add(listener);
    this.#schedule(PAUSE_MS / 4);
    return () => {
      request.listeners.delete(listener);
      if (request.listeners.size === 0 && this.#requests.get(fingerprint) === request)
        this.#requests.delete(fingerprint);
    };
  }

  dispose(): void {
    this.#parts.clock.clearTimeout(this.#timer);
    this.#requests.clear();
    this.#claim.release();
  }

  #schedule(delayMs: number): void {
    this.#timer ??= this.#parts.clock.setTimeout(() => {
      this.#timer = undefined;
      this.#makeNext();
    }, delayMs);
  }

  #makeNext(): void {
    const { images, previews, clock } = this.#parts;
    const isBusy = previews.isShowing || clock.now() < this.#busyUntilMs;
    if (isBusy && this.#requests.size > 0) return this.#schedule(PAUSE_MS / 2);
    const wanted: string[] = [];
    for (const [fingerprint, { steps, size, listeners }] of this.#requests) {
      const made = this.#made.get(fingerprint);
      const keys = made ? [] : bitmapKeysIn(steps);
      const status = images.statusOf(keys);
      if (status === 'loaded') {
        const uri = made ?? this.#draw(steps, size);
        this.#made.set(fingerprint, uri);
        this.#requests.delete(fingerprint);
        for (const listener of listeners) listener(uri);
        return this.#schedule(0);
      }
      // One picture's images are held at a time. Those that failed stay wanted, so that they are tried again.
      wanted.push(...keys);
      if (status === 'loading') break;
    }
    this.#claim.want(wanted);
  }

  #draw(steps: readonly DrawStep[], size: ThumbnailSize): string {
    const { graphics, images, canvasSize } = this.#parts;
    const isLarge = size === 'large';
    const { heightPx, mostZoom } = size === 'close' ? CLOSE : { heightPx: HEIGHT_PX, mostZoom: MOST_ZOOM };
    const shown = isLarge
      ? rectOfSize(canvasSize)
      : framing(canvasSize, boundsOfSteps(this.#parts, steps), mostZoom);
    const [mostWidth, mostHeight] = isLarge ? [LARGE_SIDE_PX, LARGE_SIDE_PX] : [heightPx * SHAPE, heightPx];
    const scale = Math.min(mostWidth / shown.width, mostHeight / shown.height);
    const [width, height] = [
      Math.max(1, Math.floor(shown.width * scale)),
      Math.max(1, Math.floor(shown.height * scale)),
    ];
    const transform = [scale, 0, 0, scale, -shown.x * scale, -shown.y * scale] as const;
    const image = drawToImage(graphics, { x: 0, y: 0, width, height }, (canvas) =>
      drawFrame(canvas, { graphics, images, canvasSize, steps, transform, outerPaperHex: '#FFFFFF' }),
    );
    const uri = `data:image/png;base64,${image.encodeToBase64()}`;
    image.dispose();
    return uri;
  }
}
