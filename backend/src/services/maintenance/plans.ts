import { randomUUID } from 'node:crypto';
import { formatDay } from '@corporate-car/domain/dates';
import type { InputOf } from '@corporate-car/domain/endpoint';
import type { MaintenancePlan, maintenancePlanEndpoints as api } from '@corporate-car/domain/maintenancePlans';
import { kilometres } from '@corporate-car/domain/words';
import { isEqual } from 'es-toolkit';
import type { Context } from '../../context';
import { conflict, invalid, requireVersion } from '../../errors';
import { findPlan, plans, plansNamed, type PlanRow } from '../../repositories/maintenancePlans';
import { lockOdometers, nextReadingSeq } from '../../repositories/mileage';
import { deleteCompletionsSince, platesUnreadBy } from '../../repositories/planCycles';
import { forgetPlan } from '../../repositories/serviceRequests';
import type { VehicleBrief } from '../../repositories/vehicles';
import { accessTo, requireVehicles } from '../shared/access';
import { differences, requireNotFuture } from '../shared/input';
import { changed, reviewNotices } from '../shared/live';
import { once, type Service } from '../shared/service';
import { workOutPlans } from './mileage';
import { pathOfPlan } from './planAlerts';

export { pageOfPlans as listPlans } from '../../repositories/maintenancePlans';

type PlanInput = Omit<InputOf<typeof api.create>, 'vehicleId'>;
type Start = Pick<PlanRow, 'startOn' | 'startKm' | 'startSeq' | 'startAssumed'>;

const access = accessTo('maintenance_plans', 'maintenance plan', findPlan);
export const getPlan = access.get;

async function lockVehicles(
  context: Context,
  ids: string[],
  archived?: 'even archived',
): ReturnType<typeof requireVehicles> {
  await lockOdometers(context, ids);
  return requireVehicles(context, ids, archived);
}

function requireInterval({ everyKm, everyMonths }: PlanInput): void {
  if (!everyKm && !everyMonths) throw invalid({ everyKm: 'Enter a distance, a number of months, or both.' });
}

async function requireNewName(context: Context, vehicle: VehicleBrief, name: string, ownId?: string): Promise<void> {
  if ((await plansNamed(context, [vehicle.id], name)).some(({ id }) => id !== ownId))
    throw conflict('duplicate', `${vehicle.plate} already has a plan of this name.`, 'name');
}

/** A plan by distance must know where the odometer stood when the work was last done. */
async function requireKnownKm(context: Context, vehicles: VehicleBrief[], input: PlanInput): Promise<void> {
  const { everyKm, lastDoneOn, lastDoneKm } = input;
  if (!everyKm || !lastDoneOn || lastDoneKm != null) return;
  const ids = vehicles.map(({ id }) => id);
  const [plate, ...others] = await platesUnreadBy(context, ids, lastDoneOn);
  if (!plate) return;
  const which = others.length > 0 ? `${plate} and ${others.length} more have` : `${plate} has`;
  const lack = `${which} no reading as old as ${formatDay(lastDoneOn)}.`;
  throw invalid(
    'vehicleIds' in input
      ? { lastDoneOn: `${lack} Leave this blank, or add the plan to each car with its own kilometres.` }
      : { lastDoneKm: `${lack} Enter the kilometres of that day.` },
  );
}

async function startOf(context: Context, vehicles: VehicleBrief[], input: PlanInput): Promise<Start> {
  const { lastDoneOn, lastDoneKm = null } = input;
  requireNotFuture(context, 'lastDoneOn', lastDoneOn);
  const below = vehicles.find(({ odometerKm }) => odometerKm < (lastDoneKm ?? 0));
  if (below)
    throw invalid({ lastDoneKm: `The odometer shows only ${kilometres(below.odometerKm)}. Enter that or less.` });
  await requireKnownKm(context, vehicles, input);
  const startOn = lastDoneOn ?? context.today;
  const startSeq = startOn === context.today ? await nextReadingSeq(context) : null;
  return { startOn, startKm: lastDoneKm, startSeq, startAssumed: !lastDoneOn };
}

async function addPlans(context: Context, input: PlanInput, vehicles: VehicleBrief[], id?: string): Promise<void> {
  requireInterval(input);
  const { name, everyKm = null, everyMonths = null } = input;
  const plan = { name, everyKm, everyMonths, ...(await startOf(context, vehicles, input)) };
  const vehicleIds = vehicles.map((vehicle) => vehicle.id);
  await plans.insertMany(
    context,
    vehicleIds.map((vehicleId) => ({ ...plan, vehicleId, id: id ?? randomUUID() })),
  );
  await workOutPlans(context, vehicleIds);
}

export const createPlan: Service<typeof api.create> = (context, input) =>
  once(context, { kind: 'plan', clientId: input.clientId, find: findPlan }, async (id) => {
    const [vehicle] = await lockVehicles(context, [input.vehicleId]);
    requireInterval(input);
    await requireNewName(context, vehicle, input.name);
    await addPlans(context, input, [vehicle], id);
  });

export const applyPlan: Service<typeof api.apply> = async (context, input) => {
  const vehicles = await lockVehicles(context, input.vehicleIds);
  const covered = new Set((await plansNamed(context, input.vehicleIds, input.name)).map((plan) => plan.vehicleId));
  const targets = vehicles.filter(({ id }) => !covered.has(id));
  await addPlans(context, input, targets);
  return { created: targets.length, skipped: covered.size };
};

/** A "last done" that is typed in takes the place of the completions that would outdo it. */
async function restart(context: Context, vehicle: VehicleBrief, plan: PlanInput & { id: string }): Promise<Start> {
  const start = await startOf(context, [vehicle], plan);
  await deleteCompletionsSince(context, plan.id, start.startOn);
  changed(context, 'serviceRequests', { vehicleIds: [vehicle.id] });
  return start;
}

/** Only a figure that was entered goes along to another day. Any other is read again for that day. */
function lastDoneAfter(plan: MaintenancePlan, input: Partial<PlanInput>): Pick<PlanInput, 'lastDoneOn' | 'lastDoneKm'> {
  const lastDoneOn = input.lastDoneOn ?? plan.lastDoneOn;
  const kept = plan.lastDoneKmGiven ? plan.lastDoneKm : null;
  const unchanged = lastDoneOn === plan.lastDoneOn && input.lastDoneKm === plan.lastDoneKm;
  return { lastDoneOn, lastDoneKm: unchanged || input.lastDoneKm === undefined ? kept : input.lastDoneKm };
}

export const updatePlan: Service<typeof api.update> = async (context, { id, version, ...input }) => {
  const [vehicle] = await lockVehicles(context, [(await access.get(context, { id })).vehicleId], 'even archived');
  const plan = await access.lock(context, { id });
  requireVersion(plan, version);
  const { lastDoneOn, lastDoneKm, ...changes } = differences(plan, input);
  const lastDone = lastDoneAfter(plan, input);
  const edited = { ...plan, ...changes, ...lastDone };
  requireInterval(edited);
  if (changes.name) await requireNewName(context, vehicle, changes.name, id);
  if (!plan.everyKm) await requireKnownKm(context, [vehicle], edited);

  const restarts = !isEqual(lastDone, lastDoneAfter(plan, {}));
  await plans.update(context, id, { ...changes, ...(restarts && (await restart(context, vehicle, edited))) });
  await workOutPlans(context, [vehicle.id]);
  return access.reread(context, { id });
};

export const removePlan: Service<typeof api.remove> = async (context, { id }) => {
  const plan = await access.lockToDelete(context, { id });
  await forgetPlan(context, plan);
  await plans.remove(context, id);
  await reviewNotices(context, [{ refPath: pathOfPlan(id), gone: true }]);
  changed(context, 'maintenancePlans', { id, vehicleIds: [plan.vehicleId] });
};
