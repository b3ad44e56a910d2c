import { USUAL_HOURS, type Workshop, type workshopEndpoints as api } from '@corporate-car/domain/workshops';
import type { Context } from '../context';
import { conflict, requireVersion } from '../errors';
import { takeTurn } from '../repositories/companies';
import { adoptOpenVisits, hasOpenVisits } from '../repositories/visits';
import { findWorkshop, workshops } from '../repositories/workshops';
import { accessTo } from './shared/access';
import { changed } from './shared/live';
import { once, type Service } from './shared/service';

export { pageOfWorkshops as listWorkshops } from '../repositories/workshops';

const access = accessTo('workshops', 'workshop', findWorkshop);
export const getWorkshop = access.get;

async function saved(context: Context, id: string): Promise<Workshop> {
  const workshop = await access.reread(context, { id });
  await takeTurn(context, 'booking');
  changed(context, 'serviceRequests', { vehicleIds: await adoptOpenVisits(context, workshop) });
  changed(context, 'workshops', { id });
  return workshop;
}

export const createWorkshop: Service<typeof api.create> = (
  context,
  { clientId, openingHours = USUAL_HOURS, ...input },
) =>
  once(context, { kind: 'workshop', clientId, find: findWorkshop }, async (id) => {
    await workshops.insert(context, { ...input, id, openingHours: JSON.stringify(openingHours) });
    return saved(context, id);
  });

export const updateWorkshop: Service<typeof api.update> = async (context, { id, version, openingHours, ...input }) => {
  requireVersion(await access.lock(context, { id }), version);
  await workshops.update(context, id, { ...input, openingHours: openingHours && JSON.stringify(openingHours) });
  return saved(context, id);
};

export const removeWorkshop: Service<typeof api.remove> = async (context, { id }) => {
  await takeTurn(context, 'booking');
  const { name } = await access.lock(context, { id });
  if (await hasOpenVisits(context, id))
    throw conflict('in_use', `${name} still has open visits. Move or finish them first.`);
  await workshops.remove(context, id);
  changed(context, 'workshops', { id });
};
