import {NativeModules, Platform} from 'react-native';
import {createNotifier} from '../../phone/calendar/notifier';

const nativeModule = NativeModules.NotifeeApiModule;
const notifier = createNotifier();

test('a title stays text where Android would parse it as HTML', async () => {
  await notifier.schedule('id', Date.now() + 60000, '<b>Ann</b> & Bo');
  const [notification] = nativeModule.createTriggerNotification.mock.lastCall;
  expect(notification.title).toBe(
    {android: '&lt;b&gt;Ann&lt;/b&gt; &amp; Bo', ios: '<b>Ann</b> & Bo'}[
      Platform.OS
    ],
  );
});

test('a time that has just passed is still scheduled', async () => {
  const at = Date.now() - 1;
  await notifier.schedule('id', at, 'Dentist');
  const [, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
  expect(trigger.timestamp).toBeGreaterThan(at);
});

test.each([
  [-1, 'undetermined'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])('authorizationStatus %i is %s', async (authorizationStatus, expected) => {
  nativeModule.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus,
  });
  expect(await notifier.permission()).toBe(expected);
});

test('the notification that launched the app is reported as a tap', async () => {
  nativeModule.getInitialNotification.mockResolvedValueOnce({
    notification: {id: 'launch'},
  });
  expect(await new Promise(notifier.subscribe)).toBe('launch');
});
