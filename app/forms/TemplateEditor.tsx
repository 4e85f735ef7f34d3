import { useState } from 'react';
import { ErrorLine } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Screen } from '@/components/common/Screen';
import { Toggle } from '@/components/common/Toggle';
import { BreakFields } from '@/components/editor/BreakFields';
import { HoursFields } from '@/components/editor/HoursFields';
import { LapsedPrompt } from '@/components/editor/LapsedPrompt';
import { LeaveGuard } from '@/components/modals/LeaveGuard';
import { TemplateFields } from '@/components/templates/TemplateFields';
import { usePlanForm } from '@/hooks/usePlanForm';
import type { ScreenProps } from '@/hooks/useRoutes';
import { useAppSelector } from '@/hooks/useStore';
import { useTemplateForm } from '@/hooks/useTemplateForm';

export function TemplateEditor({ route }: ScreenProps<'TemplateEditor'>) {
  const { template } = route.params;
  const lastHours = useAppSelector((state) => state.local.lastHours);
  const form = usePlanForm(template ?? { ...lastHours, breaks: [] });
  const details = useTemplateForm(form.plan, template);
  const [done, setDone] = useState(false);

  return (
    <Screen
      title={template ? 'Edit template' : 'New template'}
      footer={
        <>
          <ErrorLine
            testID="template-error"
            text={form.error ?? details.error}
          />
          <Button
            testID="save-template"
            label="Save template"
            onPress={() => details.save(() => setDone(true))}
          />
        </>
      }
    >
      <LapsedPrompt form={form} />
      <Card>
        <TemplateFields form={details} />
        <Toggle
          testID="template-repeat"
          label="Repeat every week"
          detail={
            details.fields.weekly
              ? 'These days are planned for you'
              : 'Off: Today offers it on these days'
          }
          value={details.fields.weekly}
          onChange={(weekly) => details.change({ weekly })}
        />
      </Card>
      <Card>
        <HoursFields form={form} />
      </Card>
      <BreakFields form={form} />
      <LeaveGuard changed={form.changed || details.changed} done={done} />
    </Screen>
  );
}
