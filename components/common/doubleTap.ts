import { Platform, type GestureResponderEvent } from 'react-native';

const WITHIN_MS = 350;
const WITHIN_POINTS = 30;

let last = { control: '', at: 0, x: 0, y: 0 };

/**
 * Whether a press is the stray half of a double tap: it landed on whatever had
 * just taken the first control's place, or on one that must act only `once`.
 */
export function isStrayTap(
  control: string,
  once: boolean,
  event?: GestureResponderEvent,
) {
  const touch = event?.nativeEvent;
  if (!touch) return false;
  const before = last;
  last = { control, at: touch.timestamp, x: touch.pageX, y: touch.pageY };
  const second =
    Platform.OS === 'web'
      ? (touch as unknown as MouseEvent).detail > 1
      : last.at - before.at < WITHIN_MS &&
        Math.hypot(last.x - before.x, last.y - before.y) < WITHIN_POINTS;
  return second && (once || control !== before.control);
}
