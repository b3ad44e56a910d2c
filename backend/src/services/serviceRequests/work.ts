import { randomUUID } from 'node:crypto';
import { formatInstant } from '@corporate-car/domain/dates';
import type { InputOf } from '@corporate-car/domain/endpoint';
import { unique } from '@corporate-car/domain/lists';
import { moneyFormatter } from '@corporate-car/domain/money';
import type { ServiceRequestDetail, serviceRequestEndpoints as api } from '@corporate-car/domain/serviceRequests';
import type { Context } from '../../context';
import { invalid } from '../../errors';
import { setGeneratedAmount } from '../../repositories/expenses';
import { appendStep } from '../../repositories/timeline';
import { addExpense, expensesChanged } from '../expenses';
import { attach, detach } from '../media/attachments';
import { readInstant, requireNotFuture } from '../shared/input';
import type { Service } from '../shared/service';
import { refreshLinked } from './requests';
import { applyChange, detailOf, lockAs, requireMove } from './steps';

const PROGRESS = {
  start: { kind: 'started', title: 'Work started' },
  reportProgress: { kind: 'progress', title: 'News from the workshop' },
};

const progress =
  (action: keyof typeof PROGRESS) =>
  async (context: Context, input: InputOf<typeof api.start>): Promise<ServiceRequestDetail> => {
    const request = await lockAs(context, input.id, 'manager');
    requireMove(request, action, input.version);
    const known = action === 'start' ? { expectedReadyAt: null, note: null } : request;
    const { expectedReadyAt: ready = known.expectedReadyAt, note = known.note } = input;
    const expectedReadyAt = ready && readInstant(context, 'expectedReadyAt', ready);
    const newReadyTime = expectedReadyAt !== known.expectedReadyAt;
    if (newReadyTime && expectedReadyAt && expectedReadyAt <= context.now.toISOString())
      throw invalid({ expectedReadyAt: 'Choose a future time.' });
    if (action === 'reportProgress' && !newReadyTime && (note || null) === known.note)
      return detailOf(context, request);
    const startedAt = action === 'start' ? context.now.toISOString() : undefined;
    const outlook = expectedReadyAt
      ? `Expected to be ready ${formatInstant(expectedReadyAt, context.company.timeZone)}.`
      : 'The car is in the workshop.';
    return applyChange(context, request, {
      set: { status: 'in_progress', startedAt, askedDate: null, expectedReadyAt, note: note || null },
      step: { kind: PROGRESS[action].kind, text: input.note, details: { expectedReadyAt } },
      notice: { title: PROGRESS[action].title, body: `${outlook} ${note ?? ''}`.trim() },
    });
  };

export const start = progress('start');
export const reportProgress = progress('reportProgress');

export const complete: Service<typeof api.complete> = async (context, input) => {
  const request = await lockAs(context, input.id, 'manager');
  const { id, vehicleId } = request;
  const {
    costMinor,
    completedOn = context.today,
    odometerKm = null,
    note,
    invoicePath,
    planIds = request.planIds,
  } = input;
  if (request.status === 'done' && request.costMinor === costMinor) return detailOf(context, request);
  requireMove(request, 'complete', input.version);
  requireNotFuture(context, 'completedOn', completedOn);

  await attach(context, { holder: 'service_requests', ids: [id], field: 'invoicePath', paths: invoicePath });
  if (request.status === 'scheduled') await appendStep(context, id, { kind: 'started', status: 'in_progress' });
  const done = await applyChange(context, request, {
    set: {
      status: 'done',
      costMinor,
      completedOn,
      invoicePath,
      planIds: unique(planIds),
      note: note || null,
      askedDate: null,
      expectedReadyAt: null,
    },
    step: { kind: 'completed', text: note, details: { costMinor, completedOn, odometerKm } },
    notice: { title: 'Service done', body: note || 'The car is ready.' },
  });
  await addExpense(
    context,
    {
      id: randomUUID(),
      vehicleId,
      date: completedOn,
      category: 'service',
      amountMinor: costMinor,
      note: `#${request.number} ${note || request.description}`,
      sourceId: id,
    },
    { odometerKm, planIds },
  );
  await refreshLinked(context, { ...request, planIds: [] });
  return done;
};

export const correctCost: Service<typeof api.correctCost> = async (
  context,
  { id, version, costMinor, reason, invoicePath },
) => {
  const request = await lockAs(context, id, 'manager');
  requireMove(request, 'correctCost', version);
  if (invoicePath) {
    await attach(context, { holder: 'service_requests', ids: [id], field: 'invoicePath', paths: invoicePath });
    await detach(context, [id], [...request.photoPaths, invoicePath]);
  }
  await setGeneratedAmount(context, id, costMinor);
  expensesChanged(context, request.vehicleId);
  return applyChange(context, request, {
    set: { costMinor, invoicePath: invoicePath ?? undefined },
    step: { kind: 'cost_corrected', text: reason, details: { oldCostMinor: request.costMinor, costMinor } },
    notice: { title: 'Cost corrected', body: `Now ${moneyFormatter(context.company)(costMinor)}. ${reason}` },
  });
};
