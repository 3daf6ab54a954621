import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { ChevronDown } from './icons';
import { Menu } from './menu';
import { Text } from './text';
import { colors, sizes, space } from './tokens';
import { Touchable } from './touchable';

export interface Choice<Value> {
  readonly value: Value;
  readonly label: string;
  readonly disabled?: boolean;
}

interface SelectProps<Value> {
  label: string;
  value: Value;
  choices: readonly Choice<Value>[];
  onChange: (value: Value) => void;
  /** Shown before the chosen one's name. */
  leading?: ReactNode;
}

/** Shows the chosen one of a few values, and opens a menu of them. A quiet one has no frame. */
export function Select<Value>(props: SelectProps<Value> & { quiet?: boolean }) {
  const { label, value, choices, onChange, leading, quiet } = props;
  const anchor = useRef<View>(null);
  const [open, setOpen] = useState(false);
  const chosen = choices.find((choice) => choice.value === value)?.label ?? '…';
  const items = choices.map((choice) => ({
    ...choice,
    checked: choice.value === value,
    onPress: () => onChange(choice.value),
  }));
  return (
    <>
      <Touchable
        ref={anchor}
        aria-label={`${label}: ${chosen}`}
        aria-expanded={open}
        onPress={() => setOpen(true)}
        style={[styles.select, quiet ? styles.quiet : styles.framed]}
      >
        {leading}
        <Text secondary={quiet && value === choices[0]?.value} numberOfLines={1} style={styles.chosen}>
          {chosen}
        </Text>
        <View>
          <Icon icon={ChevronDown} size={sizes.smallIcon} color={colors.textSecondary} />
        </View>
      </Touchable>
      {open && <Menu label={label} anchor={anchor} items={items} onClose={() => setOpen(false)} />}
    </>
  );
}

/** A form's control or value, under its label. */
export function Field({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.field}>
      <Text size="small" secondary>
        {label}
      </Text>
      {children}
    </View>
  );
}

export function SelectField<Value>(props: SelectProps<Value>) {
  return (
    <Field label={props.label}>
      <Select {...props} />
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  select: { flexDirection: 'row', alignItems: 'center' },
  quiet: { flexShrink: 1, gap: space.xs, paddingHorizontal: space.sm },
  framed: {
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.bar,
  },
  chosen: { flexGrow: 1, flexShrink: 1 },
});
