import type { TestServer } from '@pegbar/server/testing';
import { expect, onTestFinished, vi } from 'vitest';
import { drive, INK } from '../../../packages/editor/src/testing/index.ts';

export const PATIENTLY = { timeout: 90_000, interval: 50 };
const STROKE_EVERY_MS = 250;

const spotOf = (stroke: number) => [20 + 20 * (stroke % 60), 20 + 20 * Math.floor(stroke / 60)] as const;

/** The real editor, with its clock running in real time. Nothing ever tells it to try again. */
async function openDevice(address: string, token: string, shotId: string, watch: boolean) {
  const device = await drive({ address } as TestServer, token, shotId, { live: true, watch });
  const timer = setInterval(() => device.clock.advance(50), 50);
  onTestFinished(() => clearInterval(timer));
  return device;
}

/** Someone who draws in a shot until `finish`, while another device watches. */
export async function busyArtist(address: string, token: string, shotId: string) {
  const artist = await openDevice(address, token, shotId, false);
  const viewer = await openDevice(address, token, shotId, true);
  let strokes = 0;
  function draw(): void {
    const [x, y] = spotOf(strokes++);
    artist.pen.stroke([x - 4, y], [x + 4, y]);
  }
  const drawing = setInterval(draw, STROKE_EVERY_MS);
  onTestFinished(() => clearInterval(drawing));

  return {
    status: () => artist.saveState().status,
    /** Waits until all is saved and the viewer has it. Then a new device must find every stroke. */
    async finish(): Promise<void> {
      clearInterval(drawing);
      draw();
      await artist.idle();
      await vi.waitUntil(() => artist.saveState().status === 'saved', PATIENTLY);
      await vi.waitFor(() => expect(viewer.content()).toEqual(artist.content()), PATIENTLY);
      const fresh = await openDevice(address, token, shotId, true);
      const found = [];
      for (let stroke = 0; stroke < strokes; stroke++) found.push(await fresh.pixel(...spotOf(stroke)));
      expect(found).toEqual(Array.from({ length: strokes }, () => INK));
      expect(fresh.layers()).toHaveLength(1);
    },
  };
}
