import { arrivedLate, formatInstant } from '@corporate-car/domain/dates';
import {
  incidentName,
  MAX_INCIDENT_PHOTOS,
  mayCorrect,
  statusesAfter,
  type Incident,
  type incidentEndpoints as api,
} from '@corporate-car/domain/incidents';
import { isManager, MANAGERS } from '@corporate-car/domain/members';
import { sentenceCase, shortened } from '@corporate-car/domain/words';
import { uniq } from 'es-toolkit';
import type { Context } from '../context';
import { conflict, forbidden, invalid, requireVersion } from '../errors';
import { findIncident, incidents } from '../repositories/incidents';
import { appendStep } from '../repositories/timeline';
import { appendPhoto, attach, replaceAttachments } from './media/attachments';
import { accessTo, requireAssignable, requireVehicles } from './shared/access';
import { consequence } from './shared/consequences';
import { differences, readPastInstant } from './shared/input';
import { changed, notify, reviewNotices } from './shared/live';
import { once, type Service } from './shared/service';

export { pageOfIncidents as listIncidents } from '../repositories/incidents';

const access = accessTo('incidents', 'report', findIncident);
export const getIncident = access.get;

const pathOf = (id: string): string => `/incidents/${id}`;
const noticeOf = ({ actor }: Context, id: string) =>
  ({ category: 'incident', refPath: pathOf(id), exceptUserId: actor.id, aboutUserId: actor.id }) as const;

/** What a report's notice claims. */
const claimOf = ({ kind, vehicleId, driverId, injuries }: Incident): string =>
  `${kind}:${vehicleId}:${driverId}:${injuries}`;
/** An accident's notice asks for a manager, until one has answered. */
const isAnswered = ({ kind, status }: Incident): boolean => kind === 'accident' && status !== 'reported';
const premiseOf = (incident: Incident): string =>
  `${isAnswered(incident) ? 'answered' : 'reported'}:${claimOf(incident)}`;

export const incidentsChanged = consequence(async (scope, ids) => {
  for (const id of ids) {
    const incident = await findIncident(scope, id);
    if (!incident) continue;
    const readers = { roles: MANAGERS, userIds: [incident.driverId] };
    await reviewNotices(scope, [{ refPath: pathOf(id), premises: [premiseOf(incident)], readers }]);
    changed(scope, 'incidents', { id, ...readers });
  }
});

async function announce(context: Context, incident: Incident): Promise<void> {
  const { id, kind, plate, occurredAt, createdAt, driverId, driverName, description } = incident;
  const late = arrivedLate(occurredAt, createdAt) ? ` on ${formatInstant(occurredAt, context.company.timeZone)}` : '';
  await notify(context, {
    ...noticeOf(context, id),
    title: `${incidentName(incident)}: ${plate}`,
    body: shortened(`${driverName}${late}: ${description}`),
    aboutUserId: driverId,
    urgent: kind === 'accident',
    premise: premiseOf(incident),
    roles: MANAGERS,
    userIds: [driverId],
  });
}

async function nameDriver(context: Context, driverId: string): Promise<Pick<Incident, 'driverId' | 'loggedById'>> {
  const { actor } = context;
  if (driverId === actor.id) return { driverId, loggedById: null };
  if (!isManager(actor.role)) throw forbidden('Only a manager can make a report in someone else’s name.');
  await requireAssignable(context, 'driverId', [driverId]);
  return { driverId, loggedById: actor.id };
}

function requireWholePosition({ lat, lng }: Partial<Pick<Incident, 'lat' | 'lng'>>): void {
  if ((lat == null) !== (lng == null))
    throw invalid({ [lat == null ? 'lat' : 'lng']: 'Send both coordinates, or neither.' });
}

export const reportIncident: Service<typeof api.create> = (context, { clientId, photoPaths = [], ...input }) =>
  once(context, { kind: 'incident', clientId, find: findIncident }, async (id) => {
    await requireVehicles(context, [input.vehicleId]);
    requireWholePosition(input);
    await attach(context, { holder: 'incidents', ids: [id], field: 'photoPaths', paths: photoPaths });
    await incidents.insert(context, {
      ...input,
      ...(await nameDriver(context, input.driverId ?? context.actor.id)),
      id,
      occurredAt: input.occurredAt && readPastInstant(context, 'occurredAt', input.occurredAt),
      photoPaths: uniq(photoPaths),
      locationText: input.locationText || null,
      otherParty: input.otherParty || null,
    });
    await appendStep(context, id, { kind: 'reported', status: 'reported' });
    incidentsChanged(context, [id]);
    const incident = await access.reread(context, { id });
    await announce(context, incident);
    return incident;
  });

export const correctIncident: Service<typeof api.correct> = async (context, { id, version, driverId, ...input }) => {
  const before = await access.lock(context, { id });
  const changes = differences(before, {
    ...input,
    driverId: driverId === null ? context.actor.id : driverId,
    occurredAt: input.occurredAt && readPastInstant(context, 'occurredAt', input.occurredAt, before.createdAt),
    photoPaths: input.photoPaths && uniq(input.photoPaths),
    locationText: input.locationText === '' ? null : input.locationText,
    otherParty: input.otherParty === '' ? null : input.otherParty,
  });
  if (!mayCorrect(before, context.actor)) throw forbidden('Only a manager can correct this report now.');
  if (Object.keys(changes).length === 0) return before;
  requireVersion(before, version);
  requireWholePosition({ ...before, ...changes });
  if (changes.vehicleId) await requireVehicles(context, [changes.vehicleId]);
  const driver = changes.driverId ? await nameDriver(context, changes.driverId) : undefined;

  await replaceAttachments(context, { holder: 'incidents', ids: [id], field: 'photoPaths', paths: changes.photoPaths });
  await incidents.update(context, id, { ...changes, ...driver });
  await appendStep(context, id, { kind: 'corrected' });
  if (driver) changed(context, 'incidents', { id, roles: [], userIds: [before.driverId] });
  incidentsChanged(context, [id]);
  const incident = await access.reread(context, { id });
  if (claimOf(incident) !== claimOf(before)) await announce(context, incident);
  else
    await notify(context, {
      ...noticeOf(context, id),
      title: `Report corrected: ${incident.plate}`,
      body: shortened(incident.description),
      roles: MANAGERS,
      userIds: [incident.driverId],
    });
  return incident;
};

export const updateIncident: Service<typeof api.update> = async (context, { id, version, ...input }) => {
  const incident = await access.lock(context, { id });
  const changes = differences(incident, input);
  if (Object.keys(changes).length === 0) return incident;
  const { status, resolution } = { ...incident, ...changes };
  if (changes.status && !statusesAfter(incident.status).includes(status)) {
    throw conflict(
      'wrong_status',
      `This report is already ${sentenceCase(incident.status).toLowerCase()}, and its status only moves forward.`,
    );
  }
  requireVersion(incident, version);
  if (status === 'resolved' && !resolution) throw invalid({ resolution: 'Say how it was resolved.' });

  await incidents.update(context, id, changes);
  await appendStep(context, id, { kind: changes.status ?? 'edited', status: changes.status, text: changes.resolution });
  await notify(context, {
    ...noticeOf(context, id),
    title: `Report ${sentenceCase(changes.status ?? 'updated').toLowerCase()}: ${incident.plate}`,
    body: shortened(changes.resolution ?? `${context.actor.displayName} is looking after it.`),
    userIds: [incident.driverId],
  });
  incidentsChanged(context, [id]);
  return access.reread(context, { id });
};

export const addIncidentPhoto: Service<typeof api.addPhoto> = async (context, { id, path }) => {
  await appendPhoto(context, 'incidents', await access.lock(context, { id }), path, MAX_INCIDENT_PHOTOS);
  incidentsChanged(context, [id]);
  return access.reread(context, { id });
};
