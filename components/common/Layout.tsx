import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useLayout } from '@/hooks/useLayout';
import { scaled } from './type';

interface Props extends ViewProps {
  gap?: number;
}

export const Stack = ({ gap = 12, style, ...rest }: Props) => (
  <View {...rest} style={[{ gap }, style]} />
);

/** Side by side. With `wrap`, what has no room goes on the next line. */
export const Inline = ({
  gap = 12,
  wrap,
  style,
  ...rest
}: Props & { wrap?: boolean }) => (
  <View
    {...rest}
    style={[styles.inline, wrap && styles.wrap, { gap }, style]}
  />
);

/** Takes the rest of its row, and in a wrapping row wants at least `min` of it. */
export const Fill = ({
  gap = 2,
  min = 0,
  style,
  ...rest
}: Props & { min?: number }) => (
  <View
    {...rest}
    style={[styles.fill, { gap, flexBasis: scaled(min) }, style]}
  />
);

/** Two columns where there is room, and one after the other on a phone. */
export function Columns({
  first,
  second,
}: {
  first: ReactNode;
  second: ReactNode;
}) {
  const { wide } = useLayout();
  const column = wide && styles.column;
  return (
    <Stack gap={wide ? 20 : 16} style={wide && styles.columns}>
      <Stack gap={16} style={column}>
        {first}
      </Stack>
      <Stack gap={16} style={column}>
        {second}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  fill: { flexGrow: 1, flexShrink: 1 },
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  column: { flex: 1 },
});
