import { FormatError, type Loss } from '@pegbar/formats';
import type { FileTree } from '@pegbar/formats/archive';
import { byNaturalOrder } from '@pegbar/formats/file-names';
import { requireRoomForSequences } from '@pegbar/formats/holds';
import type { Reading } from '@pegbar/formats/shot-folder';
import { LIMITS } from '@pegbar/model';
import { stemOf } from './file-kinds.ts';
import { inPairs } from './in-pairs.ts';
import { numberedRuns } from './numbered-runs.ts';
import { pictureStore } from './picture-store.ts';
import { PANEL_FRAMES, type ReadOptions } from './read-options.ts';
import { scratchFiles } from './scratch-files.ts';

/** One shot, with a sequence for each run of numbers. An image that is in no run lies below them throughout. */
export async function readImages(
  tree: FileTree,
  paths: readonly string[],
  name: string | undefined,
  options: ReadOptions,
): Promise<Reading> {
  const runs = numberedRuns(paths).sort((a, b) => Number(a.paths.length > 1) - Number(b.paths.length > 1));
  requireRoomForSequences(runs.length);
  const longest = Math.max(...runs.map((run) => run.paths.length));
  if (longest > LIMITS.cutFrames) throw new FormatError(`A sequence has at most ${LIMITS.cutFrames} images.`);
  const shotName = name ?? runs.at(-1)!.name ?? (paths.length === 1 ? stemOf(paths[0]!) : 'Images');

  const store = pictureStore(options);
  const named = runs.map((run) => ({ ...run, name: run.name ?? shotName }));
  const images = named.flatMap((run) => run.paths.map((path) => ({ path, run })));
  const layers = await inPairs(images, images.length, options, ({ path, run }) =>
    store.addFile(tree, path, run.name),
  );
  const sequences = named.map((run) => ({
    name: run.name,
    holds: layers
      .splice(0, run.paths.length)
      .map((each) => ({ layers: each, frames: run.paths.length > 1 ? 1 : longest })),
  }));
  const losses = named
    .filter(({ firstGap }) => firstGap !== undefined)
    .map((run) => ({
      where: run.name,
      message: `Its numbers have gaps, the first at ${run.firstGap}. Each image still takes one frame.`,
    }));
  return { documents: [store.shot(shotName, sequences)], losses: [...store.losses, ...losses] };
}

/** A shot for each image, named after it. */
export async function readPanels(
  tree: FileTree,
  paths: readonly string[],
  options: ReadOptions,
): Promise<Reading> {
  const files = scratchFiles(options.scratch);
  const losses: Loss[] = [];
  const documents = await inPairs(paths.toSorted(byNaturalOrder), paths.length, options, async (path) => {
    const store = pictureStore(options, files);
    const layers = await store.addFile(tree, path, 'Panel');
    losses.push(...store.losses);
    return store.shot(stemOf(path), [{ name: 'Storyboard', holds: [{ layers, frames: PANEL_FRAMES }] }]);
  });
  return { documents, losses };
}
