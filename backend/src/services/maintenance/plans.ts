import { randomUUID } from 'node:crypto';
import type { InputOf } from '@corporate-car/domain/endpoint';
import type { maintenancePlanEndpoints as api } from '@corporate-car/domain/maintenancePlans';
import type { Context } from '../../context';
import { invalid, requireVersion } from '../../errors';
import { findPlan, plans, vehiclesWithPlan } from '../../repositories/maintenancePlans';
import { deleteCompletions } from '../../repositories/planCycles';
import { forgetPlan } from '../../repositories/serviceRequests';
import type { VehicleBrief } from '../../repositories/vehicles';
import { accessTo, requireVehicles } from '../shared/access';
import { differences, requireNotFuture } from '../shared/input';
import { changed } from '../shared/live';
import { once, type Service } from '../shared/service';
import { refreshPlans } from './planStates';

export { pageOfPlans as listPlans } from '../../repositories/maintenancePlans';

type PlanInput = Omit<InputOf<typeof api.create>, 'vehicleId'>;

const access = accessTo('maintenance_plans', 'maintenance plan', findPlan);
export const getPlan = access.get;

function requireSound(context: Context, { everyKm, everyMonths, lastDoneOn }: PlanInput): void {
  if (!everyKm && !everyMonths) throw invalid({ everyKm: 'Enter a distance, a number of months, or both.' });
  requireNotFuture(context, 'lastDoneOn', lastDoneOn);
}

async function addPlans(
  context: Context,
  input: PlanInput,
  targets: { id: string; vehicle: VehicleBrief }[],
): Promise<void> {
  requireSound(context, input);
  const { name, everyKm = null, everyMonths = null, lastDoneOn, lastDoneKm } = input;
  await plans.insertMany(
    context,
    targets.map(({ id, vehicle }) => ({
      id,
      name,
      everyKm,
      everyMonths,
      vehicleId: vehicle.id,
      startOn: lastDoneOn ?? context.today,
      startKm: lastDoneKm ?? vehicle.odometerKm,
      startAssumed: !lastDoneOn,
    })),
  );
  await refreshPlans(
    context,
    targets.map(({ vehicle }) => vehicle.id),
  );
}

export const createPlan: Service<typeof api.create> = (context, input) =>
  once(context, { kind: 'plan', clientId: input.clientId, find: findPlan }, async (id) => {
    const [vehicle] = await requireVehicles(context, [input.vehicleId]);
    await addPlans(context, input, [{ id, vehicle }]);
  });

export const applyPlan: Service<typeof api.apply> = async (context, input) => {
  const vehicles = await requireVehicles(context, input.vehicleIds);
  const covered = new Set(await vehiclesWithPlan(context, input.vehicleIds, input.name));
  const targets = vehicles.filter(({ id }) => !covered.has(id)).map((vehicle) => ({ id: randomUUID(), vehicle }));
  await addPlans(context, input, targets);
  return { created: targets.length, skipped: covered.size };
};

export const updatePlan: Service<typeof api.update> = async (context, { id, version, ...input }) => {
  const plan = await access.lock(context, { id });
  requireVersion(plan, version);
  requireSound(context, { ...plan, ...input });
  const { lastDoneOn, lastDoneKm, ...changes } = differences(plan, input);
  // A "last done" that is typed in takes the place of the completions on file.
  const restarts = lastDoneOn != null || lastDoneKm != null;
  if (restarts) await deleteCompletions(context, { planId: id });
  const start = { startOn: lastDoneOn ?? plan.lastDoneOn, startKm: lastDoneKm ?? plan.lastDoneKm, startAssumed: false };
  await plans.update(context, id, { ...changes, ...(restarts && start) });
  await refreshPlans(context, [plan.vehicleId]);
  return access.reread(context, { id });
};

export const removePlan: Service<typeof api.remove> = async (context, { id }) => {
  const plan = await access.lock(context, { id });
  await forgetPlan(context, plan);
  await plans.remove(context, id);
  changed(context, 'maintenancePlans', { id, vehicleIds: [plan.vehicleId] });
};
