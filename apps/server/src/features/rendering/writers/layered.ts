import type { ShotDocument } from '@pegbar/formats';
import {
  copyOfLayers,
  exposureAt,
  findDrawing,
  newLayer,
  shotLength,
  type DrawingNode,
  type LayerNode,
  type SequenceNode,
} from '@pegbar/model';
import type { DrawStep, Size } from '@pegbar/render';
import { randomUUID } from 'node:crypto';
import type { ExportJob, Writer } from '../export-job.ts';
import { deliveredContent } from '../holds.ts';
import { paintOne } from '../painting/paint-in-order.ts';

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

export function layeredWriter(format: 'psd' | 'ora'): Writer {
  return async (job, outPath) => {
    const { document, layers } = subjectOf(job);
    const write =
      format === 'psd'
        ? (await import('@pegbar/formats/psd')).writePsd
        : (await import('@pegbar/formats/openraster')).writeOpenRaster;
    const flatten = (steps: readonly DrawStep[], { width, height }: Size) =>
      paintOne(
        { document, picture: { steps, size: { width, height }, transparent: true, encoding: 'rgba' } },
        job,
      );
    const count = job.track(1);
    for (const loss of await write(document, { layers }, { flatten, outPath, signal: job.signal }))
      job.lose(loss);
    count(1);
  };
}
