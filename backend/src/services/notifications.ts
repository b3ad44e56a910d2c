import type { notificationEndpoints as api } from '@corporate-car/domain/notifications';
import type { Context } from '../context';
import { findNotification, setAllRead, setRead } from '../repositories/notifications';
import { accessTo } from './shared/access';
import { changed } from './shared/live';
import type { Service } from './shared/service';

export { pageOfNotifications as listNotifications } from '../repositories/notifications';

const access = accessTo('notifications', 'notification', findNotification);
export const getNotification = access.get;

function seen(context: Context, refPaths: string[]): void {
  if (refPaths.length > 0) changed(context, 'notifications', { roles: [], userIds: [context.actor.id] });
  // A document shows managers who has seen its reminders.
  const documentIds = refPaths.flatMap((path) => /^\/documents\/(.+)/.exec(path)?.[1] ?? []);
  if (documentIds.length > 0)
    changed(context, 'documents', { id: documentIds.length === 1 ? documentIds[0] : undefined });
}

export const updateNotification: Service<typeof api.update> = async (context, input) => {
  const notification = await setRead(context, (await access.lock(context, input)).id, input.read);
  seen(context, [notification.refPath]);
  return notification;
};

export const markNotificationsRead: Service<typeof api.markRead> = async (context, input) =>
  seen(context, await setAllRead(context, input));
