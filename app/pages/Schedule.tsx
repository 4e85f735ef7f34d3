import { useState } from 'react';
import { Button } from '@/components/common/Button';
import { Choice } from '@/components/common/Choice';
import { Columns, Stack } from '@/components/common/Layout';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { DayList } from '@/components/schedule/DayList';
import { MonthView } from '@/components/schedule/MonthView';
import { PeriodBar } from '@/components/schedule/PeriodBar';
import { RepeatList } from '@/components/schedule/RepeatList';
import { RotaTools } from '@/components/schedule/RotaTools';
import { ShiftSheet } from '@/components/schedule/ShiftSheet';
import { datesIn, isWithin } from '@/domain/calendar';
import { countOf, formatDuration } from '@/domain/format';
import type { Timeline } from '@/domain/shift/timeline';
import { sumTotals } from '@/domain/shift/totals';
import { usePeriod } from '@/hooks/usePeriod';
import { useRoutes } from '@/hooks/useRoutes';
import { useTimelines } from '@/hooks/useTimelines';
import { around } from '@/store/selectors/shifts';

const UNITS = [
  { value: 'week', label: 'Week', testID: 'schedule-week' },
  { value: 'month', label: 'Month', testID: 'schedule-month' },
] as const;

export function Schedule() {
  const routes = useRoutes();
  const [unit, setUnit] = useState<'week' | 'month'>('week');
  const period = usePeriod(unit);
  const timelines = useTimelines(around(period.range));
  const [openId, setOpenId] = useState<string>();
  const open = timelines?.find(({ shift }) => shift.id === openId);
  const counted = timelines?.filter(
    ({ shift }) =>
      isWithin(shift.date, period.range) && shift.status !== 'cancelled',
  );
  const days = {
    timelines: timelines ?? [],
    onOpen: ({ shift }: Timeline) => setOpenId(shift.id),
  };

  return (
    <Screen
      broad
      title="Schedule"
      action={
        <Button
          testID="open-hours"
          kind="secondary"
          icon="bar-chart-2"
          label="Hours"
          onPress={() => routes.navigate('Hours')}
        />
      }
    >
      <Columns
        first={
          <>
            <Choice
              label="View"
              value={unit}
              options={UNITS}
              onChange={setUnit}
            />
            <Stack gap={0}>
              <PeriodBar testID="schedule" period={period} />
              <Text testID="schedule-total" variant="small" muted>
                {counted
                  ? `${countOf(counted.length, 'shift')} · ${formatDuration(sumTotals(counted).worked)} worked time`
                  : 'Loading…'}
              </Text>
            </Stack>
            {unit === 'week' ? (
              <DayList dates={datesIn(period.range)} {...days} />
            ) : (
              <MonthView period={period} {...days} />
            )}
          </>
        }
        second={
          <>
            <RotaTools />
            <RepeatList />
          </>
        }
      />
      {open && (
        <ShiftSheet timeline={open} onClose={() => setOpenId(undefined)} />
      )}
    </Screen>
  );
}
