import { useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

/** Where a list is scrolled to, exactly and without a render. `onRowChange` follows it a row at a time. */
export class ListScroll {
  y = 0;
  viewHeight = 0;
  #view: ScrollView | null = null;
  readonly viewProps;

  constructor(rowHeight: number, onRowChange: (y: number) => void, onResize: (height: number) => void) {
    this.viewProps = {
      ref: (view: ScrollView | null) => void (this.#view = view),
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
        this.y = nativeEvent.contentOffset.y;
        onRowChange(Math.floor(this.y / rowHeight) * rowHeight);
      },
      onLayout: ({ nativeEvent }: LayoutChangeEvent) => {
        this.viewHeight = nativeEvent.layout.height;
        onResize(this.viewHeight);
      },
    };
  }

  moveTo(y: number, contentHeight: number): void {
    this.y = Math.max(0, Math.min(y, contentHeight - this.viewHeight));
    this.#view?.scrollTo({ y: this.y, animated: false });
  }
}

/** `shown` chooses which rows to draw. */
export function useListScroll(rowHeight: number) {
  const [y, setY] = useState(0);
  const [height, setHeight] = useState(0);
  const [scroll] = useState(() => new ListScroll(rowHeight, setY, setHeight));
  return { scroll, shown: { y, height } };
}
