import * as fc from 'fast-check';
import { clockOf } from '../../support/builders';
import { launch, planned, today } from '../sounds/phone';
import { centre } from './notificationCentre';

const schedule = centre.api.scheduleNotificationAsync;
const cancel = centre.api.cancelScheduledNotificationAsync;
const ON_TIME = ['12:00 s:b0:start', '12:03 s:b0:warning', '12:05 s:b0:end'];

function rungByEvening() {
  centre.runUntil(today('18:00'));
  return centre.rung.map(
    ({ date, request }) => `${clockOf(date)} ${request.identifier}`,
  );
}

async function launchWithAlertsSet() {
  const { alerts } = launch();
  await alerts.replaceAll(planned());
  schedule.mockClear();
  return alerts;
}

test('check 7: start, warning and end arrive at the right times with the chosen sounds', async () => {
  await launch().alerts.replaceAll(
    planned({
      soundStart: 'marimba',
      soundWarning: 'teaspoon',
      soundEnd: 'klaxon',
    }),
  );

  expect(rungByEvening()).toEqual(ON_TIME);
  const requests = centre.rung.map(({ request }) => request);
  expect(
    requests.map((item) => [item.content.title, centre.soundOf(item)]),
  ).toEqual([
    ['Meal break starts now', 'marimba.wav'],
    ['2 minutes of your break left', 'teaspoon.wav'],
    ['Meal break is over', 'klaxon.wav'],
  ]);
  for (const { content, trigger } of requests) {
    expect(content.interruptionLevel).toBe('timeSensitive');
    expect(trigger.type).toBe('date');
  }
});

test('an alert is shown and heard while the app is open', async () => {
  expect(await centre.handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });
});

describe('changes', () => {
  test('an unchanged plan touches nothing', async () => {
    await (await launchWithAlertsSet()).replaceAll(planned());
    expect(schedule).not.toHaveBeenCalled();
    expect(cancel).not.toHaveBeenCalled();
  });

  test('a new sound sets again only the alert that plays it', async () => {
    const alerts = await launchWithAlertsSet();
    await alerts.replaceAll(planned({ soundEnd: 'klaxon' }));
    expect(schedule).toHaveBeenCalledTimes(1);
    expect(centre.soundOf(centre.pending.get('s:b0:end'))).toBe('klaxon.wav');
  });

  test('a moved break rings only at its new times', async () => {
    const alerts = await launchWithAlertsSet();
    await alerts.replaceAll(
      planned({ breaks: [{ at: '13:00' }], warningMinutes: 0 }),
    );
    expect(rungByEvening()).toEqual(['13:00 s:b0:start', '13:30 s:b0:end']);
  });

  test('alerts from before a restart go when their shift has gone', async () => {
    await launchWithAlertsSet();
    await launch().alerts.replaceAll([]);
    expect(rungByEvening()).toEqual([]);
  });

  test('opening the app after a force-stop sets every alert again', async () => {
    await launchWithAlertsSet();
    centre.forceStop();
    await launchWithAlertsSet();
    expect(rungByEvening()).toEqual(ON_TIME);
  });

  test('allowing notifications sets every alert again', async () => {
    centre.permission = { status: 'undetermined' };
    const alerts = await launchWithAlertsSet();
    centre.permission = { status: 'granted' };
    await alerts.replaceAll(planned());
    expect(schedule).toHaveBeenCalledTimes(3);
  });

  test('an alert that the system has lost is set again', async () => {
    const alerts = await launchWithAlertsSet();
    centre.pending.delete('s:b0:end');
    await alerts.replaceAll(planned());
    expect(rungByEvening()).toEqual(ON_TIME);
  });

  test('old alerts go before new ones come, so iOS never has too many', async () => {
    const alerts = await launchWithAlertsSet();
    await alerts.replaceAll(planned({ breaks: [{ id: 'b9', at: '13:00' }] }));
    expect(cancel.mock.invocationCallOrder[2]).toBeLessThan(
      schedule.mock.invocationCallOrder[0],
    );
  });
});

describe('an alert that is just due', () => {
  test('still rings if the system is a moment behind the app', async () => {
    await launchWithAlertsSet();
    jest.setSystemTime(today('12:00:20'));
    await launchWithAlertsSet();
    expect(rungByEvening()).toEqual(ON_TIME);
  });

  test('is dropped once it is over a minute late', async () => {
    const alerts = await launchWithAlertsSet();
    jest.setSystemTime(today('12:01:01'));
    await alerts.replaceAll(planned());
    expect(rungByEvening()).toEqual(ON_TIME.slice(1));
  });

  test('rings when it was saved with half a second to go', async () => {
    jest.setSystemTime(today('11:59:59.500'));
    await launchWithAlertsSet();
    expect(rungByEvening()[0]).toBe('12:00:02 s:b0:start');
  });

  test('stays silent when its break is skipped with half a second to go', async () => {
    const alerts = await launchWithAlertsSet();
    jest.setSystemTime(today('11:59:59.500'));
    await alerts.replaceAll([]);
    expect(rungByEvening()).toEqual([]);
  });

  test('rings again later when its break is put off', async () => {
    const alerts = await launchWithAlertsSet();
    centre.runUntil(today('12:00:05'));
    await alerts.replaceAll(planned({ breaks: [{ at: '12:05' }] }));
    expect(rungByEvening().slice(0, 2)).toEqual([
      '12:00 s:b0:start',
      '12:05 s:b0:start',
    ]);
  });

  test('rings once, however the app is reopened or held up around it', async () => {
    const step = fc.record({
      wait: fc.nat(2000),
      heldUp: fc.nat(2000),
      restart: fc.boolean(),
      systemLags: fc.boolean(),
    });
    const ringsOnce = async (steps) => {
      Object.assign(centre, {
        rung: [],
        pending: new Map(),
        showing: new Map(),
      });
      jest.setSystemTime(today('11:59:57'));
      let { alerts } = launch();
      for (const { wait, heldUp, restart, systemLags } of steps) {
        const passTo = systemLags ? jest.setSystemTime : centre.runUntil;
        passTo(Date.now() + wait);
        if (restart) ({ alerts } = launch());
        const wanted = planned();
        passTo(Date.now() + heldUp);
        await alerts.replaceAll(wanted);
      }
      expect(rungByEvening()).toEqual([
        expect.stringMatching(/^12:00(:0[1-3])? s:b0:start$/),
        ...ON_TIME.slice(1),
      ]);
    };
    await fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 1 }), ringsOnce),
      { seed: 7 },
    );
  });
});

describe('failures', () => {
  const refused = new Error('The system refused');

  test('one alert failing leaves the rest set, and a retry sets only that one', async () => {
    const { alerts } = launch();
    schedule.mockRejectedValueOnce(refused);
    await expect(alerts.replaceAll(planned())).rejects.toThrow(
      'could not be set',
    );
    expect([...centre.pending.keys()]).toEqual(['s:b0:warning', 's:b0:end']);

    await alerts.replaceAll(planned());
    expect(schedule).toHaveBeenCalledTimes(4);
    expect(rungByEvening()).toEqual(ON_TIME);
  });

  test.each([
    'getPermissionsAsync',
    'getAllScheduledNotificationsAsync',
    'setNotificationCategoryAsync',
  ])('alerts still ring when %s fails', async (name) => {
    centre.api[name].mockRejectedValue(refused);
    await expect(launch().alerts.replaceAll(planned())).rejects.toThrow();
    expect(rungByEvening()).toEqual(ON_TIME);
  });

  test('an alert that could not be cancelled goes on the retry', async () => {
    const alerts = await launchWithAlertsSet();
    cancel.mockRejectedValueOnce(refused);
    await expect(alerts.replaceAll([])).rejects.toThrow();
    expect(centre.pending.size).toBe(1);
    await alerts.replaceAll([]);
    expect(rungByEvening()).toEqual([]);
  });

  test('a move that fails never rings at the old time', async () => {
    const alerts = await launchWithAlertsSet();
    schedule.mockRejectedValue(refused);
    const moved = planned({ breaks: [{ at: '13:00' }] });
    await expect(alerts.replaceAll(moved)).rejects.toThrow();
    expect(rungByEvening()).toEqual([]);
  });
});
