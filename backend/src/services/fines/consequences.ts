import type { FineDetail } from '@corporate-car/domain/fines';
import { MANAGERS } from '@corporate-car/domain/members';
import { difference } from 'es-toolkit';
import { alignExpenses, coursesOf, type FineCourse } from '../../repositories/fines';
import type { RecordState } from '../../repositories/notices';
import { consequence } from '../shared/consequences';
import { changed, reviewNotices } from '../shared/live';

export const pathOf = (id: string): string => `/fines/${id}`;

/** A notice of what to pay holds until the fine is changed, given to another driver, or paid. */
export const termsPremise = (timeline: FineDetail['timeline']): string =>
  `terms:${timeline.findLast(({ kind }) => kind === 'assigned' || kind === 'changed')?.seq ?? 0}`;

/** A notice of a step holds until the next step. */
export const stepPremise = ({ status, timeline }: FineCourse): string =>
  `${status}:${timeline.findLast((entry) => entry.status)?.seq ?? 0}`;

const stateOf = (fine: FineCourse): RecordState => ({
  refPath: pathOf(fine.id),
  premises: [stepPremise(fine), ...(fine.status === 'paid' ? [] : [termsPremise(fine.timeline)])],
  readers: { roles: MANAGERS, userIds: fine.driverId ? [fine.driverId] : [] },
});

/** What follows from a fine: its expense, and which of its notices apply. */
export const finesChanged = consequence(async (scope, ids) => {
  const [vehicleIds, courses] = await Promise.all([alignExpenses(scope, ids), coursesOf(scope, ids)]);
  if (vehicleIds.length > 0) changed(scope, 'expenses', { vehicleIds });
  const deleted = difference(
    ids,
    courses.map(({ id }) => id),
  );
  await reviewNotices(scope, [
    ...courses.map(stateOf),
    ...deleted.map((id) => ({ refPath: pathOf(id), gone: true as const })),
  ]);
});
