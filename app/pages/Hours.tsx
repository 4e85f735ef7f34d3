import { useState } from 'react';
import { ErrorLine } from '@/components/common/Banner';
import { Choice } from '@/components/common/Choice';
import { Fill, Inline } from '@/components/common/Layout';
import { Screen } from '@/components/common/Screen';
import { DateField } from '@/components/common/WhenFields';
import { HoursReport } from '@/components/hours/HoursReport';
import { PeriodBar } from '@/components/schedule/PeriodBar';
import { daysBetween, isIsoDate, type DateRange } from '@/domain/calendar';
import { NO_DATE } from '@/domain/input';
import { usePeriod } from '@/hooks/usePeriod';

const MAX_YEARS = 25;
const UNITS = [
  { value: 'week', label: 'Week', testID: 'hours-week' },
  { value: 'month', label: 'Month', testID: 'hours-month' },
  { value: 'dates', label: 'Dates', testID: 'hours-dates' },
] as const;

function problemWith({ from, to }: DateRange) {
  if (!isIsoDate(from) || !isIsoDate(to)) return NO_DATE;
  if (to < from) return 'The last date is before the first';
  return daysBetween(from, to) > MAX_YEARS * 366
    ? `Choose ${MAX_YEARS} years at most`
    : undefined;
}

export function Hours() {
  const [unit, setUnit] = useState<(typeof UNITS)[number]['value']>('week');
  const period = usePeriod(unit === 'month' ? unit : 'week');
  const [dates, setDates] = useState(period.range);
  const range = unit === 'dates' ? dates : period.range;
  const problem = problemWith(range);

  return (
    <Screen title="Hours">
      <Choice label="Period" value={unit} options={UNITS} onChange={setUnit} />
      {unit === 'dates' ? (
        <Inline wrap>
          <Fill min={160}>
            <DateField
              testID="hours-from"
              label="From"
              value={dates.from}
              onChange={(from) => setDates({ ...dates, from })}
            />
          </Fill>
          <Fill min={160}>
            <DateField
              testID="hours-to"
              label="To"
              value={dates.to}
              onChange={(to) => setDates({ ...dates, to })}
            />
          </Fill>
        </Inline>
      ) : (
        <PeriodBar testID="hours" period={period} />
      )}
      {problem ? (
        <ErrorLine testID="hours-error" text={problem} />
      ) : (
        <HoursReport range={range} />
      )}
    </Screen>
  );
}
