import { layersIn, type ShotContent, type ShotSnapshot, type VersionContent } from '@pegbar/model';
import { ProblemError, type ServerApi } from '@pegbar/sync';
import assert from 'node:assert/strict';
import { checkData } from '../../apps/server/src/features/backup/check-data.ts';
import {
  mayHold,
  mustHold,
  type Change,
  type Ledger,
  type LedgerFilm,
  type LedgerShot,
  type Period,
} from './ledger.ts';

function orMissing<Answer>(asking: Promise<Answer>): Promise<Answer | undefined> {
  return asking.catch((error: unknown) => {
    if (error instanceof ProblemError && error.problem.status === 404) return undefined;
    throw error;
  });
}

function verifyPresence(
  name: string,
  isThere: boolean,
  creation: Change,
  deletion: Change,
  period: Period,
): void {
  if (isThere) {
    assert.ok(!mustHold(deletion, period), `${name} was deleted, and has come back.`);
    assert.ok(mayHold(creation, period), `${name} is there before it was made.`);
  } else assert.ok(!mustHold(creation, period) || mayHold(deletion, period), `${name} is missing.`);
}

/** Gives how many batches the server holds that it had not acknowledged. */
async function verifyShot(
  api: ServerApi,
  film: LedgerFilm,
  shot: LedgerShot,
  period: Period,
): Promise<number> {
  const name = `Shot ${shot.id}`;
  const path = `/shots/${shot.id}`;
  const found = await orMissing(api.json<ShotSnapshot>('GET', `${path}/content?outboxId=${shot.outboxId}`));
  verifyPresence(name, found !== undefined, shot.states[0]!, shot.deletion, period);
  if (!found) return 0;

  const index = shot.states.findIndex(({ applied }) => applied === found.applied);
  const [state, next] = [shot.states[index], shot.states[index + 1]];
  assert.ok(state && mayHold(state, period), `${name} holds part of a batch, or one that was refused.`);
  assert.ok(!next || !mustHold(next, period), `${name} has lost a batch that was acknowledged.`);
  assert.deepEqual(found.sequences, state.content.sequences, `${name} is not what its batches make.`);
  assert.equal(found.shot.revision, state.revision, `${name} has taken a batch twice.`);

  const contents: ShotContent[] = [state.content];
  for (const version of shot.versions.filter((each) => mustHold(each, period))) {
    const kept = await orMissing(api.json<VersionContent>('GET', `${path}/versions/${version.id}/content`));
    assert.deepEqual(kept?.sequences, version.content.sequences, `${name} has lost a named version.`);
    contents.push(version.content);
  }
  const layers = contents.flatMap(({ sequences }) => layersIn(sequences));
  for (const key of new Set(layers.flatMap(({ bitmapKey }) => bitmapKey ?? []))) {
    const png = await orMissing(api.download(`/media/${key}`));
    assert.ok(png && film.pngs.get(key)!.equals(png), `${key} is missing or has changed.`);
  }
  return mustHold(state, period) ? 0 : 1;
}

/** Holds a server to the ledger, through its routes. Gives how many batches it holds that it had not acknowledged. */
export async function verifyServer(
  api: ServerApi,
  { films, tips }: { films: Iterable<LedgerFilm> } & Pick<Ledger, 'tips'>,
  period: Period,
): Promise<number> {
  let unacknowledged = 0;
  for (const film of films) {
    const found = await orMissing(api.json('GET', `/films/${film.id}`));
    verifyPresence(`Film ${film.id}`, found !== undefined, film.creation, film.deletion, period);
    for (const shot of found ? film.shots : []) unacknowledged += await verifyShot(api, film, shot, period);
  }
  const listed = new Set((await api.json<{ key: string }[]>('GET', '/brush-tips')).map(({ key }) => key));
  for (const { key, png, creation, deletion } of tips) {
    verifyPresence(key, listed.has(key), creation, deletion, period);
    if (listed.has(key)) assert.ok(png.equals(await api.download(`/media/${key}`)), `${key} has changed.`);
  }
  return unacknowledged;
}

/** What `pegbar check` runs. */
export async function verifyFolder(dataDir: string): Promise<void> {
  const problems: string[] = [];
  await checkData(dataDir, (problem) => problems.push(problem));
  assert.deepEqual(problems, []);
}
