import {
  findDrawing,
  IDENTITY,
  pictureOf,
  samePicture,
  together,
  type LayerNode,
  type Picture,
  type Transform,
} from '@pegbar/model';
import type { Ink } from '@pegbar/paint';
import { compose, pixelBoundsOf, transformPoint, unionOf, type Rect } from '@pegbar/render';
import type { ImageClaim } from '../bitmaps/bitmap-images.ts';
import type { Editing } from '../editing/editing.ts';
import { flatten, inkedPicture, stepsOfPicture } from '../editing/flatten.ts';
import { pixelEdit } from '../editing/pixel-edit.ts';
import { inkInside, type Outline } from '../selection/selection.ts';
import type { Adjustment, Box, Movable } from './movable.ts';
import { areUnchanged, movePreview } from './move-preview.ts';
import type { Piece } from './pieces.ts';

export interface FloatingPart {
  readonly layerId: string;
  /** The layer without the piece. Its image must be in memory. */
  readonly under: Picture;
  readonly piece: Piece;
}

/** A selection either travels with what was lifted out of it, or stays and cuts what lies in it. */
type Outlines = { readonly carried?: Outline | undefined; readonly clipping?: Outline | undefined };

interface Placement {
  readonly moved: Transform;
  /** What each part's layer shows with the pieces there. */
  readonly pictures: readonly Picture[];
}

const idsOf = (layers: readonly LayerNode[]) => layers.map(({ id }) => id).join();

/**
 * Pieces that are already on their layers, and saved, but can still be laid down elsewhere: a paste, a snapped shape
 * or a lifted selection. Each move starts again from the originals, and from what lay under them.
 */
export class Floating implements Movable {
  readonly #editing: Editing;
  readonly #drawingId: string;
  readonly #parts: readonly FloatingPart[];
  readonly #outlines: Outlines;
  readonly #claim: ImageClaim;
  /** Kept so that undo and redo can step between them. */
  readonly #placements: Placement[] = [];
  readonly #selectedIds: string;
  #moved = IDENTITY;
  #outline: Outline | undefined;

  /** Takes over the pieces. */
  constructor(editing: Editing, drawingId: string, parts: readonly FloatingPart[], outlines: Outlines) {
    this.#editing = editing;
    this.#drawingId = drawingId;
    this.#parts = parts;
    this.#outlines = outlines;
    this.#claim = editing.images.claim('edit');
    this.#claim.want(parts.flatMap(({ under }) => under.bitmapKey ?? []));
    this.#placements.push({ moved: IDENTITY, pictures: this.#layers().map(pictureOf) });
    this.#selectedIds = idsOf(editing.cursor.current.selectedLayers);
    this.#outline = editing.selection.getState().outline;
  }

  get box(): Box {
    const { carried } = this.#outlines;
    const bounds = carried ? [pixelBoundsOf(carried)] : this.#parts.map(({ piece }) => piece.bounds);
    return { rect: bounds.reduce<Rect>(unionOf, bounds[0]!), transform: this.#moved };
  }

  /** Follows an undo or a redo. False once something else has been done to its layers, or they were left. */
  stillFloats(): boolean {
    const { drawing, selectedLayers } = this.#editing.cursor.current;
    const layers = this.#layers();
    const placement = this.#placements.find(({ pictures }) =>
      layers.every((layer, i) => samePicture(layer, pictures[i]!)),
    );
    const isSameSelection =
      drawing?.id === this.#drawingId &&
      idsOf(selectedLayers) === this.#selectedIds &&
      this.#editing.selection.getState().outline === this.#outline;
    if (!placement || layers.length < this.#parts.length || !isSameSelection) return false;
    if (placement.moved !== this.#moved) {
      this.#moved = placement.moved;
      this.#carryOutline(placement.moved);
    }
    return true;
  }

  adjust(): Adjustment {
    const at = this.#editing.cursor.place();
    const from = this.#moved;
    const layers = this.#layers();
    const drawingId = this.#drawingId;
    const preview = movePreview(this.#editing, drawingId, layers);
    const putBack = () => {
      preview.hide();
      this.#carryOutline(from);
    };
    return {
      show: (change) => {
        const moved = compose(change, from);
        this.#carryOutline(moved);
        preview.show(this.#parts.map((part) => ({ picture: part.under, ink: this.#inkOf(part, moved) })));
      },
      commit: (change) => {
        putBack();
        if (!areUnchanged(this.#editing, drawingId, layers)) return;
        const moved = compose(change, from);
        const { journal, repaint } = pixelEdit(this.#editing);
        const steps = this.#parts.map((part, i) =>
          repaint(drawingId, layers[i]!, inkedPicture(this.#editing, part.under, this.#inkOf(part, moved))),
        );
        this.#placements.push({ moved, pictures: steps.map(({ picture }) => picture) });
        this.#editing.history.commit(together(steps), { journal, at });
      },
      cancel: putBack,
    };
  }

  /** The pieces where they lie now. Valid until they are next moved. */
  get inks(): Ink[] {
    return this.#parts.map((part) => this.#inkOf(part, this.#moved));
  }

  /** Takes the pieces off their layers, and leaves what lay under them. */
  remove(): void {
    const layers = this.#layers();
    const { journal, repaint } = pixelEdit(this.#editing);
    const steps = this.#parts.map(({ under }, i) =>
      repaint(this.#drawingId, layers[i]!, flatten(this.#editing, stepsOfPicture(under))),
    );
    this.#editing.history.commit(together(steps), { journal });
  }

  dispose(): void {
    this.#claim.release();
    for (const { piece } of this.#parts) piece.dispose();
  }

  #layers(): LayerNode[] {
    const layers = findDrawing(this.#editing.previews.content, this.#drawingId)?.drawing.layers ?? [];
    return this.#parts.flatMap(({ layerId }) => layers.find(({ id }) => id === layerId) ?? []);
  }

  #carryOutline(moved: Transform): void {
    const { carried } = this.#outlines;
    if (!carried) return;
    this.#outline = carried.map((point) => transformPoint(moved, point));
    this.#editing.selection.setState({ outline: this.#outline });
  }

  #inkOf({ piece }: FloatingPart, moved: Transform) {
    return inkInside(this.#editing.graphics.skia, this.#outlines.clipping, piece.inkAt(moved));
  }
}
