import { WARNING_CHOICES } from '@/domain/records/schema';
import { useSettings } from '@/hooks/useSettings';
import { useAppSelector } from '@/hooks/useStore';
import { Group, Row, Section } from '../common/Section';
import { PermissionButton } from './PermissionButton';
import { SelectRow } from './SelectRow';

const WARNINGS = WARNING_CHOICES.map((value) => ({
  value,
  label: value ? `${value} min` : 'Off',
}));
const PERMISSIONS = {
  granted: { icon: 'bell', tone: 'comfort', detail: 'Allowed' },
  denied: { icon: 'bell-off', tone: 'error', detail: 'Blocked' },
  undetermined: { icon: 'bell', tone: 'accent', detail: 'Not allowed yet' },
} as const;

export function AlertSettings() {
  const [settings, change] = useSettings();
  const permission = useAppSelector(
    (state) => state.status.alerts.access?.permission ?? 'undetermined',
  );
  return (
    <Section title="Alerts">
      <Group>
        <Row
          testID="permission-status"
          title="Notifications"
          {...PERMISSIONS[permission]}
        >
          <PermissionButton />
        </Row>
        <SelectRow
          testID="warning-minutes"
          icon="watch"
          tone="meal"
          label="Warning"
          detail="Before a break ends"
          value={settings.warningMinutes}
          options={WARNINGS}
          onChange={(warningMinutes) => change({ warningMinutes })}
        />
      </Group>
    </Section>
  );
}
