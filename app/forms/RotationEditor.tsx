import { useState } from 'react';
import { ErrorLine } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Choice } from '@/components/common/Choice';
import { Field, TextField } from '@/components/common/Field';
import { Fill, Inline } from '@/components/common/Layout';
import { Screen } from '@/components/common/Screen';
import { DateField } from '@/components/common/WhenFields';
import { LeaveGuard } from '@/components/modals/LeaveGuard';
import { MonthGrid } from '@/components/schedule/MonthGrid';
import { NoTemplates } from '@/components/templates/NoTemplates';
import { addDays, daysBetween } from '@/domain/calendar';
import { PRESETS } from '@/domain/repeats/presets';
import { useAction } from '@/hooks/useAction';
import { useRotationForm } from '@/hooks/useRotationForm';
import { startRotation } from '@/store/actions/repeats';

const PATTERNS = PRESETS.map((preset) => ({
  value: preset.id,
  label: preset.name,
  testID: `preset-${preset.id}`,
}));

export function RotationEditor() {
  const form = useRotationForm();
  const { templates, preset, fields, pattern, change } = form;
  const action = useAction(fields);
  const [done, setDone] = useState(false);

  if (templates.length === 0) {
    return (
      <Screen title="New rotation" subtitle="A rotation is made of templates">
        <NoTemplates />
      </Screen>
    );
  }
  return (
    <Screen
      title="New rotation"
      footer={
        <>
          <ErrorLine
            testID="rotation-error"
            text={form.error ?? action.error}
          />
          <Button
            testID="save-rotation"
            label="Start rotation"
            onPress={() =>
              pattern &&
              action.run(startRotation(form.name, pattern), () => setDone(true))
            }
          />
        </>
      }
    >
      <Choice
        label="Pattern"
        value={preset.id}
        options={PATTERNS}
        onChange={form.choosePreset}
      />
      <Card>
        {preset.roles.map((role, index) => (
          <Field key={role} label={role}>
            <Choice
              loose
              label={role}
              value={form.templateFor(index)?.id}
              options={templates.map(({ id, name }) => ({
                value: id,
                label: name,
                testID: `role-${index + 1}`,
              }))}
              onChange={(id) =>
                change({ roles: { ...fields.roles, [index]: id } })
              }
            />
          </Field>
        ))}
        <Inline wrap>
          <Fill min={160}>
            <DateField
              testID="rotation-start"
              label="Day 1 of the cycle"
              value={fields.anchor}
              onChange={(anchor) => change({ anchor })}
            />
          </Fill>
          <Fill min={100}>
            <TextField
              testID="rotation-length"
              label="Days in cycle"
              inputMode="numeric"
              value={fields.length}
              onChangeText={(length) => change({ length })}
            />
          </Fill>
        </Inline>
      </Card>
      {pattern && (
        <Field label="One cycle. Tap a day to change it">
          <MonthGrid
            testID="rotation-day"
            from={pattern.anchor}
            to={addDays(pattern.anchor, pattern.days.length - 1)}
            on={(date) =>
              [pattern.days[daysBetween(pattern.anchor, date)] ?? []].flat()
            }
            onPress={(date) => form.turnDay(daysBetween(pattern.anchor, date))}
          />
        </Field>
      )}
      <LeaveGuard changed={form.changed} done={done} />
    </Screen>
  );
}
