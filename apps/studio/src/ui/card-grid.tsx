import {
  createContext,
  memo,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CardCell } from './card-cell';
import { placeDuring, useCardDrag } from './card-drag';
import { CARD_GAP, cardLayout } from './card-layout';
import { useListScroll } from './hold-drag/list-scroll';
import { usePageMargin } from './page';
import { colors, radius } from './tokens';

/** Until a card has been measured. */
const USUAL_WORDS_HEIGHT = 62;
/** Under a row, so that the next row is drawn in time. */
const SCROLL_STEP = 96;

type Dragging = Pick<ReturnType<typeof useCardDrag>, 'lift' | 'dragBy' | 'letGo'>;

/** Set where the cards can be reordered. It is a ref, so that a drag renders no card. */
export const CardDragging = createContext<{ readonly current: Dragging } | undefined>(undefined);

interface CardGridProps<Item> {
  items: readonly Item[];
  /** While this and its item stay the same, a card is not rendered again. */
  renderCard: (item: Item) => ReactNode;
  /** Lets a card that has an `id` be dragged. `afterId` is null for the first place. */
  onMove?: ((id: string, afterId: string | null) => void) | undefined;
  /** Scrolled into sight once it is among the items. */
  revealId?: string | undefined;
  onRevealed?: () => void;
}

const Rendered = memo(function Rendered({
  item,
  render,
}: {
  item: never;
  render: (item: never) => ReactNode;
}) {
  return render(item);
});

/** Fills a page with as many columns as fit, and renders only the cards in and near view. */
export function CardGrid<Item extends { id: string }>(props: CardGridProps<Item>) {
  const { renderCard, onMove, revealId, onRevealed } = props;
  const margin = usePageMargin();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  // Narrower than the window where there is a scroll bar.
  const [measuredWidth, setMeasuredWidth] = useState<number>();
  const width = measuredWidth ?? window.width - insets.left - insets.right - 2 * margin;
  const [wordsHeight, setWordsHeight] = useState(USUAL_WORDS_HEIGHT);
  const layoutFor = (count: number) => cardLayout(count, width, wordsHeight);

  const { scroll, shown } = useListScroll(SCROLL_STEP);
  const { drag, ...actions } = useCardDrag({ items: props.items, layoutFor, scroll, onMove });
  const dragging = useRef(actions);
  useLayoutEffect(() => {
    dragging.current = actions;
  });
  const items = drag?.items ?? props.items;
  const layout = layoutFor(items.length);

  // When a tablet turns, the same cards stay in sight.
  const lastLayout = useRef(layout);
  useLayoutEffect(() => {
    const { rowHeight, columns } = lastLayout.current;
    lastLayout.current = layout;
    if (scroll.y <= 0 || (rowHeight === layout.rowHeight && columns === layout.columns)) return;
    const rowsAbove = ((scroll.y / rowHeight) * columns) / layout.columns;
    scroll.moveTo(rowsAbove * layout.rowHeight, layout.height);
  });

  const revealIndex = revealId === undefined || drag ? -1 : items.findIndex(({ id }) => id === revealId);
  const reveal = useEffectEvent(() => {
    const top = layout.cornerOf(revealIndex).y - CARD_GAP;
    const y = Math.min(top, Math.max(scroll.y, top + layout.rowHeight + CARD_GAP - scroll.viewHeight));
    if (y !== scroll.y) scroll.moveTo(y, layout.height);
    onRevealed?.();
  });
  const canReveal = revealIndex >= 0 && shown.height > 0;
  useEffect(() => (canReveal ? reveal() : undefined), [canReveal, revealId]);

  // A screen that is behind another measures as nothing.
  const measureGrid = ({ nativeEvent: { layout: grid } }: LayoutChangeEvent) =>
    grid.width > 0 && setMeasuredWidth(grid.width);
  function measureCard({ nativeEvent: { layout: card } }: LayoutChangeEvent) {
    const words = card.height - (card.width * 9) / 16;
    if (words > 0 && Math.abs(words - wordsHeight) > 2) setWordsHeight(words);
  }

  const { first, end } = layout.drawnAt(shown.y, shown.height || window.height);
  const indexes = Array.from({ length: Math.max(0, end - first) }, (_, offset) => first + offset);
  // A held card stays mounted, and in its turn, since a browser ends a touch whose element is moved.
  if (drag && drag.from < first) indexes.unshift(drag.from);
  if (drag && drag.from >= end) indexes.push(drag.from);
  const landing = drag && layout.cornerOf(drag.to);

  return (
    <CardDragging value={onMove && dragging}>
      <ScrollView {...scroll.viewProps} testID="card-grid">
        <View style={[styles.clip, { paddingHorizontal: margin }]}>
          <View onLayout={measureGrid} style={{ height: layout.height }}>
            {landing && (
              <View
                style={[
                  styles.landing,
                  {
                    left: landing.x,
                    top: landing.y,
                    width: layout.cardWidth,
                    height: layout.rowHeight - CARD_GAP,
                  },
                ]}
              />
            )}
            {indexes.map((index) => {
              const item = items[index]!;
              const isHeld = index === drag?.from;
              const corner = isHeld ? drag.corner : layout.cornerOf(drag ? placeDuring(drag, index) : index);
              return (
                <CardCell
                  key={item.id}
                  {...corner}
                  width={layout.cardWidth}
                  isHeld={isHeld}
                  onLayout={measureCard}
                >
                  <Rendered item={item as never} render={renderCard} />
                </CardCell>
              );
            })}
          </View>
        </View>
      </ScrollView>
    </CardDragging>
  );
}

const styles = StyleSheet.create({
  // A held card must not lengthen what scrolls.
  clip: { overflow: 'hidden' },
  landing: {
    position: 'absolute',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.border,
    borderRadius: radius.panel,
  },
});
