import { formatInstant } from '@/domain/format';
import { describeClockChange } from '@/domain/shift/describe';
import type { Timeline } from '@/domain/shift/timeline';
import { useRestAdvice } from '@/hooks/useRestAdvice';
import { useLocale } from '@/hooks/useStore';
import { Banner } from '../common/Banner';

/** What is worth knowing about a draft, though none of it stops a save. */
export function ShiftNotes({ timeline }: { timeline: Timeline }) {
  const clockChange = describeClockChange(timeline);
  const advice = useRestAdvice()(timeline);
  const finish = formatInstant(timeline.end, timeline.zone, useLocale());
  return (
    <>
      {timeline.end !== timeline.plannedEnd && (
        <Banner
          testID="actual-finish-note"
          tone="accent"
          text={`The finish was moved to ${finish} on the day. A new finish here replaces that.`}
        />
      )}

      {clockChange && (
        <Banner tone="overnight" icon="clock" text={clockChange} />
      )}
      {advice && (
        <Banner
          testID="rest-advice"
          tone="meal"
          icon="shield"
          title="Short of the usual rest"
          text={advice}
        />
      )}
    </>
  );
}
