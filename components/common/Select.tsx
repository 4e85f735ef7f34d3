import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { themedStyles, useColors } from '@/contexts/ThemeContext';
import { Sheet } from '../modals/Sheet';
import { Button } from './Button';
import type { ChoiceProps } from './Choice';
import { font, scaled } from './type';

type Props<Value> = ChoiceProps<Value> & { testID?: string };

function SystemPicker<Value extends string | number>({
  label,
  value,
  options,
  onChange,
  testID,
}: Props<Value>) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Picker
      testID={testID}
      accessibilityLabel={label}
      selectedValue={value}
      // A browser hands back text, whatever the value was.
      onValueChange={(_, index) => onChange(options[index]!.value)}
      mode="dropdown"
      dropdownIconColor={colors.muted}
      itemStyle={{ color: colors.text }}
      style={Platform.OS !== 'ios' && styles.picker}
    >
      {options.map((option) => (
        <Picker.Item
          key={option.value}
          label={option.label}
          value={option.value}
        />
      ))}
    </Picker>
  );
}

/** On iOS the picker is a wheel, so it opens in a sheet and counts only on Done. */
function WheelSelect<Value extends string | number>(props: Props<Value>) {
  const { label, value, options, onChange, testID } = props;
  const [turned, setTurned] = useState<Value>();
  const close = () => setTurned(undefined);
  return (
    <>
      <Button
        testID={testID}
        kind="secondary"
        icon="chevron-down"
        accessibilityHint={label}
        label={options.find((option) => option.value === value)?.label ?? label}
        onPress={() => setTurned(value)}
      />
      {turned !== undefined && (
        <Sheet
          title={label}
          onClose={close}
          footer={
            <Button
              label="Done"
              onPress={() => {
                close();
                onChange(turned);
              }}
            />
          }
        >
          <SystemPicker<Value>
            label={label}
            options={options}
            value={turned}
            onChange={setTurned}
          />
        </Sheet>
      )}
    </>
  );
}

export function Select<Value extends string | number>(props: Props<Value>) {
  const { frame } = useStyles();
  if (Platform.OS === 'ios') return <WheelSelect {...props} />;
  return (
    <View style={frame}>
      <SystemPicker {...props} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    width: scaled(Platform.OS === 'android' ? 190 : 148),
    maxWidth: '100%',
    paddingHorizontal: 8,
    borderRadius: 12,
    backgroundColor: colors.inset,
  },
  picker: {
    ...font('SemiBold', 14, 20),
    minHeight: 44,
    borderWidth: 0,
    color: colors.text,
    backgroundColor: colors.inset,
  },
}));
