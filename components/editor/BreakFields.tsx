import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '@/contexts/ServicesContext';
import { MAX_BREAKS, type Break, type Plan } from '@/domain/records/schema';
import { describeBreakTimes } from '@/domain/shift/describe';
import { suggestBreak } from '@/domain/shift/editing';
import {
  BREAK_NAMES,
  placeBreaks,
  planLength,
  planProblems,
} from '@/domain/shift/plan';
import type { PlanForm } from '@/hooks/usePlanForm';
import { useLocale } from '@/hooks/useStore';
import { useTier } from '@/hooks/useTier';
import { BreakLine } from '../common/BreakLine';
import { Button } from '../common/Button';
import { useCardStyle } from '../common/Card';
import { Inline } from '../common/Layout';
import { Section } from '../common/Section';
import { Touchable } from '../common/Touchable';
import { AutoScheduleSheet } from './AutoScheduleSheet';
import { BreakSheet } from './BreakSheet';

/** A plan's breaks, with the sheets that add, change and generate them. */
export function BreakFields({
  form: { plan, fields, change },
}: {
  form: PlanForm;
}) {
  const { newId } = useServices().device;
  const { isPro, allows, openPaywall } = useTier();
  const [open, setOpen] = useState<Break | 'auto'>();
  const { breaks } = fields;
  const noHours = !plan || planLength(plan) === 0;
  const mayAdd = allows(breaks.length + 1);

  const close = () => setOpen(undefined);
  function apply(next: Break[]) {
    change({ breaks: next });
    close();
  }

  return (
    <Section title="Breaks">
      {plan &&
        placeBreaks(plan).map(({ item }) => (
          <BreakButton
            key={item.id}
            plan={plan}
            item={item}
            onPress={() => setOpen(item)}
          />
        ))}
      <Inline wrap gap={8}>
        <Button
          testID="add-break"
          kind="secondary"
          grow
          icon={mayAdd ? 'plus' : 'lock'}
          label={
            breaks.length < MAX_BREAKS
              ? 'Add break'
              : `${MAX_BREAKS} breaks at most`
          }
          disabled={noHours || breaks.length >= MAX_BREAKS}
          onPress={
            mayAdd
              ? () => setOpen(plan && suggestBreak(plan, newId()))
              : openPaywall
          }
        />
        <Button
          testID="auto-schedule"
          kind="secondary"
          grow
          icon={isPro ? 'zap' : 'lock'}
          label="Auto-schedule"
          disabled={noHours}
          onPress={isPro ? () => setOpen('auto') : openPaywall}
        />
      </Inline>
      {plan && open === 'auto' && (
        <AutoScheduleSheet plan={plan} onApply={apply} onClose={close} />
      )}
      {plan && typeof open === 'object' && (
        <BreakSheet plan={plan} item={open} onApply={apply} onClose={close} />
      )}
    </Section>
  );
}

const FAULTS = { outside: 'outside the shift', overlap: 'overlaps another' };

function BreakButton({
  plan,
  item,
  onPress,
}: {
  plan: Plan;
  item: Break;
  onPress(): void;
}) {
  const locale = useLocale();
  const fault = planProblems(plan)
    .filter((problem) => 'item' in problem)
    .find((problem) => problem.item === item);
  return (
    <Touchable
      testID="editor-break"
      onPress={onPress}
      style={[useCardStyle(fault ? 'error' : item.type), styles.row]}
    >
      <BreakLine
        item={item}
        times={describeBreakTimes(plan, item, locale)}
        detail={[
          BREAK_NAMES[item.type],
          `${item.lengthMinutes} min`,
          item.positionMode === 'percent' && `at ${item.percent}%`,
          item.actual && (item.actual.skipped ? 'skipped' : 'moved on the day'),
          fault && FAULTS[fault.code],
        ]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 12,
    borderRadius: 12,
  },
});
