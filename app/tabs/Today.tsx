import { useState } from 'react';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ActionCards, type Action } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { Columns } from '@/components/common/Layout';
import { Screen } from '@/components/common/Screen';
import { SyncQuestion } from '@/components/settings/SyncQuestion';
import { TemplatePicker } from '@/components/templates/TemplatePicker';
import { AlertBanner } from '@/components/today/AlertBanner';
import { AlertState } from '@/components/today/AlertState';
import { CountdownCard } from '@/components/today/CountdownCard';
import { ShiftActions } from '@/components/today/ShiftActions';
import { ShiftOverview } from '@/components/today/ShiftOverview';
import { ShiftTiles } from '@/components/today/ShiftTiles';
import { Suggestions } from '@/components/today/Suggestions';
import { formatDate, formatDuration, formatInstant } from '@/domain/format';
import { describeShift } from '@/domain/shift/describe';
import { phaseAt } from '@/domain/shift/phase';
import { isOpenAt } from '@/domain/shift/timeline';
import { totalsOf } from '@/domain/shift/totals';
import { useRoutes } from '@/hooks/useRoutes';
import { useAppSelector, useLocale } from '@/hooks/useStore';
import { selectToday } from '@/store/selectors/records';
import { selectTodayView } from '@/store/selectors/today';

export function Today() {
  const routes = useRoutes();
  const locale = useLocale();
  const today = useAppSelector(selectToday);
  const now = useAppSelector((state) => state.clock.now);
  const { focus, earlier, overlap, suggestions } =
    useAppSelector(selectTodayView);
  const [picking, setPicking] = useState(false);

  const actions: Action[] = [
    {
      testID: 'new-shift',
      label: 'New shift',
      icon: 'plus',
      tone: 'accent',
      onPress: () => routes.navigate('ShiftEditor', {}),
    },
    {
      testID: 'start-from-template',
      label: 'Start from template',
      icon: 'copy',
      tone: 'overnight',
      onPress: () => setPicking(true),
    },
  ];

  return (
    <Screen
      tab
      broad={!!focus}
      title="Today"
      subject={focus ? `${focus.shift.id} ${phaseAt(focus, now).kind}` : ''}
      subtitle={formatDate(today, 'long', locale)}
      action={
        <Button
          testID="open-schedule"
          kind="secondary"
          icon="calendar"
          label="Schedule"
          onPress={() => routes.navigate('Schedule')}
        />
      }
    >
      <AlertBanner needed={!!focus && isOpenAt(focus, now)} />
      <SyncQuestion />
      {overlap && (
        <Banner
          testID="shifts-overlap"
          tone="meal"
          icon="layers"
          title="Two shifts overlap"
          text={`This one overlaps ${describeShift(overlap, locale)}. Both are kept: change or cancel one in Schedule.`}
        />
      )}
      {suggestions.length > 0 && (
        <Suggestions templates={suggestions} today={today} />
      )}
      {focus ? (
        <Columns
          first={
            <>
              <CountdownCard timeline={focus} now={now} />
              {isOpenAt(focus, now) && (
                <AlertState timeline={focus} now={now} />
              )}
            </>
          }
          second={
            <>
              <ShiftOverview timeline={focus} now={now} />
              <ShiftTiles timeline={focus} />
              <ShiftActions timeline={focus} now={now} />
              {earlier && (
                <Banner
                  testID="earlier-shift"
                  tone="accent"
                  icon="check-circle"
                  title={`You finished at ${formatInstant(earlier.end, earlier.zone, locale)}`}
                  text={`${formatDuration(totalsOf(earlier).worked)} worked.`}
                >
                  <ShiftActions timeline={earlier} now={now} />
                </Banner>
              )}
              <ActionCards actions={actions} />
            </>
          }
        />
      ) : (
        <EmptyState
          icon="coffee"
          title="No shift planned"
          text="Plan your hours and breaks, and Kettletime rings when each break starts and ends."
        >
          {actions.map(({ tone, ...action }) => (
            <Button
              key={action.testID}
              kind={tone === 'accent' ? 'primary' : 'secondary'}
              {...action}
            />
          ))}
        </EmptyState>
      )}
      {picking && <TemplatePicker onClose={() => setPicking(false)} />}
    </Screen>
  );
}
