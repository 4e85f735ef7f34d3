import type { Settings } from '@/domain/records/schema';
import { changeSettings } from '@/store/actions/settings';
import { selectSettings } from '@/store/selectors/records';
import { useAppDispatch, useAppSelector } from './useStore';

export function useSettings() {
  const dispatch = useAppDispatch();
  const change = (next: Partial<Settings>) => dispatch(changeSettings(next));
  return [useAppSelector(selectSettings), change] as const;
}
