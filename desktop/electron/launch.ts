import { app, ipcMain, Menu, net, protocol, shell } from 'electron';
import type { Folder } from '@/integrations/folder';
import { CHANNELS } from '../bridge/channels';
import { createHost } from '../host';
import { systemClock } from '../host/clock';
import { HOME_PAGE, isOwnPage, SCHEME, servePage } from '../host/pages';
import { createBanners } from './banners';
import { appFile } from './files';
import { createLoginItem, HIDDEN_FLAG, onTimeChange, warn } from './system';
import { createTray } from './tray';
import { controlsOf, createWindow } from './window';

interface Edition {
  /** Names the login item. */
  id: string;
  syncFolder(paths: { home: string; data: string }): Folder | undefined;
  /** Added to the View menu. */
  viewItems?: Electron.MenuItemConstructorOptions[];
}

/** Without an Edit menu, macOS has no copy or paste. */
const appMenu = ({ viewItems = [] }: Edition) =>
  Menu.buildFromTemplate([
    ...(process.platform === 'darwin' ? [{ role: 'appMenu' } as const] : []),
    { role: 'fileMenu' },
    { role: 'editMenu' },
    {
      label: 'View',
      submenu: [
        { role: 'resetZoom' },
        { role: 'zoomIn' },
        { role: 'zoomOut' },
        ...viewItems,
      ],
    },
    { role: 'windowMenu' },
  ]);

/** Joins the host to Electron. */
export async function launch(edition: Edition) {
  if (!app.requestSingleInstanceLock()) return app.quit();
  app.enableSandbox();
  protocol.registerSchemesAsPrivileged([
    {
      scheme: SCHEME,
      privileges: { standard: true, secure: true, supportFetchAPI: true },
    },
  ]);
  await app.whenReady();

  protocol.handle(SCHEME, ({ url }) => servePage(appFile('window/dist'), url));
  Menu.setApplicationMenu(appMenu(edition));
  app.dock?.setIcon(appFile('dist/icon.png'));

  const window = createWindow();
  const controls = controlsOf(window);
  const host = createHost(
    {
      window: controls,
      tray: createTray(controls.focus),
      banners: createBanners(),
      loginItem: createLoginItem(edition.id),
      reportsClockChanges: process.platform !== 'linux',
      isOnline: () => net.isOnline(),
      beep: () => shell.beep(),
      warn,
      quit: () => app.quit(),
    },
    systemClock,
    edition.syncFolder({
      home: app.getPath('home'),
      data: app.getPath('userData'),
    }),
  );

  ipcMain.handle(CHANNELS.request, ({ senderFrame }, message: unknown) => {
    if (!isOwnPage(senderFrame?.url ?? '')) throw new Error('Unknown sender');
    return host.request(message);
  });
  onTimeChange(window, host.timeChanged);
  app.on('second-instance', host.launchedAgain);
  app.on('activate', host.launchedAgain);
  app.on('before-quit', host.quitStarted);
  window.on('close', (event) => {
    if (!host.mayClose()) event.preventDefault();
  });
  window.webContents.on('will-prevent-unload', (event) => {
    // Here this overrules the page, and lets it unload.
    if (host.mayDiscardEdits()) event.preventDefault();
  });
  window.webContents.on('render-process-gone', host.pageCrashed);

  if (!process.argv.includes(HIDDEN_FLAG)) window.show();
  await window.loadURL(HOME_PAGE);
}
