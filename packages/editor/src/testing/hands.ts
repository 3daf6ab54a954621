import type { ManualClock } from '@pegbar/sync/testing';
import type { GestureRecogniser, PointerInput, PointerKind } from '../gestures/index.ts';

export type Spot = readonly [x: number, y: number];

const SAMPLE_MS = 4;
const SAMPLE_PX = 4;
/** Long enough that the next touch is neither a palm nor part of the same gesture. */
const REST_MS = 300;

function between([x0, y0]: Spot, [x1, y1]: Spot, steps: number): Spot[] {
  return Array.from({ length: steps }, (_, i) => [
    x0 + ((x1 - x0) * (i + 1)) / steps,
    y0 + ((y1 - y0) * (i + 1)) / steps,
  ]);
}

/** A pen and fingers on the real recogniser. Their events carry their own time; only rests move the clock. */
export function hands(input: Pick<GestureRecogniser, 'pointer'>, clock: ManualClock) {
  let timeMs = 0;

  function send(
    phase: PointerInput['phase'],
    kind: PointerKind,
    id: number,
    [x, y]: Spot,
    extra: Partial<PointerInput> & { pressure?: number } = {},
  ) {
    const samples = [{ x, y, pressure: extra.pressure ?? 1, tiltX: 0, tiltY: 0, timeMs }];
    input.pointer({ ...extra, phase, kind, id, samples });
  }

  function wait(ms: number) {
    timeMs += ms;
    clock.advance(ms);
  }

  function pointer(kind: PointerKind, id: number) {
    let at: Spot = [0, 0];
    let held: Parameters<typeof send>[4] = {};
    const self = {
      down(spot: Spot, extra: typeof held = {}) {
        [at, held] = [spot, extra];
        timeMs += SAMPLE_MS;
        send('down', kind, id, at, held);
      },
      /** In straight lines, a few pixels a sample. */
      moveTo(...spots: Spot[]) {
        for (const spot of spots) {
          const steps = Math.max(1, Math.round(Math.hypot(spot[0] - at[0], spot[1] - at[1]) / SAMPLE_PX));
          for (at of between(at, spot, steps)) {
            timeMs += SAMPLE_MS;
            send('move', kind, id, at, held);
          }
        }
      },
      up: () => send('up', kind, id, at, held),
      /** One spot makes a tap. */
      stroke(first: Spot, ...rest: Spot[]) {
        self.down(first);
        self.moveTo(...rest);
        self.up();
      },
    };
    return self;
  }

  const finger = (index: number) => pointer('touch', 10 + index);
  const sideBySide = (count: number, [x, y]: Spot) =>
    Array.from({ length: count }, (_, i): Spot => [x + 60 * i, y]);

  /** Lands fingers together, runs `meanwhile`, and lifts them. */
  function touch(from: readonly Spot[], meanwhile: () => void = () => undefined, to = from) {
    wait(REST_MS);
    from.forEach((spot, i) => send('down', 'touch', 10 + i, spot));
    meanwhile();
    timeMs += 40;
    to.forEach((spot, i) => send('up', 'touch', 10 + i, spot));
  }

  return {
    wait,
    pen: pointer('pen', 1),
    mouse: pointer('mouse', 2),
    finger,
    fingers: {
      tap: (count: number, at: Spot = [600, 600]) => touch(sideBySide(count, at)),
      hold: (count: number, at: Spot = [600, 600]) => touch(sideBySide(count, at), () => wait(700)),
      drag(from: readonly Spot[], to: readonly Spot[]) {
        const paths = from.map((spot, i) => between(spot, to[i]!, 30));
        const move = () => {
          for (let step = 0; step < 30; step++) {
            timeMs += 4 * SAMPLE_MS;
            paths.forEach((path, i) => send('move', 'touch', 10 + i, path[step]!));
          }
        };
        touch(from, move, to);
      },
    },
  };
}
