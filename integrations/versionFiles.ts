import * as v from 'valibot';
import type { Instant } from '@/domain/calendar';
import type { AnyRecord } from '@/domain/records/schema';
import {
  compareVersions,
  refOf,
  type Identity,
  type Version,
} from '@/domain/records/versions';

/** One version of one record. Its name says enough to rank it without reading it. */
export interface VersionFile extends Identity, Version {
  name: string;
  ref: string;
  writtenAt: Instant;
  /** Random, so that no name is ever written twice. A cursor lists these. */
  tag: string;
}

const NAME =
  /^([\w-]+)\.([\w-]+)\.(-?\d+)\.([\w-]+)\.(live|gone)\.(\d+)\.([\da-z]+)\.json$/;

export function fileNameFor(record: AnyRecord, now: Instant, tag: string) {
  const { kind, id, updatedAt, deviceId, deletedAt } = record;
  const state = deletedAt === undefined ? 'live' : 'gone';
  return [kind, id, updatedAt, deviceId, state, now, tag, 'json'].join('.');
}

export function parseFileName(name: string): VersionFile | undefined {
  const [, kind, id = '', stamp, deviceId = '', state, written, tag = ''] =
    NAME.exec(name) ?? [];
  if (!kind) return undefined;
  return {
    name,
    kind,
    id,
    ref: refOf({ kind, id }),
    updatedAt: Number(stamp),
    deviceId,
    deleted: state === 'gone',
    writtenAt: Number(written),
    tag,
  };
}

/** Two copies of one version rank by tag, so that every device keeps the same one. */
export const bestFirst = (a: VersionFile, b: VersionFile) =>
  compareVersions(b, a) || (a.tag < b.tag ? -1 : 1);

/** Whether a file holds the version that its name promises. */
export const holdsItsVersion = (file: VersionFile, content: unknown) =>
  v.is(
    v.object({
      kind: v.literal(file.kind),
      id: v.literal(file.id),
      updatedAt: v.literal(file.updatedAt),
      deviceId: v.literal(file.deviceId),
      deletedAt: file.deleted ? v.number() : v.optional(v.never()),
    }),
    content,
  );
