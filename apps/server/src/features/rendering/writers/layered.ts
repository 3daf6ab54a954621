import { FormatError, type ShotDocument } from '@pegbar/formats';
import {
  copyOfLayers,
  emptyContent,
  exposureAt,
  findDrawing,
  newLayer,
  shotLength,
  type DrawingNode,
  type LayerNode,
  type SequenceNode,
} from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { ExportJob, Writer } from '../export-job.ts';
import { deliveredContent } from '../holds.ts';
import { threadEnv } from '../painting/painters.ts';
import { readLayers, unusable } from '../painting/thread-feed.ts';
import type { LayeredOutcome, LayeredWork } from './layered-thread.ts';

const LAYERED_THREAD = new URL('./layered-thread.ts', import.meta.url);

interface Subject {
  readonly document: ShotDocument;
  readonly layers: readonly LayerNode[];
}

/** A group that passes through and fades as a whole, which is how a sequence is drawn. */
function asGroup({ name, opacity, order }: SequenceNode, drawing: DrawingNode): LayerNode[] {
  const group = { ...newLayer({ id: randomUUID(), kind: 'group', name, opacity }), order };
  const layers = copyOfLayers(drawing.layers, randomUUID);
  return [group, ...layers.map((layer) => ({ ...layer, parentGroupId: layer.parentGroupId ?? group.id }))];
}

function firstFrame(job: ExportJob): Subject {
  const { document, first } = job.cuts[0]!;
  const content = deliveredContent(job, document.content);
  const shown = content.sequences.flatMap((sequence) => {
    const drawing = exposureAt(sequence, first, shotLength(content))?.drawing;
    return drawing && !drawing.hidden && !sequence.hidden ? [{ sequence, drawing }] : [];
  });
  if (shown.length === 1 && shown[0]!.sequence.opacity === 1)
    return { document, layers: shown[0]!.drawing.layers };
  return { document, layers: shown.flatMap(({ sequence, drawing }) => asGroup(sequence, drawing)) };
}

function subjectOf(job: ExportJob): Subject {
  const { drawingId } = job.request;
  for (const document of job.documents) {
    const found = drawingId && findDrawing(document.content, drawingId);
    if (found) return { document, layers: found.drawing.layers };
  }
  return firstFrame(job);
}

/** On a thread of its own, since packing a large drawing takes seconds, and cannot be done in slices. */
async function runOnThread(work: LayeredWork, signal: AbortSignal): Promise<LayeredOutcome> {
  // libvips must be loaded here first, or it is unloaded under its own threads when the worker ends.
  await import('sharp');
  signal.throwIfAborted();
  const worker = new Worker(LAYERED_THREAD, { workerData: work, env: threadEnv({ fonts: false }) });
  const stop = () => worker.postMessage('stop');
  signal.addEventListener('abort', stop);
  const answer = once(worker, 'message') as Promise<[LayeredOutcome]>;
  const [outcome] = await answer.finally(() => signal.removeEventListener('abort', stop));
  return outcome;
}

export function layeredWriter(format: LayeredWork['format']): Writer {
  return async (job, outPath) => {
    const { document, layers } = subjectOf(job);
    const count = job.track(1);
    const keys = new Set(layers.flatMap(({ bitmapKey }) => bitmapKey ?? []));
    const { files } = await readLayers(document, [...keys], job.scratch);
    const { name, width, height, fps, content } = document;
    const shot = { name, width, height, fps, content: emptyContent(content.filmId) };
    const outcome = await runOnThread({ format, shot, layers, files, outPath }, job.signal);
    if ('damagedKey' in outcome) throw unusable(document, outcome.damagedKey, 'is damaged');
    if ('refusal' in outcome) throw new FormatError(outcome.refusal);
    for (const loss of outcome.losses) job.lose(loss);
    count(1);
  };
}
