import { on } from 'node:events';
import { parentPort, workerData } from 'node:worker_threads';
import { Easel } from './easel.ts';
import type { PaintJob } from './picture.ts';

// Loads none of the model, whose schemas would take longer to build than a second of film takes to draw.

const { stopped } = workerData as { stopped: Int32Array };

const easel = new Easel();
for await (const [job] of on(parentPort!, 'message') as AsyncIterable<[PaintJob | 'stop']>) {
  if (job === 'stop' || Atomics.load(stopped, 0)) break;
  const outcome = await easel.paint(job);
  // A small buffer is a slice of Node's pool, which cannot be handed over.
  const ownsBuffer = 'bytes' in outcome && outcome.bytes.length === outcome.bytes.buffer.byteLength;
  parentPort!.postMessage(outcome, ownsBuffer ? [outcome.bytes.buffer as ArrayBuffer] : []);
}
