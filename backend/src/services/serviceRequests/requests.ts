import type { InputOf } from '@corporate-car/domain/endpoint';
import { isManager, MANAGERS } from '@corporate-car/domain/members';
import {
  MAX_REQUEST_PHOTOS,
  type ServiceRequestDetail,
  type serviceRequestEndpoints as api,
} from '@corporate-car/domain/serviceRequests';
import { shortened } from '@corporate-car/domain/words';
import { uniq } from 'es-toolkit';
import type { Context, Scope } from '../../context';
import { forbidden, invalid } from '../../errors';
import { keepRemains } from '../../repositories/clientWrites';
import { findDocument } from '../../repositories/documents';
import { findRequest, insertRequest, serviceRequests, type StoredRequest } from '../../repositories/serviceRequests';
import { appendStep, deleteTimeline } from '../../repositories/timeline';
import { findVehicle } from '../../repositories/vehicles';
import { numberTaken } from '../backups/ledgerFile';
import { requirePlansOf } from '../maintenance/completions';
import { mileageChanged } from '../maintenance/mileage';
import { releaseReading, setReading } from '../maintenance/readings';
import { appendPhoto, attach, detach, replaceAttachments } from '../media/attachments';
import { requireVehicles } from '../shared/access';
import { differences } from '../shared/input';
import { changed, notify, reviewNotices } from '../shared/live';
import { once, type Service } from '../shared/service';
import { rebook } from './booking';
import { pathOf } from './notices';
import { access, applyChange, detailOf, lockAs, announceRequest, requireMove } from './steps';

export { pageOfRequests as listRequests } from '../../repositories/serviceRequests';

export const getRequest = async (context: Context, which: { id: string }): Promise<ServiceRequestDetail> =>
  detailOf(context, await access.get(context, which));

async function findDetail(context: Context, id: string): Promise<ServiceRequestDetail | undefined> {
  const request = await findRequest(context, id);
  return request && detailOf(context, request);
}

/** A plan and a diagnostic card each show whether a request for them is open. */
export function linksChanged(scope: Scope, { vehicleId, planIds, documentId }: StoredRequest): void {
  if (planIds.length > 0) mileageChanged(scope, [vehicleId]);
  if (documentId) changed(scope, 'documents', { id: documentId, vehicleIds: [vehicleId] });
}

async function requireLinks(
  context: Context,
  { vehicleId, driverId, documentId, planIds = [] }: InputOf<typeof api.create>,
): Promise<void> {
  if (driverId && driverId !== context.actor.id) {
    if (!isManager(context.actor.role)) throw forbidden('Only a manager can make a request in someone else’s name.');
    if (!(await findVehicle(context, vehicleId))?.driverIds.includes(driverId))
      throw invalid({ driverId: 'Choose one of this car’s drivers.' });
  }
  if (documentId && (await findDocument(context, documentId))?.ownerId !== vehicleId)
    throw invalid({ documentId: 'Choose one of this car’s documents.' });
  await requirePlansOf(context, vehicleId, planIds);
}

export const createRequest: Service<typeof api.create> = (context, input) =>
  once(context, { kind: 'request', clientId: input.clientId, find: findDetail }, async (id) => {
    const { actor } = context;
    const { clientId, takenAt, planIds = [], photoPaths = [], ...fields } = input;
    const driverId = input.driverId ?? actor.id;
    const [vehicle] = await requireVehicles(context, [input.vehicleId]);
    await requireLinks(context, input);
    await attach(context, { holder: 'service_requests', ids: [id], field: 'photoPaths', paths: photoPaths });
    await appendStep(context, id, { kind: 'created', status: 'new' });
    await notify(context, {
      category: 'request',
      title: `New ${input.type} request: ${vehicle.plate}`,
      body: shortened(`${actor.displayName}: ${input.description}`),
      refPath: pathOf(id),
      roles: MANAGERS,
      userIds: [driverId],
      exceptUserId: actor.id,
      aboutUserId: actor.id,
    });
    const request = await insertRequest(context, {
      ...fields,
      id,
      driverId,
      planIds: uniq(planIds),
      photoPaths: uniq(photoPaths),
    });
    numberTaken(context);
    const { id: vehicleId, odometerKm: standsAt } = vehicle;
    await setReading(context, { recordId: id, vehicleId, km: input.odometerKm, takenAt, standsAt });
    linksChanged(context, request);
    announceRequest(context, request);
    // Only a fresh reading leaves anything to be worked out and read again.
    return detailOf(context, input.odometerKm === standsAt ? request : await access.reread(context, request));
  });

export const updateRequest: Service<typeof api.update> = async (
  context,
  { id, version, workshop, workshopId, ...input },
) => {
  const manager = isManager(context.actor.role);
  let request = await lockAs(context, id, 'author', 'manager');
  requireMove(request, manager ? 'editAsManager' : 'editAsDriver', version);
  const place = differences(request, { workshop, workshopId });
  if (Object.keys(place).length > 0) {
    if (!manager) throw forbidden('Only a manager chooses the workshop.');
    if (!request.slotAt) throw invalid({ workshop: 'Choose the workshop when booking the visit.' });
    request = await rebook(context, request, place);
  }

  const set = differences(request, { ...input, photoPaths: input.photoPaths && uniq(input.photoPaths) });
  if (Object.keys(set).length === 0) return detailOf(context, request);
  if (set.preferredDate && set.preferredDate < context.today)
    throw invalid({ preferredDate: 'Choose today or a later day.' });
  await replaceAttachments(context, {
    holder: 'service_requests',
    ids: [id],
    field: 'photoPaths',
    paths: set.photoPaths,
  });
  if (set.odometerKm !== undefined) {
    const { vehicleId, createdAt } = request;
    await setReading(context, { recordId: id, vehicleId, km: set.odometerKm, takenAt: createdAt });
  }
  return applyChange(context, request, {
    set,
    step: { kind: 'edited' },
    notice: { title: 'Request edited', body: set.description ?? request.description },
  });
};

export const removeRequest: Service<typeof api.remove> = async (context, { id }) => {
  const request = await lockAs(context, id, 'author');
  requireMove(request, 'remove');
  await keepRemains(context, await detailOf(context, request));
  await serviceRequests.remove(context, id);
  await deleteTimeline(context, id);
  await detach(context, [id]);
  await reviewNotices(context, [{ refPath: pathOf(id), gone: true }]);
  await releaseReading(context, request);
  linksChanged(context, request);
  announceRequest(context, request);
};

export const addRequestPhoto: Service<typeof api.addPhoto> = async (context, { id, path }) => {
  const request = await lockAs(context, id, 'author', 'manager');
  await appendPhoto(context, 'service_requests', request, path, MAX_REQUEST_PHOTOS);
  announceRequest(context, request);
  return getRequest(context, { id });
};

export const comment: Service<typeof api.comment> = (context, { id, text, clientId }) =>
  once(context, { kind: `comment:${id}`, clientId, find: () => getRequest(context, { id }) }, async () =>
    applyChange(context, await lockAs(context, id, 'participant'), {
      step: { kind: 'comment', text },
      notice: { title: 'New comment', body: `${context.actor.displayName}: ${text}` },
    }),
  );
