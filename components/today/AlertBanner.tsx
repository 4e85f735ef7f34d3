import { useServices } from '@/contexts/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { alertsRequested } from '@/store/events';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { PermissionButton } from '../settings/PermissionButton';

/** Says what stands between a shift and its alerts. `needed` is whether there is a shift to ring for. */
export function AlertBanner({ needed }: { needed: boolean }) {
  const dispatch = useAppDispatch();
  const { alerts } = useServices();
  const { access, failed } = useAppSelector((state) => state.status.alerts);
  const permission = access?.permission;

  if (permission === 'denied' || (needed && permission === 'undetermined')) {
    return (
      <Banner
        testID="alerts-off"
        tone="error"
        icon="bell-off"
        title="Alerts are off"
        text="The countdown still runs. Allow notifications to be told of each break."
      >
        <PermissionButton />
      </Banner>
    );
  }
  if (!needed) return null;
  if (failed) {
    return (
      <Banner
        testID="alerts-failed"
        tone="error"
        icon="alert-triangle"
        title="Alerts couldn’t be set"
        text="Some breaks may not ring. Kettletime keeps trying while it is open."
      >
        <Button
          kind="secondary"
          label="Try again"
          onPress={() => dispatch(alertsRequested())}
        />
      </Banner>
    );
  }
  return (
    access?.exact === false && (
      <Banner
        testID="alerts-inexact"
        tone="meal"
        icon="clock"
        title="Alerts may be late"
        text="Allow “Alarms & reminders” so that they ring on the minute."
      >
        <Button
          kind="secondary"
          label="Open settings"
          onPress={() => alerts.openSettings?.('exact-alarms')}
        />
      </Banner>
    )
  );
}
