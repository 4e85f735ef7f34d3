import { useState } from 'react';
import { formatClock } from '@/domain/format';
import { readBreakLength, readPercent } from '@/domain/input';
import type { Break, Plan } from '@/domain/records/schema';
import type { Checked } from '@/domain/refusal';
import { describeProblem } from '@/domain/shift/describe';
import {
  breakClock,
  breakOffset,
  planLength,
  planProblems,
  type BreakPosition,
} from '@/domain/shift/plan';
import { useLocale } from '@/hooks/useStore';
import { ErrorLine } from '../common/Banner';
import { breakTypeOptions } from '../common/breakLook';
import { Button } from '../common/Button';
import { Choice } from '../common/Choice';
import { Field, TextField } from '../common/Field';
import { Fill, Inline } from '../common/Layout';
import { Text } from '../common/Text';
import { Toggle } from '../common/Toggle';
import { TimeField } from '../common/WhenFields';
import { Sheet } from '../modals/Sheet';

const MODES = [
  { value: 'fixed', label: 'Fixed time', testID: 'break-mode-fixed' },
  { value: 'percent', label: '% of shift', testID: 'break-mode-percent' },
] as const;
const USUAL_LENGTHS = ['10', '15', '20', '30', '45', '60'].map((value) => ({
  value,
  label: value,
}));

export interface BreaksSheetProps {
  plan: Plan;
  /** Takes all the breaks that the plan is to have. */
  onApply(breaks: Break[]): void;
  onClose(): void;
}

const fieldsOf = (plan: Plan, item: Break) => ({
  type: item.type,
  paid: item.paid,
  mode: item.positionMode,
  time: breakClock(plan, item) as number | undefined,
  percent: String(
    item.percent ??
      Math.min(
        100,
        Math.round((100 * breakOffset(plan, item)) / planLength(plan)),
      ),
  ),
  length: String(item.lengthMinutes),
});

function readPosition({
  mode,
  time,
  percent,
}: ReturnType<typeof fieldsOf>): Checked<BreakPosition> {
  if (mode === 'fixed') {
    return time === undefined
      ? { error: 'Enter the break’s time' }
      : {
          value: { positionMode: mode, fixedMinutes: time, percent: undefined },
        };
  }
  const read = readPercent(percent);
  return read.value === undefined
    ? read
    : {
        value: {
          positionMode: mode,
          fixedMinutes: undefined,
          percent: read.value,
        },
      };
}

export function BreakSheet({
  plan,
  item,
  onApply,
  onClose,
}: BreaksSheetProps & { item: Break }) {
  const locale = useLocale();
  const [fields, setFields] = useState(() => fieldsOf(plan, item));
  const change = (next: Partial<typeof fields>) =>
    setFields((old) => ({ ...old, ...next }));
  const others = plan.breaks.filter(({ id }) => id !== item.id);
  const isNew = others.length === plan.breaks.length;

  const { type, paid } = fields;
  const position = readPosition(fields);
  const length = readBreakLength(fields.length);
  const start = position.value && breakClock(plan, position.value);
  const edited: Break | undefined =
    position.value && length.value
      ? { ...item, ...position.value, type, paid, lengthMinutes: length.value }
      : undefined;
  const problem =
    edited &&
    planProblems({ ...plan, breaks: [...others, edited] }).find((found) =>
      Object.values(found).includes(edited),
    );
  const error =
    position.error ??
    length.error ??
    (problem && describeProblem(plan, problem, locale));
  const save = () => edited && !error && onApply([...others, edited]);

  return (
    <Sheet
      title={isNew ? 'Add break' : 'Edit break'}
      onClose={onClose}
      onSubmit={save}
      footer={
        <>
          {start !== undefined && (
            <Text variant="strong" tone={type} centred>
              Starts at{' '}
              <Text testID="break-resolved" variant="strong" tone={type}>
                {formatClock(start, locale)}
              </Text>
              {length.value &&
                `, back at ${formatClock(start + length.value, locale)}`}
            </Text>
          )}
          <ErrorLine testID="break-error" text={error} />
          <Button
            testID="save-break"
            label={isNew ? 'Add break' : 'Save break'}
            onPress={save}
          />
        </>
      }
    >
      <Field label="Type">
        <Choice
          label="Type"
          value={type}
          options={breakTypeOptions('break-type')}
          onChange={(value) => change({ type: value })}
        />
      </Field>
      <Field label="Position">
        <Choice
          label="Position"
          value={fields.mode}
          options={MODES}
          onChange={(mode) => change({ mode })}
        />
      </Field>
      <Inline wrap>
        <Fill min={132}>
          {fields.mode === 'fixed' ? (
            <TimeField
              testID="break-time"
              label="Time"
              value={fields.time}
              onChange={(time) => change({ time })}
            />
          ) : (
            <TextField
              testID="break-percent"
              label="Percent"
              inputMode="decimal"
              selectTextOnFocus
              invalid={!position.value}
              value={fields.percent}
              onChangeText={(percent) => change({ percent })}
              onSubmitEditing={save}
            />
          )}
        </Fill>
        <Fill min={132}>
          <TextField
            testID="break-length"
            label="Minutes"
            inputMode="numeric"
            selectTextOnFocus
            invalid={!length.value}
            value={fields.length}
            onChangeText={(value) => change({ length: value })}
            onSubmitEditing={save}
          />
        </Fill>
      </Inline>
      <Choice
        label="Usual lengths in minutes"
        value={fields.length}
        options={USUAL_LENGTHS}
        onChange={(value) => change({ length: value })}
      />
      <Toggle
        testID="break-paid"
        label="Paid"
        detail={paid ? 'Counts as worked time' : 'Left out of worked time'}
        value={paid}
        onChange={(value) => change({ paid: value })}
      />
      {!isNew && (
        <Button
          testID="remove-break"
          kind="danger"
          icon="trash-2"
          label="Remove break"
          onPress={() => onApply(others)}
        />
      )}
    </Sheet>
  );
}
