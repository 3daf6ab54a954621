import { useEffect, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { isTouchDevice } from '@/platform/main-pointer';
import { secrets } from '@/platform/secrets';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { X } from '@/ui/icons';
import { useLayoutClass } from '@/ui/layout-class';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { MOUSE_GESTURES, TOUCH_GESTURES } from './gesture-pictures';

/** Among the device's small values, since gestures belong to the device and not to who is signed in. */
const HINT_SHOWN_KEY = 'pegbar.gesture-hint-shown';

async function isFirstVisit(): Promise<boolean> {
  if (await secrets.get(HINT_SHOWN_KEY)) return false;
  await secrets.set(HINT_SHOWN_KEY, 'true');
  return true;
}

/** Shown in the first shot that a device opens. Only its button takes a touch, so the gestures can be tried through it. */
export function GestureHint({ style }: { style: StyleProp<ViewStyle> }) {
  const [isShown, setShown] = useState(false);
  const isPhone = useLayoutClass() === 'phone';
  // The other tools have a bar or a hint of their own in the same place.
  const hasRoom = useStore(useEditor().toolMode.state, ({ tool }) => tool === 'brush' || tool === 'eraser');
  useEffect(() => {
    // A device that cannot remember would show it in every shot, so there it is left out.
    isFirstVisit().then(
      (isFirst) => isFirst && setShown(true),
      () => undefined,
    );
  }, []);
  if (!isShown || !hasRoom) return null;

  const dismiss = { label: 'Got it', onPress: () => setShown(false) };
  return (
    <View
      role="region"
      aria-label="First gestures"
      style={[style, styles.hint, isPhone ? styles.narrow : styles.wide]}
    >
      <View role="list" style={styles.gestures}>
        {(isTouchDevice() ? TOUCH_GESTURES : MOUSE_GESTURES).map(({ does, how, picture }) => (
          <View key={does} role="listitem" style={[styles.gesture, { width: isPhone ? 80 : 104 }]}>
            <View aria-hidden style={styles.picture}>
              {picture}
            </View>
            <Text strong size={isPhone ? 'small' : 'body'} style={styles.words}>
              {does}
            </Text>
            <Text secondary size="small" style={styles.words}>
              {how}
            </Text>
          </View>
        ))}
      </View>
      {isPhone ? <IconButton {...dismiss} icon={X} /> : <Button {...dismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', paddingVertical: space.sm },
  narrow: { alignItems: 'flex-start', paddingLeft: space.xs },
  wide: { alignItems: 'center', columnGap: space.md, paddingLeft: space.sm, paddingRight: space.lg },
  gestures: { flexDirection: 'row', flexShrink: 1, pointerEvents: 'none' },
  gesture: { flexShrink: 1, alignItems: 'center' },
  picture: { marginBottom: space.xs },
  words: { textAlign: 'center' },
});
