import type { accountEndpoints as api, SignIn } from '@corporate-car/domain/accounts';
import { atomically, scopeOf, type Work } from '../../context';
import { invalid, keyReused, Refusal } from '../../errors';
import { deleteCodeOf, takeCode } from '../../repositories/accessCodes';
import { findCredentials, revokeSessions, setCredentials, type Account } from '../../repositories/sessions';
import { ledgerChanged } from '../backups/ledgerFile';
import { memberChanged } from '../members/members';
import { commitWrite, type Recall } from '../shared/attempts';
import { changed, recheckStreams } from '../shared/live';
import type { Service } from '../shared/service';
import { hashCode, hashPassword, passwordMatches, sha256 } from './secrets';
import { openSession } from './sessions';

/** Changes whenever the account's password does. */
export const passwordStamp = async (work: Work, email: string): Promise<string> =>
  sha256((await findCredentials(work, { email }))?.passwordHash ?? '');

// Hashing takes a tenth of a second, so each of these does it before opening its transaction.

async function signInAs(outer: Work, who: Account, password: string): Promise<SignIn> {
  const wrong = new Refusal(401, 'bad_credentials', 'Wrong e-mail or password.');
  const known = await findCredentials(outer, who);
  if (!(await passwordMatches(outer, password, known?.passwordHash))) throw wrong;
  return atomically(outer, async (work) => {
    const current = await findCredentials(work, who);
    if (!current || current.passwordHash !== known?.passwordHash) throw wrong;
    return openSession(work, current.id);
  });
}

export const signIn: Service<typeof api.signIn, Work> = (work, { email, password }) =>
  signInAs(work, { email }, password);

/** A request's digest leaves its password out, so a repeat is told from a new wish by the password that is stored. */
async function requireSamePassword(work: Work, id: string, password: string): Promise<void> {
  if (!(await passwordMatches(work, password, (await findCredentials(work, { id }))?.passwordHash))) throw keyReused();
}

/** The code was used up by the first attempt, so a repeat signs in with the password that it set. */
export const signedInAgain: Recall<SignIn, string, { password: string }, Work> = {
  keep: ({ user }) => user.id,
  answer: async (work, id, { password }) => {
    await requireSamePassword(work, id, password);
    return signInAs(work, { id }, password);
  },
};

export const changedAlready: Recall<void, null, { password: string }> = {
  keep: () => null,
  answer: (context, _kept, { password }) => requireSamePassword(context, context.actor.id, password),
};

async function replacePassword(
  work: Work,
  userId: string,
  hash: string,
  keepSession: string | null,
  displayName?: string,
): Promise<void> {
  await setCredentials(work, userId, hash, displayName);
  await revokeSessions(work, { userId, except: keepSession }, 'new_password');
  await deleteCodeOf(work, userId);
  ledgerChanged(work);
  recheckStreams(work, [userId]);
}

async function redeem(
  outer: Work,
  purpose: 'invite' | 'reset',
  input: { code: string; password: string; displayName?: string },
): Promise<SignIn> {
  const hash = await hashPassword(outer, input.password);
  return commitWrite(outer, async (work) => {
    const userId = (await takeCode(work, hashCode(input.code), [purpose]))?.userId;
    if (!userId)
      throw invalid({ code: `This ${purpose} code is wrong, used or out of date. Ask your manager for a new one.` });
    await replacePassword(work, userId, hash, null, input.displayName);
    const session = await openSession(work, userId);
    await memberChanged(scopeOf(work, session.company), userId);
    return session;
  });
}

export const acceptInvite: Service<typeof api.acceptInvite, Work> = (work, input) => redeem(work, 'invite', input);
export const resetPassword: Service<typeof api.resetPassword, Work> = (work, input) => redeem(work, 'reset', input);

export const changePassword: Service<typeof api.changePassword> = async (context, { currentPassword, password }) => {
  const { id, sessionId } = context.actor;
  if (!(await passwordMatches(context, currentPassword, (await findCredentials(context, { id }))?.passwordHash))) {
    throw invalid({ currentPassword: 'This is not your current password.' });
  }
  const hash = await hashPassword(context, password);
  await commitWrite(context, async (scope) => {
    await replacePassword(scope, id, hash, sessionId);
    changed(scope, 'members', { id });
  });
};
