import type { FileTree } from '@pegbar/formats/archive';
import { foldName } from '@pegbar/formats/file-names';
import type { Reading } from '@pegbar/formats/shot-folder';
import {
  celFiles,
  heldTrack,
  readTimesheet,
  withCelsInLayers,
  type Timesheet,
} from '@pegbar/formats/timesheet';
import { LIMITS } from '@pegbar/model';
import { kindByName, stemOf, type FileKind } from './file-kinds.ts';
import { inPairs } from './in-pairs.ts';
import { leftOut } from './left-out.ts';
import { pictureStore } from './picture-store.ts';
import { readKeysFile, withKeys, type KeysFile } from './read-keys-file.ts';
import { readLayered } from './read-layered.ts';
import type { ReadOptions } from './read-options.ts';
import { withSound } from './read-sound.ts';

const MOST_SHEET_BYTES = 64 * 2 ** 20;
const OTHER_WORK: readonly (FileKind | undefined)[] = ['psd', 'zip', 'animation', 'video', 'sound'];

async function withCelsInFiles(
  sheet: Timesheet,
  keys: KeysFile | undefined,
  tree: FileTree,
  name: string,
  options: ReadOptions,
) {
  const images = tree.paths.filter((path) => kindByName(path) === 'image');
  const { byTrack, losses, strays } = celFiles(sheet, images);
  // Cels that move may be larger than the frame, whose size only the keys file knows.
  const store = pictureStore(keys ? { ...options, fitTo: keys } : options);
  const cels = sheet.tracks.flatMap((track, i) =>
    [...byTrack[i]!].map(([cel, path]) => ({ key: `${i} ${cel}`, path, layerName: track.name })),
  );
  const layers = new Map(
    await inPairs(cels, cels.length, options, async ({ key, path, layerName }) => {
      return [key, await store.addFile(tree, path, layerName, keys?.byTrack.get(layerName)?.cel)] as const;
    }),
  );
  const sequences = sheet.tracks.map((track, i) => heldTrack(track, (cel) => layers.get(`${i} ${cel}`)));
  const still = { shot: store.shot(name, sequences), losses: [] };
  const moving = keys ? withKeys(still.shot, sheet, keys) : still;
  return {
    shot: moving.shot,
    losses: [...losses, ...store.losses, ...moving.losses],
    strays,
    hasCels: cels.length > 0,
  };
}

async function withCelsInPsd(sheet: Timesheet, path: string, name: string, options: ReadOptions) {
  const { documents, losses } = await readLayered(path, 'psd', name, options, {
    mostLayers: LIMITS.drawingsInShot,
  });
  const cut = withCelsInLayers(sheet, documents[0]!);
  return cut && { shot: cut.shot, losses: [...losses, ...cut.losses] };
}

/**
 * A timesheet at the top of a tree, with its cels, keys and sound. If the tree is only what `liesBeside` the sheet,
 * a PSD or a sound must have the sheet's name to belong to it.
 */
export async function readCut(
  tree: FileTree,
  sheetPath: string,
  { name, liesBeside }: { name: string; liesBeside: boolean },
  options: ReadOptions,
): Promise<Reading> {
  const sheet = readTimesheet(await tree.read(sheetPath, MOST_SHEET_BYTES), sheetPath);
  function companion(kind: 'psd' | 'sound'): string | undefined {
    const all = tree.paths.filter((path) => kindByName(path) === kind && !path.includes('/'));
    const namesake = all.find((path) => foldName(stemOf(path)) === foldName(stemOf(sheetPath)));
    return namesake ?? (all.length === 1 && !liesBeside ? all[0] : undefined);
  }

  const [psd, sound] = [companion('psd'), companion('sound')];
  const keys = await readKeysFile(tree, sheetPath);
  const inFiles = await withCelsInFiles(sheet, keys, tree, name, options);
  const inPsd =
    psd &&
    !inFiles.hasCels &&
    (await withCelsInPsd(sheet, await tree.onDisk(psd, options.scratch), name, options));
  const cut = inPsd || inFiles;
  const others = tree.paths.filter(
    (path) => !path.includes('/') && path !== psd && path !== sound && OTHER_WORK.includes(kindByName(path)),
  );
  const unread = leftOut([
    ...(psd && !inPsd ? [psd] : []),
    ...(keys && inPsd ? [keys.path] : []),
    ...(liesBeside ? [] : [...inFiles.strays, ...others]),
  ]);
  const shot = sound
    ? await withSound(cut.shot, await tree.onDisk(sound, options.scratch), options)
    : cut.shot;
  return { documents: [shot], losses: [...sheet.losses, ...cut.losses, ...unread] };
}
