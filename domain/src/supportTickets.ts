import * as z from 'zod';
import { endpoint, pageOf, pageQuery } from './endpoint';
import * as field from './fields';
import type { Role } from './members';

export const TICKET_STATUSES = ['open', 'answered', 'closed'] as const;
export const SUPPORT_ROLES: Role[] = ['support', 'admin'];

const ticketSchema = z
  .object({
    id: field.id,
    userId: field.id,
    userName: z.string(),
    subject: z.string(),
    status: z.enum(TICKET_STATUSES),
    updatedAt: field.instant,
    messages: z.array(
      z.object({
        by: field.id,
        byName: z.string(),
        text: z.string(),
        at: field.instant,
        corrections: z.number().describe('How often its author has corrected it'),
      }),
    ),
  })
  .meta({ id: 'SupportTicket' });
export type SupportTicket = z.infer<typeof ticketSchema>;

const [subject, text] = [field.text(1, 200), field.text(1, 4000)];
const reply = z.object({ text, clientId: field.clientId.optional() });

export const supportTicketEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/support-tickets',
    summary: 'List tickets, latest first: your own, or all for support agents and admins',
    query: pageQuery.extend({ status: z.enum(TICKET_STATUSES).optional() }),
    response: pageOf(ticketSchema),
  }),
  get: endpoint({ method: 'GET', path: '/support-tickets/:id', summary: 'One ticket', response: ticketSchema }),
  create: endpoint({
    method: 'POST',
    path: '/support-tickets',
    summary: 'Ask support',
    body: reply.extend({ subject }),
    response: ticketSchema,
    creates: true,
    tells: true,
  }),
  reply: endpoint({
    method: 'POST',
    path: '/support-tickets/:id/messages',
    summary: 'Reply. An agent’s reply makes it answered, the user’s makes it open',
    body: reply,
    response: ticketSchema,
    creates: true,
    tells: true,
  }),
  correct: endpoint({
    method: 'PATCH',
    path: '/support-tickets/:id',
    summary: 'Correct your latest message in a ticket, or the subject of your own ticket',
    body: z.object({ subject, text }).partial(),
    response: ticketSchema,
    tells: true,
  }),
  close: endpoint({
    method: 'POST',
    path: '/support-tickets/:id/close',
    summary: 'Close a ticket, and tell the other side',
    response: ticketSchema,
    tells: true,
  }),
};
