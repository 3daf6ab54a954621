import { Refusal, type Op, type Picture } from '@pegbar/model';
import {
  BitmapFiles,
  createServerApi,
  OpenShots,
  type HeldShot,
  type JournalEntry,
  type StoreWrite,
} from '@pegbar/sync';
import type { RoomMessage } from '../../apps/server/src/features/live/topics.ts';
import { Artist } from './artist.ts';
import type { Device } from './device.ts';
import { ADDRESS, simulatedLink } from './network.ts';
import { pngOf, readStrokes, type Strokes } from './stroke-files.ts';
import type { World } from './world.ts';

/** One run of the app, from launch to crash: the real sync code, with a simulated artist at it. */
export class Tab {
  readonly name: string;
  readonly device: Device;
  readonly shots: OpenShots;
  readonly files: BitmapFiles;
  /** Decoded bitmaps in memory. */
  readonly pictures = new Map<string, Strokes>();
  isAlive = true;
  /** It crashes as it asks for this many more writes. */
  writesToLive = Infinity;
  open: (HeldShot & { readonly artist: Artist }) | undefined;

  readonly #world: World;
  readonly #link;
  /** Edits that are not known to be durable, each with the new files that it names. */
  readonly #unjournalled = new Map<() => void, string[]>();
  #submitting: (() => void) | undefined;
  #opening: Promise<void> | undefined;

  constructor(world: World, device: Device, name: string) {
    const { random, timeline } = world;
    this.#world = world;
    this.device = device;
    this.name = name;
    this.#link = simulatedLink(world, name, () => device.isOnline);
    const store = device.storeFor(this);
    const clock = timeline.clock(() => this.isAlive);
    const api = createServerApi({ address: ADDRESS, token: device.person.token, fetch: this.#link.fetch });
    this.files = new BitmapFiles(store, api);
    this.shots = new OpenShots({
      userId: device.person.userId,
      store,
      api,
      clock,
      files: this.files,
      newId: () => random.id(),
      random: () => random.fraction(),
      encode: async (key) => {
        // The editor's cache of images may have dropped it.
        const strokes =
          (random.chance(0.7) && this.pictures.get(key)) || (await readStrokes(this.files, key));
        await new Promise<void>((resolve) => clock.setTimeout(resolve, random.integer(25, 110)));
        return pngOf(strokes);
      },
      forget: (key) => void this.pictures.delete(key),
      notify: (message) => world.note('notice', `${name} ${message}`),
    });
  }

  /** It may fail, as on a device with no copy and no connection. */
  openShot(): Promise<void> {
    return (this.#opening ??= this.#open().finally(() => (this.#opening = undefined)));
  }

  leaveShot(): void {
    this.open?.release();
    this.open = undefined;
  }

  crash(): void {
    this.isAlive = false;
    this.open = undefined;
    this.#link.cut();
  }

  async load(pictures: readonly Picture[]): Promise<void> {
    const keys = pictures.flatMap(({ bitmapKey: key }) =>
      key === null || this.pictures.has(key) ? [] : key,
    );
    await Promise.allSettled(
      keys.map(async (key) => this.pictures.set(key, await readStrokes(this.files, key))),
    );
  }

  /** `onJournalled` is called once the op's own write is durable, or one with its files, or the icon says "Saved". */
  submit(op: Op, journal: Map<string, JournalEntry> | 'undo', onJournalled: () => void) {
    this.#submitting = onJournalled;
    const { replica } = this.open!;
    const outcome = journal === 'undo' ? replica.revert(op) : replica.submit(op, journal);
    this.#submitting = undefined;
    if (!(outcome instanceof Refusal))
      this.#unjournalled.set(onJournalled, journal === 'undo' ? [] : [...journal.keys()]);
    return outcome;
  }

  watchWrite({ put = [] }: StoreWrite): () => void {
    if (this.isAlive && --this.writesToLive <= 0) {
      this.#world.note('crash between writes', this.name);
      // The writes before this one have their moment.
      this.#world.timeline.after(this.#world.random.integer(0, 4), () => this.crash());
      this.writesToLive = Infinity;
    }
    const submitting = this.#submitting;
    return () => {
      submitting?.();
      for (const [onJournalled, keys] of this.#unjournalled)
        if (keys.length > 0 && keys.every((key) => put.some(([at]) => at.endsWith(key)))) onJournalled();
    };
  }

  /** What the shot's socket would bring. */
  hear(message: RoomMessage): void {
    const replica = this.device.isOnline ? this.open?.replica : undefined;
    if (message.type === 'update') replica?.receive(message);
    if (message.type === 'lock') replica?.lock.receive(message.lock);
  }

  async #open(): Promise<void> {
    if (this.open) return;
    const held = await this.shots.hold(this.#world.shotId);
    const { replica } = held;
    const artist = new Artist(this.#world, this, replica);
    const releaseFiles = replica.keepFilesOf(() => artist.history);
    const stopWatching = replica.state.subscribe(({ save }) => {
      if (save.status !== 'saved') return;
      for (const onJournalled of this.#unjournalled.keys()) onJournalled();
      this.#unjournalled.clear();
    });
    const release = () => {
      stopWatching();
      releaseFiles();
      held.release();
    };
    if (this.isAlive) this.open = { replica, artist, release };
  }
}
