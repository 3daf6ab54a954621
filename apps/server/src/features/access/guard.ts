import { idSchema, type User } from '@pegbar/model';
import type { FastifyInstance, FastifyRequest, RouteOptions } from 'fastify';
import type { Queries } from '../../platform/database/database.ts';
import { HttpProblem, notFound } from '../../platform/http/problem.ts';
import type { Services } from '../../services.ts';
import { signedInUser, SIGN_IN_ENDED } from '../auth/session-tokens.ts';
import { roleIn } from '../team/members.ts';
import { FILM_OF, USER_OF, type Access, type FilmAccess, type OwnerAccess } from './access.ts';

type GuardParts = Pick<Services, 'database' | 'tokens' | 'clock'>;

const callers = new WeakMap<FastifyRequest, User>();

/** The signed-in user, in any route that is not public. */
export function callerOf(request: FastifyRequest): User {
  const caller = callers.get(request);
  if (!caller) throw new Error('A public route has no caller.');
  return caller;
}

export function bearerOf(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new HttpProblem(401, 'Sign in first.');
  return token;
}

function requireDeclaredAccess({ method, url, config }: RouteOptions): void {
  const route = `${String(method)} ${url}`;
  const access = config?.access;
  if (!access) throw new Error(`${route} must say who may call it, in config.access.`);
  if (typeof access === 'object' && !new RegExp(`:${access.param}\\b`).test(url)) {
    throw new Error(`${route} has no parameter "${access.param}" to find its record by.`);
  }
}

async function requireRole(
  db: Queries,
  user: User,
  access: FilmAccess | OwnerAccess,
  params: unknown,
): Promise<void> {
  const id = idSchema.safeParse((params as Record<string, unknown>)[access.param]).data;
  if (access.role === 'owner') {
    if (!id || (await USER_OF[access.of](db, id)) !== user.id) throw notFound(access.of);
    return;
  }
  const filmId = id && (await FILM_OF[access.of](db, id));
  const role = filmId && (await roleIn(db, filmId, user.id));
  if (!role) throw notFound(access.of);
  if (access.role === 'admin' && role !== 'admin') {
    throw new HttpProblem(403, "Only the film's admins can do that.");
  }
}

/** The token's user, if they have that access. Throws the refusal otherwise. */
export async function admit(
  { database, tokens }: GuardParts,
  token: string,
  access: Exclude<Access, 'public'>,
  params: unknown,
): Promise<User> {
  const sessionId = await tokens.sessionIdIn(token);
  return database.read(async (db) => {
    const user = sessionId && (await signedInUser(db, sessionId));
    if (!user) throw new HttpProblem(401, SIGN_IN_ENDED);
    if (access !== 'signed-in') await requireRole(db, user, access, params);
    return user;
  });
}

/** Throws the refusal unless the caller may call this route now. Call it again after slow work, before the result is kept. */
export async function admitRequest(services: GuardParts, request: FastifyRequest): Promise<void> {
  const { access } = request.routeOptions.config;
  if (!access) throw notFound('page or route');
  if (access === 'public') return;
  callers.set(request, await admit(services, bearerOf(request), access, request.params));
}

/** Holds every route that is added after it to the access that it declares, before its body is read. */
export function guardRoutes(app: FastifyInstance, services: GuardParts): void {
  app.addHook('onRoute', requireDeclaredAccess);

  const stillArriving = new WeakSet<FastifyRequest>();
  app.addHook('onRequest', async (request) => {
    await admitRequest(services, request);
    if (request.method !== 'GET' && !request.raw.complete) stillArriving.add(request);
  });

  // A sender can take as long as they like over a body, and may have been removed by its end.
  app.addHook('preValidation', async (request) => {
    if (stillArriving.has(request)) await admitRequest(services, request);
  });
}
