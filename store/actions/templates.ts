import type { Template } from '@/domain/records/schema';
import { tombstoneFor } from '@/domain/records/versions';
import { Refusal } from '@/domain/refusal';
import { erasFrom } from '@/domain/repeats/days';
import {
  changeFromNow,
  followPattern,
  planOf,
  replanFrom,
  weeklyPattern,
} from '@/domain/repeats/eras';

import { orderedBreaks } from '@/domain/shift/plan';
import type { RootState, Thunk } from '..';
import { fitRepeats, type RepeatChange } from '../selectors/fitRepeats';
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
import { repeatNamed, stoppingRecords } from './repeats';

/** The repeats with coming days from this template. */
const repeatsUsing = (state: RootState, { id }: Template) =>
  selectRepeats(state).filter((repeat) =>
    erasFrom(repeat, selectToday(state)).some(({ plans }) =>
      plans.some(({ templateId }) => templateId === id),
    ),
  );

/** Makes the coming days of repeats follow a template that is being saved. */
function followTemplate(
  state: RootState,
  template: Template,
  weekly: boolean,
  newId: () => string,
): RepeatChange {
  const moment = selectMoment(state);
  const stored = selectTemplates(state).find(({ id }) => id === template.id);
  const differs = (...fields: (keyof Template)[]) =>
    fields.some(
      (field) =>
        JSON.stringify(stored?.[field]) !== JSON.stringify(template[field]),
    );
  const { id, name } = template;
  const replanned = differs('startMinutes', 'endMinutes', 'breaks');
  // A new name alone must not undo hours that were changed from some date on.
  const plan = replanned ? planOf(template, newId) : { templateId: id, name };
  const running = findWeeklyRepeat(state, id);
  const starts = weekly && (!running || differs('weekdays'));
  const stops = running && !weekly;

  const changed = repeatsUsing(state, template)
    .filter(() => replanned || differs('name'))
    .filter((repeat) => repeat.id !== id || !(starts || stops))
    .map((repeat) => (repeat.id === id ? { ...repeat, name } : repeat))
    .map((repeat) =>
      changeFromNow(repeat, moment, (from) =>
        replanFrom(repeat, from, plan, moment),
      ),
    );
  if (starts) {
    const repeat = repeatNamed(state, id, name);
    changed.push(followPattern(repeat, weeklyPattern(template), moment, newId));
  }

  const { records, note } = fitRepeats(state, changed);
  const stopped = stops ? stoppingRecords(state, running).records : [];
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
