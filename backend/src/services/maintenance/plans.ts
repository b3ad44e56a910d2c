import { randomUUID } from 'node:crypto';
import { formatDay } from '@corporate-car/domain/dates';
import type { InputOf } from '@corporate-car/domain/endpoint';
import type { MaintenancePlan, maintenancePlanEndpoints as api } from '@corporate-car/domain/maintenancePlans';
import { kilometres } from '@corporate-car/domain/words';
import { difference, isEqual } from 'es-toolkit';
import type { Context } from '../../context';
import { conflict, invalid, requireVersion } from '../../errors';
import { findPlan, plans, plansNamed, type PlanRow } from '../../repositories/maintenancePlans';
import { lockOdometers, nextReadingSeq } from '../../repositories/mileage';
import { deleteCompletionsSince, platesUnreadBy } from '../../repositories/planCycles';
import { forgetPlan } from '../../repositories/serviceRequests';
import { holdVehicles, type VehicleBrief } from '../../repositories/vehicles';
import { accessTo, requireVehicles } from '../shared/access';
import { writeInBulk } from '../shared/bulk';
import { differences, requireNotFuture } from '../shared/input';
import { changed, reviewNotices } from '../shared/live';
import { once, type Service } from '../shared/service';
import { inSteps } from '../shared/steps';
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
async function platesOfUnknownKm(context: Context, vehicleIds: string[], input: PlanInput): Promise<string[]> {
  const { everyKm, lastDoneOn, lastDoneKm } = input;
  return everyKm && lastDoneOn && lastDoneKm == null ? platesUnreadBy(context, vehicleIds, lastDoneOn) : [];
}

function refuseUnknownKm([plate, ...others]: string[], input: PlanInput): void {
  if (!plate || !input.lastDoneOn) return;
  const which = others.length > 0 ? `${plate} and ${others.length} more have` : `${plate} has`;
  const lack = `${which} no reading as old as ${formatDay(input.lastDoneOn)}.`;
  throw invalid(
    'vehicleIds' in input
      ? { lastDoneOn: `${lack} Leave this blank, or add the plan to each car with its own kilometres.` }
      : { lastDoneKm: `${lack} Enter the kilometres of that day.` },
  );
}

async function requireKnownStart(context: Context, vehicle: VehicleBrief, input: PlanInput): Promise<void> {
  requireNotFuture(context, 'lastDoneOn', input.lastDoneOn);
  if (vehicle.odometerKm < (input.lastDoneKm ?? 0))
    throw invalid({ lastDoneKm: `The odometer shows only ${kilometres(vehicle.odometerKm)}. Enter that or less.` });
  refuseUnknownKm(await platesOfUnknownKm(context, [vehicle.id], input), input);
}

async function startOf(context: Context, { lastDoneOn, lastDoneKm = null }: PlanInput): Promise<Start> {
  const startOn = lastDoneOn ?? context.today;
  const startSeq = startOn === context.today ? await nextReadingSeq(context) : null;
  return { startOn, startKm: lastDoneKm, startSeq, startAssumed: !lastDoneOn };
}

async function addPlans(context: Context, input: PlanInput, vehicleIds: string[], id?: string): Promise<void> {
  const { name, everyKm = null, everyMonths = null } = input;
  const plan = { name, everyKm, everyMonths, ...(await startOf(context, input)) };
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
    await requireKnownStart(context, vehicle, input);
    await addPlans(context, input, [vehicle.id], id);
  });

async function withoutPlan(context: Context, vehicleIds: string[], name: string): Promise<string[]> {
  const covered = (await plansNamed(context, vehicleIds, name)).map((plan) => plan.vehicleId);
  return difference(vehicleIds, covered);
}

export const applyPlan: Service<typeof api.apply> = (outer, input) =>
  writeInBulk(outer, {
    name: 'plans',
    ids: input.vehicleIds,
    check: async (ids) => {
      requireInterval(input);
      requireNotFuture(outer, 'lastDoneOn', input.lastDoneOn);
      const plates = await inSteps(outer, ids, async (context, some) => {
        await requireVehicles(context, some);
        return platesOfUnknownKm(context, await withoutPlan(context, some, input.name), input);
      });
      refuseUnknownKm(plates.flat().sort(), input);
    },
    change: async (context, ids) => {
      await lockOdometers(context, ids);
      const inUse = (await holdVehicles(context, ids)).flatMap(({ id, archived }) => (archived ? [] : id));
      const targets = await withoutPlan(context, inUse, input.name);
      if (targets.length > 0) await addPlans(context, input, targets);
      return targets.length;
    },
    answer: (created, skipped) => ({ created, skipped }),
  });

/** A "last done" that is typed in takes the place of the completions that would outdo it. */
async function restart(context: Context, vehicle: VehicleBrief, plan: PlanInput & { id: string }): Promise<Start> {
  await requireKnownStart(context, vehicle, plan);
  const start = await startOf(context, plan);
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
  if (!plan.everyKm) refuseUnknownKm(await platesOfUnknownKm(context, [vehicle.id], edited), edited);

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
