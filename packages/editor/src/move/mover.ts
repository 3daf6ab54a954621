import { IDENTITY, type Transform } from '@pegbar/model';
import {
  about,
  compose,
  cornersOf,
  distanceBetween,
  pixelBoundsOf,
  rectOfSize,
  transformPoint,
} from '@pegbar/render';
import type { Editing } from '../editing/editing.ts';
import type { Landing } from '../editing/lay-ink.ts';
import { loadedLayers } from '../selection/selected-layers.ts';
import type { ToolMode } from '../tools/tool-mode.ts';
import { Floating } from './floating.ts';
import { centreOf } from './handles.ts';
import { liftSelection } from './lift-selection.ts';
import type { Adjustment, Box, Movable } from './movable.ts';
import { boxOfLayers, movableLayers } from './movable-layers.ts';
import type { Piece } from './pieces.ts';

/** A move that takes no corner this far, in canvas pixels, is no move. */
const LEAST_MOVE_PX = 0.25;

function movesNothing({ rect, transform }: Box, change: Transform): boolean {
  const corners = cornersOf(rect).map((corner) => transformPoint(transform, corner));
  return corners.every((corner) => distanceBetween(corner, transformPoint(change, corner)) < LEAST_MOVE_PX);
}

/** Decides what a move acts on: a floating piece if there is one, else the lasso's selection, else the layers. */
export class Mover {
  readonly dispose: () => void;

  readonly #editing: Editing;
  readonly #toolMode: ToolMode;
  readonly #onChange: () => void;
  #floating: Floating | undefined;
  #dragged: Box | undefined;
  #movesWholeDrawings = false;

  constructor(editing: Editing, toolMode: ToolMode, onChange: () => void) {
    this.#editing = editing;
    this.#toolMode = toolMode;
    this.#onChange = onChange;
    editing.cursor.state.subscribe(() => this.#check());
    editing.selection.subscribe(() => this.#check());
    toolMode.state.subscribe(({ tool }) => (tool === 'move' ? onChange() : this.settle()));
    this.dispose = () => this.settle();
  }

  /** What has handles now. */
  get box(): Box | undefined {
    const box = this.#dragged ?? this.#floating?.box;
    if (box || this.#toolMode.tool !== 'move') return box;
    if (this.#movesWholeDrawings) return this.#boxOfDrawing();
    const layers = loadedLayers(this.#editing);
    const { outline } = this.#editing.selection.getState();
    if (typeof layers === 'string') return undefined;
    return outline
      ? { rect: pixelBoundsOf(outline), transform: IDENTITY }
      : boxOfLayers(this.#editing, layers.painted);
  }

  /** While this is on, a move takes every layer of the drawings that are selected in the timeline. */
  moveWholeDrawings(on: boolean): void {
    this.#movesWholeDrawings = on;
    this.settle();
  }

  /** Keeps a piece that has just landed movable, and takes it over. */
  float({ drawingId, layerId, under }: Landing, piece: Piece): void {
    this.settle();
    const clipping = this.#editing.selection.getState().outline;
    this.#floating = new Floating(this.#editing, drawingId, [{ layerId, under, piece }], { clipping });
    this.#check();
  }

  /** Ends the floating piece's time. It is on its layer already, so nothing changes. */
  settle(): void {
    if (this.#dragged) return;
    this.#floating?.dispose();
    this.#floating = undefined;
    this.#onChange();
  }

  /** Starts a move, or gives the reason why there is nothing to move. */
  adjust(): Adjustment | string {
    const movable = this.#dragged ? 'Finish the move that is under way first.' : this.#movable();
    if (typeof movable === 'string') return movable;
    const from = (this.#dragged = movable.box);
    const adjustment = movable.adjust();
    const finish = (last: () => void) =>
      this.#editing.queue.add(() => {
        try {
          last();
        } finally {
          this.#dragged = undefined;
          this.#check();
        }
      });
    return {
      show: (change) => {
        this.#dragged = { ...from, transform: compose(change, from.transform) };
        adjustment.show(change);
      },
      commit: (change) =>
        finish(() => (movesNothing(from, change) ? adjustment.cancel() : adjustment.commit(change))),
      cancel: () => finish(() => adjustment.cancel()),
    };
  }

  /** Turns or flips about the middle, as one undo step. */
  transformInPlace(transform: Transform): void {
    const box = this.box;
    const adjustment = this.adjust();
    if (typeof adjustment === 'string') return this.#editing.notify(adjustment);
    const [a, b, c, d, e, f] = about(box ? centreOf(box) : { x: 0, y: 0 }, transform);
    // On whole pixels, a flip or a quarter turn blurs nothing.
    adjustment.commit([a, b, c, d, Math.round(e), Math.round(f)]);
  }

  #movable(): Movable | string {
    if (this.#movesWholeDrawings) {
      return movableLayers(
        this.#editing,
        this.#editing.cursor.current.selectedDrawings,
        this.#boxOfDrawing(),
      );
    }
    if (this.#floating) return this.#floating;
    const layers = loadedLayers(this.#editing);
    if (typeof layers === 'string') return layers;
    const { outline } = this.#editing.selection.getState();
    if (outline) {
      this.#floating = liftSelection(this.#editing, layers, outline);
      return this.#floating ?? 'This layer has nothing inside the selection.';
    }
    const box = boxOfLayers(this.#editing, layers.painted);
    return box
      ? movableLayers(this.#editing, [{ id: layers.drawing.id, layers: layers.painted }], box)
      : 'This layer has nothing on it to move.';
  }

  #boxOfDrawing(): Box {
    const { cursor, canvasSize } = this.#editing;
    return (
      boxOfLayers(this.#editing, cursor.current.drawing?.layers ?? []) ?? {
        rect: rectOfSize(canvasSize),
        transform: IDENTITY,
      }
    );
  }

  #check(): void {
    if (this.#dragged) return;
    if (this.#floating && !this.#floating.stillFloats()) this.settle();
    else if (this.#floating || this.#toolMode.tool === 'move') this.#onChange();
  }
}
