import { Fragment } from 'react';
import type { IsoDate } from '@/domain/calendar';
import type { Template } from '@/domain/records/schema';
import { describePlan } from '@/domain/shift/describe';
import { useAppDispatch, useLocale } from '@/hooks/useStore';
import { useTemplateUse } from '@/hooks/useTemplateUse';
import { orExplain } from '@/store/actions/commit';
import { Group, Row, Section } from '../common/Section';
import { YesterdayOffer } from '../editor/YesterdayOffer';

/** This weekday's templates: one tap plans the shift and sets its alerts. */
export function Suggestions({
  templates,
  today,
}: {
  templates: Template[];
  today: IsoDate;
}) {
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const plan = useTemplateUse();
  return (
    <Section title="Working today? Tap to plan it">
      <Group>
        {templates.map((template) => (
          <Fragment key={template.id}>
            <Row
              testID="suggested-template"
              icon="zap"
              title={template.name}
              detail={describePlan(template, locale)}
              onPress={() => dispatch(orExplain(plan(template, today)))}
            />
            <YesterdayOffer
              plain
              date={today}
              hours={template}
              onTake={(date) => dispatch(orExplain(plan(template, date)))}
            />
          </Fragment>
        ))}
      </Group>
    </Section>
  );
}
