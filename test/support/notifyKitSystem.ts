import { AppRegistry, TurboModuleRegistry } from 'react-native';

/** Stands in for the native half of react-native-notify-kit: the shade and its alarms. */
export const android = {
  allowed: true,
  posts: 0,
  channels: new Map(),
  posted: new Map(),
  alarms: new Map(),
  reset() {
    Object.assign(this, {
      allowed: true,
      posts: 0,
      posted: new Map(),
      alarms: new Map(),
    });
  },
  /** What has not timed out. */
  shade() {
    return [...this.posted.values()]
      .filter(({ expires }) => !(expires <= Date.now()))
      .map(({ notification }) => notification);
  },
  /** Runs the app's background task, as Android does with the app closed. */
  tell(type, notification) {
    const [, task] = headless.mock.calls.find(([name]) =>
      name.includes('notification-event'),
    );
    return task()({ type, detail: { notification } });
  },
  /** Posts what the due alarms hold, and returns it. */
  fireAlarms() {
    const due = [...this.alarms.values()].filter(
      ({ trigger }) => trigger.timestamp <= Date.now(),
    );
    return due.map(({ notification }) => {
      this.alarms.delete(notification.id);
      post(notification);
      return notification;
    });
  },
};

function post(notification) {
  if (!android.allowed) throw new Error('POST_NOTIFICATIONS is not granted');
  const expires = Date.now() + notification.android.timeoutAfter;
  android.posted.set(notification.id, { notification, expires });
  android.posts++;
}

const DISPLAYED = 1;
const native = {
  addListener() {},
  removeListeners() {},
  getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
  getNotificationSettings: async () => ({
    authorizationStatus: Number(android.allowed),
    android: {},
  }),
  createChannel: async (channel) => android.channels.set(channel.id, channel),
  displayNotification: async (notification) => post(notification),
  getDisplayedNotifications: async () =>
    android
      .shade()
      .map((notification) => ({ id: notification.id, notification })),
  createTriggerNotification: async (notification, trigger) =>
    android.alarms.set(notification.id, { notification, trigger }),
  getTriggerNotificationIds: async () => [...android.alarms.keys()],
  cancelAllNotificationsWithIds: async ([id], kind) =>
    (kind === DISPLAYED ? android.posted : android.alarms).delete(id),
};

const headless = jest.spyOn(AppRegistry, 'registerHeadlessTask');
const { getEnforcing } = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation((name) =>
    name === 'NotifeeApiModule' ? native : getEnforcing(name),
  );
