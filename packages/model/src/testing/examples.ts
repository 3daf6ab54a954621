import { v5 as uuidFromName } from 'uuid';
import { emptyContent, findDrawing, findLayer, type LayerNode, type ShotContent } from '../content.ts';
import { childrenOf } from '../layer-tree.ts';
import { newDrawing, newLayer, newSequence } from '../new-records.ts';
import { applyOp } from '../ops/apply-op.ts';
import type { NewDrawing, NewSequence, Op } from '../ops/op.ts';
import { Refusal } from '../ops/refusal.ts';
import { formatBitmapKey, type Picture } from '../picture.ts';
import type { LayerFields } from '../records/shot.ts';

// Small shots for example tests, whose records go by names instead of ids.

const namesById = new Map<string, string>();

export function id(name: string): string {
  const made = uuidFromName(name, uuidFromName.URL);
  namesById.set(made, name);
  return made;
}

export function names(records: readonly { id: string; name?: string }[]): (string | undefined)[] {
  return records.map((record) => namesById.get(record.id) ?? record.name);
}

export function picture(revision: number, x = 0): Picture {
  const bitmapKey = formatBitmapKey({ filmId: id('film'), layerId: id('any layer'), revision });
  return { bitmapKey, transform: [1, 0, 0, 1, x, 0] };
}

export function layer(name: string, fields: Partial<LayerFields> = {}): LayerFields {
  return newLayer({ id: id(name), name, ...fields });
}

export function drawing(
  name: string,
  layers: LayerFields[] = [],
  fields: Partial<NewDrawing> = {},
): NewDrawing {
  return newDrawing({ id: id(name), ...fields }, layers);
}

export function sequence(
  name: string,
  drawings: NewDrawing[] = [],
  fields: Partial<NewSequence> = {},
): NewSequence {
  return newSequence({ id: id(name), name, ...fields }, drawings);
}

/** Throws if an op is refused. */
export function applied(content: ShotContent, ...ops: Op[]): ShotContent {
  return ops.reduce((current, op) => {
    const outcome = applyOp(current, op);
    if (outcome instanceof Refusal) throw outcome;
    return outcome.content;
  }, content);
}

/** "reason: message", or undefined if the op applies. */
export function refusalOf(content: ShotContent, op: Op): string | undefined {
  const outcome = applyOp(content, op);
  return outcome instanceof Refusal ? `${outcome.reason}: ${outcome.message}` : undefined;
}

export function shot(...sequences: NewSequence[]): ShotContent {
  const ops = sequences.map((each, i): Op => ({
    type: 'addSequence',
    place: { after: sequences[i - 1]?.id ?? null },
    sequence: each,
  }));
  return applied(emptyContent(id('film')), ...ops);
}

/** A shot whose only drawing, "drawing" in the sequence "sequence", has these layers. */
export function shotOfLayers(...layers: LayerFields[]): ShotContent {
  return shot(sequence('sequence', [drawing('drawing', layers)]));
}

export function at(layerName: string): { drawingId: string; layerId: string } {
  return { drawingId: id('drawing'), layerId: id(layerName) };
}

export function layerIn(content: ShotContent, name: string): LayerNode | undefined {
  return findLayer(findDrawing(content, id('drawing'))!.drawing, id(name));
}

/** The layers of "drawing", bottom first: "paper, group(line, colour)". */
export function outline(content: ShotContent, groupId: string | null = null): string {
  const level = childrenOf(findDrawing(content, id('drawing'))!.drawing.layers, groupId);
  return level
    .map((each) => `${names([each])[0]}${each.kind === 'group' ? `(${outline(content, each.id)})` : ''}`)
    .join(', ');
}
