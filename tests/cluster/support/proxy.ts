import { once } from 'node:events';
import { createServer, request as send, type IncomingMessage, type ServerResponse } from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import { pipeline, type Duplex } from 'node:stream';

/** `lose answer` lets the request take effect, and then cuts the connection. */
export type Treatment = 'pass' | 'refuse' | 'cut' | 'lose answer';

const SLOW_DOWN = '<Error><Code>SlowDown</Code></Error>';

/** On loopback. Sends each request and each socket to the next port in turn, whether or not anything listens there. */
export async function startProxy(ports: readonly number[]) {
  let turn = 0;
  const nextPort = () => ports[turn++ % ports.length]!;
  const sockets = new Set<Duplex>();
  const rules = { treat: (_request: IncomingMessage): Treatment | Promise<Treatment> => 'pass' };

  async function forward(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const treatment = await rules.treat(request);
    const cut = () => void response.destroy();
    if (treatment === 'cut' || response.destroyed) return cut();
    if (treatment === 'refuse') return void response.writeHead(503).end(SLOW_DOWN);
    const { method, url: path, headers } = request;
    const onward = send(
      { host: '127.0.0.1', port: nextPort(), method, path, headers, agent: false },
      (answer) => {
        if (treatment === 'lose answer') return void answer.resume().on('end', cut);
        pipeline(answer, response.writeHead(answer.statusCode!, answer.headers), () => undefined);
      },
    );
    pipeline(request, onward.on('error', cut), () => undefined);
  }

  const server = createServer((request, response) => void forward(request, response));
  // An idle connection that is closed just as it is used again would be a fault that no test asked for.
  server.keepAliveTimeout = 0;
  server.on('connection', (socket) => sockets.add(socket.on('close', () => sockets.delete(socket))));
  server.on('upgrade', ({ url, headers }: IncomingMessage, socket: Duplex) => {
    const onward = connect(nextPort(), '127.0.0.1');
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${String(value)}\r\n`);
    onward.write(`GET ${url} HTTP/1.1\r\n${lines.join('')}\r\n`);
    pipeline(socket, onward, socket, () => [socket, onward].forEach((end) => end.destroy()));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    address: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    rules,
    close(): void {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
