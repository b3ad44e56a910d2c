import { DAY_MS } from '@corporate-car/domain/dates';
import { latestNow } from '../../clock';
import type { Work } from '../../context';
import { cannotRun } from '../../errors';
import { insertCodes, type CodePurpose } from '../../repositories/accessCodes';
import { anyCompanyExists } from '../../repositories/companies';
import { accountsByEmail } from '../../repositories/members';
import { hashCode, newCode } from './secrets';

export const DAYS_VALID: Record<CodePurpose, number> = { first_setup: 365, setup: 14, invite: 14, reset: 1 };
const LINK_PARAMETER: Record<CodePurpose, string> = {
  first_setup: 'setupCode',
  setup: 'setupCode',
  invite: 'invite',
  reset: 'reset',
};

export interface Code {
  purpose: CodePurpose;
  userId: string | null;
  code: string;
  expiresAt: string;
}

export function draftCode(work: Work, purpose: CodePurpose, userId: string | null): Code {
  return {
    purpose,
    userId,
    code: newCode(),
    expiresAt: new Date(latestNow(work).getTime() + DAYS_VALID[purpose] * DAY_MS).toISOString(),
  };
}

/** A member has one code at a time, so each voids any earlier one. */
export async function saveCodes(work: Work, codes: Code[]): Promise<void> {
  if (codes.length > 0)
    await insertCodes(
      work,
      codes.map(({ code, ...rest }) => ({ ...rest, hash: hashCode(code) })),
    );
}

export async function issueCode(work: Work, purpose: CodePurpose, userId: string | null = null): Promise<Code> {
  const code = draftCode(work, purpose, userId);
  await saveCodes(work, [code]);
  return code;
}

export const linkTo = (origin: string, { purpose, userId, code }: Code): string =>
  `${origin}/${userId ? 'app/sign-in' : ''}?${LINK_PARAMETER[purpose]}=${code}`;

/** Only while the server has no company. */
export const issueFirstSetupCode = async (work: Work): Promise<Code | undefined> =>
  (await anyCompanyExists(work)) ? undefined : issueCode(work, 'first_setup');

export async function issueResetCodeByEmail(work: Work, email: string): Promise<Code> {
  const [account] = await accountsByEmail(work, [email.trim().toLowerCase()]);
  if (account?.status !== 'active') throw cannotRun('No active member has this e-mail address.');
  return issueCode(work, 'reset', account.userId);
}
