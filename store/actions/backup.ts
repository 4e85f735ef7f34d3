import { isLive, type AnyRecord } from '@/domain/records/schema';
import { readBackup, writeBackup } from '@/domain/transfer/backup';
import { todayAt } from '@/domain/zones';
import type { Thunk } from '..';
import { selectSettings } from '../selectors/records';
import { noticeShown } from '../slices/notice';
import { readClock } from './clock';
import { storeAllOrNone } from './commit';
import { pickText } from './files';
import { askForAlerts } from './permission';

export interface RestorePreview {
  name: string;
  /** Those that this device lacks, or has in an older version. */
  records: AnyRecord[];
  /** How many are already here, or have since been changed or deleted. */
  kept: number;
  damaged: number;
}

export const exportBackup =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, { ledger, services }) => {
    const records = await ledger.read(ledger.entries());
    const moment = dispatch(readClock());
    await services.files.share(
      `kettletime-backup-${todayAt(moment)}.json`,
      'application/json',
      writeBackup(records, moment.now),
    );
  };

export const pickBackup =
  (): Thunk<Promise<RestorePreview | undefined>> =>
  async (dispatch, _getState, { ledger }) => {
    const file = await dispatch(pickText());
    if (!file) return undefined;
    const { records: all, damaged } = readBackup(file.text);
    const records = all.filter(ledger.isNewer);
    return {
      name: file.name,
      records,
      kept: all.length - records.length,
      damaged,
    };
  };

export const restoreBackup =
  ({ records }: RestorePreview): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { autoClear } = selectSettings(getState());
    // A restore must not switch on the one setting that removes shifts.
    const safe = records.map((record) =>
      isLive(record, 'settings') && record.autoClear !== autoClear
        ? { ...record, autoClear, updatedAt: record.updatedAt + 1 }
        : record,
    );
    dispatch(askForAlerts());
    await dispatch(storeAllOrNone(safe));
    dispatch(noticeShown({ text: 'Backup restored.' }));
  };
