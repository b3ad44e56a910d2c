import * as z from 'zod';
import { endpoint, pageOf, pageQuery } from './endpoint';
import * as field from './fields';

export const POLICY_KINDS = ['rule', 'order', 'instruction', 'reminder'] as const;
export const POLICY_STATUSES = ['published', 'draft', 'archived'] as const;

export const isSafeLink = (url: string): boolean => /^(https?|mailto|tel):/i.test(url);

const policyInput = z.object({
  kind: z.enum(POLICY_KINDS),
  title: field.text(1, 200),
  bodyMd: field.text(1, 50_000),
  requiresAck: z.boolean(),
});

const policySchema = z
  .object({
    id: field.id,
    companyId: field.id,
    kind: z.enum(POLICY_KINDS),
    title: z.string(),
    bodyMd: z.string(),
    requiresAck: z.boolean(),
    status: z.enum(POLICY_STATUSES),
    publishedAt: field.instant.nullable(),
    ackedAt: field.instant.nullable().describe('When the caller acknowledged this text'),
    version: z.number(),
  })
  .meta({ id: 'Policy' });
export type Policy = z.infer<typeof policySchema>;

const response = policySchema.extend({
  ackCount: z.number().nullable().describe('For managers: how many have acknowledged this text'),
});
export type PolicyDetail = z.infer<typeof response>;

const ackSchema = z.object({
  policyId: field.id,
  userId: field.id,
  displayName: z.string(),
  ackedAt: field.instant.nullable(),
});
export type PolicyAck = z.infer<typeof ackSchema>;

export const policySummarySchema = z.object({
  latest: policySchema.omit({ bodyMd: true }).nullable(),
  toAcknowledge: z.number(),
});

export const policyEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/policies',
    summary: 'List policies, newest first. Drivers get the published ones',
    query: pageQuery.extend({ status: z.enum(POLICY_STATUSES).optional(), kind: z.enum(POLICY_KINDS).optional() }),
    response: pageOf(policySchema),
  }),
  get: endpoint({
    method: 'GET',
    path: '/policies/:id',
    summary: 'One policy. A driver gets 403 with the code `archived` for an archived one',
    response,
  }),
  create: endpoint({
    method: 'POST',
    path: '/policies',
    summary: 'Write a draft',
    body: policyInput.extend({ clientId: field.clientId.optional() }),
    response,
    creates: true,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/policies/:id',
    summary:
      'Edit a policy. A new `bodyMd` deletes its acknowledgements and, if it is published and required, asks again',
    body: policyInput.extend({ version: field.version }).partial(),
    response,
    tells: true,
  }),
  remove: endpoint({ method: 'DELETE', path: '/policies/:id', summary: 'Delete a draft' }),
  publish: endpoint({
    method: 'POST',
    path: '/policies/:id/publish',
    summary: 'Publish, and tell the drivers',
    response,
    tells: true,
  }),
  archive: endpoint({
    method: 'POST',
    path: '/policies/:id/archive',
    summary: 'Withdraw a published policy',
    response,
  }),
  ack: endpoint({
    method: 'POST',
    path: '/policies/:id/ack',
    summary: 'Say that you have read it',
    body: z.object({ version: field.version.optional() }),
    response,
  }),
  acks: endpoint({
    method: 'GET',
    path: '/policies/:id/acks',
    summary: 'Who has acknowledged it or, with `acknowledged=false`, which drivers have not',
    query: pageQuery.extend({ acknowledged: field.queryFlag.default(true) }),
    response: pageOf(ackSchema),
  }),
};
