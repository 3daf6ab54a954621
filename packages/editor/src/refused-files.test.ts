import { LIMITS } from '@pegbar/model';
import { expect, test } from 'vitest';
import { drawingFiles } from './rescue/drawing-files.ts';
import { INK, testStudio, until } from './testing/index.ts';

const { openShot } = testStudio();
const NOTHING = [0, 0, 0, 0];
const isUpload = (request) => request.startsWith('PUT /media/');
const tooLarge = async () => new Response('<h1>Too large</h1>', { status: 413 });

test('a file that the server refuses for good is kept on the device, and the work behind it is saved', async () => {
  const shot = await openShot();
  shot.pen.stroke([100, 100], [200, 100]);
  await shot.save();
  const { id: layerId } = shot.layers()[0];
  shot.network.intercept = (request, send) =>
    isUpload(request) && request.includes(layerId) ? tooLarge() : send();
  shot.pen.stroke([100, 200], [200, 200]);
  shot.timeline.addDrawing();
  shot.pen.stroke([100, 300], [200, 300]);
  expect(await shot.save()).toBe('saved');
  expect(shot.messages).toEqual([expect.stringContaining('kept on this device only')]);

  const elsewhere = await shot.openElsewhere({ watch: true });
  expect([await elsewhere.pixel(150, 100, 1), await elsewhere.pixel(150, 300, 3)]).toEqual([INK, INK]);
  expect(await elsewhere.pixel(150, 200, 1)).toEqual(NOTHING);

  const { stranded } = shot.workspace.shots;
  await until(() => stranded.getState().length > 0);
  const [work, ...others] = stranded.getState();
  expect([work.cause, others]).toEqual(['refused', []]);
  expect(Object.keys((await drawingFiles(shot.workspace, work)).files)).toEqual([
    '01 Sequence 1/frame 0001/01 Layer 1.png',
  ]);

  shot.network.intercept = undefined;
  const { id } = await work.saveAsNewShot();
  const { sequences } = await shot.api.json('GET', `/shots/${id}/content`);
  const png = await shot.api.download(`/media/${sequences[0].drawings[0].layers[0].bitmapKey}`);
  expect(Buffer.from(png).readUInt32BE(20)).toBeGreaterThan(100);
});

test('paint that came after a refused file takes its place, with no conflict', async () => {
  const shot = await openShot();
  let uploads = 0;
  shot.network.intercept = (request, send) => (isUpload(request) && ++uploads === 1 ? tooLarge() : send());
  shot.pen.stroke([100, 100], [200, 100]);
  shot.editor.history.commit({ type: 'setHold', drawingId: shot.drawings()[0].id, holdFrames: 5 });
  shot.pen.stroke([100, 200], [200, 200]);
  expect(await shot.save()).toBe('saved');
  const elsewhere = await shot.openElsewhere({ watch: true });
  expect([await elsewhere.pixel(150, 100), await elsewhere.pixel(150, 200)]).toEqual([INK, INK]);
  expect([elsewhere.layers().length, shot.messages, shot.workspace.shots.stranded.getState()]).toEqual([
    1,
    [],
    [],
  ]);
});

test('paint for a layer whose file is nearly at the limit goes on a new layer, and says why', async () => {
  const first = await openShot();
  first.pen.stroke([100, 100], [200, 100]);
  await first.save();
  const shot = await first.openElsewhere({
    async network(request, send) {
      if (!request.startsWith('GET /media/')) return send();
      // A decoder ignores what follows the image.
      const padded = new Uint8Array(LIMITS.bitmapBytes - 1_000_000);
      padded.set(new Uint8Array(await (await send()).arrayBuffer()));
      return new Response(padded);
    },
  });
  await shot.pixel(150, 100);
  shot.pen.stroke([100, 200], [200, 200]);
  expect([await shot.pixel(150, 100), await shot.pixel(150, 200)]).toEqual([INK, INK]);
  expect(shot.layers()).toHaveLength(2);
  expect(shot.messages).toEqual([
    '“Layer 1” is close to a layer’s limit of 64 MB, so this went on a new layer above it.',
  ]);
});
