import { DateTime } from 'luxon';

export const LONDON = 'Europe/London';
export const GB = { tag: 'en-GB', hour12: false, firstWeekday: 1 };
export const US = { tag: 'en-US', hour12: true, firstWeekday: 7 };

/** "09:30" as minutes past midnight. */
export const hm = (text) =>
  Number(text.slice(0, -3)) * 60 + Number(text.slice(-2));

/** "2027-01-12 09:30" as an instant. */
export const at = (text, zone = LONDON) =>
  DateTime.fromISO(text.replace(' ', 'T'), { zone }).toMillis();

export const momentAt = (text, zone = LONDON) => ({
  now: at(text, zone),
  zone,
});

/** An instant as "09:30", with seconds if it has any. */
export const clockOf = (instant, zone = LONDON) =>
  DateTime.fromMillis(instant, { zone })
    .toFormat('HH:mm:ss')
    .replace(/:00$/, '');

let count = 0;
export const nextId = () => `id-${++count}`;

/** Hours and breaks from `{start, finish, breaks: [{at or percent, length, paid}]}`. */
export const aPlan = ({ start = '09:00', finish = '17:00', breaks = [] }) => ({
  startMinutes: hm(start),
  endMinutes: hm(finish),
  breaks: breaks.map(({ at: time, percent, length = 30, ...rest }, order) => ({
    id: `b${order}`,
    type: 'meal',
    ...(time
      ? { positionMode: 'fixed', fixedMinutes: hm(time) }
      : { positionMode: 'percent', percent }),
    lengthMinutes: length,
    paid: true,
    order,
    ...rest,
  })),
});

export const aShift = ({ start, finish, breaks, ...rest } = {}) => ({
  kind: 'shift',
  id: nextId(),
  updatedAt: 0,
  deviceId: 'none',
  createdAt: 0,
  date: '2027-01-12',
  zone: LONDON,
  status: 'planned',
  ...aPlan({ start, finish, breaks }),
  ...rest,
});

export const aTemplate = ({ start, finish, breaks, ...rest } = {}) => ({
  kind: 'template',
  id: nextId(),
  updatedAt: 0,
  deviceId: 'none',
  name: 'Days',
  weekdays: [1, 2, 3, 4, 5],
  ...aPlan({ start, finish, breaks }),
  ...rest,
});
