import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';
import { useLocale } from '@/hooks/useStore';
import { useInputStyles } from './Field';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { WhenInputProps } from './WhenInput.types';

/** The system's picker. It works in UTC, where no clock change can shift a wall time. */
export function WhenInput({
  type,
  label,
  value,
  shown,
  onChange,
  testID,
}: WhenInputProps) {
  const { box } = useInputStyles();
  const { hour12 } = useLocale();
  const picker = {
    mode: type,
    timeZoneName: 'UTC',
    value: new Date(
      type === 'date' ? `${value}T12:00:00Z` : `2020-01-01T${value}:00Z`,
    ),
    onValueChange(_event: unknown, picked: Date) {
      const text = picked.toISOString();
      onChange(type === 'date' ? text.slice(0, 10) : text.slice(11, 16));
    },
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        accessibilityLabel={label}
        testID={testID}
        style={styles.compact}
      />
    );
  }
  return (
    <Touchable
      testID={testID}
      aria-label={`${label}, ${shown}`}
      style={box}
      onPress={() =>
        DateTimePickerAndroid.open({ ...picker, is24Hour: !hour12 })
      }
    >
      <Text>{shown}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  compact: { alignSelf: 'flex-start', minHeight: 44 },
});
