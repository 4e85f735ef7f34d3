import { ActivityIndicator } from 'react-native';
import type { DateRange } from '@/domain/calendar';
import { formatDate, formatDuration } from '@/domain/format';
import { statusAt, type Timeline } from '@/domain/shift/timeline';
import { sumTotals } from '@/domain/shift/totals';
import { wallClock } from '@/domain/zones';
import { useAppDispatch, useAppSelector, useLocale } from '@/hooks/useStore';
import { useTimelines } from '@/hooks/useTimelines';
import { orExplain } from '@/store/actions/commit';
import { exportHours } from '@/store/actions/transfer';
import { selectCleared, selectMoment } from '@/store/selectors/records';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { StatTile, StatTiles } from '../common/StatTiles';
import { Text } from '../common/Text';
import { DayBars } from './DayBars';

export function HoursReport({ range }: { range: DateRange }) {
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const { now, zone } = useAppSelector(selectMoment);
  const cleared = useAppSelector(selectCleared);
  const timelines = useTimelines(range)?.filter(
    ({ shift }) => shift.status !== 'cancelled',
  );
  if (!timelines) return <ActivityIndicator aria-label="Loading" />;

  const isOver = (timeline: Timeline) =>
    statusAt(timeline, now) === 'completed';
  const finished = timelines.filter(isOver);
  const totals = sumTotals(finished);
  const toCome = sumTotals(timelines).worked - totals.worked;
  const clearedTo =
    cleared.length > 0 &&
    wallClock(Math.max(...cleared.map(({ through }) => through)), zone).date;

  return (
    <>
      {clearedTo && range.from <= clearedTo && (
        <Banner
          testID="history-limited"
          tone="meal"
          text={`Auto-clear has removed shifts up to ${formatDate(clearedTo, 'dayMonthYear', locale)}, so these totals may be short.`}
        />
      )}
      <StatTiles>
        <StatTile
          half
          testID="hours-worked"
          tone="accent"
          label="Worked time"
          value={formatDuration(totals.worked)}
        />
        <StatTile
          half
          testID="hours-missed"
          tone="error"
          label="Missed breaks"
          value={String(totals.missedBreaks)}
        />
        <StatTile
          half
          testID="hours-paid"
          tone="comfort"
          label="Paid breaks"
          value={formatDuration(totals.paidBreaks)}
        />
        <StatTile
          half
          testID="hours-unpaid"
          tone="meal"
          label="Unpaid breaks"
          value={formatDuration(totals.unpaidBreaks)}
        />
      </StatTiles>
      {toCome > 0 && (
        <Text testID="hours-planned" variant="small" muted>
          Totals count finished shifts. The paler bars are{' '}
          {formatDuration(toCome)} more that is planned or under way.
        </Text>
      )}
      {finished.length > 0 && (
        <Button
          testID="export-csv"
          kind="secondary"
          icon="share"
          label="Export CSV"
          onPress={() => dispatch(orExplain(exportHours(finished, range)))}
        />
      )}
      <DayBars range={range} timelines={timelines} isOver={isOver} />
    </>
  );
}
