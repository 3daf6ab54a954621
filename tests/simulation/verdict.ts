import { layersIn, type ShotSnapshot } from '@pegbar/model';
import { brokenInvariants } from '@pegbar/model/testing';
import { isDeepStrictEqual } from 'node:util';
import type { RoomMessage } from '../../apps/server/src/features/live/topics.ts';
import { readStrokes, strokesInPng } from './stroke-files.ts';
import type { Tab } from './tab.ts';
import type { World } from './world.ts';

/** Long enough for the latest stray request, a dead tab's lock, and then everyone's back-off. */
const MOST_SETTLING_MS = 600_000;
const LATEST_STRAY_MS = 91_000;

/** Checks and counts what the server says that it did. */
export function auditor(world: World) {
  const markers = new Set<number | null>();
  const batches = new Set<string>();
  const copies = new Set<string>();
  return (message: RoomMessage): void => {
    if (message.type !== 'update') return;
    const { soundtrackUse, layers } = message.changes;
    if (soundtrackUse && markers.has(soundtrackUse.offsetFrames)) world.fail('An op was applied twice.');
    if (soundtrackUse) markers.add(soundtrackUse.offsetFrames);
    const batch = JSON.stringify(message.outbox ?? message.shot.revision);
    if (batches.has(batch)) world.fail('An op was applied twice.');
    batches.add(batch);
    for (const { id, conflictOf, visible } of layers.put) {
      if (conflictOf === null || copies.has(id)) continue;
      copies.add(id);
      world.note(visible ? 'recovered layer' : 'conflict copy');
    }
  };
}

/** With the network mended, everyone leaves the shot, so that the lock comes free and waiting work goes up. */
export async function settle(world: World, tabs: readonly Tab[]): Promise<void> {
  const { timeline } = world;
  // A device that has no copy yet must still be opening it.
  for (const tab of tabs) await timeline.wait(tab.openShot());
  for (const tab of tabs) {
    // Some stay in memory, so that the copy which took the pushes is judged, as well as the stored one.
    if (world.random.chance(0.5)) void tab.shots.visit(world.shotId, () => new Promise(() => undefined));
    tab.leaveShot();
  }
  for (const tab of tabs) await timeline.wait(tab.shots.resume());
  await timeline.run(LATEST_STRAY_MS);
  if (!(await timeline.run(MOST_SETTLING_MS, () => tabs.every(({ shots }) => !shots.hasWaitingWork))))
    world.fail('An outbox never emptied.');
}

/** Reads the shot and its files from the server, and holds every tab and the ledger against them. */
export async function judge(world: World, tabs: readonly Tab[]): Promise<void> {
  const { server, shotId, timeline, ledger } = world;
  const { person } = tabs[0]!.device;
  const { shot, sequences, camera, soundClips, soundtrackUse } = await server.json<ShotSnapshot>(
    person,
    'GET',
    `/shots/${shotId}/content`,
  );
  const truth = { sequences, camera, soundClips, soundtrackUse };
  for (const problem of brokenInvariants({ ...truth, filmId: shot.filmId })) world.fail(problem);

  const layers = layersIn(sequences);
  const files = new Map<string, ReadonlySet<number>>();
  for (const key of new Set(layers.flatMap(({ bitmapKey }) => bitmapKey ?? [])))
    files.set(key, strokesInPng(await server.ask(person, 'GET', `/media/${key}`)));
  const kept = new Set([...files.values()].flatMap((strokes) => [...strokes]));
  const lost = ledger.owed.filter((stroke) => !kept.has(stroke));
  if (lost.length > 0) world.fail(`Strokes were lost: ${lost.join(', ')}.`);

  for (const { name, shots, pictures, files: onDevice } of tabs) {
    const { content, save } = await timeline.wait(
      shots.visit(shotId, (replica) => replica.refresh().then(() => replica.state.getState())),
    );
    const shown = {
      sequences: content.sequences,
      camera: content.camera,
      soundClips: content.soundClips,
      soundtrackUse: content.soundtrackUse,
    };
    if (save.status !== 'saved' || !isDeepStrictEqual(shown, truth))
      world.fail(`${name} differs from the server.`);
    // Those that it has not shown yet would only be downloaded.
    const keys = [...files.keys()].filter((key) => pictures.has(key));
    const read = await timeline.wait(Promise.all(keys.map((key) => readStrokes(onDevice, key))));
    if (
      !isDeepStrictEqual(
        read,
        keys.map((key) => files.get(key)),
      )
    )
      world.fail(`${name} has other pixels than the server.`);
  }
  for (const error of server.errors) world.fail(`The server logged ${error}`);
}
