import type { Break } from '@/domain/records/schema';
import type { IconName } from './Icon';

export const BREAK_ICONS: Record<Break['type'], IconName> = {
  comfort: 'coffee',
  meal: 'cutlery',
};

export const breakTypeOptions = (testID: string) =>
  [
    { value: 'comfort', label: 'Comfort', testID: `${testID}-comfort` },
    { value: 'meal', label: 'Meal', testID: `${testID}-meal` },
  ] as const;
