import { HOUR, type Instant } from '../calendar';
import { formatInstant, type Locale } from '../format';
import type { Tone } from '../palette';
import type { Break } from '../records/schema';
import { nextEventName, phaseAt } from '../shift/phase';
import { BREAK_NAMES } from '../shift/plan';
import type { Timeline } from '../shift/timeline';
import type { Agenda, Span } from './agenda';

/** How long before a shift the Live Activity and Android's countdown appear. */
export const NEAR = HOUR;

/** What a glance says during one phase. No key is ever empty: iOS can't store one. */
export interface Face {
  /** The next event, for choosing its icon. */
  event: Break['type'] | 'start' | 'back' | 'finish' | 'done' | 'none';
  tone: Tone;
  /** What is happening: "Working". */
  status: string;
  /** The next event, in Today's words. */
  label: string;
  /** "at 12:00". */
  detail: string;
  /** All of it in one short line. */
  line: string;
  /** What the system counts down and fills by itself. */
  timer?: Span;
  /** A clock time that stands where the timer would. */
  clock?: string;
}

const idle = (label: string, detail: string): Face => ({
  event: 'none',
  tone: 'neutral',
  status: 'Kettletime',
  label,
  detail,
  line: label,
});

export const NO_SHIFT = idle('No shift planned', 'Tap to plan one');
export const OUT_OF_ENTRIES = idle('Open Kettletime', 'to see what is next');

interface FaceInputs {
  timeline: Timeline;
  agenda: Agenda;
  now: Instant;
  locale: Locale;
  /** How long before the shift its countdown begins. */
  lead: number;
}

export function faceOf(inputs: FaceInputs): Face {
  const { timeline, agenda, now, locale, lead } = inputs;
  const phase = phaseAt(timeline, now);
  const label = nextEventName(phase);
  const end = phase.kind === 'finished' ? timeline.end : phase.until;
  const clock = formatInstant(end, timeline.zone, locale);
  const line = `${label} at ${clock}`;
  const still = { label, clock, detail: agenda.date, line };
  const countingFrom = (start: Instant) => ({
    label,
    detail: `at ${clock}`,
    line,
    timer: { start, end },
  });

  switch (phase.kind) {
    case 'before':
      return {
        event: 'start',
        tone: 'accent',
        status: 'Next shift',
        ...(now < end - lead
          ? { ...still, line: `${label} ${agenda.date}` }
          : countingFrom(end - lead)),
      };
    case 'working':
      return {
        event: phase.next?.type ?? 'finish',
        tone: 'accent',
        status: 'Working',
        ...countingFrom(phase.since),
      };
    case 'break':
      return {
        event: 'back',
        tone: phase.current.type,
        status: BREAK_NAMES[phase.current.type],
        ...countingFrom(phase.since),
      };
    case 'finished':
      return { event: 'done', tone: 'neutral', status: 'Off shift', ...still };
  }
}
