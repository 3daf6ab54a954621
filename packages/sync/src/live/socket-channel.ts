import { SOCKET_CLOSED } from '@pegbar/model';
import type { Clock } from '../clock.ts';
import type { ServerApi } from '../server-api.ts';
import type { ChannelListener, Realtime, RealtimeChannel } from './realtime-channel.ts';

const FIRST_BACK_OFF_MS = 500;
const LONGEST_BACK_OFF_MS = 15_000;
/** A page cannot see the protocol's own pings, so after this much silence it sends one of its own. */
const QUIET_MS = 15_000;
const ANSWER_MS = 8_000;
/** Only a connection that lasted this long ends the back-off, or one that fails after each welcome would spin. */
const STEADY_MS = 5_000;

export interface SocketParts {
  readonly api: Pick<ServerApi, 'address' | 'token' | 'json'>;
  readonly clock: Clock;
  readonly random: () => number;
  readonly connect: (url: string) => WebSocket;
  /** Calls the listener when the network or the app comes back, until the returned function is called. */
  readonly onReconnect: (listener: () => void) => () => void;
}

class SocketChannel<Incoming extends { type: string }> implements RealtimeChannel<object> {
  readonly #parts: SocketParts;
  readonly #url: string;
  readonly #listener: ChannelListener<Incoming>;
  readonly #stopWaking: () => void;
  #socket: WebSocket | undefined;
  #welcomedAtMs: number | undefined;
  #hasHeard = false;
  #failures = 0;
  #timer: unknown;

  constructor(parts: SocketParts, path: string, listener: ChannelListener<Incoming>) {
    this.#parts = parts;
    this.#url = parts.api.address.replace(/^http/, 'ws') + path;
    this.#listener = listener;
    // A socket that looks open may have died while the app was away.
    this.#stopWaking = parts.onReconnect(() => (this.#isUp ? this.#probe() : this.#connect()));
    this.#connect();
  }

  send(message: object): void {
    if (this.#isUp) this.#socket?.send(JSON.stringify(message));
  }

  close(): void {
    this.#stopWaking();
    this.#hangUp();
  }

  get #isUp(): boolean {
    return this.#welcomedAtMs !== undefined;
  }

  #connect(): void {
    const { api, connect } = this.#parts;
    this.#hangUp();
    this.#awaitAnswer();
    let socket: WebSocket;
    try {
      socket = this.#socket = connect(this.#url);
    } catch {
      // A page's rules may forbid the socket. That counts as no answer.
      return;
    }
    const ifCurrent =
      <Event>(handle: (event: Event) => void) =>
      (event: Event) =>
        this.#socket === socket && handle(event);
    const hello = () => socket.send(JSON.stringify({ type: 'hello', token: api.token() }));
    socket.addEventListener('open', ifCurrent(hello));
    socket.addEventListener(
      'message',
      ifCurrent(({ data }: MessageEvent<string>) => this.#receive(JSON.parse(data) as Incoming)),
    );
    socket.addEventListener(
      'close',
      ifCurrent(({ code }: CloseEvent) => this.#lose(code)),
    );
  }

  #receive(message: Incoming): void {
    this.#hasHeard = true;
    if (message.type === 'welcome') this.#welcomedAtMs ??= this.#parts.clock.now();
    this.#listener.onMessage(message);
  }

  #probe(): void {
    this.send({ type: 'ping' });
    this.#awaitAnswer();
  }

  #awaitAnswer(): void {
    this.#unlessHeardWithin(ANSWER_MS, () => this.#lose());
  }

  #unlessHeardWithin(ms: number, onSilence: () => void): void {
    this.#hasHeard = false;
    this.#after(ms, () =>
      this.#hasHeard ? this.#unlessHeardWithin(QUIET_MS, () => this.#probe()) : onSilence(),
    );
  }

  #lose(code?: number): void {
    const { api, clock, random } = this.#parts;
    if (clock.now() - (this.#welcomedAtMs ?? Infinity) >= STEADY_MS) this.#failures = 0;
    this.#hangUp();
    const isGone = code === SOCKET_CLOSED.gone;
    // A request renews the token, or ends the sign-in if that is over.
    if (code === SOCKET_CLOSED.signedOut) api.json('GET', '/me').catch(() => undefined);
    const backOffMs = Math.min(FIRST_BACK_OFF_MS * 2 ** this.#failures++, LONGEST_BACK_OFF_MS);
    // Spread out, so that a studio's devices do not all come back to a restarted server at once.
    if (!isGone) this.#after(backOffMs * (0.5 + random() / 2), () => this.#connect());
    this.#listener.onDown(isGone);
  }

  #after(ms: number, run: () => void): void {
    this.#parts.clock.clearTimeout(this.#timer);
    this.#timer = this.#parts.clock.setTimeout(run, ms);
  }

  #hangUp(): void {
    const socket = this.#socket;
    this.#parts.clock.clearTimeout(this.#timer);
    this.#socket = this.#welcomedAtMs = undefined;
    socket?.close();
  }
}

export function socketRealtime(parts: SocketParts): Realtime {
  return {
    film: (id, listener) => new SocketChannel(parts, `/ws/films/${encodeURIComponent(id)}`, listener),
    shot: (id, listener) => new SocketChannel(parts, `/ws/shots/${encodeURIComponent(id)}`, listener),
    inbox: (id, listener) => new SocketChannel(parts, `/ws/users/${encodeURIComponent(id)}`, listener),
  };
}
