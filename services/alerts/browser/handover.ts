import type { PendingAlert } from '@/domain/alerts';

const KEY = 'kt.pending';

/**
 * Keeps a tab's pending alerts across a reload, so that one that comes due in
 * between still rings. Gives those that the page before this one left.
 */
export function handOverAlerts(pending: () => PendingAlert[]): PendingAlert[] {
  window.addEventListener('pagehide', () => {
    sessionStorage.setItem(KEY, JSON.stringify(pending()));
  });
  const left = sessionStorage.getItem(KEY);
  sessionStorage.removeItem(KEY);
  return JSON.parse(left ?? '[]');
}
