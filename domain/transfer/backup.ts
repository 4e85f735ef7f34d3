import * as v from 'valibot';
import type { Instant } from '../calendar';
import { parseJson } from '../json';
import { isTombstone, isValidRecord, type AnyRecord } from '../records/schema';
import {
  compareVersions,
  refOf,
  tombstoneExpires,
  versionOf,
} from '../records/versions';
import { Refusal } from '../refusal';

const BACKUP_FORMAT = 1;
export const MAX_BACKUP_RECORDS = 25_000;

const HeadSchema = v.object({
  app: v.literal('kettletime'),
  format: v.number(),
});
const BodySchema = v.object({ records: v.array(v.unknown()) });

/** The person's own data, and the removed days that a repeat would otherwise make again. */
const belongsInBackup = (record: AnyRecord) =>
  record.kind !== 'receipt' &&
  !(isTombstone(record) && tombstoneExpires(record));

export const writeBackup = (records: AnyRecord[], now: Instant) =>
  JSON.stringify({
    app: 'kettletime',
    format: BACKUP_FORMAT,
    madeAt: new Date(now).toISOString(),
    records: records.filter(belongsInBackup),
  });

/** A backup's records, and how many were too damaged to read. */
export function readBackup(text: string) {
  if (!text.trim()) throw new Refusal('This file is empty.');
  const file = parseJson(text.trim());
  if (file === undefined && text.includes('"kettletime"')) {
    throw new Refusal(
      'This backup is cut short or has been altered. Try another copy.',
    );
  }
  if (v.is(HeadSchema, file) && file.format > BACKUP_FORMAT) {
    throw new Refusal(
      'This backup is from a newer Kettletime. Update the app, then restore it.',
    );
  }
  if (!v.is(v.intersect([HeadSchema, BodySchema]), file)) {
    throw new Refusal('This file is not a Kettletime backup.');
  }
  if (file.records.length > MAX_BACKUP_RECORDS) {
    throw new Refusal(
      `A backup can hold ${MAX_BACKUP_RECORDS.toLocaleString('en')} records at most.`,
    );
  }

  const valid = file.records.filter(isValidRecord);
  const newest = new Map<string, AnyRecord>();
  for (const record of valid.filter(belongsInBackup)) {
    const rival = newest.get(refOf(record));
    if (!rival || compareVersions(versionOf(record), versionOf(rival)) > 0) {
      newest.set(refOf(record), record);
    }
  }
  return {
    records: [...newest.values()],
    damaged: file.records.length - valid.length,
  };
}
