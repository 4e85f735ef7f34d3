import * as v from 'valibot';
import { addDays, MINUTE, type Instant } from './calendar';
import { countOf, formatInstant, type Locale } from './format';
import type { Settings } from './records/schema';
import { BREAK_NAMES } from './shift/plan';
import { isOpenAt, type TimedBreak, type Timeline } from './shift/timeline';
import { minutesOf } from './shift/totals';
import { DEFAULT_SOUNDS, findSound, type Sound } from './sounds';
import { todayAt, type Moment } from './zones';

/** iOS keeps 64, and does not say which. */
export const MAX_PENDING_ALERTS = 60;

export const AlertSchema = v.object({
  /** `shiftId:breakId:start`, `:warning` or `:end`; or `shiftId:reminder`. */
  id: v.string(),
  shiftId: v.string(),
  breakId: v.optional(v.string()),
  event: v.picklist(['start', 'warning', 'end', 'reminder']),
  at: v.number(),
  title: v.string(),
  body: v.string(),
});
export type Alert = v.InferOutput<typeof AlertSchema>;

/** An alert with the sound that this device plays for it. */
export interface PendingAlert extends Alert {
  sound: Sound;
  /** Built in; plays when `sound` can't. */
  fallback: Sound;
}

/** One saved version of a shift and its alerts, as another device pushes it. */
export const PushEventSchema = v.object({
  version: v.number(),
  alerts: v.array(AlertSchema),
});
export type PushEvent = v.InferOutput<typeof PushEventSchema>;

/** An alert found more than a minute late, after sleep, is dropped. */
export const isTooLate = (alert: Pick<Alert, 'at'>, now: Instant) =>
  now - alert.at > MINUTE;

/** Every start, warning and end alert of a shift, past ones too, in order. */
export function breakAlerts(
  timeline: Timeline,
  warningMinutes: number,
  locale: Locale,
): Alert[] {
  const shiftId = timeline.shift.id;
  const clock = (at: Instant) => formatInstant(at, timeline.zone, locale);
  const afterwards = (next?: TimedBreak) =>
    next
      ? `Next break at ${clock(next.start)}.`
      : `Your shift ends at ${clock(timeline.end)}.`;

  return timeline.breaks.flatMap((item, index) => {
    const alert = (
      event: Alert['event'],
      at: Instant,
      title: string,
      body: string,
    ): Alert => {
      const id = `${shiftId}:${item.id}:${event}`;
      return { id, shiftId, breakId: item.id, event, at, title, body };
    };
    const name = BREAK_NAMES[item.type];
    const back = `Back at ${clock(item.end)}.`;
    const length = countOf(minutesOf(item), 'minute');
    const left = `${countOf(warningMinutes, 'minute')} of your break left`;
    const warnAt = item.end - warningMinutes * MINUTE;
    const next = afterwards(timeline.breaks[index + 1]);
    return [
      alert('start', item.start, `${name} starts now`, `${length}. ${back}`),
      ...(warningMinutes > 0 && warnAt > item.start
        ? [alert('warning', warnAt, left, back)]
        : []),
      alert('end', item.end, `${name} is over`, next),
    ];
  });
}

const reminder = ({ shift, start }: Timeline): Alert => ({
  id: `${shift.id}:reminder`,
  shiftId: shift.id,
  event: 'reminder',
  at: start,
  title: shift.name ?? 'Kettletime',
  body: 'Your shift has started. Open Kettletime to set its break alerts.',
});

/** Break alerts cover shifts up to tomorrow's. Later ones get a reminder. */
export const isInAlertWindow = (timeline: Timeline, moment: Moment) =>
  timeline.shift.date <= addDays(todayAt(moment), 1);

export interface AlertInputs {
  /** The shifts that this device rings for. */
  timelines: Timeline[];
  /** By shift ID, pushed versions that are newer than this device's copy. */
  pushed: Record<string, PushEvent>;
  settings: Settings;
  importedSounds: Sound[];
  moment: Moment;
  locale: Locale;
}

/** The alerts that should be pending, and the shifts with every break alert among them. */
export function pendingAlerts(inputs: AlertInputs) {
  const { pushed, settings, importedSounds, moment, locale } = inputs;
  const open = inputs.timelines.filter(
    (timeline) => isOpenAt(timeline, moment.now) && !pushed[timeline.shift.id],
  );
  const near = open.filter((timeline) => isInAlertWindow(timeline, moment));
  const soonestFirst = (alerts: Alert[]) =>
    alerts.filter(({ at }) => at > moment.now).sort((a, b) => a.at - b.at);

  // Reminders take only the slots that break alerts leave.
  const wanted = [
    ...soonestFirst([
      ...near.flatMap((t) => breakAlerts(t, settings.warningMinutes, locale)),
      ...Object.values(pushed).flatMap(({ alerts }) => alerts),
    ]),
    ...soonestFirst(open.filter((t) => !near.includes(t)).map(reminder)),
  ];
  const leftOut = wanted.splice(MAX_PENDING_ALERTS);
  const chosen = {
    start: settings.soundStart,
    warning: settings.soundWarning,
    end: settings.soundEnd,
  };

  return {
    alerts: soonestFirst(wanted).map((alert): PendingAlert => {
      const event = alert.event === 'reminder' ? 'start' : alert.event;
      const sound = findSound(chosen[event], importedSounds, event);
      return { ...alert, sound, fallback: DEFAULT_SOUNDS[event] };
    }),
    covered: near
      .map(({ shift }) => shift)
      .filter(({ id }) => !leftOut.some((alert) => alert.shiftId === id)),
  };
}
