import { useInputStyles } from './Field';
import type { WhenInputProps } from './WhenInput.types';

export function WhenInput({
  type,
  label,
  value,
  onChange,
  testID,
}: WhenInputProps) {
  const { box, text } = useInputStyles();
  return (
    <input
      type={type}
      aria-label={label}
      data-testid={testID}
      value={value}
      max={type === 'date' ? '2199-12-31' : undefined}
      required
      onChange={(event) => onChange(event.target.value)}
      style={{ ...box, ...text, boxSizing: 'border-box', width: '100%' }}
    />
  );
}
