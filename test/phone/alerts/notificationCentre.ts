/** Stands in for expo-notifications and for the system behind it. */
const api = {
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual(
    'expo-notifications/build/NotificationChannelManager.types',
  ),
  setNotificationHandler: (handler) => (centre.handler = handler),
};

export const TAP = 'expo.modules.notifications.actions.DEFAULT';

export const centre = {
  api,
  /** Moves the clock, and rings what comes due on the way. */
  runUntil(time) {
    const due = [...centre.pending.values()]
      .filter(({ trigger, dead }) => trigger.date <= time && !dead)
      .sort((a, b) => a.trigger.date - b.trigger.date);
    for (const request of due) {
      const notification = { request, date: request.trigger.date };
      centre.pending.delete(request.identifier);
      centre.showing.set(request.identifier, notification);
      centre.rung.push(notification);
    }
    jest.setSystemTime(time);
  },
  /** Clears the alarms but leaves them listed, as Android does. */
  forceStop: () => centre.pending.forEach((request) => (request.dead = true)),
  respond(notification, actionIdentifier) {
    const response = { notification, actionIdentifier };
    centre.lastResponse = response;
    centre.listener?.(response);
  },
  /** The file that a request plays. On Android its channel decides. */
  soundOf: ({ content, trigger }) =>
    trigger.channelId
      ? centre.channels.get(trigger.channelId)?.sound
      : content.sound,
  async addChannel(id, channel) {
    if (!centre.channels.has(id)) centre.channels.set(id, channel);
  },
};

const behaviour = {
  getPermissionsAsync: async () => centre.permission,
  requestPermissionsAsync: async () => centre.permission,
  async scheduleNotificationAsync(request) {
    if (Math.floor(request.trigger.date / 1000) * 1000 <= Date.now()) {
      throw new Error('The trigger is in the past');
    }
    centre.pending.set(request.identifier, request);
  },
  cancelScheduledNotificationAsync: async (id) => centre.pending.delete(id),
  getAllScheduledNotificationsAsync: async () =>
    [...centre.pending.values()].map((item) => ({ ...item, trigger: {} })),
  getPresentedNotificationsAsync: async () => [...centre.showing.values()],
  dismissNotificationAsync: async (id) => centre.showing.delete(id),
  setNotificationCategoryAsync: async (id, actions) =>
    centre.categories.set(id, actions),
  setNotificationChannelAsync: centre.addChannel,
  deleteNotificationChannelAsync: async (id) => centre.channels.delete(id),
  addNotificationResponseReceivedListener: (listener) =>
    (centre.listener = listener),
  getLastNotificationResponse: () => centre.lastResponse,
  clearLastNotificationResponse: () => (centre.lastResponse = null),
};
for (const name of Object.keys(behaviour)) api[name] = jest.fn();

export function resetCentre() {
  Object.assign(centre, {
    permission: { status: 'granted', canAskAgain: true },
    pending: new Map(),
    showing: new Map(),
    channels: new Map(),
    categories: new Map(),
    rung: [],
    listener: undefined,
    lastResponse: null,
  });
  for (const [name, act] of Object.entries(behaviour)) {
    api[name].mockReset().mockImplementation(act);
  }
}
