import { rectOfSize, unionOf, type Rect } from '@pegbar/render';
import { writeZip, type OutputFile } from '../archive/index.ts';
import { blankBitmap, copyInto, encodeBitmap, imageOf, ONE_PIXEL, type Bitmap } from '../layered/bitmap.ts';
import { stackOf, type Drawing, type WriteOptions } from '../layered/drawing-stack.ts';
import { withinReach } from '../layered/stack.ts';
import type { Loss, ShotDocument } from '../shot-document.ts';
import { entriesOf, type Entry } from './entries.ts';
import { MASK, MEDIA_TYPE } from './operators.ts';
import { formatStackXml, type Element } from './stack-xml.ts';

const THUMBNAIL_SIDE_PX = 256;

/** A mask covers the canvas, because some programs apply a layer's operator only where it has pixels. */
function rectOf({ operator, pixels }: Entry, canvas: Rect): Rect {
  if (operator !== MASK) return pixels?.rect ?? ONE_PIXEL;
  return withinReach(unionOf(pixels?.rect, canvas), canvas) ?? canvas;
}

function elementOf(entry: Entry, canvas: Rect, files: OutputFile[]): Element {
  const attributes = {
    name: entry.name,
    opacity: entry.opacity.toFixed(4),
    visibility: entry.visible ? 'visible' : 'hidden',
    'composite-op': entry.operator,
  };
  if (entry.children) {
    const children = entry.children.toReversed().map((child) => elementOf(child, canvas, files));
    return {
      tag: 'stack',
      attributes: { ...attributes, isolation: entry.isolated ? 'isolate' : 'auto' },
      children,
    };
  }
  const [src, rect] = [`data/layer${files.length + 1}.png`, rectOf(entry, canvas)];
  files.push({
    path: src,
    content: async () => encodeBitmap(copyInto(blankBitmap(rect), await entry.pixels?.load())),
  });
  return { tag: 'layer', attributes: { ...attributes, src, x: `${rect.x}`, y: `${rect.y}` }, children: [] };
}

function thumbnailOf(merged: Bitmap): Promise<Buffer> {
  const fit = { fit: 'inside', withoutEnlargement: true } as const;
  return imageOf(merged).resize(THUMBNAIL_SIDE_PX, THUMBNAIL_SIDE_PX, fit).png().toBuffer();
}

export async function writeOpenRaster(
  document: ShotDocument,
  drawing: Drawing,
  options: WriteOptions,
): Promise<Loss[]> {
  const { stack, merged, losses } = await stackOf(document, drawing, options);
  const layerFiles: OutputFile[] = [];
  const children = entriesOf(stack, losses)
    .toReversed()
    .map((entry) => elementOf(entry, rectOfSize(document), layerFiles));
  const xml = formatStackXml({
    tag: 'image',
    attributes: { version: '0.0.5', w: `${document.width}`, h: `${document.height}`, xres: '72', yres: '72' },
    children: [{ tag: 'stack', attributes: {}, children }],
  });
  const files: OutputFile[] = [
    // First and not compressed, which is how programs know the format.
    { path: 'mimetype', content: Buffer.from(MEDIA_TYPE) },
    { path: 'stack.xml', content: xml },
    ...layerFiles,
    { path: 'Thumbnails/thumbnail.png', content: () => thumbnailOf(merged) },
    { path: 'mergedimage.png', content: () => encodeBitmap(merged) },
  ];
  await writeZip(options.outPath, files, { signal: options.signal });
  return losses;
}
