import { useMemo, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { isIsoDate } from '@/domain/calendar';
import { NO_DATE } from '@/domain/input';
import { firstOpenDate } from '@/domain/repeats/eras';
import { newShift, reviseShift } from '@/domain/shift/editing';
import { timelineOf } from '@/domain/shift/timeline';
import { todayAt } from '@/domain/zones';
import { overlapReason } from '@/store/actions/guards';
import { findRepeat, selectMoment } from '@/store/selectors/records';
import { around, oneDay } from '@/store/selectors/shifts';
import { usePlanForm } from './usePlanForm';
import type { Routes } from './useRoutes';
import { useAppSelector } from './useStore';
import { useTimelines } from './useTimelines';

/** The Shift Editor's draft. Changes that sync brings meanwhile leave it alone. */
export function useShiftForm(params: Routes['ShiftEditor']) {
  const { device } = useServices();
  const lastRead = useAppSelector(selectMoment);
  const lastHours = useAppSelector((state) => state.local.lastHours);
  const [openedAt] = useState(device.now);
  const moment = { ...lastRead, now: Math.max(openedAt, lastRead.now) };
  const [opened] = useState(
    () =>
      params.shift ??
      newShift(
        device.newId(),
        params.date ?? todayAt(moment),
        { ...lastHours, breaks: [] },
        moment,
      ),
  );
  const [date, setDate] = useState(opened.date);
  const form = usePlanForm(opened);
  const { plan } = form;

  const draft = useMemo(
    () => (plan && isIsoDate(date) ? { ...opened, ...plan, date } : undefined),
    [opened, plan, date],
  );
  const revised =
    draft && !form.error ? reviseShift(opened, draft, moment) : undefined;
  // Reads the neighbouring days, if they are history, for the overlap check.
  useTimelines(around(oneDay(draft?.date ?? opened.date)));
  const overlap = useAppSelector(
    (state) => revised && overlapReason(state, revised),
  );
  const repeat = useAppSelector((state) => findRepeat(state, opened.repeatId));

  return {
    form,
    opened,
    isNew: opened.updatedAt === 0,
    date,
    setDate,
    draft,
    timeline: revised && timelineOf(revised, moment),
    error: form.error ?? (draft ? overlap : NO_DATE),
    changed: form.changed || date !== opened.date,
    /** Whether the later days of its repeat can change with it. */
    repeats:
      !!repeat && date === opened.date && date >= firstOpenDate(repeat, moment),
  };
}
