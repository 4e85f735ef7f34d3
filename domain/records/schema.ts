import * as v from 'valibot';
import { isIsoDate } from '../calendar';
import { DEFAULT_SOUNDS } from '../sounds';
import { isZone } from '../zones';

export const MAX_BREAK_MINUTES = 240;
export const MAX_BREAKS = 20;
export const MAX_NAME_LENGTH = 40;
export const MAX_CYCLE_DAYS = 84;
export const WARNING_CHOICES = [0, 1, 2, 5, 10] as const;
const TWO_DAYS_SEC = 2 * 24 * 3600;

const whole = (min: number, max: number) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

/** Safe in a storage key and in a file name. */
const token = v.pipe(v.string(), v.regex(/^[\w-]{1,80}$/));
const instant = whole(-1e14, 1e14);
const isoDate = v.pipe(v.string(), v.check(isIsoDate));
const zone = v.pipe(v.string(), v.check(isZone));
const clockMinutes = whole(0, 1439);
const name = v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_NAME_LENGTH));

// Every object is loose, so that a newer release's fields pass through.
const BreakSchema = v.pipe(
  v.looseObject({
    id: token,
    type: v.picklist(['comfort', 'meal']),
    positionMode: v.picklist(['fixed', 'percent']),
    fixedMinutes: v.optional(clockMinutes),
    percent: v.optional(v.pipe(v.number(), v.minValue(0), v.maxValue(100))),
    lengthMinutes: whole(1, MAX_BREAK_MINUTES),
    paid: v.boolean(),
    order: whole(0, 1000),
    /** What really happened, where it differs from the plan. */
    actual: v.optional(
      v.looseObject({
        /** Seconds from the shift's start. */
        startSec: v.optional(whole(0, TWO_DAYS_SEC)),
        lengthSec: v.optional(whole(0, TWO_DAYS_SEC)),
        skipped: v.optional(v.boolean()),
      }),
    ),
  }),
  v.check(
    ({ positionMode, fixedMinutes, percent }) =>
      (positionMode === 'fixed' ? fixedMinutes : percent) !== undefined,
  ),
);

export const HoursSchema = v.object({
  startMinutes: clockMinutes,
  endMinutes: clockMinutes,
});

const plan = {
  ...HoursSchema.entries,
  breaks: v.pipe(v.array(BreakSchema), v.maxLength(MAX_BREAKS)),
};

const version = { id: token, updatedAt: instant, deviceId: token };

/** What every record has, whatever its kind. With `deletedAt` it is a tombstone. */
const EnvelopeSchema = v.looseObject({
  kind: v.pipe(token, v.regex(/^[a-z]/)),
  ...version,
  deletedAt: v.optional(instant),
});

const TombstoneSchema = v.looseObject({
  ...EnvelopeSchema.entries,
  deletedAt: instant,
  date: v.optional(isoDate),
  /** It takes back a change to a repeat's day, not the day. */
  reverted: v.optional(v.boolean()),
  /** A repeat's day that gave way to another shift, and returns if an edit makes it fit. */
  leftOut: v.optional(v.boolean()),
});

const SCHEMAS = {
  shift: v.looseObject({
    kind: v.literal('shift'),
    ...version,
    ...plan,
    date: isoDate,
    zone,
    name: v.optional(name),
    /** Only a person's action is stored; the clock decides the rest. */
    status: v.picklist(['planned', 'active', 'completed', 'cancelled']),
    templateId: v.optional(token),
    repeatId: v.optional(token),
    createdAt: instant,
    /** The real finish in seconds from the start, if not as planned. */
    finishSec: v.optional(whole(0, TWO_DAYS_SEC)),
  }),
  template: v.looseObject({
    kind: v.literal('template'),
    ...version,
    ...plan,
    name,
    weekdays: v.pipe(v.array(whole(1, 7)), v.maxLength(7)),
  }),
  settings: v.looseObject({
    kind: v.literal('settings'),
    ...version,
    progressMode: v.picklist(['time', 'percent']),
    warningMinutes: v.picklist(WARNING_CHOICES),
    soundStart: v.string(),
    soundEnd: v.string(),
    soundWarning: v.string(),
    autoClear: v.picklist(['off', '1d', '7d']),
    viewMode: v.picklist(['timeline', 'list']),
    restBreakPlace: v.optional(v.string()),
  }),
  repeat: v.looseObject({
    kind: v.literal('repeat'),
    ...version,
    name,
    /** In date order. Each holds from its date until the next one's. */
    eras: v.array(
      v.looseObject({
        from: isoDate,
        /** A date that is day 1 of the cycle. */
        anchor: isoDate,
        zone,
        madeAt: instant,
        plans: v.array(v.looseObject({ ...plan, name, templateId: token })),
        /** An index into `plans` for each day, null for a day off. Empty once stopped. */
        cycle: v.pipe(
          v.array(v.nullable(whole(0, MAX_CYCLE_DAYS))),
          v.maxLength(MAX_CYCLE_DAYS),
        ),
      }),
    ),
  }),
  /** How far auto-clear has come. Under a repeat's ID, its days that finished by then are gone. */
  cleared: v.looseObject({
    kind: v.literal('cleared'),
    ...version,
    through: instant,
  }),
  /** A phone's word on which shift versions it has set alerts for. */
  receipt: v.looseObject({
    kind: v.literal('receipt'),
    ...version,
    shifts: v.record(v.string(), instant),
  }),
};

/** A loose object's named fields, so that a misspelt one is a type error. */
type Named<T> = T extends (infer Item)[]
  ? Named<Item>[]
  : T extends object
    ? T extends Record<string, number>
      ? T
      : { [K in keyof T as string extends K ? never : K]: Named<T[K]> }
    : T;
type Output<S extends v.GenericSchema> = Named<v.InferOutput<S>>;

export type Kind = keyof typeof SCHEMAS;
export type RecordOf<K extends Kind> = Output<(typeof SCHEMAS)[K]>;
export type Shift = RecordOf<'shift'>;
export type Template = RecordOf<'template'>;
export type Settings = RecordOf<'settings'>;
export type Repeat = RecordOf<'repeat'>;
export type Receipt = RecordOf<'receipt'>;
export type Break = Output<typeof BreakSchema>;
export type Hours = v.InferOutput<typeof HoursSchema>;
export type Plan = Hours & { breaks: Break[] };
export type Tombstone = Output<typeof TombstoneSchema>;
/** A record of any kind, known to this release or not, live or deleted. */
export type AnyRecord = Output<typeof EnvelopeSchema>;

/** The version of a record that has never been saved. */
export const UNSAVED = { updatedAt: 0, deviceId: 'none' };

export const DEFAULT_SETTINGS: Settings = {
  kind: 'settings',
  id: 'settings',
  ...UNSAVED,
  progressMode: 'time',
  warningMinutes: 0,
  soundStart: DEFAULT_SOUNDS.start.id,
  soundEnd: DEFAULT_SOUNDS.end.id,
  soundWarning: DEFAULT_SOUNDS.warning.id,
  autoClear: 'off',
  viewMode: 'timeline',
};

export const isTombstone = (record: AnyRecord): record is Tombstone =>
  record.deletedAt !== undefined;

/** True for a record of this kind that is not deleted. */
export const isLive = <K extends Kind>(
  record: AnyRecord,
  kind: K,
): record is AnyRecord & RecordOf<K> =>
  record.kind === kind && !isTombstone(record);

export function isValidRecord(value: unknown): value is AnyRecord {
  if (!v.is(EnvelopeSchema, value)) return false;
  if (value.deletedAt !== undefined) return v.is(TombstoneSchema, value);
  return (
    !Object.hasOwn(SCHEMAS, value.kind) ||
    v.is(SCHEMAS[value.kind as Kind], value)
  );
}
