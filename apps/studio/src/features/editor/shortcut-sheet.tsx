import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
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
    ['Scale artwork', 'Two fingers, with Move'],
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
/** The list keeps one height, so that the tabs and Close stay where they are. */
const LIST_HEIGHT = { most: 400, least: 100, roomAround: 270 };

export function ShortcutSheet({ onClose }: { onClose: () => void }) {
  const [tab, setTab] = useState<(typeof TABS)[number]>('Touch');
  const room = useWindowDimensions().height - LIST_HEIGHT.roomAround;
  const height = Math.max(LIST_HEIGHT.least, Math.min(room, LIST_HEIGHT.most));
  return (
    <Dialog title="Gestures and keys" onClose={onClose} actions={<Button label="Close" onPress={onClose} />}>
      <Tabs tabs={TABS} selected={tab} onSelect={setTab} />
      <ScrollView
        key={tab}
        role="list"
        nestedScrollEnabled
        tabIndex={0}
        style={{ height }}
        contentContainerStyle={styles.list}
      >
        {SHEETS[tab].map(([action, how]) => (
          <View key={action} role="listitem" style={styles.row}>
            <Text style={styles.action}>{action}</Text>
            <Text secondary style={styles.how}>
              {how}
            </Text>
          </View>
        ))}
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: space.md },
  action: { flexShrink: 1 },
  how: { flexShrink: 1, textAlign: 'right' },
});
