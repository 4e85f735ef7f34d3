import { StyleSheet } from 'react-native';
import { canStayLater } from '@/domain/shift/adjust';
import { statusAt } from '@/domain/shift/timeline';
import { useAdjust } from '@/hooks/useAdjust';
import { useRoutes } from '@/hooks/useRoutes';
import { useTier } from '@/hooks/useTier';
import { Button } from '../common/Button';
import { Inline } from '../common/Layout';
import type { ShiftProps } from './CountdownCard';

export function ShiftActions({ timeline, now }: ShiftProps) {
  const routes = useRoutes();
  const adjust = useAdjust(timeline);
  const { isPro, openPaywall } = useTier();
  const status = statusAt(timeline, now);
  if (status === 'planned') return null;
  const active = status === 'active';

  return (
    <Inline wrap gap={8} style={styles.row}>
      {canStayLater(timeline, now) && (
        <Button
          testID="stay-later"
          kind="secondary"
          grow
          icon="plus-circle"
          label="Stay later"
          onPress={() => adjust({ type: 'stay-later' })}
        />
      )}
      {active ? (
        <Button
          testID="end-shift"
          kind="danger"
          grow
          icon="stop-circle"
          label="End shift"
          onPress={() => adjust({ type: 'end-shift' })}
        />
      ) : (
        <Button
          testID="correct-today"
          kind="secondary"
          grow
          icon="check-square"
          label="Correct hours"
          onPress={() => routes.navigate('Correction', { timeline })}
        />
      )}
      {active && timeline.breaks.some(({ start }) => start > now) && (
        <Button
          testID="respace"
          kind="secondary"
          grow
          icon={isPro ? 'align-justify' : 'lock'}
          label="Space the rest evenly"
          onPress={isPro ? () => adjust({ type: 'respace' }) : openPaywall}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({ row: { width: '100%' } });
