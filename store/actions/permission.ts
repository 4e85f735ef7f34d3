import type { Thunk } from '..';
import { alertsRequested } from '../events';

/** Asks to send alerts, unless the person has already answered. Nothing waits for it. */
export const askForAlerts =
  (): Thunk =>
  (dispatch, getState, { services }) => {
    const { permission } = getState().status.alerts.access ?? {};
    if (permission === 'granted' || permission === 'denied') return;
    const recheck = () => dispatch(alertsRequested());
    services.alerts.requestPermission().then(recheck, recheck);
  };
