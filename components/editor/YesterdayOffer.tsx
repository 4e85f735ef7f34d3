import type { IsoDate } from '@/domain/calendar';
import type { Hours } from '@/domain/records/schema';
import { alreadyStartedOn } from '@/domain/shift/editing';
import { useAppSelector } from '@/hooks/useStore';
import { useTicking } from '@/hooks/useTicking';
import { Button } from '../common/Button';

interface Props {
  date: string;
  hours: Hours;
  /** Inside a row, with no frame of its own. */
  plain?: boolean;
  onTake(date: IsoDate): void;
}

/** For someone who enters 22:00–06:00 at 00:30, in the middle of it. */
export function YesterdayOffer({ date, hours, plain, onTake }: Props) {
  const zone = useAppSelector((state) => state.clock.zone);
  const yesterday = useTicking(
    (now) => alreadyStartedOn(date, hours, { now, zone }) ?? '',
  );
  if (!yesterday) return null;
  return (
    <Button
      testID={plain ? 'suggest-yesterday' : 'use-yesterday'}
      kind={plain ? 'plain' : 'secondary'}
      icon="rotate-ccw"
      label="Already started? Use yesterday"
      onPress={() => onTake(yesterday)}
    />
  );
}
