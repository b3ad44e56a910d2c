import { addMonths } from '@corporate-car/domain/dates';
import { chunks, unique } from '@corporate-car/domain/lists';
import { assess, COVER_STATES, type overviewEndpoint } from '@corporate-car/domain/standings';
import { isWatched } from '@corporate-car/domain/validity';
import { atomically, type Scope } from '../../context';
import { countExpiriesByMonth } from '../../repositories/documents';
import {
  countConcerns,
  flipWatched,
  lockOwners,
  pageOfStandings,
  saveStandings,
  staleOwners,
  type Owner,
  type StandingRow,
} from '../../repositories/standings';
import { consequence } from '../shared/consequences';
import { changed } from '../shared/live';
import type { Service } from '../shared/service';

const OWNERS_AT_ONCE = 1000;

function standingOf(
  { company, today }: Scope,
  { ownerId, ownerType, name, active, onTheRoad, terms }: Owner,
): StandingRow | [] {
  const required = ownerType === 'vehicle' ? company.requiredVehicleDocuments : company.requiredDriverDocuments;
  const { state, cells, counts, changesOn } = assess(terms, onTheRoad ? required : [], today);
  if (!active || (!onTheRoad && cells.length === 0)) return [];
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

/** Call after any change to these vehicles or members, or to their documents. */
export async function refreshStandings(scope: Scope, ownerIds: string[]): Promise<void> {
  for (const ids of chunks(unique(ownerIds).sort(), OWNERS_AT_ONCE)) {
    await atomically(scope, async (work) => {
      const owners = await lockOwners(work, ids);
      const rows = owners.flatMap((owner) => standingOf(work, owner));
      const kept = new Set(rows.map((row) => row.ownerId));
      await saveStandings(
        work,
        rows,
        ids.filter((id) => !kept.has(id)),
      );
      const misfiled = owners.flatMap(({ active, terms }) =>
        terms.filter((term) => term.watched !== (active && isWatched(term, work.today))),
      );
      await flipWatched(
        work,
        misfiled.map((term) => term.id),
      );

      const idsOf = (type: Owner['ownerType']): string[] =>
        owners.filter((owner) => owner.ownerType === type).map((owner) => owner.ownerId);
      changed(work, 'documents', { vehicleIds: idsOf('vehicle'), userIds: idsOf('driver') });
    });
  }
}

/** Call after any change to these vehicles or members, or to their documents. */
export const documentsChanged = consequence(refreshStandings);

/** Call before reading standings: it works out again those that the passing of days has changed. */
export const freshenStandings = async (scope: Scope): Promise<void> =>
  refreshStandings(scope, await staleOwners(scope));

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
