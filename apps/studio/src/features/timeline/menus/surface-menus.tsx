import type { Point } from '@pegbar/render';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useSurface } from '../surface-context';
import { DrawingMenu } from './drawing-menu';
import { RulerMenu } from './ruler-menu';
import { SequenceMenu } from './sequence-menu';
import { useAsk } from './use-ask';

/** The menu keeps this far from the press, so that a drag can still start from under it. */
const CLEARANCE = 16;

/** The menu of whatever was long-pressed. It lies over the surface, with the same origin. */
export function SurfaceMenus() {
  const { menu, closeMenu } = useSurface();
  const open = useStore(menu, (state) => state.open);
  const anchor = useRef<View>(null);
  const { ask, asked } = useAsk();
  // The anchor stays where it was, for a panel that the menu opens.
  const [at, setAt] = useState<Point>({ x: 0, y: 0 });
  if (open && open.at !== at) setAt(open.at);
  const subject = open?.subject;
  const props = { anchor, ask, onClose: closeMenu };
  return (
    <>
      <View ref={anchor} collapsable={false} style={[styles.anchor, { left: at.x, top: at.y - CLEARANCE }]} />
      {subject?.of === 'drawing' && <DrawingMenu {...props} drawingId={subject.drawingId} />}
      {subject?.of === 'sequence' && <SequenceMenu {...props} sequenceId={subject.sequenceId} />}
      {subject?.of === 'ruler' && <RulerMenu {...props} frame={subject.frame} />}
      {asked}
    </>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', width: 1, height: CLEARANCE, pointerEvents: 'none' },
});
