import {
  formatTipKey,
  type MemberFilm,
  type OpBatchAnswer,
  type Shot,
  type ShotContent,
  type ShotSnapshot,
  type Version,
} from '@pegbar/model';
import type { Random } from '@pegbar/model/testing';
import { ProblemError, type ServerApi } from '@pegbar/sync';
import assert from 'node:assert/strict';
import { moment, unsent, type Change, type Ledger, type LedgerFilm, type LedgerShot } from './ledger.ts';
import { randomBatch, randomPng } from './random-batch.ts';

const STEPS_IN_FILM = 30;
const MOST_SHOTS = 3;

export interface WriterParts {
  readonly api: ServerApi;
  readonly userId: string;
  readonly ledger: Ledger;
  readonly random: Random;
  /** Resolves when a request that failed may be sent again, and throws if the failure is a finding. */
  readonly recover: (error: unknown) => Promise<void>;
}

const latest = (shot: LedgerShot) => shot.states.at(-1)!;
const withoutIds = ({ sequences }: Pick<ShotContent, 'sequences'>) =>
  JSON.parse(JSON.stringify(sequences, (name, value) => (name === 'id' ? undefined : value)));

function ignoreMissing(error: unknown): void {
  if (!(error instanceof ProblemError && error.problem.status === 404)) throw error;
}

/** One device that works on films of its own, and sends each request until it is acknowledged. */
export function createWriter({ api, userId, ledger, random, recover }: WriterParts) {
  let film: LedgerFilm | undefined;
  let steps = 0;

  async function persist<Answer>(kind: string, change: Change, send: (again: boolean) => Promise<Answer>) {
    for (let again = false; ; again = true) {
      const { sentAt } = change;
      change.sentAt = Math.min(sentAt, moment());
      try {
        if (film) ledger.touched.add(film);
        const answer = await send(again);
        change.ackedAt = moment();
        if (film) ledger.touched.add(film);
        ledger.acknowledged[kind] = (ledger.acknowledged[kind] ?? 0) + 1;
        return answer;
      } catch (error) {
        // A request that was refused, unlike one that got no answer, must have changed nothing.
        if (error instanceof ProblemError) change.sentAt = sentAt;
        await recover(error);
      }
    }
  }

  async function read<Answer>(path: string): Promise<Answer> {
    for (;;) {
      try {
        return await api.json<Answer>('GET', path);
      } catch (error) {
        await recover(error);
      }
    }
  }

  /** A POST cannot be repeated blindly, so after a failure this looks for its record first. */
  async function create<Made>(
    kind: string,
    list: string,
    post: string,
    body: object,
    isNew: (made: Made) => boolean,
  ) {
    const change = unsent();
    const made = await persist(kind, change, async (again) => {
      const found = again ? (await api.json<Made[]>('GET', list)).filter(isNew) : [];
      assert.ok(found.length <= 1, `POST ${post} was applied ${found.length} times.`);
      return found[0] ?? api.json<Made>('POST', post, body);
    });
    return { made, change };
  }

  const remove = (kind: string, deletion: Change, path: string) =>
    persist(kind, deletion, (again) =>
      api
        .json('DELETE', path)
        .catch((error: unknown) => (again ? ignoreMissing(error) : Promise.reject(error))),
    );

  async function addFilm(): Promise<LedgerFilm> {
    const title = random.id();
    const isNew = (each: MemberFilm) => each.title === title;
    const { made, change } = await create('new films', '/films', '/films', { title }, isNew);
    const added = { id: made.id, creation: change, deletion: unsent(), shots: [], pngs: new Map() };
    ledger.films.push(added);
    return added;
  }

  async function addShot({ id: filmId, shots }: LedgerFilm, source?: LedgerShot): Promise<void> {
    const list = `/films/${filmId}/shots`;
    const isNew = ({ id }: Shot) => shots.every((known) => known.id !== id);
    const { made, change } = source
      ? await create('duplicates', list, `/shots/${source.id}/duplicate`, {}, isNew)
      : await create('new shots', list, list, { name: 'Shot' }, isNew);
    const { shot, sequences, camera, soundClips, soundtrackUse } = await read<ShotSnapshot>(
      `/shots/${made.id}/content`,
    );
    const content = { filmId, sequences, ...(camera && { camera }), soundClips, soundtrackUse };
    if (source)
      assert.deepEqual(withoutIds(content), withoutIds(latest(source).content), 'A duplicate differs.');
    const states = [{ ...change, content, revision: shot.revision, applied: 0 }];
    shots.push({ id: made.id, outboxId: random.id(), states, versions: [], deletion: unsent() });
  }

  async function sendOps(shot: LedgerShot, kind: string, change: Change, batch: unknown): Promise<void> {
    const {
      applied,
      notices,
      shot: row,
    } = await persist(kind, change, () => api.json<OpBatchAnswer>('POST', `/shots/${shot.id}/ops`, batch));
    const wanted = { applied: latest(shot).applied, revision: latest(shot).revision, notices: [] };
    assert.deepEqual(
      { applied, revision: row.revision, notices },
      wanted,
      `Shot ${shot.id} took a batch wrongly.`,
    );
  }

  /** An upload is never repeated once it is acknowledged, so the batch is refused if the server has lost it. */
  async function paint({ pngs }: LedgerFilm, shot: LedgerShot): Promise<void> {
    const { content: before, revision, applied } = latest(shot);
    const { ops, uploads, content } = randomBatch(random, before);
    for (const [key, png] of uploads) {
      pngs.set(key, png);
      await persist('uploads', unsent(), () => api.uploadPng(key, png));
    }
    const batch = { outbox: { id: shot.outboxId, firstNumber: applied + 1 }, ops };
    const isSame = JSON.stringify(content) === JSON.stringify(before);
    const state = {
      ...unsent(),
      batch,
      content,
      revision: revision + (isSame ? 0 : 1),
      applied: applied + ops.length,
    };
    shot.states.push(state);
    await sendOps(shot, 'batches', state, batch);
  }

  async function nameVersion(shot: LedgerShot): Promise<void> {
    const [path, name] = [`/shots/${shot.id}/versions`, random.id()];
    const { made, change } = await create(
      'versions',
      path,
      path,
      { name },
      (each: Version) => each.name === name,
    );
    shot.versions.push({ ...change, id: made.id, content: latest(shot).content });
  }

  async function addAndDeleteTip(): Promise<void> {
    const key = formatTipKey({ userId, tipId: random.id() });
    const tip = { key, png: randomPng(random), creation: unsent(), deletion: unsent() };
    ledger.tips.push(tip);
    await persist('uploads', tip.creation, () => api.uploadPng(key, tip.png));
    if (ledger.tips.length > 20 || random.chance(0.5)) await remove('deletes', tip.deletion, `/media/${key}`);
  }

  return async function step(): Promise<void> {
    film ??= await addFilm();
    const shots = film.shots.filter(({ deletion }) => deletion.ackedAt === Infinity);
    const shot = random.pick(shots);
    const earlier = shot && random.pick(shot.states)?.batch;
    if (++steps % STEPS_IN_FILM === 0) {
      if (random.chance(0.8)) await remove('deletes', film.deletion, `/films/${film.id}`);
      film = undefined;
    } else if (!shot) await addShot(film);
    else if (shots.length < MOST_SHOTS && random.chance(0.15)) await addShot(film, shot);
    else if (random.chance(0.1)) await remove('deletes', shot.deletion, `/shots/${shot.id}`);
    else if (earlier && random.chance(0.2)) await sendOps(shot, 'resends', unsent(), earlier);
    else if (random.chance(0.08)) await nameVersion(shot);
    else if (random.chance(0.05)) await addAndDeleteTip();
    else await paint(film, shot);
  };
}
