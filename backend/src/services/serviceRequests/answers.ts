import { formatDay } from '@corporate-car/domain/dates';
import { isManager, MANAGERS } from '@corporate-car/domain/members';
import type { serviceRequestEndpoints as api } from '@corporate-car/domain/serviceRequests';
import { invalid } from '../../errors';
import type { Service } from '../shared/service';
import { linksChanged } from './requests';
import { applyChange, detailOf, lockAs, requireMove, requireSlotAhead } from './steps';

// An answer is only a step in the timeline. `requestsChanged` works out which one counts.

const managers = { roles: MANAGERS };

export const confirm: Service<typeof api.confirm> = async (context, { id, version }) => {
  const request = await lockAs(context, id, 'answerer');
  if (request.status === 'scheduled' && request.confirmedAt) return detailOf(context, request);
  requireMove(request, 'answer', version);
  requireSlotAhead(context, request);
  return applyChange(context, request, {
    set: {},
    step: { kind: 'confirmed', details: { slotAt: request.slotAt } },
    notice: {
      title: 'Visit confirmed',
      body: `${context.actor.displayName} will be there.`,
      to: managers,
      passing: true,
    },
  });
};

export const askToMove: Service<typeof api.askToMove> = async (context, { id, version, date, note }) => {
  const request = await lockAs(context, id, 'answerer');
  requireMove(request, 'answer', version);
  if (date < context.today) throw invalid({ date: 'Choose today or a later day.' });
  if (date === request.askedDate && (note || null) === request.note) return detailOf(context, request);
  return applyChange(context, request, {
    set: {},
    step: { kind: 'asked_to_move', text: note, details: { date } },
    notice: {
      title: 'Another time asked for',
      body: `${context.actor.displayName} asks for ${formatDay(date)}. ${note ?? ''}`.trim(),
      to: managers,
      passing: true,
    },
  });
};

export const cancel: Service<typeof api.cancel> = async (context, { id, version, reason }) => {
  const manager = isManager(context.actor.role);
  const request = await lockAs(context, id, 'author', 'manager');
  requireMove(request, manager ? 'cancelAsManager' : 'cancelAsDriver', version);
  if (manager && !reason) throw invalid({ reason: 'Tell the driver why.' });
  // A booked visit was announced to all of the car's drivers, so all of them hear that it is off.
  const to = !manager && request.slotAt ? { ...managers, vehicleIds: [request.vehicleId] } : undefined;
  linksChanged(context, request);
  return applyChange(context, request, {
    set: { status: 'cancelled', askedDate: null, expectedReadyAt: null, note: reason || null },
    step: { kind: 'cancelled', text: reason },
    notice: {
      title: 'Request cancelled',
      body: `${context.actor.displayName} cancelled it. ${reason ?? ''}`.trim(),
      to,
    },
  });
};
