import { KEY_ROW_HEIGHT, openKeySurface, type KeySurface } from '@pegbar/editor';
import { keysOf, type Track } from '@pegbar/model';
import { memo, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { ScrolledFrames } from '@/features/timeline/scrolled';
import { SurfaceArea } from '@/features/timeline/surface-area';
import { SurfaceButton } from '@/features/timeline/surface-button';
import { CLIPPED } from '@/features/timeline/timeline-styles';
import { edgeScrollSpeed } from '@/ui/hold-drag/edge-scroll';
import { Icon } from '@/ui/icon';
import { Spline, Video } from '@/ui/icons';
import { useIsShort, useLayoutClass } from '@/ui/layout-class';
import { Text } from '@/ui/text';
import { colors, sizes, space } from '@/ui/tokens';
import { KeyRow } from './key-marks';
import { KeyMenu } from './key-menu';
import { useChosenTrack, useIsAnimating, useTrackName } from './use-keys';

function TrackName({ track, width }: { track: Track; width: number }) {
  const { motion } = useEditor();
  const [isChosen, isAnimating, name] = [useChosenTrack() === track, useIsAnimating(), useTrackName(track)];
  const isCurrent = isChosen && isAnimating;
  const isPhone = useLayoutClass() === 'phone';
  return (
    <SurfaceButton
      label={`Keys of ${name}`}
      isCurrent={() => isCurrent}
      onActivate={() => motion.animate(track)}
      style={[styles.name, { width }]}
    >
      <View>
        <Icon
          icon={track === null ? Video : Spline}
          size={sizes.smallIcon}
          color={isCurrent ? colors.accent : colors.textSecondary}
        />
      </View>
      <Text
        strong={isCurrent}
        secondary={!isCurrent}
        size={isPhone ? 'small' : 'body'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.words}
      >
        {name}
      </Text>
    </SurfaceButton>
  );
}

function MenuOver({ surface }: { surface: KeySurface }) {
  const open = useStore(surface.menu, (state) => state.open);
  const anchor = useRef<View>(null);
  return (
    <>
      <View ref={anchor} collapsable={false} style={[styles.anchor, { left: open?.at.x }]} />
      {open && <KeyMenu place={open.place} anchor={anchor} onClose={surface.closeMenu} />}
    </>
  );
}

function TrackRow({ track, namesWidth }: { track: Track; namesWidth: number }) {
  const editor = useEditor();
  const surface = useMemo(() => openKeySurface(editor, track, edgeScrollSpeed), [editor, track]);
  useEffect(() => surface.cancel, [surface]);
  const isEmpty = useStore(editor.previews.state, ({ content }) => keysOf(content, track).length === 0);
  const [isChosen, isAnimating] = [useChosenTrack() === track, useIsAnimating()];
  return (
    <View>
      <SurfaceArea
        input={surface}
        testID={track === null ? 'camera-keys' : 'sequence-keys'}
        style={styles.row}
      >
        <TrackName track={track} width={namesWidth} />
        <View style={[styles.keys, CLIPPED]}>
          <ScrolledFrames>
            <KeyRow track={track} />
          </ScrolledFrames>
          {isEmpty && (
            <Text size="small" secondary numberOfLines={1} style={styles.empty}>
              {isChosen && isAnimating ? 'Go to a frame, then drag on the canvas' : 'No keys'}
            </Text>
          )}
        </View>
      </SurfaceArea>
      <MenuOver surface={surface} />
    </View>
  );
}

/** The keys of the current sequence and of the camera. A row stays while any sequence has keys, so the canvas keeps its size. */
export const KeyStrip = memo(function KeyStrip({ namesWidth }: { namesWidth: number }) {
  const { previews, cursor } = useEditor();
  const sequenceId = useStore(cursor.state, ({ sequence }) => sequence?.id);
  const cameraMoves = useStore(previews.state, ({ content }) => content.camera !== undefined);
  const sequencesMove = useStore(previews.state, ({ content }) => content.sequences.some(({ keys }) => keys));
  const [chosen, isAnimating, isShort] = [useChosenTrack(), useIsAnimating(), useIsShort()];
  const all = [(isAnimating || sequencesMove) && sequenceId, (isAnimating || cameraMoves) && null];
  const tracks = isShort ? [isAnimating && chosen] : all;
  return tracks.map(
    (track) =>
      track !== false &&
      track !== undefined && <TrackRow key={track ?? 'camera'} track={track} namesWidth={namesWidth} />,
  );
});

const styles = StyleSheet.create({
  row: { height: KEY_ROW_HEIGHT, flexDirection: 'row', boxShadow: `inset 0 1px 0 ${colors.panel}` },
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
  words: { flexShrink: 1, textAlign: 'left' },
  keys: { flex: 1, justifyContent: 'center' },
  empty: { position: 'absolute', left: space.xl, right: space.sm, pointerEvents: 'none' },
  anchor: { position: 'absolute', top: 0, width: 1, height: 1, pointerEvents: 'none' },
});
