import { createCanvas, loadImage, type SKRSContext2D } from '@napi-rs/canvas';
import { formatBitmapKey, shotSnapshotSchema } from '@pegbar/model';
import { startTestServer } from '@pegbar/server/testing';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';

const WHITE = [255, 255, 255, 255];

const server = await startTestServer();
afterAll(() => server.close());
const { token } = await server.signIn('ada@example.com');

function get(path: string, bearer = token): Promise<Response> {
  return fetch(server.address + path, { headers: { authorization: `Bearer ${bearer}` } });
}

async function send(method: string, path: string, body: object) {
  const isPng = Buffer.isBuffer(body);
  const response = await fetch(server.address + path, {
    method,
    headers: { authorization: `Bearer ${token}`, 'content-type': isPng ? 'image/png' : 'application/json' },
    body: isPng ? new Uint8Array(body) : JSON.stringify(body),
  });
  if (!response.ok) throw new Error(await response.text());
  return response.json();
}

const film = await send('POST', '/films', { title: 'Pilot' });

async function uploadedLayer(paint: (context: SKRSContext2D) => void, settings: object = {}) {
  const canvas = createCanvas(400, 400);
  paint(canvas.getContext('2d'));
  const id = randomUUID();
  const bitmapKey = formatBitmapKey({ filmId: film.id, layerId: id, revision: 1 });
  await send('PUT', `/media/${bitmapKey}`, await canvas.encode('png'));
  return { id, name: 'Ink', bitmapKey, transform: [1, 0, 0, 1, 200, 100], ...settings };
}

const square = (color: string) => (context: SKRSContext2D) => {
  context.fillStyle = color;
  context.fillRect(0, 0, 400, 400);
};

/** A shot with one sequence. Each list of layers is a drawing, held for two frames. */
async function shotWith(...drawings: object[][]) {
  const { id } = await send('POST', `/films/${film.id}/shots`, { name: 'Shot' });
  const [blank] = shotSnapshotSchema.parse(await (await get(`/shots/${id}/content`)).json()).sequences;
  const sequence = {
    id: randomUUID(),
    name: 'Ball',
    drawings: drawings.map((layers) => ({ id: randomUUID(), holdFrames: 2, layers })),
  };
  const apply = (...ops: object[]) => send('POST', `/shots/${id}/ops`, { ops });
  await apply(
    { type: 'addSequence', place: { after: null }, sequence },
    { type: 'deleteSequence', sequenceId: blank!.id, saw: {} },
  );
  return { frames: `/shots/${id}/frames`, sequence, apply };
}

async function pictureAt(path: string) {
  const response = await get(path);
  expect(response.headers.get('content-type')).toBe('image/png');
  const image = await loadImage(await response.arrayBuffer());
  const context = createCanvas(image.width, image.height).getContext('2d');
  context.drawImage(image, 0, 0);
  return {
    size: [image.width, image.height],
    pixel: (x: number, y: number) => [...context.getImageData(x, y, 1, 1).data],
  };
}

const problemAt = async (path: string) => (await get(path)).json();

test('a shot that fades in has a picture for its card', async () => {
  const { frames, apply } = await shotWith([await uploadedLayer(square('#ff0000'))]);
  await apply({ type: 'setKey', sequenceId: null, key: { frame: 1, x: 100, opacity: 0 } });
  expect((await pictureAt(`${frames}/1.png`)).pixel(150, 200)).toEqual(WHITE);
  expect((await pictureAt(`${frames}/1.png?unfaded`)).pixel(150, 200)).toEqual([255, 0, 0, 255]);
});

test('a frame shows its drawing in place, on paper that blend modes do not see', async () => {
  const { frames } = await shotWith(
    [await uploadedLayer(square('#ff0000'), { blendMode: 'screen' })],
    [
      await uploadedLayer(square('#ffff00')),
      await uploadedLayer(square('#00ffff'), { blendMode: 'multiply' }),
    ],
  );
  const held = await pictureAt(`${frames}/2.png`);
  expect(held.size).toEqual([1280, 720]);
  expect([held.pixel(199, 100), held.pixel(200, 100)]).toEqual([WHITE, [255, 0, 0, 255]]);
  expect((await pictureAt(`${frames}/3.png`)).pixel(599, 499)).toEqual([0, 255, 0, 255]);
});

test('a transparent frame has no paper, and straight alpha', async () => {
  const { frames } = await shotWith([await uploadedLayer(square('#0000ff'), { opacity: 0.6 })]);
  for (const query of ['transparent', 'transparent=true']) {
    const { pixel } = await pictureAt(`${frames}/1.png?${query}`);
    expect([pixel(0, 0), pixel(300, 300)]).toEqual([
      [0, 0, 0, 0],
      [0, 0, 255, 153],
    ]);
  }
  expect((await pictureAt(`${frames}/1.png?transparent=false`)).pixel(300, 300)).toEqual([
    102, 102, 255, 255,
  ]);
});

test('a thumbnail keeps the shape, turns hatching into an even tone, and is never enlarged', async () => {
  const hatching = await uploadedLayer((context) => {
    for (let x = 0; x < 400; x += 4) context.fillRect(x, 0, 1, 400);
  });
  const { frames } = await shotWith([hatching]);
  const { size, pixel } = await pictureAt(`${frames}/1.png?width=144`);
  expect(size).toEqual([144, 81]);
  for (let x = 26; x < 64; x++) expect(Math.abs(pixel(x, 30)[0]! - 191)).toBeLessThanOrEqual(2);
  expect((await pictureAt(`${frames}/1.png?width=1`)).size).toEqual([1, 1]);
  expect((await pictureAt(`${frames}/1.png?width=4000`)).size).toEqual([1280, 720]);
});

test('a held drawing is drawn once, and a change shows at once', async () => {
  const layer = await uploadedLayer(square('#ff0000'));
  const { frames, sequence, apply } = await shotWith([layer]);
  await pictureAt(`${frames}/1.png`);
  await server.services.files.remove(layer.bitmapKey);
  expect((await pictureAt(`${frames}/2.png`)).pixel(300, 300)).toEqual([255, 0, 0, 255]);
  await apply({ type: 'updateSequence', sequenceId: sequence.id, set: { hidden: true } });
  expect((await pictureAt(`${frames}/2.png`)).pixel(300, 300)).toEqual(WHITE);
});

test('a frame past the end is refused by name, but frame 1 always exists', async () => {
  expect(await problemAt(`${(await shotWith([], [])).frames}/5.png`)).toMatchObject({
    status: 404,
    detail: 'There is no frame 5: the shot ends at frame 4.',
  });
  expect((await pictureAt(`${(await shotWith()).frames}/1.png`)).pixel(0, 0)).toEqual(WHITE);
});

test.each([
  ['0.png', 'n'],
  ['first.png', 'n'],
  ['1.png?width=0', 'width'],
  ['1.png?width=wide', 'width'],
  ['1.png?transparent=perhaps', 'transparent'],
])('%s is refused, naming the field', async (path, field) => {
  const { frames } = await shotWith([]);
  expect(await problemAt(`${frames}/${path}`)).toMatchObject({ status: 400, errors: [{ field }] });
});

test('only members see a frame, even one that is cached', async () => {
  const path = `${(await shotWith([])).frames}/1.png`;
  const guest = await server.signIn('grace@example.com');
  await pictureAt(path);
  expect((await fetch(server.address + path)).status).toBe(401);
  expect((await get(path, guest.token)).status).toBe(404);
  await server.addMember(film.id, guest.user.id, 'artist');
  expect((await get(path, guest.token)).status).toBe(200);
});

test('a damaged or missing file is named, and other frames still draw', async () => {
  const [damaged, missing] = [await uploadedLayer(square('red')), await uploadedLayer(square('red'))];
  const { frames } = await shotWith([damaged], [missing], [await uploadedLayer(square('#0000ff'))]);
  const { files } = server.services;
  const whole = (await files.read(damaged.bitmapKey))!;
  await files.remove(damaged.bitmapKey);
  await files.putOnce(damaged.bitmapKey, whole.subarray(0, 200));
  await server.services.files.remove(missing.bitmapKey);
  expect(await problemAt(`${frames}/1.png`)).toMatchObject({
    status: 500,
    detail: expect.stringContaining(`${damaged.bitmapKey} is damaged`),
  });
  expect((await problemAt(`${frames}/3.png`)).detail).toContain(`${missing.bitmapKey} is missing`);
  expect((await pictureAt(`${frames}/5.png`)).pixel(300, 300)).toEqual([0, 0, 255, 255]);
});
