import type { Pixels } from './decode-image.ts';

const TILE_PX = 8;
/** Of 255: the most that compression moves one value, a tile's mean, and the whole picture's. */
const NOISE = { value: 48, tile: 6, picture: 0.2 };

/** Whether two frames of a compressed video differ only by its noise: nothing has moved, or faded. */
export function looksTheSame({ data: a, width, height }: Pixels, other: Pixels): boolean {
  const b = other.data;
  if (a.equals(b)) return true;
  if (other.width !== width || other.height !== height) return false;
  const tiles = new Int32Array(4 * Math.ceil(width / TILE_PX));
  const totals = [0, 0, 0, 0];
  for (let y = 0, at = 0; y < height; y++) {
    for (let i = 0; i < 4 * width; i++, at++) {
      const change = a[at]! - b[at]!;
      if (change === 0) continue;
      if (Math.abs(change) > NOISE.value) return false;
      tiles[4 * Math.floor(i / (4 * TILE_PX)) + (i & 3)]! += change;
    }
    if ((y + 1) % TILE_PX !== 0 && y + 1 < height) continue;
    if (tiles.some((sum) => Math.abs(sum) > NOISE.tile * TILE_PX ** 2)) return false;
    tiles.forEach((sum, i) => (totals[i & 3]! += sum));
    tiles.fill(0);
  }
  return totals.every((sum) => Math.abs(sum) <= NOISE.picture * width * height);
}
