import Fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';
import { serializerCompiler, type FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { MINUTE_MS } from '../clock.ts';
import type { Settings } from '../settings/settings.ts';
import { setBrowserRules } from './browser-rules.ts';
import { answerBrokenHttp, answerWithProblem } from './error-answers.ts';
import { notFound } from './problem.ts';
import { requireSameProtocol } from './protocol-check.ts';
import { validateWithZod } from './schemas.ts';

/** What a feature adds its routes to. Their handlers take their types from their zod schemas. */
export type Routes = Parameters<FastifyPluginCallbackZod>[0];

/** Many scripts name a content type in every request, even one with no body to parse. */
function forgetTypeOfNoBody({ raw: { headers } }: FastifyRequest): void {
  if (!headers['transfer-encoding'] && !Number(headers['content-length'])) delete headers['content-type'];
}

/** Fastify with no routes yet, set to check input with zod and to answer every error as a problem. */
export async function createHttpApp(
  settings: Settings,
  log: (line: string) => void,
): Promise<FastifyInstance> {
  const app = Fastify({
    logger: {
      level: settings.logLevel,
      stream: { write: log },
      // The route's pattern stands in for the address, which may hold a sign-in or invitation token.
      serializers: {
        req: ({ method, routeOptions }: FastifyRequest) => ({ method, route: routeOptions.url }),
      },
    },
    trustProxy: settings.trustedProxies.length > 0 && [...settings.trustedProxies],
    frameworkErrors: answerWithProblem,
    clientErrorHandler: answerBrokenHttp,
    // This limits silence, not duration: a large file on a slow link still gets through.
    connectionTimeout: 2 * MINUTE_MS,
    // A request that arrives on an open connection while the server stops is still served.
    return503OnClosing: false,
  });
  app.setValidatorCompiler(validateWithZod);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerWithProblem);
  app.setNotFoundHandler((request, reply) => answerWithProblem(notFound('page or route'), request, reply));
  app.removeContentTypeParser('text/plain');
  await setBrowserRules(app, settings);
  app.addHook('onRequest', async (request) => {
    requireSameProtocol(request);
    forgetTypeOfNoBody(request);
  });
  return app;
}
