import { StyleSheet } from 'react-native';
import { useColors } from '@/contexts/ThemeContext';
import type { Instant } from '@/domain/calendar';
import { formatDay, formatInstant } from '@/domain/format';
import type { Tone } from '@/domain/palette';
import { nextEventName, phaseAt, type Phase } from '@/domain/shift/phase';
import { BREAK_NAMES, isOvernight } from '@/domain/shift/plan';
import type { Timeline } from '@/domain/shift/timeline';
import { useAppSelector, useLocale } from '@/hooks/useStore';
import { selectToday } from '@/store/selectors/records';
import { LAST_STRETCH } from '@/store/selectors/today';
import { BREAK_ICONS } from '../common/breakLook';
import { Card } from '../common/Card';
import type { IconName } from '../common/Icon';
import { Inline } from '../common/Layout';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';
import { BreakActions } from './BreakActions';
import { CountdownRing } from './CountdownRing';

export interface ShiftProps {
  timeline: Timeline;
  /** The time of the last boundary, which is all that a layout depends on. */
  now: Instant;
}

function stateOf(
  phase: Phase,
  now: Instant,
): { label: string; tone: Tone; icon: IconName } {
  switch (phase.kind) {
    case 'before':
      return { label: 'Next shift', tone: 'accent', icon: 'calendar' };
    case 'working':
      return !phase.next && phase.until - now <= LAST_STRETCH
        ? { label: 'Nearly done', tone: 'overnight', icon: 'flag' }
        : { label: 'Working', tone: 'accent', icon: 'briefcase' };
    case 'break':
      return {
        label: `On a ${BREAK_NAMES[phase.current.type].toLowerCase()}`,
        tone: phase.current.type,
        icon: BREAK_ICONS[phase.current.type],
      };
    case 'finished':
      return { label: 'Finished', tone: 'comfort', icon: 'check' };
  }
}

export function CountdownCard({ timeline, now }: ShiftProps) {
  const colors = useColors();
  const locale = useLocale();
  const today = useAppSelector(selectToday);
  const { shift, zone } = timeline;
  const phase = phaseAt(timeline, now);
  const state = stateOf(phase, now);
  const { tint, fill } = colors[state.tone];
  const time = formatInstant(
    'until' in phase ? phase.until : timeline.end,
    zone,
    locale,
  );
  const day =
    phase.kind === 'before' && shift.date !== today
      ? ` ${formatDay(shift.date, today, locale).replace('Tomorrow', 'tomorrow')}`
      : '';

  return (
    <Card
      style={[
        styles.card,
        phase.kind === 'break' && { backgroundColor: tint, borderColor: fill },
      ]}
    >
      <Inline wrap gap={8} style={styles.pills}>
        <Pill testID="shift-state" {...state} />
        {isOvernight(shift) && (
          <Pill
            testID="overnight-label"
            tone="overnight"
            icon="moon"
            label="Overnight, +1 day"
          />
        )}
      </Inline>
      <CountdownRing timeline={timeline} phase={phase} tone={state.tone} />
      <Text testID="next-event" variant="figure" centred>
        {`${nextEventName(phase)}${day} at ${time}`}
      </Text>
      <BreakActions timeline={timeline} now={now} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: 20, gap: 14 },
  pills: { justifyContent: 'space-between' },
});
