import { toFilmSchema, type FromInbox } from '@pegbar/model';
import { frameOf } from '../live/outlet.ts';
import { PONG, type Visit } from '../live/visit.ts';
import { inboxTopic } from './notify.ts';

const WELCOME = JSON.stringify({ type: 'welcome' } satisfies FromInbox);
const CHANGED = frameOf(JSON.stringify({ type: 'inbox' } satisfies FromInbox));

/** `/ws/users/{id}`: says when that person's inbox has changed. */
export function enterInbox({ services, connection, id }: Visit): void {
  const { outlet } = connection;
  connection.onClose(services.bus.subscribe(inboxTopic(id), () => outlet.write(CHANGED)));
  outlet.start(() => [WELCOME]);
  connection.expect(toFilmSchema, () => outlet.write(PONG));
}
