import type { ToolSettingsRecord } from '@pegbar/model';
import { DEFAULT_BRUSH, tipPreview } from '@pegbar/paint';
import { drawToImage, rectOfSize } from '@pegbar/render';
import { graphics, pixelAt } from '@pegbar/render/testing';
import { startTestServer, type TestServer } from '@pegbar/server/testing';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { OFFLINE, testDevice, until, type DeviceOptions } from '../testing/index.ts';
import { BUILT_IN_CHOICES, currentChoice } from './brush-choices.ts';

let server: TestServer;
let users = 0;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
// Changes are ordered by the devices' own dates, which the tests move by hand.
beforeEach(
  () => void vi.useFakeTimers({ toFake: ['Date'], now: Date.now() - 3_600_000, shouldAdvanceTime: true }),
);
afterEach(() => void vi.useRealTimers());

const aMinuteLater = () => vi.setSystemTime(Date.now() + 60_000);

async function newUser() {
  const { token, user } = await server.signIn(`artist${++users}@example.com`);
  async function openDevice(options?: DeviceOptions) {
    const device = await testDevice(server, token, options);
    const { settings, brushes, strokes } = device.workspace;
    return {
      ...device,
      settings,
      brushes,
      strokes,
      current: settings.state.getState,
      onServer: () => device.api.json<ToolSettingsRecord | null>('GET', '/me/tool-settings'),
      /** Lets time pass until the server has all of this device's changes. */
      sent: () =>
        until(
          () => !settings.unsentRecord(),
          () => device.clock.advance(100),
        ),
    };
  }
  return { id: user.id, openDevice };
}

/** Opaque, with a black left half. */
async function halfBlackPng(side: number): Promise<Uint8Array> {
  const image = drawToImage(graphics, rectOfSize({ width: side, height: side }), (canvas) => {
    canvas.drawColor(graphics.skia.Color('#FFFFFF'));
    canvas.drawRect(rectOfSize({ width: side / 2, height: side }), graphics.skia.Paint());
  });
  return graphics.encodePng(image).finally(() => image.dispose());
}

test('brush, eraser and colour follow the user to a new device, and a drag is sent once', async () => {
  const user = await newUser();
  const tablet = await user.openDevice();
  await tablet.brushes.resume();
  expect(await tablet.onServer()).toBeNull();

  const pencil = BUILT_IN_CHOICES.brush.find(({ name }) => name === 'Pencil')!;
  tablet.settings.choose('brush', pencil);
  tablet.settings.setColor({ hex: '#3A7BD5', alpha: 0.5 });
  for (let width = 1; width <= 60; width++) {
    tablet.settings.setWidth('eraser', width);
    tablet.clock.advance(50);
  }
  await tablet.sent();
  expect(tablet.requests.filter((request) => request.startsWith('PUT'))).toHaveLength(1);

  const phone = await user.openDevice();
  await phone.brushes.resume();
  const { brush, eraser, color, chosenIds } = phone.current();
  expect([brush, eraser.width, color]).toEqual([pencil.brush, 60, { hex: '#3A7BD5', alpha: 0.5 }]);
  expect(currentChoice(BUILT_IN_CHOICES.brush, brush, chosenIds.brush)).toMatchObject({
    name: 'Pencil',
    edited: false,
  });
});

test('a change made offline survives a restart, and is sent once the server answers again', async () => {
  const user = await newUser();
  const before = await user.openDevice({ network: OFFLINE });
  before.settings.setWidth('brush', 77);
  before.clock.advance(1_000);

  const after = await user.openDevice({ store: before.store, network: OFFLINE });
  await after.brushes.resume();
  expect(after.current().brush.width).toBe(77);
  after.network.intercept = undefined;
  await after.sent();
  expect((await after.onServer())?.brush.width).toBe(77);
});

test('a change made while the settings are being fetched is kept, and takes no stale brush with it', async () => {
  const user = await newUser();
  const [tablet, phone] = [await user.openDevice(), await user.openDevice()];
  tablet.settings.setWidth('brush', 30);
  tablet.settings.setColor({ hex: '#FF0000' });
  await tablet.brushes.resume();

  aMinuteLater();
  phone.network.intercept = async (_, send) => {
    const answer = await send();
    phone.settings.setColor({ hex: '#00FF00' });
    return answer;
  };
  await phone.brushes.resume();
  await tablet.brushes.resume();
  for (const device of [tablet, phone])
    expect(device.current()).toMatchObject({ brush: { width: 30 }, color: { hex: '#00FF00' } });
});

test('a late change gives way to a newer one, but a slow clock loses nothing', async () => {
  const user = await newUser();
  const [tablet, phone] = [await user.openDevice(), await user.openDevice()];
  phone.settings.setWidth('brush', 10);
  aMinuteLater();
  tablet.settings.setWidth('brush', 20);
  await tablet.brushes.resume();
  await phone.brushes.resume();
  expect(phone.current().brush.width).toBe(20);

  vi.setSystemTime(Date.now() - 86_400_000);
  phone.settings.setWidth('brush', 40);
  await phone.sent();
  expect((await phone.onServer())?.brush.width).toBe(40);
});

test('a tip from a large photo reaches another device before its brush does, and then works offline', async () => {
  const user = await newUser();
  const tablet = await user.openDevice();
  const tipKey = await tablet.brushes.tips.add(user.id, await halfBlackPng(1_500));
  const spareKey = await tablet.brushes.tips.add(user.id, await halfBlackPng(16));
  tablet.settings.adjust('brush', { tipKey });
  await tablet.brushes.resume();

  const phone = await user.openDevice();
  const hadTip: boolean[] = [];
  phone.settings.state.subscribe(({ brush }) =>
    hadTip.push(brush.tipKey === tipKey && phone.strokes.hasTip(tipKey)),
  );
  await phone.brushes.resume();
  expect(hadTip).toEqual([true]);
  phone.clock.advance(1_000);

  const offline = await user.openDevice({ store: phone.store, network: OFFLINE });
  await until(() => offline.strokes.hasTip(tipKey));
  const options = { size: { width: 100, height: 100 }, color: { hex: '#000000', alpha: 1 } };
  const dab = tipPreview(graphics, offline.strokes, tipKey, options);
  expect([pixelAt(dab, 25, 50)[3], pixelAt(dab, 75, 50)[3]]).toEqual([255, 0]);
  dab.dispose();
  expect(await offline.brushes.tips.load(spareKey)).toBe(true);
});

test('a deleted tip leaves every device, and a brush that names it says so', async () => {
  const user = await newUser();
  const [tablet, phone] = [await user.openDevice(), await user.openDevice()];
  const tipKey = await tablet.brushes.tips.add(user.id, await halfBlackPng(16));
  tablet.settings.adjust('eraser', { tipKey });
  await phone.brushes.resume();
  expect(await phone.store.keys('tip:')).toHaveLength(1);

  await tablet.brushes.tips.remove(tipKey);
  expect(tablet.current().eraser.tipKey).toBe(DEFAULT_BRUSH.tipKey);
  await phone.brushes.resume();
  expect([await tablet.store.keys('tip:'), await phone.store.keys('tip:')]).toEqual([[], []]);

  phone.settings.adjust('brush', { tipKey });
  await until(() => phone.messages.length > 0);
  expect(phone.messages).toEqual([expect.stringContaining('draws with the round one')]);
});
