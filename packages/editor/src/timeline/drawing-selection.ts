import type { Editing } from '../editing/editing.ts';
import type { DrawingNode } from '@pegbar/model';

/** From the first of `from` to `index`, or if that lies earlier, from it to the last of `from`. */
function runTo(drawings: readonly DrawingNode[], from: readonly DrawingNode[], index: number): DrawingNode[] {
  const [first, last] = [from[0], from.at(-1)].map((end) => (end ? drawings.indexOf(end) : index)) as [
    number,
    number,
  ];
  return index < first ? drawings.slice(index, last + 1) : drawings.slice(first, index + 1);
}

export function drawingSelection({ cursor }: Editing) {
  /** Whether the selection was begun without keys, so that each click adds or removes a drawing, as a tap does. */
  let isPicking = false;

  function select(drawings: readonly DrawingNode[]): void {
    if (drawings.length === 0) isPicking = false;
    cursor.selectDrawings(drawings.map(({ id }) => id));
  }

  /** What is selected, or else the current drawing. */
  function atHand(): readonly DrawingNode[] {
    const { selectedDrawings, drawing } = cursor.current;
    return selectedDrawings.length > 0 || !drawing ? selectedDrawings : [drawing];
  }

  /** Shows a drawing, and gives what was at hand in its sequence. */
  function reach(drawingId: string): readonly DrawingNode[] {
    const [before, sequenceId] = [atHand(), cursor.current.sequence?.id];
    cursor.showDrawing(drawingId);
    return cursor.current.sequence?.id === sequenceId ? before : [];
  }

  function toggle(drawingId: string, among: readonly DrawingNode[]): void {
    const others = among.filter(({ id }) => id !== drawingId);
    const isSelected = cursor.current.selectedDrawings.some(({ id }) => id === drawingId);
    const { drawing } = cursor.current;
    select(isSelected || !drawing ? others : [...others, drawing]);
  }

  return {
    isPicking: () => isPicking && cursor.current.selectedDrawings.length > 0,
    idsAtHand: () => atHand().map(({ id }) => id),
    /** What a drag or a menu of this drawing acts on: the selection, if it is part of it. */
    idsAlongWith(drawingId: string): string[] {
      const ids = cursor.current.selectedDrawings.map(({ id }) => id);
      return ids.includes(drawingId) ? ids : [drawingId];
    },

    /** Adds or removes just this one. */
    pick(drawingId: string): void {
      cursor.showDrawing(drawingId);
      isPicking = true;
      toggle(drawingId, cursor.current.selectedDrawings);
    },
    /** As with Ctrl: the first one selects the current drawing too. */
    toggle: (drawingId: string) => toggle(drawingId, reach(drawingId)),
    extendTo(drawingId: string): void {
      const from = reach(drawingId);
      const drawings = cursor.current.sequence?.drawings ?? [];
      const index = drawings.findIndex(({ id }) => id === drawingId);
      if (index >= 0) select(runTo(drawings, from, index));
    },
    all: () => select(cursor.current.sequence?.drawings ?? []),
    clear: () => select([]),
  };
}
