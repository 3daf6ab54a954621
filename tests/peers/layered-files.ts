import { join } from 'node:path';
import { compose, translation } from '@pegbar/render';
import { IDENTITY } from '@pegbar/model';
import { randomLayers, type LayerSpec } from '@pegbar/render/testing';
import { differenceOf, pictureOf, rendered, rgbaOf, writeAs, type Format } from '../layered/documents.ts';
import { flattenInKrita } from './krita.ts';

// Krita takes seconds to start, so many trees lie side by side in one file.
const TREES_A_SIDE = 8;
const TREE_PX = 40;
const SIDE_PX = TREES_A_SIDE * TREE_PX;
const LIMIT = 3;

function changed(spec: LayerSpec, change: (spec: LayerSpec) => LayerSpec): LayerSpec {
  const { children, mask } = spec;
  return change({
    ...spec,
    ...(children && { children: children.map((child) => changed(child, change)) }),
    ...(mask && { mask: changed(mask, change) }),
  });
}

/**
 * Leaves out Add, which Krita 5.1 draws in its own way, and what it does not read from a PSD: clipping, a
 * group's opacity, and that a mask is off.
 */
function withinKrita(format: Format, spec: LayerSpec): LayerSpec {
  const blended = spec.blendMode === 'add' ? { ...spec, blendMode: 'screen' as const } : spec;
  if (format === 'ora') return blended;
  const mask = spec.mask && { ...spec.mask, visible: true };
  return { ...blended, clipped: false, ...(mask && { mask }), ...(spec.children && { opacity: 1 }) };
}

function tree(format: Format, seed: number, place: number): LayerSpec {
  const shift = translation((place % TREES_A_SIDE) * TREE_PX, Math.floor(place / TREES_A_SIDE) * TREE_PX);
  const children = randomLayers(seed, { resampled: seed % 2 === 1, fadedModes: ['normal'] });
  return changed({ name: `Seed ${seed}`, passThrough: false, children }, (spec) => ({
    ...withinKrita(format, spec),
    transform: compose(shift, spec.transform ?? IDENTITY),
  }));
}

/** Krita's flattening of our files against the compositor's, for random trees of layers. */
export async function proveLayeredFile(format: Format, seed: number, folder: string) {
  const trees = TREES_A_SIDE ** 2;
  const specs = Array.from({ length: trees }, (_, place) => tree(format, seed * trees + place, place));
  const picture = pictureOf(specs, { width: SIDE_PX, height: SIDE_PX });
  const path = join(folder, `trees.${format}`);
  await writeAs(format, picture, path);
  const difference = differenceOf(await rgbaOf(await flattenInKrita(path, folder)), await rendered(picture));
  if (!(difference <= LIMIT)) throw new Error(`Krita differs by ${difference}/255 on ${path}.`);
  return { trees, layers: picture.layers.length, difference };
}
