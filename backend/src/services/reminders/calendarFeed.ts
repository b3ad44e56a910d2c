import { addDays, DAY_MS } from '@corporate-car/domain/dates';
import { documentName } from '@corporate-car/domain/documents';
import { REMINDER_TIME, STAGES, VISIT_NOTICE_MS, type reminderEndpoints as api } from '@corporate-car/domain/reminders';
import ical, { ICalAlarmType, type ICalAlarmData } from 'ical-generator';
import { scopeOf, type Work } from '../../context';
import { found } from '../../errors';
import { documentsExpiringFrom } from '../../repositories/documentReminders';
import { hasCalendarFeed, users } from '../../repositories/members';
import { identityByCalendar } from '../../repositories/sessions';
import { visitsAfter } from '../../repositories/visits';
import { newToken, sha256 } from '../accounts/secrets';
import type { Service } from '../shared/service';

const MOST_OF_EACH = 2000;

export const getFeedStatus: Service<typeof api.feedStatus> = async (context) => ({
  enabled: await hasCalendarFeed(context),
});

export const startFeed: Service<typeof api.startFeed> = async (context) => {
  const token = `${newToken()}.ics`;
  await users.update(context, context.actor.id, { calendarHash: sha256(token) });
  return { url: `${context.origin}/calendar/${token}` };
};

export const stopFeed: Service<typeof api.stopFeed> = (context) =>
  users.update(context, context.actor.id, { calendarHash: null });

const alarm = (msBefore: number): ICalAlarmData => ({
  type: ICalAlarmType.display,
  trigger: msBefore / 1000,
  relatesTo: 'START',
});
const REMINDER_MS_INTO_DAY = Date.parse(`1970-01-01T${REMINDER_TIME}Z`);

export async function writeFeed(work: Work, token: string, origin: string): Promise<string> {
  const { actor, company } = found(await identityByCalendar(work, sha256(token)), 'calendar');
  const context = { ...scopeOf(work, company), actor, origin };
  const calendar = ical({ name: 'Corporate Car', prodId: '//Corporate Car//Feed//EN', ttl: 3600 });

  for (const visit of await visitsAfter(context, new Date(work.now.getTime() - DAY_MS), MOST_OF_EACH)) {
    calendar.createEvent({
      id: `visit-${visit.id}`,
      sequence: visit.version,
      stamp: work.now,
      start: new Date(visit.slotAt),
      end: new Date(Date.parse(visit.slotAt) + visit.durationMin * 60_000),
      summary: `Service visit #${visit.number}: ${visit.plate}`,
      location: [visit.workshop, visit.address].filter(Boolean).join(', ') || null,
      url: `${origin}/app/service-requests/${visit.id}`,
      alarms: visit.scheduled ? [alarm(VISIT_NOTICE_MS)] : [],
    });
  }
  for (const document of await documentsExpiringFrom(context, addDays(context.today, -30), MOST_OF_EACH)) {
    calendar.createEvent({
      id: `document-${document.id}`,
      sequence: document.version,
      stamp: work.now,
      start: new Date(document.expiresOn),
      allDay: true,
      summary: `${documentName(document)} expires: ${document.ownerName}`,
      url: `${origin}/app/documents/${document.id}`,
      alarms: STAGES.map((days) => alarm(days * DAY_MS - REMINDER_MS_INTO_DAY)),
    });
  }
  return calendar.toString();
}
