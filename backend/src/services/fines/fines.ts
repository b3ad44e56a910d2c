import { formatDay } from '@corporate-car/domain/dates';
import {
  dateProblems,
  discountProblems,
  FINE_TERMS,
  fineAllows,
  payableOn,
  type Fine,
  type FineAction,
  type FineDetail,
  type fineEndpoints as api,
  type fineInput,
  type FineStatus,
  type FineTerms,
} from '@corporate-car/domain/fines';
import { isManager } from '@corporate-car/domain/members';
import { moneyFormatter } from '@corporate-car/domain/money';
import { shortened } from '@corporate-car/domain/words';
import { compact } from 'es-toolkit';
import type * as z from 'zod';
import type { Context, Scope } from '../../context';
import { conflict, requireValid, requireVersion } from '../../errors';
import { findFine, fines, type FinePayment, type FineRow } from '../../repositories/fines';
import { appendStep, deleteTimeline, type Step } from '../../repositories/timeline';
import { detach, replaceAttachments } from '../media/attachments';
import { accessTo, requireAssignable, requireVehicles } from '../shared/access';
import { differences, readInstant } from '../shared/input';
import { changed, notify } from '../shared/live';
import { once, type Service } from '../shared/service';
import { finesChanged, pathOf, termsPremise } from './consequences';

export { pageOfFines as listFines } from '../../repositories/fines';

/** What was said while the fine was another driver's stays between that driver and the managers. */
async function findForReader(context: Context, id: string): Promise<FineDetail | undefined> {
  const fine = await findFine(context, id);
  if (!fine || isManager(context.actor.role)) return fine;
  return {
    ...fine,
    timeline: fine.timeline.slice(
      Math.max(
        0,
        fine.timeline.findLastIndex((entry) => entry.kind === 'assigned'),
      ),
    ),
  };
}

export const access = accessTo('fines', 'fine', findForReader);
export const getFine = access.get;

/** `driverIds` has the former driver too, whose open app must drop the fine. */
export function fineChanged(scope: Scope, id: string, ...driverIds: Fine['driverId'][]): void {
  finesChanged(scope, [id]);
  changed(scope, 'fines', { id, userIds: compact(driverIds) });
}

const WHAT_NEXT: Record<FineStatus, string> = {
  unpaid: 'This fine is unpaid. Mark it paid, or dispute it.',
  pending_confirmation: 'This fine is marked as paid. A manager confirms it or sends it back.',
  disputed: 'This fine is disputed. A manager ends the dispute.',
  paid: 'This fine is already paid.',
};

export function requireMove(fine: Fine, action: FineAction, version?: number): void {
  if (!fineAllows(fine.status, action)) throw conflict('wrong_status', WHAT_NEXT[fine.status]);
  requireVersion(fine, version);
}

export type NewFine = FineRow & { plate: string };

export function draftFine(scope: Scope, id: string, plate: string, input: z.output<typeof fineInput>): NewFine {
  const { driverId = null, discountUntil = null, discountedMinor = null, paymentUrl = null } = input;
  const fine = {
    ...input,
    id,
    plate,
    driverId,
    discountUntil,
    discountedMinor,
    paymentUrl,
    location: input.location ?? '',
    issuedAt: readInstant(scope, 'issuedAt', input.issuedAt),
  };
  requireValid({ ...discountProblems(fine), ...dateProblems(fine, scope.today, scope.company.timeZone) });
  return fine;
}

async function tellDrivers(
  scope: Scope,
  news: 'New fine' | 'Fine changed',
  told: (NewFine & Partial<Pick<FineDetail, 'timeline'>>)[],
): Promise<void> {
  const money = moneyFormatter(scope.company);
  const price = (fine: FineTerms): string => {
    const [payable, full] = [
      payableOn(fine, scope.today),
      `${money(fine.amountMinor)}, due ${formatDay(fine.dueDate)}`,
    ];
    return fine.discountUntil && payable < fine.amountMinor
      ? `${money(payable)} until ${formatDay(fine.discountUntil)}, then ${full}`
      : full;
  };
  await notify(
    scope,
    told.flatMap((fine) =>
      fine.driverId
        ? {
            category: 'fine',
            title: `${news}: ${fine.plate}`,
            body: shortened(`${price(fine)}. ${fine.violation}`),
            refPath: pathOf(fine.id),
            premise: termsPremise(fine.timeline ?? []),
            userIds: [fine.driverId],
          }
        : [],
    ),
  );
}

export async function addFines(scope: Scope, added: NewFine[]): Promise<void> {
  await fines.insertMany(
    scope,
    added.map(({ plate, ...row }) => row),
  );
  await tellDrivers(scope, 'New fine', added);
  changed(scope, 'fines', { userIds: added.flatMap((fine) => fine.driverId ?? []) });
}

export const createFine: Service<typeof api.create> = (context, { clientId, ...input }) =>
  once(context, { kind: 'fine', clientId, find: findFine }, async (id) => {
    const [{ plate }] = await requireVehicles(context, [input.vehicleId], 'even archived');
    if (input.driverId) await requireAssignable(context, 'driverId', [input.driverId]);
    await addFines(context, [draftFine(context, id, plate, input)]);
  });

/** The step for an edit of what a driver is told about a fine, with each term as it is and as it was. */
function stepFor(fine: Fine, changes: Partial<FineRow>): Step | undefined {
  const terms = FINE_TERMS.filter((name) => name in changes);
  if (terms.length === 0 && !changes.vehicleId && !changes.violation) return undefined;
  const details = terms.flatMap((name) => [
    [name, changes[name]],
    [`${name}Before`, fine[name]],
  ]);
  return { kind: 'changed', details: Object.fromEntries(details) };
}

/** A driver's own dispute and receipt do not pass to the next one. */
function withoutItsDriver({ driverId, status, timeline }: FineDetail): Partial<FinePayment> {
  if (!driverId) return {};
  const disputedBy = status === 'disputed' && timeline.findLast(({ kind }) => kind === 'disputed')?.actorId;
  return { receiptPath: null, status: disputedBy === driverId ? 'unpaid' : undefined };
}

export const updateFine: Service<typeof api.update> = async (
  context,
  { id, version, location, issuedAt, ...input },
) => {
  const fine = await access.lock(context, { id });
  requireMove(fine, 'edit', version);
  const changes = differences(fine, {
    ...input,
    location: location === null ? '' : location,
    issuedAt: issuedAt && readInstant(context, 'issuedAt', issuedAt),
  });
  if (Object.keys(changes).length === 0) return fine;
  const edited = { ...fine, ...changes };
  // A fine whose dates were stored unchecked can still be assigned.
  const redated = changes.issuedAt ?? changes.dueDate ?? changes.discountUntil;
  requireValid({
    ...discountProblems(edited),
    ...(redated && dateProblems(edited, context.today, context.company.timeZone)),
  });
  if (changes.vehicleId) await requireVehicles(context, [changes.vehicleId], 'even archived');
  if (changes.driverId) await requireAssignable(context, 'driverId', [changes.driverId]);

  const [step, reassigned] = [stepFor(fine, changes), 'driverId' in changes];
  const { status, receiptPath } = reassigned ? withoutItsDriver(fine) : {};
  await replaceAttachments(context, { holder: 'fines', ids: [id], field: 'receiptPath', paths: receiptPath });
  await fines.update(context, id, { ...changes, status, receiptPath });
  if (step) await appendStep(context, id, step);
  if (reassigned) await appendStep(context, id, { kind: 'assigned', status });
  fineChanged(context, id, fine.driverId, edited.driverId);
  const updated = await access.reread(context, { id });
  if (reassigned || step) await tellDrivers(context, reassigned ? 'New fine' : 'Fine changed', [updated]);
  return updated;
};

export const removeFine: Service<typeof api.remove> = async (context, { id }) => {
  const fine = await access.lockToDelete(context, { id });
  requireMove(fine, 'remove');
  await fines.remove(context, id);
  await deleteTimeline(context, id);
  await detach(context, [id]);
  fineChanged(context, id, fine.driverId);
};
