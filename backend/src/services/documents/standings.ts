import { addMonths } from '@corporate-car/domain/dates';
import { linkTerms } from '@corporate-car/domain/renewals';
import { assess, COVER_STATES, type FiledTerm, type overviewEndpoint } from '@corporate-car/domain/standings';
import { isWatched } from '@corporate-car/domain/validity';
import { chunk, difference, isEqual } from 'es-toolkit';
import { scopeOf, type Context, type Scope } from '../../context';
import { currentCompany } from '../../repositories/companies';
import { countExpiriesByMonth } from '../../repositories/documents';
import {
  countConcerns,
  lockOwners,
  pageOfStandings,
  saveStandings,
  saveTermOutcomes,
  staleAmong,
  staleOwners,
  type Owner,
  type StandingRow,
} from '../../repositories/standings';
import { consequence } from '../shared/consequences';
import { changed } from '../shared/live';
import type { Service } from '../shared/service';
import { inSteps } from '../shared/steps';
import { reviewReminders } from './notices';

const OWNERS_AT_ONCE = 1000;
/** Readers share the work, and a step that finds it done says nothing about how long the next will take. */
const OWNERS_IN_A_STEP = 400;

function standingOf({ company, today }: Scope, owner: Owner, lines: FiledTerm[][]): StandingRow | undefined {
  const { ownerId, ownerType, name, active, onTheRoad } = owner;
  const required = ownerType === 'vehicle' ? company.requiredVehicleDocuments : company.requiredDriverDocuments;
  const { state, cells, counts, changesOn } = assess(lines, onTheRoad ? required : [], today);
  if (!active || (!onTheRoad && cells.length === 0)) return undefined;
  const [endsOn = 'infinity'] = cells.flatMap((cell) => cell.expiresOn ?? []).sort();
  return {
    ownerId,
    ownerType,
    name,
    state,
    cells,
    ...counts,
    companyId: company.id,
    rank: COVER_STATES.indexOf(state),
    endsOn,
    staleOn: changesOn ?? 'infinity',
  };
}

async function workOutOwners(outer: Scope, ids: string[]): Promise<void> {
  // The settings are read under the lock: a change to them either shows here, or marks these standings stale afterwards.
  const locked = await lockOwners(outer, ids);
  const scope = scopeOf(outer, await currentCompany(outer));
  const owners = locked.map((owner) => ({ ...owner, lines: linkTerms(owner.terms) }));
  const standings = owners.flatMap((owner) => standingOf(scope, owner, owner.lines) ?? []);
  const terms = owners.flatMap(({ ownerType, ownerId, name, active, lines }) =>
    lines.flat().map((term) => ({
      ...term,
      ownerType,
      ownerId,
      ownerName: name,
      watched: active && isWatched(term, scope.today),
    })),
  );

  const withStanding = standings.map(({ ownerId }) => ownerId);
  await saveStandings(scope, standings, difference(ids, withStanding));
  await saveTermOutcomes(
    scope,
    terms
      .filter(({ stored, predecessorId, watched }) => !isEqual(stored, { predecessorId, watched }))
      .map(({ id, predecessorId, watched }) => ({ id, predecessorId, watched })),
  );
  await reviewReminders(scope, terms);

  const idsOf = (type: Owner['ownerType']): string[] =>
    owners.filter((owner) => owner.ownerType === type).map((owner) => owner.ownerId);
  changed(scope, 'documents', { vehicleIds: idsOf('vehicle'), userIds: idsOf('driver') });
}

/**
 * Call after any change to these vehicles or members, or to their documents. It works out which term renews which,
 * which are watched, how each owner stands, and which reminders still apply.
 */
export const documentsChanged = consequence(async (scope, ownerIds) => {
  for (const ids of chunk(ownerIds.toSorted(), OWNERS_AT_ONCE)) await workOutOwners(scope, ids);
});

/**
 * Call before reading standings. It works out again those that the passing of days or new settings have changed: for a
 * member the ones that they may see, so that a driver does not wait for the fleet.
 */
export async function freshenStandings(outer: Scope | Context): Promise<void> {
  await inSteps(
    outer,
    (await staleOwners(outer)).sort(),
    async (scope, ids) => {
      const stillStale = await staleAmong(scope, ids);
      if (stillStale.length > 0) await workOutOwners(scope, stillStale);
    },
    { most: OWNERS_IN_A_STEP },
  );
}

export const getOverview: Service<typeof overviewEndpoint> = async (context, query) => {
  await freshenStandings(context);
  const { limit, ...narrowing } = query;
  if (Object.values(narrowing).some(Boolean)) return pageOfStandings(context, query);
  const firstOf = (offset: number): string => addMonths(`${context.today.slice(0, 7)}-01`, offset);
  const [page, counts, expiries] = await Promise.all([
    pageOfStandings(context, query),
    countConcerns(context),
    countExpiriesByMonth(context, firstOf(12)),
  ]);
  const months = Array.from({ length: 12 }, (_, offset) => firstOf(offset).slice(0, 7));
  return page.with({
    counts,
    expiriesByMonth: months.map((month) => ({ month, count: expiries.find((row) => row.month === month)?.count ?? 0 })),
  });
};
