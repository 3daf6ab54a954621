import type { Shot, ShotContent } from '@pegbar/model';
import { bitmapKeysShownIn } from '../made-files.ts';
import { ProblemError } from '../server-api.ts';
import type { SyncParts } from '../sync-parts.ts';
import type { KeptCopy } from './kept-copies.ts';

/** The same content is sent under the same id, so that trying again after a lost answer makes no second shot. */
const idsGiven = new WeakMap<ShotContent, Map<string, string>>();

function idFor({ newId }: SyncParts, content: ShotContent, name: string): string {
  const ids = idsGiven.get(content) ?? new Map<string, string>();
  idsGiven.set(content, ids.set(name, ids.get(name) ?? newId()));
  return ids.get(name)!;
}

function withoutFiles(
  { sequences }: ShotContent,
  lost: ReadonlySet<string | null>,
): ShotContent['sequences'] {
  return sequences.map((sequence) => ({
    ...sequence,
    drawings: sequence.drawings.map((drawing) => ({
      ...drawing,
      layers: drawing.layers.map((layer) =>
        lost.has(layer.bitmapKey) ? { ...layer, bitmapKey: null } : layer,
      ),
    })),
  }));
}

/** Makes a shot, right after the original if that still exists, of what this device holds. */
export async function saveAsNewShot(
  parts: SyncParts,
  { shot, content }: KeptCopy,
  name: string,
): Promise<Shot> {
  const { api, files, encode, notify } = parts;
  const lost = new Set<string>();
  async function upload(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      await files.settle(key, encode);
      const result = await files.upload(key, 1);
      if (result === 'absent') lost.add(key);
      // Saving gives the file another key, and is let go again by then.
      if (result === 'taken') throw new Error('A file has the name of another on the server. Try again.');
    }
  }
  const { width, height, cutFrames } = shot;
  const post = () =>
    api.json<Shot>('POST', `/films/${shot.filmId}/shots/from-content`, {
      id: idFor(parts, content, name),
      name,
      afterShotId: shot.id,
      width,
      height,
      cutFrames,
      sequences: withoutFiles(content, lost),
      camera: content.camera,
      soundClips: content.soundClips,
      soundtrackUse: content.soundtrackUse,
    });

  await upload(await files.unsentAmong([...new Set(bitmapKeysShownIn(content))]));
  const made = await post().catch(async (error: unknown) => {
    const missing = error instanceof ProblemError ? error.problem.missingFiles : undefined;
    if (!missing) throw error;
    await upload(missing);
    return post();
  });
  if (lost.size > 0)
    notify('Some layers are empty, because neither this device nor the server has their files.');
  return made;
}
