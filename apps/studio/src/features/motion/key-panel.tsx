import { keyOrPoseAt, type KeyChange } from '@pegbar/editor';
import { EASINGS, findSequence, LIMITS, motionOf } from '@pegbar/model';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import type { OpenPanelProps } from '@/features/editor/panel-button';
import { useLiveChange } from '@/features/sound/use-live-change';
import { Button } from '@/ui/button';
import { Crosshair } from '@/ui/icons';
import { Panel } from '@/ui/panel';
import { PanelSection } from '@/ui/panel-section';
import { SliderRow } from '@/ui/slider-row';
import { Text } from '@/ui/text';
import { ToggleButton } from '@/ui/toggle-button';
import { space } from '@/ui/tokens';
import { EASING_NAMES } from './easings';
import { NumberField } from './number-field';
import { useChosenPlace, useIsOnKey, useMayChange, useTrackName } from './use-keys';

const OFFSETS = { least: -LIMITS.keyOffsetPx, most: LIMITS.keyOffsetPx };
const EASING_ROWS = [EASINGS.slice(0, 2), EASINGS.slice(2)];
const MOST_PARALLAX_PERCENT = 200;

function WholeSequence({ sequenceId, onClose }: { sequenceId: string; onClose: () => void }) {
  const { motion, previews } = useEditor();
  const parallax = useStore(
    previews.state,
    ({ content }) => motionOf(findSequence(content, sequenceId) ?? {}).parallax,
  );
  const following = useLiveChange(() => motion.adjustParallax(sequenceId));
  const disabled = !useMayChange(sequenceId);
  function placePivot(): void {
    motion.state.setState({ placesPivot: true });
    onClose();
  }
  return (
    <PanelSection title="At every frame">
      <SliderRow
        label="Follows camera"
        unit="%"
        max={MOST_PARALLAX_PERCENT}
        step={5}
        disabled={disabled}
        value={Math.round(parallax * 100)}
        onChange={(percent) => following.show(percent / 100)}
        onCommit={following.commit}
      />
      <Text size="small" secondary style={styles.note}>
        Under 100% it lies far away, and over 100% in front. At 0% it stays in the frame, as a title does.
      </Text>
      <Button label="Place pivot" icon={Crosshair} disabled={disabled} onPress={placePivot} />
    </PanelSection>
  );
}

/** The numbers of the key at the playhead. Between keys, changing one makes a key. */
export function KeyPanel(panel: OpenPanelProps) {
  const { motion, previews } = useEditor();
  const place = useChosenPlace();
  const { track, frame } = place;
  const key = keyOrPoseAt(
    useStore(previews.state, ({ content }) => content),
    place,
  );
  const [name, isOnKey, editable] = [useTrackName(track), useIsOnKey(track), useMayChange(track)];
  const fade = useLiveChange<KeyChange>(() => motion.adjust());
  const change = (to: KeyChange) => motion.change(to, place);
  const heading = (
    <>
      <Text strong role="heading" numberOfLines={1}>
        {name}
      </Text>
      <Text size="small" secondary tabular numberOfLines={1}>
        {isOnKey ? `Key at frame ${frame}` : `A change sets a key at frame ${frame}`}
      </Text>
    </>
  );
  return (
    <Panel {...panel} title="Key settings" heading={heading} width={344}>
      <View style={styles.row}>
        <NumberField
          label="X"
          {...OFFSETS}
          editable={editable}
          value={key.x}
          onCommit={(x) => change({ x })}
        />
        <NumberField
          label="Y"
          {...OFFSETS}
          editable={editable}
          value={key.y}
          onCommit={(y) => change({ y })}
        />
      </View>
      <View style={styles.row}>
        <NumberField
          label={track === null ? 'Zoom %' : 'Scale %'}
          least={100 / LIMITS.keyScale}
          most={100 * LIMITS.keyScale}
          editable={editable}
          value={key.scale * 100}
          onCommit={(percent) => change({ scale: percent / 100 })}
        />
        <NumberField
          label="Rotation °"
          least={-LIMITS.keyDegrees}
          most={LIMITS.keyDegrees}
          editable={editable}
          value={key.rotation}
          onCommit={(rotation) => change({ rotation })}
        />
      </View>
      <SliderRow
        label="Opacity"
        unit="%"
        max={100}
        step={1}
        disabled={!editable}
        value={Math.round(key.opacity * 100)}
        onChange={(percent) => fade.show({ opacity: percent / 100 })}
        onCommit={fade.commit}
      />
      <PanelSection title="On to the next key">
        <View style={styles.choices}>
          {EASING_ROWS.map((row) => (
            <View key={row[0]} style={styles.row}>
              {row.map((easing) => (
                <ToggleButton
                  key={easing}
                  style={styles.easing}
                  label={EASING_NAMES[easing]}
                  on={key.easing === easing}
                  disabled={!editable}
                  onChange={() => motion.setEasing(easing)}
                />
              ))}
            </View>
          ))}
        </View>
      </PanelSection>
      {track !== null && <WholeSequence sequenceId={track} onClose={panel.onClose} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  easing: { flexGrow: 1, flexBasis: 0, alignItems: 'center' },
  choices: { gap: space.sm },
  note: { marginBottom: space.md },
});
