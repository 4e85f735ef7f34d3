import { EventEmitter } from 'node:events';

const withSpies = (target, ...names) =>
  Object.assign(
    target,
    Object.fromEntries(names.map((name) => [name, jest.fn()])),
  );

/** Emits a cancellable event. True if a listener prevented its default. */
export function prevented(emitter, name, details = {}) {
  const preventDefault = jest.fn();
  emitter.emit(name, { ...details, preventDefault });
  return preventDefault.mock.calls.length > 0;
}

/** Notes what the adapter hands Electron. It follows Electron's types; it is no proof of Electron. */
export function createElectron(home, { first = true } = {}) {
  const made = { notifications: [], unsavedEdits: false, exited: false };

  const session = withSpies(
    {},
    'setPermissionCheckHandler',
    'setPermissionRequestHandler',
    'setSpellCheckerEnabled',
    'setSpellCheckerLanguages',
    'flushStorageData',
  );
  const webContents = Object.assign(
    withSpies(new EventEmitter(), 'setWindowOpenHandler', 'send', 'reload'),
    { session, isDestroyed: () => false },
  );
  const window = Object.assign(
    withSpies(new EventEmitter(), 'show', 'showInactive', 'moveTop', 'hide'),
    withSpies({ webContents }, 'isMinimized', 'loadURL', 'hookWindowMessage'),
  );
  const tray = withSpies(
    new EventEmitter(),
    'setTitle',
    'setToolTip',
    'setContextMenu',
  );

  const app = Object.assign(new EventEmitter(), {
    ...withSpies({}, 'enableSandbox', 'setAppUserModelId'),
    name: 'Kettletime',
    requestSingleInstanceLock: () => first,
    whenReady: async () => {},
    getAppPath: () => '/my apps/desktop',
    getPath: () => home,
    getLoginItemSettings: () => ({ openAtLogin: false }),
    setLoginItemSettings: jest.fn(),
    quit() {
      app.emit('before-quit');
      made.exited =
        !prevented(window, 'close') &&
        (!made.unsavedEdits || prevented(webContents, 'will-prevent-unload'));
    },
  });

  const Notification = jest.fn((options) => {
    const notification = withSpies(new EventEmitter(), 'show', 'close');
    made.notifications.push(Object.assign(notification, { options }));
    return notification;
  });

  return Object.assign(made, {
    window,
    webContents,
    tray,
    module: {
      app,
      BrowserWindow: jest.fn(() => window),
      Tray: jest.fn(() => tray),
      Notification: Object.assign(Notification, { isSupported: () => true }),
      Menu: withSpies({ buildFromTemplate: (t) => t }, 'setApplicationMenu'),
      dialog: withSpies({}, 'showMessageBox'),
      ipcMain: withSpies({}, 'handle'),
      nativeTheme: {},
      net: { isOnline: () => true },
      powerMonitor: new EventEmitter(),
      protocol: withSpies({}, 'registerSchemesAsPrivileged', 'handle'),
      shell: withSpies({}, 'beep', 'openExternal'),
      systemPreferences: withSpies({}, 'subscribeLocalNotification'),
    },
  });
}
