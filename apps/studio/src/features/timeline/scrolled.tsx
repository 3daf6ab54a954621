import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { originOf, PAGE, useViewport } from './timeline-view';

// Scrolling renders only these two: their children are made by a parent that does not follow it.

/** The tracks' container. Place things in it by `useLeftOfFrame`. */
export function ScrolledFrames({ children }: { children: ReactNode }) {
  const offset = useViewport((view) => view.scrollX - originOf(view));
  const width = useViewport((view) => PAGE + view.width);
  return <View style={[styles.scrolled, { width, transform: [{ translateX: -offset }] }]}>{children}</View>;
}

export function ScrolledRows({ children }: { children: ReactNode }) {
  const scrollY = useViewport((view) => view.scrollY);
  const height = useViewport((view) => view.scrollY + view.height);
  return <View style={[styles.rows, { height, transform: [{ translateY: -scrollY }] }]}>{children}</View>;
}

const styles = StyleSheet.create({
  scrolled: { flexGrow: 1, pointerEvents: 'box-none' },
  rows: { flexDirection: 'row', pointerEvents: 'box-none' },
});
