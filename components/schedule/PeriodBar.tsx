import type { Period } from '@/hooks/usePeriod';
import { Button, IconButton } from '../common/Button';
import { Fill, Inline } from '../common/Layout';
import { Text } from '../common/Text';

export function PeriodBar({
  period,
  testID,
}: {
  period: Period;
  testID: string;
}) {
  const { unit, label, step } = period;
  return (
    <Inline wrap gap={0}>
      <Fill min={130} aria-live="polite">
        <Text testID={`${testID}-period`} variant="heading" level={2}>
          {label}
        </Text>
      </Fill>
      <Inline gap={0}>
        {!period.isCurrent && (
          <Button
            kind="plain"
            label="Today"
            onPress={() => period.setDate(period.today)}
          />
        )}
        <IconButton
          testID={`${testID}-previous`}
          icon="chevron-left"
          label={`Previous ${unit}`}
          onPress={() => step(-1)}
        />
        <IconButton
          testID={`${testID}-next`}
          icon="chevron-right"
          label={`Next ${unit}`}
          onPress={() => step(1)}
        />
      </Inline>
    </Inline>
  );
}
