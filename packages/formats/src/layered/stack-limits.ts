import { LIMITS } from '@pegbar/model';
import type { Size } from '@pegbar/render';
import { sizeLabel } from '../archive/file-tree.ts';
import { FormatError } from '../shot-document.ts';
import type { StackLayer, StackMask } from './stack.ts';

const counted = (count: number) => count.toLocaleString('en-US');
const measured = ({ width, height }: Size) => `${counted(width)} × ${counted(height)} pixels`;

export function checkCanvas(size: Size): void {
  const sides = [size.width, size.height];
  if (!sides.every((side) => Number.isInteger(side) && side >= 1))
    throw new FormatError('The file is damaged: its picture has no size.');
  if (sides.some((side) => side > LIMITS.shotSidePx)) {
    const most = counted(LIMITS.shotSidePx);
    throw new FormatError(`The picture is ${measured(size)}, and a shot is at most ${most} pixels a side.`);
  }
}

export function checkBitmapSize(name: string, size: Size): void {
  if (Math.max(size.width, size.height) <= LIMITS.bitmapSidePx) return;
  const most = counted(LIMITS.bitmapSidePx);
  throw new FormatError(`“${name}” is ${measured(size)}, and a layer is at most ${most} pixels a side.`);
}

export function checkPackedBytes(name: string, bytes: number): void {
  if (bytes <= LIMITS.bitmapBytes) return;
  throw new FormatError(`“${name}” takes more than ${sizeLabel(LIMITS.bitmapBytes)}, the most for a layer.`);
}

/** For a group that lies within `depth` others. */
export function checkGroupDepth(depth: number): void {
  if (depth < LIMITS.groupNesting) return;
  throw new FormatError(
    `The file's groups nest more than ${LIMITS.groupNesting} deep, the most for a drawing.`,
  );
}

export function checkLayerCount(count: number, most: number = LIMITS.layersInDrawing): void {
  if (count <= most) return;
  throw new FormatError(
    `The file has more than ${counted(most)} layers, groups and masks, the most for one import.`,
  );
}

function partsOf(layers: readonly StackLayer[], depth: number): StackMask[] {
  return layers.flatMap((layer) => {
    if (layer.children) checkGroupDepth(depth);
    return [layer, ...partsOf(layer.children ?? [], depth + 1), ...(layer.mask ? [layer.mask] : [])];
  });
}

/** Unpacks nothing. */
export function checkStack(layers: readonly StackLayer[], mostLayers?: number): void {
  const parts = partsOf(layers, 0);
  checkLayerCount(parts.length, mostLayers);
  let bytes = 0;
  for (const { name, pixels } of parts) {
    if (!pixels) continue;
    checkBitmapSize(name, pixels.rect);
    bytes += pixels.rect.width * pixels.rect.height * 4;
  }
  if (bytes > LIMITS.unpackedBytes)
    throw new FormatError(
      `The layers take more than ${sizeLabel(LIMITS.unpackedBytes)} unpacked, the most for an import.`,
    );
}
