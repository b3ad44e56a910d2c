import { mayAdminister, type Member, type memberEndpoints as api, type Role } from '@corporate-car/domain/members';
import type { Context, Scope } from '../../context';
import { conflict, forbidden } from '../../errors';
import { deleteCodeOf } from '../../repositories/accessCodes';
import { takeTurn } from '../../repositories/companies';
import { findMember, isLastAdmin, users } from '../../repositories/members';
import { revokeSessions } from '../../repositories/sessions';
import { deleteAssignments } from '../../repositories/vehicles';
import { carsToBringIn } from '../../repositories/visits';
import { issueCode, linkTo } from '../accounts/codes';
import { ledgerChanged } from '../backups/ledgerFile';
import { documentsChanged } from '../documents/standings';
import { visitsChanged } from '../serviceRequests/consequences';
import { accessTo } from '../shared/access';
import { changed, recheckStreams } from '../shared/live';
import type { Service } from '../shared/service';
import { readerChanged } from './readers';

export { pageOfMembers as listMembers } from '../../repositories/members';

const access = accessTo('users', 'member', findMember);

export const getMember: Service<typeof api.get> = (context, { userId }) => access.get(context, { id: userId });

export function requireAuthorityOver({ actor }: Context, role: Role): void {
  if (!mayAdminister(actor.role, role))
    throw forbidden('Managers look after drivers. Ask an admin to do this for other roles.');
}

export async function requireSuccessor(scope: Scope, userId: string): Promise<void> {
  if (await isLastAdmin(scope, userId))
    throw conflict('last_admin', 'This is the company’s only admin. Make someone else an admin first.');
}

async function lockMember(context: Context, id: string): Promise<Member> {
  await takeTurn(context, 'members');
  const member = await access.lock(context, { id });
  requireAuthorityOver(context, member.role);
  return member;
}

function requireActive({ status }: Member): void {
  if (status !== 'active') throw conflict('not_active', 'This member is not active. Send them a new invite instead.');
}

export async function memberChanged(scope: Scope, userId: string): Promise<void> {
  documentsChanged(scope, [userId]);
  visitsChanged(scope, await carsToBringIn(scope, userId));
  ledgerChanged(scope);
  changed(scope, 'members', { id: userId });
  changed(scope, 'vehicles');
}

export async function endAccess(scope: Scope, userId: string, cause: 'removed' | 'erased'): Promise<void> {
  // First, since it waits for the member's writes that are under way.
  await revokeSessions(scope, { userId }, cause);
  await users.update(scope, userId, { status: 'removed', passwordHash: null, calendarHash: null });
  await deleteCodeOf(scope, userId);
  visitsChanged(scope, await deleteAssignments(scope, [userId]));
  await memberChanged(scope, userId);
  recheckStreams(scope, [userId]);
}

export async function setRole(scope: Scope, userId: string, role: Role): Promise<void> {
  await users.update(scope, userId, { role });
  // Whoever issued a code for the old role may have no authority over the new one.
  await deleteCodeOf(scope, userId);
  await readerChanged(scope, userId);
  if (role === 'support') visitsChanged(scope, await deleteAssignments(scope, [userId]));
  await memberChanged(scope, userId);
  recheckStreams(scope, [userId]);
}

export const removeMember: Service<typeof api.remove> = async (context, { userId }) => {
  await lockMember(context, userId);
  await requireSuccessor(context, userId);
  await endAccess(context, userId, 'removed');
};

export const changeRole: Service<typeof api.changeRole> = async (context, { userId, role }) => {
  const member = await lockMember(context, userId);
  requireActive(member);
  if (role === member.role) return member;
  await requireSuccessor(context, userId);
  await setRole(context, userId, role);
  return access.reread(context, { id: userId });
};

export const issueResetCode: Service<typeof api.issueResetCode> = async (context, { userId }) => {
  requireActive(await lockMember(context, userId));
  const code = await issueCode(context, 'reset', userId);
  changed(context, 'members', { id: userId });
  return { resetCode: code.code, resetUrl: linkTo(context.origin, code), expiresAt: code.expiresAt };
};
