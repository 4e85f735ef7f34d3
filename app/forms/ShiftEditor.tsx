import { useState } from 'react';
import { ErrorLine } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Inline } from '@/components/common/Layout';
import { Screen } from '@/components/common/Screen';
import { Toggle } from '@/components/common/Toggle';
import { DateField } from '@/components/common/WhenFields';
import { BreakFields } from '@/components/editor/BreakFields';
import { HoursFields } from '@/components/editor/HoursFields';
import { LapsedPrompt } from '@/components/editor/LapsedPrompt';
import { ShiftNotes } from '@/components/editor/ShiftNotes';
import { YesterdayOffer } from '@/components/editor/YesterdayOffer';
import { LeaveGuard } from '@/components/modals/LeaveGuard';
import { SaveTemplateSheet } from '@/components/templates/SaveTemplateSheet';
import { useAction } from '@/hooks/useAction';
import type { ScreenProps } from '@/hooks/useRoutes';
import { useShiftForm } from '@/hooks/useShiftForm';
import { saveFromDayOn } from '@/store/actions/repeats';
import { cancelShift, saveShift } from '@/store/actions/shifts';

export function ShiftEditor({ route }: ScreenProps<'ShiftEditor'>) {
  const shift = useShiftForm(route.params);
  const { form, opened, draft, isNew } = shift;
  const action = useAction(draft);
  const [done, setDone] = useState(false);
  const [naming, setNaming] = useState(false);
  const [onwards, setOnwards] = useState(false);
  const [tried, setTried] = useState(false);
  // An untouched draft is no mistake yet, and a saved one would overlap itself.
  const judged = (tried || shift.changed) && !action.busy && !done;
  const leave = () => setDone(true);

  function save() {
    setTried(true);
    if (!draft || shift.error || done) return;
    void action.run(
      onwards && shift.repeats
        ? saveFromDayOn(draft)
        : saveShift(draft, opened),
      leave,
    );
  }

  return (
    <Screen
      title={isNew ? 'New shift' : 'Edit shift'}
      subtitle={opened.name}
      onSubmit={save}
      footer={
        <>
          <ErrorLine
            testID="shift-error"
            text={judged ? (shift.error ?? action.error) : undefined}
          />
          <Button testID="save-shift" label="Save shift" onPress={save} />
        </>
      }
    >
      <LapsedPrompt form={form} />
      <Card>
        <DateField
          testID="shift-date"
          label="Date"
          value={shift.date}
          onChange={shift.setDate}
        />
        <HoursFields form={form} timeline={shift.timeline} />
        {isNew && form.plan && (
          <YesterdayOffer
            date={shift.date}
            hours={form.plan}
            onTake={shift.setDate}
          />
        )}
      </Card>
      <BreakFields form={form} />
      {shift.timeline && <ShiftNotes timeline={shift.timeline} />}
      {shift.repeats && (
        <Card>
          <Toggle
            testID="change-later-days"
            label="Change later days too"
            detail={`Every “${opened.name}” of this repeat, from this date on`}
            value={onwards}
            onChange={setOnwards}
          />
        </Card>
      )}
      <Inline wrap gap={8}>
        <Button
          testID="save-as-template"
          kind="secondary"
          grow
          icon="copy"
          label="Save as template"
          disabled={!!form.error}
          onPress={() => setNaming(true)}
        />
        {!isNew && opened.status !== 'cancelled' && (
          <Button
            testID="cancel-shift"
            kind="danger"
            grow
            icon="x-circle"
            label="Cancel shift"
            onPress={() => action.run(cancelShift(opened), leave)}
          />
        )}
      </Inline>
      {naming && form.plan && (
        <SaveTemplateSheet plan={form.plan} onClose={() => setNaming(false)} />
      )}
      <LeaveGuard changed={shift.changed} done={done} />
    </Screen>
  );
}
