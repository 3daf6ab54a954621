import type { CelChoice } from '@pegbar/editor';
import { celOf } from '@pegbar/model';
import { memo, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Thumbnail } from '@/features/canvas/thumbnail';
import { useEditor } from '@/features/editor/editor-context';
import { useCommand } from '@/features/editor/shortcuts';
import { useMayEdit } from '@/features/locks/use-may-edit';
import { IconButton } from '@/ui/icon-button';
import { ChevronLeft, ChevronRight, X } from '@/ui/icons';
import { useIsShort, useLayoutClass } from '@/ui/layout-class';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { LinkBadge } from './link-badge';
import { PlayButton } from './transport';

const CHOICE = { width: 72, height: 56 };
const STEP_NAMES = ['Stay', 'On 1s', 'On 2s', 'On 3s'];

const Choice = memo(function Choice({ drawing, letter }: CelChoice) {
  const { timeline, cursor } = useEditor();
  const isShown = useStore(
    cursor.state,
    (state) => state.drawing !== undefined && celOf(state.drawing) === celOf(drawing),
  );
  return (
    <Touchable
      aria-label={`Repeat ${letter}`}
      aria-current={isShown}
      onPress={() => timeline.repeatDrawing(drawing.id)}
      style={[styles.choice, isShown && styles.shown]}
    >
      <Thumbnail layers={drawing.layers} size="close" style={styles.picture} />
      <LinkBadge letter={letter} style={styles.letter} />
    </Touchable>
  );
});

function Choices() {
  const { timeline, cursor } = useEditor();
  const sequence = useStore(cursor.state, (state) => state.sequence);
  const choices = useMemo(() => (sequence ? timeline.celChoices(sequence) : []), [timeline, sequence]);
  return (
    <FlatList
      horizontal
      data={choices}
      keyExtractor={({ drawing }) => celOf(drawing)}
      renderItem={({ item }) => <Choice {...item} />}
      getItemLayout={(_, index) => ({ index, length: CHOICE.width, offset: index * CHOICE.width })}
      initialNumToRender={16}
      windowSize={3}
      ListEmptyComponent={<Text secondary>This sequence has no drawing to repeat yet.</Text>}
      contentContainerStyle={styles.row}
      style={styles.choices}
    />
  );
}

function Stepping() {
  const { repeating } = useEditor().timeline;
  const stepFrames = useStore(repeating, (state) => state.stepFrames);
  const name = STEP_NAMES[stepFrames]!;
  return (
    <>
      <IconButton {...useCommand('Previous frame')} icon={ChevronLeft} />
      <IconButton {...useCommand('Next frame')} icon={ChevronRight} />
      <IconButton
        label={`Step after each tap: ${name}`}
        onPress={() => repeating.setState({ stepFrames: (stepFrames + 1) % STEP_NAMES.length })}
        style={styles.step}
      >
        <Text strong maxFontSizeMultiplier={1.2}>
          {name}
        </Text>
      </IconButton>
    </>
  );
}

export function useIsRepeating(): boolean {
  const isOpen = useStore(useEditor().timeline.repeating, (state) => state.isOpen);
  return useMayEdit() && isOpen;
}

/** The sequence's drawings, each once. A tap shows one from the playhead on, and steps on through the sound. */
export function RepeatBar() {
  const { timeline } = useEditor();
  const [isRepeating, isShort, layout] = [useIsRepeating(), useIsShort(), useLayoutClass()];
  const hasTwoRows = layout === 'phone' && !isShort;
  if (!isRepeating) return null;
  return (
    <View role="toolbar" aria-label="Repeat drawing" style={styles.bar}>
      <View style={styles.row}>
        <IconButton label="Stop repeating" icon={X} onPress={timeline.toggleRepeating} />
        <View style={hasTwoRows ? styles.choices : styles.words}>
          <Text strong numberOfLines={1}>
            Repeat drawing
          </Text>
          <Text size="small" secondary numberOfLines={1}>
            Tap to place at the playhead
          </Text>
        </View>
        {!hasTwoRows && <Choices />}
        {isShort && <PlayButton />}
        <Stepping />
      </View>
      {hasTwoRows && (
        <View style={styles.row}>
          <Choices />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    padding: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.panel,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { marginRight: space.lg },
  choices: { flex: 1 },
  choice: { ...CHOICE, padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.control },
  shown: { borderColor: colors.accent },
  picture: { flex: 1, borderRadius: 6 },
  letter: { right: 4, bottom: 4 },
  step: { width: 60, backgroundColor: colors.control },
});
