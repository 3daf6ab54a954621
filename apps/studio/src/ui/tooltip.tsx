import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Anchored, type Anchor } from './overlay/anchored';
import { Overlay } from './overlay/overlay';
import { Text } from './text';
import { colors, radius, space } from './tokens';

const DELAY_MS = 500;

interface TooltipProps {
  anchor: Anchor;
  label: string;
  shortcut?: string | undefined;
}

export function Tooltip({ anchor, label, shortcut }: TooltipProps) {
  const [due, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!due) return null;
  return (
    <Overlay>
      <Anchored anchor={anchor} role="tooltip" style={styles.tooltip}>
        <Text size="small" numberOfLines={1}>
          {label}
        </Text>
        {shortcut !== undefined && (
          <Text size="small" strong secondary>
            {shortcut}
          </Text>
        )}
      </Anchored>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  tooltip: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control - space.xs,
    backgroundColor: colors.control,
    pointerEvents: 'none',
  },
});
