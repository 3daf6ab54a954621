import { useLayoutEffect, useState, type RefObject } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../tokens';
import { placeBeside, type Box } from './placement';
import { useKeyboardTop } from './use-keyboard-top';

/** A control, or a point in the window. */
export type Anchor = RefObject<View | null> | { readonly x: number; readonly y: number };

const MARGIN = space.sm;

interface AnchoredProps extends ViewProps {
  anchor: Anchor;
  gap?: number;
  /** The room that it leaves at the window's left and right. */
  sideMargin?: number;
}

/** Lies beside its anchor, inside the safe area and above the keyboard. It is unseen until both have been measured. */
export function Anchored({ anchor, gap = space.xs, sideMargin = MARGIN, style, ...rest }: AnchoredProps) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const bottom = Math.min(height - insets.bottom, useKeyboardTop());
  const [controlBox, setControlBox] = useState<Box>();
  const [size, setSize] = useState<Box>();

  useLayoutEffect(() => {
    if (!('current' in anchor)) return;
    anchor.current?.measureInWindow((x, y, w, h) => setControlBox({ x, y, width: w, height: h }));
  }, [anchor, width, height]);

  const anchorBox = 'current' in anchor ? controlBox : { ...anchor, width: 0, height: 0 };
  const bounds = {
    x: insets.left + sideMargin,
    y: insets.top + MARGIN,
    width: width - insets.left - insets.right - 2 * sideMargin,
    height: bottom - insets.top - 2 * MARGIN,
  };
  const place = anchorBox && size ? placeBeside(anchorBox, size, bounds, gap) : styles.unplaced;
  return (
    <View
      {...rest}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      style={[styles.anchored, { maxWidth: bounds.width }, style, place]}
    />
  );
}

const styles = StyleSheet.create({
  anchored: { position: 'absolute' },
  unplaced: { left: 0, top: 0, opacity: 0 },
});
