import { formatInstant } from '@corporate-car/domain/dates';
import type { InputOf } from '@corporate-car/domain/endpoint';
import type { serviceRequestEndpoints as api } from '@corporate-car/domain/serviceRequests';
import type { Context } from '../../context';
import { differences, readInstant, requireComing } from '../shared/input';
import type { Service } from '../shared/service';
import { applyChange, detailOf, lockAs, requireMove } from './steps';

interface Outlook {
  expectedReadyAt: string | null;
  note: string | null;
}

const NO_OUTLOOK: Outlook = { expectedReadyAt: null, note: null };

/** What is left out stays as it is known. Only a new ready time must lie ahead, so a late car can still get a note. */
function outlookAfter(context: Context, known: Outlook, input: InputOf<typeof api.start>): Outlook {
  const { expectedReadyAt: given = known.expectedReadyAt, note = known.note } = input;
  const expectedReadyAt = given && readInstant(context, 'expectedReadyAt', given);
  if (expectedReadyAt && expectedReadyAt !== known.expectedReadyAt)
    requireComing(context, 'expectedReadyAt', expectedReadyAt);
  return { expectedReadyAt, note: note || null };
}

function describeOutlook({ company }: Context, { expectedReadyAt, note }: Outlook): string {
  const ready = expectedReadyAt && `Expected to be ready ${formatInstant(expectedReadyAt, company.timeZone)}.`;
  return `${ready ?? 'The car is in the workshop.'} ${note ?? ''}`.trim();
}

export const start: Service<typeof api.start> = async (context, input) => {
  const request = await lockAs(context, input.id, 'manager');
  requireMove(request, 'start', input.version);
  const outlook = outlookAfter(context, NO_OUTLOOK, input);
  return applyChange(context, request, {
    set: { ...outlook, status: 'in_progress', startedAt: context.now.toISOString(), askedDate: null },
    step: { kind: 'started', text: input.note, details: { expectedReadyAt: outlook.expectedReadyAt } },
    notice: { title: 'Work started', body: describeOutlook(context, outlook), passing: true },
  });
};

export const reportProgress: Service<typeof api.reportProgress> = async (context, input) => {
  const request = await lockAs(context, input.id, 'manager');
  requireMove(request, 'reportProgress', input.version);
  const outlook = outlookAfter(context, request, input);
  if (Object.keys(differences(request, outlook)).length === 0) return detailOf(context, request);
  return applyChange(context, request, {
    set: { ...outlook, status: 'in_progress' },
    step: { kind: 'progress', text: input.note, details: { expectedReadyAt: outlook.expectedReadyAt } },
    notice: { title: 'News from the workshop', body: describeOutlook(context, outlook), passing: true },
  });
};
