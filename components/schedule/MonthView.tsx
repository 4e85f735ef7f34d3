import { useState } from 'react';
import type { IsoDate } from '@/domain/calendar';
import type { Timeline } from '@/domain/shift/timeline';
import type { Period } from '@/hooks/usePeriod';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTemplateUse } from '@/hooks/useTemplateUse';
import { orExplain } from '@/store/actions/commit';
import { deleteShift } from '@/store/actions/shifts';
import { selectTemplates } from '@/store/selectors/records';
import { Chip } from '../common/Choice';
import { Field } from '../common/Field';
import { Inline } from '../common/Layout';
import { DayList } from './DayList';
import { MonthGrid } from './MonthGrid';

interface Props {
  period: Period;
  timelines: Timeline[];
  onOpen(timeline: Timeline): void;
}

/** A month of shifts. With a template picked, each tap puts it on a day or takes it off. */
export function MonthView({ period, timelines, onOpen }: Props) {
  const dispatch = useAppDispatch();
  const plan = useTemplateUse();
  const templates = useAppSelector(selectTemplates);
  const [pickedId, setPickedId] = useState<string>();
  const picked = templates.find(({ id }) => id === pickedId);
  const shiftsOn = (date: IsoDate) =>
    timelines
      .map(({ shift }) => shift)
      .filter((s) => s.date === date && s.status !== 'cancelled');

  function press(date: IsoDate) {
    period.setDate(date);
    if (!picked) return;
    const there = shiftsOn(date).find(
      ({ templateId }) => templateId === picked.id,
    );
    void dispatch(orExplain(there ? deleteShift(there) : plan(picked, date)));
  }

  return (
    <>
      {templates.length > 0 && (
        <Field
          label={
            picked
              ? 'Tap days to add or remove it'
              : 'Pick a template, then tap its days'
          }
        >
          <Inline wrap gap={8}>
            {templates.map(({ id, name }) => (
              <Chip
                key={id}
                testID="month-template"
                role="checkbox"
                label={name}
                checked={id === pickedId}
                onPress={() => setPickedId(id === pickedId ? undefined : id)}
              />
            ))}
          </Inline>
        </Field>
      )}
      <MonthGrid
        testID="month-day"
        {...period.range}
        on={shiftsOn}
        chosen={period.date}
        onPress={press}
      />
      <DayList dates={[period.date]} timelines={timelines} onOpen={onOpen} />
    </>
  );
}
