import {
  SOCKET_CLOSED,
  toShotSchema,
  type HeldLock,
  type PlaceInShot,
  type ShotWelcome,
  type ToShot,
} from '@pegbar/model';
import { z } from 'zod';
import { timestamp } from '../../platform/clock.ts';
import { followClaims } from '../claims/socket-claims.ts';
import { currentLock } from '../locks/lock-rows.ts';
import { requireShot } from '../shots/shot-rows.ts';
import { frameOf } from './outlet.ts';
import { filmTopic, shotTopic, type RoomMessage } from './topics.ts';
import { PONG, type Visit } from './visit.ts';

let compiled: typeof toShotSchema | undefined;
/** Each artist sends sixty messages a second, so their check is compiled, once someone has come. */
const compiledToShot = () => (compiled ??= z.compile(toShotSchema));

/** `/ws/shots/{id}`: saved changes, the lock, presence, and strokes as they are drawn. */
export async function enterShot(visit: Visit): Promise<void> {
  const { services, connection, admission, id, peerId, roomOf, catchUp } = visit;
  const { database, bus, installation, clock } = services;
  const { outlet } = connection;
  const room = roomOf(shotTopic(id));
  let revision = 0;
  let lock: HeldLock | null | undefined;
  let place: PlaceInShot = { frame: 1 };

  function hear(message: RoomMessage): void {
    if (message.type === 'lock') ({ lock } = message);
    if (message.type === 'update') revision = Math.max(revision, message.shot.revision);
    if (message.type === 'revised') revision = Math.max(revision, message.revision);
    if (message.type === 'deleted') connection.close(SOCKET_CLOSED.gone, 'The shot was deleted.');
  }

  // Listening starts before reading, so nothing falls between the two, and what was heard is the newer.
  connection.onClose(room.addViewer({ peerId, outlet, hear }));
  await bus.settle();
  const stored = await database.read(async (db) => ({
    shot: await requireShot(db, id),
    lock: await currentLock(db, id, timestamp(clock())),
  }));
  if (!connection.isOpen) return;
  revision = Math.max(revision, stored.shot.revision);
  if (lock === undefined) ({ lock } = stored);

  const film = roomOf(filmTopic(stored.shot.filmId));
  const peer = () => ({ peerId, userId: admission.user.id, name: admission.user.displayName });
  const appearInShot = () => room.appear({ ...place, type: 'presence', ...peer() });
  function appear(): void {
    appearInShot();
    film.appear({ type: 'presence', ...peer(), shotId: id });
  }

  const claim = followClaims(visit);

  function receive(message: ToShot): void {
    switch (message.type) {
      case 'ping':
        return outlet.write(PONG);
      case 'presence':
        place = message;
        return appearInShot();
      case 'claim':
        return claim(message);
      default:
        // Not an offence: the lock may have changed hands while the message was on its way.
        if (lock && !lock.together && lock.userId !== admission.user.id) return;
        room.publish({ ...message, peerId });
    }
  }

  function onStored(storedRevision: number): void {
    if (storedRevision <= revision) return;
    revision = storedRevision;
    outlet.write(frameOf(JSON.stringify({ type: 'revised', revision } satisfies RoomMessage)));
  }
  connection.onClose(catchUp.add({ shotId: id, onStored }));

  outlet.start(() => {
    const { epoch } = installation;
    const welcome: ShotWelcome = { type: 'welcome', ...peer(), revision, epoch, lock: lock ?? null };
    return [JSON.stringify(welcome), ...room.presences];
  });
  connection.onClose(() => [room, film].forEach((each) => each.vanish(peerId)));
  admission.onRenamed = appear;
  appear();
  connection.expect(compiledToShot(), receive);
}
