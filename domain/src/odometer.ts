import * as z from 'zod';
import { DAY_MS } from './dates';
import { endpoint, pageOf, pageQuery } from './endpoint';
import * as field from './fields';

export const ASK_FOR_READING_AFTER_DAYS = 30;
const JUMP_KM = 1500;
const JUMP_KM_PER_DAY = 500;

export interface Mileage {
  km: number;
  takenAt: string;
}

/** Whether a reading fits between the accepted ones taken just before and after it. */
export function isPlausible(reading: Mileage, before: Mileage | null, after: Mileage | null): boolean {
  if (after && reading.km > after.km) return false;
  if (!before) return true;
  const days = (Date.parse(reading.takenAt) - Date.parse(before.takenAt)) / DAY_MS;
  return reading.km >= before.km && reading.km - before.km <= JUMP_KM + JUMP_KM_PER_DAY * days;
}

const readingStatus = z.enum(['accepted', 'held', 'void']);
const response = z
  .object({
    id: field.id,
    vehicleId: field.id,
    plate: z.string(),
    vehicleKm: z.number().describe('What the vehicle shows now'),
    km: z.number(),
    takenAt: field.instant,
    takenBy: z.string(),
    source: z.enum(['vehicle', 'manual', 'request', 'service']),
    status: readingStatus,
  })
  .meta({ id: 'OdometerReading' });
export type OdometerReading = z.infer<typeof response>;

export const odometerEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/vehicles/:id/odometer-readings',
    summary: 'A vehicle’s readings, newest first',
    query: pageQuery.extend({ status: readingStatus.optional() }),
    response: pageOf(response),
  }),
  log: endpoint({
    method: 'POST',
    path: '/vehicles/:id/odometer-readings',
    summary: 'Log a reading. One that is out of sequence or too great a jump is held for a manager',
    body: z.object({
      km: field.odometerKm,
      takenAt: field.instantInput.optional(),
      clientId: field.clientId.optional(),
    }),
    response,
    creates: true,
  }),
  listHeld: endpoint({
    method: 'GET',
    path: '/odometer-readings/held',
    summary: 'The fleet’s held readings',
    query: pageQuery,
    response: pageOf(response),
  }),
  accept: endpoint({
    method: 'POST',
    path: '/odometer-readings/:id/accept',
    summary: 'Make a reading count',
    response,
  }),
  void: endpoint({
    method: 'POST',
    path: '/odometer-readings/:id/void',
    summary: 'Stop a reading from counting',
    response,
  }),
};
