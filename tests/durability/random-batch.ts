import {
  applyOp,
  formatBitmapKey,
  IDENTITY,
  newDrawing,
  newLayer,
  NO_PICTURE,
  pictureOf,
  Refusal,
  type Op,
  type ShotContent,
} from '@pegbar/model';
import type { Random } from '@pegbar/model/testing';
import { makePng } from '../../apps/server/src/testing/png.ts';

const MOST_DRAWINGS = 8;

/** Up to 64 KB that do not compress, so that a kill can land in the middle of one. */
export function randomPng(random: Random): Buffer {
  const side = random.chance(0.2) ? 128 : random.integer(2, 24);
  const rowBytes = 1 + side * 4;
  const rows = Buffer.alloc(side * rowBytes).map((_, i) => (i % rowBytes ? random.integer(0, 255) : 0));
  return makePng({ width: side, height: side, rows: Buffer.from(rows) });
}

/** Each of these leaves a trace if it is applied a second time, or after a later one. */
function randomOp(random: Random, content: ShotContent, uploads: Map<string, Buffer>): Op {
  const sequence = content.sequences[0]!;
  const drawing = random.pick(sequence.drawings)!;
  const layer = drawing.layers[0]!;
  const newPicture = (layerId: string) => {
    const revision = random.integer(1, 2 ** 30);
    const bitmapKey = formatBitmapKey({ filmId: content.filmId, layerId, revision });
    uploads.set(bitmapKey, randomPng(random));
    return { bitmapKey, transform: IDENTITY };
  };

  if (random.chance(0.2)) {
    return { type: 'setHold', drawingId: drawing.id, holdFrames: (drawing.holdFrames % 240) + 1 };
  }
  if (random.chance(0.5)) {
    const [saw, picture] = [pictureOf(layer), newPicture(layer.id)];
    return { type: 'setBitmap', drawingId: drawing.id, layerId: layer.id, saw, picture };
  }
  if (sequence.drawings.length >= MOST_DRAWINGS) {
    const saw = layer.bitmapKey === null ? {} : { [layer.id]: pictureOf(layer) };
    return { type: 'deleteDrawing', drawingId: drawing.id, saw };
  }
  const id = random.id();
  const line = newLayer({ id, name: 'Line', ...(random.chance(0.5) ? newPicture(id) : NO_PICTURE) });
  const added = newDrawing({ id: random.id() }, [line]);
  return { type: 'addDrawing', sequenceId: sequence.id, place: { after: drawing.id }, drawing: added };
}

/** A few ops, the files that they name, and the content that they lead to. */
export function randomBatch(random: Random, before: ShotContent) {
  const uploads = new Map<string, Buffer>();
  let content = before;
  const ops = random.list(1, 4, () => {
    const op = randomOp(random, content, uploads);
    const outcome = applyOp(content, op);
    if (outcome instanceof Refusal) throw outcome;
    ({ content } = outcome);
    return op;
  });
  return { ops, uploads, content };
}
