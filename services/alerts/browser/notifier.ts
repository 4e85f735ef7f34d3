import * as v from 'valibot';
import type { Alert } from '@/domain/alerts';
import { BREAK_COMMANDS, CommandSchema, type Command } from '@/domain/commands';

/** Shows browser notifications. Only a service worker's can have buttons, or show on Android. */
export function createNotifier(onCommand: (command: Command) => void) {
  const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
  let registration: ServiceWorkerRegistration | undefined;
  let registering: Promise<unknown> | undefined;

  workers?.addEventListener('message', ({ data }) => {
    if (v.is(CommandSchema, data)) onCommand(data);
  });

  return {
    prepare() {
      registering ??= workers?.register('/alert-worker.js').then(
        (ready) => (registration = ready),
        () => (registering = undefined),
      );
    },

    show({ id, title, body, event, shiftId, breakId }: Alert) {
      // A break that was put off rings again under the same tag.
      const options = { body, tag: id, renotify: true, icon: '/favicon.ico' };
      if (registration?.active) {
        const actions = BREAK_COMMANDS.filter(() => event === 'start').map(
          (command) => ({ action: command.type, title: command.title }),
        );
        const withActions = { ...options, actions, data: { shiftId, breakId } };
        void registration.showNotification(title, withActions);
        return;
      }
      const notification = new Notification(title, options);
      notification.onclick = () => {
        window.focus();
        notification.close();
        onCommand({ type: 'open' });
      };
    },
  };
}
