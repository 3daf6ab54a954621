import { SOUNDTRACK_ID, type SoundTrack } from '@pegbar/editor';
import { memo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { ROW_HEIGHT } from '@/features/timeline/timeline-view';
import { useContextPress } from '@/ui/context-press';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Crosshair, Music, Volume2, VolumeX } from '@/ui/icons';
import { useLayoutClass } from '@/ui/layout-class';
import { Text } from '@/ui/text';
import { colors, sizes, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { TrackMenu } from './track-menu';

export const SoundHeader = memo(function SoundHeader({ track }: { track: SoundTrack }) {
  const { sound } = useEditor();
  const { name, muted } = track;
  const isSoundtrack = track.id === SOUNDTRACK_ID;
  const isOutOfLine = useStore(
    sound.soundtrack.state,
    (film) => isSoundtrack && film?.placeFrames !== track.offsetFrames,
  );
  const isPhone = useLayoutClass() === 'phone';
  const anchor = useRef<View>(null);
  const [isOpen, setOpen] = useState(false);
  const open = () => setOpen(true);
  const menuPress = useContextPress(open);
  const icon = muted ? VolumeX : isSoundtrack ? Music : Volume2;

  return (
    <View style={styles.header}>
      <IconButton
        label={`${muted ? 'Unmute' : 'Mute'} ${name}`}
        onPress={() => sound.change(track, { muted: !muted })}
      >
        <Icon icon={icon} size={sizes.smallIcon} color={colors.textSecondary} />
      </IconButton>
      <Touchable
        ref={anchor}
        aria-label={name}
        aria-expanded={isOpen}
        onPress={open}
        {...menuPress}
        style={styles.name}
      >
        <Text secondary size={isPhone ? 'small' : 'body'} numberOfLines={1}>
          {name}
        </Text>
      </Touchable>
      {isOutOfLine && !isPhone && (
        <IconButton label="Line up with the film" onPress={() => void sound.lineUp()}>
          <Icon icon={Crosshair} size={sizes.smallIcon} color={colors.information} />
        </IconButton>
      )}
      {isOpen && <TrackMenu track={track} anchor={anchor} onClose={() => setOpen(false)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { height: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, justifyContent: 'center', paddingRight: space.xs },
});
