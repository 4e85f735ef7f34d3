import { BrowserWindow, dialog, nativeTheme } from 'electron';
import { PALETTES } from '@/domain/palette';
import { CHANNELS } from '../bridge/channels';
import { isOwnPage } from '../host/pages';
import { WINDOW_SIZE, type Shell } from '../host/shell';
import { appFile } from './files';

/** The one window, hidden and closed to the outside. */
export function createWindow() {
  const theme = nativeTheme.shouldUseDarkColors ? 'dark' : 'light';
  const window = new BrowserWindow({
    ...WINDOW_SIZE,
    useContentSize: true,
    minWidth: 380,
    minHeight: 560,
    show: false,
    // Otherwise a page that starts hidden believes that it is in view, and ticks.
    paintWhenInitiallyHidden: false,
    // Hiding a full-screen window leaves macOS on a black screen.
    fullscreenable: false,
    autoHideMenuBar: true,
    backgroundColor: PALETTES[theme].page,
    icon: appFile('dist/icon.png'),
    webPreferences: {
      preload: appFile('dist/preload.js'),
      contextIsolation: true,
      sandbox: true,
      nodeIntegration: false,
      spellcheck: false,
      autoplayPolicy: 'no-user-gesture-required',
    },
  });

  const { webContents } = window;
  webContents.on('will-frame-navigate', (event) => {
    if (!isOwnPage(event.url)) event.preventDefault();
  });
  webContents.setWindowOpenHandler(() => ({ action: 'deny' }));
  const { session } = webContents;
  session.setPermissionCheckHandler(() => false);
  session.setPermissionRequestHandler((_page, _name, allow) => allow(false));
  // Outside macOS, each language's dictionary would be fetched from Google.
  session.setSpellCheckerEnabled(false);
  session.setSpellCheckerLanguages([]);
  return window;
}

export function controlsOf(window: BrowserWindow): Shell['window'] {
  const { webContents } = window;
  const { session } = webContents;
  return {
    focus() {
      if (window.isMinimized()) window.restore();
      window.show();
    },
    reveal() {
      window.showInactive();
      window.moveTop();
    },
    hide: () => window.hide(),
    // A timer can fire between the window's end and the app's.
    reload() {
      if (!webContents.isDestroyed()) webContents.reload();
    },
    send(event) {
      if (!webContents.isDestroyed()) webContents.send(CHANNELS.event, event);
    },
    flushStorage: () => session.flushStorageData(),
    async confirm({ title, text, yes, no }) {
      const { response } = await dialog.showMessageBox(window, {
        type: 'question',
        message: title,
        detail: text,
        buttons: [yes, no],
        defaultId: 1,
        cancelId: 1,
      });
      return response === 0;
    },
  };
}
