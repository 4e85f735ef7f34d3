import type { Command } from '@/domain/commands';
import { Refusal } from '@/domain/refusal';
import { todayAt } from '@/domain/zones';
import type { Thunk } from '..';
import { todayRequested } from '../events';
import { selectTemplates } from '../selectors/records';
import { readClock } from './clock';
import { adjustShift, applyTemplate } from './shifts';

/** Does what a notification or a menu asks, and shows the result on Today. */
export const runCommand =
  (command: Command): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    dispatch(todayRequested({ closePages: command.type === 'open' }));
    if (command.type === 'open') return;
    if (command.type !== 'use-template') {
      return dispatch(adjustShift(command.shiftId, command));
    }
    const template = selectTemplates(getState()).find(
      ({ id }) => id === command.templateId,
    );
    if (!template) throw new Refusal('That template has been deleted.');
    await dispatch(applyTemplate(template, todayAt(dispatch(readClock()))));
  };
