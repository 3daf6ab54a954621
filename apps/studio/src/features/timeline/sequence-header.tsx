import type { SequenceNode } from '@pegbar/model';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { useContextPress } from '@/ui/context-press';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Eye, EyeOff, Repeat } from '@/ui/icons';
import { useLayoutClass } from '@/ui/layout-class';
import { Menu } from '@/ui/menu';
import type { Anchor } from '@/ui/overlay/anchored';
import { Text } from '@/ui/text';
import { colors, sizes, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { ROW_HEIGHT } from './timeline-view';

export const SequenceHeader = memo(function SequenceHeader({ sequence }: { sequence: SequenceNode }) {
  const { timeline, cursor } = useEditor();
  const { id, name, loop, hidden } = sequence;
  const isCurrent = useStore(cursor.state, (state) => state.sequence?.id === id);
  const isPhone = useLayoutClass() === 'phone';
  const [menuAt, setMenuAt] = useState<Anchor>();
  const menuPress = useContextPress(setMenuAt);
  const toggleLoop = () => timeline.updateSequence(id, { loop: !loop });
  const toggleHidden = () => timeline.updateSequence(id, { hidden: !hidden });
  const items = [
    { label: loop ? 'Stop looping' : 'Loop', icon: Repeat, onPress: toggleLoop },
    { label: hidden ? 'Show' : 'Hide', icon: hidden ? Eye : EyeOff, onPress: toggleHidden },
  ];

  return (
    <View style={[styles.header, isCurrent && styles.current]}>
      <Touchable
        aria-label={name}
        aria-current={isCurrent}
        onPress={() => timeline.seek(cursor.current.frame, id)}
        {...menuPress}
        style={styles.name}
      >
        <Text strong={isCurrent} secondary={!isCurrent} size={isPhone ? 'small' : 'body'} numberOfLines={1}>
          {name}
        </Text>
      </Touchable>
      {!isPhone && (
        <>
          <IconButton label={`Loop ${name}`} selected={loop} tint={colors.accent} onPress={toggleLoop}>
            <Icon icon={Repeat} size={sizes.smallIcon} color={loop ? colors.accent : colors.textSecondary} />
          </IconButton>
          <IconButton label={`${hidden ? 'Show' : 'Hide'} ${name}`} onPress={toggleHidden}>
            <Icon
              icon={hidden ? EyeOff : Eye}
              size={sizes.smallIcon}
              color={hidden ? colors.textSecondary : colors.icon}
            />
          </IconButton>
        </>
      )}
      {menuAt && <Menu label={name} anchor={menuAt} items={items} onClose={() => setMenuAt(undefined)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { height: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  current: { backgroundColor: colors.panel },
  name: { flex: 1, justifyContent: 'center', paddingLeft: space.md },
});
