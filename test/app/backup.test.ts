import * as fc from 'fast-check';
import { attempt } from '@/domain/refusal';
import { readBackup } from '@/domain/transfer/backup';
import { chooseAutoClear } from '@/store/actions/autoClear';
import {
  exportBackup,
  pickBackup,
  restoreBackup,
} from '@/store/actions/backup';
import { changeSettings } from '@/store/actions/settings';
import { deleteShift, saveShift } from '@/store/actions/shifts';
import { saveTemplate } from '@/store/actions/templates';
import { selectSettings, selectTier } from '@/store/selectors/records';
import { aTemplate } from '../support/builders';
import { mutationsOf } from '../support/mutations';
import { createWorld } from '../support/world';

let world, phone, shift, backup;
beforeEach(async () => {
  world = createWorld();
  phone = await world.device({ pro: true });
  await phone.save({ date: '2026-03-02' });
  shift = await phone.save({ breaks: [{ at: '11:00' }, { at: '14:00' }] });
  await phone.do(saveTemplate(aTemplate({ weekdays: [5] }), true));
  await phone.do(deleteShift(phone.upcoming()[1]));
  await phone.do(changeSettings({ warningMinutes: 5 }));
  await phone.do(exportBackup());
  backup = phone.shared;
});

async function restore(device, text = backup) {
  device.file = text;
  const preview = await device.do(pickBackup());
  await device.do(restoreBackup(preview));
  return preview;
}

test('backup then restore gives the same shifts and alerts, and no Pro', async () => {
  const fresh = await world.device();
  await restore(fresh);
  for (const kind of ['shift', 'template', 'repeat', 'settings']) {
    expect(fresh.stored(kind)).toEqual(phone.stored(kind));
  }
  expect(fresh.pending()).toEqual(phone.pending());
  expect(selectTier(fresh.state())).toBe('free');
});

test('a restore overwrites no later edit or deletion', async () => {
  await phone.do(saveShift({ ...shift, startMinutes: 600 }));
  await phone.do(deleteShift(phone.stored()[0]));
  const before = phone.stored();
  expect((await restore(phone)).records).toEqual([]);
  expect(phone.stored()).toEqual(before);
});

test('a restore does not switch auto-clear on', async () => {
  const tidy = await world.device();
  world.now += 1000;
  await tidy.do(chooseAutoClear('1d'));
  await tidy.do(exportBackup());
  await restore(phone, tidy.shared);
  expect(selectSettings(phone.state()).autoClear).toBe('off');
  expect(phone.stored()).toHaveLength(2);
});

test.each([
  ['is empty', () => ' \n'],
  ['not a Kettletime backup', () => '{"records": []}'],
  ['not a Kettletime backup', () => 'Mon 9-5'],
  ['cut short', () => backup.slice(0, -20)],
  ['newer Kettletime', () => backup.replace('"format":1', '"format":2')],
  ['too large', () => ' '.repeat(20_000_001)],
  [
    '25,000 records at most',
    () => backup.replace('"records":[', `"records":[${'0,'.repeat(25_000)}`),
  ],
])('a bad file is refused: %s', async (message, make) => {
  await expect(restore(phone, make())).rejects.toThrow(message);
});

test('a damaged item is counted, and the rest restore', async () => {
  const fresh = await world.device();
  const preview = await restore(
    fresh,
    backup.replace('2026-03-02', '2026-02-30'),
  );
  expect(preview.damaged).toBe(1);
  expect(fresh.stored()).toEqual([shift]);
});

test('however a backup is altered, it is refused or restores to an app that still rings', () =>
  fc.assert(
    fc.asyncProperty(mutationsOf(backup), async (text) => {
      if (attempt(() => readBackup(text)).error) return;
      const fresh = await createWorld().device();
      await restore(fresh, text);
      await fresh.start();
      expect(fresh.state().status).toMatchObject({
        storage: { phase: 'ready', setAside: 0 },
        alerts: { failed: false },
      });
      expect(fresh.pending().every(({ at }) => Number.isFinite(at))).toBe(true);
    }),
    {
      seed: 9,
      numRuns: 400,
      interruptAfterTimeLimit: 40_000,
      markInterruptAsFailure: true,
    },
  ));
