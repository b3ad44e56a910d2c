import { randomUUID } from 'node:crypto';
import { dayIn } from '@corporate-car/domain/dates';
import type { Fine, FineDetail, fineEndpoints as api, FineStatus } from '@corporate-car/domain/fines';
import { isManager, MANAGERS } from '@corporate-car/domain/members';
import { shortened } from '@corporate-car/domain/words';
import type { Context } from '../../context';
import { invalid } from '../../errors';
import { fines, type FinePayment } from '../../repositories/fines';
import { appendStep } from '../../repositories/timeline';
import { addExpense } from '../expenses';
import { replaceAttachments } from '../media/attachments';
import { requireNotFuture } from '../shared/input';
import { notify } from '../shared/live';
import type { Service } from '../shared/service';
import { access, fineChanged, pathOf, requireMove } from './fines';

const TITLES: Record<FineStatus, string> = {
  unpaid: 'Fine still to pay',
  pending_confirmation: 'Fine payment to confirm',
  disputed: 'Fine disputed',
  paid: 'Fine paid',
};

async function move(
  context: Context,
  fine: Fine,
  set: Partial<FinePayment> & Pick<Fine, 'status'>,
  reason?: string | null,
): Promise<FineDetail> {
  const { actor } = context;
  const { id, driverId } = fine;
  await replaceAttachments(context, { holder: 'fines', ids: [id], field: 'receiptPath', paths: set.receiptPath });
  await fines.update(context, id, set);
  await appendStep(context, id, { kind: set.status, status: set.status, text: reason });
  await notify(context, {
    category: 'fine',
    title: `${TITLES[set.status]}: ${fine.plate}`,
    body: shortened(`${actor.displayName}: ${reason || fine.violation}`),
    refPath: pathOf(id),
    exceptUserId: actor.id,
    aboutUserId: actor.id,
    ...(isManager(actor.role) ? { userIds: driverId ? [driverId] : [] } : { roles: MANAGERS }),
  });
  fineChanged(context, fine);
  return access.reread(context, fine);
}

/** The day of payment fixes the amount, however much later it is confirmed. */
async function settle(context: Context, fine: Fine, paidOn: string, receiptPath?: string): Promise<FineDetail> {
  const paid = await move(context, fine, { status: 'paid', paidOn, paidAt: context.now.toISOString(), receiptPath });
  const { id, vehicleId, driverId, payableMinor, externalRef, violation } = paid;
  await addExpense(context, {
    id: randomUUID(),
    vehicleId,
    driverId,
    date: paidOn,
    category: 'fine',
    amountMinor: payableMinor,
    note: `${violation} (${externalRef})`,
    sourceId: id,
  });
  return paid;
}

export const markPaid: Service<typeof api.markPaid> = async (context, { id, version, receiptPath, ...input }) => {
  const manager = isManager(context.actor.role);
  const fine = await access.lock(context, { id });
  requireMove(fine, manager ? 'payAsManager' : 'payAsDriver', version);
  requireNotFuture(context, 'paidOn', input.paidOn);
  if (input.paidOn && input.paidOn < dayIn(fine.issuedAt, context.company.timeZone))
    throw invalid({ paidOn: 'The fine had not been issued by then.' });
  const paidOn = input.paidOn ?? fine.paidOn ?? context.today;
  if (manager) return settle(context, fine, paidOn, receiptPath ?? undefined);
  if (!receiptPath) throw invalid({ receiptPath: 'Add a photo of the receipt.' });
  return move(context, fine, { status: 'pending_confirmation', paidOn, receiptPath });
};

export const confirmPayment: Service<typeof api.confirm> = async (context, { id, version }) => {
  const fine = await access.lock(context, { id });
  if (fine.status === 'paid') return fine;
  requireMove(fine, 'confirm', version);
  return settle(context, fine, fine.paidOn ?? context.today);
};

export const dispute: Service<typeof api.dispute> = async (context, { id, version, reason }) => {
  const fine = await access.lock(context, { id });
  requireMove(fine, 'dispute', version);
  return move(context, fine, { status: 'disputed' }, reason);
};

export const reopen: Service<typeof api.reopen> = async (context, { id, version, reason }) => {
  const fine = await access.lock(context, { id });
  requireMove(fine, 'reopen', version);
  return move(context, fine, { status: 'unpaid', paidOn: null, receiptPath: null }, reason);
};
