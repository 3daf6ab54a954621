import { bitmapKeysIn, drawToImage, stepsFingerprint, type DrawStep } from '@pegbar/render';
import type { Clock } from '@pegbar/sync';
import { LRUCache } from 'lru-cache';
import type { ImageClaim } from '../bitmaps/bitmap-images.ts';
import type { Editing } from '../editing/editing.ts';
import { drawFrame } from './draw-frame.ts';

const LONGEST_SIDE_PX = 112;
const BUDGET_BYTES = 8 * 1024 * 1024;
/** They are drawn on the JS thread, so they wait for a pause in drawing and in playback. */
const WHILE_BUSY_MS = 200;

interface Request {
  readonly steps: readonly DrawStep[];
  readonly listeners: Set<(uri: string) => void>;
}

interface ThumbnailParts extends Pick<Editing, 'graphics' | 'images' | 'canvasSize'> {
  readonly clock: Clock;
  readonly isBusy: () => boolean;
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

  constructor(parts: ThumbnailParts) {
    this.#parts = parts;
    this.#claim = parts.images.claim('thumbnail', () => this.#schedule(0));
  }

  peek(steps: readonly DrawStep[]): string | undefined {
    return this.#made.get(stepsFingerprint(steps));
  }

  /** Calls `listener` once the picture exists, unless the returned function is called first. */
  request(steps: readonly DrawStep[], listener: (uri: string) => void): () => void {
    const fingerprint = stepsFingerprint(steps);
    const request = this.#requests.get(fingerprint) ?? { steps, listeners: new Set() };
    this.#requests.set(fingerprint, request);
    request.listeners.add(listener);
    this.#schedule(WHILE_BUSY_MS / 4);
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
    const { images, isBusy } = this.#parts;
    if (this.#requests.size > 0 && isBusy()) return this.#schedule(WHILE_BUSY_MS);
    const wanted: string[] = [];
    for (const [fingerprint, { steps, listeners }] of this.#requests) {
      const made = this.#made.get(fingerprint);
      const keys = made ? [] : bitmapKeysIn(steps);
      const status = images.statusOf(keys);
      if (status === 'loaded') {
        const uri = made ?? this.#draw(steps);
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

  #draw(steps: readonly DrawStep[]): string {
    const { graphics, images, canvasSize } = this.#parts;
    const fit = LONGEST_SIDE_PX / Math.max(canvasSize.width, canvasSize.height);
    const [width, height] = [Math.ceil(canvasSize.width * fit), Math.ceil(canvasSize.height * fit)];
    const transform = [width / canvasSize.width, 0, 0, height / canvasSize.height, 0, 0] as const;
    const image = drawToImage(graphics, { x: 0, y: 0, width, height }, (canvas) =>
      drawFrame(canvas, { graphics, images, canvasSize, steps, transform }),
    );
    const uri = `data:image/png;base64,${image.encodeToBase64()}`;
    image.dispose();
    return uri;
  }
}
