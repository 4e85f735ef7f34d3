import { useEffect, useRef } from 'react';
import { Platform, type View } from 'react-native';

const WEB = Platform.OS === 'web';
const focusedNow = () => document.activeElement as HTMLElement | null;

/**
 * In a browser, focus is lost when one screen covers another. This puts it on a
 * page that opens, and back where it was on a screen that is uncovered.
 */
export function useScreenFocus(inFront: boolean, isPage: boolean) {
  const ref = useRef<View>(null);
  const last = useRef<HTMLElement>(null);

  useEffect(() => {
    if (!WEB || !inFront || !(isPage || last.current)) return;
    // An element that is hidden, like the body, has no offset parent.
    if (focusedNow()?.offsetParent) return;
    const screen = ref.current as unknown as HTMLElement;
    const target = last.current?.isConnected ? last.current : screen;
    target.focus({ preventScroll: true });
  }, [inFront, isPage]);

  return (
    WEB && {
      ref,
      tabIndex: -1 as const,
      onFocus: () => (last.current = focusedNow()),
    }
  );
}
