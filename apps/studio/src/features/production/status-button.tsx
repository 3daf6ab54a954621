import { STAGE_NAMES, STATUS_NAMES, type Shot } from '@pegbar/model';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type View, type ViewStyle } from 'react-native';
import { Icon } from '@/ui/icon';
import { ChevronDown } from '@/ui/icons';
import { Menu } from '@/ui/menu';
import { colors, sizes, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useRole } from './film-team';
import { StatusChip } from './status-chip';
import { detailsItem, statusChoices, useSetStatus } from './status-items';

interface StatusButtonProps {
  shot: Shot;
  /** In place of the status's name. */
  children?: ReactNode;
  /** Called as its menu opens. */
  onOpen?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Shows a shot's status, and opens a menu that sets it. */
export function StatusButton({ shot, children, onOpen, style }: StatusButtonProps) {
  const anchor = useRef<View>(null);
  const [open, setOpen] = useState(false);
  const setStatus = useSetStatus(shot);
  const statuses = statusChoices(useRole(shot.filmId)).map(({ value, ...item }) => ({
    ...item,
    checked: value === shot.status,
    onPress: () => setStatus(value),
  }));
  const { icon: _icon, ...details } = detailsItem(shot);
  return (
    <>
      <Touchable
        ref={anchor}
        aria-label={`Status: ${STATUS_NAMES[shot.status]}`}
        aria-expanded={open}
        onPress={() => {
          onOpen?.();
          setOpen(true);
        }}
        style={[styles.button, style]}
      >
        {children ?? (
          <>
            <StatusChip status={shot.status} />
            <Icon icon={ChevronDown} size={sizes.smallIcon} color={colors.textSecondary} />
          </>
        )}
      </Touchable>
      {open && (
        <Menu
          label="Status"
          caption={`${STAGE_NAMES[shot.stage]} · ${shot.name}`}
          anchor={anchor}
          items={[...statuses, details]}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingHorizontal: space.sm },
});
