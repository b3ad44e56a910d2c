import {
  INCIDENT_NAMES,
  MAX_INCIDENT_PHOTOS,
  statusesAfter,
  type incidentEndpoints as api,
} from '@corporate-car/domain/incidents';
import { unique } from '@corporate-car/domain/lists';
import { MANAGERS } from '@corporate-car/domain/members';
import { sentenceCase, shortened } from '@corporate-car/domain/words';
import type { Context } from '../context';
import { conflict, invalid, requireVersion } from '../errors';
import { findIncident, incidents } from '../repositories/incidents';
import { appendStep } from '../repositories/timeline';
import { appendPhoto, attach } from './media/attachments';
import { accessTo, requireVehicles } from './shared/access';
import { differences } from './shared/input';
import { changed, notify } from './shared/live';
import { once, type Service } from './shared/service';

export { pageOfIncidents as listIncidents } from '../repositories/incidents';

const access = accessTo('incidents', 'report', findIncident);
export const getIncident = access.get;

const incidentChanged = (context: Context, id: string, driverId: string): void =>
  changed(context, 'incidents', { id, userIds: [driverId] });
const noticeOf = ({ actor }: Context, id: string) =>
  ({ category: 'incident', refPath: `/incidents/${id}`, exceptUserId: actor.id, aboutUserId: actor.id }) as const;

export const reportIncident: Service<typeof api.create> = (context, { clientId, photoPaths = [], ...input }) =>
  once(context, { kind: 'incident', clientId, find: findIncident }, async (id) => {
    const { actor } = context;
    const [{ plate }] = await requireVehicles(context, [input.vehicleId]);
    if ((input.lat == null) !== (input.lng == null))
      throw invalid({ [input.lat == null ? 'lat' : 'lng']: 'Send both coordinates, or neither.' });
    await attach(context, { holder: 'incidents', ids: [id], field: 'photoPaths', paths: photoPaths });
    await incidents.insert(context, {
      ...input,
      id,
      driverId: actor.id,
      photoPaths: unique(photoPaths),
      locationText: input.locationText || null,
      otherParty: input.otherParty || null,
    });
    await appendStep(context, id, { kind: 'reported', status: 'reported' });
    await notify(context, {
      ...noticeOf(context, id),
      title: `${INCIDENT_NAMES[input.kind]}${input.injuries ? ' with injuries' : ''}: ${plate}`,
      body: shortened(`${actor.displayName}: ${input.description}`),
      urgent: input.kind === 'accident',
      roles: MANAGERS,
    });
    incidentChanged(context, id, actor.id);
  });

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
  incidentChanged(context, id, incident.driverId);
  return access.reread(context, { id });
};

export const addIncidentPhoto: Service<typeof api.addPhoto> = async (context, { id, path }) => {
  const incident = await access.lock(context, { id });
  await appendPhoto(context, 'incidents', incident, path, MAX_INCIDENT_PHOTOS);
  incidentChanged(context, id, incident.driverId);
  return access.reread(context, { id });
};
