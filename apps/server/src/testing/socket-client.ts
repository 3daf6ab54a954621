import type { FromFilm, FromShot } from '@pegbar/model';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { WebSocket, type ClientOptions } from 'ws';

type Message = FromFilm | FromShot;
type OfType<Type> = Extract<Message, { type: Type }>;

/** A socket as a script would use it. With a token, it sends the hello. */
export async function openSocket(
  { address }: { address: string },
  path: string,
  token?: string,
  options?: ClientOptions,
) {
  const socket = new WebSocket(address.replace('http', 'ws') + path, options);
  const messages: Message[] = [];
  const taken = new Set<Message>();
  socket.on('message', (bytes: Buffer) => messages.push(JSON.parse(bytes.toString()) as Message));
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  const send = (message: object) => socket.send(JSON.stringify(message));
  if (token !== undefined) send({ type: 'hello', token });

  const all = <Type extends Message['type']>(type: Type) =>
    messages.filter((each): each is OfType<Type> => each.type === type);

  /** The first such message that no earlier call has given. */
  async function next<Type extends Message['type']>(type: Type, like: object = {}): Promise<OfType<Type>> {
    const fits = (message: object) =>
      Object.entries(like).every(([key, value]) => (message as Record<string, unknown>)[key] === value);
    for (;;) {
      const found = all(type).find((each) => !taken.has(each) && fits(each));
      if (found) {
        taken.add(found);
        return found;
      }
      const code = await Promise.race([once(socket, 'message'), closed]);
      if (typeof code === 'number') throw new Error(`The socket closed with ${code} before a ${type} came.`);
    }
  }

  return {
    socket,
    messages,
    /** The close code. */
    closed,
    send,
    all,
    next,
    /** Waits until the server has taken all that was sent. */
    async settle(): Promise<void> {
      send({ type: 'ping' });
      await next('pong');
    },
  };
}
