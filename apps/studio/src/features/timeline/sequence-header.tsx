import type { SequenceNode } from '@pegbar/model';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { useMayEdit } from '@/features/locks/use-may-edit';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Eye, EyeOff, Lock, Repeat } from '@/ui/icons';
import { useLayoutClass } from '@/ui/layout-class';
import { Text } from '@/ui/text';
import { colors, sizes, space } from '@/ui/tokens';
import { SurfaceButton } from './surface-button';
import { ROW_HEIGHT } from './timeline-view';

export const TOGGLES_WIDTH = 2 * sizes.target;

interface RowProps {
  sequence: SequenceNode;
  top: number;
}

/** Under the name is whatever is unusual about the sequence. A phone has no room for toggles, so theirs is too. */
export const SequenceName = memo(function SequenceName({ sequence, top }: RowProps) {
  const { cursor } = useEditor();
  const { id, name, loop, hidden, locked, guide, opacity } = sequence;
  const isCurrent = useStore(cursor.state, (state) => state.sequence?.id === id);
  const isPhone = useLayoutClass() === 'phone';
  const icons = [locked && Lock, isPhone && hidden && EyeOff, isPhone && loop && Repeat].filter(
    (icon) => icon !== false,
  );
  const words = [guide && 'Guide', opacity < 1 && !(isPhone && guide) && `${Math.round(opacity * 100)}%`]
    .filter(Boolean)
    .join(' · ');
  return (
    <SurfaceButton
      label={[name, locked && 'locked', guide && 'guide'].filter(Boolean).join(', ')}
      isCurrent={() => isCurrent}
      onActivate={() => cursor.seek(cursor.current.frame, id)}
      menu={{ of: 'sequence', sequenceId: id }}
      style={[styles.name, { top, right: isPhone ? space.xs : TOGGLES_WIDTH }]}
    >
      <Text
        strong={isCurrent}
        secondary={!isCurrent}
        size={isPhone ? 'small' : 'body'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.words}
      >
        {name}
      </Text>
      {(icons.length > 0 || words !== '') && (
        <View style={styles.status}>
          {icons.map((icon, i) => (
            <Icon key={i} icon={icon} size={12} color={colors.textSecondary} />
          ))}
          <Text
            size="small"
            secondary
            tabular
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.words}
          >
            {words}
          </Text>
        </View>
      )}
    </SurfaceButton>
  );
});

export const SequenceToggles = memo(function SequenceToggles({ sequence, top }: RowProps) {
  const { timeline } = useEditor();
  const { id, name, loop, hidden } = sequence;
  const mayEdit = useMayEdit();
  return (
    <View style={[styles.toggles, { top }]}>
      <IconButton
        label={`Loop ${name}`}
        selected={loop}
        disabled={!mayEdit}
        tint={colors.accent}
        onPress={() => timeline.updateSequence(id, { loop: !loop })}
      >
        <Icon icon={Repeat} size={sizes.smallIcon} color={loop ? colors.accent : colors.textSecondary} />
      </IconButton>
      <IconButton
        label={`${hidden ? 'Show' : 'Hide'} ${name}`}
        disabled={!mayEdit}
        onPress={() => timeline.updateSequence(id, { hidden: !hidden })}
      >
        <Icon
          icon={hidden ? EyeOff : Eye}
          size={sizes.smallIcon}
          color={hidden ? colors.textSecondary : colors.icon}
        />
      </IconButton>
    </View>
  );
});

const styles = StyleSheet.create({
  name: {
    position: 'absolute',
    left: 0,
    height: ROW_HEIGHT,
    justifyContent: 'center',
    paddingLeft: space.md,
  },
  words: { flexShrink: 1, textAlign: 'left' },
  status: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  toggles: { position: 'absolute', height: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center' },
});
