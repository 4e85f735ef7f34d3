import { StyleSheet } from 'react-native';
import type { Break } from '@/domain/records/schema';
import { BREAK_ICONS } from './breakLook';
import { IconTile } from './Icon';
import { Fill, Inline } from './Layout';
import { Pill } from './Pill';
import { Text } from './Text';

interface Props {
  item: Pick<Break, 'type' | 'paid'>;
  times: string;
  detail: (string | false | undefined)[];
}

/** The inside of a row that stands for a break. */
export const BreakLine = ({ item, times, detail }: Props) => (
  <>
    <IconTile tone={item.type} name={BREAK_ICONS[item.type]} />
    <Fill gap={0}>
      <Text variant="strong">{times}</Text>
      <Inline wrap gap={4} style={styles.foot}>
        <Text variant="small" muted>
          {detail.filter(Boolean).join(' · ')}
        </Text>
        <Pill label={item.paid ? 'Paid' : 'Unpaid'} />
      </Inline>
    </Fill>
  </>
);

const styles = StyleSheet.create({ foot: { justifyContent: 'space-between' } });
