import { View } from 'react-native';
import { themedStyles, useColors } from '@/contexts/ThemeContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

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
  grow?: boolean;
  testID?: string;
  onPress(): unknown;
}

export function Chip({ label, name, checked, grow, ...rest }: ChipProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      {...rest}
      aria-label={name}
      aria-checked={checked}
      style={[styles.chip, grow && styles.grow, checked && styles.checked]}
    >
      <Text
        variant="label"
        centred
        style={{ color: checked ? colors.onAccent : colors.muted }}
      >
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
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.row, loose ? styles.loose : styles.joined]}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          testID={option.testID}
          grow={!loose}
          checked={option.value === value}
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
    backgroundColor: colors.inset,
  },
  grow: { flexGrow: 1, paddingHorizontal: 6 },
  checked: { backgroundColor: colors.accent.fill },
}));
