import { on } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { parentPort, workerData } from 'node:worker_threads';
import { lowerPriorityOfThread } from '../../../platform/priority.ts';
import { paint } from './easel.ts';
import type { PaintJob } from './picture.ts';

// Loads none of the model, whose schemas would take longer to build than a second of film takes to draw.

/** Native objects outlive all but a full collection, which V8 would put off until each thread held 100 MB of them. */
const PICTURES_BETWEEN_COLLECTIONS = 32;

function collectGarbage(): void {
  setFlagsFromString('--expose-gc');
  runInNewContext('gc()');
}

const { background, stopped } = workerData as { background: boolean; stopped: Int32Array };

let painted = 0;
if (background) lowerPriorityOfThread();
for await (const [job] of on(parentPort!, 'message') as AsyncIterable<[PaintJob | 'stop']>) {
  if (job === 'stop' || Atomics.load(stopped, 0)) break;
  const outcome = await paint(job);
  // A small buffer is a slice of Node's pool, which cannot be handed over.
  const ownsBuffer = 'bytes' in outcome && outcome.bytes.length === outcome.bytes.buffer.byteLength;
  parentPort!.postMessage(outcome, ownsBuffer ? [outcome.bytes.buffer as ArrayBuffer] : []);
  if (++painted % PICTURES_BETWEEN_COLLECTIONS === 0) collectGarbage();
  // Finalizers free native memory, and run only between turns of the event loop.
  await setImmediate();
}
