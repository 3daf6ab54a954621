import { toFilmSchema, type FromFilm } from '@pegbar/model';
import { filmTopic } from './topics.ts';
import { PONG, type Visit } from './visit.ts';

const WELCOME = JSON.stringify({ type: 'welcome' } satisfies FromFilm);

/** `/ws/films/{id}`: which of the film's lists have changed, and who is in which shot. */
export async function enterFilm({ services, connection, id, peerId, roomOf }: Visit): Promise<void> {
  const { outlet } = connection;
  const room = roomOf(filmTopic(id));
  connection.onClose(room.addViewer({ peerId, outlet }));
  await services.bus.settle();
  if (!connection.isOpen) return;
  outlet.start(() => [WELCOME, ...room.presences]);
  connection.expect(toFilmSchema, () => outlet.write(PONG));
}
