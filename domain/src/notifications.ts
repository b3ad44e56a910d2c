import * as z from 'zod';
import { endpoint, pageOf, pageQuery } from './endpoint';
import * as field from './fields';

const NOTIFICATION_CATEGORIES = ['fine', 'document', 'maintenance', 'request', 'incident', 'chat', 'policy'] as const;
const notificationCategory = z.enum(NOTIFICATION_CATEGORIES);
export type NotificationCategory = z.infer<typeof notificationCategory>;

/** A category that is not listed is on. */
export const notifPrefsSchema = z.partialRecord(notificationCategory, z.boolean());
export type NotifPrefs = z.infer<typeof notifPrefsSchema>;

const notificationSchema = z
  .object({
    id: field.id,
    userId: field.id,
    category: notificationCategory,
    title: z.string(),
    body: z.string(),
    refPath: z.string().describe('The record’s path, in the API and under /app'),
    createdAt: field.instant,
    read: z.boolean(),
    urgent: z.boolean().describe('An accident: announced even when its category is off'),
    groupKey: z.string().nullable().describe('Notices that share this key are shown as one group'),
    groupSize: z.number().describe('How many notices this row stands for. In a folded list, `read` is about them all'),
    key: z.string().nullable().describe('Names the reminder or message, so that a phone never shows it twice'),
  })
  .meta({ id: 'Notification' });
export type Notification = z.infer<typeof notificationSchema>;

export function shouldAnnounce(notice: Pick<Notification, 'category' | 'urgent'>, prefs: NotifPrefs): boolean {
  return notice.urgent || prefs[notice.category] !== false;
}

export const notificationEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/notifications',
    summary: 'List your notifications, newest first',
    query: pageQuery.extend({
      category: notificationCategory.optional(),
      read: field.queryFlag.optional(),
      groupKey: field.text(1, 100).optional(),
      folded: field.queryFlag.optional().describe('Gives only the newest notice of each group of three or more'),
    }),
    response: pageOf(notificationSchema),
  }),
  get: endpoint({
    method: 'GET',
    path: '/notifications/:id',
    summary: 'One notification',
    response: notificationSchema,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/notifications/:id',
    summary: 'Mark one notification read or unread',
    body: z.object({ read: z.boolean() }),
    response: notificationSchema,
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark notifications read: those about one record, those of one group, or all',
    body: z.object({ refPath: field.text(1, 200).optional(), groupKey: field.text(1, 100).optional() }),
  }),
  events: endpoint({
    method: 'GET',
    path: '/events',
    summary: 'Your live events: `change`, `notification`, `resync`, `ping` and `end`',
    produces: 'text/event-stream',
  }),
};
