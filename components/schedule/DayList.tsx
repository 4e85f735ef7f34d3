import { themedStyles } from '@/contexts/ThemeContext';
import type { IsoDate } from '@/domain/calendar';
import { formatDate, formatDuration, formatSpan } from '@/domain/format';
import { describeBreakCount, NEXT_DAY } from '@/domain/shift/describe';
import { isOvernight } from '@/domain/shift/plan';
import { findOverlap, statusAt, type Timeline } from '@/domain/shift/timeline';
import { totalsOf } from '@/domain/shift/totals';
import { useRoutes } from '@/hooks/useRoutes';
import { useAppSelector, useLocale } from '@/hooks/useStore';
import { selectToday } from '@/store/selectors/records';
import { useCardStyle } from '../common/Card';
import { Icon } from '../common/Icon';
import { Fill, Inline, Stack } from '../common/Layout';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { scaled } from '../common/type';

const STATUSES = {
  planned: { label: 'Planned', tone: 'accent' },
  active: { label: 'Active', tone: 'comfort' },
  completed: { label: 'Completed', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'error' },
} as const;

interface Props {
  /** All that are near, so that an overlap across midnight shows. */
  timelines: Timeline[];
  onOpen(timeline: Timeline): void;
}

/** A row for each date, with its shifts or an offer to add one. */
export function DayList({ dates, ...props }: Props & { dates: IsoDate[] }) {
  const styles = useStyles();
  const routes = useRoutes();
  const locale = useLocale();
  const today = useAppSelector(selectToday);

  return (
    <Stack gap={8}>
      {dates.map((date) => {
        const shifts = props.timelines.filter(
          ({ shift }) => shift.date === date,
        );
        const tone = date === today ? 'accent' : undefined;
        return (
          <Inline key={date} wrap gap={8} style={styles.day}>
            <Stack gap={0} style={[styles.date, tone && styles.today]}>
              <Text variant="tag" muted tone={tone}>
                {formatDate(date, 'weekday', locale)}
              </Text>
              <Text variant="heading" tone={tone}>
                {Number(date.slice(8))}
              </Text>
            </Stack>
            <Fill min={150} gap={8}>
              {shifts.map((timeline) => (
                <ShiftRow
                  key={timeline.shift.id}
                  timeline={timeline}
                  {...props}
                />
              ))}
              {shifts.length === 0 && (
                <Touchable
                  aria-label={`No shift on ${formatDate(date, 'long', locale)}. Add one`}
                  style={styles.free}
                  onPress={() => routes.navigate('ShiftEditor', { date })}
                >
                  <Text variant="small" muted>
                    No shift
                  </Text>
                  <Icon name="plus" size={18} />
                </Touchable>
              )}
            </Fill>
          </Inline>
        );
      })}
    </Stack>
  );
}

function ShiftRow({
  timeline,
  timelines,
  onOpen,
}: Props & { timeline: Timeline }) {
  const styles = useStyles();
  const locale = useLocale();
  const status = useAppSelector((state) => statusAt(timeline, state.clock.now));
  const { shift, zone } = timeline;
  const overnight = isOvernight(shift);
  const card = useCardStyle(
    status === 'planned' && overnight ? 'overnight' : STATUSES[status].tone,
  );
  const detail = [
    shift.name,
    status !== 'cancelled' && formatDuration(totalsOf(timeline).worked),
    describeBreakCount(shift.breaks.length),
    shift.repeatId && 'repeats',
  ];

  return (
    <Touchable
      testID="schedule-shift"
      style={[card, styles.shift]}
      onPress={() => onOpen(timeline)}
    >
      <Inline wrap gap={6} style={styles.between}>
        <Text variant="strong">
          {formatSpan(timeline, zone, locale)}
          {overnight && (
            <Text variant="tag" tone="overnight">{` ${NEXT_DAY}`}</Text>
          )}
        </Text>
        {findOverlap(timeline, timelines) && (
          <Pill tone="meal" icon="layers" label="Overlaps" />
        )}
        <Pill {...STATUSES[status]} />
      </Inline>
      <Text variant="small" muted>
        {detail.filter(Boolean).join(' · ')}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  day: { alignItems: 'flex-start' },
  date: {
    minWidth: scaled(46),
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: 12,
  },
  today: { backgroundColor: colors.accent.tint },
  shift: {
    gap: 2,
    paddingVertical: 10,
    paddingHorizontal: 12,
    borderRadius: 12,
  },
  between: { justifyContent: 'space-between' },
  free: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 52,
    paddingHorizontal: 15,
    borderRadius: 12,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.neutral.fill,
  },
}));
