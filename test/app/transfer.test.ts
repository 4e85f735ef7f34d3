import { totalsOf } from '@/domain/shift/totals';
import { undoLast } from '@/store/actions/commit';
import { adjustShift, saveShift } from '@/store/actions/shifts';
import { saveTemplate } from '@/store/actions/templates';
import { exportCalendar } from '@/store/actions/transfer';
import { aPlan, aTemplate } from '../support/builders';
import { importCalendar, importText } from '../support/importing';
import { createWorld } from '../support/world';

const event = (uid, day, from, to, more = '') =>
  `BEGIN:VEVENT\nUID:${uid}\nSUMMARY:Ward\nDTSTART:202701${day}T${from}00Z\nDTEND:202701${day}T${to}00Z\n${more}END:VEVENT\n`;
const calendar = (...events) =>
  `BEGIN:VCALENDAR\nVERSION:2.0\n${events.join('')}END:VCALENDAR\n`;
const outcomes = ({ rows }) => rows.map(({ outcome }) => outcome);

let world, phone;
const hours = () =>
  phone
    .upcoming()
    .map(
      (s) => `${s.date.slice(8)} ${s.startMinutes / 60}-${s.endMinutes / 60}`,
    );
beforeEach(async () => {
  world = createWorld();
  phone = await world.device({ pro: true });
});

test('pasting a rota twice doubles nothing, and Undo takes an import back', async () => {
  await importText(phone, 'Tue 9-5\nWed 9-5');
  expect(
    outcomes(await importText(phone, 'Tue 9-5\nWed 9-5\nThu 9-5')),
  ).toEqual(['same', 'same', 'new']);
  await phone.do(undoLast());
  expect(hours()).toEqual(['12 9-17', '13 9-17']);
});

test('an overlapping shift is left out unless the person chooses to replace', async () => {
  await phone.save();
  const preview = await importText(phone, 'Tue 10-6');
  expect([outcomes(preview), preview.replaceable, hours()]).toEqual([
    ['overlap'],
    true,
    ['12 9-17'],
  ]);
  await importText(phone, 'Tue 10-6', { replace: true });
  expect(hours()).toEqual(['12 10-18']);
});

test('two pasted shifts that overlap each other are not both saved', async () => {
  expect(
    outcomes(
      await importText(phone, 'Tue 9-5\nTue 16:00-20:00', { replace: true }),
    ),
  ).toEqual(['new', 'overlap']);
});

test('a shift with a template’s hours gets its breaks, unless they are declined', async () => {
  const template = aTemplate({ breaks: [{ at: '12:30' }] });
  await phone.do(saveTemplate(template, false));
  await importText(phone, 'Tue 9-5');
  await importText(phone, 'Wed 9-5', { declined: [template.id] });
  expect(phone.upcoming().map(({ breaks }) => breaks.length)).toEqual([1, 0]);
});

test('importing a calendar again moves, swaps and cancels its shifts, and keeps breaks added here', async () => {
  await importCalendar(
    phone,
    calendar(
      event('a', 13, '0900', '1700'),
      event('b', 14, '1000', '1800'),
      event('c', 15, '0900', '1700'),
    ),
  );
  await phone.do(
    saveShift({
      ...phone.upcoming()[0],
      ...aPlan({ breaks: [{ at: '12:00' }] }),
    }),
  );
  await importCalendar(
    phone,
    calendar(
      event('a', 14, '0800', '1600'),
      event('b', 13, '1000', '1800'),
      event('c', 15, '0900', '1700', 'STATUS:CANCELLED\n'),
    ),
  );
  expect(hours()).toEqual(['13 10-18', '14 8-16']);
  expect(phone.upcoming()[1].breaks).toHaveLength(1);
  expect(phone.stored()).toHaveLength(3);
});

test('a shift that can’t move still holds its old place against the rest of the import', async () => {
  await importCalendar(phone, calendar(event('a', 13, '0900', '1700')));
  await phone.save({ date: '2027-01-14' });
  await importCalendar(
    phone,
    calendar(event('b', 13, '1000', '1800'), event('a', 14, '1000', '1800')),
  );
  expect(hours()).toEqual(['13 9-17', '14 9-17']);
});

test('an import that can’t be written changes nothing', async () => {
  await phone.save();
  const before = new Map(phone.disk.data);
  phone.disk.capacity = phone.disk.used() + 800;
  await expect(
    importText(phone, 'Tue 9-5, lunch 12:00 30m\nWed 9-5\nThu 9-5\nFri 9-5'),
  ).rejects.toThrow('nothing was changed');
  expect(phone.disk.data).toEqual(before);
  expect([hours(), phone.alerts()]).toEqual([['12 9-17'], []]);
});

test('export then import gives the same shifts, on this device and on another', async () => {
  const { id } = await phone.save({
    start: '07:00',
    name: 'A, b; c',
    breaks: [{ percent: 25 }, { at: '13:00', paid: false }],
  });
  await phone.do(adjustShift(id, { type: 'skip', breakId: 'b1' }));
  await phone.do(adjustShift(id, { type: 'stay-later' }));
  await phone.save({ date: '2027-10-30', start: '22:00', finish: '06:00' });
  await phone.do(exportCalendar());

  expect(outcomes(await importCalendar(phone, phone.shared))).toEqual([
    'same',
    'same',
  ]);
  const other = await world.device({ pro: true });
  await importCalendar(other, phone.shared);
  const content = (device) =>
    device
      .stored()
      .map((shift) => ({ ...shift, createdAt: 0, updatedAt: 0, deviceId: '' }));
  expect(content(other)).toEqual(content(phone));
  expect(totalsOf(other.today().focus)).toMatchObject({
    worked: 615,
    missedBreaks: 1,
  });
});

test('replacing with a changed rota keeps the breaks, and frees the days that are now off', async () => {
  await importText(
    phone,
    'Tue 9-5, lunch 12:00 30m\nWed 9-5\nThu 9-5\nFri 9-5',
  );
  await importText(phone, 'Tue 9-6\nWed off\nThu 6pm-11pm', { replace: true });
  expect(hours()).toEqual(['12 9-18', '14 18-23', '15 9-17']);
  expect(phone.alerts()[0]).toBe('12:00 start');
});
