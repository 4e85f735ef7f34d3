import * as fc from 'fast-check';
import { accountOf, correctShift } from '@/domain/shift/correction';
import {
  alreadyStartedOn,
  reviseShift,
  suggestBreak,
} from '@/domain/shift/editing';
import { planProblems } from '@/domain/shift/plan';
import { timelineIn } from '@/domain/shift/timeline';
import { totalsOf } from '@/domain/shift/totals';
import {
  aPlan,
  aShift,
  clockOf,
  GB,
  hm,
  LONDON,
  momentAt,
} from '../support/builders';

const times = (shift) => {
  const { breaks, end } = timelineIn(shift, LONDON);
  return [...breaks.map(({ start }) => clockOf(start)), clockOf(end)];
};

test('a new break lands in a free slot', () => {
  fc.assert(
    fc.property(
      fc.nat(1439),
      fc.integer({ min: 180, max: 1439 }),
      (startMinutes, length) => {
        const plan = {
          startMinutes,
          endMinutes: (startMinutes + length) % 1440,
          breaks: [],
        };
        for (let count = 0; count < 6; count++)
          plan.breaks.push(suggestBreak(plan, `b${count}`));
        expect(planProblems(plan)).toEqual([]);
      },
    ),
    { seed: 1 },
  );
});

test('22:00–06:00 is offered yesterday only while it would be under way', () => {
  const offer = (time) =>
    alreadyStartedOn(
      '2027-01-12',
      aPlan({ start: '22:00', finish: '06:00' }),
      momentAt(`2027-01-12 ${time}`),
    );
  expect(['00:30', '06:00'].map(offer)).toEqual(['2027-01-11', undefined]);
});

describe('a shift whose lunch was taken at 12:10, and that was ended at 15:00', () => {
  const shift = aShift({
    status: 'completed',
    finishSec: 21_600,
    breaks: [{ at: '12:00', paid: false, actual: { startSec: 11_400 } }],
  });
  const edit = (change) =>
    times(
      reviseShift(shift, { ...shift, ...change }, momentAt('2027-01-12 15:30')),
    );

  test('keeps those clock times when its start is corrected', () => {
    expect(edit({ startMinutes: hm('09:15') })).toEqual(['12:10', '15:00']);
  });

  test('keeps when the break was taken when its length is edited', () => {
    expect(edit(aPlan({ breaks: [{ at: '12:00', length: 35 }] }))).toEqual([
      '12:10',
      '15:00',
    ]);
  });

  test('follows an edit of the very break or finish', () => {
    expect(edit(aPlan({ finish: '16:00', breaks: [{ at: '13:00' }] }))).toEqual(
      ['13:00', '16:00'],
    );
  });

  test('is as planned when moved to a day to come', () => {
    expect(edit({ date: '2027-01-13' })).toEqual(['12:00', '17:00']);
  });

  const timeline = timelineIn(shift, LONDON);
  const correct = (finish, lunch) =>
    correctShift(
      timeline,
      {
        finishMinutes: hm(finish),
        breaks: [{ ...accountOf(timeline).breaks[0], ...lunch }],
      },
      GB,
    );

  test('can be corrected, and keeps its plan', () => {
    const corrected = correct('18:00', { taken: false });
    expect(totalsOf(timelineIn(corrected, LONDON))).toMatchObject({
      worked: 540,
      missedBreaks: 1,
    });
    expect(corrected).toMatchObject({
      endMinutes: 1020,
      breaks: [{ fixedMinutes: 720 }],
    });
    expect(correct('15:00', {})).toEqual(shift);
  });

  test('refuses a correction that leaves a break outside it', () => {
    expect(() => correct('12:20', {})).toThrow(
      'The break at 12:10 falls outside the shift',
    );
    expect(() => correct('15:00', { startMinutes: hm('08:00') })).toThrow(
      'outside',
    );
    expect(() => correct('09:00', {})).toThrow('Finish must differ from start');
  });
});

test('a correction can’t make two breaks overlap', () => {
  const timeline = timelineIn(
    aShift({ breaks: [{ at: '11:00' }, { at: '14:00' }] }),
    LONDON,
  );
  const account = accountOf(timeline);
  account.breaks[1].startMinutes = hm('11:29');
  expect(() => correctShift(timeline, account, GB)).toThrow('overlap');
});
