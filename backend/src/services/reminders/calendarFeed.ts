import { addDays, DAY_MS } from '@corporate-car/domain/dates';
import { documentName } from '@corporate-car/domain/documents';
import { REMINDER_TIME, STAGES, VISIT_NOTICE_MS, type reminderEndpoints as api } from '@corporate-car/domain/reminders';
import { scopeOf, type Context, type Work } from '../../context';
import { found } from '../../errors';
import { documentsExpiringFrom } from '../../repositories/documentReminders';
import { hasCalendarFeed, users } from '../../repositories/members';
import { identityByCalendar } from '../../repositories/sessions';
import { visitsAfter } from '../../repositories/visits';
import { newToken, sha256 } from '../accounts/secrets';
import type { Service } from '../shared/service';
import { inLane } from '../shared/steps';
import { iCalendar } from './iCalendar';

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

const REMINDER_MS_INTO_DAY = Date.parse(`1970-01-01T${REMINDER_TIME}Z`);

export async function writeFeed(work: Work, token: string, origin: string): Promise<string> {
  const { actor, company } = found(await identityByCalendar(work, sha256(token)), 'calendar');
  return inLane(work, () => feedOf({ ...scopeOf(work, company), actor, origin }));
}

async function feedOf(context: Context): Promise<string> {
  const { now, origin } = context;
  const visits = await visitsAfter(context, new Date(now.getTime() - DAY_MS), MOST_OF_EACH);
  const documents = await documentsExpiringFrom(context, addDays(context.today, -30), MOST_OF_EACH);

  return iCalendar(now, [
    ...visits.map((visit) => ({
      uid: `visit-${visit.id}`,
      sequence: visit.version,
      when: { start: new Date(visit.slotAt), end: new Date(Date.parse(visit.slotAt) + visit.durationMin * 60_000) },
      summary: `Service visit #${visit.number}: ${visit.plate}`,
      location: [visit.workshop, visit.address].filter(Boolean).join(', '),
      url: `${origin}/app/service-requests/${visit.id}`,
      alarms: visit.scheduled ? [VISIT_NOTICE_MS] : [],
    })),
    ...documents.map((document) => ({
      uid: `document-${document.id}`,
      sequence: document.version,
      when: { day: document.expiresOn },
      summary: `${documentName(document)} expires: ${document.ownerName}`,
      url: `${origin}/app/documents/${document.id}`,
      alarms: STAGES.map((days) => days * DAY_MS - REMINDER_MS_INTO_DAY),
    })),
  ]);
}
