import type { ReminderMoment } from '@corporate-car/domain/reminders';
import * as Notifications from 'expo-notifications';

export type DeviceNotice = Pick<ReminderMoment, 'title' | 'body' | 'refPath'>;

const channelId = 'alerts';
const contentOf = ({ title, body, refPath }: DeviceNotice): Notifications.NotificationContentInput => ({
  title,
  body,
  data: { refPath },
  sound: true,
});

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const mayNotify = async (): Promise<boolean> => (await Notifications.getPermissionsAsync()).granted;

/** For local notifications only. No push token is ever requested. */
export async function askToNotify(_when: 'at start' | 'on request'): Promise<boolean> {
  await Notifications.setNotificationChannelAsync(channelId, {
    name: 'Reminders and alerts',
    importance: Notifications.AndroidImportance.HIGH,
  });
  return (await Notifications.requestPermissionsAsync()).granted;
}

export const CAN_SCHEDULE: boolean = true;

/** Replaces the earlier set, so calls must not overlap. Resolves to whether the phone will show them. */
export async function scheduleOnDevice(moments: ReminderMoment[]): Promise<boolean> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (!(await mayNotify())) return false;
  for (const moment of moments) {
    await Notifications.scheduleNotificationAsync({
      content: contentOf(moment),
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: new Date(moment.at), channelId },
    });
  }
  return true;
}

export async function showOnDevice(banner: DeviceNotice): Promise<void> {
  if (await mayNotify())
    await Notifications.scheduleNotificationAsync({ content: contentOf(banner), trigger: { channelId } });
}

export async function clearDeviceNotifications(): Promise<void> {
  await scheduleOnDevice([]);
  await Notifications.dismissAllNotificationsAsync();
}

/** Includes the tap that launched the app. Returns a function that stops listening. */
export function onNotificationTap(open: (refPath: string) => void): () => void {
  function handle(response: Notifications.NotificationResponse | null): void {
    const refPath = response?.notification.request.content.data?.refPath;
    if (typeof refPath !== 'string') return;
    Notifications.clearLastNotificationResponse();
    open(refPath);
  }
  handle(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  return () => subscription.remove();
}
