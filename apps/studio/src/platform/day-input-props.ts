export interface DayInputProps {
  label: string;
  /** Such as 2027-03-31. */
  day: string | null;
  onChange: (day: string | null) => void;
}
