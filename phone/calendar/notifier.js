import {escapeText} from 'entities/escape';
import {Platform} from 'react-native';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';

const CHANNEL = {
  id: 'reminders',
  name: 'Alarms and reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

// The library rejects a timestamp that has passed by the time of the call.
const MIN_DELAY_MS = 1000;

async function toPermission({authorizationStatus}) {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  const isDenied =
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(CHANNEL.id));
  return isDenied ? 'denied' : 'granted';
}

export function createNotifier() {
  const listeners = new Set();

  async function handleEvent({type, detail}) {
    if (type === EventType.PRESS) {
      listeners.forEach(listener => listener(detail.notification.id));
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    // Where Android denies exact alarms, the library sets an inexact one.
    async schedule(id, at, title) {
      await notifee.createChannel(CHANNEL);
      await notifee.createTriggerNotification(
        {
          id,
          // Android parses the title as HTML.
          title: Platform.OS === 'android' ? escapeText(title) : title,
          android: {channelId: CHANNEL.id, smallIcon: 'ic_notification'},
          ios: {sound: 'default'},
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: Math.max(at, Date.now() + MIN_DELAY_MS),
        },
      );
    },

    cancel: id => notifee.cancelNotification(id),
    permission: () => notifee.getNotificationSettings().then(toPermission),
    requestPermission: () => notifee.requestPermission().then(toPermission),

    subscribe(listener) {
      listeners.add(listener);
      notifee
        .getInitialNotification()
        .then(initial => initial && listener(initial.notification.id));
      return () => listeners.delete(listener);
    },
  };
}
