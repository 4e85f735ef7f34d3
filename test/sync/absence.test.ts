import { DAY } from '@/domain/calendar';
import { changeSettings } from '@/store/actions/settings';
import { deleteShift, saveShift } from '@/store/actions/shifts';
import { answerAbsence } from '@/store/sync/answer';
import { createMemoryCloud } from '../support/cloud';
import { createWorld } from '../support/world';

const dates = (device) =>
  device
    .stored()
    .map(({ date }) => date)
    .sort();
const question = (device) => device.state().status.sync.question;

let world, a, b, doomed;
beforeEach(async () => {
  world = createWorld();
  a = await world.device({ synced: true });
  b = await world.device({ synced: true, platform: 'tablet' });
  await a.do(changeSettings({ warningMinutes: 2 }));
  await a.save({ date: '2027-06-01' });
  doomed = await a.save({ date: '2027-06-02' });
});

async function returnAfter45Days() {
  await world.jumpTo(world.now + 45 * DAY);
  b.link.offline = false;
  await b.start();
}

describe('A deletes a shift, and B returns 45 days later with it edited and a new one', () => {
  beforeEach(async () => {
    b.link.offline = true;
    await b.do(saveShift({ ...doomed, startMinutes: 600 }));
    await b.save({ date: '2027-06-03' });
    await a.do(deleteShift(doomed));
    await returnAfter45Days();
  });

  test('it does not come back on A; B keeps it, asks, and syncs the rest', () => {
    expect(dates(a)).toEqual(['2027-06-01', '2027-06-03']);
    expect(dates(b)).toHaveLength(3);
    expect(question(b)).toEqual({ count: 1, otherAccount: false });
  });

  test.each([
    ['remove', 2],
    ['keep', 3],
  ])(
    'the answer "%s" settles it on both, and is not asked again',
    async (choice, count) => {
      await b.do(answerAbsence(choice));
      await b.start();
      expect(a.stored()).toHaveLength(count);
      expect(b.stored()).toEqual(a.stored());
      expect(b.state().status.sync).toMatchObject({
        question: undefined,
        waiting: 0,
      });
    },
  );
});

test('a deleted shift does not come back from a device that died before its upload was confirmed', async () => {
  const { push } = b.link;
  b.link.push = async (records) => {
    b.kill();
    await push(records);
  };
  await b.save({ date: '2027-06-03' });
  b.link.push = push;
  await a.do(deleteShift(a.stored()[2]));
  await returnAfter45Days();
  expect(dates(a)).toEqual(['2027-06-01', '2027-06-02']);
  expect(question(b).count).toBe(1);
});

describe('signing in to another iCloud account', () => {
  let other, stranger, written;
  beforeEach(async () => {
    other = createMemoryCloud();
    stranger = await world.device({
      link: other.connect(),
      platform: 'tablet',
    });
    await stranger.do(changeSettings({ viewMode: 'list' }));
    await stranger.save({ date: '2027-07-01' });
    written = other.writes.length;
    a.link = other.connect();
    await a.start();
    await a.save({ breaks: [{ at: '12:00' }] });
    await a.start();
  });

  test('uploads nothing unasked, and loses nothing', () => {
    expect(other.writes).toHaveLength(written);
    expect(question(a)).toEqual({ count: 2, otherAccount: true });
    expect(dates(a)).toEqual(['2027-01-12', '2027-06-01', '2027-06-02']);
    expect(a.alerts()).toContain('12:00 start');
  });

  test.each([
    ['keep', ['2027-01-12', '2027-06-01', '2027-06-02', '2027-07-01']],
    ['remove', ['2027-01-12', '2027-07-01']],
  ])(
    'the answer "%s" starts sync there, and leaves the old account alone',
    async (choice, expected) => {
      await a.do(answerAbsence(choice));
      expect([dates(a), dates(stranger), question(a)]).toEqual([
        expected,
        expected,
        undefined,
      ]);
      await b.foreground();
      expect(dates(b)).toEqual(['2027-06-01', '2027-06-02']);
    },
  );

  test.each(['keep', 'remove'])(
    'the answer "%s" leaves that account’s settings as they are',
    async (choice) => {
      world.now += 1000;
      await a.do(changeSettings({ autoClear: '1d' }));
      const settings = stranger.stored('settings');
      await a.do(answerAbsence(choice));
      expect([a, stranger].map((device) => device.stored('settings'))).toEqual([
        settings,
        settings,
      ]);
    },
  );

  test('an edit made there reaches the old account on signing back in', async () => {
    await a.do(answerAbsence('keep'));
    await a.do(saveShift({ ...doomed, date: '2027-06-09' }, doomed));
    a.link = world.cloud.connect();
    await a.start();
    expect(dates(b)).toContain('2027-06-09');
  });

  test('signing back in ends the question', async () => {
    a.link = world.cloud.connect();
    await a.start();
    expect([question(a), dates(b)]).toEqual([undefined, dates(a)]);
  });
});
