export interface WhenInputProps {
  type: 'date' | 'time';
  label: string;
  /** `2027-01-08` or `22:00`. In a browser it is empty while half typed. */
  value: string;
  /** The value as the person reads it. */
  shown: string;
  onChange(value: string): void;
  testID?: string;
}
