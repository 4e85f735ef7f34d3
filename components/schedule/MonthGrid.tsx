import { View } from 'react-native';
import { themedStyles, useColors } from '@/contexts/ThemeContext';
import {
  datesIn,
  daysBetween,
  weekdaysFrom,
  weekOf,
  type IsoDate,
} from '@/domain/calendar';
import {
  countOf,
  formatClock,
  formatDate,
  formatWeekday,
} from '@/domain/format';
import type { Hours } from '@/domain/records/schema';
import { isOvernight } from '@/domain/shift/plan';
import { useLocale } from '@/hooks/useStore';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { font } from '../common/type';

interface Props {
  from: IsoDate;
  to: IsoDate;
  /** The shifts or templates that stand on a date. */
  on(date: IsoDate): Hours[];
  chosen?: IsoDate;
  /** Each day's test ID is this and its date. */
  testID: string;
  onPress(date: IsoDate): void;
}

/** Dates in weeks, each with the start time of its shift. Nights are violet. */
export function MonthGrid({ from, to, on, chosen, testID, onPress }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const locale = useLocale();
  const lead = daysBetween(weekOf(from, locale.firstWeekday).from, from);

  function mark(plans: Hours[]) {
    if (!plans[0]) return '';
    if (plans.length > 1) return `×${plans.length}`;
    const time = formatClock(plans[0].startMinutes, locale);
    return time.replace(/(:00)? ([AP])M/, '$2').toLowerCase();
  }

  return (
    <Card style={styles.grid}>
      {weekdaysFrom(locale.firstWeekday).map((day) => (
        <Text
          key={day}
          muted
          centred
          allowFontScaling={false}
          style={[styles.cell, styles.weekday]}
        >
          {formatWeekday(day, locale)}
        </Text>
      ))}
      <View style={{ width: `${lead * SEVENTH}%` }} />
      {datesIn({ from, to }).map((date) => {
        const plans = on(date);
        const tone =
          plans[0] && (isOvernight(plans[0]) ? 'overnight' : 'accent');
        return (
          <Touchable
            key={date}
            testID={`${testID}-${date}`}
            aria-label={`${formatDate(date, 'long', locale)}, ${plans.length === 1 ? mark(plans) : countOf(plans.length, 'shift')}`}
            style={[
              styles.cell,
              styles.day,
              tone && { backgroundColor: colors[tone].tint },
              date === chosen && styles.chosen,
            ]}
            onPress={() => onPress(date)}
          >
            <Text variant="label" tone={tone}>
              {Number(date.slice(8))}
            </Text>
            <Text tone={tone} allowFontScaling={false} style={styles.mark}>
              {mark(plans)}
            </Text>
          </Touchable>
        );
      })}
    </Card>
  );
}

/** Just under a seventh: at exactly that, rounding on a phone can wrap the last day. */
const SEVENTH = 14.28;

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: 4 },
  cell: { width: `${SEVENTH}%`, minWidth: 0 },
  weekday: { ...font('SemiBold', 12, 16, { fixed: true }), paddingVertical: 8 },
  day: {
    minHeight: 52,
    alignItems: 'center',
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.card,
  },
  chosen: { borderColor: colors.accent.text },
  mark: { ...font('SemiBold', 10, 14, { fixed: true }), height: 14 },
}));
