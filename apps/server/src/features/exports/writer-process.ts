import { on } from 'node:events';
import { inspect } from 'node:util';
import { EngineUnavailable } from '../../platform/errors.ts';
import { ffmpegAt } from '../../platform/ffmpeg.ts';
import { openDiskStore } from '../../platform/file-store.ts';
import { runOnlyWhenIdle } from '../../platform/priority.ts';
import { Painters } from '../rendering/painting/painters.ts';
import type { FilmSource, ShotSource } from './documents.ts';
import { foreseenFailure } from './failures.ts';
import type { FromWriter, WriterOrder } from './write-apart.ts';

// The other end of write-apart.ts. It is sent its order, the film and then each shot, and stops if the server leaves.

if (!process.connected) process.exit();
const stopping = new AbortController();
process.once('disconnect', () => stopping.abort());
// A terminal sends these to the server too, which decides.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});

const messages = on(process, 'message', { signal: stopping.signal });
const next = async <Message>() => ((await messages.next()).value as [Message])[0];
// With a callback, a server that has left is no error.
const tell = (message: FromWriter) => process.send!(message, () => {});

async function write(): Promise<FromWriter> {
  const order = await next<WriterOrder>();
  if (order.givesWay) runOnlyWhenIdle();
  const painters = new Painters({ fonts: order.request.burnIn });
  // The threads start while the rest of the code loads.
  if (order.paintsMany) painters.warmUp();
  try {
    const { writeResult } = await import('./write-result.ts');
    const film = await next<FilmSource>();
    const shots = new Map<string, ShotSource>();
    for (const { id } of film.shots) shots.set(id, await next());
    const files = order.s3
      ? (await import('../../platform/cluster/s3-store.ts')).s3Store(order.s3)
      : await openDiskStore(order.dataDir);
    const tools = { files, ffmpeg: ffmpegAt(order.ffmpeg), painters };
    let told = 0;
    const onProgress = (fraction: number) =>
      fraction - told >= 0.005 && tell({ progress: (told = fraction) });
    return {
      losses: await writeResult(order, { film, shots }, tools, { signal: stopping.signal, onProgress }),
    };
  } finally {
    await painters.close();
  }
}

tell(
  await write().catch((error: unknown) => ({
    failure: foreseenFailure(error),
    isOutage: error instanceof EngineUnavailable,
    log: inspect(error),
  })),
);
