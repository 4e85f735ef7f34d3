import { hoursOf, paste, problemsOf, understood } from './rotaSupport';

const DAY = '08:00-20:00';
const NIGHT = '20:00-08:00';

test.each([
  ['Nights next week:\nMon 7.30-7.30', ['19:30-07:30']],
  ['Nights\nMon 8-8\nTue off\nThanks\nWed 8-8', [NIGHT, NIGHT]],
  ['You’re on nights next week\nMon 8-8', [NIGHT]],
  ['Night shifts from Mon 18 Jan:\nTue 8-8', [NIGHT]],
  ['Rota 18 Jan - 24 Jan\nNights\nMon 8-8', [NIGHT]],
  ['Nights\nDay,Start,End\nMon,8,8', [NIGHT]],
  ['Nights: Mon 8-8, Tue 8-8', [NIGHT, NIGHT]],
  ['Nights\nMon 8-8\nDays\nThu 8-8', [NIGHT, DAY]],
  ['N\nMon 8-8\nLD\nThu 8-8', [NIGHT, DAY]],
  ['Nights this week\nMon 8-8\nNext week\nThu 8-8', [NIGHT, DAY]],
  ['Nights\nw/c 11 Jan\nMon 8-8\nw/c 18 Jan\nMon 8-8', [NIGHT, NIGHT]],
  [
    'Nights\nMon 08:00-20:00\nTue 8-8pm\nWed LD 8-8\nThu 8-8 study day',
    [DAY, DAY, DAY, DAY],
  ],
  ['Earlies\nMon 5-1\nEvenings\nTue 6-11', ['05:00-13:00', '18:00-23:00']],
  ['Earlies\nMon 7-11, 4-8', ['07:00-11:00', '16:00-20:00']],
  ['Thanks for last night!\nMon 8-8', [DAY]],
  ['Evening all\nMon 8-8', [DAY]],
  ['Morning!\nMon 4-12', ['16:00-00:00']],
])('a heading settles the bare hours below it: %j', (text, hours) => {
  expect(understood(text).map(hoursOf)).toEqual(hours);
});

test.each([
  ['Mon LD 7.30-7.30\nTue N 7.30-7.30', ['07:30-19:30', '19:30-07:30']],
  [
    'Mon 8-8 (N)\nTue ND 8-8 Ward 7\nN Wed 8-8\nLD Fri 8-8',
    [NIGHT, NIGHT, NIGHT, DAY],
  ],
  ['Mon\tTue\nLD 8-8\tn 8-8', [DAY, NIGHT]],
  [',Mon,Tue\nDays,8-8,\nNights,,8-8 ICU', [DAY, NIGHT]],
  ['Day,Ward,Shift,Start,End\nMon,ICU,LD,8,8\nTue,ICU,N,8,8', [DAY, NIGHT]],
  ['Mon\nNight\n8-8\nWed\n8-8', [NIGHT, DAY]],
  ['Mon E 3-11', ['15:00-23:00']],
])('a code or a label settles its own hours: %j', (text, hours) => {
  expect(understood(text).map(hoursOf)).toEqual(hours);
});

test.each([
  'Nights\nMon 2-10',
  'Nights\nMon 10:00-06:00',
  'Days and nights\nMon 8-8',
  'No nights next week\nMon 8-8',
  'Nights Mon 20-8, Tue 8-8',
  'N Wed 8-8\nFri 8-8',
  'Nights\nNo long days\nFri 8-8',
  'Mon 8-8 N Wing',
  'Day,Start,End,Overtime\nMon,8,8,N',
])('%j may or may not be a night, and says so', (text) => {
  expect(problemsOf(paste(text))).toEqual([expect.stringMatching(/two ways/)]);
});
