import { formatDate } from '@/domain/format';
import { erasFrom, lastDateOf } from '@/domain/repeats/days';
import { useAppDispatch, useAppSelector, useLocale } from '@/hooks/useStore';
import { orExplain } from '@/store/actions/commit';
import { stopRepeat } from '@/store/actions/repeats';
import { selectRunningRepeats, selectToday } from '@/store/selectors/records';
import { Button } from '../common/Button';
import { Group, Row, Section } from '../common/Section';

export function RepeatList() {
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const today = useAppSelector(selectToday);
  const repeats = useAppSelector(selectRunningRepeats);
  if (repeats.length === 0) return null;

  return (
    <Section title="Repeats">
      <Group>
        {repeats.map((repeat) => {
          const days = erasFrom(repeat, today).at(-1)?.cycle.length;
          const last = lastDateOf(repeat);
          const every = days === 7 ? 'Every week' : `Every ${days} days`;
          return (
            <Row
              key={repeat.id}
              testID="repeat-row"
              icon="repeat"
              title={repeat.name}
              detail={
                last
                  ? `${every}, until ${formatDate(last, 'short', locale)}`
                  : every
              }
            >
              {last !== today && (
                <Button
                  testID="stop-repeat"
                  kind="danger"
                  label="Stop"
                  onPress={() => dispatch(orExplain(stopRepeat(repeat.id)))}
                />
              )}
            </Row>
          );
        })}
      </Group>
    </Section>
  );
}
