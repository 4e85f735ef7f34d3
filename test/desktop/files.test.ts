import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { autostartEntry, launchAgent } from '@/desktop/host/loginItem';
import { HOME_PAGE, servePage } from '@/desktop/host/pages';
import { scratchFolder } from './support/scratch';

const path = scratchFolder();

describe('the window’s pages', () => {
  const get = (address) => servePage(path('app'), HOME_PAGE + address);
  beforeEach(() => {
    mkdirSync(path('app/@fonts'), { recursive: true });
    writeFileSync(path('app/index.html'), 'page');
    writeFileSync(path('app/@fonts/a.ttf'), 'font');
    writeFileSync(path('app-notes.txt'), 'mine');
  });

  test.each([
    ['', 'page'],
    ['settings?tab=1', 'page'],
    ['%40fonts/a.ttf', 'font'],
  ])('"%s" is the app’s own %s, under its policy', async (address, text) => {
    const response = await get(address);
    expect(await response.text()).toBe(text);
    expect(response.headers.get('content-security-policy')).toContain(
      "default-src 'none'; script-src 'self';",
    );
  });

  test.each([
    '../app-notes.txt',
    '..%2Fapp-notes.txt',
    '..%5Capp-notes.txt',
    '%.js',
    'gone.js',
  ])('"%s" is not found', async (address) => {
    expect((await get(address)).status).toBe(404);
  });
});

describe('Open at login', () => {
  const command = ['/A&E apps/electron', '/100% $ure', '--hidden'];
  const launcher = { id: 'app.kettletime', name: 'Kettletime', command };

  test.each([
    [
      launchAgent,
      'Library/LaunchAgents/app.kettletime.plist',
      '<array><string>/A&amp;E apps/electron</string><string>/100% $ure</string><string>--hidden</string></array>',
    ],
    [
      autostartEntry,
      'autostart/app.kettletime.desktop',
      String.raw`Exec="/A&E apps/electron" "/100%% \\$ure" "--hidden"`,
    ],
  ])('%p starts this copy, wherever it is kept', (create, file, line) => {
    const item = create(path(), launcher);
    item.set(true);
    expect(item.isOn()).toBe(true);
    expect(readFileSync(path(file), 'utf8')).toContain(line);
    item.set(false);
    expect(item.isOn()).toBe(false);
  });
});
