import type { Graphics } from '@pegbar/render';
import { isGone, type Clock, type ServerApi } from '@pegbar/sync';
import type { SkImage } from '@shopify/react-native-skia';
import { LRUCache } from 'lru-cache';
import { ImageCache } from '../bitmaps/image-cache.ts';
import type { Failures } from './failures.ts';
import type { Clip } from './lane.ts';
import type { Showing } from './moments.ts';

const FILE_BYTES = 48 * 2 ** 20;
const DECODED_BYTES = 40 * 2 ** 20;
/** A browser opens six connections. The last two are kept for the picture under the playhead, and for sound. */
const DOWNLOADS_AHEAD_AT_ONCE = 4;
const DOWNLOADS_AT_ONCE = 5;
const DECODES_AT_ONCE = 3;
/** Four transfers at once that each take this long bring barely one picture for each frame. */
const SLOW_TRANSFER_MS = 120;
/** Ends the name of a picture at half its size. */
const SMALL = '-small';

interface PicturesParts {
  readonly api: ServerApi;
  readonly graphics: Graphics;
  readonly clock: Clock;
  readonly failures: Failures;
  readonly onSettled: () => void;
  /** The server no longer has a picture, because its clip has changed. */
  readonly onOutdated: (clip: Clip) => void;
}

/** Each list has the most urgent first. */
interface Wanted {
  readonly now: readonly Showing[];
  /** These are decoded too. */
  readonly soon: readonly Showing[];
  readonly later: readonly Showing[];
}

const namesIn = (showings: readonly Showing[]) => showings.flatMap(({ picture }) => picture ?? []);

function addressOf({ path }: Clip, name: string): string {
  return `${path}/reel/pictures/${name.replace(SMALL, '')}.jpg${name.endsWith(SMALL) ? '?size=small' : ''}`;
}

/** The server's rendered pictures: many seconds of them as files, and the next few decoded. */
export class Pictures {
  readonly #parts: PicturesParts;
  readonly #files = new LRUCache<string, Uint8Array>({
    maxSize: FILE_BYTES,
    sizeCalculation: ({ length }) => length,
  });
  /** These stay even beyond the budget, or fetching one would push out another, for ever. */
  #wantedFiles = new Map<string, Uint8Array | undefined>();
  #wantedImages = new Set<string>();
  readonly #images = new ImageCache<SkImage>(DECODED_BYTES, (name) => this.#wantedImages.has(name));
  readonly #downloading = new Set<string>();
  readonly #decoding = new Set<string>();
  #isDisposed = false;
  #transferMs = 0;

  constructor(parts: PicturesParts) {
    this.#parts = parts;
  }

  readonly imageOf = ({ picture }: Showing): SkImage | undefined =>
    picture === undefined ? undefined : this.#images.get(picture);

  readonly hasFile = ({ picture }: Showing): boolean =>
    picture !== undefined && this.#fileOf(picture) !== undefined;

  /** A server that is slow to draw does not count, since smaller pictures would come no sooner from it. */
  get isLinkSlow(): boolean {
    return this.#transferMs > SLOW_TRANSFER_MS;
  }

  readonly smallUnlessAtHand = (showing: Showing): Showing =>
    showing.picture === undefined || this.hasFile(showing)
      ? showing
      : { ...showing, picture: showing.picture + SMALL };

  /** `onScreen` stays decoded, for the next time that the display is resized. */
  want({ now, soon, later }: Wanted, onScreen: readonly Showing[]): void {
    const all = [...now, ...soon, ...later];
    this.#wantedFiles = new Map(namesIn(all).map((name) => [name, this.#fileOf(name)]));
    this.#wantedImages = new Set(namesIn([...now, ...soon, ...onScreen]));
    this.#downloadSome(now, DOWNLOADS_AT_ONCE);
    this.#downloadSome(all, DOWNLOADS_AHEAD_AT_ONCE);
    for (const name of this.#wantedImages) {
      const file = this.#fileOf(name);
      const isDue =
        !this.#images.has(name) && !this.#decoding.has(name) && !this.#parts.failures.isResting(name);
      if (file && isDue && this.#decoding.size < DECODES_AT_ONCE) void this.#decode(name, file);
    }
  }

  dispose(): void {
    this.#isDisposed = true;
    this.#images.clear();
  }

  #fileOf(name: string): Uint8Array | undefined {
    return this.#wantedFiles.get(name) ?? this.#files.get(name);
  }

  /** It stops at a picture that failed, since those after it would most likely fail too. */
  #downloadSome(showings: readonly Showing[], atOnce: number): void {
    for (const { clip, picture } of showings) {
      if (picture === undefined || this.#downloading.size >= atOnce) return;
      if (this.#parts.failures.isResting(picture)) return;
      if (!this.#fileOf(picture) && !this.#downloading.has(picture)) void this.#download(clip, picture);
    }
  }

  async #download(clip: Clip, name: string): Promise<void> {
    const { api, clock, failures, onSettled, onOutdated } = this.#parts;
    this.#downloading.add(name);
    try {
      let answeredMs = clock.now();
      const file = await api.download(addressOf(clip, name), () => (answeredMs = clock.now()));
      // A running mean, so that one busy moment of the device does not decide it.
      this.#transferMs += (clock.now() - answeredMs - this.#transferMs) / 4;
      this.#files.set(name, file);
      if (this.#wantedFiles.has(name)) this.#wantedFiles.set(name, file);
      failures.clear(name);
    } catch (error) {
      failures.note(name, isGone(error) ? undefined : error);
      if (isGone(error)) onOutdated(clip);
    }
    this.#downloading.delete(name);
    onSettled();
  }

  async #decode(name: string, file: Uint8Array): Promise<void> {
    const { graphics, failures, onSettled } = this.#parts;
    this.#decoding.add(name);
    try {
      const image = await graphics.decodeImage(file);
      if (this.#isDisposed) image.dispose();
      else this.#images.add(name, image);
      failures.clear(name);
    } catch (error) {
      failures.note(name, error);
    }
    this.#decoding.delete(name);
    onSettled();
  }
}
