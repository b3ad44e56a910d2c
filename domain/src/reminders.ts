import * as z from 'zod';
import { addDays, DAY_MS, dayIn, daysBetween, formatDay, formatInstant, toInstant } from './dates';
import { documentName, type Document } from './documents';
import { endpoint } from './endpoint';
import * as field from './fields';
import { groupBy } from './lists';
import type { NotifPrefs } from './notifications';
import type { ServiceRequest } from './serviceRequests';
import { describeExpiry } from './validity';

export const STAGES = [30, 7, 0];
export const REMINDER_TIME = '08:00';
export const VISIT_NOTICE_MS = DAY_MS;

export interface ExpiringDocument extends Pick<Document, 'id' | 'type' | 'title' | 'ownerName' | 'remindedStages'> {
  expiresOn: string;
}

export interface BookedVisit extends Pick<ServiceRequest, 'id' | 'number' | 'plate' | 'workshop'> {
  slotAt: string;
}

/** The same words and key whether the server sends a reminder or a phone shows it by itself. */
export interface ReminderText {
  key: string;
  title: string;
  body: string;
  refPath: string;
}

export function stagesDue(expiresOn: string, today: string): number[] {
  const daysLeft = daysBetween(today, expiresOn);
  return STAGES.filter((stage) => stage >= daysLeft);
}

export function documentReminder(document: Omit<ExpiringDocument, 'remindedStages'>, today: string): ReminderText {
  const { id, expiresOn, ownerName } = document;
  return {
    key: `document:${id}:${expiresOn}:${Math.min(...stagesDue(expiresOn, today))}`,
    title: `${documentName(document)} ${expiresOn < today ? 'expired' : 'expiring'}: ${ownerName}`,
    body: `It ${describeExpiry(expiresOn, today)}, on ${formatDay(expiresOn)}.`,
    refPath: `/documents/${id}`,
  };
}

export function describeSlot(visit: Pick<BookedVisit, 'slotAt' | 'workshop'>, timeZone: string): string {
  return `${formatInstant(visit.slotAt, timeZone)}${visit.workshop ? ` at ${visit.workshop}` : ''}`;
}

export function visitReminder(visit: BookedVisit, timeZone: string): ReminderText {
  return {
    key: `visit:${visit.id}:${visit.slotAt}`,
    title: `Service visit reminder: ${visit.plate}`,
    body: `#${visit.number} is booked for ${describeSlot(visit, timeZone)}.`,
    refPath: `/service-requests/${visit.id}`,
  };
}

const momentSchema = z.object({
  at: field.instant,
  keys: z.array(z.string()).describe('The keys of the server’s notices that it stands for'),
  title: z.string(),
  body: z.string(),
  refPath: z.string(),
});
export type ReminderMoment = z.infer<typeof momentSchema>;

/** iOS keeps 64 scheduled notifications. */
const MAX_MOMENTS = 60;

interface Coming {
  documents: ExpiringDocument[];
  visits: BookedVisit[];
  prefs: NotifPrefs;
  now: Date;
  timeZone: string;
}

function asMoment(at: string, texts: [ReminderText, ...ReminderText[]]): ReminderMoment {
  const keys = texts.map((text) => text.key);
  const [{ title, body, refPath }] = texts;
  if (texts.length === 1) return { at, keys, title, body, refPath };
  return { at, keys, title: 'Documents need renewing', body: `${title}, and more.`, refPath: '/documents' };
}

/** What a phone schedules for itself, soonest first. Documents that fall due together make one moment. */
export function comingMoments({ documents, visits, prefs, now, timeZone }: Coming): ReminderMoment[] {
  const stages = (prefs.document === false ? [] : documents).flatMap((document) =>
    STAGES.filter((stage) => !document.remindedStages.includes(stage)).map((stage) => ({
      document,
      day: addDays(document.expiresOn, -stage),
    })),
  );
  const today = dayIn(now, timeZone);
  const days = [...groupBy(stages, (stage) => stage.day)]
    .filter(([day]) => day >= today)
    .sort(([a], [b]) => a.localeCompare(b));
  // One more than can be kept, since today's moment may have passed.
  const forDocuments = days.slice(0, MAX_MOMENTS + 1).flatMap(([day, [first, ...rest]]) => {
    const at = toInstant(`${day}T${REMINDER_TIME}`, timeZone);
    const textOf = ({ document }: typeof first): ReminderText => documentReminder(document, day);
    return at ? asMoment(at.toISOString(), [textOf(first), ...rest.map(textOf)]) : [];
  });
  const forVisits = (prefs.maintenance === false ? [] : visits).map((visit) =>
    asMoment(new Date(Date.parse(visit.slotAt) - VISIT_NOTICE_MS).toISOString(), [visitReminder(visit, timeZone)]),
  );
  return [...forDocuments, ...forVisits]
    .filter((moment) => moment.at > now.toISOString())
    .sort((a, b) => a.at.localeCompare(b.at))
    .slice(0, MAX_MOMENTS);
}

export const reminderEndpoints = {
  coming: endpoint({
    method: 'GET',
    path: '/reminders',
    summary: 'Your next 60 reminder moments, for a phone to schedule locally',
    response: z.object({ items: z.array(momentSchema) }),
  }),
  feedStatus: endpoint({
    method: 'GET',
    path: '/calendar-feed',
    summary: 'Whether your calendar feed is on',
    response: z.object({ enabled: z.boolean() }),
  }),
  startFeed: endpoint({
    method: 'POST',
    path: '/calendar-feed',
    summary: 'Get a private calendar address, voiding any earlier one',
    response: z.object({ url: z.string() }),
    creates: true,
  }),
  stopFeed: endpoint({ method: 'DELETE', path: '/calendar-feed', summary: 'Turn your calendar feed off' }),
  readFeed: endpoint({
    method: 'GET',
    path: '/calendar/:token',
    summary: 'Visits and expiry dates as iCalendar. The address is the secret',
    params: z.object({ token: field.text(1, 100) }),
    produces: 'text/calendar',
  }),
};
