import { dayIn } from '@corporate-car/domain/dates';
import type { Fine, FineDetail, fineEndpoints as api, FineStatus } from '@corporate-car/domain/fines';
import { isManager, MANAGERS } from '@corporate-car/domain/members';
import { shortened } from '@corporate-car/domain/words';
import type { Context } from '../../context';
import { invalid } from '../../errors';
import { fines, type FinePayment } from '../../repositories/fines';
import { appendStep, type Step } from '../../repositories/timeline';
import { replaceAttachments } from '../media/attachments';
import { differences, requireNotFuture } from '../shared/input';
import { notify } from '../shared/live';
import type { Service } from '../shared/service';
import { pathOf, stepPremise } from './consequences';
import { access, fineChanged, requireMove } from './fines';

const TITLES: Record<FineStatus | 'payment_corrected', string> = {
  unpaid: 'Fine still to pay',
  pending_confirmation: 'Fine payment to confirm',
  disputed: 'Fine disputed',
  paid: 'Fine paid',
  payment_corrected: 'Fine payment corrected',
};

const RECEIPT_NEEDED = { receiptPath: 'Add a photo of the receipt.' };

/** Stores a step, and tells the other side of it. */
async function takeStep(
  context: Context,
  fine: Fine,
  set: Partial<FinePayment>,
  step: Step & { kind: keyof typeof TITLES },
): Promise<FineDetail> {
  const { actor } = context;
  const { id, driverId } = fine;
  await replaceAttachments(context, { holder: 'fines', ids: [id], field: 'receiptPath', paths: set.receiptPath });
  await fines.update(context, id, set);
  await appendStep(context, id, { ...step, status: set.status });
  fineChanged(context, id, driverId);
  const updated = await access.reread(context, fine);
  await notify(context, {
    category: 'fine',
    title: `${TITLES[step.kind]}: ${fine.plate}`,
    body: shortened(`${actor.displayName}: ${step.text || fine.violation}`),
    refPath: pathOf(id),
    premise: stepPremise(updated),
    exceptUserId: actor.id,
    aboutUserId: actor.id,
    ...(isManager(actor.role) ? { userIds: driverId ? [driverId] : [] } : { roles: MANAGERS }),
  });
  return updated;
}

function move(
  context: Context,
  fine: Fine,
  set: Partial<FinePayment> & Pick<Fine, 'status'>,
  reason?: string | null,
): Promise<FineDetail> {
  const paidAt = set.status === 'paid' ? context.now.toISOString() : null;
  return takeStep(context, fine, { ...set, paidAt }, { kind: set.status, text: reason });
}

function requirePossibleDay(context: Context, fine: Fine, paidOn: string | undefined): void {
  requireNotFuture(context, 'paidOn', paidOn);
  if (paidOn && paidOn < dayIn(fine.issuedAt, context.company.timeZone))
    throw invalid({ paidOn: 'The fine had not been issued by then.' });
}

export const markPaid: Service<typeof api.markPaid> = async (context, { id, version, receiptPath, ...input }) => {
  const manager = isManager(context.actor.role);
  const fine = await access.lock(context, { id });
  requireMove(fine, manager ? 'payAsManager' : 'payAsDriver', version);
  requirePossibleDay(context, fine, input.paidOn);
  if (!manager && !receiptPath) throw invalid(RECEIPT_NEEDED);
  return move(context, fine, {
    status: manager ? 'paid' : 'pending_confirmation',
    paidOn: input.paidOn ?? fine.paidOn ?? context.today,
    receiptPath: receiptPath ?? undefined,
  });
};

export const confirmPayment: Service<typeof api.confirm> = async (context, { id, version }) => {
  const fine = await access.lock(context, { id });
  if (fine.status === 'paid') return fine;
  requireMove(fine, 'confirm', version);
  return move(context, fine, { status: 'paid' });
};

export const correctPayment: Service<typeof api.correctPayment> = async (
  context,
  { id, version, reason, ...input },
) => {
  const manager = isManager(context.actor.role);
  const fine = await access.lock(context, { id });
  requireMove(fine, manager ? 'correctAsManager' : 'correctAsDriver', version);
  const changes = differences(fine, input);
  if (Object.keys(changes).length === 0) return fine;
  requirePossibleDay(context, fine, changes.paidOn);
  if (!manager && changes.receiptPath === null) throw invalid(RECEIPT_NEEDED);
  const details = changes.paidOn ? { paidOn: changes.paidOn, paidOnBefore: fine.paidOn } : undefined;
  return takeStep(context, fine, changes, { kind: 'payment_corrected', text: reason, details });
};

export const dispute: Service<typeof api.dispute> = async (context, { id, version, reason }) => {
  const fine = await access.lock(context, { id });
  requireMove(fine, 'dispute', version);
  return move(context, fine, { status: 'disputed' }, reason);
};

export const reopen: Service<typeof api.reopen> = async (context, { id, version, reason }) => {
  const fine = await access.lock(context, { id });
  requireMove(fine, 'reopen', version);
  if (fine.status === 'paid' && !reason) throw invalid({ reason: 'Say why this fine is not paid after all.' });
  return move(context, fine, { status: 'unpaid', paidOn: null }, reason);
};
