import { findDrawing, type DrawingNode, type Shot } from '@pegbar/model';
import { bitmapKeysIn, drawToImage, drawWithSkia, frameSteps, rectOfSize } from '@pegbar/render';
import { graphics, pixelAt } from '@pegbar/render/testing';
import { startTestServer, type TestServer } from '@pegbar/server/testing';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { openEditor } from '../open-editor.ts';
import { hands } from './hands.ts';
import { testDevice, type DeviceOptions } from './test-device.ts';

export const INK = [30, 27, 32, 255];
const SIZE = { width: 1280, height: 720 };

/** Waits for real work, such as a request, without moving the device's clock. */
export async function until(isDone: () => boolean, meanwhile: () => void = () => undefined): Promise<void> {
  const deadline = Date.now() + 20_000;
  while (!isDone()) {
    if (Date.now() > deadline) throw new Error(`Still waiting for ${isDone.toString()}`);
    meanwhile();
    await nextTurn();
  }
}

export async function drive(server: TestServer, token: string, shotId: string, options?: DeviceOptions) {
  const device = await testDevice(server, token, options);
  const { images } = device.workspace;
  const editor = await openEditor(device.workspace, shotId, options);
  const display = graphics.makeSurface(SIZE.width, SIZE.height);
  onTestFinished(() => display.dispose());
  editor.screen.showOn({
    pixelRatio: 1,
    draw(paint) {
      display.getCanvas().clear(Float32Array.of(0, 0, 0, 0));
      paint(display.getCanvas());
    },
  });

  const content = () => editor.replica.state.getState().content;
  const saveState = () => editor.replica.state.getState().save;
  const drawings = (): readonly DrawingNode[] => editor.cursor.current.sequence?.drawings ?? [];
  const idle = () => until(() => editor.queue.state.getState().waiting === 0);

  return {
    ...device,
    ...hands(editor.input, device.clock),
    id: shotId,
    editor,
    timeline: editor.timeline,
    content,
    saveState,
    drawings,
    holds: () => drawings().map(({ holdFrames }) => holdFrames),
    layers: () => findDrawing(content(), editor.cursor.current.drawing!.id)!.drawing.layers,
    /** Waits for edits that needed an image first. */
    idle,

    /** The artwork without its paper, with straight alpha. */
    async pixel(x: number, y: number, frame = editor.cursor.current.frame): Promise<number[]> {
      await idle();
      const steps = frameSteps(content(), frame, editor.canvasSize);
      const claim = images.claim('edit');
      claim.want(bitmapKeysIn(steps));
      await until(() => images.statusOf(bitmapKeysIn(steps)) !== 'loading');
      const image = drawToImage(graphics, { ...rectOfSize({ width: 1, height: 1 }), x, y }, (canvas) =>
        drawWithSkia(graphics.skia, canvas, steps, { imageOf: (key) => images.rasterOf(key) }),
      );
      claim.release();
      const color = pixelAt(image, 0, 0);
      image.dispose();
      return color;
    },

    /** What the display shows at its next frame. */
    onScreen(x: number, y: number): number[] {
      device.drawFrame();
      return pixelAt(display.getCanvas(), x, y);
    },

    /** Sends what is waiting now, and gives the status that this ends in. */
    async save() {
      await idle();
      const before = device.requests.length;
      const send = () => editor.replica.saveNow();
      const hasFailedAgain = () =>
        saveState().status === 'failed' &&
        device.network.intercept !== undefined &&
        device.requests.length > before;
      await until(() => saveState().status === 'saved' || hasFailedAgain(), send);
      return saveState().status;
    },

    /** The same shot on another device, or with `store` in another tab or after a crash. */
    openElsewhere: (otherOptions?: DeviceOptions) => drive(server, token, shotId, otherOptions),

    /** The same shot as another member of its film. */
    async openAs(email: string, otherOptions?: DeviceOptions) {
      const session = await server.signIn(email);
      await server.addMember(content().filmId, session.user.id, 'artist');
      return drive(server, session.token, shotId, otherOptions);
    },
  };
}

/** Starts a server for the test file. `openShot` makes a new shot on it, and opens that on a new device. */
export function testStudio() {
  let server: TestServer;
  let token: string;
  beforeAll(async () => {
    server = await startTestServer();
    ({ token } = await server.signIn('artist@example.com'));
  });
  afterAll(() => server.close());

  async function openShot({ drawings = 1, ...options }: DeviceOptions & { drawings?: number } = {}) {
    const { api } = await testDevice(server, token);
    const film = await api.json<{ id: string }>('POST', '/films', { title: 'Pilot' });
    const { id } = await api.json<Shot>('POST', `/films/${film.id}/shots`, { name: '010' });
    if (drawings > 1) {
      // On a device of its own, so that the test starts with nothing to undo.
      const setup = await drive(server, token, id);
      for (let i = 1; i < drawings; i++) setup.timeline.addDrawing();
      await setup.save();
      await setup.editor.replica.lock.release();
    }
    return drive(server, token, id, options);
  }

  return { openShot, server: () => server };
}
