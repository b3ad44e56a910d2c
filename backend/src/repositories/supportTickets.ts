import type { InputOf } from '@corporate-car/domain/endpoint';
import type { SupportTicket, supportTicketEndpoints } from '@corporate-car/domain/supportTickets';
import sql from 'sql-template-tag';
import type { Context, Scope } from '../context';
import { idArray, matching, values } from '../db/fragments';
import { selectPage, type JsonPage } from '../db/pages';
import { writesTo } from './records';
import { visible } from './visibility';

export const tickets = writesTo<Omit<SupportTicket, 'userName' | 'messages'>>('support_tickets');

const columns = sql`
  t.id, t.user_id AS "userId", (SELECT display_name FROM users WHERE id = t.user_id) AS "userName", t.subject, t.status,
  iso(t.updated_at) AS "updatedAt", ARRAY(
    SELECT json_build_object('by', u.id, 'byName', u.display_name, 'text', m.text, 'at', iso(m.at), 'corrections', m.corrections)
    FROM ticket_messages m JOIN users u ON u.id = m.author_id WHERE m.ticket_id = t.id ORDER BY m.seq) AS messages`;

export function pageOfTickets(
  context: Context,
  query: InputOf<typeof supportTicketEndpoints.list>,
): Promise<JsonPage<SupportTicket>> {
  const where = [visible(context, 'support_tickets', 't'), ...matching('t', { status: query.status })];
  return selectPage(
    context.db,
    {
      columns,
      from: sql`support_tickets t`,
      where,
      order: { 't.updated_at': 'timestamptz', 't.id': 'uuid' },
      descending: true,
    },
    query,
  );
}

export function findTicket({ db, company }: Scope, id: string): Promise<SupportTicket | undefined> {
  return db.maybe(sql`SELECT ${columns} FROM support_tickets t WHERE t.id = ${id} AND t.company_id = ${company.id}`);
}

export const findTickets = ({ db }: Scope, ids: string[]): Promise<SupportTicket[]> =>
  db.rows(sql`SELECT ${columns} FROM support_tickets t WHERE t.id = ANY (${idArray(ids)})`);

export function insertTicketMessage(
  { db, company, actor, now }: Context,
  ticketId: string,
  text: string,
): Promise<void> {
  return db.run(
    sql`INSERT INTO ticket_messages ${values({ ticketId, text, companyId: company.id, authorId: actor.id, at: now })}`,
  );
}

export function correctLatestMessage({ db, actor }: Context, ticketId: string, text: string): Promise<void> {
  return db.run(sql`
    UPDATE ticket_messages SET text = ${text}, corrections = corrections + 1
    WHERE ticket_id = ${ticketId}
      AND seq = (SELECT max(seq) FROM ticket_messages WHERE ticket_id = ${ticketId} AND author_id = ${actor.id})`);
}
