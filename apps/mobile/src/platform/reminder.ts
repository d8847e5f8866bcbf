// A notification that the phone shows by itself. No push token is asked for, so it needs no Firebase and contacts nobody.

import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPermissionsAsync,
  PermissionStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

const ID = 'unsent-work';

export type Reminder = { title: string; body: string; afterSeconds: number };

/** Android asks for the permission only once a channel exists, and lists the channel in its settings as `name`. */
export async function allowReminders(name: string): Promise<void> {
  await setNotificationChannelAsync(ID, { name, importance: AndroidImportance.DEFAULT });
  if ((await getPermissionsAsync()).status === PermissionStatus.UNDETERMINED) await requestPermissionsAsync();
}

/** A reminder that is already set keeps its time. Null takes it back. */
export async function setReminder(reminder: Reminder | null): Promise<void> {
  if (!reminder) {
    await cancelScheduledNotificationAsync(ID);
    return dismissNotificationAsync(ID);
  }
  if ((await getAllScheduledNotificationsAsync()).some(({ identifier }) => identifier === ID)) return;
  const { afterSeconds: seconds, ...content } = reminder;
  await scheduleNotificationAsync({
    identifier: ID,
    content,
    trigger: { type: SchedulableTriggerInputTypes.TIME_INTERVAL, seconds, channelId: ID },
  });
}
