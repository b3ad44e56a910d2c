import sql, { raw } from 'sql-template-tag';
import type { Scope } from '../context';
import { assignments, manyValues, values, versioned } from '../db/fragments';
import { holdCurrency } from './companies';
import type { Table } from './visibility';

/** The four writes that read alike for every table, each scoped by company. */
export interface Writes<Row, Changes> {
  insert: (scope: Scope, row: Row) => Promise<void>;
  insertMany: (scope: Scope, rows: Row[]) => Promise<void>;
  update: (scope: Scope, id: string, changes: Partial<Changes>) => Promise<void>;
  remove: (scope: Scope, id: string) => Promise<void>;
}

export function writesTo<Row extends object, Changes = Row>(
  table: Table,
  has: { version?: true; createdAt?: true; amounts?: true } = {},
): Writes<Row, Changes> {
  const stamped = ({ company, now }: Scope, row: Row): object => ({
    ...row,
    companyId: company.id,
    ...(has.createdAt && { createdAt: now }),
  });
  return {
    insert: async (scope, row) => {
      if (has.amounts) await holdCurrency(scope);
      await scope.db.run(sql`INSERT INTO ${raw(table)} ${values(stamped(scope, row))}`);
    },
    insertMany: async (scope, rows) => {
      if (rows.length === 0) return;
      if (has.amounts) await holdCurrency(scope);
      const all = rows.map((row) => stamped(scope, row));
      await scope.db.run(sql`INSERT INTO ${manyValues(table, all)}`);
    },
    update: async ({ db, company }, id, changes) => {
      if (!has.version && Object.values(changes).every((value) => value === undefined)) return;
      await db.run(
        sql`UPDATE ${raw(table)} SET ${has.version ? versioned(changes) : assignments(changes)} WHERE id = ${id} AND company_id = ${company.id}`,
      );
    },
    remove: ({ db, company }, id) =>
      db.run(sql`DELETE FROM ${raw(table)} WHERE id = ${id} AND company_id = ${company.id}`),
  };
}
