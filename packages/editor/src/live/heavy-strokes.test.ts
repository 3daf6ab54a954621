import { brushSchema } from '@pegbar/model';
import { expect, test } from 'vitest';
import { INK, testStudio } from '../testing/index.ts';
import { delivered, watch } from './testing/watched-shot.ts';

const { openShot } = testStudio();
const PAPER = [255, 255, 255, 255];

/** The artist's socket sends strokes that no hand would draw. */
async function watchedScript() {
  const artist = await openShot({ live: true });
  const viewer = await watch(artist);
  const { drawingId, layerId } = artist.editor.cursor.place();
  const { brush: own, color } = artist.editor.settings.state.getState();
  function send(strokeId, set, points) {
    const brush = brushSchema.parse({ ...own, smoothing: 0, pressureSize: 0, spacing: 0.01, ...set });
    const style = { brush, color, mode: 'paint', seed: 1 };
    const samples = points.flatMap(([x, y], i) => [x, y, 1, 0, 0, i]);
    artist.sockets.send({ type: 'strokeBegin', strokeId, drawingId, layerId, style });
    artist.sockets.send({ type: 'strokeSamples', strokeId, from: 0, samples });
  }
  const penAfterFrame = async () => {
    await delivered(artist, viewer);
    viewer.drawFrame();
    return [...viewer.editor.live.pens.getState().values()][0];
  };
  return { artist, viewer, send, penAfterFrame };
}

test('a huge brush is caught up with over many frames', async () => {
  const { send, penAfterFrame } = await watchedScript();
  send(
    0,
    { width: 1024 },
    Array.from({ length: 400 }, (_, i) => [i * 20, 300]),
  );
  const [first, second] = [await penAfterFrame(), await penAfterFrame()];
  expect(first.x).toBeLessThan(second.x);
  expect(second.x).toBeLessThan(1000);
});

test('a leap or a shape that would take seconds to stamp is not previewed, and other strokes still are', async () => {
  const { artist, viewer, send, penAfterFrame } = await watchedScript();
  const zigzag = Array.from({ length: 200 }, (_, i) => [i % 2 ? 5000 : -4000, 300]);
  const corners = zigzag.map(([x, y]) => ({ x, y }));
  send(0, { width: 1024 }, zigzag);
  send(1, { width: 1024 }, []);
  artist.sockets.send({
    type: 'strokeShape',
    strokeId: 1,
    snapped: { shape: { kind: 'polygon', corners }, pressure: 1 },
  });
  send(2, { width: 20 }, [[100, 100]]);
  await penAfterFrame();
  expect([viewer.onScreen(100, 100), viewer.onScreen(600, 300)]).toEqual([INK, PAPER]);
});
