import { isTooLate, type PendingAlert } from '@/domain/alerts';
import type { Instant } from '@/domain/calendar';
import { BREAK_COMMANDS, type Command } from '@/domain/commands';
import type { PageLink } from './pageLink';
import type { Shell } from './shell';

/** Makes an alert heard and seen. */
export function createRinger(
  { banners, window }: Shell,
  page: PageLink,
  run: (command: Command) => void,
) {
  // The system can't be asked for its permission, so the last banner's fate stands for it.
  let refused = false;
  let rung: PendingAlert[] = [];

  function setRefused(value: boolean) {
    if (value === refused) return;
    refused = value;
    page.tell({ type: 'access-changed' });
  }

  const buttonsFor = ({ event, shiftId, breakId }: PendingAlert) =>
    event === 'start' && breakId
      ? BREAK_COMMANDS.map(({ type, title }) => ({
          label: title,
          run: () => run({ type, shiftId, breakId }),
        }))
      : [];

  function showWindowInstead() {
    setRefused(true);
    window.reveal();
  }

  return {
    canNotify: () => !refused,
    /** A list sent just before an alert's time can arrive just after it has rung. */
    hasJustRung: ({ id, at }: PendingAlert, now: Instant) =>
      at <= now && rung.some((old) => old.id === id && old.at === at),
    ring(alert: PendingAlert) {
      const { id, title, body, sound, fallback } = alert;
      rung = [...rung.filter((old) => !isTooLate(old, alert.at)), alert];
      // A banner can't carry an imported sound; the page can play it, hidden or not.
      const played = page.tell({ type: 'play', sound, fallback });
      if (!banners.isSupported()) return showWindowInstead();
      banners.show({
        id,
        title,
        body,
        silent: played,
        buttons: buttonsFor(alert),
        onClick: () => run({ type: 'open' }),
        onShown: () => setRefused(false),
        onRefused: showWindowInstead,
      });
    },
    async openSettings() {
      await banners.openSettings?.();
      setRefused(false);
    },
  };
}
