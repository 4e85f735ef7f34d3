import { countOf, formatInstant } from '@/domain/format';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { RootState } from '@/store';
import { syncRequested } from '@/store/events';
import { Button } from '../common/Button';
import { Row } from '../common/Section';
import { Text } from '../common/Text';

const FAULTS = {
  offline: 'You’re offline.',
  refused: 'iCloud won’t take changes. It may be full.',
  unreadable: 'iCloud can’t be read just now.',
  slow: 'iCloud is taking too long to answer.',
  storage: 'This device has no room for new changes.',
};

function selectSyncText({ status: { sync }, clock }: RootState) {
  if (sync.mode === 'off') return 'Sync off';
  const parts = [
    sync.waiting > 0 && `${countOf(sync.waiting, 'change')} waiting.`,
    sync.fault && FAULTS[sync.fault],
    sync.question && 'Needs your answer.',
    !sync.fault &&
      sync.pending > 0 &&
      `Downloading ${countOf(sync.pending, 'change')}.`,
  ].filter(Boolean);
  if (parts.length > 0) return parts.join(' ');
  return sync.syncedAt
    ? `Up to date at ${formatInstant(sync.syncedAt, clock.zone, clock.locale)}`
    : 'Checking…';
}

export function SyncRow() {
  const dispatch = useAppDispatch();
  const text = useAppSelector(selectSyncText);
  const off = useAppSelector((state) => state.status.sync.mode === 'off');
  const fault = useAppSelector((state) => state.status.sync.fault);
  return (
    <Row
      icon={off || fault ? 'cloud-off' : 'cloud'}
      tone={off ? 'neutral' : fault ? 'error' : 'accent'}
      title="iCloud"
      detail={
        <Text testID="sync-status" variant="small" muted>
          {text}
        </Text>
      }
    >
      {!off && (
        <Button
          testID="sync-now"
          kind="secondary"
          label="Sync now"
          onPress={() => dispatch(syncRequested())}
        />
      )}
    </Row>
  );
}
