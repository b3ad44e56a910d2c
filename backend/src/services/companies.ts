import { randomUUID } from 'node:crypto';
import type { accountEndpoints } from '@corporate-car/domain/accounts';
import type { companyEndpoints as api } from '@corporate-car/domain/companies';
import { EVERYONE, FLEET } from '@corporate-car/domain/members';
import { uniq } from 'es-toolkit';
import { scopeOf, type Scope, type Work } from '../context';
import { conflict, invalid, Refusal } from '../errors';
import { deleteFirstSetupCodes, takeCode } from '../repositories/accessCodes';
import { holdsAmounts, insertCompany, takeTurn, updateCompany } from '../repositories/companies';
import { users } from '../repositories/members';
import { markAllStale } from '../repositories/standings';
import { workshopNames } from '../repositories/workshops';
import { hashCode, hashPassword } from './accounts/secrets';
import { openSession } from './accounts/sessions';
import { workshopsChanged } from './serviceRequests/consequences';
import { commitWrite } from './shared/attempts';
import { differences } from './shared/input';
import { changed } from './shared/live';
import type { Service } from './shared/service';

function minorDigitsOf(currency: string): number {
  if (!Intl.supportedValuesOf('currency').includes(currency))
    throw invalid({ currency: 'This is not a known currency. Enter its ISO code, such as EUR.' });
  return new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions().maximumFractionDigits ?? 2;
}

export const createCompany: Service<typeof accountEndpoints.createCompany, Work> = async (outer, input) => {
  const { name, currency, timeZone, dutyNumber = null, displayName, email } = input;
  const minorDigits = minorDigitsOf(currency);
  const passwordHash = await hashPassword(outer, input.password);
  return commitWrite(outer, async (work) => {
    if (!(await takeCode(work, hashCode(input.setupCode), ['first_setup', 'setup']))) {
      const message =
        'This setup code is wrong or used. The server’s operator can make one with “corporate-car setup-code”.';
      throw new Refusal(403, 'bad_setup_code', message, { setupCode: message });
    }
    await deleteFirstSetupCodes(work);
    const company = await insertCompany(work, { id: randomUUID(), name, currency, minorDigits, timeZone, dutyNumber });
    const id = randomUUID();
    await users.insert(scopeOf(work, company), {
      id,
      role: 'admin',
      status: 'active',
      email,
      displayName,
      passwordHash,
    });
    return openSession(work, id);
  });
};

export const getCompany: Service<typeof api.get> = async ({ company }) => company;

/** Waits for amounts that are being stored, and makes later ones wait for the commit. */
async function requireNoAmounts(scope: Scope): Promise<void> {
  await takeTurn(scope, 'currency');
  if (await holdsAmounts(scope))
    throw conflict('currency_fixed', 'The currency cannot change once an amount has been recorded.', 'currency');
}

export const changeSettings: Service<typeof api.update> = async (context, input) => {
  const changes = differences(context.company, {
    ...input,
    requiredVehicleDocuments: input.requiredVehicleDocuments && uniq(input.requiredVehicleDocuments),
    requiredDriverDocuments: input.requiredDriverDocuments && uniq(input.requiredDriverDocuments),
  });
  if (Object.keys(changes).length === 0) return context.company;
  const minorDigits = changes.currency ? minorDigitsOf(changes.currency) : undefined;
  if (changes.currency) await requireNoAmounts(context);

  const company = await updateCompany(context, { ...changes, minorDigits });
  if (changes.timeZone || changes.requiredVehicleDocuments || changes.requiredDriverDocuments) {
    // As at the turn of the day, the next reader or reminder run works them out, in steps.
    await markAllStale(context);
    changed(context, 'documents', { roles: FLEET });
  }
  if (changes.timeZone) {
    // Opening hours are wall times, so each slot now falls elsewhere in them.
    const workshopIds = (await workshopNames(context)).map(({ id }) => id);
    workshopsChanged(scopeOf(context, company), workshopIds);
  }
  changed(context, 'company', { roles: EVERYONE });
  return company;
};
