import { StyleSheet } from 'react-native';
import type { Break } from '@/domain/records/schema';
import { BREAK_LOOK } from './breakLook';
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
    <IconTile tone={item.type} name={BREAK_LOOK[item.type].icon} />
    <Inline wrap gap={6} style={styles.rest}>
      <Fill min={110}>
        <Text variant="strong">{times}</Text>
        <Text variant="small" muted>
          {detail.filter(Boolean).join(' · ')}
        </Text>
      </Fill>
      <Pill label={item.paid ? 'Paid' : 'Unpaid'} />
    </Inline>
  </>
);

const styles = StyleSheet.create({ rest: { flex: 1 } });
