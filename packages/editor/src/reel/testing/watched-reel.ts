import type { Shot, Soundtrack } from '@pegbar/model';
import { graphics, pixelAt } from '@pegbar/render/testing';
import { onTestFinished } from 'vitest';
import type { TestShot } from '../../sound/testing/sounding-shot.ts';
import { until } from '../../testing/shot-driver.ts';
import { laneOf, ReelPlayer, type Programme } from '../index.ts';

const AREA = { x: 0, y: 0, width: 1280, height: 720 };
const ROWS = [100, 200, 300, 400, 500];

export async function filmProgramme({ api, content }: TestShot): Promise<Programme> {
  const path = `/films/${content().filmId}`;
  const shots = await api.json<Shot[]>('GET', `${path}/shots`);
  const { soundtrack } = await api.json<{ soundtrack: Soundtrack | null }>('GET', `${path}/soundtrack`);
  return { lanes: [laneOf(shots.map((shot) => ({ ...shot, path: `/shots/${shot.id}` })))], soundtrack };
}

export const drawLine = (shot: TestShot, y: number) => shot.pen.stroke([100, y], [300, y]);

/** A player on a device of its own, with a display that a test can read. */
export async function watchReel(shot: TestShot, programme: Programme, frame = 1) {
  const device = await shot.openElsewhere({ watch: true });
  const player = new ReelPlayer(device.workspace.platform, programme, { fps: 24, frame });
  const display = graphics.makeSurface(AREA.width, AREA.height);
  onTestFinished(() => {
    player.close();
    display.dispose();
  });
  player.screen.arrange({ areas: [AREA] });
  player.screen.showOn({
    pixelRatio: 1,
    draw(paint) {
      display.getCanvas().clear(Float32Array.of(0, 0, 0, 0));
      paint(display.getCanvas());
    },
  });
  const state = () => player.state.getState();
  const colorAt = (y: number) => pixelAt(display.getCanvas(), 200, y).slice(0, 3);
  /** The rows in which `drawLine` has left a line. */
  const lines = () => ROWS.filter((y) => colorAt(y)[0]! < 128);

  return {
    ...device,
    player,
    area: AREA,
    state,
    colorAt,
    lines,
    picturesAskedFor: () => device.requests.filter((request) => request.endsWith('.jpg')),
    async linesAt(wanted: number): Promise<number[]> {
      player.scrub(wanted);
      await until(() => !state().isWaiting);
      return lines();
    },
    /** Lets time pass, with a frame of the display every 10 ms. */
    run(ms: number, onFrame: () => void = () => undefined): void {
      for (let passed = 0; passed < ms; passed += 10) {
        device.clock.advance(10);
        device.drawFrame();
        onFrame();
      }
    },
  };
}
