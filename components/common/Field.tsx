import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { themedStyles, useColors } from '@/contexts/ThemeContext';
import { Stack } from './Layout';
import { Text } from './Text';
import { font } from './type';

export const Field = ({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}) => (
  <Stack gap={6}>
    <Text variant="label" muted>
      {label}
    </Text>
    {children}
  </Stack>
);

interface Props extends TextInputProps {
  label: string;
  invalid?: boolean;
}

export function TextField({ label, invalid, style, ...rest }: Props) {
  const styles = useInputStyles();
  const { muted } = useColors();
  return (
    <Field label={label}>
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={muted}
        {...rest}
        style={[styles.box, styles.text, invalid && styles.invalid, style]}
      />
    </Field>
  );
}

export const useInputStyles = themedStyles((colors) => ({
  box: {
    minHeight: 48,
    paddingLeft: 12,
    paddingRight: 12,
    paddingTop: 10,
    paddingBottom: 10,
    borderRadius: 8,
    borderWidth: 1,
    borderStyle: 'solid',
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  text: { ...font('Regular', 16, 22), color: colors.text },
  invalid: {
    borderColor: colors.error.text,
    backgroundColor: colors.error.tint,
  },
}));
