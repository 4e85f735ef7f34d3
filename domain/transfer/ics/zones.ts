import { WINDOWS_TO_IANA_MAP } from 'windows-iana';
import { DAY, HOUR, MINUTE, wrap } from '../../calendar';
import { instantOf, isZone } from '../../zones';
import { quoted, Unreadable } from '../rota/findings';
import { textIn, type Component } from './file';
import { rulesIn, startsAfter, type Meter } from './rule';
import { dateOf, stampsIn, UTC, type Zone } from './stamps';

export const LAST_DAY = Date.UTC(2199, 11, 29);

const WINDOWS_ZONES = new Map<string, string>(
  WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === '001').map(
    ({ windowsName, iana }) => [windowsName.toLowerCase(), iana[0]],
  ),
);
// The library's cities for these two have since moved to other offsets.
WINDOWS_ZONES.set('mountain standard time (mexico)', 'America/Mazatlan');
WINDOWS_ZONES.set('central asia standard time', 'Asia/Bishkek');

const ianaZone = (name?: string): Zone | undefined =>
  name && isZone(name)
    ? (wall) => instantOf(dateOf(wall), wrap(wall, DAY) / MINUTE, name)
    : undefined;

function offsetIn(observance: Component, name: string) {
  const [, sign, hours, minutes] =
    /^([+-])(\d\d):(\d\d)/.exec(textIn(observance, name)) ?? [];
  if (!sign) throw new Unreadable('Its time zone is damaged.');
  return (
    (sign === '-' ? -1 : 1) * (Number(hours) * HOUR + Number(minutes) * MINUTE)
  );
}

function changesIn(observance: Component, meter: Meter) {
  const from = offsetIn(observance, 'tzoffsetfrom');
  const to = offsetIn(observance, 'tzoffsetto');
  const start = stampsIn(observance, 'dtstart')[0]?.wall ?? 0;
  const repeats = rulesIn(observance).flatMap(({ recur, until, count }) => {
    const limit = Math.min(until ? until.wall + DAY : Infinity, LAST_DAY);
    // Outlook starts its rules in 1601.
    const first =
      count || start > 0 || recur.interval > 1 || !recur.parts.BYDAY
        ? start
        : wrap(start, DAY);
    return [...startsAfter(recur, first, limit, meter)].slice(
      0,
      count && count - 1,
    );
  });
  const listed = stampsIn(observance, 'rdate').map(({ wall }) => wall);
  // A skipped time keeps the old offset, which moves it forward by the gap.
  return [start, ...listed, ...repeats].map((wall) => ({
    since: wall + Math.max(0, to - from),
    from,
    to,
  }));
}

/** A zone from the file's own rules, with this app's reading of a clock change. */
function definedZone(
  definition: Component | undefined,
  meter: Meter,
): Zone | undefined {
  const changes = (definition?.getAllSubcomponents() ?? [])
    .flatMap((observance) => changesIn(observance, meter))
    .sort((a, b) => b.since - a.since);
  const earliest = changes.at(-1);
  if (!earliest || changes.length > 5000) return undefined;
  return (wall) =>
    wall - (changes.find(({ since }) => since <= wall)?.to ?? earliest.from);
}

/** Looks up the zones that a file names. No name means the device's zone. */
export function zoneFinder(
  calendars: Component[],
  deviceZone: string,
  meter: Meter,
) {
  const definitions = new Map(
    calendars
      .flatMap((calendar) => calendar.getAllSubcomponents('vtimezone'))
      .map((definition) => [textIn(definition, 'tzid'), definition]),
  );
  const zones = new Map<string, Zone | undefined>([
    ['', ianaZone(deviceZone)],
    [UTC, (wall) => wall],
  ]);

  const lookUp = (name: string) =>
    ianaZone(
      name.includes('/') ? name : WINDOWS_ZONES.get(name.toLowerCase()),
    ) ??
    definedZone(definitions.get(name), meter) ??
    // Some apps put their own name first, as in /mozilla.org/20050126_1/Europe/London.
    ianaZone(
      /^\/(?:[^/]*\/){0,2}?([A-Z][a-z]+\/[\w/+-]+)$/.exec(
        name.replace('/Tzfile', ''),
      )?.[1],
    ) ??
    // Initials are not enough: the system takes BST for Bangladesh.
    ianaZone(/^(?!GMT|UTC|[CEW]ET)[A-Z]{3}$/i.test(name) ? undefined : name);

  return (tzid = ''): Zone => {
    const name = tzid.trim();
    if (!zones.has(name)) {
      // Set first, so that a damaged definition is worked through only once.
      zones.set(name, undefined);
      zones.set(name, lookUp(name));
    }
    const zone = zones.get(name);
    if (!zone)
      throw new Unreadable(`Its time zone, ${quoted(name)}, isn’t known.`);
    return zone;
  };
}
