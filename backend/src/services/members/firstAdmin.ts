import { randomUUID } from 'node:crypto';
import { atomically, scopeOf, type Work } from '../../context';
import { cannotRun } from '../../errors';
import { allCompanies } from '../../repositories/companies';
import { dropRequestOpenedByAdmin } from '../../repositories/deletionRequests';
import { accountsByEmail, users } from '../../repositories/members';
import { companiesWithoutAdmin } from '../../repositories/restoredAccess';
import { issueCode, type Code } from '../accounts/codes';
import { setRole } from './members';

/** A restore that repeats removals may leave a company none of the admins that its backup knew. */
export const issueAdminCode = (outer: Work, address: string): Promise<Code> =>
  atomically(outer, async (work) => {
    const email = address.trim().toLowerCase();
    const [known] = await accountsByEmail(work, [email]);
    const lacking = await companiesWithoutAdmin(work);
    const companyId = known?.companyId ?? (lacking.length === 1 ? lacking[0] : undefined);
    const company = (await allCompanies(work)).find(({ id }) => id === companyId && lacking.includes(id));
    if (!company) {
      throw cannotRun(
        !known && lacking.length > 1
          ? 'Several companies have no admin. Give the address of a member of the one that you mean.'
          : 'The company has an admin, who can invite others under Members.',
      );
    }
    const scope = scopeOf(work, company);
    const id = known?.userId ?? randomUUID();
    if (!known)
      await users.insert(scope, { id, role: 'admin', status: 'pending', email, displayName: email, phone: null });
    else if (known.status === 'removed') await users.update(scope, id, { status: 'pending' });
    await dropRequestOpenedByAdmin(scope, id);
    await setRole(scope, id, 'admin');
    return issueCode(work, known?.status === 'active' ? 'reset' : 'invite', id);
  });
