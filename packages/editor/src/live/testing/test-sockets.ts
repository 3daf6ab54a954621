import { onTestFinished } from 'vitest';

/** A device's real sockets, with a cable that a test can pull. */
export function testSockets() {
  const opened: WebSocket[] = [];
  const listeners = new Set<() => void>();
  const received: string[] = [];
  let isCut = false;
  const closeAll = () => opened.splice(0).forEach((socket) => socket.close());
  onTestFinished(closeAll);

  return {
    /** Each message that has come. */
    received,
    send: (message: object) => opened.at(-1)?.send(JSON.stringify(message)),
    connect(this: void, url: string): WebSocket {
      if (isCut) throw new TypeError('There is no network.');
      const socket = new WebSocket(url);
      socket.addEventListener('message', ({ data }: MessageEvent<string>) => received.push(data));
      opened.push(socket);
      return socket;
    },
    onReconnect(this: void, listener: () => void): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    cut(): void {
      isCut = true;
      closeAll();
    },
    /** As when the system says that the network is back. */
    mend(): void {
      isCut = false;
      for (const listener of listeners) listener();
    },
  };
}
