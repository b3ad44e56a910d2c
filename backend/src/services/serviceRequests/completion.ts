import { randomUUID } from 'node:crypto';
import { dayIn, formatDay } from '@corporate-car/domain/dates';
import type { InputOf } from '@corporate-car/domain/endpoint';
import { moneyFormatter } from '@corporate-car/domain/money';
import type { serviceRequestEndpoints as api } from '@corporate-car/domain/serviceRequests';
import { kilometres } from '@corporate-car/domain/words';
import { compact, uniq } from 'es-toolkit';
import type { Context } from '../../context';
import { invalid } from '../../errors';
import type { StoredRequest } from '../../repositories/serviceRequests';
import { appendStep } from '../../repositories/timeline';
import { addExpense, correctGeneratedExpense } from '../expenses';
import { attach, detach } from '../media/attachments';
import { differences, requireNotFuture } from '../shared/input';
import type { Service } from '../shared/service';
import { linksChanged } from './requests';
import { applyChange, detailOf, lockAs, requireMove } from './steps';

/** What a manager enters about finished work. */
type Outcome = Partial<Omit<InputOf<typeof api.complete>, 'id' | 'version'>>;

/** The parts of an outcome that are given, and are not what the request holds. */
function newIn(
  request: StoredRequest,
  { note, planIds, invoicePath, costMinor, completedOn, odometerKm }: Outcome,
): Outcome {
  return differences(
    { ...request, odometerKm: request.workReading?.km ?? null, planIds: request.planIds.toSorted() },
    {
      costMinor,
      completedOn,
      odometerKm,
      invoicePath,
      note: note === '' ? null : note,
      planIds: planIds && uniq(planIds).sort(),
    },
  );
}

function requirePossibleDay(context: Context, { createdAt }: StoredRequest, completedOn: string | undefined): void {
  const requestedOn = dayIn(createdAt, context.company.timeZone);
  requireNotFuture(context, 'completedOn', completedOn);
  if (completedOn && completedOn < requestedOn)
    throw invalid({ completedOn: `Choose ${formatDay(requestedOn)}, when it was requested, or a later day.` });
}

const expenseNote = ({ number, description }: StoredRequest, note: string | null | undefined): string =>
  `#${number} ${note || description}`;

export const complete: Service<typeof api.complete> = async (context, input) => {
  const request = await lockAs(context, input.id, 'manager');
  const { id, vehicleId } = request;
  const { costMinor, completedOn = context.today, odometerKm = null, note, invoicePath } = input;
  const planIds = uniq(input.planIds ?? request.planIds);
  // Only a repeat that adds nothing may pass for the first, or what it brought would be dropped without a word.
  if (request.status === 'done' && Object.values(newIn(request, input)).every((value) => value === null))
    return detailOf(context, request);
  requireMove(request, 'complete', input.version);
  requirePossibleDay(context, request, completedOn);

  await attach(context, { holder: 'service_requests', ids: [id], field: 'invoicePath', paths: invoicePath });
  const expense = { id: randomUUID(), vehicleId, date: completedOn, amountMinor: costMinor, sourceId: id };
  await addExpense(
    context,
    { ...expense, category: 'service', note: expenseNote(request, note) },
    { odometerKm, planIds },
  );
  linksChanged(context, request);
  if (request.status === 'scheduled') await appendStep(context, id, { kind: 'started', status: 'in_progress' });
  return applyChange(context, request, {
    set: {
      status: 'done',
      costMinor,
      completedOn,
      invoicePath,
      planIds,
      note: note || null,
      askedDate: null,
      expectedReadyAt: null,
    },
    step: { kind: 'completed', text: note, details: { costMinor, completedOn, odometerKm } },
    notice: { title: 'Service done', body: note || 'The car is ready.' },
  });
};

function describeCorrection({ company }: Context, { costMinor, completedOn, odometerKm }: Outcome): string[] {
  return compact([
    costMinor !== undefined && `Now ${moneyFormatter(company)(costMinor)}.`,
    completedOn && `Done on ${formatDay(completedOn)}.`,
    typeof odometerKm === 'number' && `Odometer ${kilometres(odometerKm)}.`,
  ]);
}

/** Changes the request together with its expense, whose reading and plans follow. */
export const correct: Service<typeof api.correctCost> = async (context, { id, version, reason, ...input }) => {
  const request = await lockAs(context, id, 'manager');
  requireMove(request, 'correctCost', version);
  const changes = newIn(request, {
    ...input,
    invoicePath: input.invoicePath ?? (input.removeInvoice ? null : undefined),
  });
  const isNews = Object.keys(changes).length > 0;
  if (!isNews && request.timeline.at(-1)?.text === reason) return detailOf(context, request);
  const { odometerKm, ...set } = changes;
  const { costMinor, completedOn, invoicePath, note, planIds } = set;
  requirePossibleDay(context, request, completedOn);

  if (invoicePath !== undefined) {
    await attach(context, { holder: 'service_requests', ids: [id], field: 'invoicePath', paths: invoicePath });
    await detach(context, [id], compact([...request.photoPaths, invoicePath]));
  }
  await correctGeneratedExpense(context, id, {
    amountMinor: costMinor,
    date: completedOn,
    note: note === undefined ? undefined : expenseNote(request, note),
    odometerKm,
    planIds,
  });
  const details = {
    oldCostMinor: request.costMinor,
    costMinor: costMinor ?? request.costMinor,
    ...(completedOn && { oldCompletedOn: request.completedOn, completedOn }),
    ...(odometerKm !== undefined && { oldOdometerKm: request.workReading?.km ?? null, odometerKm }),
  };
  const title = costMinor === undefined ? 'Service record corrected' : 'Cost corrected';
  return applyChange(context, request, {
    set,
    step: { kind: 'cost_corrected', text: reason, details },
    notice: isNews ? { title, body: [...describeCorrection(context, changes), reason].join(' ') } : undefined,
  });
};
