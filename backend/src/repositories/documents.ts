import { addDays } from '@corporate-car/domain/dates';
import {
  documentSchema,
  type Document,
  type documentEndpoints,
  type DocumentStatus,
} from '@corporate-car/domain/documents';
import type { InputOf, PageQuery } from '@corporate-car/domain/endpoint';
import type { TermFacts } from '@corporate-car/domain/renewals';
import { EXPIRING_DAYS } from '@corporate-car/domain/validity';
import sql, { type Sql } from 'sql-template-tag';
import type { Context, Scope } from '../context';
import { among, matching, whether } from '../db/fragments';
import { jsonOfItem } from '../db/jsonOfItem';
import { selectPage, type JsonPage, type Order } from '../db/pages';
import { writesTo } from './records';
import { visible } from './visibility';

export interface DocumentRow extends Pick<
  Document,
  'id' | 'type' | 'title' | 'number' | 'issuedOn' | 'validFrom' | 'expiresOn' | 'scanPath' | 'renews'
> {
  vehicleId: string | null;
  driverId: string | null;
}

type Chain = Pick<TermFacts, 'chainId' | 'chainPosition'>;

export const documents = writesTo<
  DocumentRow & Partial<Chain>,
  DocumentRow & Pick<Document, 'remindedStages'> & Pick<TermFacts, 'retiredOn'>
>('documents', { version: true, createdAt: true });

export const chainColumns = sql`coalesce(d.chain_id, d.id) AS "chainId", d.chain_position AS "chainPosition"`;

export async function chainsOf({ db }: Scope, ids: string[]): Promise<Map<string, Chain>> {
  const rows = await db.rows<Chain & { id: string }>(
    sql`SELECT d.id, ${chainColumns} FROM documents d WHERE d.id ${among(ids)}`,
  );
  return new Map(rows.map(({ id, ...chain }) => [id, chain]));
}

const from = sql`documents d LEFT JOIN LATERAL (SELECT id, valid_from FROM documents WHERE predecessor_id = d.id LIMIT 1) successor ON true`;
const json = jsonOfItem(documentSchema);
const order: Order = { 'd.ends_on': 'date', 'd.id': 'uuid' };

export const ownerColumns = sql`
  CASE WHEN d.vehicle_id IS NULL THEN 'driver' ELSE 'vehicle' END AS "ownerType", d.owner_id AS "ownerId",
  coalesce((SELECT plate FROM vehicles WHERE id = d.vehicle_id), (SELECT display_name FROM users WHERE id = d.driver_id)) AS "ownerName"`;

function statuses({ today }: Scope): Record<DocumentStatus, Sql> {
  const horizon = addDays(today, EXPIRING_DAYS);
  return {
    expired: sql`d.ends_on < ${today}`,
    expiring: sql`d.ends_on BETWEEN ${today} AND ${horizon}`,
    valid: sql`d.ends_on > ${horizon}`,
  };
}

function columns(scope: Scope): Sql {
  const { expired, valid } = statuses(scope);
  return sql`
    d.id, d.company_id AS "companyId", ${ownerColumns}, d.type, d.title, d.number, d.issued_on AS "issuedOn",
    d.valid_from AS "validFrom", d.expires_on AS "expiresOn", d.scan_path AS "scanPath",
    CASE WHEN ${expired} THEN 'expired' WHEN ${valid} THEN 'valid' ELSE 'expiring' END AS status,
    d.expires_on - ${scope.today}::date AS "daysLeft", d.watched, d.reminded_stages AS "remindedStages",
    CASE WHEN d.remind_on IS NOT NULL THEN greatest(d.remind_on, ${scope.today}) END AS "nextReminderOn",
    d.renews, d.predecessor_id AS "predecessorId", successor.id AS "successorId", successor.valid_from AS "successorFrom",
    d.retired_on IS NOT NULL AS retired, d.version`;
}

export function pageOfDocuments(
  context: Context,
  query: InputOf<typeof documentEndpoints.list>,
): Promise<JsonPage<Document>> {
  const { ownerId, ownerType, type, status } = query;
  const where = [
    visible(context, 'documents', 'd'),
    ...matching('d', { ownerId, type }),
    ownerType && whether(ownerType === 'driver', sql`d.vehicle_id IS NULL`),
    status && statuses(context)[status],
    whether(query.watched, sql`d.watched`),
    whether(query.renewable, sql`d.watched AND successor.id IS NULL`),
  ];
  return selectPage(context.db, { columns: columns(context), json, from, where, order }, query);
}

/** What is watched, and what has been renewed but is still running. */
export function pageOfDocumentsToExport(
  context: Context,
  query: PageQuery,
): Promise<JsonPage<Document & { email: string | null }>> {
  const current = sql`d.watched OR (
    d.retired_on IS NULL AND successor.valid_from > ${context.today} AND EXISTS (SELECT FROM standings WHERE owner_id = d.owner_id))`;
  const withEmail = sql`${columns(context)}, (SELECT email FROM users WHERE id = d.driver_id) AS email`;
  return selectPage(
    context.db,
    { columns: withEmail, from, where: [visible(context, 'documents', 'd'), current], order },
    query,
  );
}

function documentsWhere(scope: Scope, condition: Sql): Promise<Document[]> {
  return scope.db.rows(
    sql`SELECT ${columns(scope)} FROM ${from} WHERE d.company_id = ${scope.company.id} AND ${condition} ORDER BY d.valid_from DESC, d.expires_on DESC`,
  );
}

export const findDocument = async (scope: Scope, id: string): Promise<Document | undefined> =>
  (await documentsWhere(scope, sql`d.id = ${id}`))[0];

export const documentsOf = (scope: Scope, ownerIds: string[]): Promise<Document[]> =>
  documentsWhere(scope, sql`d.owner_id ${among(ownerIds)}`);

export async function lockDocuments(scope: Scope, ids: string[]): Promise<Document[]> {
  await scope.db.run(
    sql`SELECT FROM documents WHERE id ${among(ids)} AND company_id = ${scope.company.id} ORDER BY id FOR NO KEY UPDATE`,
  );
  return documentsWhere(scope, sql`d.id ${among(ids)}`);
}

export function countExpiriesByMonth(context: Context, until: string): Promise<{ month: string; count: number }[]> {
  return context.db.rows(sql`
    SELECT to_char(ends_on, 'YYYY-MM') AS month, sum(count) AS count FROM (
      SELECT d.ends_on, count(*) FROM documents d
      WHERE ${visible(context, 'documents', 'd')} AND d.watched AND d.ends_on >= ${context.today} AND d.ends_on < ${until}
      GROUP BY d.ends_on) days
    GROUP BY 1`);
}
