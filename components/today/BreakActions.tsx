import { breakChoicesAt } from '@/domain/shift/choices';
import { useAdjust } from '@/hooks/useAdjust';
import { Button } from '../common/Button';
import { Inline } from '../common/Layout';
import type { ShiftProps } from './CountdownCard';

const BUTTONS = {
  'start-now': { testID: 'break-now', label: 'Break now' },
  'end-break': { testID: 'end-break', label: 'End break' },
  postpone: { testID: 'postpone-break', label: '5 min later' },
  skip: { testID: 'skip-break', label: 'Skip it', once: true },
};

export function BreakActions({ timeline, now }: ShiftProps) {
  const adjust = useAdjust(timeline);
  const choices = breakChoicesAt(timeline, now);
  if (choices.length === 0) return null;
  return (
    <Inline wrap gap={8}>
      {choices.map((choice, place) => (
        // Keyed by place, so that keyboard focus stays when Break now becomes End break.
        <Button
          key={place}
          {...BUTTONS[choice.type]}
          kind="secondary"
          grow
          onPress={() => adjust(choice)}
        />
      ))}
    </Inline>
  );
}
