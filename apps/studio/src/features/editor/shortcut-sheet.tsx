import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { Tabs } from '@/ui/tabs';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { COMMANDS, keysFor } from './shortcuts';

const SHEETS = {
  Touch: [
    ['Paint', 'One finger, or the pen'],
    ['Move, zoom and turn the view', 'Two fingers'],
    ['Zoom', 'Three-finger pinch'],
    ['Reset view', 'Three-finger swipe'],
    ['Undo', 'Two-finger tap'],
    ['Redo', 'Three-finger tap'],
    ['Copy, cut and paste', 'Three-finger hold'],
    ['Snap to a shape', 'Hold at the stroke’s end'],
    ['Pick a colour', 'One finger, in Pen only'],
  ],
  Mouse: [
    ['Zoom', 'Wheel, or pinch'],
    ['Move the view', 'Space or middle button'],
    ['Turn the view', 'Alt+wheel'],
    ['Pick a colour', 'Alt+click'],
    ['Copy, cut and paste', 'Right-click'],
    ['Move straight, or turn in steps', 'Shift+drag'],
  ],
  Keys: COMMANDS.map((command) => [command, keysFor(command)]),
};
const TABS = ['Touch', 'Mouse', 'Keys'] as const;

export function ShortcutSheet({ onClose }: { onClose: () => void }) {
  const [tab, setTab] = useState<(typeof TABS)[number]>('Touch');
  return (
    <Dialog title="Gestures and keys" onClose={onClose} actions={<Button label="Close" onPress={onClose} />}>
      <Tabs tabs={TABS} selected={tab} onSelect={setTab} />
      <View role="list" style={styles.list}>
        {SHEETS[tab].map(([action, how]) => (
          <View key={action} role="listitem" style={styles.row}>
            <Text style={styles.action}>{action}</Text>
            <Text secondary style={styles.how}>
              {how}
            </Text>
          </View>
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: space.md },
  action: { flexShrink: 1 },
  how: { flexShrink: 1, textAlign: 'right' },
});
