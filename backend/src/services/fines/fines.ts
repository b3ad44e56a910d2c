import { formatDay } from '@corporate-car/domain/dates';
import {
  fineAllows,
  fineProblems,
  type Fine,
  type FineAction,
  type FineDetail,
  type fineEndpoints as api,
  type fineInput,
  type FineStatus,
} from '@corporate-car/domain/fines';
import { isManager } from '@corporate-car/domain/members';
import { moneyFormatter } from '@corporate-car/domain/money';
import { shortened } from '@corporate-car/domain/words';
import type * as z from 'zod';
import type { Context, Scope } from '../../context';
import { conflict, requireValid, requireVersion } from '../../errors';
import { findFine, fines, type FineRow } from '../../repositories/fines';
import { appendStep, deleteTimeline } from '../../repositories/timeline';
import { accessTo, requireAssignable, requireVehicles } from '../shared/access';
import { differences, readInstant } from '../shared/input';
import { changed, notify, withdrawNotices } from '../shared/live';
import { once, type Service } from '../shared/service';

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
export const pathOf = (id: string): string => `/fines/${id}`;

export const fineChanged = (scope: Scope, { id, driverId }: Pick<Fine, 'id' | 'driverId'>): void =>
  changed(scope, 'fines', { id, userIds: driverId ? [driverId] : [] });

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
  requireValid(fineProblems(fine));
  return fine;
}

async function tellDrivers(scope: Scope, added: NewFine[]): Promise<void> {
  const money = moneyFormatter(scope.company);
  const price = ({ amountMinor, discountedMinor, discountUntil, dueDate }: NewFine): string =>
    discountUntil && discountedMinor !== null && discountUntil >= scope.today
      ? `${money(discountedMinor)} until ${formatDay(discountUntil)}, then ${money(amountMinor)}`
      : `${money(amountMinor)}, due ${formatDay(dueDate)}`;
  await notify(
    scope,
    added.flatMap((fine) =>
      fine.driverId
        ? {
            category: 'fine',
            title: `New fine: ${fine.plate}`,
            body: shortened(`${price(fine)}. ${fine.violation}`),
            refPath: pathOf(fine.id),
            userIds: [fine.driverId],
          }
        : [],
    ),
  );
  changed(scope, 'fines', { userIds: added.flatMap((fine) => fine.driverId ?? []) });
}

export async function addFines(scope: Scope, added: NewFine[]): Promise<void> {
  await fines.insertMany(
    scope,
    added.map(({ plate, ...row }) => row),
  );
  await tellDrivers(scope, added);
}

export const createFine: Service<typeof api.create> = (context, { clientId, ...input }) =>
  once(context, { kind: 'fine', clientId, find: findFine }, async (id) => {
    const [{ plate }] = await requireVehicles(context, [input.vehicleId], 'even archived');
    if (input.driverId) await requireAssignable(context, 'driverId', [input.driverId]);
    await addFines(context, [draftFine(context, id, plate, input)]);
  });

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
  requireValid(fineProblems({ ...fine, ...changes }));
  if (changes.vehicleId) await requireVehicles(context, [changes.vehicleId], 'even archived');
  if (changes.driverId) await requireAssignable(context, 'driverId', [changes.driverId]);
  await fines.update(context, id, changes);
  if ('driverId' in changes) {
    await appendStep(context, id, { kind: 'assigned' });
    if (fine.driverId) await withdrawNotices(context, { refPath: pathOf(id), userId: fine.driverId });
  }
  const updated = await access.reread(context, { id });
  if (changes.driverId) await tellDrivers(context, [updated]);
  fineChanged(context, fine);
  return updated;
};

export const removeFine: Service<typeof api.remove> = async (context, { id }) => {
  const fine = await access.lock(context, { id });
  requireMove(fine, 'remove');
  await fines.remove(context, id);
  await deleteTimeline(context, id);
  await withdrawNotices(context, { refPath: pathOf(id) });
  fineChanged(context, fine);
};
