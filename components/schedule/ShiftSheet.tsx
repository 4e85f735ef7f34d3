import { useServices } from '@/contexts/ServicesContext';
import { addDays } from '@/domain/calendar';
import { formatDate } from '@/domain/format';
import { newShift } from '@/domain/shift/editing';
import { copyPlan } from '@/domain/shift/plan';
import { statusAt, type Timeline } from '@/domain/shift/timeline';
import { useRoutes } from '@/hooks/useRoutes';
import { useAppDispatch, useAppSelector, useLocale } from '@/hooks/useStore';
import type { Thunk } from '@/store';
import { orExplain } from '@/store/actions/commit';
import { stopRepeat } from '@/store/actions/repeats';
import {
  cancelShift,
  deleteShift,
  reinstateShift,
} from '@/store/actions/shifts';
import { selectMoment } from '@/store/selectors/records';
import { Group, Row } from '../common/Section';
import { TimelineBar } from '../common/TimelineBar';
import { Sheet } from '../modals/Sheet';

/** All that can be done with one shift of the schedule. */
export function ShiftSheet({
  timeline,
  onClose,
}: {
  timeline: Timeline;
  onClose(): void;
}) {
  const routes = useRoutes();
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const { newId } = useServices().device;
  const moment = useAppSelector(selectMoment);
  const { shift } = timeline;
  const { date, name, templateId, repeatId } = shift;
  const status = statusAt(timeline, moment.now);

  const closing = (task: () => unknown) => () => {
    onClose();
    task();
  };
  const running = (action: Thunk<Promise<void>>) =>
    closing(() => dispatch(orExplain(action)));

  function duplicate() {
    const copy = newShift(
      newId(),
      addDays(date, 1),
      copyPlan(shift, newId),
      moment,
    );
    routes.navigate('ShiftEditor', { shift: { ...copy, name, templateId } });
  }

  return (
    <Sheet
      title={[formatDate(date, 'short', locale), name]
        .filter(Boolean)
        .join(' · ')}
      onClose={onClose}
    >
      <TimelineBar timeline={timeline} />
      <Group>
        <Row
          testID="schedule-edit"
          icon="edit-2"
          title="Edit"
          onPress={closing(() => routes.navigate('ShiftEditor', { shift }))}
        />
        {status === 'completed' && (
          <Row
            testID="schedule-correct"
            icon="check-square"
            tone="comfort"
            title="Correct hours"
            detail="Say what really happened"
            onPress={closing(() => routes.navigate('Correction', { timeline }))}
          />
        )}
        <Row
          testID="schedule-duplicate"
          icon="copy"
          tone="overnight"
          title="Duplicate"
          onPress={closing(duplicate)}
        />
        <Row
          testID="schedule-add"
          icon="plus"
          tone="comfort"
          title="Add another shift this day"
          onPress={closing(() => routes.navigate('ShiftEditor', { date }))}
        />
        {status === 'cancelled' ? (
          <Row
            testID="schedule-reinstate"
            icon="rotate-ccw"
            tone="comfort"
            title="Put it back on"
            onPress={running(reinstateShift(shift))}
          />
        ) : (
          <Row
            testID="schedule-cancel"
            icon="x-circle"
            tone="meal"
            title="Cancel shift"
            detail="It stays listed, with no alerts or hours"
            onPress={running(cancelShift(shift))}
          />
        )}
        <Row
          testID="schedule-delete"
          icon="trash-2"
          tone="error"
          title={repeatId ? 'Delete this day' : 'Delete'}
          onPress={running(deleteShift(shift))}
        />
        {repeatId && timeline.start > moment.now && (
          <Row
            testID="schedule-stop"
            icon="stop-circle"
            tone="error"
            title="Stop the repeat from this day"
            onPress={running(stopRepeat(repeatId, date))}
          />
        )}
      </Group>
    </Sheet>
  );
}
