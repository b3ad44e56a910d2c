import { isCarElsewhere, misfitOf, type Misfit } from '@corporate-car/domain/booking';
import { MANAGERS } from '@corporate-car/domain/members';
import { describeSlot } from '@corporate-car/domain/reminders';
import { compact, uniq } from 'es-toolkit';
import type { Scope } from '../../context';
import { takeTurn } from '../../repositories/companies';
import type { Notice, RecordState } from '../../repositories/notices';
import { setMisfits, staysAt, staysOf, type OpenStay } from '../../repositories/stays';
import { lockVisitFacts, requestIdsOf, setAnswers, type Answer, type VisitFacts } from '../../repositories/visits';
import { findWorkshop } from '../../repositories/workshops';
import { consequence } from '../shared/consequences';
import { changed, notify, reviewNotices } from '../shared/live';
import { readHistory, type History } from './history';
import { directionsTo, noticeAbout, pathOf, stepPremise } from './notices';

type Visit = VisitFacts & History;

const answerOf = ({ id, confirmation, wish }: Visit): Answer => ({
  id,
  confirmedAt: confirmation?.at ?? null,
  askedDate: wish ? String(wish.details.date) : null,
  note: wish?.text ?? null,
});

function stateOf({ company }: Scope, visit: Visit): RecordState {
  const { status, slotAt, savedWorkshop, bookings, confirmation, wish, outlook } = visit;
  const steps = [...bookings, confirmation, outlook, status === 'scheduled' && wish].filter((step) => !!step);
  const directions = slotAt && savedWorkshop ? [directionsTo(savedWorkshop, slotAt, company.timeZone).premise] : [];
  return {
    refPath: pathOf(visit.id),
    premises: status === 'cancelled' ? [] : [...steps.map(stepPremise), ...directions],
    readers: { roles: MANAGERS, vehicleIds: [visit.vehicleId] },
  };
}

/** For drivers who got the car after a coming visit was booked. */
function noticeToNewcomers({ now, company }: Scope, visit: Visit): Notice[] {
  const { slotAt, workshop, bookings, confirmation, wish, sent } = visit;
  const booking = bookings.at(-1);
  if (!booking || !slotAt || slotAt <= now.toISOString()) return [];
  const knowing = bookings.flatMap((step) => [
    step.actorId,
    ...sent.filter(({ premise }) => premise === stepPremise(step)).map(({ userId }) => userId),
  ]);
  const userIds = visit.activeDriverIds.filter((id) => !knowing.includes(id));
  if (userIds.length === 0) return [];
  const plea = confirmation || wish ? '' : ' Confirm it, or ask for another time.';
  const body = `${describeSlot({ slotAt, workshop }, company.timeZone)}.${plea}`;
  return [{ ...noticeAbout(visit, 'Visit booked', body), premise: stepPremise(booking), userIds }];
}

/** Works out from each request's timeline and drivers which answer counts, who has yet to be asked, and which notices apply. */
export const requestsChanged = consequence(async (scope, requestIds) => {
  const facts = await lockVisitFacts(scope, requestIds);
  const visits = facts.map((visit) => ({ ...visit, ...readHistory(visit.timeline, visit.answererIds) }));
  const scheduled = visits.filter(({ status }) => status === 'scheduled');
  for (const { id, vehicleId } of await setAnswers(scope, scheduled.map(answerOf)))
    changed(scope, 'serviceRequests', { id, vehicleIds: [vehicleId] });
  await notify(
    scope,
    scheduled.flatMap((visit) => noticeToNewcomers(scope, visit)),
  );
  await reviewNotices(
    scope,
    visits.map((visit) => stateOf(scope, visit)),
  );
});

/** For cars whose drivers have changed. */
export const visitsChanged = consequence(async (scope, vehicleIds) => {
  requestsChanged(scope, await requestIdsOf(scope, vehicleIds));
  changed(scope, 'serviceRequests', { vehicleIds });
});

/** Stores why each scheduled one no longer fits: for its car's work under way, or else as `atWorkshop` says. */
async function judgeStays<Judged extends OpenStay>(
  scope: Scope,
  stays: Judged[],
  atWorkshop: (stay: Judged) => Misfit | null,
): Promise<void> {
  if (stays.length === 0) return;
  const vehicleIds = uniq(stays.map(({ vehicleId }) => vehicleId));
  const underWay = (await staysOf(scope, vehicleIds)).filter(({ scheduled }) => !scheduled);
  const judged = stays.flatMap((stay) => {
    const misfit = !stay.scheduled ? null : isCarElsewhere(stay, underWay) ? 'car_elsewhere' : atWorkshop(stay);
    return misfit === stay.misfit ? [] : { id: stay.id, misfit };
  });
  if (judged.length === 0) return;
  await setMisfits(scope, judged);
  changed(scope, 'serviceRequests', { vehicleIds });
}

/** Works out which visits no longer fit, after a change to a workshop or to any stay there. */
export const workshopsChanged = consequence(async (scope, workshopIds) => {
  await takeTurn(scope, 'booking');
  for (const workshopId of workshopIds) {
    const workshop = await findWorkshop(scope, workshopId);
    if (!workshop) continue;
    const stays = await staysAt(scope, workshopId);
    await judgeStays(scope, stays, (stay) => misfitOf(stay, stays, workshop, scope.company.timeZone));
  }
});

/** The same for the other visits of cars whose work has begun, is taking another time or has ended. */
export const staysChanged = consequence(async (scope, vehicleIds) => {
  await takeTurn(scope, 'booking');
  const stays = await staysOf(scope, vehicleIds);
  workshopsChanged(scope, compact(stays.map(({ workshopId }) => workshopId)));
  const atUnsavedPlaces = stays.filter(({ workshopId }) => !workshopId);
  await judgeStays(scope, atUnsavedPlaces, () => null);
});
