import { openZip, writeZip } from '@pegbar/formats/archive';
import { pegbarFiles, readShotFolder } from '@pegbar/formats/shot-folder';
import { soundKey } from '@pegbar/model';
import { Random, randomContent } from '@pegbar/model/testing';
import { readdirSync } from 'node:fs';
import { mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { FORMAT_VERSION } from '../../packages/formats/src/shot-folder/schema.ts';
import { documentOf, essenceOf } from '../../packages/formats/src/testing/stored-shots.ts';
import { writeJson } from './fixture-files.ts';

/** A folder for each version of the format. A released one is never made again. */
const FIXTURES = join(import.meta.dirname, 'pegbar-files');
/** It gives a small shot that has groups, a mask, a conflict copy, a mark and a sound. */
const SEED = 2635;

async function makeFixture(folder: string): Promise<void> {
  const random = new Random(SEED);
  const made = randomContent(random, 20);
  const short = (key: string) => ({ key, samples: 480 });
  const soundClips = made.soundClips.map((clip) => ({ ...clip, sound: short(clip.sound.key) }));
  const soundtrack = { name: 'Score', sound: short(soundKey(made.filmId, random.id())) };
  const shot = documentOf({ ...made, soundClips, cutFrames: 30 }, { soundtrack });
  const film = {
    title: 'Film',
    width: 1280,
    height: 720,
    palette: [{ name: 'Sky', hex: '#3A7BD5', alpha: 1 }],
  };
  await mkdir(folder, { recursive: true });
  await writeZip(join(folder, 'shot.pegbar'), pegbarFiles([shot]));
  await writeZip(join(folder, 'film.pegbar'), pegbarFiles([shot], film));
  await writeJson(join(folder, 'facts.json'), { film, shot: await essenceOf(shot) });
}

if (process.env.PEGBAR_MAKE_FIXTURE) await makeFixture(join(FIXTURES, String(FORMAT_VERSION)));

test("today's version of .pegbar has a fixture", () => {
  expect(readdirSync(FIXTURES)).toContain(String(FORMAT_VERSION));
});

describe.each(readdirSync(FIXTURES))('a .pegbar of version %s', (version) => {
  test.each(['shot', 'film'])('opens as the %s that it was', async (kind) => {
    const facts = JSON.parse(await readFile(join(FIXTURES, version, 'facts.json'), 'utf8'));
    const tree = await openZip(join(FIXTURES, version, `${kind}.pegbar`));
    const { documents, film, losses } = await readShotFolder(tree, 'Fixture');
    expect(await Promise.all(documents.map(essenceOf))).toMatchObject([facts.shot]);
    expect([film, losses]).toEqual([kind === 'film' ? facts.film : undefined, []]);
  });
});
