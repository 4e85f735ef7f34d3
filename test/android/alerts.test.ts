import { centre } from '../phone/alerts/notificationCentre';
import { importFile, launch, notifyKit, planned } from '../phone/sounds/phone';

const start = () => centre.pending.get('s:b0:start');
const setAlarmAccess = (alarm) =>
  notifyKit.getNotificationSettings.mockResolvedValue({ android: { alarm } });

test('each sound has a channel that pops up, made before its alert', async () => {
  await launch().alerts.replaceAll(planned());
  const {
    AndroidImportance,
    setNotificationChannelAsync,
    scheduleNotificationAsync,
  } = centre.api;
  expect(
    [...centre.pending.values()].map(({ trigger }) => trigger.channelId),
  ).toEqual(['alerts-kettle', 'alerts-pips', 'alerts-bell']);
  expect(centre.channels.get('alerts-kettle')).toMatchObject({
    name: 'Break alerts: Kettle whistle',
    importance: AndroidImportance.HIGH,
  });
  expect(setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    scheduleNotificationAsync.mock.invocationCallOrder[0],
  );
});

test('an imported sound has a channel of its own until it is removed', async () => {
  const imported = await importFile('short.mp3');
  const { alerts, sounds } = launch();
  await alerts.replaceAll(planned({ imported }));
  expect(start().trigger.channelId).toBe('alerts-mine');
  expect(centre.soundOf(start())).toBe('content://files/mine.mp3');

  await sounds.remove(imported);
  expect(centre.channels.has('alerts-mine')).toBe(false);
});

test("the default rings until an imported sound's channel can be made", async () => {
  const imported = await importFile('short.mp3');
  const { alerts } = launch();
  notifyKit.createChannel.mockRejectedValueOnce(new Error('Busy'));
  await alerts.replaceAll(planned({ imported }));
  expect(centre.soundOf(start())).toBe('kettle.wav');

  await alerts.replaceAll(planned({ imported }));
  expect(centre.soundOf(start())).toBe('content://files/mine.mp3');
});

test('alerts are set even when no channel can be made, and a retry makes it', async () => {
  const { alerts } = launch();
  const { setNotificationChannelAsync } = centre.api;
  setNotificationChannelAsync.mockRejectedValue(new Error('Busy'));
  await expect(alerts.replaceAll(planned())).rejects.toThrow();
  expect(centre.pending.size).toBe(3);

  setNotificationChannelAsync.mockImplementation(centre.addChannel);
  await alerts.replaceAll(planned());
  expect(centre.soundOf(start())).toBe('kettle.wav');
});

test.each([
  ['allowed', true, 1],
  ['not allowed', false, 0],
  ['not needed', true, -1],
])('with exact alarms %s, exact is %s', async (_, exact, alarm) => {
  setAlarmAccess(alarm);
  expect(await launch().alerts.getAccess()).toMatchObject({ exact });
});

test('allowing exact alarms sets every alert again', async () => {
  const { alerts } = launch();
  setAlarmAccess(0);
  await alerts.replaceAll(planned());
  setAlarmAccess(1);
  await alerts.replaceAll(planned());
  expect(centre.api.scheduleNotificationAsync).toHaveBeenCalledTimes(6);
});

test('a fresh install is not "denied" until the person has said no', async () => {
  centre.permission = { status: 'denied', canAskAgain: true };
  const { alerts } = launch();
  expect((await alerts.getAccess()).permission).toBe('undetermined');
  await alerts.requestPermission();
  expect(centre.channels.size).toBe(1);
  expect((await alerts.getAccess()).permission).toBe('denied');
});

test.each([
  ['notifications', 'openNotificationSettings'],
  ['exact-alarms', 'openAlarmPermissionSettings'],
])('the %s link opens its own settings page', async (page, opener) => {
  notifyKit[opener] = jest.fn();
  await launch().alerts.openSettings(page);
  expect(notifyKit[opener]).toHaveBeenCalledTimes(1);
});

test('alerts count as off while one of their channels is turned off', async () => {
  const { alerts } = launch();
  const permissionWithBlocked = async (id) => {
    notifyKit.getChannels.mockResolvedValueOnce([{ id, blocked: true }]);
    return (await alerts.getAccess()).permission;
  };
  expect(await permissionWithBlocked('countdown')).toBe('granted');
  expect(await permissionWithBlocked('alerts-bell')).toBe('denied');
});
