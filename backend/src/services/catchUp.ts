import { atomically, scopeOf, type Scope, type Work } from '../context';
import { allCompanies } from '../repositories/companies';
import { takeOutdated } from '../repositories/outdated';
import { documentsChanged } from './documents/standings';
import { finesChanged } from './fines/consequences';
import { mileageChanged } from './maintenance/mileage';
import { policiesChanged } from './policies';
import { requestsChanged, staysChanged, workshopsChanged } from './serviceRequests/consequences';
import type { Consequence } from './shared/consequences';

const RECORDS_AT_ONCE = 500;

/** By the name that the `outdated` table gives each subject. */
const SUBJECTS: Record<string, Consequence> = {
  requests: requestsChanged,
  workshops: workshopsChanged,
  stays: staysChanged,
  mileage: mileageChanged,
  documents: documentsChanged,
  fines: finesChanged,
  policies: policiesChanged,
};

async function workOutSome(scope: Scope, subject: string, changed: Consequence): Promise<number> {
  const ids = await takeOutdated(scope, subject, RECORDS_AT_ONCE);
  changed(scope, ids);
  return ids.length;
}

/** Works out what migrations have marked as outdated. It can be cut off and run again. */
export async function catchUp(work: Work): Promise<void> {
  for (const company of await allCompanies(work)) {
    for (const [subject, changed] of Object.entries(SUBJECTS)) {
      while (await atomically(scopeOf(work, company), (scope) => workOutSome(scope, subject, changed)));
    }
  }
}
