import { carriedWith, dropAt, type LayerDrop, type LayerRow } from '@pegbar/editor';
import type { LayerNode } from '@pegbar/model';
import type { Point } from '@pegbar/render';
import { useRef, useState } from 'react';
import { edgeScrollSpeed } from '@/ui/hold-drag/edge-scroll';
import type { ListScroll } from '@/ui/hold-drag/list-scroll';
import { useEachFrame } from '@/ui/hold-drag/use-each-frame';
import { INDENT, ROW_HEIGHT, type ListLayout } from './list-layout';

interface Held {
  readonly row: LayerRow;
  /** It and the layers that are selected with it. */
  readonly ids: readonly string[];
  readonly carried: ReadonlySet<string>;
  /** The press: below the row's top, and below the top of what the list shows. */
  readonly gripY: number;
  readonly fromY: number;
  /** Set once it is dragged. */
  readonly offset?: Point;
  readonly scrollY: number;
}

export interface RowDrag extends Pick<Held, 'row' | 'ids' | 'carried'> {
  /** Of the lifted row, in the list. */
  readonly top: number;
  readonly drop: LayerDrop | undefined;
}

interface List {
  readonly layers: readonly LayerNode[];
  readonly rows: readonly LayerRow[];
  readonly layout: ListLayout;
  readonly scroll: ListScroll;
}

/** Follows a lifted row, and scrolls the list while it is held near an end. */
export function useRowDrag({ layers, rows, layout, scroll }: List) {
  const [held, showHeld] = useState<Held>();
  // A drop may come before the last move has rendered.
  const latest = useRef(held);
  const setHeld = (next: Held | undefined) => showHeld((latest.current = next));

  useEachFrame(held !== undefined, (elapsedMs) => {
    if (!held?.offset) return;
    const speed = edgeScrollSpeed(held.fromY + held.offset.y, scroll.viewHeight);
    if (speed !== 0) scroll.moveTo(scroll.y + (speed * elapsedMs) / 1000, layout.height);
    if (scroll.y !== held.scrollY) setHeld(latest.current && { ...latest.current, scrollY: scroll.y });
  });

  function dragOf({ row, ids, carried, gripY, fromY, offset, scrollY }: Held): RowDrag {
    const y = scrollY + Math.max(0, Math.min(fromY + (offset?.y ?? 0), scroll.viewHeight));
    const pointer = offset && { row: layout.rowAt(y), depth: row.depth + Math.round(offset.x / INDENT) };
    const top = Math.max(scrollY, Math.min(y - gripY, scrollY + scroll.viewHeight - ROW_HEIGHT));
    return { row, ids, carried, top, drop: pointer && dropAt(layers, rows, carried, pointer) };
  }

  return {
    drag: held && dragOf(held),
    lift(row: LayerRow, ids: readonly string[], grip: Point): void {
      const top = layout.topOf(rows.findIndex(({ layer }) => layer.id === row.layer.id));
      const carried = carriedWith(layers, ids);
      setHeld({ row, ids, carried, gripY: grip.y, fromY: top + grip.y - scroll.y, scrollY: scroll.y });
    },
    dragBy: (offset: Point) => setHeld(latest.current && { ...latest.current, offset }),
    letGo(): RowDrag | undefined {
      const last = latest.current && dragOf(latest.current);
      setHeld(undefined);
      return last;
    },
  };
}
