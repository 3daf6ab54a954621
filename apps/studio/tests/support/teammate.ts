import { brushSchema, type Shot, type ShotContent, type ToShot } from '@pegbar/model';
import { createServerApi } from '@pegbar/sync';
import type { ServerProcess } from './server';

const BRUSH = brushSchema.parse({
  tipKey: 'round',
  width: 20,
  spacing: 0.1,
  rotation: 0,
  squash: 1,
  opacity: 1,
});

/** A script that joins Ada's one film, and opens a socket to its one shot. */
export async function joinAsTeammate(server: ServerProcess, email: string) {
  const apiOf = async (who: string) =>
    createServerApi({ address: server.url, token: await server.token(who), fetch });
  const [ada, api] = [await apiOf('ada@example.com'), await apiOf(email)];
  const [film] = await ada.json<{ id: string }[]>('GET', '/films');
  const invitation = await ada.json<{ id: string }>('POST', '/invitations', { filmId: film.id, email });
  await api.json('POST', `/invitations/${invitation.id}/accept`);
  const [shot] = await api.json<Shot[]>('GET', `/films/${film.id}/shots`);
  const path = `/shots/${shot.id}`;
  const content = await api.json<ShotContent>('GET', `${path}/content`);
  const drawing = content.sequences[0].drawings[0];
  const place = { drawingId: drawing.id, layerId: drawing.layers[0].id };

  const socket = new WebSocket(`${server.url.replace(/^http/, 'ws')}/ws${path}`);
  await new Promise((resolve) => socket.addEventListener('open', resolve));
  socket.send(JSON.stringify({ type: 'hello', token: api.token() }));
  const send = (message: ToShot) => socket.send(JSON.stringify(message));
  return {
    send,
    async openToTeam(): Promise<void> {
      await api.json('POST', `${path}/lock`, {});
      await api.json('PATCH', `${path}/lock`, { together: true });
    },
    /** A level line, whose pen stays down. */
    startStroke(fromX: number, toX: number, y: number): void {
      const style = { brush: BRUSH, color: { hex: '#1E1B20', alpha: 1 }, mode: 'paint', seed: 1 } as const;
      const samples = [fromX, toX, toX].flatMap((x, timeMs) => [x, y, 1, 0, 0, timeMs]);
      send({ type: 'claim', serial: 1, layers: [place] });
      send({ type: 'strokeBegin', strokeId: 0, ...place, style });
      send({ type: 'strokeSamples', strokeId: 0, from: 0, samples });
    },
    leave: () => socket.close(),
  };
}
