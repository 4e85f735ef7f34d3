import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useColors } from '@/contexts/ThemeContext';
import type { Tone } from '@/domain/palette';
import { font } from './type';

interface Props extends TextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
  muted?: boolean;
  centred?: boolean;
  /** Makes it a heading of this rank. */
  level?: 1 | 2;
}

export function Text({
  variant = 'body',
  tone,
  muted,
  centred,
  level,
  style,
  ...rest
}: Props) {
  const colors = useColors();
  const color = tone ? colors[tone].text : colors[muted ? 'muted' : 'text'];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[
        styles.text,
        variants[variant],
        centred && styles.centred,
        { color },
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create({
  title: { ...font('Bold', 30, 38), letterSpacing: -0.5 },
  figure: { ...font('Bold', 20, 28), letterSpacing: -0.3 },
  heading: font('SemiBold', 18, 24),
  strong: font('SemiBold', 16, 22),
  body: font('Regular', 16, 22),
  label: font('SemiBold', 14, 20),
  small: font('Regular', 14, 20),
  tag: font('SemiBold', 12, 16),
  caption: font('Regular', 12, 16),
});

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centred: { textAlign: 'center' },
});
