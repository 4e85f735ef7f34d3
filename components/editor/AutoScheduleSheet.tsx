import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '@/contexts/ServicesContext';
import { readBreakLength } from '@/domain/input';
import type { Break } from '@/domain/records/schema';
import {
  autoSchedule,
  DOES_NOT_FIT,
  MAX_AUTO_BREAKS,
} from '@/domain/shift/autoSchedule';
import { newShift } from '@/domain/shift/editing';
import { orderedBreaks } from '@/domain/shift/plan';
import { timelineIn } from '@/domain/shift/timeline';
import { ErrorLine } from '../common/Banner';
import { breakTypeOptions } from '../common/breakLook';
import { Button } from '../common/Button';
import { Chip, Choice } from '../common/Choice';
import { Field, TextField } from '../common/Field';
import { Fill, Inline } from '../common/Layout';
import { Text } from '../common/Text';
import { TimelineBar } from '../common/TimelineBar';
import { Sheet } from '../modals/Sheet';
import type { BreaksSheetProps } from './BreakSheet';

type Wish = Pick<Break, 'type' | 'paid'> & { length: string };

const COMFORT: Wish = { type: 'comfort', paid: true, length: '15' };
const MEAL: Wish = { type: 'meal', paid: true, length: '30' };
const COUNTS = Array.from({ length: MAX_AUTO_BREAKS }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
  testID: `auto-count-${index + 1}`,
}));
/** The preview shows clock times, so any day without a clock change will do. */
const PLAIN_DAY = { date: '2024-01-01', now: 0, zone: 'UTC' };

export function AutoScheduleSheet({
  plan,
  onApply,
  onClose,
}: BreaksSheetProps) {
  const { newId } = useServices().device;
  const [count, setCount] = useState(
    Math.min(Math.max(plan.breaks.length, 3), MAX_AUTO_BREAKS),
  );
  // What has been chosen for each place, kept while the count goes down and up again.
  const [chosen, setChosen] = useState<Record<number, Wish>>(() =>
    plan.breaks.length < 2
      ? {}
      : orderedBreaks(plan).map(({ type, paid, lengthMinutes }) => ({
          type,
          paid,
          length: String(lengthMinutes),
        })),
  );
  const meal = {
    ...MEAL,
    paid: plan.breaks.find(({ type }) => type === 'meal')?.paid ?? true,
  };
  const wishes = Array.from(
    { length: count },
    (_, index) =>
      chosen[index] ?? (index === Math.floor(count / 2) ? meal : COMFORT),
  );

  const lengths = wishes.map(({ length }) => readBreakLength(length));
  const minutes = lengths.flatMap(({ value }) => value ?? []);
  const lengthError = lengths.find(({ error }) => error)?.error;
  const breaks = (lengthError ? undefined : autoSchedule(plan, minutes))?.map(
    (fixedMinutes, order): Break => ({
      id: String(order),
      type: wishes[order]!.type,
      paid: wishes[order]!.paid,
      positionMode: 'fixed',
      fixedMinutes,
      lengthMinutes: minutes[order]!,
      order,
    }),
  );
  const preview =
    breaks &&
    newShift('preview', PLAIN_DAY.date, { ...plan, breaks }, PLAIN_DAY);

  return (
    <Sheet
      title="Auto-schedule"
      onClose={onClose}
      footer={
        <>
          <ErrorLine
            testID="auto-error"
            text={breaks ? undefined : (lengthError ?? DOES_NOT_FIT)}
          />
          <Button
            testID="auto-apply"
            label="Apply"
            onPress={() =>
              breaks &&
              onApply(breaks.map((item) => ({ ...item, id: newId() })))
            }
          />
        </>
      }
    >
      <Field label="Number of breaks">
        <Choice
          label="Number of breaks"
          value={count}
          options={COUNTS}
          onChange={setCount}
        />
      </Field>
      {preview && (
        <TimelineBar
          testID="auto-preview"
          timeline={timelineIn(preview, preview.zone)}
        />
      )}
      {wishes.map((wish, index) => {
        const place = index + 1;
        const change = (next: Partial<Wish>) =>
          setChosen({ ...chosen, [index]: { ...wish, ...next } });
        return (
          <Inline key={place} wrap gap={8} style={styles.row}>
            <Fill min={92}>
              <TextField
                testID={`auto-length-${place}`}
                label={`Break ${place}, min`}
                inputMode="numeric"
                selectTextOnFocus
                invalid={!lengths[index]?.value}
                value={wish.length}
                onChangeText={(length) => change({ length })}
              />
            </Fill>
            <Fill min={140}>
              <Choice
                label={`Type of break ${place}`}
                value={wish.type}
                options={breakTypeOptions(`auto-type-${place}`)}
                onChange={(type) => change({ type })}
              />
            </Fill>
            <Chip
              role="checkbox"
              testID={`auto-paid-${place}`}
              label="Paid"
              name={`Break ${place} is paid`}
              checked={wish.paid}
              onPress={() => change({ paid: !wish.paid })}
            />
          </Inline>
        );
      })}
      {plan.breaks.length > 0 && (
        <Text variant="small" muted>
          Apply replaces the breaks that you have now.
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-end' } });
