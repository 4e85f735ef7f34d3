import Feather from '@expo/vector-icons/Feather';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/contexts/ThemeContext';
import type { Tone } from '@/domain/palette';

export type IconName = keyof typeof Feather.glyphMap | 'cutlery';

/** A fork and a knife in Feather's manner, which has nothing for a meal. */
const CUTLERY =
  'M4.5 3v5.5a3.5 3.5 0 0 0 7 0V3M8 3v18M19.5 21V3c-2.6 1.6-4 5-4 11h4';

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
  const ink = color ?? colors[tone].text;
  return (
    // The box holds the icon's place until its font has loaded.
    <View aria-hidden style={[styles.centre, { width: size, height: size }]}>
      {name === 'cutlery' ? (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path
            d={CUTLERY}
            fill="none"
            stroke={ink}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Feather name={name} size={size} color={ink} />
      )}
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
