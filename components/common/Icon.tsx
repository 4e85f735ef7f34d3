import Feather from '@expo/vector-icons/Feather';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/contexts/ThemeContext';
import type { Tone } from '@/domain/palette';

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function Icon({
  name,
  tone = 'neutral',
  size = 20,
  color,
}: Props & { color?: string }) {
  const colors = useColors();
  return (
    // The box holds the icon's place until its font has loaded.
    <View aria-hidden style={[styles.centre, { width: size, height: size }]}>
      <Feather name={name} size={size} color={color ?? colors[tone].text} />
    </View>
  );
}

export function IconTile({ name, tone = 'accent', size = 40 }: Props) {
  const backgroundColor = useColors()[tone].tint;
  const box = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.centre, box, { backgroundColor }]}>
      <Icon name={name} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
});
