import { describeClockChange } from '@/domain/shift/describe';
import type { Timeline } from '@/domain/shift/timeline';
import { useRestAdvice } from '@/hooks/useRestAdvice';
import { Banner } from '../common/Banner';

/** What is worth knowing about a draft, though none of it stops a save. */
export function ShiftNotes({ timeline }: { timeline: Timeline }) {
  const clockChange = describeClockChange(timeline);
  const advice = useRestAdvice()(timeline);
  return (
    <>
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
