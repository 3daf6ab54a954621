import type { BrushSubject } from '@pegbar/editor';
import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';

/** A stroke of a brush or a dab of a tip. `subject` must stay the same object from one render to the next. */
export function BrushPicture({ subject }: { subject: BrushSubject }) {
  const { pictures, tips } = useEditor().brushes;
  const tipsLoaded = useStore(tips.state, (state) => state.loadedCount);
  const [uri, setUri] = useState(() => pictures.peek(subject));
  useEffect(() => pictures.request(subject, setUri), [pictures, subject, tipsLoaded]);
  return (
    <View aria-hidden style={[styles.frame, { width: subject.width, height: subject.height }]}>
      {uri !== undefined && (
        <Image source={{ uri }} fadeDuration={0} resizeMode="contain" style={styles.picture} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', maxWidth: '100%', pointerEvents: 'none' },
  picture: { flex: 1 },
});
