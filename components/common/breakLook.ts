import type { Tone } from '@/domain/palette';
import type { Break } from '@/domain/records/schema';
import type { IconName } from './Icon';

export const BREAK_LOOK: Record<Break['type'], { icon: IconName; tone: Tone }> =
  {
    comfort: { icon: 'coffee', tone: 'comfort' },
    meal: { icon: 'cutlery', tone: 'meal' },
  };

export const breakTypeOptions = (testID: string) =>
  [
    { value: 'comfort', label: 'Comfort', testID: `${testID}-comfort` },
    { value: 'meal', label: 'Meal', testID: `${testID}-meal` },
  ] as const;
