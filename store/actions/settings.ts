import type { Settings } from '@/domain/records/schema';
import { DEFAULT_SETTINGS } from '@/domain/records/schema';
import type { Sound } from '@/domain/sounds';
import type { Thunk } from '..';
import { selectSettings } from '../selectors/records';
import { localChanged } from '../slices/local';
import { commit } from './commit';

export const changeSettings =
  (change: Partial<Settings>): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const settings = selectSettings(getState());
    const names = Object.keys(change) as (keyof Settings)[];
    // Untouched defaults are never stored, so they can't overwrite the cloud's.
    if (names.every((name) => change[name] === settings[name])) return;
    await dispatch(commit([{ ...settings, ...change }]));
  };

export const importSound =
  (): Thunk<Promise<Sound | undefined>> =>
  async (dispatch, getState, { services: { sounds, device } }) => {
    const sound = await sounds.pick(device.newId());
    if (sound) {
      const importedSounds = [...getState().local.importedSounds, sound];
      dispatch(localChanged({ importedSounds }));
    }
    return sound;
  };

export const removeSound =
  (sound: Sound): Thunk<Promise<void>> =>
  async (dispatch, getState, { services }) => {
    const settings = selectSettings(getState());
    const defaults = (['soundStart', 'soundWarning', 'soundEnd'] as const)
      .filter((name) => settings[name] === sound.id)
      .map((name) => [name, DEFAULT_SETTINGS[name]]);
    const importedSounds = getState().local.importedSounds.filter(
      ({ id }) => id !== sound.id,
    );
    dispatch(localChanged({ importedSounds }));
    await dispatch(changeSettings(Object.fromEntries(defaults)));
    await services.sounds.remove(sound);
  };
