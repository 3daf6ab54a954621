import { SOCKET_CLOSED } from '@pegbar/model';
import type { Duplex } from 'node:stream';
import type { WebSocket } from 'ws';
import type { z } from 'zod';
import type { Clock } from '../../platform/clock.ts';
import { HttpProblem } from '../../platform/http/problem.ts';
import { messageAllowance } from './allowance.ts';
import { Outlet } from './outlet.ts';

const SERVER_ERROR = 1011;
const SWEEPS_FOR_HELLO = 2;
const SWEEPS_OF_SILENCE = 5;

interface ConnectionParts {
  readonly socket: WebSocket;
  readonly stream: Duplex;
  readonly clock: Clock;
  readonly onError: (error: unknown) => void;
}

/** One socket: it checks and limits what comes in, and finds out when the other end has died. */
export class Connection {
  readonly outlet: Outlet;
  /** A device that is not let in soon is closed. */
  isAdmitted = false;

  readonly #parts: ConnectionParts;
  readonly #cleanUps: (() => void)[] = [];
  #receive: (json: unknown) => void = () => undefined;
  #held: Buffer[] | undefined;
  #sweeps = 0;
  #heardAtSweep = 0;

  constructor(parts: ConnectionParts) {
    const { socket, stream, clock } = parts;
    this.#parts = parts;
    this.outlet = new Outlet(stream, () => this.isOpen);
    const isAllowed = messageAllowance(clock);
    const hear = (bytes: Buffer) => {
      this.#heardAtSweep = this.#sweeps;
      if (!isAllowed(bytes.length)) this.close(SOCKET_CLOSED.tooFast, 'Too many messages.');
      return this.isOpen;
    };
    socket.on('message', (bytes: Buffer) => hear(bytes) && this.#take(bytes));
    socket.on('pong', hear);
    // Answered here, so that a device which pings and never reads cannot pile up pongs.
    socket.on('ping', (bytes) => hear(bytes) && !this.outlet.isSlow && socket.pong(bytes));
    // Such as a message over the limit, for which `ws` has already begun to close.
    socket.on('error', () => this.#cleanUp());
    socket.on('close', () => this.#cleanUp());
  }

  get isOpen(): boolean {
    return this.#parts.socket.readyState === this.#parts.socket.OPEN;
  }

  /** From now on, a message must fit this schema. */
  expect<Message>(schema: z.ZodType<Message>, receive: (message: Message) => void): void {
    this.#receive = (json) => {
      const { data, success } = schema.safeParse(json);
      if (success) receive(data);
      else if (this.isAdmitted) this.close(SOCKET_CLOSED.badMessage, 'That message is not valid here.');
      else this.close(SOCKET_CLOSED.signedOut, 'Send a hello with your token first.');
    };
  }

  /** A script need not wait for the welcome: what it sends meanwhile is taken once the work is done. */
  holdMessagesDuring(work: Promise<void>): void {
    const held: Buffer[] = (this.#held = []);
    work.then(() => {
      this.#held = undefined;
      for (const bytes of held) if (this.isOpen) this.#take(bytes);
    }, this.fail);
  }

  /** Runs as soon as it starts to close, the last added first. */
  onClose(cleanUp: () => void): void {
    if (this.isOpen) this.#cleanUps.push(cleanUp);
    else cleanUp();
  }

  close(code: number, reason: string): void {
    this.#parts.socket.close(code, reason);
    this.#cleanUp();
  }

  readonly fail = (error: unknown): void => {
    if (!this.isOpen) return;
    if (error instanceof HttpProblem) {
      const code = error.body.status === 401 ? SOCKET_CLOSED.signedOut : SOCKET_CLOSED.gone;
      return this.close(code, error.message);
    }
    this.#parts.onError(error);
    this.close(SERVER_ERROR, 'Something went wrong on the server.');
  };

  sweep(): void {
    const { socket } = this.#parts;
    this.#sweeps++;
    if (!this.isOpen || this.#sweeps - this.#heardAtSweep >= SWEEPS_OF_SILENCE) socket.terminate();
    else if (this.isAdmitted) socket.ping();
    else if (this.#sweeps >= SWEEPS_FOR_HELLO) this.close(SOCKET_CLOSED.noHello, 'No hello came in time.');
  }

  #take(bytes: Buffer): void {
    if (this.#held) return void this.#held.push(bytes);
    let json: unknown;
    try {
      json = JSON.parse(bytes.toString());
    } catch {
      // No schema accepts it.
    }
    try {
      this.#receive(json);
    } catch (error) {
      this.fail(error);
    }
  }

  #cleanUp(): void {
    for (const cleanUp of this.#cleanUps.splice(0).reverse()) cleanUp();
  }
}
