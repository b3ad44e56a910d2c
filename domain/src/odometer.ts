import * as z from 'zod';
import { endpoint, pageOf, pageQuery } from './endpoint';
import * as field from './fields';

export const ASK_FOR_READING_AFTER_DAYS = 30;

export const readingStatus = z.enum(['accepted', 'held', 'void']);
export type ReadingStatus = z.infer<typeof readingStatus>;

/** The reading that a request or a service brought. */
export const recordReadingSchema = z.object({ km: z.number(), status: readingStatus });

const response = z
  .object({
    id: field.id,
    vehicleId: field.id,
    plate: z.string(),
    vehicleKm: z.number().describe('What the vehicle shows now'),
    km: z.number(),
    takenAt: field.instant,
    takenOn: field.date.nullable().describe('For a service, of which only the day is known'),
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
  get: endpoint({ method: 'GET', path: '/odometer-readings/:id', summary: 'One reading', response }),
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
  update: endpoint({
    method: 'PATCH',
    path: '/odometer-readings/:id',
    summary: 'Correct a logged reading: any as a manager, or one’s own that no manager has decided on',
    body: z.object({ km: field.odometerKm }),
    response,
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
