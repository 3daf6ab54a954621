import { STATUS_NAMES, type Shot } from '@pegbar/model';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useEditor } from '@/features/editor/editor-context';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/tokens';
import { StatusButton } from './status-button';
import { StatusDot } from './status-chip';
import { STATUS_COLORS } from './status-colors';

/** The open shot's record, without the fields that every save changes. */
export function useOpenShot(): Shot {
  const steady = useShallow(({ shot }: { shot: Shot }) => ({ ...shot, revision: 0, updatedAt: '' }));
  return useStore(useEditor().replica.state, steady);
}

/** The line under the editor's title. The whole title is its target, since the bar has no room for another. */
export function TitleStatus({ filmTitle }: { filmTitle: string | undefined }) {
  const shot = useOpenShot();
  return (
    <>
      <View style={styles.line}>
        <StatusDot status={shot.status} />
        <Text
          aria-hidden
          size="small"
          color={STATUS_COLORS[shot.status]}
          numberOfLines={1}
          style={styles.status}
        >
          {STATUS_NAMES[shot.status]}
        </Text>
        <Text size="small" color={colors.textSecondary} numberOfLines={1} style={styles.film}>
          {filmTitle}
        </Text>
      </View>
      <StatusButton shot={shot} style={styles.target}>
        {false}
      </StatusButton>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  status: { flexShrink: 1 },
  film: { flexShrink: 1_000, marginLeft: space.xs },
  target: { position: 'absolute', top: 0, bottom: 0, left: -space.xs, right: 0 },
});
