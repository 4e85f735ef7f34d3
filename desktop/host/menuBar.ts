import { MINUTES_PER_DAY, type Instant } from '@/domain/calendar';
import { BREAK_COMMANDS, type Command } from '@/domain/commands';
import { formatDay, formatInstant, formatSpan } from '@/domain/format';
import { POSTPONE_STEP } from '@/domain/shift/adjust';
import { breakChoicesAt } from '@/domain/shift/choices';
import { describeHours } from '@/domain/shift/describe';
import {
  focusAt,
  nextEventName,
  phaseAt,
  shortCountdown,
} from '@/domain/shift/phase';
import { planLength } from '@/domain/shift/plan';
import { suggestedTemplates } from '@/domain/shift/suggestions';
import { statusAt, type Timeline } from '@/domain/shift/timeline';
import { instantOf, todayAt } from '@/domain/zones';
import type { View } from '../bridge/view';

export interface Choice {
  label: string;
  command: Command;
}

function summaryOf(timeline: Timeline, { zone, locale }: View, now: Instant) {
  const phase = phaseAt(timeline, now);
  switch (phase.kind) {
    case 'finished':
      return nextEventName(phase);
    case 'before': {
      const today = todayAt({ now, zone });
      return `${formatDay(timeline.shift.date, today, locale)}, ${formatSpan(timeline, zone, locale)}`;
    }
    default:
      return `${nextEventName(phase)} at ${formatInstant(phase.until, zone, locale)}`;
  }
}

function shiftChoices(timeline: Timeline, now: Instant): Choice[] {
  if (statusAt(timeline, now) !== 'active') return [];
  const shiftId = timeline.shift.id;
  const fitting = breakChoicesAt(timeline, now);
  return [
    ...BREAK_COMMANDS.flatMap(({ type, title }) =>
      fitting
        .filter((choice) => choice.type === type)
        .map(({ breakId }) => ({
          label: title,
          command: { type, shiftId, breakId },
        })),
    ),
    { label: 'End shift', command: { type: 'end-shift', shiftId } },
  ];
}

/** What the menu bar says and offers at `now`, and when any of that next changes. */
export function menuBarAt(view: View, now: Instant) {
  const { timelines, templates, zone, locale } = view;
  const moment = { now, zone };
  const focus = focusAt(timelines, moment);
  const countdown = shortCountdown(timelines, moment);
  const suggested = suggestedTemplates(templates, timelines, moment);
  const todayAtMinute = (minutes: number) =>
    instantOf(todayAt(moment), minutes, zone);

  const changes = [
    countdown?.changesAt ?? Infinity,
    todayAtMinute(MINUTES_PER_DAY),
    ...suggested.map((t) => todayAtMinute(t.startMinutes + planLength(t))),
    ...(focus?.breaks.map(({ start }) => start + POSTPONE_STEP) ?? []),
  ];

  return {
    countdown: countdown?.text,
    summary: focus ? summaryOf(focus, view, now) : 'No shift planned',
    choices: [
      ...(focus ? shiftChoices(focus, now) : []),
      ...suggested.map((template): Choice => ({
        label: `Start ${template.name}, ${describeHours(template, locale)}`,
        command: { type: 'use-template', templateId: template.id },
      })),
    ],
    changesAt: Math.min(...changes.filter((at) => at > now)),
  };
}
