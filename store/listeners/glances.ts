import type { Context } from '..';
import { foregrounded } from '../events';
import {
  selectLocale,
  selectMoment,
  selectTemplates,
} from '../selectors/records';
import { selectUpcoming } from '../selectors/shifts';
import { oneAtATime, watch } from './tools';

/** Hands widgets, the menu bar and the tab's title the timelines that Today reads. */
export function keepGlances(context: Context) {
  const {
    getState,
    listen,
    services: { device, glances },
  } = context;

  const show = oneAtATime(async () => {
    const state = getState();
    const view = {
      timelines: selectUpcoming(state),
      templates: selectTemplates(state),
      moment: { ...selectMoment(state), now: device.now() },
      locale: selectLocale(state),
      visible: device.isVisible(),
    };
    // One that fails gets its next chance at the next change.
    await Promise.allSettled(glances.map(async (glance) => glance.show(view)));
  });

  watch(context, [(state) => state.records, (state) => state.clock], show);
  listen({ actionCreator: foregrounded, effect: show });
  return show;
}
