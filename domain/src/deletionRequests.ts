import * as z from 'zod';
import { endpoint, pageOf, pageQuery } from './endpoint';
import * as field from './fields';

export const DELETION_DEADLINE_DAYS = 30;
export const DELETED_USER = 'Deleted user';

const status = z.enum(['received', 'done']);
const response = z
  .object({
    id: field.id,
    userId: field.id,
    userName: z.string(),
    requestedAt: field.instant,
    dueAt: field.instant,
    status,
    needsSuccessor: z.boolean().describe('The last admin’s request waits until there is another admin'),
    needsReview: z.boolean().describe('It is done, and possible mentions still wait for an admin'),
  })
  .meta({ id: 'DeletionRequest' });
export type DeletionRequest = z.infer<typeof response>;

const mentionSchema = z
  .object({
    id: z.string(),
    where: z.string().describe('The record and its field, in words'),
    refPath: z.string().nullable(),
    before: z.string(),
    words: z.string().describe(`What would become “${DELETED_USER}”`),
    after: z.string(),
    certain: z.boolean().describe('It is struck whatever the admin decides'),
    suggested: z.boolean().describe('It can hardly be anybody else'),
  })
  .meta({ id: 'Mention' });
export type Mention = z.infer<typeof mentionSchema>;

export const MENTIONS_PER_REVIEW = 200;
const mentionIds = z.array(field.text(1, 100)).max(MENTIONS_PER_REVIEW).default([]);

export const deletionRequestEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/deletion-requests',
    summary: 'Your own request, or all for an admin',
    query: pageQuery.extend({
      status: status.optional(),
      userId: field.id.optional(),
      review: field.queryFlag.optional().describe('Only those with mentions to review'),
    }),
    response: pageOf(response),
  }),
  get: endpoint({ method: 'GET', path: '/deletion-requests/:id', summary: 'One request', response }),
  create: endpoint({
    method: 'POST',
    path: '/deletion-requests',
    summary: 'Ask for your data to be deleted. Asking again returns the same request',
    body: z.object({ userId: field.id.optional().describe('For an admin: a removed member, instead of yourself') }),
    response,
    creates: true,
  }),
  mentions: endpoint({
    method: 'GET',
    path: '/deletion-requests/:id/mentions',
    summary: 'What an erasure would strike from text that stays, or what still waits for review after it',
    response: z.object({
      items: z.array(mentionSchema).describe(`All that are certain, then up to ${MENTIONS_PER_REVIEW} others`),
      more: z.number().describe('How many others come up once these are decided'),
    }),
  }),
  complete: endpoint({
    method: 'POST',
    path: '/deletion-requests/:id/complete',
    summary:
      'Erase the member’s data now, for good. A mention that is neither certain nor decided waits for another call',
    body: z.object({
      strike: mentionIds.describe('Ids of mentions that are this member'),
      keep: mentionIds.describe('Ids of mentions that are not'),
    }),
    response,
  }),
};
