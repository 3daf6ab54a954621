import { createServerApi, type ServerApi } from '@pegbar/sync';
import type { ServerProcess } from './server-process.ts';

export async function apiOf(server: ServerProcess, email: string): Promise<ServerApi> {
  return createServerApi({ address: server.url, token: await server.token(email), fetch });
}

/** Adds artists to the film of the shot at `shotUrl`, by invitations that they accept. */
export async function addArtists(
  server: ServerProcess,
  shotUrl: string,
  admin: string,
  ...emails: string[]
): Promise<void> {
  const api = await apiOf(server, admin);
  const { filmId } = await api.json<{ filmId: string }>('GET', `/shots/${shotUrl.split('/').at(-1)}`);
  for (const email of emails) {
    const { id } = await api.json<{ id: string }>('POST', '/invitations', { filmId, email });
    await (await apiOf(server, email)).json('POST', `/invitations/${id}/accept`);
  }
}
