import { StyleSheet } from 'react-native';
import { useServices } from '@/contexts/ServicesContext';
import { useAppSelector } from '@/hooks/useStore';
import type { AlertService } from '@/services/interfaces/alerts';
import { alertsHere, isSetOnPhone, ringsHere } from '@/store/selectors/today';
import { Icon, type IconName } from '../common/Icon';
import { Inline, Stack } from '../common/Layout';
import { Text } from '../common/Text';
import type { ShiftProps } from './CountdownCard';

const KEEP = { tab: 'Keep this tab open.', app: 'Keep Kettletime running.' };
const OPEN_LATER =
  'Open Kettletime the day before or on the day to set break alerts.';

function describe(
  here: ReturnType<typeof alertsHere>,
  needs: AlertService['needs'],
) {
  if (here === 'unset') return 'Alerts are not set yet.';
  if (here === 'set')
    return `Alerts are set. ${needs ? KEEP[needs] : ''}`.trim();
  if (needs) return `Alerts will be set the day before. ${KEEP[needs]}`;
  return here === 'reminder'
    ? `${OPEN_LATER} A reminder is set for the start.`
    : OPEN_LATER;
}

/** Says whether this shift will ring, here and on the phone. */
export function AlertState({ timeline, now }: ShiftProps) {
  const { device, alerts } = useServices();
  const { shift } = timeline;
  const here = useAppSelector((state) => alertsHere(state, timeline));
  const rings = useAppSelector((state) =>
    ringsHere(state, device.platform, shift),
  );
  const onPhone = useAppSelector((state) => isSetOnPhone(state, shift));
  const allowed = useAppSelector(
    (state) => state.status.alerts.access?.permission === 'granted',
  );
  const synced = useAppSelector((state) => state.status.sync.mode === 'on');
  const hasPhone = synced && device.platform !== 'phone';

  if (timeline.breaks.every(({ end }) => end <= now)) {
    const text = shift.breaks.length
      ? 'No breaks left to ring for.'
      : 'No breaks, so no break alerts. Add one with Edit.';
    return <Line testID="alert-state" icon="bell-off" text={text} />;
  }
  if (!allowed && !hasPhone) return null;
  return (
    <Stack gap={6}>
      {allowed && (
        <Line
          testID="alert-state"
          icon={rings ? 'bell' : 'bell-off'}
          good={here === 'set'}
          text={
            rings
              ? describe(here, alerts.needs)
              : 'Saved on another device, so it won’t ring here.'
          }
        />
      )}
      {hasPhone && (
        <Line
          testID="phone-alerts"
          icon="smartphone"
          good={onPhone}
          text={
            onPhone
              ? 'Alerts set on your phone'
              : 'Open Kettletime on your phone to set its alerts'
          }
        />
      )}
    </Stack>
  );
}

const Line = (props: {
  testID: string;
  icon: IconName;
  text: string;
  good?: boolean;
}) => (
  <Inline gap={8} style={styles.line}>
    <Icon
      name={props.icon}
      size={16}
      tone={props.good ? 'comfort' : 'neutral'}
    />
    <Text
      testID={props.testID}
      variant="small"
      tone={props.good ? 'comfort' : 'neutral'}
    >
      {props.text}
    </Text>
  </Inline>
);

const styles = StyleSheet.create({
  line: { alignSelf: 'center', paddingHorizontal: 8 },
});
