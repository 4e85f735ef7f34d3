import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { iCloudFolder } from '@/desktop/host/icloud';
import { withHost } from '@/desktop/window/services';
import { createDiskFolder } from '@/integrations/diskFolder';
import { SyncError } from '@/services/interfaces/sync';
import appConfig from '../../app.config';
import { aShift, GB, LONDON } from '../support/builders';
import { hostWith } from './support/host';
import { scratchFolder } from './support/scratch';

const path = scratchFolder();
const NAME = 'shift.a.1.mac.live.1.abc.json';
const shift = aShift({ breaks: [{ at: '12:00' }] });
let folder;
afterEach(() => folder?.close());

/** The window's services, joined to a host that syncs through `syncFolder`. */
async function join(syncFolder, play = async () => {}) {
  folder = syncFolder;
  const rig = await hostWith({}, '11:18', { folder });
  const listeners = [];
  rig.desk.onEvent = (event) => listeners.forEach((hear) => hear(event));
  const device = { now: rig.clock.now, newId: () => crypto.randomUUID() };
  const services = await withHost(
    { device, sounds: { play } },
    { request: rig.host.request, listen: (hear) => listeners.push(hear) },
  );
  await rig.hand({ shifts: [shift] });
  return { ...rig, ...services };
}

const faultOf = (call) =>
  call.catch((error) => error instanceof SyncError && error.fault);

test('a Mac syncs through the Documents folder of the phone’s container', async () => {
  const [, { iCloudContainerIdentifier }] = appConfig.plugins.find(
    ([name]) => name === 'react-native-cloud-storage',
  );
  const container = path(
    'Library/Mobile Documents',
    iCloudContainerIdentifier.replaceAll('.', '~'),
  );
  mkdirSync(container, { recursive: true });
  const { sync } = await join(iCloudFolder('darwin', path()));
  await sync.pull();
  await sync.push([shift]);
  expect(readdirSync(`${container}/Documents`)).toHaveLength(1);
  expect((await sync.pull()).records).toEqual([shift]);
});

test.each(['win32', 'linux'])('on %s sync is off', async (platform) => {
  expect((await join(iCloudFolder(platform, path()))).sync).toBeUndefined();
});

test('a Mac with no iCloud container is signed out, online or not', async () => {
  const { sync, desk } = await join(iCloudFolder('darwin', path()));
  expect(await faultOf(sync.pull())).toBe('signed-out');
  desk.online = false;
  expect(await faultOf(sync.pull())).toBe('signed-out');
  expect(readdirSync(path())).toEqual([]);
});

test('offline is never "up to date", though the folder is at hand', async () => {
  const { sync, desk } = await join(createDiskFolder(path('cloud')));
  desk.online = false;
  expect(await faultOf(sync.pull())).toBe('offline');
  expect(await faultOf(sync.push([shift]))).toBe('offline');
});

test('a broken folder is unreadable and refuses edits; it is never empty', async () => {
  writeFileSync(path('cloud'), '');
  const { sync } = await join(createDiskFolder(path('cloud')));
  expect(await faultOf(sync.pull())).toBe('unreadable');
  expect(await faultOf(sync.push([shift]))).toBe('refused');
});

test('the page can name no file but a record in the sync folder', async () => {
  mkdirSync(path('cloud'));
  const others = [path(NAME), path('cloud/notes.txt')];
  others.forEach((file) => writeFileSync(file, 'mine'));
  const { host } = await join(createDiskFolder(path('cloud')));
  const names = [
    ...[`../${NAME}`, `..\\${NAME}`, path(NAME), `${NAME}/../../${NAME}`],
    ...[`${NAME}\n`, `${NAME}\0`, 'notes.txt', '..', '', [NAME], undefined],
  ];
  for (const type of ['read-file', 'write-file', 'remove-file']) {
    for (const name of names) {
      expect((await host.request({ type, name, text: 'x' })).ok).toBe(false);
    }
  }
  expect(others.map((f) => readFileSync(f, 'utf8'))).toEqual(['mine', 'mine']);
  expect((await host.request({ type: 'list-files' })).answer).toEqual([]);
});

const view = { timelines: [], templates: [], zone: LONDON, locale: GB };

test.each([
  null,
  'hello',
  { type: 'quit' },
  { type: 'set-alerts', alerts: [{ at: 'noon' }] },
  { type: 'show-view', view: { ...view, zone: 'Nowhere' } },
  { type: 'show-view', view: { ...view, timelines: [{ start: NaN }] } },
  { type: 'show-view', view: { ...view, templates: [{ name: 'Days' }] } },
])('the message %j is refused and changes nothing', async (message) => {
  const { host, desk, runTo, rung } = await join(undefined);
  expect((await host.request(message)).ok).toBe(false);
  runTo('12:00');
  expect(desk.title).toBe('Back in 30m');
  expect(rung()).toHaveLength(1);
});

test('the window takes only commands that it knows', async () => {
  const { desk, glances } = await join(undefined);
  const onCommand = jest.fn();
  glances[0].onCommand(onCommand);
  desk.onEvent({ type: 'command', command: { type: 'erase' } });
  desk.choose('Open app');
  expect(onCommand.mock.calls).toEqual([[{ type: 'open' }]]);
});

test('when no sound will play, the system beeps', async () => {
  const play = () => Promise.reject(new Error('No speaker'));
  const { desk, runTo } = await join(undefined, play);
  runTo('12:00');
  await new Promise(setImmediate);
  expect(desk.beeps).toBe(1);
});
