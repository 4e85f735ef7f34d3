import { View } from 'react-native';
import { themedStyles } from '@/contexts/ThemeContext';
import { datesIn, type DateRange } from '@/domain/calendar';
import { countOf, formatDate, formatDuration } from '@/domain/format';
import type { Timeline } from '@/domain/shift/timeline';
import { sumTotals } from '@/domain/shift/totals';
import { useRestAdvice } from '@/hooks/useRestAdvice';
import { useLocale } from '@/hooks/useStore';
import { Card } from '../common/Card';
import { Fill, Inline, Stack } from '../common/Layout';
import { Paged } from '../common/Paged';
import { Text } from '../common/Text';
import { scaled } from '../common/type';

const DAYS_AT_A_TIME = 62;
const LEAST_SCALE = 8 * 60;

interface Props {
  range: DateRange;
  timelines: Timeline[];
  isOver(timeline: Timeline): boolean;
}

/** A bar for each day. An overnight shift counts on the day it starts. */
export function DayBars({ range, timelines, isOver }: Props) {
  const styles = useStyles();
  const locale = useLocale();
  const adviceOn = useRestAdvice();
  const byDate = new Map<string, Timeline[]>();
  for (const timeline of timelines) {
    const { date } = timeline.shift;
    byDate.set(date, [...(byDate.get(date) ?? []), timeline]);
  }
  const longest = Math.max(
    LEAST_SCALE,
    ...[...byDate.values()].map((day) => sumTotals(day).worked),
  );

  const barFor = (day: Timeline[]) => ({
    width: `${(100 * sumTotals(day).worked) / longest}%` as const,
  });

  return (
    <Card>
      <Paged key={range.from} items={datesIn(range)} size={DAYS_AT_A_TIME}>
        {(date) => {
          const day = byDate.get(date) ?? [];
          const { worked, missedBreaks } = sumTotals(day);
          const notes = [
            missedBreaks > 0 && `${countOf(missedBreaks, 'break')} missed.`,
            ...day.map(adviceOn),
          ].filter(Boolean);
          return (
            <Stack key={date} gap={4} testID="hours-day">
              <Inline wrap gap={8}>
                <Text variant="small" muted style={styles.date}>
                  {formatDate(date, 'short', locale)}
                </Text>
                <Fill min={40} style={styles.track}>
                  <View style={[styles.bar, styles.planned, barFor(day)]} />
                  <View style={[styles.bar, barFor(day.filter(isOver))]} />
                </Fill>
                <Text variant="label" muted={!worked} style={styles.total}>
                  {day.length ? formatDuration(worked) : 'Off'}
                </Text>
              </Inline>
              {notes.length > 0 && (
                <Text variant="caption" tone="meal">
                  {notes.join(' ')}
                </Text>
              )}
            </Stack>
          );
        }}
      </Paged>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  date: { minWidth: scaled(86) },
  total: { minWidth: scaled(64), textAlign: 'right' },
  track: { borderRadius: 6, backgroundColor: colors.inset },
  bar: { height: 12, borderRadius: 6, backgroundColor: colors.accent.text },
  planned: { position: 'absolute', opacity: 0.35 },
}));
