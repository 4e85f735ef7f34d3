import type { Adjustment } from '@/domain/shift/adjust';
import type { Timeline } from '@/domain/shift/timeline';
import { orExplain } from '@/store/actions/commit';
import { adjustShift } from '@/store/actions/shifts';
import { useAppDispatch } from './useStore';

export function useAdjust({ shift }: Timeline) {
  const dispatch = useAppDispatch();
  return (adjustment: Adjustment) =>
    dispatch(orExplain(adjustShift(shift.id, adjustment)));
}
