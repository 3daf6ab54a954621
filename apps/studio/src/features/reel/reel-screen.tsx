import type { Lane, ReelPlayer } from '@pegbar/editor/reel';
import type { MemberFilm, Shot, Soundtrack } from '@pegbar/model';
import type { Size } from '@pegbar/render';
import { router, useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useFilmChannel } from '@/features/live/film-channel';
import { NoteComposer } from '@/features/notes/note-composer';
import { useResource } from '@/features/server-data/resource';
import { useHardwareKeys } from '@/platform/hardware-keys';
import { Clapperboard } from '@/ui/icons';
import { Page } from '@/ui/page';
import { EmptyState, ErrorState, LoadingState } from '@/ui/states';
import { colors } from '@/ui/tokens';
import { filmLaneOf, stopAtFrame, type FramePlace, type ShotClip } from './film-lane';
import { FrameNotes } from './frame-notes';
import { useNoteCounts } from './open-notes';
import { keysFor, REEL_KEYS } from './player-keys';
import { PlayerPicture } from './player-picture';
import { ReelHeader } from './reel-header';
import { ReelTransport } from './reel-transport';
import { useReelPlayer } from './use-reel-player';

const wholeRoom = ({ width, height }: Size) => ({ areas: [{ x: 0, y: 0, width, height }] });

interface PlayingProps {
  title: string;
  lane: Lane<ShotClip>;
  soundtrack: Soundtrack | null;
  firstShotId: string | undefined;
  onBack: () => void;
}

function Playing({ title, lane, soundtrack, firstShotId, onBack }: PlayingProps) {
  const programme = useMemo(() => ({ lanes: [lane], soundtrack }), [lane, soundtrack]);
  const { clip, framesBefore } = lane.clips.find((each) => each.clip.id === firstShotId) ?? lane.clips[0]!;
  const player = useReelPlayer(programme, { fps: clip.fps, frame: framesBefore + 1, isPlaying: true });
  const [notedIds, setNotedIds] = useState<readonly string[]>([]);
  const counts = useNoteCounts(clip.filmId, notedIds);
  const [noted, setNoted] = useState<FramePlace>();
  const isFocused = useIsFocused();
  const startNote = (on: ReelPlayer) => setNoted(stopAtFrame({ player: on, lane }));
  useHardwareKeys(keysFor(isFocused ? player : undefined, { ...REEL_KEYS, c: startNote }));

  if (!player) return <LoadingState label="Loading the film" />;
  const reel = { player, lane };
  return (
    <SafeAreaView style={styles.screen}>
      <ReelHeader {...reel} title={title} onBack={onBack} />
      <View style={styles.picture}>
        <PlayerPicture player={player} arrange={wholeRoom}>
          {({ areas }) => <FrameNotes {...reel} counts={counts} room={areas[0]!} />}
        </PlayerPicture>
      </View>
      <ReelTransport {...reel} counts={counts} onAddNote={() => startNote(player)} />
      {noted && (
        <NoteComposer
          {...noted}
          isFromServer
          onAdded={() => setNotedIds([...notedIds, noted.shotId])}
          onClose={() => setNoted(undefined)}
        />
      )}
    </SafeAreaView>
  );
}

/** Every shot of a film in order, as last saved. */
export function ReelScreen({ filmId, firstShotId }: { filmId: string; firstShotId: string | undefined }) {
  const path = `/films/${encodeURIComponent(filmId)}`;
  const film = useResource<MemberFilm>(path);
  const shots = useResource<Shot[]>(`${path}/shots`);
  const sound = useResource<{ soundtrack: Soundtrack | null }>(`${path}/soundtrack`);
  const lane = useMemo(() => shots.value && filmLaneOf(shots.value), [shots.value]);
  useFilmChannel(filmId);
  const onBack = () => router.dismissTo(`/film/${filmId}`);

  if (film.value && lane?.frameCount && sound.value)
    return <Playing title={film.value.title} {...sound.value} {...{ lane, firstShotId, onBack }} />;
  const failed = [film, shots, sound].filter(({ value, error }) => error && !value);
  return (
    <Page title={film.value?.title ?? ''} onBack={onBack}>
      {failed[0] ? (
        <ErrorState error={failed[0].error} onRetry={() => failed.forEach(({ retry }) => retry())} />
      ) : lane?.frameCount === 0 ? (
        <EmptyState
          icon={Clapperboard}
          title="Nothing to play yet"
          message="Once the film has a shot, it plays here."
        />
      ) : (
        <LoadingState label="Loading the film" />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.bar },
  picture: { flex: 1, backgroundColor: colors.backdrop },
});
