import { isKey } from '@pegbar/editor';
import { frameLabel, shotLength } from '@pegbar/model';
import { memo, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { useCommand } from '@/features/editor/shortcuts';
import { useMayEdit } from '@/features/locks/use-may-edit';
import { useSoundMenuItems } from '@/features/sound/sound-rows';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import {
  BetweenVerticalStart,
  ChevronsLeft,
  ChevronsRight,
  Link,
  Magnet,
  Pause,
  Play,
  Plus,
  Repeat2,
  SkipBack,
  SkipForward,
} from '@/ui/icons';
import { useLayoutClass } from '@/ui/layout-class';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/tokens';
import { counted } from '@/ui/wording';
import { MenuButton } from './menus/menu-button';
import { OptionsMenu } from './menus/options-menu';
import { ResizeGrip } from './resize-grip';

/** Below this, what is used less is in the menu only. */
const WIDE_FROM_WIDTH = 1_100;
/** Below this, the shot's length has no room for its unit. */
const UNIT_FROM_WIDTH = 380;

function FrameCounter({ stacked }: { stacked: boolean }) {
  const { cursor, previews, replica } = useEditor();
  const fps = useStore(replica.state, ({ shot }) => shot.fps);
  const frame = useStore(cursor.state, (state) => state.frame);
  const length = useStore(previews.state, ({ content }) => shotLength(content));
  const hasUnit = useWindowDimensions().width >= UNIT_FROM_WIDTH;
  const size = stacked ? 'small' : 'body';
  return (
    <View style={[styles.counter, !stacked && styles.inLine]}>
      <Text strong tabular size={size} numberOfLines={1}>
        {frameLabel(frame, fps)}
      </Text>
      <Text secondary tabular size={size} numberOfLines={1}>
        of {hasUnit ? counted(length, 'frame') : length}
      </Text>
    </View>
  );
}

export function PlayButton() {
  const isPlaying = useStore(useEditor().playback.state, ({ direction }) => direction === 'forward');
  return (
    <IconButton
      {...useCommand('Play forward')}
      {...(isPlaying && { label: 'Pause' })}
      icon={isPlaying ? Pause : Play}
      tint={colors.text}
      style={styles.play}
    />
  );
}

function PlayButtons({ withKeys }: { withKeys: boolean }) {
  const { playback, cursor } = useEditor();
  const direction = useStore(playback.state, (state) => state.direction);
  const drawings = useStore(cursor.state, ({ sequence }) => sequence?.drawings);
  const hasKeys = useMemo(() => withKeys && drawings?.some(isKey), [withKeys, drawings]);
  const backward = useCommand('Play backward');
  const [previousKey, nextKey] = [useCommand('Previous key'), useCommand('Next key')];
  return (
    <View style={styles.buttons}>
      {hasKeys && <IconButton {...previousKey} icon={ChevronsLeft} />}
      <IconButton {...useCommand('Previous drawing')} icon={SkipBack} />
      <IconButton {...backward} {...(direction === 'backward' && { label: 'Pause' })}>
        <View style={styles.mirrored}>
          <Icon icon={direction === 'backward' ? Pause : Play} />
        </View>
      </IconButton>
      <PlayButton />
      <IconButton {...useCommand('Next drawing')} icon={SkipForward} />
      {hasKeys && <IconButton {...nextKey} icon={ChevronsRight} />}
    </View>
  );
}

function Modes() {
  const { timeline, playback } = useEditor();
  const keepTiming = useStore(timeline.session, (state) => state.keepTiming);
  const hasRange = useStore(playback.state, ({ range }) => range !== undefined);
  return (
    <View style={[styles.buttons, styles.modes]}>
      <IconButton
        {...useCommand('Keep timing')}
        icon={Magnet}
        selected={keepTiming}
        tint={keepTiming ? colors.accent : colors.textSecondary}
      />
      <IconButton
        {...useCommand('Playback range')}
        icon={Repeat2}
        selected={hasRange}
        tint={hasRange ? colors.information : colors.textSecondary}
      />
    </View>
  );
}

export const Transport = memo(function Transport() {
  const [addDrawing, addSequence] = [useCommand('Add drawing'), useCommand('Add sequence')];
  const inBetween = useCommand('Insert in-between');
  const repeat = useCommand('Repeat drawing');
  const isRepeating = useStore(useEditor().timeline.repeating, ({ isOpen }) => isOpen);
  const soundItems = useSoundMenuItems();
  const mayEdit = useMayEdit();
  const isPhone = useLayoutClass() === 'phone';
  const isWide = useWindowDimensions().width >= WIDE_FROM_WIDTH;
  return (
    <View style={styles.transport}>
      <ResizeGrip />
      <View style={styles.side}>
        <FrameCounter stacked={!isWide} />
        {!isPhone && <Modes />}
      </View>
      <PlayButtons withKeys={!isPhone} />
      <View style={[styles.side, styles.end, isPhone && styles.snug]}>
        {mayEdit && isWide && (
          <Button kind="quiet" icon={Plus} label={addSequence.label} onPress={addSequence.onPress} />
        )}
        {mayEdit && isWide && <IconButton {...inBetween} icon={BetweenVerticalStart} />}
        {mayEdit && isWide && <IconButton {...repeat} icon={Link} open={isRepeating} />}
        {mayEdit && isPhone && <IconButton {...addDrawing} icon={Plus} />}
        {mayEdit && !isPhone && <Button icon={Plus} label={addDrawing.label} onPress={addDrawing.onPress} />}
        <MenuButton label="Timeline options" menu={OptionsMenu} menuProps={{ soundItems }} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.sm,
    paddingHorizontal: space.xs,
  },
  side: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  counter: { flex: 1, paddingLeft: space.sm, pointerEvents: 'none' },
  inLine: { flexDirection: 'row', gap: space.lg },
  modes: { marginRight: space.md },
  end: { justifyContent: 'flex-end', gap: space.xs },
  snug: { flexGrow: 0, flexShrink: 0, flexBasis: 'auto', gap: 0 },
  buttons: { flexDirection: 'row' },
  mirrored: { transform: [{ scaleX: -1 }] },
  play: { backgroundColor: colors.control },
});
