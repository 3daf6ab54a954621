import { StyleSheet } from 'react-native';
import { useCommand } from '@/features/editor/shortcuts';
import { useMayEdit } from '@/features/locks/use-may-edit';
import { IconButton } from '@/ui/icon-button';
import { Spline } from '@/ui/icons';
import { useLayoutClass } from '@/ui/layout-class';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/tokens';
import { useIsAnimating } from './use-keys';

/** The Animate tool, where the top bar has no room for it. */
export function AnimateCornerButton() {
  const [animate, isAnimating, mayEdit] = [useCommand('Animate'), useIsAnimating(), useMayEdit()];
  const isWorded = useLayoutClass() === 'tablet';
  if (!mayEdit) return null;
  return (
    <IconButton
      {...animate}
      icon={Spline}
      selected={isAnimating}
      style={[!isAnimating && styles.resting, isWorded && styles.worded]}
    >
      {isWorded && (
        <Text color={isAnimating ? colors.onAccent : colors.text} maxFontSizeMultiplier={1.2}>
          {animate.label}
        </Text>
      )}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  resting: { backgroundColor: colors.panel },
  worded: { width: 'auto', flexDirection: 'row', gap: space.sm, paddingHorizontal: space.md },
});
