import { useState } from 'react';
import { ErrorLine } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { TextField } from '@/components/common/Field';
import { Fill, Inline } from '@/components/common/Layout';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { Toggle } from '@/components/common/Toggle';
import { TimeField } from '@/components/common/WhenFields';
import { LeaveGuard } from '@/components/modals/LeaveGuard';
import { formatDate, formatDuration } from '@/domain/format';
import { readBreakLength } from '@/domain/input';
import { attempt, Refusal } from '@/domain/refusal';
import {
  accountOf,
  correctShift,
  type BreakAccount,
} from '@/domain/shift/correction';
import { describeBreakTimes, describeHours } from '@/domain/shift/describe';
import { BREAK_NAMES, orderedBreaks } from '@/domain/shift/plan';
import { timelineIn } from '@/domain/shift/timeline';
import { totalsOf } from '@/domain/shift/totals';
import { useAction } from '@/hooks/useAction';
import type { ScreenProps } from '@/hooks/useRoutes';
import { useLocale } from '@/hooks/useStore';
import { saveCorrection } from '@/store/actions/shifts';

interface BreakFields extends BreakAccount {
  time?: number;
  length: string;
}

function required(minutes: number | undefined) {
  if (minutes === undefined) throw new Refusal('Enter each time');
  return minutes;
}

function readBreak(fields: BreakFields): BreakAccount {
  if (!fields.taken) return fields;
  const length = readBreakLength(fields.length);
  if (length.value === undefined) throw new Refusal(length.error);
  return {
    ...fields,
    startMinutes: required(fields.time),
    lengthMinutes: length.value,
  };
}

/** Records what really happened in a past shift, and leaves its plan as it was. */
export function CorrectionEditor({ route }: ScreenProps<'Correction'>) {
  const { timeline } = route.params;
  const { shift, zone } = timeline;
  const locale = useLocale();
  const [initial] = useState((): { finish?: number; breaks: BreakFields[] } => {
    const { finishMinutes, breaks } = accountOf(timeline);
    return {
      finish: finishMinutes,
      breaks: breaks.map((item) => ({
        ...item,
        time: item.startMinutes,
        length: String(item.lengthMinutes),
      })),
    };
  });
  const [fields, setFields] = useState(initial);
  const [done, setDone] = useState(false);
  const action = useAction(fields);
  const { value: corrected, error } = attempt(() =>
    correctShift(
      timeline,
      {
        finishMinutes: required(fields.finish),
        breaks: fields.breaks.map(readBreak),
      },
      locale,
    ),
  );

  return (
    <Screen
      title="Correct hours"
      subtitle={formatDate(shift.date, 'full', locale)}
      footer={
        <>
          {corrected && (
            <Text testID="corrected-worked" variant="strong" centred>
              {formatDuration(totalsOf(timelineIn(corrected, zone)).worked)}{' '}
              worked
            </Text>
          )}
          <ErrorLine testID="correction-error" text={error ?? action.error} />
          <Button
            testID="save-correction"
            label="Save what happened"
            onPress={() =>
              corrected &&
              action.run(saveCorrection(corrected, shift), () => setDone(true))
            }
          />
        </>
      }
    >
      <Card edge="accent">
        <Text variant="small" muted>
          Planned {describeHours(shift, locale)}
        </Text>
        <TimeField
          testID="actual-finish"
          label="You finished at"
          value={fields.finish}
          onChange={(finish) => setFields({ ...fields, finish })}
        />
      </Card>
      {orderedBreaks(shift).map((planned, index) => {
        const item = fields.breaks[index]!;
        const change = (next: Partial<BreakFields>) =>
          setFields({
            ...fields,
            breaks: fields.breaks.map((old) =>
              old === item ? { ...old, ...next } : old,
            ),
          });
        return (
          <Card key={item.id} edge={planned.type}>
            <Toggle
              testID="break-taken"
              label={`${BREAK_NAMES[planned.type]} taken`}
              detail={`Planned ${describeBreakTimes(shift, planned, locale)}, ${planned.paid ? 'paid' : 'unpaid'}`}
              value={item.taken}
              onChange={(taken) => change({ taken })}
            />
            {item.taken && (
              <Inline wrap>
                <Fill min={132}>
                  <TimeField
                    testID="actual-break-time"
                    label="Started at"
                    value={item.time}
                    onChange={(time) => change({ time })}
                  />
                </Fill>
                <Fill min={132}>
                  <TextField
                    testID="actual-break-length"
                    label="Minutes"
                    inputMode="numeric"
                    value={item.length}
                    onChangeText={(length) => change({ length })}
                  />
                </Fill>
              </Inline>
            )}
          </Card>
        );
      })}
      <LeaveGuard changed={fields !== initial} done={done} />
    </Screen>
  );
}
