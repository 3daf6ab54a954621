import type { LayerNode } from '@pegbar/model';
import { foldName } from '../file-names/index.ts';
import { heldContent, type HeldSequence } from '../holds/index.ts';
import type { Loss, ShotDocument } from '../shot-document.ts';
import { celKey, celLosses, celsOf } from './cel-names.ts';
import { heldTrack } from './held-track.ts';
import { layerIndex, type LayerIndex } from './layer-index.ts';
import type { Timesheet, Track } from './read-timesheet.ts';

// Clip Studio saves a cut as a PSD in which a track is a folder, at any depth, and a cel is a layer or folder in it.

/** Tracks and folders both run bottom to top, which pairs up those of one name. */
function trackFolders(layers: LayerIndex, tracks: readonly Track[]): Map<LayerNode, Track> {
  const folders = new Map<LayerNode, Track>();
  for (const track of tracks) {
    const keys = new Set(celsOf(track).map((cel) => celKey(cel, track.name)));
    const named = layers.groups.filter(
      (group) =>
        foldName(group.name) === foldName(track.name) &&
        ![group, ...layers.foldersAround(group)].some((each) => folders.has(each)),
    );
    const holdsCel = (group: LayerNode) =>
      layers.itemsIn(group.id).some(({ name }) => keys.has(celKey(name, track.name)));
    const folder = named.find(holdsCel) ?? named[0];
    if (folder) folders.set(folder, track);
  }
  return folders;
}

function trackSequence(layers: LayerIndex, folder: LayerNode, track: Track, losses: Loss[]): HeldSequence {
  const byKey = new Map(layers.itemsIn(folder.id).map((cel) => [celKey(cel.name, track.name), cel]));
  const used = new Map(celsOf(track).map((name) => [name, byKey.get(celKey(name, track.name))]));
  const shown = new Set(used.values());
  const missing = celsOf(track).filter((name) => !used.get(name));
  const unused = layers.itemsIn(folder.id).flatMap((cel) => (shown.has(cel) ? [] : [cel.name]));
  losses.push(...celLosses(track, missing, unused));
  if (folder.clipped)
    losses.push({ where: track.name, message: 'A track cannot be clipped to what is below it.' });

  // The file hides the cels that were not showing when it was saved.
  return heldTrack(track, (name) => {
    const cel = used.get(name);
    return (
      cel && layers.liftedOut([cel]).map((each) => (each.id === cel.id ? { ...each, visible: true } : each))
    );
  });
}

/** Sets a layered picture in motion. What lies between its tracks is held throughout. Nothing, if it has no track. */
export function withCelsInLayers(sheet: Timesheet, picture: ShotDocument) {
  const layers = layerIndex(picture.content.sequences[0]?.drawings[0]?.layers ?? []);
  const folders = trackFolders(layers, sheet.tracks);
  if (folders.size === 0) return undefined;
  const around = new Set([...folders.keys()].flatMap((folder) => layers.foldersAround(folder)));
  const losses: Loss[] = [];

  function sequencesIn(groupId: string | null, hidden: boolean): HeldSequence[] {
    const sequences: HeldSequence[] = [];
    const still: LayerNode[] = [];
    function holdStill(): void {
      if (still.length === 0) return;
      const holds = [{ layers: layers.liftedOut(still), frames: sheet.frames }];
      sequences.push({ name: still.splice(0)[0]!.name, hidden, holds });
    }
    for (const child of layers.itemsIn(groupId)) {
      const [track, isHidden] = [folders.get(child), hidden || !child.visible];
      if (track || around.has(child)) holdStill();
      if (track) sequences.push({ ...trackSequence(layers, child, track, losses), hidden: isHidden });
      else if (around.has(child)) sequences.push(...sequencesIn(child.id, isHidden));
      else still.push(child);
    }
    holdStill();
    return sequences;
  }

  const content = heldContent(picture.content.filmId, sequencesIn(null, false));
  const found = new Set(folders.values());
  for (const { name } of sheet.tracks.filter((track) => !found.has(track) && celsOf(track).length > 0)) {
    losses.push({
      where: name,
      message: 'The picture has no folder of this name, so the track is left out.',
    });
  }
  const shot: ShotDocument = { ...picture, content };
  return { shot, losses };
}
