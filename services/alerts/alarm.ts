import { isTooLate, type PendingAlert } from '@/domain/alerts';
import type { Instant } from '@/domain/calendar';

/** Pending alerts where no system keeps them. Its owner calls `ringDue` on waking. */
export function createAlarm(ring: (alert: PendingAlert) => void) {
  let pending: PendingAlert[] = [];

  function ringDue(now: Instant) {
    const due = pending.filter(({ at }) => at <= now);
    if (due.length === 0) return;
    pending = pending.filter(({ at }) => at > now);
    due.filter((alert) => !isTooLate(alert, now)).forEach(ring);
  }

  return {
    ringDue,
    pending: () => pending,
    nextAt: (): Instant | undefined => pending[0]?.at,
    /** Takes `alerts` soonest first. One that came due a moment ago still rings, once. */
    replace(alerts: PendingAlert[], now: Instant) {
      const justDue = pending.filter(
        (old) => old.at <= now && !alerts.some(({ id }) => id === old.id),
      );
      pending = [...justDue, ...alerts];
      ringDue(now);
    },
  };
}
