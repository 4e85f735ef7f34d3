import { Platform, Switch, View } from 'react-native';
import { themedStyles, useColors } from '@/contexts/ThemeContext';
import { Fill } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): unknown;
  testID?: string;
}

/** The whole row is the switch. */
export function Toggle({ label, detail, value, onChange, testID }: Props) {
  const styles = useStyles();
  const { accent } = useColors();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      testID={testID}
      style={styles.row}
      onPress={() => onChange(!value)}
    >
      <Fill>
        <Text variant="strong">{label}</Text>
        {detail && (
          <Text variant="small" muted>
            {detail}
          </Text>
        )}
      </Fill>
      <View aria-hidden style={styles.mark}>
        {Platform.OS === 'web' ? (
          // A browser's own switch would be a second control inside this one.
          <View style={[styles.track, value && styles.on]}>
            <View style={styles.thumb} />
          </View>
        ) : (
          <Switch value={value} trackColor={{ true: accent.fill }} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, borderRadius: 8 },
  mark: { pointerEvents: 'none' },
  track: {
    width: 50,
    padding: 3,
    borderRadius: 15,
    backgroundColor: colors.outline,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent.fill },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 12,
    backgroundColor: colors.onAccent,
  },
}));
