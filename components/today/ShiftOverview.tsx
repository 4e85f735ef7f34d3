import { formatDay, formatSpan } from '@/domain/format';
import { describeClockChange } from '@/domain/shift/describe';
import { statusAt } from '@/domain/shift/timeline';
import { useRoutes } from '@/hooks/useRoutes';
import { useSettings } from '@/hooks/useSettings';
import { useAppSelector, useLocale } from '@/hooks/useStore';
import { selectToday } from '@/store/selectors/records';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Choice } from '../common/Choice';
import { Fill, Inline } from '../common/Layout';
import { Text } from '../common/Text';
import { TimelineBar } from '../common/TimelineBar';
import { BreakList } from './BreakList';
import type { ShiftProps } from './CountdownCard';

const VIEWS = [
  { value: 'timeline', label: 'Timeline', testID: 'view-timeline' },
  { value: 'list', label: 'List', testID: 'view-list' },
] as const;

export function ShiftOverview({ timeline, now }: ShiftProps) {
  const routes = useRoutes();
  const locale = useLocale();
  const today = useAppSelector(selectToday);
  const [{ viewMode: view }, change] = useSettings();
  const { shift, zone } = timeline;
  const clockChange = describeClockChange(timeline);

  return (
    <Card>
      <Inline wrap>
        <Fill min={140}>
          <Text variant="heading" level={2}>
            {formatSpan(timeline, zone, locale)}
          </Text>
          <Text variant="small" muted>
            {[formatDay(shift.date, today, locale), shift.name]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Fill>
        <Button
          testID="edit-shift"
          kind="secondary"
          icon="edit-2"
          label="Edit"
          onPress={() => routes.navigate('ShiftEditor', { shift })}
        />
      </Inline>
      {view === 'timeline' ? (
        <TimelineBar
          testID="timeline"
          timeline={timeline}
          live={statusAt(timeline, now) === 'active'}
        />
      ) : (
        <BreakList timeline={timeline} now={now} />
      )}
      {clockChange && (
        <Banner
          testID="clock-change"
          tone="overnight"
          icon="clock"
          text={clockChange}
        />
      )}
      <Choice
        label="View"
        value={view}
        options={VIEWS}
        onChange={(viewMode) => change({ viewMode })}
      />
    </Card>
  );
}
