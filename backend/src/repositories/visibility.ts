import { isManager } from '@corporate-car/domain/members';
import { SUPPORT_ROLES } from '@corporate-car/domain/supportTickets';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import type { Actor, Context } from '../context';
import { among } from '../db/fragments';

/** Which rows a member sees in their company; `true` is all of them. */
type Rule = (row: Sql, actor: Actor) => Sql | true;

const managersOr =
  (rule: Rule): Rule =>
  (row, actor) =>
    isManager(actor.role) || (actor.role === 'driver' ? rule(row, actor) : raw('false'));

const ofMyCars: Rule = (row, actor) => sql`${row}.vehicle_id ${among(actor.vehicleIds)}`;
const mine: Rule = (row, actor) => sql`${row}.driver_id = ${actor.id}`;
const ownedByMeOrMyCars: Rule = (row, actor) => sql`${row}.owner_id ${among([actor.id, ...actor.vehicleIds])}`;

/** The one statement of who sees what. Lists, totals, single records and files all ask it. */
const RULES = {
  vehicles: managersOr((row, actor) => sql`${row}.id ${among(actor.vehicleIds)}`),
  service_requests: managersOr((row, actor) => sql`${mine(row, actor)} OR ${ofMyCars(row, actor)}`),
  documents: managersOr(ownedByMeOrMyCars),
  standings: managersOr(ownedByMeOrMyCars),
  maintenance_plans: managersOr(ofMyCars),
  odometer_readings: managersOr(ofMyCars),
  expenses: managersOr(
    (row, actor) => sql`${ofMyCars(row, actor)} AND (${row}.category <> 'fine' OR ${mine(row, actor)})`,
  ),
  fines: managersOr(mine),
  incidents: managersOr(mine),
  threads: managersOr((row, actor) => sql`${row}.id = ${actor.id}`),
  messages: managersOr((row, actor) => sql`${row}.thread_id = ${actor.id}`),
  workshops: managersOr(() => true),
  policies: managersOr((row) => sql`${row}.status = 'published'`),
  users: (row, actor) => isManager(actor.role) || sql`${row}.id = ${actor.id}`,
  support_tickets: (row, actor) => SUPPORT_ROLES.includes(actor.role) || sql`${row}.user_id = ${actor.id}`,
  deletion_requests: (row, actor) => actor.role === 'admin' || sql`${row}.user_id = ${actor.id}`,
  notifications: (row, actor) => sql`${row}.user_id = ${actor.id}`,
} satisfies Record<string, Rule>;

export type Table = keyof typeof RULES;

export function visible({ actor, company }: Context, table: Table, alias: string): Sql {
  const row = raw(alias);
  const rule = RULES[table](row, actor);
  return sql`${row}.company_id = ${company.id} ${rule === true ? empty : sql`AND (${rule})`}`;
}

/** Undefined when the company has no such record. `lock` holds it against other changes until the commit. */
export async function maySee(context: Context, table: Table, id: string, lock: boolean): Promise<boolean | undefined> {
  const [allowed] = await context.db.column<boolean>(sql`
    SELECT (${visible(context, table, 't')}) IS TRUE FROM ${raw(table)} t
    WHERE t.id = ${id} AND t.company_id = ${context.company.id} ${lock ? raw('FOR NO KEY UPDATE') : empty}`);
  return allowed;
}
