import { frameLabel, shotLength } from '@pegbar/model';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { useCommand } from '@/features/editor/shortcuts';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { ListPlus, Pause, Play, Plus, SkipBack, SkipForward, Timer } from '@/ui/icons';
import { useLayoutClass } from '@/ui/layout-class';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/tokens';
import { HoldDialog } from './hold-dialog';

/** Below this, the buttons at the end lose their words. */
const WORDS_FROM_WIDTH = 1_000;

function FrameCounter() {
  const { cursor, previews, replica } = useEditor();
  const fps = useStore(replica.state, ({ shot }) => shot.fps);
  const frame = useStore(cursor.state, (state) => state.frame);
  const length = useStore(previews.state, ({ content }) => shotLength(content));
  const isPhone = useLayoutClass() === 'phone';
  return (
    <View style={[styles.side, isPhone ? styles.stacked : styles.counter]}>
      <Text strong tabular size={isPhone ? 'small' : 'body'} numberOfLines={1}>
        {frameLabel(frame, fps)}
      </Text>
      <Text secondary tabular size={isPhone ? 'small' : 'body'} numberOfLines={1}>
        of {length} {length === 1 ? 'frame' : 'frames'}
      </Text>
    </View>
  );
}

function PlayButtons() {
  const direction = useStore(useEditor().playback.state, (state) => state.direction);
  const [forward, backward] = [useCommand('Play forward'), useCommand('Play backward')];
  return (
    <View style={styles.buttons}>
      <IconButton {...useCommand('Previous drawing')} icon={SkipBack} />
      <IconButton {...backward} {...(direction === 'backward' && { label: 'Pause' })}>
        <View style={styles.mirrored}>
          <Icon icon={direction === 'backward' ? Pause : Play} />
        </View>
      </IconButton>
      <IconButton
        {...forward}
        {...(direction === 'forward' && { label: 'Pause' })}
        icon={direction === 'forward' ? Pause : Play}
        tint={colors.text}
        style={styles.play}
      />
      <IconButton {...useCommand('Next drawing')} icon={SkipForward} />
    </View>
  );
}

function HoldButton() {
  const { cursor, playback } = useEditor();
  const hasDrawing = useStore(cursor.state, ({ drawing }) => drawing !== undefined);
  const [drawing, setDrawing] = useState<typeof cursor.current.drawing>();
  function open(): void {
    playback.pause();
    setDrawing(cursor.current.drawing);
  }
  return (
    <>
      <IconButton label="Hold" icon={Timer} disabled={!hasDrawing} onPress={open} />
      {drawing && <HoldDialog drawing={drawing} onClose={() => setDrawing(undefined)} />}
    </>
  );
}

export function Transport() {
  const { timeline } = useEditor();
  const addDrawing = useCommand('Add drawing');
  const isPhone = useLayoutClass() === 'phone';
  const hasWords = useWindowDimensions().width >= WORDS_FROM_WIDTH;
  return (
    <View style={styles.transport}>
      <FrameCounter />
      <PlayButtons />
      <View style={[styles.side, styles.end, isPhone && styles.snug]}>
        {!isPhone && <HoldButton />}
        {hasWords ? (
          <Button kind="quiet" icon={Plus} label="Add sequence" onPress={timeline.addSequence} />
        ) : (
          <IconButton label="Add sequence" icon={ListPlus} onPress={timeline.addSequence} />
        )}
        {isPhone ? (
          <IconButton {...addDrawing} icon={Plus} />
        ) : (
          <Button icon={Plus} label={addDrawing.label} onPress={addDrawing.onPress} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.xs,
    paddingHorizontal: space.md,
  },
  side: { flexGrow: 1, flexShrink: 1, flexBasis: 0, flexDirection: 'row', alignItems: 'center' },
  counter: { gap: space.lg },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  end: { justifyContent: 'flex-end', gap: space.xs },
  snug: { flexGrow: 0, flexShrink: 0, flexBasis: 'auto', gap: 0, marginRight: -space.sm },
  buttons: { flexDirection: 'row' },
  mirrored: { transform: [{ scaleX: -1 }] },
  play: { backgroundColor: colors.control },
});
