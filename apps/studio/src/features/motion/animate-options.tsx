import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { PanelButton, type OpenPanelProps } from '@/features/editor/panel-button';
import { useCommand } from '@/features/editor/shortcuts';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { ChevronLeft, ChevronRight, DiamondMinus, DiamondPlus, Settings2, Spline, Video } from '@/ui/icons';
import { useLayoutClass } from '@/ui/layout-class';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/tokens';
import { KeyPanel } from './key-panel';
import { useChosenTrack, useIsOnKey, useMayChange } from './use-keys';

export function AnimateButton() {
  return <IconButton {...useCommand('Animate')} label="Move over time" icon={Spline} />;
}

/** It opens off to the side, to leave the middle of the canvas and the Play button in sight. */
function KeyPanelAside({ onClose }: OpenPanelProps) {
  const anchor = useRef<View>(null);
  return (
    <>
      <View ref={anchor} collapsable={false} style={styles.aside} />
      <KeyPanel anchor={anchor} onClose={onClose} />
    </>
  );
}

/** The Animate tool's bar. */
export function AnimateOptions() {
  const { motion } = useEditor();
  const track = useChosenTrack();
  const [isOnKey, mayChange] = [useIsOnKey(track), useMayChange(track)];
  const placesPivot = useStore(motion.state, (state) => state.placesPivot);
  const [ofSequence, ofCamera] = [useCommand('Animate'), useCommand('Animate camera')];
  const [previous, next] = [useCommand('Previous motion key'), useCommand('Next motion key')];
  const keyCommand = useCommand(isOnKey ? 'Delete motion key' : 'Add motion key');
  const isPhone = useLayoutClass() === 'phone';
  if (placesPivot) {
    return (
      <>
        <Text size="small" style={styles.hint}>
          Tap where it should turn
        </Text>
        <Button kind="quiet" label="Cancel" onPress={() => motion.state.setState({ placesPivot: false })} />
      </>
    );
  }
  const choice = (label: string, chosen: boolean) => ({
    label,
    selected: chosen,
    style: !isPhone && styles.worded,
  });
  const word = (text: string, chosen: boolean) =>
    !isPhone && <Text color={chosen ? colors.onAccent : colors.text}>{text}</Text>;
  return (
    <>
      <IconButton {...ofSequence} {...choice('Animate sequence', track !== null)} icon={Spline}>
        {word('Sequence', track !== null)}
      </IconButton>
      <IconButton {...ofCamera} {...choice(ofCamera.label, track === null)} icon={Video}>
        {word('Camera', track === null)}
      </IconButton>
      <View style={styles.rule} />
      <IconButton {...previous} icon={ChevronLeft} />
      <IconButton {...keyCommand} icon={isOnKey ? DiamondMinus : DiamondPlus} disabled={!mayChange} />
      <IconButton {...next} icon={ChevronRight} />
      <View style={styles.rule} />
      <PanelButton label="Key settings" icon={Settings2} panel={KeyPanelAside} />
    </>
  );
}

const styles = StyleSheet.create({
  worded: { width: 'auto', flexDirection: 'row', gap: space.sm, paddingHorizontal: space.md },
  rule: { width: 1, height: 24, marginHorizontal: 2, backgroundColor: colors.border },
  aside: { position: 'absolute', top: 0, bottom: 0, right: -160, width: 1, pointerEvents: 'none' },
  hint: { paddingLeft: space.lg },
});
