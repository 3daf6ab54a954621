import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import type { Routes } from '../../platform/http/create-http-app.ts';
import { HttpProblem } from '../../platform/http/problem.ts';
import type { Services } from '../../services.ts';

const PATIENCE_MS = 2_000;

function answers(part: { ping(): Promise<void> }): Promise<boolean> {
  const answered = part.ping().then(
    () => true,
    () => false,
  );
  return Promise.race([answered, sleep(PATIENCE_MS, false, { ref: false })]);
}

export function readinessRoute(
  app: Routes,
  { database, files, bus }: Pick<Services, 'database' | 'files' | 'bus'>,
): void {
  let isStopping = false;
  app.addHook('preClose', (done) => {
    isStopping = true;
    done();
  });

  // Anyone may ask, so those who ask together share one round of questions.
  let asking: Promise<boolean[]> | undefined;
  const ask = () =>
    (asking ??= Promise.all([database, files, bus].map(answers)).finally(() => (asking = undefined)));

  app.get(
    '/ready',
    {
      config: { access: 'public' },
      schema: {
        summary:
          'Whether this server can take work. It is "degraded" while saves work and live messages do not.',
        response: { 200: z.object({ status: z.enum(['ok', 'degraded']) }) },
      },
    },
    async () => {
      if (isStopping) throw new HttpProblem(503, 'The server is stopping.');
      const [hasDatabase, hasFiles, hasBus] = await ask();
      if (!hasDatabase) throw new HttpProblem(503, 'The database does not answer.');
      if (!hasFiles) throw new HttpProblem(503, 'The file store does not answer.');
      return { status: hasBus ? ('ok' as const) : ('degraded' as const) };
    },
  );
}
