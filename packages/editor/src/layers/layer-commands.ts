import { ancestorsOf, findLayer, type DrawingNode, type LayerNode, type StepOf } from '@pegbar/model';
import { bitmapKeysIn } from '@pegbar/render';
import { createStore } from 'zustand/vanilla';
import type { Editing } from '../editing/editing.ts';
import type { PreviewHandle } from '../editing/previews.ts';
import { addLayer, deleteLayers, duplicateLayers } from './add-and-remove.ts';
import { groupLayers, ungroup, ungroupWarning } from './grouping.ts';
import { editLayers, type Ask, type LayerOutcome } from './layer-edit.ts';
import { makeMask, stepsToReveal } from './mask.ts';
import { planMerge } from './merge-plan.ts';
import { mergeWarning } from './merge-warning.ts';
import { mergeLayers } from './merge.ts';
import { moveLayers, nextSlot, type LayerSlot } from './reorder.ts';
import { hasArtworkBelow } from './same-picture.ts';

type Settings = StepOf<'updateLayer'>['set'];

function updateLayer({ id: drawingId }: DrawingNode, layer: LayerNode, set: Settings): LayerOutcome {
  const changes = Object.entries(set).some(([field, value]) => layer[field as keyof Settings] !== value);
  return changes ? { steps: [{ type: 'updateLayer', drawingId, layerId: layer.id, set }] } : undefined;
}

/** Each command is one undo step, on the drawing that is current when it is given. */
export function layerCommands(editing: Editing) {
  const { cursor, previews, queue, newId } = editing;
  const state = createStore<{ collapsedIds: ReadonlySet<string> }>(() => ({ collapsedIds: new Set() }));
  let fading: { readonly from: number; readonly preview: PreviewHandle } | undefined;

  const selectedIds = () => cursor.current.selectedLayers.map(({ id }) => id);

  function edit(make: (drawing: DrawingNode) => LayerOutcome, needs?: (drawing: DrawingNode) => string[]) {
    const { drawing } = cursor.current;
    if (drawing) editLayers(editing, drawing.id, make, needs);
  }

  /** Runs only if the layer is still there. */
  function onLayer<Result>(layerId: string, use: (drawing: DrawingNode, layer: LayerNode) => Result) {
    return (drawing: DrawingNode) => {
      const layer = findLayer(drawing, layerId);
      return layer && use(drawing, layer);
    };
  }

  /** Makes the edit at once if there is no warning, and otherwise only when `ask` says so. */
  function editOrAsk(
    ask: Ask,
    warningFor: (drawing: DrawingNode, hasBackdrop: boolean) => string | undefined,
    make: (drawing: DrawingNode) => LayerOutcome,
    needs?: (drawing: DrawingNode) => string[],
  ): void {
    edit((drawing) => {
      const warning = warningFor(drawing, hasArtworkBelow(previews.content, drawing.id));
      if (warning === undefined) return make(drawing);
      ask(warning, () => editLayers(editing, drawing.id, make, needs));
      return undefined;
    }, needs);
  }

  function setCollapsed(groupIds: readonly string[], collapsed: boolean): void {
    const others = [...state.getState().collapsedIds].filter((id) => !groupIds.includes(id));
    state.setState({ collapsedIds: new Set(collapsed ? [...others, ...groupIds] : others) });
  }

  function revealCurrent(): void {
    queue.add(() => {
      const { drawing, layer } = cursor.current;
      if (drawing && layer)
        setCollapsed(
          ancestorsOf(drawing.layers, layer).map(({ id }) => id),
          false,
        );
    });
  }

  function update(layerId: string, set: Settings): void {
    edit(onLayer(layerId, (drawing, layer) => updateLayer(drawing, layer, set)));
  }

  /** Stays on show until the edits before it are made. */
  function endOpacityPreview(): void {
    const ended = fading;
    fading = undefined;
    if (ended) queue.add(() => ended.preview.remove());
  }

  return {
    /** Which groups the list shows closed. It is not part of the shot. */
    state,
    setCollapsed: (groupId: string, collapsed: boolean) => setCollapsed([groupId], collapsed),

    add(): void {
      edit((drawing) => addLayer(drawing, findLayer(drawing, cursor.current.layer?.id ?? ''), newId()));
      revealCurrent();
    },
    duplicate: (ids: readonly string[]) => edit((drawing) => duplicateLayers(drawing, ids, newId)),
    delete: (ids: readonly string[]) =>
      edit((drawing) => deleteLayers(drawing, ids, cursor.current.layer?.id)),

    update: (layerId: string, set: Omit<Settings, 'maskOf'>) => update(layerId, set),

    /** Shows an opacity while a slider is dragged. `setOpacity` or `endOpacityPreview` ends that. */
    previewOpacity(layerId: string, opacity: number): void {
      const { drawing } = cursor.current;
      const layer = drawing && findLayer(drawing, layerId);
      if (!layer) return;
      if (opacity === (fading?.from ?? layer.opacity)) return endOpacityPreview();
      fading ??= { from: layer.opacity, preview: previews.show({}) };
      fading.preview.update({
        op: { type: 'updateLayer', drawingId: drawing.id, layerId, set: { opacity } },
      });
    },
    endOpacityPreview,
    setOpacity(layerId: string, opacity: number): void {
      endOpacityPreview();
      update(layerId, { opacity });
    },

    /** Makes a layer the mask of the one below it, or a plain layer again. */
    setMask(layerId: string, isMask: boolean): void {
      if (!isMask) return update(layerId, { maskOf: null });
      const revealed = onLayer(layerId, ({ layers }, layer) => stepsToReveal(layers, layer));
      edit(
        onLayer(layerId, (drawing, layer) => makeMask(editing, drawing, layer)),
        (drawing) => bitmapKeysIn(revealed(drawing) ?? []),
      );
    },

    move: (ids: readonly string[], slot: LayerSlot) => edit((drawing) => moveLayers(drawing, ids, slot)),
    moveOneStep(ids: readonly string[], direction: 'up' | 'down'): void {
      edit((drawing) => {
        const slot = nextSlot(drawing.layers, ids, direction);
        if (slot?.parentGroupId) setCollapsed([slot.parentGroupId], false);
        return slot && moveLayers(drawing, ids, slot);
      });
    },

    group(ids: readonly string[] = selectedIds()): void {
      edit((drawing) => groupLayers(drawing, ids, newId()));
    },
    ungroup(groupId: string, ask: Ask): void {
      editOrAsk(
        ask,
        (drawing, hasBackdrop) =>
          onLayer(groupId, ({ layers }, group) => ungroupWarning(layers, group, hasBackdrop))(drawing),
        onLayer(groupId, (drawing, group) => (group.kind === 'group' ? ungroup(drawing, group) : undefined)),
      );
    },

    merge(ask: Ask, ids: readonly string[] = selectedIds()): void {
      editOrAsk(
        ask,
        ({ layers }, hasBackdrop) => {
          const plan = planMerge(layers, ids);
          return typeof plan === 'string' ? undefined : mergeWarning(layers, plan, hasBackdrop);
        },
        (drawing) => {
          const plan = planMerge(drawing.layers, ids);
          return typeof plan === 'string' ? plan : mergeLayers(editing, drawing, plan);
        },
        ({ layers }) => {
          const plan = planMerge(layers, ids);
          return typeof plan === 'string' ? [] : bitmapKeysIn(plan.baked);
        },
      );
    },
  };
}
