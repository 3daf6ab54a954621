import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { dayLabel, dayOf, noonOf } from '@/ui/calendar-day';
import { IconButton } from '@/ui/icon-button';
import { X } from '@/ui/icons';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import type { DayInputProps } from './day-input-props';

/** The system's calendar: iOS shows it below the field, and Android in a dialog of its own. */
export function DayInput({ label, day, onChange }: DayInputProps) {
  const [shown, setShown] = useState<Date>();
  const words = day ? dayLabel(day) : 'None';
  return (
    <>
      <View style={styles.row}>
        <Touchable
          aria-label={`${label}: ${words}`}
          aria-expanded={shown !== undefined}
          onPress={() => setShown(shown ? undefined : noonOf(day ?? dayOf(new Date())))}
          style={styles.field}
        >
          <Text secondary={!day}>{words}</Text>
        </Touchable>
        {day && <IconButton label={`Clear ${label.toLowerCase()}`} icon={X} onPress={() => onChange(null)} />}
      </View>
      {shown && (
        <DateTimePicker
          testID="calendar"
          mode="date"
          {...(Platform.OS === 'ios' && { display: 'inline', themeVariant: 'dark' })}
          value={shown}
          onValueChange={(_event, date) => {
            setShown(undefined);
            onChange(dayOf(date));
          }}
          onDismiss={() => setShown(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs },
  field: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.bar,
  },
});
