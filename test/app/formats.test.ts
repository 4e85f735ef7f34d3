import { totalsOf } from '@/domain/shift/totals';
import { pickBackup, restoreBackup } from '@/store/actions/backup';
import backup from '../fixtures/format-1/backup.json';
import cloud from '../fixtures/format-1/cloud.json';
import stored from '../fixtures/format-1/device.json';
import { createDisk } from '../support/disk';
import { storeHolding } from '../support/folders';
import { createWorld } from '../support/world';

// These files are what a release wrote. They never change: a new format adds its own.
test.each([
  [
    'device storage',
    (world) => world.device({ disk: createDisk(Object.entries(stored)) }),
  ],
  [
    'iCloud',
    (world) =>
      world.device({ link: storeHolding(world, Object.entries(cloud)) }),
  ],
  [
    'a backup',
    async (world) => {
      const device = await world.device({ file: JSON.stringify(backup) });
      await device.do(restoreBackup(await device.do(pickBackup())));
      return device;
    },
  ],
])(
  'format 1 opens whole from %s, shifts that went to plan and ones that did not',
  async (_, open) => {
    const phone = await open(createWorld('2027-01-12 11:45'));
    expect(phone.state().status.storage.setAside).toBe(0);
    expect(phone.stored('template')).toHaveLength(1);
    expect(
      phone
        .upcoming()
        .slice(0, 3)
        .map(({ date }) => date),
    ).toEqual(['2027-01-12', '2027-01-13', '2027-01-22']);
    expect(totalsOf(phone.today().focus)).toMatchObject({
      worked: 465,
      missedBreaks: 1,
    });
    expect(phone.alerts().slice(0, 7)).toEqual([
      ...['12:05 start', '12:30 warning', '12:35 end'],
      ...['02:00 start', '02:25 warning', '02:30 end'],
      '09:00 reminder',
    ]);
  },
);
