import { useCallback } from 'react';
import { restAdvice } from '@/domain/rest/check';
import type { Timeline } from '@/domain/shift/timeline';
import { selectSettings } from '@/store/selectors/records';
import { useAppSelector, useLocale } from './useStore';

export function useRestAdvice() {
  const locale = useLocale();
  const place = useAppSelector((state) => selectSettings(state).restBreakPlace);
  return useCallback(
    (timeline: Timeline) => restAdvice(timeline, place, locale),
    [place, locale],
  );
}
