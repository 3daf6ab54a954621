import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { asking, type Attempt, type Scene } from './trial.ts';

const ZEROS = Buffer.alloc(2 ** 20);

interface LargeFile {
  readonly start: Buffer;
  /** Zeros follow its start up to this length. */
  readonly bytes: number;
  /** Given, it is sent in a form. */
  readonly name?: string;
}

/** Posts a file that is never in memory, and stops sending once the server has answered. */
export function sendLarge(
  { server, admin }: Scene,
  path: string,
  { start, bytes, name }: LargeFile,
): Attempt {
  const [head, tail, type] = name
    ? [
        `--b\r\ncontent-disposition: form-data; name="file"; filename="${name}"\r\n\r\n`,
        '\r\n--b--\r\n',
        'multipart/form-data; boundary=b',
      ]
    : ['', '', 'application/octet-stream'];
  function* body() {
    yield Buffer.concat([Buffer.from(head), start]);
    for (let left = bytes - start.length; left > 0; left -= ZEROS.length) yield ZEROS.subarray(0, left);
    yield Buffer.from(tail);
  }
  const headers = {
    authorization: `Bearer ${admin.token}`,
    'content-type': type,
    'content-length': head.length + bytes + tail.length,
  };
  return asking(async () => {
    const sending = request(server.address + path, { method: 'POST', headers });
    Readable.from(body()).pipe(sending);
    const [answer] = (await once(sending, 'response')) as [IncomingMessage];
    // A refusal may close the connection under the rest of the file.
    sending.on('error', () => undefined);
    const words = await text(answer);
    sending.destroy();
    return new Response(words, { status: answer.statusCode! });
  });
}
