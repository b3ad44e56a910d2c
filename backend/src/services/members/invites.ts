import { randomUUID } from 'node:crypto';
import {
  mayAdminister,
  type Invite,
  type Member,
  type memberEndpoints as api,
  type Role,
} from '@corporate-car/domain/members';
import { atomically, type Context } from '../../context';
import { conflict, found, goneSince } from '../../errors';
import { takeTurn } from '../../repositories/companies';
import { dropRequestOpenedByAdmin } from '../../repositories/deletionRequests';
import { accountsByEmail, users } from '../../repositories/members';
import { draftCode, linkTo, saveCodes } from '../accounts/codes';
import { documentsChanged } from '../documents/standings';
import type { Recall } from '../shared/attempts';
import { changed } from '../shared/live';
import type { Service } from '../shared/service';
import { requireAuthorityOver, setRole } from './members';

async function withCodes<M extends Omit<Member, 'codeExpiresAt'>>(
  context: Context,
  members: M[],
): Promise<(M & Invite)[]> {
  const drafts = members.map((member) => ({ member, code: draftCode(context, 'invite', member.userId) }));
  await saveCodes(
    context,
    drafts.map(({ code }) => code),
  );
  return drafts.map(({ member, code }) => ({
    ...member,
    inviteCode: code.code,
    inviteUrl: linkTo(context.origin, code),
    expiresAt: code.expiresAt,
    codeExpiresAt: code.expiresAt,
  }));
}

/** For addresses that have no account. */
export async function inviteNewcomers(
  context: Context,
  emails: string[],
  role: Role,
): Promise<(Invite & { email: string })[]> {
  const rows = emails.map((email) => ({
    id: randomUUID(),
    role,
    status: 'pending' as const,
    email,
    displayName: email,
    phone: null,
  }));
  await users.insertMany(context, rows);
  documentsChanged(
    context,
    rows.map((row) => row.id),
  );
  changed(context, 'members');
  return withCodes(
    context,
    rows.map(({ id, ...row }) => ({ ...row, userId: id, companyId: context.company.id })),
  );
}

export const invite: Service<typeof api.invite> = async (context, { email, role }) => {
  requireAuthorityOver(context, role);
  await takeTurn(context, 'members');
  const [known] = await accountsByEmail(context, [email]);
  if (!known) return found((await inviteNewcomers(context, [email], role))[0], 'member');

  if (known.companyId !== context.company.id || known.status === 'active')
    throw conflict('duplicate', 'This e-mail address already has an account.', 'email');
  requireAuthorityOver(context, known.role);
  await users.update(context, known.userId, { status: 'pending' });
  if (await dropRequestOpenedByAdmin(context, known.userId)) changed(context, 'deletionRequests', { roles: ['admin'] });
  await setRole(context, known.userId, role);
  return found((await withCodes<Member>(context, [{ ...known, role, status: 'pending' }]))[0], 'member');
};

/** Fresh codes for those of these invitees who have still not joined. */
export const inviteAgain = (outer: Context, emails: string[]): Promise<(Invite & { email: string })[]> =>
  atomically(outer, async (context) => {
    await takeTurn(context, 'members');
    const known = new Map((await accountsByEmail(context, emails)).map((member) => [member.email, member]));
    const waiting = emails.flatMap((email) => {
      const member = known.get(email);
      const ours = member?.companyId === context.company.id && mayAdminister(context.actor.role, member.role);
      return ours && member.status === 'pending' ? { ...member, email } : [];
    });
    return withCodes(context, waiting);
  });

export const inviteRecall: Recall<Invite, null, { email: string }> = {
  keep: () => null,
  answer: async (context, _kept, { email }) => (await inviteAgain(context, [email]))[0] ?? Promise.reject(goneSince()),
};
