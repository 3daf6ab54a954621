import type { DrawingNode } from '@pegbar/model';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '@/features/canvas/thumbnail';
import { useEditor } from '@/features/editor/editor-context';
import { Icon } from '@/ui/icon';
import { EyeOff } from '@/ui/icons';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/tokens';
import { LinkBadge } from './link-badge';
import { SurfaceButton } from './surface-button';
import { BLOCK_INSET, BLOCK_RADIUS, MARK_COLORS, SELECTED_BLOCK } from './timeline-styles';
import { ROW_HEIGHT } from './timeline-view';

/** A narrower drawing has no block of its own, and no picture. */
export const NARROWEST_BLOCK = 20;
const THUMBNAIL_WIDTH = 44;
const LINK_ICON_FROM_WIDTH = 40;
const HOLD_SHOWN_FROM_WIDTH = 76;

interface DrawingBlockProps {
  drawing: DrawingNode;
  /** From 1, within its sequence. */
  number: number;
  left: number;
  width: number;
  selected: boolean;
  carried: boolean;
  linkLetter: string | undefined;
}

export const DrawingBlock = memo(function DrawingBlock(props: DrawingBlockProps) {
  const { drawing, number, left, width, selected, carried, linkLetter } = props;
  const { timeline, cursor, playback } = useEditor();
  const { id, holdFrames, hidden, mark, layers } = drawing;

  function activate(): void {
    playback.pause();
    if (cursor.current.selectedDrawings.length > 0) timeline.selection.pick(id);
    else cursor.showDrawing(id);
  }

  return (
    <SurfaceButton
      label={[
        `Drawing ${number}`,
        `hold ${holdFrames}`,
        mark,
        hidden && 'hidden',
        linkLetter && `linked as ${linkLetter}`,
      ]
        .filter(Boolean)
        .join(', ')}
      isCurrent={(state) => state.drawing?.id === id}
      selected={selected}
      onActivate={activate}
      menu={{ of: 'drawing', drawingId: id }}
      style={[styles.place, carried && styles.carried, { left, width }]}
    >
      <View style={[styles.block, selected && styles.selected]}>
        <View style={styles.picture}>
          <Thumbnail layers={layers} style={[StyleSheet.absoluteFill, hidden && styles.hidden]} />
          {selected && <View style={styles.tint} />}
          {hidden && <Icon icon={EyeOff} size={14} />}
          {linkLetter && (
            <LinkBadge letter={linkLetter} withIcon={width >= LINK_ICON_FROM_WIDTH} style={styles.link} />
          )}
        </View>
        {width >= HOLD_SHOWN_FROM_WIDTH && (
          <Text size="small" secondary={!selected} tabular maxFontSizeMultiplier={1}>
            {holdFrames}
          </Text>
        )}
        {mark && <View style={[styles.mark, styles[mark], { backgroundColor: MARK_COLORS[mark] }]} />}
      </View>
    </SurfaceButton>
  );
});

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    top: 0,
    height: ROW_HEIGHT,
    paddingVertical: BLOCK_INSET,
    paddingHorizontal: 1,
  },
  carried: { opacity: 0.3 },
  block: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + 2,
    paddingHorizontal: 3,
    borderRadius: BLOCK_RADIUS,
    backgroundColor: colors.control,
    pointerEvents: 'none',
  },
  selected: { backgroundColor: SELECTED_BLOCK },
  picture: {
    width: THUMBNAIL_WIDTH,
    height: 32,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  link: { left: -2, bottom: -3 },
  hidden: { opacity: 0.15 },
  tint: { position: 'absolute', inset: 0, borderRadius: 4, backgroundColor: `${colors.accent}59` },
  // They differ in shape as well as in colour.
  mark: {
    position: 'absolute',
    top: 2,
    left: 3,
    width: 11,
    height: 11,
    borderWidth: 1.5,
    borderColor: colors.bar,
  },
  key: { borderRadius: 2, transform: [{ rotate: '45deg' }] },
  breakdown: { borderRadius: radius.round },
});
