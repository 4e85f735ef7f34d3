import { DAY, type Instant, type IsoDate } from '../calendar';
import type { AnyRecord, Tombstone } from './schema';

export const TOMBSTONE_LIFE = 30 * DAY;

export type Identity = Pick<AnyRecord, 'kind' | 'id'>;

/** All that is needed to tell which of two versions of a record wins. */
export interface Version {
  updatedAt: Instant;
  deleted: boolean;
  deviceId: string;
}

/** Names a record across kinds. */
export const refOf = ({ kind, id }: Identity) => `${kind}/${id}`;

export const versionOf = (record: AnyRecord): Version => ({
  updatedAt: record.updatedAt,
  deleted: record.deletedAt !== undefined,
  deviceId: record.deviceId,
});

/** Positive when `a` wins: the later stamp, then a live record, then the device ID. */
export const compareVersions = (a: Version, b: Version) =>
  a.updatedAt - b.updatedAt ||
  Number(b.deleted) - Number(a.deleted) ||
  Number(a.deviceId > b.deviceId) - Number(a.deviceId < b.deviceId);

/** Stamps only go forward, so an edit on a slow clock beats the version it edits. */
export const nextStamp = (now: Instant, previous: Instant) =>
  Math.max(now, previous + 1);

/** The day that a shift, or its tombstone, is filed under. */
export const dateOf = (record: AnyRecord): IsoDate | undefined =>
  record.kind === 'shift' ? (record as Tombstone).date : undefined;

/** A tombstone that still carries the stamp of the version it deletes. */
export const tombstoneFor = (record: AnyRecord, now: Instant): Tombstone => ({
  kind: record.kind,
  id: record.id,
  updatedAt: record.updatedAt,
  deviceId: record.deviceId,
  deletedAt: now,
  date: dateOf(record),
});

/** A tombstone that takes a record back. If that was a repeat's day, the day stands again. */
export const reversalOf = (record: AnyRecord, now: Instant): Tombstone => ({
  ...tombstoneFor(record, now),
  reverted: true,
});

/** The same on every device, so that two of them never make one day twice. */
export const repeatDayId = (repeatId: string, date: IsoDate) =>
  `${repeatId}_${date}`;

const DAY_SUFFIX = /_(\d{4}-\d\d-\d\d)$/;

export const repeatIdOf = (dayId: string) => dayId.replace(DAY_SUFFIX, '');

export const repeatDateOf = ({ id }: Identity): IsoDate | undefined =>
  DAY_SUFFIX.exec(id)?.[1];

/** A repeat would make a removed day again, so that day's tombstone stays for good. */
export const tombstoneExpires = (record: Identity) => !repeatDateOf(record);
