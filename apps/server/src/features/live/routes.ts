import { helloSchema, SOCKET_MESSAGE_BYTES } from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer } from 'ws';
import { GAP_TOPIC } from '../../platform/bus.ts';
import type { Routes } from '../../platform/http/create-http-app.ts';
import type { Services } from '../../services.ts';
import { enterInbox } from '../inbox/inbox-socket.ts';
import { admitSocket } from './admission.ts';
import { CatchUp } from './catch-up.ts';
import { Connection } from './connection.ts';
import { enterFilm } from './film-socket.ts';
import { Rooms } from './rooms.ts';
import { enterShot } from './shot-socket.ts';

export const SOCKET_SWEEP = 'socket sweep';
const SWEEP_MS = 5_000;
const GOING_AWAY = 1001;
const SERVICE_RESTART = 1012;
export const CATCH_UP = 'catch sockets up';

const ENTER = { film: enterFilm, shot: enterShot, user: enterInbox };
const SOCKET_PATH = new RegExp(`^/ws/(${Object.keys(ENTER).join('|')})s/([^/?]+)(?:\\?|$)`);
export const SOCKET_ROUTES = Object.keys(ENTER).map((of) => `/ws/${of}s/{id}`);

/** The sockets. Anyone may connect, but hears nothing until a member's token has come in a hello. */
export function liveRoutes(app: Routes, services: Services): void {
  const { database, bus, chores, clock } = services;
  const server = new WebSocketServer({ noServer: true, maxPayload: SOCKET_MESSAGE_BYTES, autoPong: false });
  const rooms = new Rooms(bus);
  const catchUp = new CatchUp();
  const connections = new Set<Connection>();
  const onError = (err: unknown) => app.log.error({ err }, 'A socket failed.');

  async function letIn(connection: Connection, token: string, of: keyof typeof ENTER, id: string) {
    const admission = await admitSocket(services, connection, { token, of, id });
    if (!connection.isOpen) return;
    connection.isAdmitted = true;
    const roomOf = (topic: string) => {
      const { room, release } = rooms.hold(topic);
      connection.onClose(release);
      return room;
    };
    await ENTER[of]({ services, connection, admission, id, peerId: randomUUID(), roomOf, catchUp });
  }

  function upgrade(request: IncomingMessage, stream: Duplex, head: Buffer): void {
    const [, of, id] = SOCKET_PATH.exec(request.url ?? '') ?? [];
    if (!id || (of !== 'film' && of !== 'shot' && of !== 'user')) return void stream.destroy();
    server.handleUpgrade(request, stream, head, (socket) => {
      const connection = new Connection({ socket, stream, clock, onError });
      connections.add(connection);
      socket.on('close', () => connections.delete(connection));
      connection.expect(helloSchema, ({ token }) =>
        connection.holdMessagesDuring(letIn(connection, token, of, id)),
      );
    });
  }

  app.server.on('upgrade', upgrade);
  // Some HTTP clients offer to upgrade every request, to HTTP/2. Those must still reach their routes.
  Object.assign(app.server, {
    shouldUpgradeCallback: ({ url = '' }: IncomingMessage) => SOCKET_PATH.test(url),
  });

  chores.add(SOCKET_SWEEP, SWEEP_MS, () => {
    for (const connection of connections) connection.sweep();
    rooms.sweep();
    return Promise.resolve();
  });

  chores.add(CATCH_UP, SWEEP_MS, () => catchUp.sweep(database));

  // A device that connects again reads all that it may have missed.
  const stopListening = bus.subscribe(GAP_TOPIC, () => {
    for (const connection of connections) connection.close(SERVICE_RESTART, 'Messages may have been lost.');
  });

  app.addHook('preClose', (done) => {
    stopListening();
    server.close();
    for (const connection of connections) connection.close(GOING_AWAY, 'The server is stopping.');
    // Without waiting for their answers, which a dead device would never send.
    for (const socket of server.clients) socket.terminate();
    done();
  });
}
