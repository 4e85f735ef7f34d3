import { useState } from 'react';
import { addDays, isIsoDate } from '@/domain/calendar';
import { formatDay } from '@/domain/format';
import { NO_DATE } from '@/domain/input';
import type { Template } from '@/domain/records/schema';
import { describePlan } from '@/domain/shift/describe';
import { useAction } from '@/hooks/useAction';
import { useRoutes } from '@/hooks/useRoutes';
import { useAppSelector, useLocale } from '@/hooks/useStore';
import { useTemplateUse } from '@/hooks/useTemplateUse';
import { selectTemplates, selectToday } from '@/store/selectors/records';
import { ErrorLine } from '../common/Banner';
import { Button } from '../common/Button';
import { Choice } from '../common/Choice';
import { Text } from '../common/Text';
import { DateField } from '../common/WhenFields';
import { YesterdayOffer } from '../editor/YesterdayOffer';
import { Sheet } from '../modals/Sheet';
import { NoTemplates } from './NoTemplates';
import { TemplateCard } from './TemplateCard';

/** Asks for a template, unless one is `given`, and then for its date. */
export function TemplatePicker({
  given,
  onClose,
}: {
  given?: Template;
  onClose(): void;
}) {
  const routes = useRoutes();
  const locale = useLocale();
  const templates = useAppSelector(selectTemplates);
  const today = useAppSelector(selectToday);
  const [template, setTemplate] = useState(given);
  const [date, setDate] = useState(today);
  const plan = useTemplateUse();
  const action = useAction(date);
  const days = [0, 1, 2].map((day) => addDays(today, day));

  function finish(planned: boolean) {
    onClose();
    if (planned) routes.navigate('Tabs', { screen: 'Today' });
  }

  if (!template) {
    return (
      <Sheet title="Start from template" onClose={onClose}>
        {templates.length === 0 && <NoTemplates onLeave={onClose} />}
        {templates.map((item) => (
          <TemplateCard
            key={item.id}
            template={item}
            onPress={() => setTemplate(item)}
          />
        ))}
      </Sheet>
    );
  }
  return (
    <Sheet
      title={template.name}
      onClose={onClose}
      footer={
        <>
          <ErrorLine
            testID="use-error"
            text={isIsoDate(date) ? action.error : NO_DATE}
          />
          <Button
            testID="use-template"
            label="Plan this shift"
            onPress={() =>
              isIsoDate(date) && action.run(plan(template, date), finish)
            }
          />
        </>
      }
    >
      <Text muted>{describePlan(template, locale)}</Text>
      <Choice
        label="Day"
        value={date}
        options={days.map((value) => ({
          value,
          label: formatDay(value, today, locale),
        }))}
        onChange={setDate}
      />
      <DateField
        testID="use-date"
        label="Date"
        value={date}
        onChange={setDate}
      />
      <YesterdayOffer date={date} hours={template} onTake={setDate} />
    </Sheet>
  );
}
