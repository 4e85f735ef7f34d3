import type { KeyboardEvent } from 'react';
import { Platform, View } from 'react-native';
import { themedStyles } from '@/contexts/ThemeContext';
import { wrap } from '@/domain/calendar';
import { onKeys } from './keys';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { scaled } from './type';

export interface Option<Value> {
  value: Value;
  label: string;
  testID?: string;
}

export interface ChoiceProps<Value> {
  label: string;
  value: Value;
  options: readonly Option<Value>[];
  onChange(value: Value): unknown;
}

interface ChipProps {
  label: string;
  /** For a screen reader, where the label is short. */
  name?: string;
  role: 'radio' | 'checkbox';
  checked: boolean;
  /** `grow` shares out a row's spare room; `equal` gives each chip the same part of it. */
  fit?: 'grow' | 'equal';
  tabIndex?: 0 | -1;
  testID?: string;
  onPress(): unknown;
}

export function Chip({ label, name, checked, fit, ...rest }: ChipProps) {
  const styles = useStyles();

  return (
    <Touchable
      {...rest}
      aria-label={name}
      aria-checked={checked}
      style={[styles.chip, fit && styles[fit], checked && styles.checked]}
    >
      <Text variant="label" centred tone={checked ? 'accent' : 'neutral'}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One out of a few, all in view: joined as segments, or `loose` as chips. */
export function Choice<Value>({
  label,
  value,
  options,
  onChange,
  loose,
}: ChoiceProps<Value> & { loose?: boolean }) {
  const styles = useStyles();
  const place = options.findIndex((option) => option.value === value);
  const step = (by: number) => (event: KeyboardEvent<HTMLElement>) => {
    const next = wrap(place + by, options.length);
    (event.currentTarget.children[next] as HTMLElement).focus();
    onChange(options[next]!.value);
  };
  const [back, on] = [step(-1), step(1)];

  return (
    <View
      {...onKeys({
        ArrowLeft: back,
        ArrowUp: back,
        ArrowRight: on,
        ArrowDown: on,
      })}
      role="radiogroup"
      aria-label={label}
      style={[styles.row, loose ? styles.loose : styles.joined]}
    >
      {options.map((option, index) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          testID={option.testID}
          fit={loose ? undefined : 'grow'}
          checked={index === place}
          tabIndex={
            Platform.OS !== 'web' || index === Math.max(place, 0) ? 0 : -1
          }
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
  joined: { borderRadius: 12, backgroundColor: colors.inset },
  loose: { gap: 8 },
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: 12,
    borderWidth: 1.5,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
  grow: { flexGrow: 1, paddingHorizontal: 4 },
  equal: { flex: 1, minWidth: scaled(34), paddingHorizontal: 0 },
  checked: {
    borderColor: colors.accent.text,
    backgroundColor: colors.accent.tint,
  },
}));
