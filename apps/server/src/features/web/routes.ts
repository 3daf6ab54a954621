import fastifyStatic from '@fastify/static';
import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';
import { z } from 'zod';
import type { Routes } from '../../platform/http/create-http-app.ts';
import { HttpProblem, notFound } from '../../platform/http/problem.ts';

/** The app routes these itself. The API owns the plural paths. */
const PAGES = [
  '/',
  '/sign-in',
  '/account',
  '/inbox',
  '/film/:id',
  '/shot/:id',
  '/reel/:id',
  '/invite/:token',
];

/** Expo names a file after its content: `entry-<hash>.js`, `icon.<hash>@2x.png`. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

export async function webRoutes(app: Routes, webDir: string): Promise<void> {
  await app.register(fastifyStatic, {
    serve: false,
    cacheControl: false,
    index: false,
    // The build leaves a `.br` and a `.gz` beside each file that gains from it.
    preCompressed: true,
    setHeaders(reply, path) {
      const isHashed = HASHED_NAME.test(basename(path));
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  for (const page of PAGES) {
    app.get(page, { config: { access: 'public' }, schema: { hide: true } }, (_request, reply) => {
      if (!existsSync(join(webDir, 'index.html'))) {
        throw new HttpProblem(404, 'The web app has not been built. Start the server with "npm start".');
      }
      return reply.sendFile('index.html', webDir);
    });
  }

  app.get(
    '/*',
    { config: { access: 'public' }, schema: { hide: true, params: z.object({ '*': z.string() }) } },
    ({ params }, reply) => {
      if (params['*'].endsWith('/')) throw notFound('page or route');
      return reply.sendFile(`/${params['*']}`, webDir);
    },
  );
}
