import { saveShift } from '@/store/actions/shifts';
import { entriesIn } from '@/store/persistence/entries';
import { selectUpcoming } from '@/store/selectors/shifts';
import { selectTodayView } from '@/store/selectors/today';
import { startApp } from '@/store/start';
import { createBillingStandIn } from './billing';
import { aShift, clockOf, GB, LONDON } from './builders';
import { createDisk } from './disk';

const never = () => new Promise(() => {});

export function createTestDevice(world, options) {
  const { platform = 'phone', synced, pro, ...rest } = options;
  let run;
  let pending = [];
  const rung = [];

  // The system rings what is pending whether or not the app is running.
  function ringDue() {
    rung.push(...pending.filter(({ at }) => at <= device.now()));
    pending = pending.filter(({ at }) => at > device.now());
  }

  function servicesFor(own) {
    const alive =
      (task) =>
      (...args) =>
        own.dead ? never() : task(...args);
    const keep = (name) => (handler) => own.handlers[name].push(alive(handler));
    return {
      device: {
        platform,
        now: device.now,
        zone: () => device.zone,
        locale: () => device.locale,
        newId: world.newId,
        after: (ms, task) => world.after(ms, alive(task)),
        isVisible: () => device.visible,
        onVisibilityChange: keep('visibility'),
        onReconnect: keep('reconnect'),
        onBackgroundRefresh: keep('refresh'),
      },
      storage: device.disk.open(own),
      alerts: {
        getAccess: async () => ({ permission: device.permission, exact: true }),
        requestPermission: () => device.askPermission(),
        replaceAll: alive(async (alerts) => {
          if (device.alertsFail) throw new Error('The system refused');
          ringDue();
          pending = alerts;
        }),
        onCommand: keep('command'),
      },
      files: {
        pick: async () => ({
          name: 'file',
          bytes: device.file.length,
          text: async () => device.file,
        }),
        share: async (_name, _type, text) => void (device.shared = text),
      },
      sounds: device.sounds,
      glances: device.glances,
      billing: device.billing,
      push: device.push,
      sync: device.link && {
        pull: alive((since) => device.link.pull(since)),
        push: alive((records) => device.link.push(records)),
        onChange: (hint) => device.link.onChange?.(alive(hint)),
      },
    };
  }

  const device = {
    platform,
    zone: LONDON,
    locale: GB,
    /** How far its clock is ahead. */
    skew: 0,
    visible: false,
    permission: 'granted',
    askPermission: async () => void (device.permission = 'granted'),
    disk: createDisk(),
    glances: [],
    billing: createBillingStandIn({ tier: pro ? 'pro' : 'free' }),
    link: synced ? world.cloud.connect() : undefined,
    ...rest,

    now: () => world.now + device.skew,
    isDead: () => run.dead,
    kill: () => void (run.dead = true),
    /** The services for a new run of the app. The last run is killed. */
    newServices() {
      if (run) device.kill();
      run = {
        dead: false,
        handlers: { visibility: [], reconnect: [], refresh: [], command: [] },
      };
      return servicesFor(run);
    },
    async start() {
      Object.assign(device, startApp(device.newServices()));
      await world.settle();
    },
    /** Raises one of the system's events: visibility, reconnect, refresh or command. */
    async raise(event, value) {
      run.handlers[event].forEach((handler) => handler(value));
      await world.settle();
    },
    foreground: () => device.raise('visibility', true),

    state: () => device.store.getState(),
    /** Dispatches an action and waits for all that follows from it, or for the app's death. */
    async do(action) {
      const result = await Promise.race([
        device.store.dispatch(action),
        world.settle(),
      ]);
      await world.settle();
      return result;
    },
    /** Saves a shift as the editor would. */
    async save(fields) {
      const shift = aShift({ id: world.newId(), ...fields });
      await device.do(saveShift(shift));
      return device.stored().find(({ id }) => id === shift.id) ?? shift;
    },

    today: () => selectTodayView(device.state()),
    upcoming: () => selectUpcoming(device.state()).map(({ shift }) => shift),
    /** The live records of a kind on its disk. */
    stored: (kind = 'shift') =>
      [...entriesIn([...device.disk.data.keys()]).values()]
        .filter((entry) => entry.kind === kind && !entry.deleted)
        .sort((a, b) => (a.id < b.id ? -1 : 1))
        .map(({ key }) => JSON.parse(device.disk.data.get(key))),
    pending() {
      ringDue();
      return pending;
    },
    rung() {
      ringDue();
      return rung;
    },
    /** Alerts as "12:00 start": the pending ones, unless others are given. */
    alerts: (alerts = device.pending()) =>
      alerts.map(({ at, event }) => `${clockOf(at, device.zone)} ${event}`),
  };
  return device;
}
