import type { AnyRecord } from '@/domain/records/schema';
import { nextStamp, refOf, reversalOf } from '@/domain/records/versions';
import { reasonFor, Refusal } from '@/domain/refusal';
import type { Thunk } from '..';
import { edited } from '../events';
import { findStored } from '../selectors/records';
import { noticeDismissed, noticeShown } from '../slices/notice';

/** The records as new versions from this device, and what they replace. */
const prepare =
  (records: AnyRecord[]): Thunk<{ stamped: AnyRecord[]; undo: AnyRecord[] }> =>
  (_dispatch, getState, { ledger, services }) => {
    const now = services.device.now();
    const { records: shelves, local } = getState();
    const undo: AnyRecord[] = [];
    const stamped = records.map((record) => {
      const entry = ledger.entry(refOf(record));
      const stored = entry && findStored(shelves, entry);

      const previous = Math.max(record.updatedAt, entry?.updatedAt ?? 0);
      const updatedAt = nextStamp(now, previous);
      undo.push({ ...(stored ?? reversalOf(record, now)), updatedAt });
      return { ...record, updatedAt, deviceId: local.deviceId };
    });
    return { stamped, undo };
  };

/**
 * Saves a person's edit. It takes effect at once, and `text` is shown with Undo
 * only once it is on the disk; a failed write is shown and retried instead.
 */
export const commit =
  (records: AnyRecord[], text?: string): Thunk<Promise<void>> =>
  async (dispatch, _getState, { ledger, buffer }) => {
    const { stamped, undo } = dispatch(prepare(records));
    ledger.edit(stamped);
    dispatch(edited(stamped));
    const written = await buffer.flush();
    if (text)
      dispatch(written ? noticeShown({ text, undo }) : noticeDismissed());
  };

/** Stores versions that are already stamped: all of them, or none and a `Refusal`. */
export const storeAllOrNone =
  (records: AnyRecord[]): Thunk<Promise<void>> =>
  async (dispatch, _getState, { ledger, buffer }) => {
    await ledger.editAllOrNone(records).catch(() => {
      throw new Refusal(
        'This device’s storage is full or can’t be written, so nothing was changed.',
      );
    });
    dispatch(edited(records));
    await buffer.flush();
  };

/** Like `commit`, for an import: if it can't all be written, nothing changes. */
export const commitAllOrNone =
  (records: AnyRecord[], text: string): Thunk<Promise<void>> =>
  async (dispatch) => {
    const { stamped, undo } = dispatch(prepare(records));
    await dispatch(storeAllOrNone(stamped));
    dispatch(noticeShown({ text, undo }));
  };

export const undoLast =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { ledger }) => {
    const undo = getState().notice?.undo ?? [];
    if (
      undo.some((old) => ledger.entry(refOf(old))?.updatedAt !== old.updatedAt)
    ) {
      const text = 'That has been changed again since, so it can’t be undone.';
      dispatch(noticeShown({ text, problem: true }));
      return;
    }
    dispatch(noticeDismissed());
    await dispatch(commit(undo));
  };

/** Runs an action that has no form of its own, and shows why if it fails. */
export const orExplain =
  (action: Thunk<Promise<unknown>>): Thunk<Promise<void>> =>
  async (dispatch) => {
    try {
      await dispatch(action);
    } catch (error) {
      dispatch(noticeShown({ text: reasonFor(error), problem: true }));
    }
  };
