import type { Rect } from '@pegbar/render';
import type { Color, LayerMaskData, PixelData } from 'ag-psd';
import { bytesOf, filledBitmap } from '../layered/bitmap.ts';
import { checkBitmapSize } from '../layered/stack-limits.ts';
import type { Pixels } from '../layered/stack.ts';
import { FormatError } from '../shot-document.ts';

type Box = Pick<LayerMaskData, 'left' | 'top' | 'right' | 'bottom'>;

export function rectOfBox({ left = 0, top = 0, right = 0, bottom = 0 }: Box): Rect | undefined {
  const [x, y] = [Math.round(left), Math.round(top)];
  const [width, height] = [Math.round(right) - x, Math.round(bottom) - y];
  return width > 0 && height > 0 ? { x, y, width, height } : undefined;
}

function encodedLight(linear: number): number {
  return linear <= 0.0031308 ? 12.92 * linear : 1.055 * linear ** (1 / 2.4) - 0.055;
}

/** A 32-bit file holds its colours as linear light, but not its alpha or its masks. */
function eightBits({ data }: PixelData, holds: 'colour' | 'mask'): Uint8Array {
  if (data.BYTES_PER_ELEMENT === 1) return bytesOf(data);
  const bytes = new Uint8ClampedArray(data.length);
  if (data instanceof Uint16Array) for (let i = 0; i < data.length; i++) bytes[i] = data[i]! / 257;
  else {
    for (let i = 0; i < data.length; i++)
      bytes[i] = 255 * (holds === 'mask' || i % 4 === 3 ? data[i]! : encodedLight(data[i]!));
  }
  return bytesOf(bytes);
}

export function packedPixels(
  name: string,
  rect: Rect,
  holds: 'colour' | 'mask',
  unpack: () => PixelData | undefined,
): Pixels {
  checkBitmapSize(name, rect);
  function load() {
    try {
      const pixels = unpack();
      return pixels && { ...rect, data: eightBits(pixels, holds) };
    } catch (cause) {
      throw new FormatError(`The pixels of “${name}” are damaged.`, { cause });
    }
  }
  return { rect, load };
}

/** Nothing, for a colour that is not given as RGB. */
export function colourPixels(rect: Rect, colour: Color | undefined): Pixels | undefined {
  if (!colour || !('r' in colour)) return undefined;
  return { rect, load: () => filledBitmap(rect, [colour.r, colour.g, colour.b, 255].map(Math.round)) };
}
