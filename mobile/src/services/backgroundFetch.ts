import { FLEET } from '@corporate-car/domain/members';
import { reminderEndpoints } from '@corporate-car/domain/reminders';
import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { call } from '../api/http';
import { scheduleReminders, takeNewNotices } from '../offline/notices';
import { flushOutbox } from '../offline/outbox';
import { currentAccount, restoreAccount } from '../store/account';
import { showOnDevice } from './deviceNotifications';

const TASK = 'fetch-notices';
const { Success, Failed } = BackgroundTask.BackgroundTaskResult;

async function fetchNotices(): Promise<void> {
  await restoreAccount();
  const user = currentAccount()?.user;
  if (!user) return;
  flushOutbox();
  for (const push of await takeNewNotices(user.notifPrefs)) await showOnDevice(push);
  if (FLEET.includes(user.role)) await scheduleReminders((await call(reminderEndpoints.coming, undefined)).items);
}

TaskManager.defineTask(TASK, () =>
  fetchNotices().then(
    () => Success,
    () => Failed,
  ),
);

/** The system decides when it runs, and never more often than this. */
export const startBackgroundFetch = (): Promise<void> =>
  BackgroundTask.registerTaskAsync(TASK, { minimumInterval: 15 });
