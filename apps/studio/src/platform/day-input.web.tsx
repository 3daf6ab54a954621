import { colors, fonts, radius, sizes, space } from '@/ui/tokens';
import type { DayInputProps } from './day-input-props';

const style = {
  boxSizing: 'border-box',
  height: sizes.target,
  padding: `0 ${space.md}px`,
  border: `1px solid ${colors.border}`,
  borderRadius: radius.control,
  backgroundColor: colors.bar,
  color: colors.text,
  colorScheme: 'dark',
  fontFamily: fonts.regular,
  // Safari on a phone zooms the page into any field with smaller text.
  fontSize: 16,
} as const;

export function DayInput({ label, day, onChange }: DayInputProps) {
  return (
    <input
      type="date"
      aria-label={label}
      // Without it, the year takes six digits.
      max="9999-12-31"
      value={day ?? ''}
      onChange={({ target }) => onChange(target.value || null)}
      style={style}
    />
  );
}
