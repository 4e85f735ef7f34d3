import { useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { askForAlerts } from '@/store/actions/permission';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { Sheet } from '../modals/Sheet';

/** Leads to wherever notifications can be allowed: the system's question, or its settings. */
export function PermissionButton() {
  const dispatch = useAppDispatch();
  const { alerts } = useServices();
  const permission = useAppSelector(
    (state) => state.status.alerts.access?.permission,
  );
  const [helping, setHelping] = useState(false);

  if (permission === 'undetermined') {
    return (
      <Button
        kind="secondary"
        label="Allow alerts"
        onPress={() => dispatch(askForAlerts())}
      />
    );
  }
  return (
    <>
      <Button
        kind="secondary"
        label={alerts.openSettings ? 'Open settings' : 'Site settings'}
        onPress={() =>
          alerts.openSettings
            ? alerts.openSettings('notifications')
            : setHelping(true)
        }
      />
      {helping && (
        <Sheet
          title="Notifications in your browser"
          onClose={() => setHelping(false)}
        >
          <Text>1. Press the icon at the left of the address bar.</Text>
          <Text>2. Set Notifications to Allow.</Text>
          <Text>
            3. Come back to this tab, and keep it open during your shift.
          </Text>
          <Text variant="small" muted>
            A browser on an iPhone or iPad can’t ring. Use the Kettletime app
            there.
          </Text>
        </Sheet>
      )}
    </>
  );
}
