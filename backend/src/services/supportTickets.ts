import {
  SUPPORT_ROLES,
  type SupportTicket,
  type supportTicketEndpoints as api,
} from '@corporate-car/domain/supportTickets';
import { shortened } from '@corporate-car/domain/words';
import type { Context } from '../context';
import { forbidden } from '../errors';
import {
  correctLatestMessage,
  findTicket,
  findTickets,
  insertTicketMessage,
  tickets,
} from '../repositories/supportTickets';
import { accessTo } from './shared/access';
import { consequence } from './shared/consequences';
import { differences } from './shared/input';
import { changed, notify, reviewNotices } from './shared/live';
import { once, type Service } from './shared/service';

export { pageOfTickets as listTickets } from '../repositories/supportTickets';

const access = accessTo('support_tickets', 'ticket', findTicket);
export const getTicket = access.get;

const pathOf = (id: string): string => `/support-tickets/${id}`;

/** A notice that quotes a message holds until the message is corrected, and one of the closing until the next message. */
const quoting = (position: number, corrections: number): string => `message:${position}:${corrections}`;
const closing = ({ messages }: SupportTicket): string => `closed:${messages.length}`;

/** Which of a ticket's notices apply, and to whom. */
export const ticketsChanged = consequence(async (scope, ids) =>
  reviewNotices(
    scope,
    (await findTickets(scope, ids)).map((ticket) => ({
      refPath: pathOf(ticket.id),
      premises: [closing(ticket), ...ticket.messages.map(({ corrections }, index) => quoting(index, corrections))],
      readers: { roles: SUPPORT_ROLES, userIds: [ticket.userId] },
    })),
  ),
);

async function save(
  context: Context,
  id: string,
  changes: Partial<Pick<SupportTicket, 'status' | 'subject'>>,
): Promise<SupportTicket> {
  await tickets.update(context, id, { ...changes, updatedAt: context.now.toISOString() });
  ticketsChanged(context, [id]);
  const ticket = await access.reread(context, { id });
  changed(context, 'supportTickets', { id, roles: SUPPORT_ROLES, userIds: [ticket.userId] });
  return ticket;
}

async function tellOtherSide(
  context: Context,
  ticket: SupportTicket,
  { news, text, premise }: { news: string; text: string; premise: string },
): Promise<SupportTicket> {
  const { actor } = context;
  await notify(context, {
    category: 'chat',
    title: `${news}: ${ticket.subject}`,
    body: shortened(text),
    refPath: pathOf(ticket.id),
    premise,
    exceptUserId: actor.id,
    aboutUserId: actor.id,
    ...(actor.id === ticket.userId ? { roles: SUPPORT_ROLES } : { userIds: [ticket.userId] }),
  });
  return ticket;
}

function latestOwnMessage({ actor }: Context, { messages }: SupportTicket): { text: string; premise: string } {
  const position = messages.findLastIndex(({ by }) => by === actor.id);
  const message = messages[position];
  if (!message) throw forbidden('You have written nothing in this ticket that you could correct.');
  return { text: message.text, premise: quoting(position, message.corrections) };
}

function tellOfMessage(context: Context, ticket: SupportTicket): Promise<SupportTicket> {
  const { actor } = context;
  const { text, premise } = latestOwnMessage(context, ticket);
  const news = actor.id === ticket.userId ? 'Support ticket' : 'Support answered';
  return tellOtherSide(context, ticket, { news, text: `${actor.displayName}: ${text}`, premise });
}

async function write(context: Context, id: string, userId: string, text: string): Promise<SupportTicket> {
  await insertTicketMessage(context, id, text);
  return tellOfMessage(context, await save(context, id, { status: context.actor.id === userId ? 'open' : 'answered' }));
}

export const createTicket: Service<typeof api.create> = (context, { subject, text, clientId }) =>
  once(context, { kind: 'ticket', clientId, find: findTicket }, async (id) => {
    const userId = context.actor.id;
    await tickets.insert(context, { id, userId, subject, status: 'open', updatedAt: context.now.toISOString() });
    return write(context, id, userId, text);
  });

export const replyToTicket: Service<typeof api.reply> = (context, { id, text, clientId }) =>
  once(context, { kind: `reply:${id}`, clientId, find: () => access.get(context, { id }) }, async () =>
    write(context, id, (await access.lock(context, { id })).userId, text),
  );

export const correctTicket: Service<typeof api.correct> = async (context, { id, ...input }) => {
  const ticket = await access.lock(context, { id });
  const written = latestOwnMessage(context, ticket).text;
  const { subject, text } = differences({ subject: ticket.subject, text: written }, input);
  if (!subject && !text) return ticket;
  if (subject && context.actor.id !== ticket.userId) throw forbidden('Only whoever asked can change the subject.');
  // The message's notice quotes the subject too, so either correction replaces it.
  await correctLatestMessage(context, id, text ?? written);
  return tellOfMessage(context, await save(context, id, { subject }));
};

export const closeTicket: Service<typeof api.close> = async (context, { id }) => {
  const ticket = await access.lock(context, { id });
  if (ticket.status === 'closed') return ticket;
  return tellOtherSide(context, await save(context, id, { status: 'closed' }), {
    news: 'Ticket closed',
    text: `${context.actor.displayName} closed it. A reply opens it again.`,
    premise: closing(ticket),
  });
};
