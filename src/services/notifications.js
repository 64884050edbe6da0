import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

const CHANNEL_ID = 'alerts';

// Without a handler, a notification that comes while the app is in front is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

function toPermission({ granted, status, ios }) {
  if (granted || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL) return 'granted';
  return status === 'undetermined' ? 'undetermined' : 'denied';
}

/** 'granted', 'denied' or 'undetermined'. */
export const readPermission = async () => toPermission(await Notifications.getPermissionsAsync());

export async function askPermission(channelName) {
  // Android shows no prompt until a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: channelName,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  return toPermission(await Notifications.requestPermissionsAsync());
}

export const openSystemSettings = () => Linking.openSettings();

export const notify = ({ title, body, data }) =>
  Notifications.scheduleNotificationAsync({ content: { title, body, data }, trigger: { channelId: CHANNEL_ID } });

/** Calls `onTap(data)` for each tapped notification, the one that launched the app included. */
export function watchNotificationTaps(onTap) {
  let lastIdentifier;
  const receive = (response) => {
    const request = response?.notification.request;
    if (!request || request.identifier === lastIdentifier) return;
    lastIdentifier = request.identifier;
    Notifications.clearLastNotificationResponse();
    onTap(request.content.data);
  };
  const subscription = Notifications.addNotificationResponseReceivedListener(receive);
  receive(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}
