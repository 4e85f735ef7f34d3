import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, Text } from 'react-native';
import { formatInstant } from '@/domain/format';
import { phaseAt } from '@/domain/shift/phase';
import { BREAK_NAMES } from '@/domain/shift/plan';
import { useAppSelector } from '@/hooks/useStore';
import type { RootState } from '@/store';
import { selectTodayView } from '@/store/selectors/today';

function selectBreakNews(state: RootState) {
  const { focus } = selectTodayView(state);
  if (!focus) return '';
  const { now, locale } = state.clock;
  const phase = phaseAt(focus, now);
  if (phase.kind === 'break') {
    const back = formatInstant(phase.until, focus.zone, locale);
    return `${BREAK_NAMES[phase.current.type]} has started. Back at ${back}.`;
  }
  const last = focus.breaks.findLast(({ end }) => end <= now);
  return last ? `${BREAK_NAMES[last.type]} has ended.` : '';
}

/** Tells a screen reader once of each break's start and end, and of each notice. */
export const Announcer = () => (
  <>
    <Spoken text={useAppSelector(selectBreakNews)} testID="announcement" />
    <Spoken text={useAppSelector((state) => state.notice?.text ?? '')} />
  </>
);

function Spoken({ text, testID }: { text: string; testID?: string }) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  // That call does nothing in a browser, which needs a live region.
  return (
    Platform.OS === 'web' && (
      <Text testID={testID} role="status" style={styles.unseen}>
        {text}
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  unseen: {
    position: 'absolute',
    width: 1,
    height: 1,
    overflow: 'hidden',
    opacity: 0,
  },
});
