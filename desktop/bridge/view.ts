import * as v from 'valibot';
import {
  isLive,
  isValidRecord,
  type Kind,
  type RecordOf,
} from '@/domain/records/schema';
import { isZone } from '@/domain/zones';

const instant = v.pipe(v.number(), v.minValue(-1e14), v.maxValue(1e14));
const zone = v.pipe(v.string(), v.check(isZone));
const record = <K extends Kind>(kind: K) =>
  v.custom<RecordOf<K>>((value) => isValidRecord(value) && isLive(value, kind));

const breaks = v.array(
  v.object({
    id: v.string(),
    type: v.picklist(['comfort', 'meal']),
    paid: v.boolean(),
    start: instant,
    end: instant,
    plannedStart: instant,
    plannedMinutes: v.number(),
  }),
);

/** What the menu bar needs of a `GlanceView`. */
export const ViewSchema = v.object({
  timelines: v.array(
    v.object({
      shift: record('shift'),
      zone,
      start: instant,
      end: instant,
      plannedEnd: instant,
      breaks,
      skipped: breaks,
      closed: v.boolean(),
    }),
  ),
  templates: v.array(record('template')),
  zone,
  locale: v.object({
    tag: v.string(),
    hour12: v.boolean(),
    firstWeekday: v.number(),
  }),
});
export type View = v.InferOutput<typeof ViewSchema>;
