import {
  addDays,
  monthsIn,
  wholeMonth,
  type DateRange,
} from '@/domain/calendar';
import { countOf } from '@/domain/format';
import type { Shift } from '@/domain/records/schema';
import { refOf, repeatDateOf } from '@/domain/records/versions';
import { Refusal } from '@/domain/refusal';
import { recordsToSave } from '@/domain/repeats/days';
import { timelineOf, type Timeline } from '@/domain/shift/timeline';
import type { ImportPreview } from '@/domain/transfer/preview';
import type { Reading } from '@/domain/transfer/reading';
import { todayAt } from '@/domain/zones';
import type { Thunk } from '..';
import type { Found } from '../selectors/importPreview';
import { selectLocale } from '../selectors/records';
import {
  around,
  oneDay,
  repeatedIn,
  selectRota,
  storedFrom,
} from '../selectors/shifts';
import { readClock } from './clock';
import { commitAllOrNone } from './commit';
import { pickText } from './files';
import { askForAlerts } from './permission';

/** A repeat has no end, so an exported calendar holds this much of it. */
const EXPORTED_REPEAT_DAYS = 365;

const withMonths =
  (reading: Reading): Thunk<Promise<Found>> =>
  async (_dispatch, _getState, { ledger }) => {
    const ids = [
      ...reading.shifts.flatMap((s) => s.id ?? []),
      ...reading.withdrawn,
    ];
    const dates = new Set([
      ...reading.shifts.map(({ date }) => date),
      ...(reading.daysOff ?? []),
      ...ids
        .map((id) => ({ kind: 'shift', id }))
        .flatMap((s) => ledger.entry(refOf(s))?.date ?? repeatDateOf(s) ?? []),
    ]);
    const months = [
      ...new Set([...dates].flatMap((date) => monthsIn(around(oneDay(date))))),
    ];
    await ledger.loadShelves(months);
    return {
      reading,
      months: months.map((month) => wholeMonth(`${month}-01`)),
    };
  };

export const readPastedRota =
  (text: string): Thunk<Promise<Found>> =>
  async (dispatch, getState) => {
    const { readRota } = await import('@/domain/transfer/tables');
    const today = todayAt(dispatch(readClock()));
    return dispatch(
      withMonths(readRota(text, today, selectLocale(getState()))),
    );
  };

export const pickCalendar =
  (): Thunk<Promise<(Found & { name: string }) | undefined>> =>
  async (dispatch) => {
    const file = await dispatch(pickText());
    if (!file) return undefined;
    const { readCalendar } = await import('@/domain/transfer/ics');
    const reading = readCalendar(file.text, dispatch(readClock()));
    return { name: file.name, ...(await dispatch(withMonths(reading))) };
  };

export const confirmImport =
  ({ rows, cancelled }: ImportPreview): Thunk<Promise<void>> =>
  async (dispatch, _getState, { services: { device } }) => {
    const having = (outcome: string) =>
      rows.filter((row) => row.outcome === outcome).map(({ shift }) => shift);
    const changes = {
      added: having('new'),
      updated: having('update'),
      cancelled: cancelled.map(({ shift }): Shift => ({
        ...shift,
        status: 'cancelled',
      })),
    };
    const records = Object.values(changes)
      .flat()
      .flatMap((shift) => recordsToSave(shift, device.now()));
    if (records.length === 0) return;
    const summary = Object.entries(changes)
      .filter(([, shifts]) => shifts.length > 0)
      .map(([verb, shifts]) => `${countOf(shifts.length, 'shift')} ${verb}`);
    dispatch(askForAlerts());
    await dispatch(commitAllOrNone(records, `${summary.join(', ')}.`));
  };

export const exportCalendar =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { ledger, services }) => {
    const { writeCalendar } = await import('@/domain/transfer/ics');
    await ledger.loadShelves(ledger.shelves());
    const moment = dispatch(readClock());
    const rota = selectRota(getState());
    const to = addDays(todayAt(moment), EXPORTED_REPEAT_DAYS);
    const timelines = [
      ...storedFrom(rota, ''),
      ...repeatedIn(rota, { from: '', to }),
    ]
      .filter(({ status }) => status !== 'cancelled')
      .map((shift) => timelineOf(shift, moment))
      .sort((a, b) => a.start - b.start);
    if (timelines.length === 0)
      throw new Refusal('There are no shifts to export.');
    const text = writeCalendar(timelines, moment.now);
    await services.files.share('kettletime-shifts.ics', 'text/calendar', text);
  };

export const exportHours =
  (timelines: Timeline[], { from, to }: DateRange): Thunk<Promise<void>> =>
  async (_dispatch, _getState, { services: { files } }) => {
    const { hoursCsv } = await import('@/domain/transfer/tables');
    const name = `kettletime-hours-${from}-to-${to}.csv`;
    await files.share(name, 'text/csv', hoursCsv(timelines));
  };
