import type { AnyRecord } from '@/domain/records/schema';

export interface Pulled {
  /** Versions that are new since the cursor, not yet validated. */
  records: unknown[];
  cursor: string;
  /** By `kind/id`, the latest stamp of every record that the store holds, read or not. */
  inventory: ReadonlyMap<string, number>;
  /** New versions that can't be read yet. A later pull brings them. */
  pending: number;
}

export type SyncFault = 'signed-out' | 'offline' | 'refused' | 'unreadable';

export class SyncError extends Error {
  readonly fault: SyncFault;

  constructor(fault: SyncFault, cause?: unknown) {
    super(`Sync: ${fault}`, { cause });
    this.fault = fault;
  }
}

/** Both calls reject with a `SyncError`. An unreadable store is never an empty one. */
export interface SyncStore {
  /** `since` is the cursor of an earlier pull, or undefined for everything. */
  pull(since: string | undefined): Promise<Pulled>;
  /** Resolves once the store holds each version, or a newer one. */
  push(records: AnyRecord[]): Promise<void>;
  /** Hints that a pull would find something. */
  onChange?(hint: () => void): void;
}
