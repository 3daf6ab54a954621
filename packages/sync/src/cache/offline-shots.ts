import { modelSheetsPath, type ModelSheet, type Shot, type ShotSoundtrack } from '@pegbar/model';
import { createStore } from 'zustand/vanilla';
import type { Clock } from '../clock.ts';
import { writeTo, type StoreWrite } from '../device-store.ts';
import { ProblemError } from '../server-api.ts';
import type { DeviceCache } from './device-cache.ts';
import { downloadShot, type DownloadParts } from './download-shot.ts';
import { forgetGone } from './forget-gone.ts';
import { downloadModelSheets } from './model-sheets.ts';
import { readKept } from './needs.ts';
import { fetchResource, isGone } from './resources.ts';
import { filesOfShot, storedFilesOfFilm } from './shot-files.ts';
import { KEPT_FILMS, KEPT_SHOTS } from './store-keys.ts';

const UPDATE_EVERY_MS = 60_000;
const SURVEY_EVERY_MS = 15 * 60_000;

export interface OfflineState {
  /** Kept by themselves, each with its film's id. */
  readonly shots: ReadonlyMap<string, string>;
  /** Each with its shots' ids. */
  readonly films: ReadonlyMap<string, readonly string[]>;
  /** From 0 to 1, by the id of the film and of the shot that are being downloaded. */
  readonly progress: Readonly<Record<string, number>>;
  /** Why a film's kept shots could not be brought up to date, by the film's id. */
  readonly failures: Readonly<Record<string, unknown>>;
  /** Goes up when `hasWhole` may answer otherwise. */
  readonly changes: number;
}

interface OfflineParts extends DownloadParts {
  readonly cache: DeviceCache;
  readonly clock: Clock;
  readonly newId: () => string;
}

/** The shots and films that the person keeps on this device. It downloads them, and follows their changes. */
export class OfflineShots {
  readonly state = createStore<OfflineState>(() => ({
    shots: new Map(),
    films: new Map(),
    progress: {},
    failures: {},
    changes: 0,
  }));

  readonly #parts: OfflineParts;
  /** What each kept shot was, when this run last found it whole. */
  readonly #downloaded = new Map<string, string>();
  readonly #listings = new Map<string, Promise<Set<string>>>();
  #updating: Promise<void> = Promise.resolve();
  #nextUpdate: Promise<void> | undefined;
  #surveyAtMs = 0;
  #timer: unknown;
  #isStopped = false;

  constructor(parts: OfflineParts) {
    this.#parts = parts;
  }

  /** Updates now, and then every minute. */
  start(): void {
    if (this.#isStopped) return;
    void this.update();
    this.#timer = this.#parts.clock.setTimeout(() => this.start(), UPDATE_EVERY_MS);
  }

  stop(): void {
    this.#isStopped = true;
    this.#parts.clock.clearTimeout(this.#timer);
  }

  /** These resolve once the choice is stored. `update` then downloads. */
  keepShot({ id, filmId }: Shot): Promise<void> {
    return this.#choose({ put: [[KEPT_SHOTS + id, filmId]] });
  }

  keepFilm(filmId: string): Promise<void> {
    return this.#choose({ put: [[KEPT_FILMS + filmId, '[]']], unless: KEPT_FILMS + filmId });
  }

  /** Also cancels a download. The files stay until their room is needed. */
  async stopKeeping(id: string): Promise<void> {
    const ownShots = [...this.state.getState().shots].filter(([, filmId]) => filmId === id);
    const shotIds = [id, ...ownShots.map(([shotId]) => shotId)];
    await this.#choose({ remove: [KEPT_FILMS + id, ...shotIds.map((shotId) => KEPT_SHOTS + shotId)] });
    this.#parts.cache.noteRelease();
  }

  /** Brings what is kept up to date. It never fails: see the state's `failures`. */
  update(): Promise<void> {
    this.#nextUpdate ??= this.#updating = this.#updating.then(() => {
      this.#nextUpdate = undefined;
      return this.#updateAll().catch(() => undefined);
    });
    return this.#nextUpdate;
  }

  /** Whether these shots of one film open offline with all their pictures and sound. */
  async hasWhole(filmId: string, shotIds: readonly string[]): Promise<boolean> {
    const { store, soundFilesOf } = this.#parts;
    let stored: Set<string> | undefined;
    for (const shotId of shotIds) {
      const files = await filesOfShot(store, shotId, soundFilesOf);
      if (!files) return false;
      const present = (stored ??= await this.#listFiles(filmId));
      if (!files.keys.every((key) => present.has(key))) return false;
    }
    return true;
  }

  /** A screen of cards asks all at once, and shares one listing. */
  #listFiles(filmId: string): Promise<Set<string>> {
    const listing =
      this.#listings.get(filmId) ??
      storedFilesOfFilm(this.#parts.store, filmId).finally(() => this.#listings.delete(filmId));
    this.#listings.set(filmId, listing);
    return listing;
  }

  async #choose(write: StoreWrite): Promise<void> {
    await writeTo(this.#parts.store, write);
    await this.#readChoices();
  }

  /** Another tab may have changed them. */
  async #readChoices(): Promise<void> {
    const { shots, films } = await readKept(this.#parts.store);
    const kept = new Set([...shots.keys(), ...[...films.values()].flat()]);
    for (const shotId of this.#downloaded.keys()) if (!kept.has(shotId)) this.#downloaded.delete(shotId);
    this.state.setState({ shots, films });
  }

  async #updateAll(): Promise<void> {
    const { clock } = this.#parts;
    await this.#readChoices();
    const { shots, films } = this.state.getState();
    const failures: Record<string, unknown> = {};
    for (const filmId of new Set([...films.keys(), ...shots.values()])) {
      if (this.#isStopped) return;
      await this.#updateFilm(filmId).catch((error: unknown) => (failures[filmId] = error));
      this.state.setState({ progress: {} });
    }
    this.state.setState({ failures });
    if (this.#isStopped || clock.now() < this.#surveyAtMs) return;
    await forgetGone(this.#parts);
    // Another tab may have let a kept shot go for a while, so the next update looks at the files again.
    this.#downloaded.clear();
    this.#surveyAtMs = clock.now() + SURVEY_EVERY_MS;
    await this.#readChoices();
    this.#noteChange();
  }

  async #updateFilm(filmId: string): Promise<void> {
    const list = await fetchResource<Shot[]>(this.#parts, `/films/${filmId}/shots`);
    await this.#noteShotsOf(filmId, list);
    await this.#updateShots(filmId, list);
    const { shots, films } = this.state.getState();
    if (this.#isStopped || !(films.has(filmId) || [...shots.values()].includes(filmId))) return;
    await downloadModelSheets(
      this.#parts,
      await fetchResource<ModelSheet[]>(this.#parts, modelSheetsPath(filmId)),
    );
  }

  async #updateShots(filmId: string, list: readonly Shot[]): Promise<void> {
    const { store, api } = this.#parts;
    const isKept = ({ id }: Shot) => {
      const { shots, films } = this.state.getState();
      return !this.#isStopped && (films.has(filmId) || shots.has(id));
    };
    const [first] = list;
    if (!first) return;
    const film = await api.json<ShotSoundtrack>('GET', `/shots/${first.id}/soundtrack`);
    const soundtrack = film.soundtrack?.sound.key;
    const stateOf = ({ revision }: Shot) => `${revision} ${soundtrack}`;
    const due = list.filter((shot) => isKept(shot) && this.#downloaded.get(shot.id) !== stateOf(shot));
    if (due.length === 0) return;

    const stored = await storedFilesOfFilm(store, filmId);
    let refusal: ProblemError | undefined;
    for (const [index, shot] of due.entries()) {
      if (!isKept(shot)) continue;
      const onProgress = (fraction: number) =>
        this.state.setState({ progress: { [shot.id]: fraction, [filmId]: (index + fraction) / due.length } });
      const download = { shot, soundtrack, stored, isWanted: () => isKept(shot), onProgress };
      try {
        if (await downloadShot(this.#parts, download)) this.#downloaded.set(shot.id, stateOf(shot));
      } catch (error) {
        if (!(error instanceof ProblemError)) throw error;
        // What the server refuses of one shot must not keep the others from the device.
        if (!isGone(error)) refusal ??= error;
      } finally {
        this.#noteChange();
      }
    }
    if (refusal) throw refusal;
  }

  /** Before any download, so that no tab evicts the files of a shot that is new to a kept film. */
  async #noteShotsOf(filmId: string, list: readonly Shot[]): Promise<void> {
    const known = this.state.getState().films.get(filmId);
    const [key, before, ids] = [
      KEPT_FILMS + filmId,
      JSON.stringify(known),
      JSON.stringify(list.map(({ id }) => id)),
    ];
    if (known && before !== ids) await this.#choose({ put: [[key, ids]], onlyIf: [key, before] });
  }

  #noteChange(): void {
    this.state.setState(({ changes }) => ({ changes: changes + 1 }));
  }
}
