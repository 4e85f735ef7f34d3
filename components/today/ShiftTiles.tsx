import { formatDuration } from '@/domain/format';
import type { Timeline } from '@/domain/shift/timeline';
import { paidSoFar, totalsOf } from '@/domain/shift/totals';
import { useTicking } from '@/hooks/useTicking';
import { StatTile, StatTiles } from '../common/StatTiles';

export function ShiftTiles({ timeline }: { timeline: Timeline }) {
  const { elapsed, worked } = totalsOf(timeline);
  return (
    <StatTiles>
      <StatTile
        testID="shift-length"
        tone="overnight"
        label="Shift length"
        value={formatDuration(elapsed)}
      />
      <StatTile
        testID="worked-time"
        tone="accent"
        label="Worked time"
        value={formatDuration(worked)}
      />
      <PaidSoFar timeline={timeline} />
    </StatTiles>
  );
}

function PaidSoFar({ timeline }: { timeline: Timeline }) {
  const value = useTicking((now) => formatDuration(paidSoFar(timeline, now)));
  return (
    <StatTile
      testID="paid-so-far"
      tone="comfort"
      label="Paid so far"
      value={value}
    />
  );
}
