import {
  app,
  dialog,
  powerMonitor,
  systemPreferences,
  type BrowserWindow,
} from 'electron';
import { autostartEntry, launchAgent } from '../host/loginItem';
import type { LoginItem } from '../host/shell';

/** At login the app starts in the menu bar alone. */
export const HIDDEN_FLAG = '--hidden';

const WM_TIMECHANGE = 0x1e;
const MAC_TIME_NOTICES = [
  'NSSystemClockDidChangeNotification',
  // The value of NSSystemTimeZoneDidChangeNotification.
  'kCFTimeZoneSystemTimeZoneDidChangeNotification',
];

export function onTimeChange(window: BrowserWindow, handler: () => void) {
  powerMonitor.on('resume', handler);
  if (process.platform === 'darwin') {
    for (const name of MAC_TIME_NOTICES) {
      systemPreferences.subscribeLocalNotification(name, handler);
    }
  } else if (process.platform === 'win32') {
    window.hookWindowMessage(WM_TIMECHANGE, handler);
  }
}

export function createLoginItem(id: string): LoginItem {
  const args = [app.getAppPath(), HIDDEN_FLAG];
  const launcher = { id, name: app.name, command: [process.execPath, ...args] };
  switch (process.platform) {
    case 'darwin':
      return launchAgent(app.getPath('home'), launcher);
    case 'win32': {
      const item = { args: [`"${app.getAppPath()}"`, HIDDEN_FLAG] };
      return {
        isOn: () => app.getLoginItemSettings(item).openAtLogin,
        set: (openAtLogin) =>
          app.setLoginItemSettings({ ...item, openAtLogin }),
      };
    }
    default:
      return autostartEntry(app.getPath('appData'), launcher);
  }
}

export function warn(message: string) {
  void dialog.showMessageBox({ type: 'warning', message });
}
