import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { channelOf, reminderId, type Permission, type Reminders } from './types';

// Without a handler, a notification that arrives while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 asks for permission only once a channel exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync('use-by', {
    name: 'Use-by reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  await Notifications.setNotificationChannelAsync('timers', {
    name: 'Cooking timers',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
    vibrationPattern: [0, 500, 250, 500],
  });
}

const permissionOf = ({ status }: Notifications.NotificationPermissionsStatus): Permission =>
  status;

export const reminders: Reminders = {
  async schedule(dishId, date, message) {
    await createChannels();
    return Notifications.scheduleNotificationAsync({
      identifier: reminderId(dishId, date, message),
      content: { title: message.title, body: message.body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: message.channel,
      },
    });
  },

  async cancel(ids) {
    await Promise.all(ids.map((id) => Notifications.cancelScheduledNotificationAsync(id)));
  },

  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannels();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },

  scheduledIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

  onOpened(listener) {
    function open(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(channelOf(response.notification.request.identifier));
    }
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },

  openSettings: () => void Linking.openSettings(),
};
