import type { Plan } from '@/domain/records/schema';
import { describePlan } from '@/domain/shift/describe';
import { useLocale } from '@/hooks/useStore';
import { useTemplateForm } from '@/hooks/useTemplateForm';
import { ErrorLine } from '../common/Banner';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { Sheet } from '../modals/Sheet';
import { TemplateFields } from './TemplateFields';

export function SaveTemplateSheet({
  plan,
  onClose,
}: {
  plan: Plan;
  onClose(): void;
}) {
  const form = useTemplateForm(plan);
  return (
    <Sheet
      title="Save as template"
      onClose={onClose}
      footer={
        <>
          <ErrorLine testID="template-error" text={form.error} />
          <Button
            testID="save-template"
            label="Save template"
            onPress={() => form.save(onClose)}
          />
        </>
      }
    >
      <Text muted>{describePlan(plan, useLocale())}</Text>
      <TemplateFields form={form} />
    </Sheet>
  );
}
