import { roleSchema, type Role } from '@pegbar/model';
import { useRef, useState } from 'react';
import { StyleSheet, type View } from 'react-native';
import { Icon } from '@/ui/icon';
import { ChevronDown } from '@/ui/icons';
import { Menu } from '@/ui/menu';
import { Text } from '@/ui/text';
import { sizes, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { ROLE_NAMES } from './role-names';

interface RoleButtonProps {
  /** Whose role it is. */
  name: string;
  value: Role;
  onChange: (role: Role) => void;
}

export function RoleButton({ name, value, onChange }: RoleButtonProps) {
  const button = useRef<View>(null);
  const [open, setOpen] = useState(false);
  const items = roleSchema.options.map((role) => ({
    label: ROLE_NAMES[role],
    checked: role === value,
    onPress: () => {
      if (role !== value) onChange(role);
    },
  }));
  return (
    <>
      <Touchable
        ref={button}
        aria-label={`Role of ${name}: ${ROLE_NAMES[value]}`}
        aria-expanded={open}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        <Text>{ROLE_NAMES[value]}</Text>
        <Icon icon={ChevronDown} size={sizes.smallIcon} />
      </Touchable>
      {open && (
        <Menu
          label="Role"
          caption="Admins manage shots and the team"
          anchor={button}
          items={items}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingHorizontal: space.sm },
});
