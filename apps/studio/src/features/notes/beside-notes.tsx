import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { useLayoutClass } from '@/ui/layout-class';
import { PANEL_ROOM } from './use-canvas-beside-panel';

/** Lies over the part of the stage that the notes' popover leaves free. */
export function BesideNotes({ children }: { children: ReactNode }) {
  const isReading = useStore(useEditor().notes.state, (state) => state.isReading);
  const isPhone = useLayoutClass() === 'phone';
  return <View style={[styles.stage, { right: isReading && !isPhone ? PANEL_ROOM : 0 }]}>{children}</View>;
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', top: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
});
