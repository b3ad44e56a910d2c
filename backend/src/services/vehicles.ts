import { randomUUID } from 'node:crypto';
import { unique } from '@corporate-car/domain/lists';
import type { Vehicle, vehicleEndpoints as api, vehicleInput } from '@corporate-car/domain/vehicles';
import type * as z from 'zod';
import type { Context } from '../context';
import { conflict, invalid, requireVersion } from '../errors';
import { readings } from '../repositories/odometer';
import { deleteAssignments, findVehicle, insertAssignments, lockVehicleUse, vehicles } from '../repositories/vehicles';
import { refreshStandings } from './documents/standings';
import { correctOdometer } from './maintenance/odometer';
import { refreshPlans } from './maintenance/planStates';
import { visitsChanged } from './serviceRequests/consequences';
import { accessTo, requireAssignable } from './shared/access';
import { differences } from './shared/input';
import { changed, recheckStreams } from './shared/live';
import { once, type Service } from './shared/service';

export { pageOfVehicles as listVehicles } from '../repositories/vehicles';

const access = accessTo('vehicles', 'vehicle', findVehicle);
export const getVehicle = access.get;

export type NewVehicle = z.output<typeof vehicleInput> & { id: string };

export async function addVehicles(context: Context, added: NewVehicle[]): Promise<void> {
  const { now, actor } = context;
  const pairs = added.flatMap(({ id, driverIds = [] }) =>
    unique(driverIds).map((userId) => ({ vehicleId: id, userId })),
  );
  const driverIds = unique(pairs.map((pair) => pair.userId));
  await requireAssignable(context, 'driverIds', driverIds);
  await vehicles.insertMany(
    context,
    added.map(({ driverIds, ...row }) => ({ ...row, odometerAt: now })),
  );
  await readings.insertMany(
    context,
    added.map(({ id, odometerKm }) => ({
      id: randomUUID(),
      vehicleId: id,
      userId: actor.id,
      km: odometerKm,
      takenAt: now.toISOString(),
      source: 'vehicle',
      status: 'accepted',
    })),
  );
  await insertAssignments(context, pairs);
  await refreshStandings(context, [...added.map((vehicle) => vehicle.id), ...driverIds]);
  recheckStreams(context, driverIds);
  changed(context, 'vehicles');
}

export const createVehicle: Service<typeof api.create> = (context, { clientId, ...input }) =>
  once(context, { kind: 'vehicle', clientId, find: findVehicle }, (id) => addVehicles(context, [{ ...input, id }]));

/** Gives the vehicle exactly these drivers, and brings what depends on it up to date. */
async function settle(context: Context, { id, driverIds: before }: Vehicle, after: string[]): Promise<void> {
  const joining = unique(after).filter((userId) => !before.includes(userId));
  const leaving = before.filter((userId) => !after.includes(userId));
  await requireAssignable(context, 'driverIds', joining);
  await insertAssignments(
    context,
    joining.map((userId) => ({ vehicleId: id, userId })),
  );
  await deleteAssignments(context, leaving, id);
  await refreshStandings(context, [id, ...joining, ...leaving]);
  await refreshPlans(context, [id]);
  if (joining.length + leaving.length > 0) visitsChanged(context, [id]);
  recheckStreams(context, [...joining, ...leaving]);
  changed(context, 'vehicles', { id, vehicleIds: [id] });
}

async function requireIdle(context: Context, { id, plate }: Vehicle): Promise<{ hasHistory: boolean }> {
  const use = await lockVehicleUse(context, id);
  if (use.hasOpenWork)
    throw conflict('in_use', `${plate} has an open service request or incident. Finish or cancel that first.`);
  return use;
}

export const updateVehicle: Service<typeof api.update> = async (context, { id, version, driverIds, ...input }) => {
  const vehicle = await access.lock(context, { id });
  requireVersion(vehicle, version);
  const { odometerKm, ...changes } = differences(vehicle, input);
  const archived = changes.archived ?? vehicle.archived;
  if (changes.archived) await requireIdle(context, vehicle);
  else if (archived && driverIds?.length)
    throw invalid({ driverIds: 'Restore the vehicle before giving it a driver.' });

  await vehicles.update(context, id, changes);
  if (odometerKm !== undefined) await correctOdometer(context, id, odometerKm);
  await settle(context, vehicle, archived ? [] : (driverIds ?? vehicle.driverIds));
  return access.reread(context, { id });
};

export const removeVehicle: Service<typeof api.remove> = async (context, { id }) => {
  const vehicle = await access.lock(context, { id });
  const { hasHistory } = await requireIdle(context, vehicle);
  await (hasHistory ? vehicles.update(context, id, { archived: true }) : vehicles.remove(context, id));
  await settle(context, vehicle, []);
};
