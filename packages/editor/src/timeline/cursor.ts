import {
  descendantsOf,
  exposureAt,
  findDrawing,
  findLayer,
  findSequence,
  sequenceLength,
  shotLength,
  startFrames,
  type DrawingNode,
  type LayerNode,
  type SequenceNode,
  type ShotContent,
} from '@pegbar/model';
import { createStore } from 'zustand/vanilla';
import type { Previews } from '../editing/previews.ts';

/** What the playhead and the selection point at. Past the end of a sequence there is no drawing. */
export interface CursorState {
  readonly frame: number;
  readonly sequence: SequenceNode | undefined;
  readonly drawing: DrawingNode | undefined;
  readonly layer: LayerNode | undefined;
  /** `layer` and those selected along with it, bottom first: what move, copy, group and merge act on. */
  readonly selectedLayers: readonly LayerNode[];
  /** Drawings of `sequence` that were chosen together, in their order. Usually none. */
  readonly selectedDrawings: readonly DrawingNode[];
}

/** A place to come back to. The drawing counts for more than the frame, since timing may change. */
export interface CursorPlace {
  readonly frame: number;
  readonly sequenceId?: string | undefined;
  readonly drawingId?: string | undefined;
  readonly layerId?: string | undefined;
}

/** How far past the end of the shot the playhead may go: one minute. */
export const FRAMES_PAST_THE_END = 1_440;

/** The last frame that anything reaches: the cut, or drawings that lie beyond it. */
export function lastFrameInUse({ sequences, cutFrames }: ShotContent): number {
  return sequences.reduce((most, each) => Math.max(most, sequenceLength(each)), cutFrames ?? 0);
}

const NONE: readonly DrawingNode[] = [];

type ChosenLayer = Pick<LayerNode, 'id' | 'name'>;

/** Stepping between drawings keeps the layer of the same name. */
export function layerToWorkOn(drawing: DrawingNode, chosen: ChosenLayer | undefined): LayerNode | undefined {
  const topFirst = descendantsOf(drawing.layers, null).reverse();
  return (
    topFirst.find(({ id }) => id === chosen?.id) ??
    topFirst.find(({ name }) => name === chosen?.name) ??
    topFirst.find(({ kind, visible, maskOf }) => kind !== 'group' && visible && maskOf === null) ??
    topFirst[0]
  );
}

export class Cursor {
  readonly state;
  readonly dispose: () => void;

  readonly #previews: Previews;
  #revision: number;
  #frame = 1;
  #sequenceId: string | undefined;
  #chosenLayer: ChosenLayer | undefined;
  #drawingIds: ReadonlySet<string> = new Set();
  #selected = { among: NONE, ids: this.#drawingIds, drawings: NONE };
  #alsoSelected: readonly string[] = [];

  constructor(previews: Previews) {
    this.#previews = previews;
    this.state = createStore(() => this.#resolve(previews.content));
    this.#revision = previews.revision;
    this.dispose = previews.state.subscribe(({ content }, before) => {
      if (content === before.content) return;
      if (previews.revision !== this.#revision) this.#stayOnDrawing(content);
      this.#revision = previews.revision;
      this.#publish();
    });
  }

  get current(): CursorState {
    return this.state.getState();
  }

  get chosenLayer(): ChosenLayer | undefined {
    return this.#chosenLayer;
  }

  seek(frame: number, sequenceId = this.#sequenceId): void {
    const last = lastFrameInUse(this.#previews.content) + FRAMES_PAST_THE_END;
    const clamped = Math.max(1, Math.min(Math.round(frame), last));
    if (clamped === this.#frame && sequenceId === this.#sequenceId) return;
    if (sequenceId !== this.#sequenceId) this.#drawingIds = new Set();
    this.#frame = clamped;
    this.#sequenceId = sequenceId;
    this.#publish();
  }

  /** Moves the playhead only if it is not on that drawing already. */
  showDrawing(drawingId: string): boolean {
    const { content } = this.#previews;
    const found = findDrawing(content, drawingId);
    if (!found) return false;
    const { sequence, drawing } = found;
    const isShown = exposureAt(sequence, this.#frame, shotLength(content))?.drawing === drawing;
    this.seek(
      isShown ? this.#frame : startFrames(sequence)[sequence.drawings.indexOf(drawing)]!,
      sequence.id,
    );
    return true;
  }

  /** `alongside` holds for this drawing only. */
  selectLayer(layerId: string, alongside: readonly string[] = []): void {
    const layer = this.current.drawing?.layers.find(({ id }) => id === layerId);
    if (!layer) return;
    this.#chosenLayer = { id: layer.id, name: layer.name };
    this.#alsoSelected = alongside;
    this.#publish();
  }

  /** Adds a layer to the selection or takes it out. The last one stays. */
  toggleLayer(layerId: string): void {
    const { layer, selectedLayers } = this.current;
    const others = selectedLayers.map(({ id }) => id).filter((id) => id !== layerId);
    if (others.length === selectedLayers.length) this.selectLayer(layerId, others);
    else if (layer && others.length > 0)
      this.selectLayer(layer.id === layerId ? others.at(-1)! : layer.id, others);
  }

  selectDrawings(drawingIds: readonly string[]): void {
    this.#drawingIds = new Set(drawingIds);
    this.#publish();
  }

  place(): CursorPlace {
    const { frame, sequence, drawing, layer } = this.current;
    return { frame, sequenceId: sequence?.id, drawingId: drawing?.id, layerId: layer?.id };
  }

  goTo({ frame, sequenceId, drawingId, layerId }: CursorPlace): void {
    if (drawingId === undefined || !this.showDrawing(drawingId)) this.seek(frame, sequenceId);
    if (layerId !== undefined) this.selectLayer(layerId);
  }

  /** Someone else's retiming or reordering moves the playhead along with its drawing, and their layer is not taken up. */
  #stayOnDrawing(content: ShotContent): void {
    const { sequence: was, drawing: worked, layer, frame } = this.current;
    const found = worked && findDrawing(content, worked.id);
    if (!was || !found) return;
    const { sequence, drawing } = found;
    this.#sequenceId = sequence.id;
    const kept = layer && findLayer(drawing, layer.id);
    if (kept && layerToWorkOn(drawing, this.#chosenLayer) !== kept)
      this.#chosenLayer = { id: kept.id, name: kept.name };
    if (exposureAt(sequence, frame, shotLength(content))?.drawing === drawing) return;
    const intoHold = (frame - startFrames(was)[was.drawings.indexOf(worked)]!) % sequenceLength(was);
    this.#frame =
      startFrames(sequence)[sequence.drawings.indexOf(drawing)]! + Math.min(intoHold, drawing.holdFrames - 1);
  }

  #publish(): void {
    this.state.setState(this.#resolve(this.#previews.content));
  }

  /** Remembered, so that moving the playhead neither walks the sequence nor makes a new list. */
  #selectedAmong(among: readonly DrawingNode[]): readonly DrawingNode[] {
    const ids = this.#drawingIds;
    if (ids.size === 0) return NONE;
    if (among !== this.#selected.among || ids !== this.#selected.ids) {
      this.#selected = { among, ids, drawings: among.filter(({ id }) => ids.has(id)) };
    }
    return this.#selected.drawings;
  }

  #resolve(content: ShotContent): CursorState {
    const topFirst = [...content.sequences].reverse();
    const sequence =
      (this.#sequenceId === undefined ? undefined : findSequence(content, this.#sequenceId)) ??
      topFirst.find(({ hidden }) => !hidden) ??
      topFirst[0];
    // Held, so that a sequence which someone else adds on top does not take the selection.
    this.#sequenceId = sequence?.id;
    const drawing = sequence && exposureAt(sequence, this.#frame, shotLength(content))?.drawing;
    const layer = drawing && layerToWorkOn(drawing, this.#chosenLayer);
    const selectedLayers = descendantsOf(drawing?.layers ?? [], null).filter(
      (each) => each === layer || this.#alsoSelected.includes(each.id),
    );
    const selectedDrawings = this.#selectedAmong(sequence?.drawings ?? NONE);
    return { frame: this.#frame, sequence, drawing, layer, selectedLayers, selectedDrawings };
  }
}
