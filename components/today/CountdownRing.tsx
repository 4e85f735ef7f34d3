import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { useColors } from '@/contexts/ThemeContext';
import { DAY, HOUR, MINUTE, type Instant } from '@/domain/calendar';
import { countOf, formatCountdown, formatDuration } from '@/domain/format';
import type { Tone } from '@/domain/palette';
import { countdownLead, type Phase } from '@/domain/shift/phase';
import type { Timeline } from '@/domain/shift/timeline';
import { progressAt } from '@/domain/shift/totals';
import { useAppSelector } from '@/hooks/useStore';
import { useTicking } from '@/hooks/useTicking';
import { selectSettings } from '@/store/selectors/records';
import { Text } from '../common/Text';
import { font } from '../common/type';

const SIZE = 244;
const LONGEST_ON_THE_CLOCK = 99 * HOUR;

interface Props {
  timeline: Timeline;
  phase: Phase;
  tone: Tone;
}

const useProgressMode = () =>
  useAppSelector((state) => selectSettings(state).progressMode);

/** Each part follows the tick by itself, and redraws only when what it shows has changed. */
export function CountdownRing(props: Props) {
  const { phase } = props;
  return (
    <View style={styles.ring}>
      <Arc {...props} />
      {'until' in phase ? (
        <>
          <Text tone={props.tone} allowFontScaling={false} style={styles.lead}>
            {countdownLead(phase)}
          </Text>
          <Digits until={phase.until} />
          <Progress {...props} />
        </>
      ) : (
        <Text allowFontScaling={false} style={styles.short}>
          Done
        </Text>
      )}
    </View>
  );
}

/** The shift's progress, or on a break the break's. It drains as time left, and fills as a percent. */
function Arc({ timeline, phase, tone }: Props) {
  const colors = useColors();
  const drains = useProgressMode() === 'time' && phase.kind !== 'finished';
  const done = useTicking((now) => {
    const share =
      phase.kind === 'break'
        ? (now - phase.since) / (phase.until - phase.since)
        : progressAt(timeline, now);
    return Math.round(share * 400) / 4;
  });
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <CircularProgress
        size={SIZE}
        width={12}
        rotation={0}
        lineCap="round"
        fill={drains ? 100 - done : done}
        tintColor={colors[tone].fill}
        backgroundColor={phase.kind === 'break' ? colors.card : colors.border}
      />
    </View>
  );
}

function Digits({ until }: { until: Instant }) {
  const text = useTicking((now) =>
    until - now > LONGEST_ON_THE_CLOCK
      ? countOf(Math.round((until - now) / DAY), 'day')
      : formatCountdown(until - now),
  );
  return (
    <Text
      testID="countdown"
      role="timer"
      allowFontScaling={false}
      style={[styles.digits, text.length > 5 ? styles.long : styles.short]}
    >
      {text}
    </Text>
  );
}

function Progress({ timeline, phase }: Props) {
  const mode = useProgressMode();
  const text = useTicking((now) => {
    if (phase.kind === 'before') return 'Not started';
    return mode === 'percent'
      ? `Shift ${Math.floor(progressAt(timeline, now) * 100 + 1e-9)}% done`
      : `${formatDuration(Math.max(0, Math.ceil((timeline.end - now) / MINUTE)))} left in shift`;
  });
  return (
    <Text
      testID="progress"
      muted
      allowFontScaling={false}
      style={styles.progress}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  digits: { fontVariant: ['tabular-nums'], letterSpacing: -1.5 },
  lead: font('SemiBold', 16, 20, { fixed: true }),
  short: font('Bold', 60, 68, { fixed: true }),
  long: font('Bold', 45, 56, { fixed: true }),
  progress: font('SemiBold', 14, 20, { fixed: true }),
});
