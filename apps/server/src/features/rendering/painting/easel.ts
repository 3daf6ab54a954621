import { createCanvas, type Canvas } from '@napi-rs/canvas';
import { rectOfSize, type Rect, type Size } from '@pegbar/render/compositor';
import { setImmediate } from 'node:timers/promises';
import { addPaper, colorTypeFor, drawWithCanvas } from '../../frames/draw-with-canvas.ts';
import { releaseCanvas, releasePixels } from '../../frames/release.ts';
import { writePng } from '../png/write-png.ts';
import { burnInStrip, drawBurnIn } from './burn-in.ts';
import { areasCovering, bandsOf, differencesOf, tracesOf, type Trace } from './changed-areas.ts';
import { DamagedFile } from './layer-file.ts';
import { LayerShelf } from './layer-shelf.ts';
import type { PaintJob, PaintOutcome, Picture } from './picture.ts';
import { RAW_LAYOUTS } from './raw-layouts.ts';

/** A larger frame is handed over, and not kept beside its copy. */
const MOST_KEPT_BYTES = 40 * 2 ** 20;
/** Larger areas are drawn in bands, so that groups, at eight bytes a pixel, stay small. */
const BAND_PIXELS = 1_280 * 864;
/** Layers that cannot all stay decoded are decoded again for each band, so then there are fewer. */
const DEEP_BAND_PIXELS = 4 * BAND_PIXELS;

interface DrawnFrame {
  /** All that decides its pixels, apart from its steps and the burn-in's words. */
  readonly settings: string;
  readonly traces: readonly Trace[];
  readonly raw: Uint8Array;
}

const frameSizeOf = ({ within, size }: Picture): Size => within?.size ?? size;

function settingsOf({ steps, burnIn, ...settings }: Picture): string {
  return JSON.stringify([settings, colorTypeFor(steps), burnIn !== undefined]);
}

function fitted(shot: Canvas, { size, place }: NonNullable<Picture['within']>): Canvas {
  const canvas = createCanvas(size.width, size.height);
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'medium';
  context.drawImage(shot, place.x, place.y, place.width, place.height);
  releaseCanvas(shot);
  return canvas;
}

/** Draws pictures one at a time, on a thread of their own. Of each it draws only what differs from the last. */
export class Easel {
  readonly #shelf = new LayerShelf();
  #last: DrawnFrame | undefined;

  async paint(job: PaintJob): Promise<PaintOutcome> {
    try {
      this.#shelf.stock(job.picture, job.files);
      return { bytes: this.#finished(await this.#draw(job.picture), job.picture) };
    } catch (error) {
      return error instanceof DamagedFile ? { damagedKey: error.key } : { error: error as Error };
    }
  }

  /** Frees what it holds for a next picture. */
  clear(): void {
    this.#shelf.keepOnly(new Set());
    if (this.#last) releasePixels(this.#last.raw);
    this.#last = undefined;
  }

  async #draw(picture: Picture): Promise<DrawnFrame> {
    const [size, settings, last] = [frameSizeOf(picture), settingsOf(picture), this.#last];
    // Should this picture fail, it leaves the frame half drawn.
    this.#last = undefined;
    const traces = tracesOf(picture.steps, this.#shelf);
    const base = last?.settings === settings ? last : undefined;
    if (last && !base) releasePixels(last.raw);
    const raw = base?.raw ?? new Uint8Array(RAW_LAYOUTS[picture.encoding].bytesFor(size));
    const changes = base ? differencesOf(base.traces, traces) : [rectOfSize(size)];
    if (picture.burnIn) changes.push(burnInStrip(size));
    for (const area of picture.within ? [rectOfSize(size)] : this.#partsCovering(changes, size)) {
      await this.#drawArea(picture, area, raw);
      // Finalizers free native memory, and run only between turns of the event loop.
      await setImmediate();
    }
    return { settings, traces, raw };
  }

  #partsCovering(changes: readonly Rect[], size: Size): Rect[] {
    const isDeep = size.width * size.height > BAND_PIXELS && !this.#shelf.hasRoomForAll();
    if (isDeep && size.width * size.height > DEEP_BAND_PIXELS) this.#shelf.makeRoom();
    return areasCovering(changes, size).flatMap((area) =>
      bandsOf(area, isDeep ? DEEP_BAND_PIXELS : BAND_PIXELS),
    );
  }

  async #drawArea(picture: Picture, area: Rect, raw: Uint8Array): Promise<void> {
    const { steps, within, transparent, burnIn, encoding } = picture;
    const shot = await drawWithCanvas(steps, within ? picture.size : area, this.#shelf);
    const canvas = within ? fitted(shot, within) : shot;
    if (!transparent) addPaper(canvas);
    if (burnIn) drawBurnIn(canvas, frameSizeOf(picture), burnIn);
    // On paper every pixel is opaque, so the canvas's own premultiplied ones need no converting.
    const data = transparent
      ? canvas.getContext('2d').getImageData(0, 0, area.width, area.height).data
      : canvas.data();
    releaseCanvas(canvas);
    const pixels = new Int32Array(data.buffer, data.byteOffset, data.length / 4);
    RAW_LAYOUTS[encoding].lay(raw, frameSizeOf(picture), pixels, area);
    releasePixels(data);
  }

  #finished(frame: DrawnFrame, picture: Picture): Uint8Array {
    const isPacked = picture.encoding === 'png';
    if (!isPacked && frame.raw.length > MOST_KEPT_BYTES) return frame.raw;
    this.#last = frame;
    if (!isPacked) return frame.raw.slice();
    return writePng(new Int32Array(frame.raw.buffer), frameSizeOf(picture), picture.transparent);
  }
}
