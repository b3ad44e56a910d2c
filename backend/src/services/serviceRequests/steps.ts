import { dayIn, formatDay } from '@corporate-car/domain/dates';
import { documentName, type DocumentType } from '@corporate-car/domain/documents';
import { isManager, MANAGERS } from '@corporate-car/domain/members';
import {
  partsIn,
  requestAllows,
  type Part,
  type RequestAction,
  type RequestStatus,
  type ServiceRequestDetail,
} from '@corporate-car/domain/serviceRequests';
import { lastTermsLapsedBy } from '@corporate-car/domain/validity';
import { compact } from 'es-toolkit';
import type { Context, Scope } from '../../context';
import { conflict, forbidden, requireVersion } from '../../errors';
import { documentsOf } from '../../repositories/documents';
import { findMember } from '../../repositories/members';
import type { Audience } from '../../repositories/notices';
import {
  findRequest,
  serviceRequests,
  type RequestChanges,
  type StoredRequest,
} from '../../repositories/serviceRequests';
import { appendStep, type Step } from '../../repositories/timeline';
import { accessTo } from '../shared/access';
import { changed, notify } from '../shared/live';
import { requestsChanged, staysChanged, workshopsChanged } from './consequences';
import { noticeAbout, stepPremise } from './notices';

export const access = accessTo('service_requests', 'service request', findRequest);

const NEEDED_ON_THE_ROAD: DocumentType[] = ['insurance', 'diagnostic_card'];

/** The papers that the car needs on the road and that will have run out by the slot. */
export async function lapsesBy(scope: Scope, vehicleId: string, slotAt: string): Promise<string[]> {
  const day = dayIn(slotAt, scope.company.timeZone);
  const papers = (await documentsOf(scope, [vehicleId])).filter(({ type }) => NEEDED_ON_THE_ROAD.includes(type));
  return lastTermsLapsedBy(papers, day).map(
    (paper) =>
      `${documentName(paper)} ${paper.expiresOn < scope.today ? 'ran' : 'runs'} out on ${formatDay(paper.expiresOn)}, before this visit.`,
  );
}

export async function detailOf(context: Context, request: StoredRequest): Promise<ServiceRequestDetail> {
  const { status, slotAt, vehicleId } = request;
  const warn = status === 'scheduled' && slotAt && partsIn(request, context.actor).participant;
  return { ...request, warnings: warn ? await lapsesBy(context, vehicleId, slotAt) : [] };
}

const WHO: Record<Part, string> = {
  manager: 'a manager',
  author: 'the driver who made this request',
  answerer: 'one of the car’s drivers',
  participant: 'a manager or one of the car’s drivers',
};

/** Locks the request for a member who plays one of these parts in it. */
export async function lockAs(context: Context, id: string, ...parts: Part[]): Promise<StoredRequest> {
  const request = await access.lock(context, { id });
  const played = partsIn(request, context.actor);
  if (!played.participant) throw forbidden('You no longer drive this car, so you can only read this request.');
  if (!parts.some((part) => played[part]))
    throw forbidden(`Only ${parts.map((part) => WHO[part]).join(' or ')} can do this.`);
  return request;
}

const WHAT_NEXT: Record<RequestStatus, string> = {
  new: 'has no slot yet. Book a visit first.',
  scheduled: 'is booked, and the work has not started. It can be started, moved or cancelled.',
  in_progress: 'is already in the workshop. A manager can finish or cancel it.',
  done: 'is already done. What was entered for it can still be corrected.',
  cancelled: 'has been cancelled. Make a new request if the work is still needed.',
};

export function requireMove(request: StoredRequest, action: RequestAction, version?: number): void {
  if (!requestAllows(request.status, action))
    throw conflict('wrong_status', `Request #${request.number} ${WHAT_NEXT[request.status]}`);
  requireVersion(request, version);
}

/** Confirming or keeping a slot means nothing once it has begun. */
export function requireSlotAhead({ now }: Scope, { number, slotAt }: StoredRequest): void {
  if (slotAt && slotAt <= now.toISOString())
    throw conflict('slot_passed', `The slot of request #${number} has passed. The visit needs another time.`);
}

export const announceRequest = (scope: Scope, { id, vehicleId, driverId }: StoredRequest): void =>
  changed(scope, 'serviceRequests', { id, vehicleIds: [vehicleId], userIds: [driverId] });

/** The car's drivers, and a manager who made the request. A former driver hears no more of it. */
async function driversSide(context: Context, request: StoredRequest): Promise<Audience> {
  const { vehicleId, driverId, vehicleDriverIds } = request;
  const author = vehicleDriverIds.includes(driverId) ? undefined : await findMember(context, driverId);
  return { vehicleIds: [vehicleId], userIds: author && isManager(author.role) ? [driverId] : [] };
}

export interface Change {
  /** Even when empty, it makes a new version of the request. */
  set?: RequestChanges;
  step: Step;
  /** Goes to the other side, unless `to` says otherwise. One that is `passing` is withdrawn when its step stops counting. */
  notice?: { title: string; body: string; to?: Audience; passing?: true };
}

/** A change to a locked request, with its timeline entry and its one notice. */
export async function applyChange(
  context: Context,
  request: StoredRequest,
  { set, step, notice }: Change,
): Promise<ServiceRequestDetail> {
  const { actor, now } = context;
  const { id, timeline } = request;
  await appendStep(context, id, { ...step, status: set?.status === request.status ? undefined : set?.status });
  if (set) {
    await serviceRequests.update(context, id, { ...set, updatedAt: now.toISOString() });
    requestsChanged(context, [id]);
  }
  if (set?.status) {
    if ([request.status, set.status].includes('in_progress')) staysChanged(context, [request.vehicleId]);
    workshopsChanged(context, compact([request.workshopId, set.workshopId]));
  }
  if (notice) {
    await notify(context, {
      ...noticeAbout(request, notice.title, notice.body),
      premise: notice.passing && stepPremise({ seq: (timeline.at(-1)?.seq ?? 0) + 1 }),
      exceptUserId: actor.id,
      aboutUserId: actor.id,
      ...(notice.to ?? (isManager(actor.role) ? await driversSide(context, request) : { roles: MANAGERS })),
    });
  }
  announceRequest(context, request);
  return detailOf(context, await access.reread(context, request));
}
