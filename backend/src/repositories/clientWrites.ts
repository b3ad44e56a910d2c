import sql from 'sql-template-tag';
import type { Context, Work } from '../context';

interface ClientWrite {
  kind: string;
  recordId: string;
  remains: unknown;
}

/** Records the write, or returns the earlier one with the same clientId, waiting for it if it is under way. */
export function claimClientId(
  { db, actor }: Context,
  clientId: string,
  kind: string,
  recordId: string,
): Promise<ClientWrite> {
  return db.one(sql`
    INSERT INTO client_writes AS w (user_id, client_id, kind, record_id)
    VALUES (${actor.id}, ${clientId}, ${kind}, ${recordId})
    ON CONFLICT (user_id, client_id) DO UPDATE SET kind = w.kind
    RETURNING kind, record_id AS "recordId", remains`);
}

/** Keeps what a repeat is answered with once the record is deleted. */
export function keepRemains<T extends { id: string }>({ db }: Work, record: T): Promise<void> {
  return db.run(sql`UPDATE client_writes SET remains = ${JSON.stringify(record)} WHERE record_id = ${record.id}`);
}
