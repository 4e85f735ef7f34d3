import { launch, planned, today } from '../sounds/phone';
import { centre, TAP } from './notificationCentre';

async function ringStartAt(clock) {
  await launch().alerts.replaceAll(planned({ breaks: [{ at: clock }] }));
  centre.runUntil(today(clock));
  return centre.showing.get('s:b0:start');
}

function openApp() {
  const commands = [];
  launch().alerts.onCommand((command) => commands.push(command));
  return commands;
}

test('only a start alert offers Put off and Skip, and both open the app', async () => {
  await launch().alerts.replaceAll(planned());
  const options = { opensAppToForeground: true };
  expect(
    [...centre.pending.values()].map(({ content }) =>
      centre.categories.get(content.categoryIdentifier),
    ),
  ).toEqual([
    [
      { identifier: 'postpone', buttonTitle: 'Put off 5 min', options },
      { identifier: 'skip', buttonTitle: 'Skip break', options },
    ],
    undefined,
    undefined,
  ]);
});

test.each([
  [TAP, { type: 'open' }],
  ['postpone', { type: 'postpone', shiftId: 's', breakId: 'b0' }],
  ['skip', { type: 'skip', shiftId: 's', breakId: 'b0' }],
])(
  'pressing %s reaches the app and clears the alert',
  async (action, command) => {
    const commands = openApp();
    centre.respond(await ringStartAt('12:00'), action);
    expect(commands).toEqual([command]);
    expect(centre.showing.size).toBe(0);
  },
);

test('a press that launches the app acts once, and not on the next launch', async () => {
  const alert = await ringStartAt('12:00');
  centre.respond(alert, 'postpone');
  const commands = openApp();
  expect(commands).toHaveLength(1);

  centre.respond(alert, 'postpone');
  expect(commands).toHaveLength(1);
  expect(openApp()).toEqual([]);
});

test('a break can be put off again when it rings again', async () => {
  const commands = openApp();
  centre.respond(await ringStartAt('12:00'), 'postpone');
  centre.respond(await ringStartAt('12:05'), 'postpone');
  expect(commands).toHaveLength(2);
});

test.each(['granted', 'denied', 'undetermined'])(
  'permission that is %s is reported so',
  async (status) => {
    centre.permission = { status, canAskAgain: status !== 'denied' };
    expect(await launch().alerts.getAccess()).toEqual({
      permission: status,
      exact: true,
    });
  },
);

test('permission is asked for only on request, with sound', async () => {
  const { alerts } = launch();
  await alerts.replaceAll(planned());
  expect(centre.api.requestPermissionsAsync).not.toHaveBeenCalled();
  await alerts.requestPermission();
  expect(centre.api.requestPermissionsAsync).toHaveBeenCalledWith({
    ios: { allowAlert: true, allowSound: true },
  });
});
