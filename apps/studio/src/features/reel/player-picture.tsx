import type { Arrangement, ReelPlayer } from '@pegbar/editor/reel';
import type { Size } from '@pegbar/render';
import { UnreachableError } from '@pegbar/sync';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { DisplayView } from '@/platform/display/display-view';
import { errorMessage } from '@/ui/error-message';
import { CircleAlert, CloudOff } from '@/ui/icons';
import { Notice } from '@/ui/notice';
import { colors, radius, space } from '@/ui/tokens';

/** A shorter wait passes without a spinner, which would only flicker. */
const QUIET_WAIT_MS = 300;

function Spinner() {
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), QUIET_WAIT_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isDue && (
      <View style={styles.spinner}>
        <ActivityIndicator aria-label="Loading the picture" color={colors.text} />
      </View>
    )
  );
}

function KeepAwake() {
  // A browser gives no wake lock to a plain http address, and releasing none would throw.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function Waiting({ player }: { player: ReelPlayer }) {
  const isWaiting = useStore(player.state, (state) => state.isWaiting);
  const error = useStore(player.state, (state) => state.error);
  if (!error) return isWaiting && <Spinner />;
  const offline = error instanceof UnreachableError;
  const message = offline ? 'No connection. It goes on when the server is back.' : errorMessage(error);
  return <Notice icon={offline ? CloudOff : CircleAlert} tint={colors.danger} message={message} />;
}

interface PlayerPictureProps {
  player: ReelPlayer;
  /** It must stay the same function for as long as it gives the same. */
  arrange: (room: Size) => Arrangement;
  /** What lies over the pictures. */
  children?: (arrangement: Arrangement) => ReactNode;
}

/** Fills the room that it is given with a player's pictures. A tap on them plays or pauses. */
export function PlayerPicture({ player, arrange, children }: PlayerPictureProps) {
  const isPlaying = useStore(player.state, (state) => state.isPlaying);
  const [room, setRoom] = useState<Size>();
  useEffect(() => room && player.screen.arrange(arrange(room)), [player, arrange, room]);
  return (
    <View
      testID="player picture"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
      style={styles.room}
    >
      <DisplayView onDisplay={player.screen.showOn} />
      <Pressable aria-hidden tabIndex={-1} onPress={() => player.toggle()} style={styles.toggle} />
      {room && children?.(arrange(room))}
      {isPlaying && <KeepAwake />}
      <View style={styles.middle}>
        <Waiting player={player} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, overflow: 'hidden' },
  toggle: { position: 'absolute', inset: 0, cursor: 'auto', outlineWidth: 0 },
  middle: {
    position: 'absolute',
    inset: space.lg,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  spinner: { padding: space.md, borderRadius: radius.round, backgroundColor: colors.scrim },
});
