import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { ReadOptions } from '../features/reading/read-options.ts';
import { ffmpegAt } from '../platform/ffmpeg.ts';

/** What a command needs to read files on this machine. The scratch folder goes when `work` ends. */
export async function withLocalReading(
  signal: AbortSignal,
  work: (options: ReadOptions) => Promise<void>,
): Promise<void> {
  const scratch = await mkdtemp(join(tmpdir(), 'pegbar-reading-'));
  try {
    await work({ scratch, signal, ffmpeg: ffmpegAt(process.env.PEGBAR_FFMPEG || 'ffmpeg') });
  } finally {
    await rm(scratch, { recursive: true, force: true, maxRetries: 3 });
  }
}
