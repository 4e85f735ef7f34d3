import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { useColors } from '@/contexts/ThemeContext';
import type { Tone } from '@/domain/palette';
import { Icon, type IconName } from './Icon';
import { Fill, Inline, Stack } from './Layout';
import { Text } from './Text';

interface Props {
  tone: Tone;
  icon?: IconName;
  title?: string;
  text: string;
  testID?: string;
  /** Buttons. */
  children?: ReactNode;
}

export function Banner({
  tone,
  icon = 'info',
  title,
  text,
  testID,
  children,
}: Props) {
  const backgroundColor = useColors()[tone].tint;
  return (
    <Stack
      testID={testID}
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor }]}
    >
      <Inline gap={10} style={styles.top}>
        <Icon name={icon} tone={tone} />
        <Fill>
          {title && (
            <Text variant="label" tone={tone}>
              {title}
            </Text>
          )}
          <Text variant="small">{text}</Text>
        </Fill>
      </Inline>
      {children ? (
        <Inline wrap gap={8}>
          {children}
        </Inline>
      ) : null}
    </Stack>
  );
}

/** Why a form can't be saved. Draws nothing without a reason. */
export function ErrorLine({
  text,
  testID,
}: {
  text?: string;
  testID?: string;
}) {
  useEffect(() => {
    // iOS has no live regions.
    if (text && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
  if (!text) return null;
  return (
    <Inline role="alert" aria-live="polite" gap={8} style={styles.top}>
      <Icon name="alert-circle" tone="error" />
      <Text testID={testID} variant="label" tone="error">
        {text}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: { padding: 14, borderRadius: 12 },
  top: { alignItems: 'flex-start' },
});
