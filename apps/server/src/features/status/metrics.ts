import type { FastifyInstance } from 'fastify';
import { createHash, timingSafeEqual } from 'node:crypto';
import type { Duplex } from 'node:stream';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Database } from '../../platform/database/database.ts';
import { HttpProblem } from '../../platform/http/problem.ts';
import { bearerOf } from '../access/guard.ts';

const REQUEST_SECONDS = [0.005, 0.025, 0.1, 0.25, 0.5, 1, 5, 30];

const digest = (text: string) => createHash('sha256').update(text).digest();

function timeRequests(app: FastifyInstance, registry: Registry): void {
  const requests = new Histogram({
    name: 'pegbar_request_duration_seconds',
    help: 'Time to answer a request.',
    labelNames: ['method', 'route', 'status'],
    buckets: REQUEST_SECONDS,
    registers: [registry],
  });
  app.addHook('onResponse', ({ method, routeOptions: { url } }, reply, done) => {
    // A route's pattern names no film and holds no token, and no caller can make up a new one.
    const route = url ? { method, route: url } : { method: 'other', route: 'other' };
    requests.observe({ ...route, status: reply.statusCode }, reply.elapsedTime / 1000);
    done();
  });
}

function countSockets(app: FastifyInstance, registry: Registry): void {
  const sockets = new Gauge({ name: 'pegbar_sockets', help: 'Open live sockets.', registers: [registry] });
  app.server.on('upgrade', (_request, stream: Duplex) => {
    sockets.inc();
    stream.once('close', () => sockets.dec());
  });
}

/** While the database is down these are left out, so that the other figures still arrive. */
function countBacklog(database: Database, registry: Registry): void {
  const backlog = new Gauge({
    name: 'pegbar_backlog',
    help: 'Work that is not finished, in the whole studio.',
    labelNames: ['of'],
    registers: [],
    async collect() {
      const counts = await database
        .read(async (db) => {
          const count = db.fn.countAll<number>().as('count');
          const unfinished = db.selectFrom('exports').where('status', 'in', ['queued', 'running']);
          return {
            exports: await unfinished.select(count).executeTakeFirstOrThrow(),
            mail: await db.selectFrom('queuedMails').select(count).executeTakeFirstOrThrow(),
          };
        })
        .catch(() => ({}));
      this.reset();
      for (const [of, { count }] of Object.entries<{ count: number }>(counts)) this.set({ of }, count);
    },
  });
  registry.registerMetric(backlog);
}

/** Call it before the routes that it is to time are added. */
export function serveMetrics(app: FastifyInstance, database: Database, token: string): void {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  timeRequests(app, registry);
  countSockets(app, registry);
  countBacklog(database, registry);

  // No account gives access to it, only the operator's own token.
  app.get('/metrics', { config: { access: 'public' }, schema: { hide: true } }, async (request, reply) => {
    if (!timingSafeEqual(digest(bearerOf(request)), digest(token))) {
      throw new HttpProblem(401, 'Send PEGBAR_METRICS_TOKEN as the bearer token.');
    }
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}
