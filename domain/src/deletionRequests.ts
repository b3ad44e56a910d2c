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
  })
  .meta({ id: 'DeletionRequest' });
export type DeletionRequest = z.infer<typeof response>;

export const deletionRequestEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/deletion-requests',
    summary: 'Your own request, or all for an admin',
    query: pageQuery.extend({ status: status.optional(), userId: field.id.optional() }),
    response: pageOf(response),
  }),
  get: endpoint({ method: 'GET', path: '/deletion-requests/:id', summary: 'One request', response }),
  create: endpoint({
    method: 'POST',
    path: '/deletion-requests',
    summary: 'Ask for your data to be deleted. Asking again returns the same request',
    response,
    creates: true,
  }),
  complete: endpoint({
    method: 'POST',
    path: '/deletion-requests/:id/complete',
    summary: 'Erase the member’s data now, for good',
    response,
  }),
};
