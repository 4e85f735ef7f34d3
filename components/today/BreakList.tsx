import { formatInstant, formatSpan } from '@/domain/format';
import { BREAK_NAMES } from '@/domain/shift/plan';
import type { TimedBreak } from '@/domain/shift/timeline';
import { useLocale } from '@/hooks/useStore';
import { BreakLine } from '../common/BreakLine';
import { Inline } from '../common/Layout';
import { Text } from '../common/Text';
import type { ShiftProps } from './CountdownCard';

export function BreakList({
  timeline: { breaks, skipped, zone },
  now,
}: ShiftProps) {
  const locale = useLocale();
  const rows = [...breaks, ...skipped].sort((a, b) => a.start - b.start);
  if (rows.length === 0) return <Text muted>No breaks in this shift.</Text>;

  function noteOn(item: TimedBreak) {
    if (skipped.includes(item)) return 'skipped';
    if (item.start !== item.plannedStart) {
      return `planned ${formatInstant(item.plannedStart, zone, locale)}`;
    }
    return item.start <= now && (item.end <= now ? 'taken' : 'now');
  }

  return rows.map((item) => (
    <Inline key={item.id} testID="break-row">
      <BreakLine
        item={item}
        times={formatSpan(item, zone, locale)}
        detail={[BREAK_NAMES[item.type], noteOn(item)]}
      />
    </Inline>
  ));
}
