import { useEffect, useMemo, useState } from 'react';
import type { DateRange } from '@/domain/calendar';
import { orExplain } from '@/store/actions/commit';
import { isRangeLoaded, loadRange } from '@/store/actions/history';
import { selectRota, timelinesIn } from '@/store/selectors/shifts';
import { useAppDispatch, useAppSelector } from './useStore';

/** The shifts that start in a range. Undefined while their months are being read. */
export function useTimelines({ from, to }: DateRange) {
  const dispatch = useAppDispatch();
  const rota = useAppSelector(selectRota);
  const [, setRead] = useState<DateRange>();
  const loaded = dispatch(isRangeLoaded({ from, to }));

  useEffect(() => {
    if (loaded) return;
    const range = { from, to };
    void dispatch(orExplain(loadRange(range))).then(() => setRead(range));
  }, [dispatch, loaded, from, to]);

  return useMemo(
    () => (loaded ? timelinesIn(rota, { from, to }) : undefined),
    [loaded, rota, from, to],
  );
}
