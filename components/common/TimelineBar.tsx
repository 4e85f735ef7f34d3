import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Line, Path, Pattern, Rect } from 'react-native-svg';
import { themedStyles, useColors } from '@/contexts/ThemeContext';
import { MINUTES_PER_DAY } from '@/domain/calendar';
import { formatInstant } from '@/domain/format';
import { NEXT_DAY } from '@/domain/shift/describe';
import type { TimedBreak, Timeline } from '@/domain/shift/timeline';
import { progressAt } from '@/domain/shift/totals';
import { instantOf } from '@/domain/zones';
import { useLocale } from '@/hooks/useStore';
import { useTicking } from '@/hooks/useTicking';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

const HEIGHT = 40;

interface Props {
  timeline: Timeline;
  /** Marks "now" on it. */
  live?: boolean;
  testID?: string;
}

/** A shift from start to finish with a block for each break. Unpaid ones are hatched. */
export function TimelineBar({ timeline, live, testID }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const locale = useLocale();
  const hatch = `hatch${useId().replace(/\W/g, '')}`;
  const { shift, zone, start, end, breaks } = timeline;
  const clock = (at: number) => formatInstant(at, zone, locale);
  const share = (ms: number) => `${(100 * ms) / (end - start)}%`;
  const midnight = instantOf(shift.date, MINUTES_PER_DAY, zone);
  const block = (item: TimedBreak, fill: string) => (
    <Rect
      key={item.id}
      x={share(item.start - start)}
      width={share(item.end - item.start)}
      height={HEIGHT}
      fill={fill}
    />
  );

  return (
    <Stack testID={testID} gap={8}>
      <View aria-hidden>
        <View style={styles.track}>
          {live && <Elapsed timeline={timeline} part="elapsed" />}
          <Svg width="100%" height={HEIGHT} style={styles.drawing}>
            {breaks.some(({ paid }) => !paid) && (
              <Defs>
                <Pattern
                  id={hatch}
                  width={8}
                  height={8}
                  patternUnits="userSpaceOnUse"
                >
                  <Path
                    d="M-2 2l4-4M0 8l8-8M6 10l4-4"
                    stroke={colors.card}
                    strokeWidth={2.2}
                  />
                </Pattern>
              </Defs>
            )}
            {breaks.map((item) => block(item, colors[item.type].fill))}
            {breaks.map((item) => !item.paid && block(item, `url(#${hatch})`))}
            {midnight < end && (
              <Line
                x1={share(midnight - start)}
                x2={share(midnight - start)}
                y2={HEIGHT}
                stroke={colors.overnight.text}
                strokeWidth={2}
                strokeDasharray="4 3"
              />
            )}
          </Svg>
        </View>
        {live && <Elapsed timeline={timeline} part="needle" />}
      </View>
      <Inline style={styles.ends}>
        <Text variant="label">{clock(start)}</Text>
        <Text variant="label">
          {clock(end)}
          {midnight <= end && (
            <Text variant="tag" tone="overnight">{` ${NEXT_DAY}`}</Text>
          )}
        </Text>
      </Inline>
      <Inline wrap style={styles.legend}>
        {breaks.map((item) => (
          <Key
            key={item.id}
            color={colors[item.type].fill}
            text={`${clock(item.start)} ${item.type}${item.paid ? '' : ', unpaid'}`}
          />
        ))}
        {midnight < end && (
          <Key thin color={colors.overnight.text} text="Midnight" />
        )}
        {live && <Key thin color={colors.text} text="Now" />}
      </Inline>
    </Stack>
  );
}

function Elapsed({
  timeline,
  part,
}: {
  timeline: Timeline;
  part: 'elapsed' | 'needle';
}) {
  const percent = useTicking(
    (now) => Math.round(progressAt(timeline, now) * 1000) / 10,
  );
  return <View style={[useStyles()[part], { width: `${percent}%` }]} />;
}

function Key({
  color,
  text,
  thin,
}: {
  color: string;
  text: string;
  thin?: boolean;
}) {
  return (
    <Inline gap={6}>
      <View
        style={{
          width: thin ? 3 : 10,
          height: 10,
          borderRadius: 3,
          backgroundColor: color,
        }}
      />
      <Text variant="caption" muted>
        {text}
      </Text>
    </Inline>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { borderRadius: 8, overflow: 'hidden', backgroundColor: colors.inset },
  drawing: { position: 'relative' },
  elapsed: {
    position: 'absolute',
    height: HEIGHT,
    opacity: 0.25,
    backgroundColor: colors.accent.fill,
  },
  needle: {
    position: 'absolute',
    top: -4,
    bottom: -4,
    borderRightWidth: 3,
    borderColor: colors.text,
  },
  ends: { justifyContent: 'space-between' },
  legend: { rowGap: 4 },
}));
