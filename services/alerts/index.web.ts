import { SECOND } from '@/domain/calendar';
import type { Command } from '@/domain/commands';
import { createDevice } from '../device';
import type { AlertAccess, AlertService } from '../interfaces/alerts';
import type { SoundService } from '../interfaces/sounds';
import { createAlarm } from './alarm';
import { handOverAlerts } from './browser/handover';
import { createNotifier } from './browser/notifier';

function permission(): AlertAccess['permission'] {
  // Safari on an iPhone has no notifications in a tab.
  if (!('Notification' in window)) return 'denied';
  const answer = Notification.permission;
  return answer === 'default' ? 'undetermined' : answer;
}

export function createAlertService(sounds: SoundService): AlertService {
  const { now, after } = createDevice();
  let onCommand: ((command: Command) => void) | undefined;
  let cancel: (() => void) | undefined;
  let started = false;
  const notifier = createNotifier((command) => onCommand?.(command));
  const alarm = createAlarm((alert) => {
    if (permission() !== 'granted') return;
    // A page that was never touched may not play; the notification has its own sound.
    sounds.play(alert.sound, alert.fallback).catch(() => undefined);
    notifier.show(alert);
  });

  // Timers stand still during sleep, so the clock is read each second instead.
  function wait() {
    cancel?.();
    const next = alarm.nextAt();
    if (next === undefined) return;
    cancel = after(Math.min(next - now(), SECOND), () => {
      try {
        alarm.ringDue(now());
      } finally {
        wait();
      }
    });
  }

  return {
    needs: 'tab',
    getAccess: async () => ({ permission: permission(), exact: true }),
    onAccessChange(handler) {
      window.addEventListener('focus', () => handler());
      navigator.permissions?.query({ name: 'notifications' }).then(
        (status) => (status.onchange = () => handler()),
        () => undefined,
      );
    },
    async requestPermission() {
      await Notification.requestPermission();
    },
    async replaceAll(alerts) {
      if (alerts.length > 0 && permission() === 'granted') notifier.prepare();
      if (!started) {
        started = true;
        alarm.replace(handOverAlerts(alarm.pending), 0);
      }
      alarm.replace(alerts, now());
      wait();
    },
    onCommand(handler) {
      onCommand = handler;
    },
  };
}
