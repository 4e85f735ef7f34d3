import { useState } from 'react';
import {
  addDays,
  addMonths,
  isWithin,
  weekOf,
  wholeMonth,
} from '@/domain/calendar';
import { formatDate, formatDateRange } from '@/domain/format';
import { selectToday } from '@/store/selectors/records';
import { useAppSelector, useLocale } from './useStore';

/** A week or a month that can be stepped through. It starts on today's. */
export function usePeriod(unit: 'week' | 'month') {
  const locale = useLocale();
  const today = useAppSelector(selectToday);
  const [date, setDate] = useState(today);
  const weekly = unit === 'week';
  const range = weekly ? weekOf(date, locale.firstWeekday) : wholeMonth(date);
  return {
    unit,
    today,
    /** The chosen day within it. */
    date,
    setDate,
    range,
    label: weekly
      ? formatDateRange(range, locale)
      : formatDate(date, 'month', locale),
    isCurrent: isWithin(today, range),
    step: (by: number) =>
      setDate(weekly ? addDays(date, 7 * by) : addMonths(date, by)),
  };
}

export type Period = ReturnType<typeof usePeriod>;
