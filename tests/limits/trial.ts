import { startTestServer } from '@pegbar/server/testing';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { signedIn } from '../../apps/server/src/testing/client.ts';
import { newShot } from '../../apps/server/src/testing/new-shot.ts';
import { costOf } from './cost.ts';

const MOST = { workingMs: 20_000, refusingMs: 2_000, grownMb: 1_024 };

const server = await startTestServer();
afterAll(() => server.close());

async function newScene() {
  const admin = await signedIn(server, `${randomUUID()}@example.com`);
  const shot = await newShot(admin);
  return {
    server,
    admin,
    shot,
    sendOps: (...ops: object[]) => admin.send('POST', `/shots/${shot.id}/ops`, { ops }),
    upload: (method: string, path: string, body: BodyInit, type = 'application/octet-stream') =>
      fetch(server.address + path, {
        method,
        body,
        headers: { authorization: `Bearer ${admin.token}`, 'content-type': type },
      }),
  };
}

export type Scene = Awaited<ReturnType<typeof newScene>>;

/** Gives the words of the refusal, if there is one. */
export type Attempt = () => Promise<string | undefined>;

export interface Trial {
  readonly what: string;
  readonly most: number;
  /** How the refusal names the limit, if not by its number. */
  readonly words?: string;
  /** The attempt that reaches the limit passes it when it is made again. */
  readonly addsOne?: boolean;
  /** A form does not say how long each file is, so the refusal comes only when that many bytes have. */
  readonly isCountedAsItArrives?: boolean;
  /** Sets the scene, and gives the attempt that reaches `amount`. Only that is measured. */
  prepare(scene: Scene, amount: number): Attempt | Promise<Attempt>;
}

export const asking =
  (send: () => Promise<Response>): Attempt =>
  async () => {
    const response = await send();
    const text = await response.text();
    if (response.status >= 500) throw new Error(text);
    return response.ok ? undefined : text;
  };

function allThatIsStored({ admin, shot }: Scene): Promise<unknown[]> {
  const inFilm = ['shots', 'invitations', 'colors', 'model-sheets'].map(
    (list) => `/films/${shot.filmId}/${list}`,
  );
  const inShot = ['content', 'notes', 'onion-settings'].map((part) => `/shots/${shot.id}/${part}`);
  const own = ['/films', '/brush-presets', '/brush-tips', '/palette-colors'];
  return Promise.all([...inFilm, ...inShot, ...own].map((path) => admin.json('GET', path)));
}

export function tryAtAndOver(trials: readonly Trial[]): void {
  test.for(trials)('$what', { timeout: 600_000 }, async (trial) => {
    const { what, most, words = String(most) } = trial;
    let refusal: string | undefined;
    const first = await newScene();
    const enough = await trial.prepare(first, most);
    const at = await costOf(async () => (refusal = await enough()));
    expect.soft(refusal).toBeUndefined();

    const scene = trial.addsOne ? first : await newScene();
    const tooMuch = trial.addsOne ? enough : await trial.prepare(scene, most + 1);
    const before = await allThatIsStored(scene);
    const over = await costOf(async () => (refusal = await tooMuch()));
    expect.soft(refusal?.replace(/(?<=\d),(?=\d)/g, '') ?? 'It was accepted.').toContain(words);
    expect.soft(await allThatIsStored(scene)).toEqual(before);

    console.log(
      `${what}: ${most} takes ${at.cpuMs} ms and ${at.grownMb} MB; a refusal ${over.cpuMs} ms and ${over.grownMb} MB`,
    );
    expect(at.cpuMs).toBeLessThan(MOST.workingMs);
    expect(over.cpuMs).toBeLessThan(trial.isCountedAsItArrives ? MOST.workingMs : MOST.refusingMs);
    expect(Math.max(at.grownMb, over.grownMb)).toBeLessThan(MOST.grownMb);
  });
}
