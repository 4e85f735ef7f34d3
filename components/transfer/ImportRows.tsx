import { themedStyles } from '@/contexts/ThemeContext';
import { countOf, formatClock, formatDate, type Locale } from '@/domain/format';
import { describeHours, describeShift } from '@/domain/shift/describe';
import { breakClock, orderedBreaks } from '@/domain/shift/plan';
import type { ImportRow } from '@/domain/transfer/importRows';
import type { ImportPreview } from '@/domain/transfer/preview';
import { useLocale } from '@/hooks/useStore';
import { Card } from '../common/Card';
import { Paged } from '../common/Paged';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

const ROWS_AT_A_TIME = 400;
const TONES = {
  new: 'accent',
  update: 'overnight',
  same: 'neutral',
  overlap: 'error',
} as const;

function verdict(
  { outcome, other, overLimit, outside }: ImportRow,
  locale: Locale,
) {
  if (other) return `Left out: it overlaps ${describeShift(other, locale)}.`;
  return [
    outcome === 'same' && 'Already in your schedule.',
    outcome === 'update' && 'Updates the shift that you have.',
    overLimit > 0 && `${countOf(overLimit, 'break')} left out without Pro.`,
    outside > 0 &&
      `${countOf(outside, 'break')} outside the new hours will go.`,
  ]
    .filter(Boolean)
    .join(' ');
}

const detail = ({ shift }: ImportRow, locale: Locale) =>
  [
    shift.name,
    ...orderedBreaks(shift).map(
      (item) =>
        `${item.lengthMinutes} min ${item.paid ? '' : 'unpaid '}${item.type} break at ${formatClock(breakClock(shift, item), locale)}`,
    ),
  ]
    .filter(Boolean)
    .join(' · ');

export function ImportRows({
  preview: { rows, cancelled },
}: {
  preview: ImportPreview;
}) {
  const styles = useStyles();
  const locale = useLocale();
  return (
    <>
      {cancelled.length > 0 && (
        <Section title={`Will be cancelled (${cancelled.length})`}>
          <Card edge="meal">
            <Paged items={cancelled} size={30}>
              {(timeline) => (
                <Text
                  key={timeline.shift.id}
                  testID="import-cancelled"
                  variant="small"
                >
                  Cancels {describeShift(timeline, locale)}
                </Text>
              )}
            </Paged>
          </Card>
        </Section>
      )}
      <Section
        title={
          rows.length
            ? `${countOf(rows.length, 'shift')} found`
            : 'No shifts found'
        }
      >
        <Paged items={rows} size={ROWS_AT_A_TIME}>
          {(row, index) => {
            const [more, note] = [detail(row, locale), verdict(row, locale)];
            return (
              <Card
                key={index}
                testID="import-row"
                edge={TONES[row.outcome]}
                style={styles.row}
              >
                <Text
                  variant="label"
                  muted
                >{`${formatDate(row.shift.date, 'full', locale)} `}</Text>
                <Text variant="strong">{`${describeHours(row.shift, locale)} `}</Text>
                {more !== '' && (
                  <Text variant="small" muted>
                    {more}
                  </Text>
                )}
                {note !== '' && (
                  <Text variant="small" tone={TONES[row.outcome]}>
                    {note}
                  </Text>
                )}
              </Card>
            );
          }}
        </Paged>
      </Section>
    </>
  );
}

const useStyles = themedStyles(() => ({
  row: { gap: 0, paddingVertical: 10, borderRadius: 12 },
}));
