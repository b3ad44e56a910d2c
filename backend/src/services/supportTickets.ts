import {
  SUPPORT_ROLES,
  type SupportTicket,
  type supportTicketEndpoints as api,
} from '@corporate-car/domain/supportTickets';
import { shortened } from '@corporate-car/domain/words';
import type { Context } from '../context';
import { findTicket, insertTicketMessage, tickets } from '../repositories/supportTickets';
import { accessTo } from './shared/access';
import { changed, notify } from './shared/live';
import { once, type Service } from './shared/service';

export { pageOfTickets as listTickets } from '../repositories/supportTickets';

type Ticket = Pick<SupportTicket, 'id' | 'userId' | 'subject'>;

const access = accessTo('support_tickets', 'ticket', findTicket);
export const getTicket = access.get;

async function setStatus(
  context: Context,
  { id, userId }: Ticket,
  status: SupportTicket['status'],
): Promise<SupportTicket> {
  await tickets.update(context, id, { status, updatedAt: context.now.toISOString() });
  changed(context, 'supportTickets', { id, roles: SUPPORT_ROLES, userIds: [userId] });
  return access.reread(context, { id });
}

async function write(context: Context, ticket: Ticket, text: string): Promise<SupportTicket> {
  const { actor } = context;
  const asking = actor.id === ticket.userId;
  await insertTicketMessage(context, ticket.id, text);
  await notify(context, {
    category: 'chat',
    title: `${asking ? 'Support ticket' : 'Support answered'}: ${ticket.subject}`,
    body: shortened(`${actor.displayName}: ${text}`),
    refPath: `/support-tickets/${ticket.id}`,
    exceptUserId: actor.id,
    aboutUserId: actor.id,
    ...(asking ? { roles: SUPPORT_ROLES } : { userIds: [ticket.userId] }),
  });
  return setStatus(context, ticket, asking ? 'open' : 'answered');
}

export const createTicket: Service<typeof api.create> = (context, { subject, text, clientId }) =>
  once(context, { kind: 'ticket', clientId, find: findTicket }, async (id) => {
    const ticket = { id, userId: context.actor.id, subject };
    await tickets.insert(context, { ...ticket, status: 'open', updatedAt: context.now.toISOString() });
    return write(context, ticket, text);
  });

export const replyToTicket: Service<typeof api.reply> = (context, { id, text, clientId }) =>
  once(context, { kind: `reply:${id}`, clientId, find: () => access.get(context, { id }) }, async () =>
    write(context, await access.lock(context, { id }), text),
  );

export const closeTicket: Service<typeof api.close> = async (context, which) =>
  setStatus(context, await access.lock(context, which), 'closed');
