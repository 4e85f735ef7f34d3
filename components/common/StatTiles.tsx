import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/domain/palette';
import { Card } from './Card';
import { Text } from './Text';
import { scaled } from './type';

export const StatTiles = ({ children }: { children: ReactNode }) => (
  <View style={styles.row}>{children}</View>
);

interface Props {
  label: string;
  value: string;
  tone: Tone;
  testID: string;
  /** Two to a row, not three. */
  half?: boolean;
}

export const StatTile = ({ label, value, tone, testID, half }: Props) => (
  <Card edge={tone} style={[styles.tile, half && styles.half]}>
    <Text variant="caption" muted>
      {label}
    </Text>
    <Text testID={testID} variant="figure">
      {value}
    </Text>
  </Card>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: scaled(106),
    gap: 2,
    paddingVertical: 12,
    paddingLeft: 12,
    paddingRight: 2,
    borderRadius: 12,
  },
  half: { minWidth: '45%' },
});
