import { CHANGE_COLORS, laneOf, type Arrangement, type ReelPlayer } from '@pegbar/editor/reel';
import { frameLabel, type Shot, type Soundtrack, type Version } from '@pegbar/model';
import type { Size } from '@pegbar/render';
import { use, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { FrameSlider } from '@/features/reel/frame-slider';
import { PlayButtons } from '@/features/reel/play-buttons';
import { keysFor, PLAYER_KEYS } from '@/features/reel/player-keys';
import { PlayerPicture } from '@/features/reel/player-picture';
import { useReelPlayer } from '@/features/reel/use-reel-player';
import { useHardwareKeys } from '@/platform/hardware-keys';
import { useIsShort, useLayoutClass } from '@/ui/layout-class';
import { IsTopModal } from '@/ui/overlay/overlay';
import { Slider } from '@/ui/slider';
import { Tabs } from '@/ui/tabs';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/tokens';
import { overlaid, sideBySide } from './arrangement';
import { nameOf, VersionChooser } from './version-chooser';

const VIEWS = ['Side by side', 'Overlaid', 'Changes'] as const;
const SIDES = ['Before', 'After'] as const;

/** From the panel's Close button, which would take Space for itself. */
const takeFocus = (view: View | null) => view?.focus();

function laneFor(shot: Shot, version: Version | undefined) {
  const { revision, frameCount } = version ?? shot;
  const path = `/shots/${shot.id}${version ? `/versions/${version.id}` : ''}`;
  return laneOf([{ path, revision, frameCount: Math.max(1, frameCount) }]);
}

function Counter({ player, fps }: { player: ReelPlayer; fps: number }) {
  const frame = useStore(player.state, (state) => state.frame);
  return (
    <Text size="small" secondary tabular style={styles.counter}>
      {frameLabel(frame, fps)}
    </Text>
  );
}

/** The shorter of the two holds its last frame, and says so. */
function Caption({ player, name, frameCount }: { player: ReelPlayer; name: string; frameCount: number }) {
  const hasEnded = useStore(player.state, ({ frame }) => frame > frameCount);
  return (
    <Text size="small" numberOfLines={1} style={styles.caption}>
      {hasEnded ? `${name} · ended at frame ${frameCount}` : name}
    </Text>
  );
}

export interface ComparisonProps {
  shot: Shot;
  /** Newest first. */
  versions: readonly Version[];
  soundtrack: Soundtrack | null;
  firstVersionId: string;
  firstFrame: number;
}

export function Comparison({ shot, versions, soundtrack, firstVersionId, firstFrame }: ComparisonProps) {
  const [ids, setIds] = useState([firstVersionId, undefined]);
  const [view, setView] = useState<(typeof VIEWS)[number]>('Side by side');
  const [fade, setFade] = useState(0.5);
  const [isPhone, isShort] = [useLayoutClass() === 'phone', useIsShort()];
  const chosen = useMemo(() => ids.map((id) => versions.find((each) => each.id === id)), [ids, versions]);
  const programme = useMemo(
    () => ({ lanes: chosen.map((version) => laneFor(shot, version)), soundtrack }),
    [chosen, shot, soundtrack],
  );
  const player = useReelPlayer(programme, { fps: shot.fps, frame: firstFrame, isLooping: true });
  const arrange = useCallback(
    (room: Size) =>
      view === 'Side by side'
        ? sideBySide(room, shot)
        : overlaid(room, view === 'Changes' ? 'changes' : fade),
    [view, shot, fade],
  );
  useHardwareKeys(keysFor(use(IsTopModal) ? player : undefined, PLAYER_KEYS), 'modal');
  if (!player) return null;

  const captions = ({ areas }: Arrangement) =>
    areas.map(({ x, y, width }, side) => (
      <View key={SIDES[side]} style={[styles.corner, { left: x, top: y, width }]}>
        <Caption player={player} name={nameOf(chosen[side])} frameCount={programme.lanes[side]!.frameCount} />
      </View>
    ));
  const isInRow = !isPhone || isShort;
  return (
    <>
      <View style={[styles.choices, isInRow && styles.row]}>
        <Tabs tabs={VIEWS} selected={view} onSelect={setView} />
        <View style={[styles.choosers, isInRow && styles.choosersInRow]}>
          {SIDES.map((label, side) => (
            <VersionChooser
              key={label}
              label={label}
              versions={versions}
              chosen={chosen[side]}
              color={view === 'Changes' ? CHANGE_COLORS[side] : undefined}
              onChoose={(id) => setIds(ids.map((each, i) => (i === side ? id : each)))}
            />
          ))}
        </View>
      </View>
      <View ref={takeFocus} tabIndex={-1} style={styles.pictures}>
        <PlayerPicture player={player} arrange={arrange}>
          {(arrangement) => view === 'Side by side' && captions(arrangement)}
        </PlayerPicture>
      </View>
      {view === 'Overlaid' && (
        <View style={[styles.row, styles.fade]}>
          <Text size="small" secondary>
            Before
          </Text>
          <Slider label="Fade" value={fade} onChange={setFade} style={styles.grow} />
          <Text size="small" secondary>
            After
          </Text>
        </View>
      )}
      <View style={[styles.row, styles.transport]}>
        <PlayButtons player={player} />
        <FrameSlider label="Frame" player={player} style={styles.grow} />
        <Counter player={player} fps={shot.fps} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grow: { flex: 1 },
  choices: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.sm },
  choosers: { flexDirection: 'row', gap: space.sm },
  choosersInRow: { flex: 1, maxWidth: 520, marginLeft: space.lg },
  pictures: { flex: 1, outlineWidth: 0, backgroundColor: colors.backdrop },
  corner: { position: 'absolute', padding: space.sm, alignItems: 'flex-start', pointerEvents: 'none' },
  caption: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.round,
    overflow: 'hidden',
    backgroundColor: colors.scrim,
  },
  fade: { alignSelf: 'center', width: '100%', maxWidth: 480, gap: space.sm, paddingHorizontal: space.lg },
  transport: { gap: space.xs, padding: space.xs, paddingRight: space.lg },
  counter: { minWidth: 92, textAlign: 'right' },
});
