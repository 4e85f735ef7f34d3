import { isAnyOf } from '@reduxjs/toolkit';
import type { Services } from '@/services/interfaces';
import { createStore, type Context } from '.';
import { settleAutoClear } from './actions/autoClear';
import { verifyEntitlement } from './actions/billing';
import { readClock } from './actions/clock';
import { runCommand } from './actions/commands';
import { orExplain } from './actions/commit';
import { foregrounded, timePassed, todayRequested } from './events';
import { keepAlerts } from './listeners/alerts';
import { keepTime } from './listeners/clock';
import { keepGlances } from './listeners/glances';
import { expireNotices } from './listeners/notice';
import { receivePushes, sendPushes } from './listeners/push';
import { publishReceipt } from './listeners/receipt';
import { keepStored } from './listeners/storage';
import { watch } from './listeners/tools';
import { selectTier } from './selectors/records';
import { localeRead } from './slices/clock';
import { storageReported } from './slices/status';
import { keepSynced } from './sync/runner';

/** Starts all that follows the store. Returns the work of a background refresh. */
function startListeners(context: Context) {
  const { dispatch, listen, buffer, services } = context;
  const { device, alerts, glances, push } = services;
  const reconcileAlerts = keepAlerts(context);
  const showGlances = keepGlances(context);
  const sync = keepSynced(context);
  expireNotices(context);
  const isPhone = device.platform === 'phone';
  if (isPhone) publishReceipt(context);
  if (push) (isPhone ? receivePushes : sendPushes)(context, push);

  const verify = () => dispatch(verifyEntitlement());
  listen({ actionCreator: foregrounded, effect: verify });
  // At its expiry the subscription may have renewed.
  watch(context, [selectTier], verify);

  for (const source of [alerts, ...glances]) {
    source.onCommand?.((command) => dispatch(orExplain(runCommand(command))));
  }

  return async () => {
    dispatch(readClock());
    // Alerts first: the system may not allow time for the network.
    await reconcileAlerts();
    await sync();
    await reconcileAlerts();
    await Promise.all([showGlances(), sync(), buffer.flush()]);
  };
}

/** The app without its screens. It runs from launch, also when the system wakes it unseen. */
export function startApp(services: Services) {
  const { store, context } = createStore(services);
  const { dispatch, listen } = context;
  const { device } = services;
  const storage = keepStored(context);
  const time = keepTime(context);

  function readDevice() {
    dispatch(localeRead(device.locale()));
    dispatch(readClock());
  }

  async function open() {
    readDevice();
    const phase = await storage.open().then(
      (opened) =>
        (opened ? 'ready' : 'newer-format') as 'ready' | 'newer-format',
      () => 'unreadable' as const,
    );
    dispatch(storageReported({ phase }));
    // Data that can't be read is not an empty plan: pending alerts stay as they are.
    if (phase !== 'ready') return undefined;

    const refresh = startListeners(context);
    time.start();
    // A clock set back makes history recent again.
    listen({
      matcher: isAnyOf(timePassed, foregrounded),
      effect: storage.loadRecent,
    });
    device.onVisibilityChange((visible) => {
      if (!visible) return;
      readDevice();
      dispatch(foregrounded());
    });
    dispatch(foregrounded());
    await dispatch(settleAutoClear(true));
    return refresh;
  }

  const opened = open();
  device.onBackgroundRefresh?.(async () => (await opened)?.());
  return {
    store,
    ticker: time.ticker,
    opened,
    onTodayRequested: (show: (closePages: boolean) => void) =>
      listen({
        actionCreator: todayRequested,
        effect: ({ payload }) => show(payload.closePages),
      }),
  };
}
