import type { InputOf } from '@corporate-car/domain/endpoint';
import type { Incident, IncidentDetail, incidentEndpoints } from '@corporate-car/domain/incidents';
import sql from 'sql-template-tag';
import type { Context, Scope } from '../context';
import { matching, whether } from '../db/fragments';
import { itemsOf, selectPage, type JsonPage } from '../db/pages';
import { writesTo } from './records';
import { timelineOf } from './timeline';
import { visible } from './visibility';

export const incidents = writesTo<Partial<Omit<Incident, 'plate' | 'driverName' | 'driverPhone' | 'version'>>>(
  'incidents',
  { version: true, createdAt: true },
);

const isOpen = sql`i.status <> 'resolved'`;
const from = sql`incidents i JOIN users u ON u.id = i.driver_id`;
const columns = sql`
  i.id, i.company_id AS "companyId", i.kind, i.status, i.vehicle_id AS "vehicleId",
  (SELECT plate FROM vehicles WHERE id = i.vehicle_id) AS plate, i.driver_id AS "driverId", u.display_name AS "driverName",
  u.phone AS "driverPhone", i.description, i.photo_paths AS "photoPaths", i.lat, i.lng, i.location_text AS "locationText",
  i.injuries, i.other_party AS "otherParty", i.resolution, i.version, i.logged_by_id AS "loggedById",
  iso(coalesce(i.occurred_at, i.created_at)) AS "occurredAt", iso(i.created_at) AS "createdAt"`;

export function pageOfIncidents(
  context: Context,
  query: InputOf<typeof incidentEndpoints.list>,
): Promise<JsonPage<Incident>> {
  const { status, kind, vehicleId, driverId } = query;
  const where = [
    visible(context, 'incidents', 'i'),
    ...matching('i', { status, kind, vehicleId, driverId }),
    whether(query.open, isOpen),
  ];
  return selectPage(context.db, { columns, from, where, order: { 'i.seq': 'bigint' }, descending: true }, query);
}

export function mostUrgentAccidents(context: Context): Promise<Incident[]> {
  const where = [visible(context, 'incidents', 'i'), sql`i.kind = 'accident' AND i.status = 'reported'`];
  const order = { 'i.injuries': 'boolean', 'i.seq': 'bigint' } as const;
  return itemsOf(selectPage(context.db, { columns, from, where, order, descending: true }, { limit: 3 }));
}

export function findIncident({ db, company }: Scope, id: string): Promise<IncidentDetail | undefined> {
  return db.maybe(
    sql`SELECT ${columns}, ${timelineOf(sql`i.id`)} AS timeline FROM ${from} WHERE i.id = ${id} AND i.company_id = ${company.id}`,
  );
}
