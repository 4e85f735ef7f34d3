import { StyleSheet } from 'react-native';
import { useColors } from '@/contexts/ThemeContext';
import type { Tone } from '@/domain/palette';
import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
  testID?: string;
}

export function Pill({ label, tone = 'neutral', icon, testID }: Props) {
  const backgroundColor = useColors()[tone].tint;
  return (
    <Inline gap={6} style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon name={icon} tone={tone} size={13} />}
      <Text testID={testID} variant="tag" tone={tone}>
        {label}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: 5, borderRadius: 16 },
});
