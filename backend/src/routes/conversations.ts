import { EVERYONE, FLEET } from '@corporate-car/domain/members';
import { supportTicketEndpoints as ticket } from '@corporate-car/domain/supportTickets';
import { threadEndpoints as thread } from '@corporate-car/domain/threads';
import { threadStream } from '../controllers/streams';
import { messageRecall } from '../services/recalls';
import * as tickets from '../services/supportTickets';
import * as threads from '../services/threads';
import { rawRoute, route } from './route';

export const conversationRoutes = [
  route(thread.list, FLEET, threads.listThreads),
  route(thread.get, FLEET, threads.getThread),
  route(thread.messages, FLEET, threads.listMessages),
  route(thread.send, FLEET, threads.sendMessage, { recall: messageRecall }),
  route(thread.removeMessage, FLEET, threads.removeMessage),
  route(thread.markRead, FLEET, threads.markThreadRead),
  rawRoute(thread.events, FLEET, threadStream),

  route(ticket.list, EVERYONE, tickets.listTickets),
  route(ticket.get, EVERYONE, tickets.getTicket),
  route(ticket.create, EVERYONE, tickets.createTicket),
  route(ticket.reply, EVERYONE, tickets.replyToTicket),
  route(ticket.correct, EVERYONE, tickets.correctTicket),
  route(ticket.close, EVERYONE, tickets.closeTicket),
];
