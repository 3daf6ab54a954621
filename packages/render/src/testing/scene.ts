import { layerFieldsSchema, type LayerFields, type LayerNode } from '@pegbar/model';
import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import { rectOfSize, type Size } from '../geometry.ts';
import { drawWithSkia, type SkiaSource } from '../skia/draw-with-skia.ts';
import { drawToImage, imageFromPixels, readPixels, type Pixels } from '../skia/graphics.ts';
import type { DrawStep } from '../steps/draw-step.ts';
import { graphics } from './node-graphics.ts';

/** Red, green and blue from 0 to 255, and straight alpha from 0 to 1. */
export type Rgba = readonly [number, number, number, number];

/** A layer for a test. It is a group if it has `children`. */
export interface LayerSpec extends Partial<LayerFields> {
  readonly pixels?: Pixels;
  readonly children?: readonly LayerSpec[];
  readonly mask?: LayerSpec;
}

export interface Scene {
  readonly layers: LayerNode[];
  readonly bitmaps: Map<string, Pixels>;
}

export function pixelsOf(size: Size, colorAt: (x: number, y: number) => Rgba): Pixels {
  const data = new Uint8Array(size.width * size.height * 4);
  for (let i = 0; i < data.length; i += 4) {
    const [r, g, b, a] = colorAt((i / 4) % size.width, Math.floor(i / 4 / size.width));
    data.set([r * a, g * a, b * a, 255 * a].map(Math.round), i);
  }
  return { ...size, data };
}

export function filled(color: Rgba, width = 1, height = 1): Pixels {
  return pixelsOf({ width, height }, () => color);
}

const DEFAULTS = layerFieldsSchema.parse({ id: '00000000-0000-4000-8000-000000000000', name: 'Layer' });

/** Builds a drawing's layers from a tree, bottom first. */
export function sceneOf(specs: readonly LayerSpec[]): Scene {
  const scene: Scene = { layers: [], bitmaps: new Map() };
  function add({ pixels, children, mask, ...fields }: LayerSpec, parentGroupId: string | null) {
    const order = String(scene.layers.length).padStart(4, '0');
    const id = fields.id ?? `layer ${order}`;
    const bitmapKey = pixels ? (fields.bitmapKey ?? `bitmap ${order}`) : null;
    const kind = children ? 'group' : 'paint';
    scene.layers.push({ ...DEFAULTS, ...fields, id, order, kind, parentGroupId, bitmapKey });
    if (pixels && bitmapKey) scene.bitmaps.set(bitmapKey, pixels);
    for (const child of children ?? []) add(child, id);
    if (mask) add({ ...mask, maskOf: id }, parentGroupId);
  }
  for (const spec of specs) add(spec, null);
  return scene;
}

export interface SkiaRun extends Omit<SkiaSource, 'imageOf'> {
  readonly size: Size;
  readonly setView?: (canvas: SkCanvas) => void;
  /** Records a picture and plays it, as the screen does. */
  readonly recorded?: boolean;
}

export function renderWithSkia(steps: readonly DrawStep[], bitmaps: Scene['bitmaps'], run: SkiaRun): Pixels {
  const { skia } = graphics;
  const rect = rectOfSize(run.size);
  const images = new Map<string, SkImage>();
  for (const [key, pixels] of bitmaps) images.set(key, imageFromPixels(skia, pixels));
  function draw(canvas: SkCanvas) {
    run.setView?.(canvas);
    drawWithSkia(skia, canvas, steps, { ...run, imageOf: (key) => images.get(key) });
  }
  function drawRecorded(canvas: SkCanvas) {
    using recorder = skia.PictureRecorder();
    draw(recorder.beginRecording(rect));
    using picture = recorder.finishRecordingAsPicture();
    canvas.drawPicture(picture);
  }
  using result = drawToImage(graphics, rect, run.recorded ? drawRecorded : draw);
  for (const image of images.values()) image.dispose();
  return readPixels(result, rect);
}

export function largestDifference(a: ArrayLike<number>, b: ArrayLike<number>): number {
  let largest = a.length === b.length ? 0 : Infinity;
  for (let i = 0; i < a.length; i++) largest = Math.max(largest, Math.abs(a[i]! - b[i]!));
  return largest;
}
