import { descendantsOf, type DrawingNode, type LayerNode, type Step, type StepOf } from '@pegbar/model';
import { addLayer, deleteLayers } from '../layers/add-and-remove.ts';
import { moveLayers, nextSlot } from '../layers/reorder.ts';

/** What can be done to the layer of one name in many drawings. */
export type NamedLayerChange =
  | {
      readonly type: 'update';
      readonly set: Pick<StepOf<'updateLayer'>['set'], 'name' | 'visible' | 'opacity'>;
    }
  | { readonly type: 'move'; readonly direction: 'up' | 'down' }
  | { readonly type: 'delete' }
  /** A new layer above it, in each drawing that has none of the new name. */
  | { readonly type: 'add'; readonly name: string };

export interface NamedLayer {
  readonly name: string;
  /** As it is in the first drawing that has it. */
  readonly first: LayerNode;
  readonly drawingCount: number;
}

/** The topmost, if several share the name. */
export function layerNamed({ layers }: DrawingNode, name: string | undefined): LayerNode | undefined {
  return descendantsOf(layers, null)
    .reverse()
    .find((layer) => layer.name === name);
}

/** Every layer name in some drawings, top first. */
export function namedLayersIn(drawings: readonly DrawingNode[]): NamedLayer[] {
  const found = new Map<string, NamedLayer>();
  for (const { layers } of drawings) {
    const counted = new Set<string>();
    for (const layer of descendantsOf(layers, null).reverse()) {
      const { name } = layer;
      if (counted.has(name)) continue;
      counted.add(name);
      const { first = layer, drawingCount = 0 } = found.get(name) ?? {};
      found.set(name, { name, first, drawingCount: drawingCount + 1 });
    }
  }
  return [...found.values()];
}

export function stepsForNamed(
  drawing: DrawingNode,
  name: string | undefined,
  change: NamedLayerChange,
  newId: () => string,
): readonly Step[] {
  const layer = layerNamed(drawing, name);
  if (change.type === 'add') {
    if (layerNamed(drawing, change.name)) return [];
    const { steps } = addLayer(drawing, layer, newId());
    return steps.map((step) =>
      step.type === 'addLayer' ? { ...step, layer: { ...step.layer, name: change.name } } : step,
    );
  }
  if (!layer) return [];
  if (change.type === 'update')
    return [{ type: 'updateLayer', drawingId: drawing.id, layerId: layer.id, set: change.set }];
  if (change.type === 'delete') return deleteLayers(drawing, [layer.id]).steps;
  const slot = nextSlot(drawing.layers, [layer.id], change.direction);
  return slot ? moveLayers(drawing, [layer.id], slot).steps : [];
}
