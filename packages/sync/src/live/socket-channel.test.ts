import { SOCKET_CLOSED } from '@pegbar/model';
import { expect, test, vi } from 'vitest';
import { manualClock } from '../testing/index.ts';
import { followFilm, type FilmFollower } from './follow-film.ts';
import { socketRealtime, type SocketParts } from './socket-channel.ts';

/** A socket that the test plays the server of, since these are the cases where a real one says nothing. */
class ScriptedSocket extends EventTarget {
  readonly sent: unknown[] = [];
  send(text: string): void {
    this.sent.push(JSON.parse(text));
  }
  close(): void {}
  emit(type: string, fields: object = {}): void {
    this.dispatchEvent(Object.assign(new Event(type), fields));
  }
  say(message: object): void {
    this.emit('message', { data: JSON.stringify(message) });
  }
}

function followedFilm() {
  const clock = manualClock();
  const sockets: ScriptedSocket[] = [];
  const api = {
    address: 'https://studio.example',
    token: vi.fn<() => string>(() => 'first'),
    json: vi.fn<() => Promise<never>>().mockRejectedValue(new Error('Signed out.')),
  };
  const follower = {
    refetch: vi.fn<FilmFollower['refetch']>(),
    reviseShots: vi.fn<FilmFollower['reviseShots']>(),
    showPeople: vi.fn<FilmFollower['showPeople']>(),
  };
  const connect = vi.fn<SocketParts['connect']>(
    () => sockets[sockets.push(new ScriptedSocket()) - 1] as unknown as WebSocket,
  );
  const onReconnect = vi.fn<SocketParts['connect']>((_listener: () => void) => () => undefined);
  const realtime = socketRealtime({ api, clock, random: () => 1, connect, onReconnect });
  const stop = followFilm({ realtime, clock }, 'f', follower);
  const last = () => sockets.at(-1)!;
  return { clock, sockets, api, follower, connect, last, stop, wake: onReconnect.mock.calls[0]![0] };
}

test('it backs off, tries at once when the network is back, and stops when closed', () => {
  const { clock, sockets, connect, last, wake, stop } = followedFilm();
  expect(connect).toHaveBeenCalledWith('wss://studio.example/ws/films/f');
  for (const waitMs of [500, 1_000, 2_000, 4_000, 8_000, 15_000, 15_000]) {
    const tries = sockets.length;
    last().emit('close', { code: 1006 });
    clock.advance(waitMs - 1);
    expect(sockets).toHaveLength(tries);
    clock.advance(1);
    expect(sockets).toHaveLength(tries + 1);
  }
  last().emit('close', { code: 1006 });
  wake();
  stop();
  clock.advance(100_000);
  expect(sockets).toHaveLength(9);
});

test('a socket that has gone silent is found out, and its people are hidden', () => {
  const { clock, sockets, follower, last } = followedFilm();
  last().say({ type: 'welcome' });
  last().say({ type: 'presence', peerId: 'p', userId: 'u', name: 'Ana', shotId: 's' });
  clock.advance(23_000);
  expect(last().sent).toEqual([{ type: 'ping' }]);
  expect(follower.showPeople.mock.lastCall![0]).toHaveLength(1);
  clock.advance(8_500);
  expect(follower.showPeople).toHaveBeenLastCalledWith([]);
  expect(sockets).toHaveLength(2);
});

test('after an expired token it comes back with the renewed one, but not to a film that is gone', () => {
  const { clock, sockets, api, last } = followedFilm();
  last().emit('close', { code: SOCKET_CLOSED.signedOut });
  expect(api.json).toHaveBeenCalledWith('GET', '/me');
  api.token.mockReturnValue('second');
  clock.advance(500);
  last().emit('open');
  expect(last().sent).toEqual([{ type: 'hello', token: 'second' }]);
  last().emit('close', { code: SOCKET_CLOSED.gone });
  clock.advance(100_000);
  expect(sockets).toHaveLength(2);
});

test("a busy film's changes are gathered: the first at once, and the last never lost", () => {
  const { clock, follower, last } = followedFilm();
  for (let revision = 1; revision <= 100; revision++) {
    last().say({ type: 'shot', shot: { id: 's', revision } });
    last().say({ type: 'changed', part: 'team' });
    clock.advance(10);
  }
  clock.advance(3_000);
  expect(follower.reviseShots.mock.calls.map(([shots]) => shots.get('s')!.revision)).toEqual([1, 100]);
  expect(follower.refetch.mock.calls).toEqual(Array.from({ length: 3 }, () => [new Set(['team'])]));
});
