import { USUAL_HOURS, type Workshop, type workshopEndpoints as api } from '@corporate-car/domain/workshops';
import type { Context } from '../context';
import { conflict, requireVersion } from '../errors';
import { takeTurn } from '../repositories/companies';
import { adoptOpenVisits, hasOpenVisits } from '../repositories/visits';
import { findWorkshop, workshops } from '../repositories/workshops';
import { requestsChanged, workshopsChanged } from './serviceRequests/consequences';
import { directionsTo, noticeAbout } from './serviceRequests/notices';
import { accessTo } from './shared/access';
import { changed, notify } from './shared/live';
import { once, type Service } from './shared/service';

export { pageOfWorkshops as listWorkshops } from '../repositories/workshops';

const access = accessTo('workshops', 'workshop', findWorkshop);
export const getWorkshop = access.get;

/** Its open visits follow a saved workshop, and their drivers hear of what has changed for them. */
async function passOnToVisits(context: Context, id: string, before?: Workshop): Promise<Workshop> {
  const { timeZone } = context.company;
  const workshop = await access.reread(context, { id });
  await takeTurn(context, 'booking');
  const visits = await adoptOpenVisits(context, workshop);
  await notify(
    context,
    visits.flatMap((visit) => {
      const { text, premise } = directionsTo(workshop, visit.slotAt, timeZone);
      if (!before || premise === directionsTo(before, visit.slotAt, timeZone).premise) return [];
      const renamed = before.name === workshop.name ? '' : `${before.name} is now `;
      const notice = noticeAbout(visit, 'Workshop changed', renamed + text);
      return { ...notice, premise, vehicleIds: [visit.vehicleId], exceptUserId: context.actor.id };
    }),
  );
  requestsChanged(
    context,
    visits.map((visit) => visit.id),
  );
  workshopsChanged(context, [id]);
  changed(context, 'serviceRequests', { vehicleIds: visits.map((visit) => visit.vehicleId) });
  changed(context, 'workshops', { id });
  return workshop;
}

export const createWorkshop: Service<typeof api.create> = (
  context,
  { clientId, openingHours = USUAL_HOURS, ...input },
) =>
  once(context, { kind: 'workshop', clientId, find: findWorkshop }, async (id) => {
    await workshops.insert(context, { ...input, id, openingHours: JSON.stringify(openingHours) });
    return passOnToVisits(context, id);
  });

export const updateWorkshop: Service<typeof api.update> = async (context, { id, version, openingHours, ...input }) => {
  const before = await access.lock(context, { id });
  requireVersion(before, version);
  await workshops.update(context, id, { ...input, openingHours: openingHours && JSON.stringify(openingHours) });
  return passOnToVisits(context, id, before);
};

export const removeWorkshop: Service<typeof api.remove> = async (context, { id }) => {
  await takeTurn(context, 'booking');
  const { name } = await access.lockToDelete(context, { id });
  if (await hasOpenVisits(context, id))
    throw conflict('in_use', `${name} still has open visits. Move or finish them first.`);
  await workshops.remove(context, id);
  changed(context, 'workshops', { id });
};
