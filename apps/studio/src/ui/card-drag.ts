import type { Point } from '@pegbar/render';
import { useRef, useState } from 'react';
import type { CardLayout } from './card-layout';
import { edgeScrollSpeed } from './hold-drag/edge-scroll';
import type { ListScroll } from './hold-drag/list-scroll';
import { useEachFrame } from './hold-drag/use-each-frame';

interface Held<Item> {
  /** As they were at the lift: what others change meanwhile shows after the drop, and moves nothing under the hand. */
  readonly items: readonly Item[];
  readonly from: number;
  /** The press: within the card, and within what the grid shows. */
  readonly grip: Point;
  readonly press: Point;
  /** Set once it is dragged. */
  readonly offset?: Point;
  readonly scrollY: number;
}

interface Grid<Item> {
  readonly items: readonly Item[];
  readonly layoutFor: (count: number) => CardLayout;
  readonly scroll: ListScroll;
  readonly onMove: ((id: string, afterId: string | null) => void) | undefined;
}

/** Where the card at `index` shows while another is held over a new place. */
export function placeDuring({ from, to }: { from: number; to: number }, index: number): number {
  if (index > from && index <= to) return index - 1;
  return index < from && index >= to ? index + 1 : index;
}

/** Follows a lifted card, and scrolls the grid while it is held near the top or the bottom. */
export function useCardDrag<Item extends { id: string }>({ items, layoutFor, scroll, onMove }: Grid<Item>) {
  const [held, showHeld] = useState<Held<Item>>();
  // A drop may come before the last move has rendered.
  const latest = useRef(held);
  const setHeld = (next: Held<Item> | undefined) => showHeld((latest.current = next));

  useEachFrame(held !== undefined, (elapsedMs) => {
    const now = latest.current;
    if (!now?.offset) return;
    const speed = edgeScrollSpeed(now.press.y + now.offset.y, scroll.viewHeight);
    if (speed !== 0) scroll.moveTo(scroll.y + (speed * elapsedMs) / 1000, layoutFor(now.items.length).height);
    if (scroll.y !== now.scrollY) setHeld({ ...now, scrollY: scroll.y });
  });

  function dragOf({ items: frozen, from, grip, press, offset, scrollY }: Held<Item>) {
    const layout = layoutFor(frozen.length);
    const x = press.x + (offset?.x ?? 0);
    const y = scrollY + Math.max(0, Math.min(press.y + (offset?.y ?? 0), scroll.viewHeight));
    const corner = { x: x - grip.x, y: y - grip.y };
    return { items: frozen, from, to: offset ? layout.indexAt({ x, y }) : from, corner };
  }

  return {
    drag: held && dragOf(held),
    lift(id: string, grip: Point): void {
      const from = items.findIndex((item) => item.id === id);
      // One card at a time, whatever a second finger does.
      if (from < 0 || latest.current) return;
      const { x, y } = layoutFor(items.length).cornerOf(from);
      setHeld({ items, from, grip, press: { x: x + grip.x, y: y + grip.y - scroll.y }, scrollY: scroll.y });
    },
    dragBy(id: string, offset: Point): void {
      const now = latest.current;
      if (now?.items[now.from]?.id === id) setHeld({ ...now, offset });
    },
    letGo(id: string, how: 'drop' | 'cancel'): void {
      const now = latest.current;
      if (now?.items[now.from]?.id !== id) return;
      setHeld(undefined);
      const { from, to } = dragOf(now);
      const present = new Set(items.map((item) => item.id));
      if (how === 'cancel' || to === from || !present.has(id)) return;
      const earlier = now.items.filter((item) => item.id !== id).slice(0, to);
      onMove?.(id, earlier.findLast((item) => present.has(item.id))?.id ?? null);
    },
  };
}
