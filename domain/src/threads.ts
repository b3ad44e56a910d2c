import * as z from 'zod';
import { MINUTE_MS } from './dates';
import { endpoint, pageOf, pageQuery } from './endpoint';
import * as field from './fields';
import { photoPath } from './media';

export const MAX_MESSAGE_LENGTH = 4000;
export const deletableUntil = (sentAt: string): number => Date.parse(sentAt) + 5 * MINUTE_MS;

const threadSchema = z
  .object({
    id: field.id.describe('The driver’s id'),
    driverName: z.string(),
    driverStatus: z.enum(['pending', 'active', 'removed']).describe('Only an active driver is notified'),
    lastText: z.string().nullable(),
    lastMessageAt: field.instant.nullable(),
    unanswered: z.boolean().describe('The last message is the driver’s'),
    unread: z.number(),
  })
  .meta({ id: 'Thread' });
export type Thread = z.infer<typeof threadSchema>;

const messageSchema = z
  .object({
    id: field.id,
    threadId: field.id,
    seq: z.number(),
    senderId: field.id,
    senderName: z.string(),
    text: z.string(),
    photoPath: z.string().nullable(),
    writtenAt: field.instant,
    sentAt: field.instant.describe('When it arrived'),
    clientId: z.string().nullable(),
    readBy: z.array(field.id),
  })
  .meta({ id: 'Message' });
export type Message = z.infer<typeof messageSchema>;

export const threadSummarySchema = z.object({
  unanswered: z.number(),
  unread: z.number().describe('For a driver: unread messages in their thread'),
});

export const threadEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/threads',
    summary: 'List threads that have messages, latest first',
    query: pageQuery.extend({ unanswered: field.queryFlag.optional() }),
    response: pageOf(threadSchema),
  }),
  get: endpoint({ method: 'GET', path: '/threads/:id', summary: 'One driver’s thread', response: threadSchema }),
  messages: endpoint({
    method: 'GET',
    path: '/threads/:id/messages',
    summary: 'A thread’s messages, newest first',
    query: pageQuery,
    response: pageOf(messageSchema),
  }),
  send: endpoint({
    method: 'POST',
    path: '/threads/:id/messages',
    summary: 'Send text, a photo, or both',
    body: z.object({
      text: field.text(0, MAX_MESSAGE_LENGTH).default(''),
      photoPath: photoPath.nullish(),
      writtenAt: field.instantInput.optional().describe('When it was written, if it had to wait'),
      clientId: field.clientId.optional(),
    }),
    response: messageSchema,
    creates: true,
    tells: true,
  }),
  removeMessage: endpoint({
    method: 'DELETE',
    path: '/threads/:id/messages/:messageId',
    summary: 'Delete your own message within five minutes',
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/threads/:id/read',
    summary: 'Mark a thread read, up to a message or wholly',
    body: z.object({ seq: field.version.optional() }),
  }),
  events: endpoint({
    method: 'GET',
    path: '/threads/:id/events',
    summary: 'A thread’s live events: `message` with each new message, `change`, `resync`, `ping` and `end`',
    produces: 'text/event-stream',
  }),
};
