import { Refusal } from '@pegbar/model';
import { brokenInvariants, Random } from '@pegbar/model/testing';
import { BitmapTooLargeError } from '@pegbar/paint';
import { startTestServer } from '@pegbar/server/testing';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { afterAll, expect, onTestFailed, onTestFinished, test } from 'vitest';
import { drive, until } from '../../packages/editor/src/testing/shot-driver.ts';
import {
  OFFLINE,
  testDevice,
  type DeviceOptions,
  type Interceptor,
} from '../../packages/editor/src/testing/test-device.ts';
import { handActions, toolActions, viewActions } from './canvas-actions.ts';
import { keyActions, layerActions, timelineActions } from './panel-actions.ts';
import { differencesOf, layerPixels, serversFilm, showOnlyArtwork, smallDisplay } from './pictures.ts';
import { playerOf, SHOT_SIZE, type Shot } from './player.ts';
import { followSkiaObjects } from './skia-objects.ts';

const { PEGBAR_SEEDS = '1', PEGBAR_FIRST_SEED = '3' } = process.env;
const SEEDS = Array.from({ length: Number(PEGBAR_SEEDS) }, (_, i) => Number(PEGBAR_FIRST_SEED) + i);
const ACTIONS_IN_SEED = 400;
/** Of 255. The server has another build of Skia, and their rounding adds up over a stack of layers. */
const MOST_ROUNDING = 8;
/** Commands show what they throw as a message. These are the words of a bug, and not of a refusal. */
const THROWN = /Cannot (read|pass)|is not a function|deleted object|undefined|NaN|Invalid/;

const ONLY_OPENING: Interceptor = (request, send) =>
  /\/(content|lock)/.test(request) ? send() : OFFLINE(request, send);

const server = await startTestServer();
afterAll(() => server.close());

/** The queue, too, turns what an edit throws into a message. */
function thrownInQueue({ editor: { queue } }: Shot): unknown[] {
  const thrown: unknown[] = [];
  const add = queue.add.bind(queue);
  queue.add = (run, ...rest) =>
    add(
      () => {
        try {
          run();
        } catch (error) {
          if (!(error instanceof Refusal || error instanceof BitmapTooLargeError)) thrown.push(error);
          throw error;
        }
      },
      ...rest,
    );
  return thrown;
}

async function play(shot: Shot, random: Random, story: string[]): Promise<void> {
  const player = playerOf(shot, random);
  const { history, replica } = shot.editor;
  const kinds = [handActions, toolActions, viewActions, layerActions, timelineActions, keyActions];
  const [hand, ...others] = kinds.map((kind) => Object.entries(kind(player)));
  const saving = Object.entries({
    undo: () => history.undo(),
    redo: () => history.redo(),
    save: () => replica.saveNow(),
  });
  // Each seed leans on some kinds, so that they meet in states which an even mix seldom builds.
  const painting = hand!.filter(([name]) => name.startsWith('stroke'));
  const mix = [
    hand!,
    hand!,
    hand!,
    painting,
    saving,
    ...others,
    ...random.list(0, 4, () => player.pick(others)),
  ];
  while (story.length < ACTIONS_IN_SEED) {
    const [name, act] = player.pick(player.pick(mix));
    story.push(name);
    await act();
    shot.wait(random.integer(0, 120));
    if (random.chance(0.5)) shot.drawFrame();
    if (random.chance(0.5)) await nextTurn();
  }
}

test.each(SEEDS)('a monkey breaks, leaks and loses nothing (seed %i)', { timeout: 180_000 }, async (seed) => {
  const story: string[] = [];
  onTestFailed(() => console.error(`Seed ${seed}, last of ${story.length}: ${story.slice(-12).join(', ')}`));
  const { token } = await server.signIn(`monkey${seed}@example.com`);
  const { api } = await testDevice(server, token);
  const film = await api.json<{ id: string }>('POST', '/films', { title: 'Pilot', ...SHOT_SIZE });
  const { id } = await api.json<{ id: string }>('POST', `/films/${film.id}/shots`, { name: '010' });

  const skiaObjects = followSkiaObjects();
  // These run last to first, so by now each device has closed.
  onTestFinished(() => {
    skiaObjects.stop();
    expect(skiaObjects.made()).toBeGreaterThan(ACTIONS_IN_SEED);
    expect([...new Set(skiaObjects.alive())]).toEqual([]);
  });
  async function open(options: DeviceOptions) {
    const random = new Random(options.watch ? -seed : seed);
    const shot = await drive(server, token, id, { ...options, random: () => random.fraction() });
    const display = smallDisplay(shot);
    onTestFinished(() => {
      shot.editor.close();
      display.dispose();
    });
    return { shot, display };
  }

  // Odd seeds play offline and save at the end, so they repeat exactly. Even ones race the server's answers.
  const isOffline = seed % 2 === 1;
  const { shot, display } = await open(isOffline ? { network: ONLY_OPENING } : {});
  if (isOffline) shot.network.intercept = OFFLINE;
  const { input, playback, queue, across, previews } = shot.editor;
  const thrown = thrownInQueue(shot);
  await play(shot, new Random(seed), story);
  input.reset();
  playback.pause();
  await until(
    () => queue.state.getState().waiting === 0 && !across.state.getState().progress,
    () => (shot.wait(1), shot.drawFrame()),
  );
  showOnlyArtwork(shot);

  shot.network.intercept = undefined;
  expect(await shot.save()).toBe('saved');
  expect([...thrown, ...shot.messages.filter((message) => THROWN.test(message))]).toEqual([]);
  expect(previews.isShowing).toBe(false);
  expect(brokenInvariants(shot.content())).toEqual([]);
  const fresh = await open({ watch: true });
  showOnlyArtwork(fresh.shot);
  expect(fresh.shot.content()).toEqual(shot.content());
  const onScreen = await display.film();
  expect(differencesOf(onScreen, await fresh.display.film())).toEqual(onScreen.map(() => 0));
  const layers = await layerPixels(shot);
  expect(differencesOf(layers, await layerPixels(fresh.shot))).toEqual(layers.map(() => 0));
  expect(Math.max(0, ...differencesOf(onScreen, await serversFilm(shot)))).toBeLessThanOrEqual(MOST_ROUNDING);

  const { history } = shot.editor;
  const said = shot.messages.length;
  let undone = 0;
  for (; history.state.getState().canUndo; undone++) history.undo();
  for (; undone > 0; undone--) history.redo();
  showOnlyArtwork(shot);
  expect(shot.messages.slice(said)).toEqual([]);
  expect(differencesOf(onScreen, await display.film())).toEqual(onScreen.map(() => 0));
});
