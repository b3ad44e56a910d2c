import {
  describeOpenWork,
  plateWithoutSpaces,
  type Vehicle,
  type vehicleEndpoints as api,
  type vehicleInput,
  type VehicleUse,
} from '@corporate-car/domain/vehicles';
import { uniq } from 'es-toolkit';
import type * as z from 'zod';
import type { Context } from '../context';
import { conflict, invalid, requireVersion } from '../errors';
import { planIdsOf } from '../repositories/maintenancePlans';
import { readings } from '../repositories/odometer';
import {
  deleteAssignments,
  findVehicle,
  insertAssignments,
  lockVehicleUse,
  useOfVehicle,
  vehicles,
} from '../repositories/vehicles';
import { ledgerChanged } from './backups/ledgerFile';
import { documentsChanged } from './documents/standings';
import { mileageChanged } from './maintenance/mileage';
import { pathOfPlan } from './maintenance/planAlerts';
import { correctOdometer, vehicleReading } from './maintenance/readings';
import { visitsChanged } from './serviceRequests/consequences';
import { accessTo, requireAssignable } from './shared/access';
import { differences } from './shared/input';
import { changed, recheckStreams, reviewNotices } from './shared/live';
import { once, type Service } from './shared/service';
import { requireUnclaimed } from './vehicleIdentities';

export { pageOfVehicles as listVehicles } from '../repositories/vehicles';

const access = accessTo('vehicles', 'vehicle', findVehicle);
export const getVehicle = access.get;

export type NewVehicle = z.output<typeof vehicleInput> & { id: string };

export async function addVehicles(context: Context, added: NewVehicle[]): Promise<void> {
  const pairs = added.flatMap(({ id, driverIds = [] }) => uniq(driverIds).map((userId) => ({ vehicleId: id, userId })));
  const driverIds = uniq(pairs.map((pair) => pair.userId));
  await requireAssignable(context, 'driverIds', driverIds);
  await vehicles.insertMany(
    context,
    added.map(({ driverIds, ...row }) => ({ ...row, odometerAt: context.now })),
  );
  await readings.insertMany(
    context,
    added.map(({ id, odometerKm }) => vehicleReading(context, id, odometerKm)),
  );
  await insertAssignments(context, pairs);
  documentsChanged(context, [...added.map((vehicle) => vehicle.id), ...driverIds]);
  recheckStreams(context, driverIds);
  changed(context, 'vehicles');
}

export const createVehicle: Service<typeof api.create> = (context, { clientId, ...input }) =>
  once(context, { kind: 'vehicle', clientId, find: findVehicle }, async (id) => {
    await requireUnclaimed(context, input);
    await addVehicles(context, [{ ...input, id }]);
  });

/** Gives the vehicle exactly these drivers, and brings what depends on it up to date. */
async function assign(context: Context, { id, driverIds: before }: Vehicle, after: string[]): Promise<void> {
  const joining = uniq(after).filter((userId) => !before.includes(userId));
  const leaving = before.filter((userId) => !after.includes(userId));
  await requireAssignable(context, 'driverIds', joining);
  await insertAssignments(
    context,
    joining.map((userId) => ({ vehicleId: id, userId })),
  );
  await deleteAssignments(context, leaving, id);
  if (leaving.length > 0) ledgerChanged(context);
  documentsChanged(context, [id, ...joining, ...leaving]);
  mileageChanged(context, [id]);
  visitsChanged(context, [id]);
  recheckStreams(context, [...joining, ...leaving]);
  changed(context, 'vehicles', { id, vehicleIds: [id] });
}

export const getVehicleUse: Service<typeof api.use> = async (context, which) =>
  useOfVehicle(context, (await access.get(context, which)).id);

async function requireIdle(context: Context, { id, plate }: Vehicle): Promise<VehicleUse> {
  await lockVehicleUse(context, id);
  const use = await useOfVehicle(context, id);
  if (use.hasOpenWork) throw conflict('in_use', describeOpenWork(plate));
  return use;
}

/** Only what the vehicle did not hold so far, so that one of a pair from older data can still be edited. */
function newlyClaimed(before: Vehicle, { plate, vin, archived }: Vehicle): Partial<Vehicle> {
  if (archived) return {};
  if (before.archived) return { plate, vin };
  return {
    ...(plateWithoutSpaces(plate) !== plateWithoutSpaces(before.plate) && { plate }),
    ...(vin !== before.vin && { vin }),
  };
}

export const updateVehicle: Service<typeof api.update> = async (
  context,
  { id, version, driverIds, mistakenKm, ...input },
) => {
  const vehicle = await access.lock(context, { id });
  requireVersion(vehicle, version);
  const { odometerKm, ...changes } = differences(vehicle, input);
  const edited = { ...vehicle, ...changes };
  if (changes.archived) await requireIdle(context, vehicle);
  else if (edited.archived && driverIds?.length)
    throw invalid({ driverIds: 'Restore the vehicle before giving it a driver.' });
  await requireUnclaimed(context, newlyClaimed(vehicle, edited));

  await vehicles.update(context, id, changes);
  if (odometerKm !== undefined) await correctOdometer(context, id, odometerKm, mistakenKm);
  await assign(context, vehicle, edited.archived ? [] : (driverIds ?? vehicle.driverIds));
  return access.reread(context, { id });
};

export const removeVehicle: Service<typeof api.remove> = async (context, { id }) => {
  const vehicle = await access.lockToDelete(context, { id });
  if ((await requireIdle(context, vehicle)).hasHistory) await vehicles.update(context, id, { archived: true });
  else {
    const planIds = await planIdsOf(context, id);
    await reviewNotices(
      context,
      planIds.map((planId) => ({ refPath: pathOfPlan(planId), gone: true })),
    );
    await vehicles.remove(context, id);
  }
  await assign(context, vehicle, []);
};
