import * as Notifications from 'expo-notifications';
import * as v from 'valibot';
import { BREAK_COMMANDS, CommandSchema, type Command } from '@/domain/commands';

export const BREAK_START_CATEGORY = 'breakStart';

export const registerActions = () =>
  Notifications.setNotificationCategoryAsync(
    BREAK_START_CATEGORY,
    BREAK_COMMANDS.map(({ type, title }) => ({
      identifier: type,
      buttonTitle: title,
      // A closed app never hears of an action that doesn't open it.
      options: { opensAppToForeground: true },
    })),
  );

export function onCommand(handler: (command: Command) => void) {
  const delivered = new Set<string>();

  function deliver(response: Notifications.NotificationResponse) {
    const { actionIdentifier: type, notification } = response;
    const { identifier, content } = notification.request;
    Notifications.clearLastNotificationResponse();
    // A break that was put off rings again under the same ID, at another time.
    const key = [identifier, notification.date, type].join();
    if (delivered.has(key)) return;
    delivered.add(key);

    // Android leaves the alert up after an action. If it stays, nothing is lost.
    Notifications.dismissNotificationAsync(identifier).catch(() => {});
    const action = v.safeParse(CommandSchema, { ...content.data, type });
    handler(action.success ? action.output : { type: 'open' });
  }

  // The response that launched the app may come by either route, or by both.
  Notifications.addNotificationResponseReceivedListener(deliver);
  const launching = Notifications.getLastNotificationResponse();
  if (launching) deliver(launching);
}
