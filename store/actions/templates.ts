import type { Template } from '@/domain/records/schema';
import { tombstoneFor } from '@/domain/records/versions';
import { Refusal } from '@/domain/refusal';
import { erasFrom } from '@/domain/repeats/days';
import {
  firstOpenDate,
  followPattern,
  planOf,
  replanFrom,
  weeklyPattern,
} from '@/domain/repeats/eras';

import { orderedBreaks } from '@/domain/shift/plan';
import type { RootState, Thunk } from '..';
import {
  findWeeklyRepeat,
  selectMoment,
  selectRepeats,
  selectTemplates,
  selectToday,
} from '../selectors/records';
import { readClock } from './clock';
import { commit } from './commit';
import { requireSoundPlan } from './guards';
import { askForAlerts } from './permission';
import {
  fitRepeats,
  repeatNamed,
  stoppingRecords,
  type RepeatChange,
} from './repeats';

/** The repeats with coming days from this template. */
const repeatsUsing = (state: RootState, { id }: Template) =>
  selectRepeats(state).filter((repeat) =>
    erasFrom(repeat, selectToday(state)).some(({ plans }) =>
      plans.some(({ templateId }) => templateId === id),
    ),
  );

const content = (template?: Template) =>
  JSON.stringify({ ...template, updatedAt: 0, deviceId: '' });

/** Makes the coming days of repeats follow a template that is being saved. */
function followTemplate(
  state: RootState,
  template: Template,
  weekly: boolean,
  newId: () => string,
): RepeatChange {
  const moment = selectMoment(state);
  const stored = selectTemplates(state).find(({ id }) => id === template.id);
  const edited = content(stored) !== content(template);
  const using = repeatsUsing(state, template);
  const running = findWeeklyRepeat(state, template.id);

  const changed = using
    .filter((repeat) => edited && repeat !== running)
    .map((repeat) => {
      const from = firstOpenDate(repeat, moment);
      return replanFrom(repeat, from, planOf(template, newId), moment.zone);
    });
  if (weekly && (edited || !running)) {
    const base = repeatNamed(state, template.id, template.name);
    changed.push(followPattern(base, weeklyPattern(template), moment, newId));
  }

  const stopped =
    running && !weekly ? stoppingRecords(state, running).records : [];
  if (changed.length === 0) return { records: stopped, note: '' };
  const { records, note } = fitRepeats(state, changed);
  return { records: [...records, ...stopped], note };
}

export const saveTemplate =
  (draft: Template, weekly: boolean): Thunk<Promise<void>> =>
  async (dispatch, getState, { services: { device } }) => {
    dispatch(readClock());
    requireSoundPlan(getState(), draft);
    if (weekly && draft.weekdays.length === 0) {
      throw new Refusal('Choose the weekdays to repeat on');
    }
    const template = { ...draft, breaks: orderedBreaks(draft) };
    const { records, note } = followTemplate(
      getState(),
      template,
      weekly,
      device.newId,
    );
    if (weekly) dispatch(askForAlerts());
    const text = `“${template.name}” ${weekly ? 'repeats every week' : 'saved'}.${note}`;
    await dispatch(commit([template, ...records], text));
  };

export const deleteTemplate =
  (template: Template): Thunk<Promise<void>> =>
  (dispatch, getState) => {
    const { now } = dispatch(readClock());
    const note = repeatsUsing(getState(), template).length
      ? ' Its shifts repeat until you stop them in Schedule.'
      : '';
    const text = `“${template.name}” deleted.${note}`;
    return dispatch(commit([tombstoneFor(template, now)], text));
  };
