import { LIMITS, oneOfEachCel, together, type DrawingNode, type Op } from '@pegbar/model';
import type { Point } from '@pegbar/render';
import { createStore } from 'zustand/vanilla';
import type { Editing } from '../editing/editing.ts';
import type { PreviewHandle } from '../editing/previews.ts';
import { reasonLocked } from '../editing/sequence-lock.ts';
import type { FillSettings } from '../fill/fill-settings.ts';
import type { FillView } from '../fill/start-fill.ts';
import type { Mover } from '../move/mover.ts';
import type { ToolMode } from '../tools/tool-mode.ts';
import type { ToolSettings } from '../tools/tool-settings.ts';
import type { Drag } from '../tools/tool.ts';
import { describeRepaint } from './describe-repaint.ts';
import { planFill } from './fill-each.ts';
import { layerNamed, stepsForNamed, type NamedLayerChange } from './named-layers.ts';
import { planRecolor } from './recolor-each.ts';
import { repaintEach, type Progress } from './repaint-each.ts';

/** `fill` and `recolor` wait for a tap on the canvas. */
export type ArtworkTask = 'move' | 'fill' | 'recolor';

interface AcrossParts {
  readonly editing: Editing;
  readonly view: FillView;
  readonly mover: Mover;
  readonly toolMode: ToolMode;
  readonly settings: ToolSettings;
  readonly fillSettings: FillSettings;
}

/** Work on all the drawings that are selected in the timeline. Each piece of it is one undo step. */
export function acrossDrawings({ editing, view, mover, toolMode, settings, fillSettings }: AcrossParts) {
  const { cursor, previews, queue, history, newId, notify } = editing;
  const state = createStore<{ task: ArtworkTask | undefined; progress: Progress | undefined }>(() => ({
    task: undefined,
    progress: undefined,
  }));
  let running: AbortController | undefined;
  let fade: PreviewHandle | undefined;

  function setTask(task: ArtworkTask | undefined): void {
    if (task === 'move') toolMode.choose('move');
    mover.moveWholeDrawings(task === 'move');
    state.setState({ task });
  }
  const endTask = () => state.getState().task && setTask(undefined);
  toolMode.state.subscribe(({ tool }, before) => tool !== before.tool && endTask());
  cursor.state.subscribe(({ selectedDrawings }) => selectedDrawings.length === 0 && endTask());

  /** Puts the playhead on one of these, unless it is on one. Deselecting a drawing, for one, leaves it outside. */
  function showOneOf(drawings: readonly DrawingNode[]): void {
    const { drawing } = cursor.current;
    if (drawings[0] && !drawings.some((each) => each === drawing)) cursor.showDrawing(drawings[0].id);
  }

  function opFor(
    name: string | undefined,
    change: NamedLayerChange,
    drawings = cursor.current.selectedDrawings,
  ): Op | undefined {
    const steps = oneOfEachCel(drawings).flatMap((drawing) => stepsForNamed(drawing, name, change, newId));
    return steps.length > 0 ? together(steps) : undefined;
  }

  async function repaintAt(task: 'fill' | 'recolor', point: Point): Promise<void> {
    const { sequence, drawing: tapped, layer, selectedDrawings } = cursor.current;
    if (!sequence || !tapped || !layer) return notify('Go to one of the drawings first.');
    if (sequence.locked) return notify(reasonLocked(sequence));
    const { color } = settings.state.getState();
    const plan =
      task === 'recolor'
        ? planRecolor(editing, tapped, point, color.hex)
        : planFill(editing, {
            view,
            sequence,
            tapped,
            layerName: layer.name,
            point,
            color,
            settings: fillSettings.getState(),
          });
    if (typeof plan === 'string') return notify(plan);

    const { signal } = (running = new AbortController());
    try {
      const drawings = oneOfEachCel(selectedDrawings);
      const changed = await repaintEach(editing, drawings, plan, {
        signal,
        onProgress: (progress) => state.setState({ progress }),
      });
      if (!signal.aborted) notify(describeRepaint(task, sequence, drawings, changed));
    } finally {
      running = undefined;
      state.setState({ progress: undefined });
    }
  }

  return {
    state,
    /** It lasts until it is ended, another tool is chosen, or the selection goes. */
    start(task: ArtworkTask): void {
      showOneOf(cursor.current.selectedDrawings);
      setTask(task);
    },
    end: endTask,
    /** Stops the fill or replacement that is under way, and leaves every drawing as it was. */
    cancel: () => running?.abort(),

    /** Makes it the current layer, which is the one that a fill goes on. */
    chooseLayer: (name: string) =>
      queue.add(() => {
        showOneOf(cursor.current.selectedDrawings.filter((drawing) => layerNamed(drawing, name)));
        const layer = cursor.current.drawing && layerNamed(cursor.current.drawing, name);
        if (layer) cursor.selectLayer(layer.id);
      }),

    changeLayer: (name: string | undefined, change: NamedLayerChange) =>
      queue.add(() => {
        fade?.remove();
        fade = undefined;
        if (cursor.current.selectedDrawings.length > LIMITS.stepsInBatch)
          return notify(`Select at most ${LIMITS.stepsInBatch} drawings.`);
        const op = opFor(name, change);
        if (op) history.commit(op);
      }),

    /** Shows an opacity on the current drawing while its slider is dragged. */
    previewOpacity(name: string, opacity: number | undefined): void {
      const { drawing } = cursor.current;
      fade?.remove();
      fade =
        drawing && opacity !== undefined
          ? previews.show({ op: opFor(name, { type: 'update', set: { opacity } }, [drawing]) })
          : undefined;
    },

    /** The tap that says where to fill, or which colour to replace. */
    beginDrag(first: Point): Drag | undefined {
      const { task } = state.getState();
      if (task === undefined || task === 'move') return undefined;
      let point = first;
      return {
        move: (samples) => (point = samples.at(-1) ?? point),
        end() {
          if (!running)
            repaintAt(task, point).catch((error: unknown) =>
              notify(error instanceof Error ? error.message : String(error)),
            );
        },
        cancel: () => undefined,
      };
    },

    dispose: () => running?.abort(),
  };
}
