import { app, Notification, shell } from 'electron';
import type { Shell } from '../host/shell';

const KEPT = 20;

const SETTINGS_PAGES: Partial<Record<NodeJS.Platform, string>> = {
  darwin:
    'x-apple.systempreferences:com.apple.Notifications-Settings.extension',
  win32: 'ms-settings:notifications',
};

export function createBanners(): Shell['banners'] {
  // Windows shows none without an ID, and with no installer the program's path serves.
  if (process.platform === 'win32') app.setAppUserModelId(process.execPath);
  const settingsPage = SETTINGS_PAGES[process.platform];
  // One that nothing refers to is collected, and its buttons go dead.
  let recent: { id: string; notification: Notification }[] = [];

  return {
    isSupported: () => Notification.isSupported(),
    show({ id, title, body, silent, buttons, ...banner }) {
      // The alert's ID stays here, as it is too long for a Windows tag.
      const notification = new Notification({
        title,
        body,
        silent,
        actions: buttons.map(({ label }) => ({ type: 'button', text: label })),
      });
      notification.on('click', banner.onClick);
      notification.on('show', banner.onShown);
      notification.on('failed', banner.onRefused);
      notification.on('action', ({ actionIndex }) =>
        buttons[actionIndex]?.run(),
      );
      recent.findLast((old) => old.id === id)?.notification.close();
      recent = [...recent, { id, notification }].slice(-KEPT);
      notification.show();
    },
    openSettings: settingsPage
      ? () => shell.openExternal(settingsPage)
      : undefined,
  };
}
