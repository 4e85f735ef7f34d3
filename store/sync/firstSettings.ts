import {
  DEFAULT_SETTINGS,
  isLive,
  type AnyRecord,
  type Settings,
} from '@/domain/records/schema';
import { refOf } from '@/domain/records/versions';
import type { Context } from '..';
import { commit } from '../actions/commit';
import { selectSettings } from '../selectors/records';

/**
 * Settings changed before a device's first sync hold defaults that no one chose.
 * Only what was chosen is laid over the cloud's, and never auto-clear.
 */
export async function joinFirstSettings(
  { dispatch, getState, ledger }: Context,
  pulled: AnyRecord[],
) {
  const theirs = pulled.find((record) => isLive(record, 'settings'));
  if (!theirs || ledger.entry(refOf(theirs))?.state !== 'new') return;
  const ours = selectSettings(getState());
  if (theirs.deviceId === ours.deviceId) return;
  const chosen = Object.entries(ours).filter(
    ([name, value]) => value !== DEFAULT_SETTINGS[name as keyof Settings],
  );
  const { updatedAt, autoClear } = theirs;
  const joined: Settings = {
    ...theirs,
    ...Object.fromEntries(chosen),
    updatedAt,
    autoClear,
  };
  await dispatch(commit([joined]));
}
