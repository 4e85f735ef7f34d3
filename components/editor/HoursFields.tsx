import { formatDuration } from '@/domain/format';
import { NEXT_DAY } from '@/domain/shift/describe';
import { isOvernight, planLength, plannedWork } from '@/domain/shift/plan';
import { clockChange, type Timeline } from '@/domain/shift/timeline';
import type { PlanForm } from '@/hooks/usePlanForm';
import { Fill, Inline } from '../common/Layout';
import { Pill } from '../common/Pill';
import { TimeField } from '../common/WhenFields';

/** Start and finish, with the length as they are typed. A `timeline` makes it the real length. */
export function HoursFields({
  form,
  timeline,
}: {
  form: PlanForm;
  timeline?: Timeline;
}) {
  const { fields, plan, error, change } = form;
  const extra = timeline ? clockChange(timeline) : 0;
  const duration = (minutes: number) =>
    formatDuration(Math.max(0, minutes + extra));
  return (
    <>
      <Inline wrap>
        <Fill min={132}>
          <TimeField
            testID="shift-start"
            label="Start"
            value={fields.startMinutes}
            onChange={(startMinutes) => change({ startMinutes })}
          />
        </Fill>
        <Fill min={132}>
          <TimeField
            testID="shift-finish"
            label="Finish"
            value={fields.endMinutes}
            onChange={(endMinutes) => change({ endMinutes })}
          />
        </Fill>
      </Inline>
      {plan && (
        <Inline wrap gap={8} testID="editor-length">
          <Pill tone="accent" icon="clock" label={duration(planLength(plan))} />
          {isOvernight(plan) && (
            <Pill tone="overnight" icon="moon" label={NEXT_DAY} />
          )}
          {!error && plan.breaks.some(({ paid }) => !paid) && (
            <Pill label={`${duration(plannedWork(plan))} worked`} />
          )}
        </Inline>
      )}
    </>
  );
}
