import * as z from 'zod';
import { endpoint, pageOf, pageQuery } from './endpoint';
import * as field from './fields';

export const ROLES = ['driver', 'manager', 'admin', 'support'] as const;
export const role = z.enum(ROLES);
export type Role = z.infer<typeof role>;
const memberStatus = z.enum(['pending', 'active', 'removed']);

export const ADMINS: Role[] = ['admin'];
export const MANAGERS: Role[] = ['manager', ...ADMINS];
/** Those who see any fleet data. */
export const FLEET: Role[] = ['driver', ...MANAGERS];
export const EVERYONE: Role[] = [...ROLES];

export const isManager = (who: Role): boolean => MANAGERS.includes(who);

/** Who may invite, remove, or issue a reset code for a member with the given role. */
export const mayAdminister = (who: Role, theirs: Role): boolean =>
  who === 'admin' || (who === 'manager' && theirs === 'driver');

const memberSchema = z
  .object({
    userId: field.id,
    companyId: field.id,
    role,
    status: memberStatus,
    email: z.string().nullable().describe('Null once the member’s data is erased'),
    displayName: z.string().describe('The e-mail address until the invite is accepted'),
    phone: z.string().nullable(),
    codeExpiresAt: field.instant
      .nullable()
      .describe('Of their invite or reset code. Null once it is used, void or expired'),
  })
  .meta({ id: 'Member' });
export type Member = z.infer<typeof memberSchema>;

const inviteSchema = memberSchema.extend({ inviteCode: z.string(), inviteUrl: z.string(), expiresAt: field.instant });
export type Invite = z.infer<typeof inviteSchema>;

export const memberEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/members',
    summary: 'List members by name',
    query: pageQuery.extend({
      role: role.optional(),
      status: memberStatus.optional(),
      assignable: field.queryFlag.optional().describe('Only those who can be given a vehicle'),
      erased: field.queryFlag.optional().describe('Only, or without, those whose data is erased'),
      q: field.search.optional(),
    }),
    response: pageOf(memberSchema),
  }),
  get: endpoint({ method: 'GET', path: '/members/:userId', summary: 'One member', response: memberSchema }),
  invite: endpoint({
    method: 'POST',
    path: '/members',
    summary: 'Invite someone. The code works once, for 14 days, and voids any earlier one',
    body: z.object({ email: field.email, role }),
    response: inviteSchema,
    creates: true,
  }),
  changeRole: endpoint({
    method: 'PATCH',
    path: '/members/:userId',
    summary: 'Change an active member’s role',
    body: z.object({ role }),
    response: memberSchema,
  }),
  remove: endpoint({ method: 'DELETE', path: '/members/:userId', summary: 'End a member’s access' }),
  issueResetCode: endpoint({
    method: 'POST',
    path: '/members/:userId/reset-code',
    summary: 'Issue a password reset code that works once, for 24 hours',
    response: z.object({ resetCode: z.string(), resetUrl: z.string(), expiresAt: field.instant }),
  }),
};
