import sql, { empty, join, raw, type Sql } from 'sql-template-tag';
import type { Scope } from '../context';
import { allOf, idArray } from '../db/fragments';
import { goesWith } from './erasure';

/** A column of narrative text. Its fragments call the row `t`. */
interface Narrative {
  /** The columns of the record's id and, where a record has many such rows, of their number. */
  key?: [id: string, entry: string];
  versioned?: true;
  only?: Sql;
  /** Gives the `name`, `path` and `owner` of the record that the text is part of. */
  record: Sql;
  label?: string;
}

const plate = sql`(SELECT plate FROM vehicles WHERE id = r.vehicle_id)`;
const request = (id: Sql): Sql => sql`
  SELECT 'Request #' || number, '/service-requests/' || id, driver_id FROM service_requests r WHERE id = ${id}`;
const incident = (id: Sql, owner = sql`driver_id`): Sql => sql`
  SELECT 'Incident, ' || ${plate}, '/incidents/' || id, ${owner} FROM incidents r WHERE id = ${id}`;
const fine = (id: Sql): Sql =>
  sql`SELECT 'Fine, ' || ${plate}, '/fines/' || id, driver_id FROM fines r WHERE id = ${id}`;
const ticket = (id: Sql): Sql => sql`SELECT 'Support ticket', '/support-tickets/' || ${id}, NULL::uuid`;
const [itself, itsRecord] = [sql`t.id`, sql`t.record_id`];

/** The only text that an erasure changes. The names are stored in `name_places`, so they stay as they are. */
export const NARRATIVES = {
  'service_requests.description': { versioned: true, record: request(itself) },
  // That of a scheduled visit is worked out from its timeline.
  'service_requests.note': {
    versioned: true,
    only: sql`t.status <> 'scheduled'`,
    record: request(itself),
    label: 'latest note',
  },
  'incidents.description': { versioned: true, record: incident(itself) },
  'incidents.resolution': { versioned: true, record: incident(itself), label: 'resolution' },
  // It is about somebody else, so it is nobody's own.
  'incidents.other_party': { versioned: true, record: incident(itself, sql`NULL::uuid`), label: 'other party' },
  'timeline_entries.text': {
    key: ['record_id', 'seq'],
    record: join([request(itsRecord), incident(itsRecord), fine(itsRecord)], ' UNION ALL '),
    label: 'timeline',
  },
  'expenses.note': {
    // That of a paid fine repeats the offence and its reference.
    only: sql`t.category <> 'fine' OR t.source_id IS NULL`,
    record: sql`
      SELECT 'Expense, ' || plate, '/expenses?vehicleId=' || id, (SELECT driver_id FROM service_requests WHERE id = t.source_id)
      FROM vehicles WHERE id = t.vehicle_id`,
  },
  'maintenance_plans.name': {
    versioned: true,
    record: sql`SELECT 'Plan, ' || plate, '/maintenance-plans/' || t.id, NULL::uuid FROM vehicles WHERE id = t.vehicle_id`,
  },
  'messages.text': {
    record: sql`SELECT 'Chat with ' || display_name, '/threads/' || id, id FROM users WHERE id = t.thread_id`,
  },
  'support_tickets.subject': { record: ticket(itself), label: 'subject' },
  'ticket_messages.text': { key: ['ticket_id', 'seq'], record: ticket(sql`t.ticket_id`) },
} satisfies Record<string, Narrative>;

export type NarrativeName = keyof typeof NARRATIVES;
const NAMES = Object.keys(NARRATIVES) as NarrativeName[];

export interface TextKey {
  narrative: NarrativeName;
  recordId: string;
  /** 0 where the record has one such text. */
  entry: number;
}

export interface StoredText extends TextKey {
  text: string;
  where: string;
  refPath: string | null;
  ownerId: string | null;
}

function partsOf(name: NarrativeName): Narrative & { table: string; column: Sql; id: Sql; entry: Sql } {
  const [table = '', column = ''] = name.split('.');
  const narrative: Narrative = NARRATIVES[name];
  const [id, entry] = narrative.key?.map((key) => `t.${key}`) ?? [];
  return { ...narrative, table, column: raw(column), id: raw(id ?? 't.id'), entry: raw(entry ?? '0') };
}

function selectTexts({ db, company }: Scope, name: NarrativeName, chosen: Sql, lock: boolean): Promise<StoredText[]> {
  const { table, column, id, entry, only, record, label } = partsOf(name);
  return db.rows(sql`
    SELECT ${name}::text AS narrative, ${id} AS "recordId", ${entry} AS entry, t.${column} AS text,
      concat_ws(', ', record.name, ${label}::text) AS "where", record.path AS "refPath", record.owner AS "ownerId"
    FROM ${raw(table)} t LEFT JOIN LATERAL (${record}) record (name, path, owner) ON true
    WHERE ${allOf(sql`t.company_id = ${company.id} AND t.${column} IS NOT NULL`, only, chosen)}
    ORDER BY 2, 3 ${lock ? raw('FOR NO KEY UPDATE OF t') : empty}`);
}

/** The texts that match a regular expression, without those that go whole with the member's data. */
export async function textsMatching(
  scope: Scope,
  { userId, sieve }: { userId: string; sieve: string },
  lock: boolean,
): Promise<StoredText[]> {
  const texts: StoredText[][] = [];
  for (const name of NAMES) {
    const { table, column } = partsOf(name);
    const goes = goesWith(userId)[table];
    texts.push(await selectTexts(scope, name, allOf(sql`t.${column} ~ ${sieve}`, goes && sql`NOT (${goes})`), lock));
  }
  return texts.flat();
}

/** With the other entries of the same records. */
export async function textsAt(scope: Scope, keys: TextKey[], lock: boolean): Promise<StoredText[]> {
  const texts: StoredText[][] = [];
  for (const name of NAMES) {
    const ids = keys.filter(({ narrative }) => narrative === name).map(({ recordId }) => recordId);
    if (ids.length > 0)
      texts.push(await selectTexts(scope, name, sql`${partsOf(name).id} = ANY (${idArray(ids)})`, lock));
  }
  return texts.flat();
}

export async function rewriteTexts({ db, company }: Scope, texts: StoredText[]): Promise<void> {
  for (const name of NAMES) {
    const rows = texts.filter(({ narrative }) => narrative === name);
    if (rows.length === 0) continue;
    const { table, column, id, entry, versioned } = partsOf(name);
    await db.run(sql`
      UPDATE ${raw(table)} t SET ${column} = new.text ${versioned ? raw(', version = version + 1') : empty}
      FROM json_to_recordset(${JSON.stringify(rows)}) AS new ("recordId" uuid, entry bigint, text text)
      WHERE ${id} = new."recordId" AND ${entry} = new.entry AND t.company_id = ${company.id}`);
  }
}
