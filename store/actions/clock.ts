import type { Moment } from '@/domain/zones';
import type { Thunk } from '..';
import { selectMoment } from '../selectors/records';
import { clockRead } from '../slices/clock';

/** Brings the store's time and zone up to the device's. */
export const readClock =
  (): Thunk<Moment> =>
  (dispatch, getState, { services: { device } }) => {
    dispatch(clockRead({ now: device.now(), zone: device.zone() }));
    return selectMoment(getState());
  };
