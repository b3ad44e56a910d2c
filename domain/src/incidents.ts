import * as z from 'zod';
import { endpoint, pageOf, pageQuery } from './endpoint';
import * as field from './fields';
import { photoPath } from './media';
import { isManager, type Role } from './members';
import { timelineEntrySchema } from './timeline';

export const MAX_INCIDENT_PHOTOS = 10;
const INCIDENT_STATUSES = ['reported', 'acknowledged', 'in_progress', 'resolved'] as const;
const status = z.enum(INCIDENT_STATUSES);
export type IncidentStatus = z.infer<typeof status>;

/** An incident moves forward only, and may skip steps. */
export const statusesAfter = (current: IncidentStatus): IncidentStatus[] =>
  INCIDENT_STATUSES.slice(INCIDENT_STATUSES.indexOf(current) + 1);

const kind = z.enum(['technical', 'accident']);
export const INCIDENT_NAMES: Record<z.infer<typeof kind>, string> = {
  technical: 'Technical problem',
  accident: 'Accident',
};

export const incidentName = (incident: Pick<Incident, 'kind' | 'injuries'>): string =>
  `${INCIDENT_NAMES[incident.kind]}${incident.injuries ? ' with injuries' : ''}`;

/** A manager may correct any report, and a driver the one that they wrote until it is resolved. */
export const mayCorrect = ({ driverId, loggedById, status }: Incident, user: { id: string; role: Role }): boolean =>
  isManager(user.role) || (driverId === user.id && !loggedById && status !== 'resolved');

const incidentSchema = z
  .object({
    id: field.id,
    companyId: field.id,
    kind,
    status,
    vehicleId: field.id,
    plate: z.string(),
    driverId: field.id,
    driverName: z.string(),
    driverPhone: z.string().nullable(),
    loggedById: field.id.nullable().describe('The manager who logged it in its driver’s name'),
    description: z.string(),
    photoPaths: z.array(z.string()),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    locationText: z.string().nullable(),
    injuries: z.boolean(),
    otherParty: z.string().nullable(),
    resolution: z.string().nullable(),
    version: z.number(),
    occurredAt: field.instant,
    createdAt: field.instant.describe('When the report arrived'),
  })
  .meta({ id: 'Incident' });
export type Incident = z.infer<typeof incidentSchema>;

const response = incidentSchema.extend({ timeline: z.array(timelineEntrySchema) });
export type IncidentDetail = z.infer<typeof response>;

export const incidentSummarySchema = z.object({
  open: z.number(),
  accidents: z.array(incidentSchema).describe('The first few that no manager has acknowledged, injuries first'),
});

const report = z.object({
  vehicleId: field.id,
  driverId: field.id.nullish().describe('A manager may name the driver. Null is the sender'),
  kind,
  description: field.description,
  occurredAt: field.instantInput
    .optional()
    .describe('When it happened. A time after its arrival counts as its arrival'),
  injuries: z.boolean(),
  lat: z.number().min(-90).max(90).nullish(),
  lng: z.number().min(-180).max(180).nullish(),
  locationText: field.text(0, 500).nullish(),
  otherParty: field.text(0, 2000).nullish(),
  photoPaths: z.array(photoPath).max(MAX_INCIDENT_PHOTOS, `Add at most ${MAX_INCIDENT_PHOTOS} photos.`).optional(),
});

export const incidentEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/incidents',
    summary: 'List problems and accidents, newest first',
    query: pageQuery.extend({
      status: status.optional(),
      open: field.queryFlag.optional(),
      kind: kind.optional(),
      vehicleId: field.id.optional(),
      driverId: field.id.optional(),
    }),
    response: pageOf(incidentSchema),
  }),
  get: endpoint({ method: 'GET', path: '/incidents/:id', summary: 'One incident, with its timeline', response }),
  create: endpoint({
    method: 'POST',
    path: '/incidents',
    summary: 'Report a problem or an accident. Every manager is told at once',
    body: report.extend({ injuries: z.boolean().default(false), clientId: field.clientId.optional() }),
    response,
    creates: true,
    tells: true,
  }),
  correct: endpoint({
    method: 'POST',
    path: '/incidents/:id/correct',
    summary: 'Correct what a report says: its author until it is resolved, a manager at any time',
    body: report.extend({ version: field.version }).partial(),
    response,
    tells: true,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/incidents/:id',
    summary: 'Move an incident forward. Resolving needs a note',
    body: z.object({ status, resolution: field.text(1, 2000).nullable(), version: field.version }).partial(),
    response,
    tells: true,
  }),
  addPhoto: endpoint({
    method: 'POST',
    path: '/incidents/:id/photos',
    summary: 'Add a photo that was uploaded after the report',
    body: z.object({ path: photoPath }),
    response,
  }),
};
