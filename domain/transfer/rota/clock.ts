/** A time as it was written, before morning or afternoon is settled. */
export interface Clock {
  /** Past midnight, up to 1440. NaN for a time that no clock shows. */
  minutes: number;
  /** An `open` time could be morning or afternoon. */
  style: '12-hour' | '24-hour' | 'open';
  /** Only an hour, such as `9`, which may be no time at all. */
  bare: boolean;
}

const MERIDIEM = String.raw`(?: ?[ap]\.?m\b\.?|[ap](?![a-z&]))`;
const DIGITS = String.raw`\d{1,2}(?::\d\d(?::\d\d(?:\.\d+)?)?|[.h]\d\d)|\d{3,4}`;

export const CLOCK = String.raw`(?:(?:12(?::00)? ?)?(?:noon|midday|midnight)|(?:${DIGITS})(?:${MERIDIEM}| ?(?:hrs?|h)\b)?|\d{1,2}(?:${MERIDIEM}|h\b| ?o'?clock)?)(?!\d|[:.]\d)`;
export const UNTIL = String.raw`(?:-|to|until|'?till?|through|thru)`;
export const RANGE = `(${CLOCK}) ?${UNTIL} ?(${CLOCK})(?![a-z])`;

export function readClock(written: string): Clock {
  const text = written.toLowerCase();
  if (/noon|mid/.test(text)) {
    const minutes = text.includes('night') ? 0 : 720;
    return { minutes, style: '12-hour', bare: false };
  }
  const [, hours = '', past] =
    /^(\d{1,2}?)[:.h]?(\d\d)(?!\d)/.exec(text) ?? /^(\d+)/.exec(text) ?? [];
  const hour = Number(hours);
  const minute = Number(past ?? 0);
  const half = /\d ?([ap])/.exec(text)?.[1];
  const bare = /^\d\d?$/.test(text);
  const minutes = hour * 60 + minute;
  if (minute > 59 || minutes > 1440 || (half === 'a' && hour > 12)) {
    return { minutes: NaN, style: '24-hour', bare };
  }
  if (half && hour <= 12) {
    const afternoon = half === 'p' ? 720 : 0;
    return { minutes: (minutes % 720) + afternoon, style: '12-hour', bare };
  }
  const settled = hour > 12 || /^(0|\d{4})|h/.test(text);
  return { minutes, style: settled ? '24-hour' : 'open', bare };
}
