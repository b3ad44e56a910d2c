import type { PageQuery } from '@corporate-car/domain/endpoint';
import type { Workshop } from '@corporate-car/domain/workshops';
import sql from 'sql-template-tag';
import type { Context, Scope } from '../context';
import { selectPage, type JsonPage } from '../db/pages';
import { writesTo } from './records';
import { visible } from './visibility';

/** `openingHours` is JSON text. */
export const workshops = writesTo<Partial<Omit<Workshop, 'openingHours' | 'version'>> & { openingHours?: string }>(
  'workshops',
  { version: true },
);

const columns = sql`w.id, w.name, w.address, w.phone, w.opening_hours AS "openingHours", w.capacity, w.version`;

export function pageOfWorkshops(context: Context, query: PageQuery): Promise<JsonPage<Workshop>> {
  return selectPage(
    context.db,
    {
      columns,
      from: sql`workshops w`,
      where: [visible(context, 'workshops', 'w')],
      order: { 'lower(w.name)': 'text' },
    },
    query,
  );
}

export function findWorkshop({ db, company }: Scope, id: string): Promise<Workshop | undefined> {
  return db.maybe(sql`SELECT ${columns} FROM workshops w WHERE w.id = ${id} AND w.company_id = ${company.id}`);
}

export function findWorkshopByName({ db, company }: Scope, name: string): Promise<Workshop | undefined> {
  return db.maybe(
    sql`SELECT ${columns} FROM workshops w WHERE w.company_id = ${company.id} AND lower(w.name) = lower(${name})`,
  );
}

export const workshopNames = ({ db, company }: Scope): Promise<Pick<Workshop, 'id' | 'name'>[]> =>
  db.rows(sql`SELECT id, name FROM workshops WHERE company_id = ${company.id} ORDER BY lower(name)`);
