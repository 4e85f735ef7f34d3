import ICAL from 'ical.js';
import { Refusal } from '../../refusal';
import { MAX_FILE_BYTES } from '../reading';
import { quoted } from '../rota/findings';

export type Component = InstanceType<typeof ICAL.Component>;

// ical.js would drop the offset, which the format forbids, and so move the hour.
const TIME_WITH_OFFSET =
  /^(DTSTART|DTEND|RDATE|EXDATE|RECURRENCE-ID)\b.*T\d{6}[+-]\d/i;

export const textIn = (component: Component, name: string) =>
  String(component.getFirstProperty(name)?.toJSON()[3] ?? '').trim();

const damaged = (line?: string) =>
  new Refusal(
    `This calendar file is damaged${line ? ` at ${quoted(line)}` : ''}. Export it again.`,
  );

function isDamaged(line: string) {
  try {
    if (!/^(BEGIN|END):/i.test(line)) ICAL.Property.fromString(line);
    return false;
  } catch {
    return true;
  }
}

/** The calendars in a file, which is nearly always one. */
export function calendarsIn(text: string): Component[] {
  if (text.length > MAX_FILE_BYTES) {
    throw new Refusal(
      `This file is over ${MAX_FILE_BYTES / 1e6} MB, the most that one import can take. Export a shorter period.`,
    );
  }
  const lines = text
    .replace(/(\r\n?|\n)[ \t]/g, '')
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter(Boolean);
  const count = (pattern: RegExp) =>
    lines.filter((line) => pattern.test(line)).length;
  if (!/^BEGIN:VCALENDAR$/i.test(lines[0] ?? '')) {
    throw new Refusal(
      lines.length > 0
        ? 'This isn’t a calendar file. Choose an .ics file exported from a calendar app.'
        : 'This file is empty. Export the calendar again.',
    );
  }
  if (count(/^BEGIN:VCALENDAR$/i) > count(/^END:VCALENDAR$/i)) {
    throw new Refusal(
      'This calendar file is cut short. Export or download it again.',
    );
  }
  const withOffset = lines.find((line) => TIME_WITH_OFFSET.test(line));
  if (withOffset) throw damaged(withOffset);

  let calendars: Component[];
  try {
    const parsed = ICAL.parse(lines.join('\n'));
    const roots: unknown[][] =
      typeof parsed[0] === 'string' ? [parsed] : parsed;
    calendars = roots.map((root) => new ICAL.Component(root));
  } catch {
    throw damaged(lines.find(isDamaged));
  }
  // A misplaced BEGIN or END hides events inside one another.
  const events = calendars.flatMap((each) =>
    each.getAllSubcomponents('vevent'),
  );
  if (events.length !== count(/^BEGIN:VEVENT$/i)) throw damaged();
  return calendars;
}
