import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { Tabs } from '@/ui/tabs';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { keysFor, SHORTCUT_GROUPS, type Command } from './shortcuts';

type Sheet = Record<string, (readonly [action: string, how: string])[]>;

const TOUCH: Sheet = {
  Canvas: [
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
    ['Key a move, scale or turn', 'One or two fingers, with Animate'],
  ],
  Timeline: [
    ['Go to a frame', 'Tap'],
    ['Scrub', 'Drag on the ruler'],
    ['Scroll', 'Drag on the rows'],
    ['Zoom', 'Two-finger pinch'],
    ['Reset zoom', 'Swipe up from the ruler'],
    ['Change a hold', 'Drag the current drawing’s handle'],
    ['Move a drawing, row or clip', 'Hold, then drag'],
    ['Retime a key', 'Drag it along its row'],
    ['Open its menu', 'Hold'],
    ['Trim a clip', 'Tap it, then drag an end'],
  ],
  'Light table': [
    ['Flip', 'Rock a thumb on the Flip strip'],
    ['Move a skin', 'One finger, in Shift and trace'],
    ['Turn or scale a skin', 'Two fingers, in Shift and trace'],
  ],
};

const MOUSE: Sheet = {
  Canvas: [
    ['Zoom', 'Wheel, or pinch'],
    ['Move the view', 'Space or middle button'],
    ['Turn the view', 'Alt+wheel'],
    ['Pick a colour', 'Alt+click'],
    ['Copy, cut and paste', 'Right-click'],
    ['Move straight, or turn in steps', 'Shift+drag'],
  ],
  Timeline: [
    ['Scrub', 'Drag on the ruler'],
    ['Scroll', 'Wheel, or Shift+wheel'],
    ['Zoom', 'Ctrl+wheel, or pinch'],
    ['Change a hold', 'Drag a drawing’s right edge'],
    ['Move a drawing, row or clip', 'Drag'],
    ['Open its menu', 'Right-click'],
    ['Select drawings', 'Shift+click or Ctrl+click'],
  ],
  'Light table': [
    ['Flip', 'Drag on the Flip strip'],
    ['Move, turn or scale a skin', 'Drag it or a handle, in Shift and trace'],
  ],
};

const KEYS: Sheet = Object.fromEntries(
  Object.entries(SHORTCUT_GROUPS).map(([heading, group]) => [
    heading,
    (Object.keys(group) as Command[]).map((command) => [command, keysFor(command)] as const),
  ]),
);

const SHEETS = { Touch: TOUCH, Mouse: MOUSE, Keys: KEYS };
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
        nestedScrollEnabled
        tabIndex={0}
        style={{ height }}
        contentContainerStyle={styles.sections}
      >
        {Object.entries(SHEETS[tab]).map(([heading, rows]) => (
          <View key={heading} style={styles.list}>
            <Text strong role="heading">
              {heading}
            </Text>
            <View role="list" aria-label={heading} style={styles.list}>
              {rows.map(([action, how]) => (
                <View key={action} role="listitem" style={styles.row}>
                  <Text style={styles.action}>{action}</Text>
                  <Text secondary style={styles.how}>
                    {how}
                  </Text>
                </View>
              ))}
            </View>
          </View>
        ))}
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  sections: { gap: space.xl },
  list: { gap: space.sm },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: space.md },
  action: { flexShrink: 1 },
  how: { flexShrink: 1, textAlign: 'right' },
});
