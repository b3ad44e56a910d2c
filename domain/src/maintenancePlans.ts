import * as z from 'zod';
import { daysBetween, formatDay } from './dates';
import { endpoint, pageOf, pageQuery } from './endpoint';
import * as field from './fields';
import { kilometres } from './words';

export const DUE_SOON_DAYS = 30;
export const DUE_SOON_KM = 1000;

const planState = z.enum(['ok', 'due_soon', 'overdue']);

const response = z
  .object({
    id: field.id,
    vehicleId: field.id,
    plate: z.string(),
    name: z.string(),
    everyKm: z.number().nullable(),
    everyMonths: z.number().nullable(),
    lastDoneOn: field.date,
    lastDoneKm: z.number(),
    lastDoneKmGiven: z
      .boolean()
      .describe('Whether that figure was entered on the plan. If not, it follows the readings'),
    state: planState,
    dueOn: z.iso.date().nullable(),
    dueKm: z.number().nullable(),
    kmLeft: z.number().nullable(),
    forecastOn: z.iso.date().nullable().describe('An estimate from recent readings. It triggers nothing'),
    openRequestId: field.id.nullable(),
    version: z.number(),
  })
  .meta({ id: 'MaintenancePlan' });
export type MaintenancePlan = z.infer<typeof response>;

/** How much of the interval is used up, by distance or time, whichever is further along: 0 to 1. */
export function planProgress(plan: MaintenancePlan, today: string): number {
  const byKm = plan.everyKm && plan.kmLeft !== null ? 1 - plan.kmLeft / plan.everyKm : 0;
  const byTime = plan.dueOn ? daysBetween(plan.lastDoneOn, today) / daysBetween(plan.lastDoneOn, plan.dueOn) : 0;
  return Math.min(1, Math.max(0, byKm, byTime));
}

export function describeDue({ dueKm, dueOn }: Pick<MaintenancePlan, 'dueKm' | 'dueOn'>): string {
  const limits = [dueKm !== null && `at ${kilometres(dueKm)}`, dueOn && `on ${formatDay(dueOn)}`];
  return `Due ${limits.filter(Boolean).join(' or ')}`;
}

export const maintenanceSummarySchema = z.object({
  duePlans: z.number().describe('Due soon or overdue, with no open request'),
  heldReadings: z.number(),
  plans: z.array(response).describe('For a driver: the soonest plans'),
  readingWantedFor: z.array(field.id).describe('The caller’s vehicles with a km plan and no recent reading'),
});

const planInput = z.object({
  name: field.text(1, 100),
  everyKm: field.wholeNumber(1, 1_000_000).nullish(),
  everyMonths: field.wholeNumber(1, 240).nullish(),
  lastDoneOn: field.date.nullish(),
  lastDoneKm: field.odometerKm.nullish().describe('Without it, the last reading by the day that it was last done'),
});

export const maintenancePlanEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/maintenance-plans',
    summary: 'List the plans of active vehicles, most pressing first',
    query: pageQuery.extend({
      vehicleId: field.id.optional(),
      state: planState.optional(),
      needsRequest: field.queryFlag.optional().describe('Due soon or overdue, with no open request'),
    }),
    response: pageOf(response),
  }),
  get: endpoint({ method: 'GET', path: '/maintenance-plans/:id', summary: 'One plan', response }),
  create: endpoint({
    method: 'POST',
    path: '/maintenance-plans',
    summary: 'Add a plan. It counts from today and the current odometer unless told otherwise',
    body: planInput.extend({ vehicleId: field.id, clientId: field.clientId.optional() }),
    response,
    creates: true,
  }),
  apply: endpoint({
    method: 'POST',
    path: '/maintenance-plans/apply',
    summary: 'Add one plan to many vehicles, skipping those that have a plan of that name',
    body: planInput.omit({ lastDoneKm: true }).extend({ vehicleIds: field.manyIds }),
    response: z.object({ created: z.number(), skipped: z.number() }),
    slow: true,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/maintenance-plans/:id',
    summary: 'Edit a plan',
    body: planInput.extend({ version: field.version }).partial(),
    response,
  }),
  remove: endpoint({ method: 'DELETE', path: '/maintenance-plans/:id', summary: 'Delete a plan' }),
};
