import { getNetworkStateAsync } from 'expo-network';
import { CloudKVStorage, CloudStorage } from 'react-native-cloud-storage';
import { createICloudStore } from '@/integrations/icloud';
import { aShift } from '../support/builders';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

const shift = aShift({ id: 's', updatedAt: 5, deviceId: 'd' });
const NAME = 'shift.s.5.d.live.7.0123456789.json';

let store;
const answer = (method, value) =>
  jest.spyOn(CloudStorage, method).mockResolvedValue(value);
beforeEach(() => {
  jest.restoreAllMocks();
  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  answer('isCloudAvailable', true);
  ['mkdir', 'writeFile', 'triggerSync'].forEach((method) => answer(method));
  jest.spyOn(CloudKVStorage, 'setItem').mockResolvedValue();
  store = createICloudStore({ now: () => 7, newId: () => '0123456789' });
});

test('a version is written where a Mac can see it, and other devices get a hint', async () => {
  await store.push([shift]);
  expect(CloudStorage.writeFile).toHaveBeenCalledWith(
    NAME,
    JSON.stringify(shift),
    'documents',
  );
  expect(CloudKVStorage.setItem).toHaveBeenCalledTimes(1);
});

test('a placeholder is downloaded under its real name, and read on a later pull', async () => {
  answer('readdir', [`.${NAME}.icloud`]);
  answer('readFile', JSON.stringify(shift)).mockRejectedValueOnce(
    new Error('not found'),
  );
  const first = await store.pull();
  expect(first).toMatchObject({
    records: [],
    pending: 1,
    inventory: new Map([['shift/s', 5]]),
  });
  expect(CloudStorage.triggerSync).toHaveBeenCalledWith(NAME, 'documents');
  expect((await store.pull(first.cursor)).records).toEqual([shift]);
});

test.each([
  ['signed-out', () => answer('isCloudAvailable', false)],
  [
    'offline',
    () => getNetworkStateAsync.mockResolvedValue({ isConnected: false }),
  ],
  [
    'unreadable',
    () => answer('readdir').mockRejectedValue(new Error('not found')),
  ],
])(
  'a store that is %s is not taken for an empty one',
  async (fault, arrange) => {
    arrange();
    await expect(store.pull()).rejects.toMatchObject({ fault });
  },
);
