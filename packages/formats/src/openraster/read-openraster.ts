import { basename } from 'node:path';
import { nameFromText } from '@pegbar/model';
import type { Size } from '@pegbar/render';
import { openZip, type FileTree } from '../archive/index.ts';
import { layerName } from '../layered/losses.ts';
import { importStack, type LayeredImport, type ReadOptions } from '../layered/stack-document.ts';
import { checkCanvas, checkLayerCount } from '../layered/stack-limits.ts';
import { PLAIN_LAYER, type StackLayer } from '../layered/stack.ts';
import { FormatError, type Loss } from '../shot-document.ts';
import { layOn, unwrapped } from './lay-on.ts';
import { pixelsOfLayer, tiled } from './layer-file.ts';
import { BLEND_OPERATORS } from './operators.ts';
import { parseStackXml, type Element } from './stack-xml.ts';

const STACK_XML_BYTES = 4 * 2 ** 20;

interface Reading {
  readonly tree: FileTree;
  readonly canvas: Size;
  readonly losses: Loss[];
  /** MyPaint and Drawpile let a stack pass through unless it says otherwise; Krita and GIMP isolate it. */
  readonly followsMyPaint: boolean;
  readonly signal: ReadOptions['signal'];
}

const wordOf = ({ attributes }: Element, name: string) => attributes[name]?.trim().toLowerCase();
const operatorOf = (element: Element) => wordOf(element, 'composite-op') || BLEND_OPERATORS.normal;

function numberOf(element: Element, name: string, fallback: number): number {
  // Some programs write the decimal comma of their user's language.
  const value = Number.parseFloat(wordOf(element, name)?.replace(',', '.') ?? '');
  return Number.isFinite(value) ? value : fallback;
}

function showingOf(element: Element) {
  const opacity = Math.min(1, Math.max(0, numberOf(element, 'opacity', 1)));
  return { opacity, visible: wordOf(element, 'visibility') !== 'hidden' };
}

function passesThrough(stack: Element, { followsMyPaint }: Reading): boolean {
  if (operatorOf(stack) !== BLEND_OPERATORS.normal) return false;
  const isolation = wordOf(stack, 'isolation');
  return followsMyPaint ? isolation !== 'isolate' && showingOf(stack).opacity === 1 : isolation === 'auto';
}

/** Stacks are counted later, once those that only wrap a layer are gone. */
function layersWithin({ children }: Element): number {
  return children.reduce((count, child) => count + (child.tag === 'stack' ? layersWithin(child) : 1), 0);
}

async function levelOf(stack: Element, isIsolated: boolean, reading: Reading): Promise<StackLayer[]> {
  const { tree, canvas, losses } = reading;
  const stackName = nameFromText(stack.attributes.name ?? '') ?? 'Group';
  let level: StackLayer[] = [];
  for (const element of stack.children.toReversed()) {
    reading.signal?.throwIfAborted();
    const isGroup = element.tag === 'stack';
    const name = layerName(element.attributes.name, isGroup ? 'Group' : 'Layer', losses);
    const report = (message: string) => void losses.push({ where: name, message });
    const { src } = element.attributes;
    let layer: StackLayer = { ...PLAIN_LAYER, name, ...showingOf(element) };
    if (isGroup) {
      const passThrough = passesThrough(element, reading);
      layer = { ...layer, passThrough, children: await levelOf(element, !passThrough, reading) };
    } else if (src) {
      const [x, y] = [Math.round(numberOf(element, 'x', 0)), Math.round(numberOf(element, 'y', 0))];
      const pixels = await pixelsOfLayer(tree, { name, src, x, y }, report);
      const isTile = src === element.attributes['mypaint:background-tile'];
      layer = { ...layer, pixels: pixels && isTile ? tiled(pixels, canvas) : pixels };
      if (element.tag !== 'layer') report(`Its ${element.tag} became pixels.`);
    } else if (element.tag !== 'layer') {
      report(`This ${element.tag} layer was left out.`);
      continue;
    }
    const preservesAlpha = wordOf(element, 'alpha-preserve') === 'true';
    level = layOn(level, layer, {
      operator: operatorOf(element),
      preservesAlpha,
      isIsolated,
      stackName,
      canvas,
      report,
    });
  }
  return level;
}

/** Reads an OpenRaster file as a shot of one drawing. Its PNGs lie in `scratch` for as long as they are needed. */
export async function readOpenRaster(
  path: string,
  scratch: string,
  options: ReadOptions = {},
): Promise<LayeredImport> {
  const tree = await openZip(path);
  const xmlPath = tree.find('stack.xml');
  if (!xmlPath) throw new FormatError('This is not an OpenRaster file: it has no stack.xml.');
  const image = parseStackXml(await tree.read(xmlPath, STACK_XML_BYTES));
  const canvas = { width: numberOf(image, 'w', 0), height: numberOf(image, 'h', 0) };
  checkCanvas(canvas);
  const root = image.children.find(({ tag }) => tag === 'stack');
  if (!root) throw new FormatError('The OpenRaster file has no stack of layers.');
  checkLayerCount(layersWithin(root), options.mostLayers);

  const losses: Loss[] = [];
  if (image.children.some(({ tag, children }) => tag.endsWith(':timeline') && children.length > 0))
    losses.push({ where: basename(path), message: 'Its animation timeline was left out.' });
  if (image.children.some(({ tag, children }) => tag.endsWith(':annotations') && children.length > 0))
    losses.push({ where: basename(path), message: 'Its text annotations were left out.' });
  const followsMyPaint = image.attributes['xmlns:mypaint'] !== undefined;
  const stack = await levelOf(root, true, { tree, canvas, losses, followsMyPaint, signal: options.signal });
  return importStack(unwrapped(stack), { ...options, path, scratch, size: canvas, losses });
}
