import { IDENTITY, type Transform } from '@pegbar/model';
import {
  about,
  compose,
  cornersOf,
  distanceBetween,
  pixelBoundsOf,
  rectOfSize,
  transformedBounds,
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

/** On whole pixels, a flip or a quarter turn blurs nothing. */
function inPlace(box: Box, transform: Transform): Transform {
  const [a, b, c, d, e, f] = about(centreOf(box), transform);
  // A half pixel goes one way from wide to tall, and back from tall to wide, or turning would drift.
  const { width, height } = transformedBounds(box.transform, box.rect);
  const lean = width > height ? 0.001 : -0.001;
  return [a, b, c, d, Math.round(e + lean), Math.round(f + lean)];
}

/** Decides what a move acts on: a floating piece if there is one, else the lasso's selection, else the layers. */
export class Mover {
  readonly dispose: () => void;

  readonly #editing: Editing;
  readonly #toolMode: ToolMode;
  readonly #onChange: () => void;
  #floating: Floating | undefined;
  #dragged: Box | undefined;
  #letGo: (() => void) | undefined;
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

  /** What copy, cut and clear act on while it has handles, in place of the layers that it lies on. */
  get floating(): Pick<Floating, 'inks' | 'remove'> | undefined {
    return this.#floating;
  }

  /** While this is on, a move takes every layer of the drawings that are selected in the timeline. */
  moveWholeDrawings(on: boolean): void {
    this.#movesWholeDrawings = on;
    this.settle();
  }

  /** Keeps a piece that has just landed movable, and takes it over. */
  float({ drawingId, layerId, under }: Landing, piece: Piece): void {
    if (this.#dragged) return piece.dispose();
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

  /** Ends a move that is under way where it has got to, for a command that acts on what the user sees. */
  letGo(): void {
    this.#letGo?.();
  }

  /** Starts a move, or gives the reason why there is nothing to move. */
  adjust(): Adjustment | string {
    const movable = this.#dragged ? 'Finish the move that is under way first.' : this.#movable();
    if (typeof movable === 'string') return movable;
    const from = (this.#dragged = movable.box);
    const adjustment = movable.adjust();
    const { tool } = this.#toolMode;
    let shown = IDENTITY;
    const isUnderWay = (): boolean => this.#letGo === letGo;
    const finish = (change: Transform) => {
      if (!isUnderWay()) return;
      this.#letGo = undefined;
      this.#editing.queue.add(() => {
        try {
          if (movesNothing(from, change)) adjustment.cancel();
          else adjustment.commit(change);
        } finally {
          this.#dragged = undefined;
          this.#check();
          if (this.#toolMode.tool !== tool) this.settle();
        }
      });
    };
    const letGo = (this.#letGo = () => finish(shown));
    return {
      show: (change) => {
        if (!isUnderWay()) return;
        shown = change;
        this.#dragged = { ...from, transform: compose(change, from.transform) };
        adjustment.show(change);
        this.#onChange();
      },
      commit: finish,
      cancel: () => finish(IDENTITY),
    };
  }

  /** Turns or flips about the middle, as one undo step. */
  transformInPlace(transform: Transform): void {
    this.letGo();
    const adjustment = this.adjust();
    if (typeof adjustment === 'string') return this.#editing.notify(adjustment);
    adjustment.commit(inPlace(this.#dragged!, transform));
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
