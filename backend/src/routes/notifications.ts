import { companyEndpoints } from '@corporate-car/domain/companies';
import { EVERYONE, FLEET, MANAGERS } from '@corporate-car/domain/members';
import { notificationEndpoints as api } from '@corporate-car/domain/notifications';
import { reminderEndpoints as reminder } from '@corporate-car/domain/reminders';
import { calendarDownload } from '../controllers/downloads';
import { eventStream } from '../controllers/streams';
import * as notifications from '../services/notifications';
import * as calendar from '../services/reminders/calendarFeed';
import { listComingReminders } from '../services/reminders/coming';
import { runRemindersNow } from '../services/reminders/sending';
import { AFRESH } from '../services/shared/attempts';
import { ANYBODY, rawRoute, route } from './route';

export const notificationRoutes = [
  route(api.list, EVERYONE, notifications.listNotifications),
  route(api.markRead, EVERYONE, notifications.markNotificationsRead),
  route(api.get, EVERYONE, notifications.getNotification),
  route(api.update, EVERYONE, notifications.updateNotification),
  rawRoute(api.events, EVERYONE, eventStream),

  route(companyEndpoints.runReminders, MANAGERS, runRemindersNow, { ownTransactions: true }),
  route(reminder.coming, FLEET, listComingReminders),
  route(reminder.feedStatus, FLEET, calendar.getFeedStatus),
  route(reminder.startFeed, FLEET, calendar.startFeed, { recall: AFRESH }),
  route(reminder.stopFeed, FLEET, calendar.stopFeed),
  rawRoute(reminder.readFeed, ANYBODY, calendarDownload),
];
