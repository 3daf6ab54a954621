import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { colors, floatingSurface, radius } from './tokens';

const SLIDE_MS = 160;

interface CardCellProps {
  x: number;
  y: number;
  width: number;
  /** It follows the hand, above the others. */
  isHeld: boolean;
  onLayout: (event: LayoutChangeEvent) => void;
  children: ReactNode;
}

/** A card's place in its grid. It slides to a new one. */
export function CardCell({ x, y, width, isHeld, onLayout, children }: CardCellProps) {
  const [corner] = useState(() => new Animated.ValueXY({ x, y }));
  const [shown] = useState(() => ({ x, y, width }));
  useLayoutEffect(() => {
    if (shown.x === x && shown.y === y) return;
    // Only a move slides: not a change of the window's size.
    if (isHeld || shown.width !== width) corner.setValue({ x, y });
    else {
      const easing = Easing.out(Easing.quad);
      Animated.timing(corner, {
        toValue: { x, y },
        duration: SLIDE_MS,
        easing,
        useNativeDriver: false,
      }).start();
    }
    Object.assign(shown, { x, y, width });
  }, [corner, shown, x, y, width, isHeld]);

  return (
    <Animated.View
      onLayout={onLayout}
      style={[styles.cell, corner.getLayout(), { width }, isHeld && styles.held]}
    >
      {children}
      {isHeld && <View style={styles.ring} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute', borderRadius: radius.panel },
  held: { zIndex: 1, boxShadow: floatingSurface.boxShadow },
  ring: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radius.panel,
    pointerEvents: 'none',
  },
});
