import { HOME_PAGE } from '@/desktop/host/pages';
import { MINUTE } from '@/domain/calendar';
import { aShift, aTemplate, LONDON } from '../support/builders';
import { createElectron, prevented } from './support/electron';
import { when } from './support/host';
import { handOver } from './support/plan';
import { scratchFolder } from './support/scratch';

const path = scratchFolder();
const day = { shifts: [aShift({ breaks: [{ at: '12:00' }] })] };
const ELSEWHERE = 'app://kettletime.other/';
const realPlatform = process.platform;
const setPlatform = (value) =>
  Object.defineProperty(process, 'platform', { value });

beforeEach(() => jest.useFakeTimers({ now: when('11:18') }));
afterEach(() => {
  jest.useRealTimers();
  setPlatform(realPlatform);
});

async function launchOn(platform, options = {}) {
  const electron = createElectron(path(), options);
  setPlatform(platform);
  jest.resetModules();
  jest.doMock('electron', () => electron.module, { virtual: true });
  const { launch } = jest.requireActual('@/desktop/electron/launch');
  await launch({ id: 'app.kettletime', syncFolder: () => undefined });

  const request = (message, url = HOME_PAGE) =>
    electron.module.ipcMain.handle.mock.calls[0][1](
      { senderFrame: { url } },
      message,
    );
  const menu = () => electron.tray.setContextMenu.mock.lastCall[0];
  return Object.assign(electron, electron.module, {
    request,
    menu,
    choose: (text) =>
      menu()
        .find(({ label }) => label === text)
        .click(),
    hand: (plan) =>
      handOver({ request }, plan, { now: Date.now(), zone: LONDON }),
  });
}

test('a Mac’s menu bar counts down in digits of one width', async () => {
  const { hand, tray } = await launchOn('darwin');
  await hand(day);
  expect(tray.setTitle).toHaveBeenLastCalledWith('Break in 42m', {
    fontType: 'monospacedDigit',
  });
});

test('a template’s name keeps its ampersand', async () => {
  const { hand, menu } = await launchOn('linux');
  await hand({ templates: [aTemplate({ name: 'A&E' })] });
  expect(menu().map(({ label = '-' }) => label)).toEqual([
    ...['No shift planned', '-', 'Open app', '-'],
    ...['Start A&&E, 09:00 – 17:00', '-', 'Open at login', 'Quit'],
  ]);
});

test('the window has no Node, no permissions and nowhere else to go', async () => {
  const { BrowserWindow, webContents, request } = await launchOn('darwin');
  expect(BrowserWindow.mock.calls[0][0].webPreferences).toMatchObject({
    contextIsolation: true,
    sandbox: true,
    nodeIntegration: false,
  });
  const stopped = (url) =>
    prevented(webContents, 'will-frame-navigate', { url });
  expect([ELSEWHERE, 'file:///rota.ics'].every(stopped)).toBe(true);
  expect(stopped(HOME_PAGE)).toBe(false);
  const [onOpen] = webContents.setWindowOpenHandler.mock.lastCall;
  expect(onOpen({ url: HOME_PAGE })).toEqual({ action: 'deny' });
  const [onAsk] = webContents.session.setPermissionRequestHandler.mock.lastCall;
  const allow = jest.fn();
  onAsk(webContents, 'media', allow);
  expect(allow).toHaveBeenCalledWith(false);
  expect(() => request({ type: 'hello' }, ELSEWHERE)).toThrow('Unknown sender');
});

test('a second launch opens nothing, and the first comes forward', async () => {
  const second = await launchOn('linux', { first: false });
  expect(second.exited).toBe(true);
  expect(second.Tray).not.toHaveBeenCalled();

  const { app, window } = await launchOn('linux');
  expect(prevented(window, 'close')).toBe(true);
  expect(window.hide).toHaveBeenCalled();
  window.show.mockClear();
  app.emit('second-instance');
  expect(window.show).toHaveBeenCalled();
});

test('Quit quits', async () => {
  const electron = await launchOn('darwin');
  electron.choose('Quit');
  expect(electron.exited).toBe(true);
});

test.each([
  ['Quit', true],
  ['Keep editing', false],
])('Quit asks about unsaved edits, and obeys "%s"', async (button, exited) => {
  const electron = await launchOn('darwin');
  electron.unsavedEdits = true;
  electron.dialog.showMessageBox.mockImplementation(async (_, { buttons }) => ({
    response: buttons.indexOf(button),
  }));
  electron.choose('Quit');
  await jest.advanceTimersByTimeAsync(0);
  expect(electron.dialog.showMessageBox).toHaveBeenCalledTimes(1);
  expect(electron.exited).toBe(exited);
});

test('a banner’s button reaches the window as its command', async () => {
  const { hand, notifications, webContents } = await launchOn('win32');
  await hand(day);
  jest.advanceTimersByTime(42 * MINUTE);
  const [banner] = notifications;
  expect(banner.show).toHaveBeenCalled();
  expect(banner.options.actions[1].text).toBe('Skip break');
  banner.emit('action', { actionIndex: 1 });
  expect(webContents.send.mock.lastCall[1].command.type).toBe('skip');
});

const macNotice =
  (index) =>
  ({ systemPreferences }) =>
    systemPreferences.subscribeLocalNotification.mock.calls[index][1]();

test.each([
  ['linux', 'waking', (e) => e.powerMonitor.emit('resume')],
  ['darwin', 'a clock change', macNotice(0)],
  ['darwin', 'a zone change', macNotice(1)],
  ['win32', 'either', (e) => e.window.hookWindowMessage.mock.lastCall[1]()],
])('on %s the countdown follows %s at once', async (platform, _, signal) => {
  const electron = await launchOn(platform);
  await electron.hand(day);
  jest.setSystemTime(when('12:18'));
  signal(electron);
  expect(electron.tray.setToolTip).toHaveBeenLastCalledWith(
    'Back in 12m · Kettletime',
  );
});

test('Windows is told to open this copy at login, in the tray alone', async () => {
  const { app, choose } = await launchOn('win32');
  choose('Open at login');
  expect(app.setLoginItemSettings).toHaveBeenCalledWith({
    openAtLogin: true,
    args: ['"/my apps/desktop"', '--hidden'],
  });
});
