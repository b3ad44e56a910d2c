import * as z from 'zod';
import { endpoint, pageOf, pageQuery } from './endpoint';
import * as field from './fields';

const tidyPlate = (typed: string): string => typed.normalize('NFC').toUpperCase().replace(/\s+/g, ' ').trim();

/** Forms and imports take the hyphens that people type; the API does not. */
export const plateAsTyped = (typed: string): string => tidyPlate(typed.replace(/[-‐‑–—]/g, ' '));
export const plateWithoutSpaces = (typed: string): string => plateAsTyped(typed).replaceAll(' ', '');

const plate = z
  .string()
  .overwrite(tidyPlate)
  .refine((value) => /^[\p{L}\p{M}\p{Nd} ]{2,12}$/u.test(value), 'Use 2 to 12 letters, digits and spaces.');

const vin = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-HJ-NPR-Z0-9]{17}$/, 'A VIN has exactly 17 letters and digits, without I, O or Q.');

export const MAX_DRIVERS_PER_VEHICLE = 200;

export const vehicleInput = z.object({
  plate,
  make: field.text(1, 60),
  model: field.text(1, 60),
  year: field.wholeNumber(1900, 2100),
  vin: vin.nullish(),
  odometerKm: field.odometerKm,
  driverIds: z.array(field.id).max(MAX_DRIVERS_PER_VEHICLE).optional(),
});

export const vehicleSchema = z
  .object({
    id: field.id,
    companyId: field.id,
    plate: z.string(),
    make: z.string(),
    model: z.string(),
    year: z.number(),
    vin: z.string().nullable(),
    odometerKm: z.number(),
    odometerAt: field.instant.describe('When the odometer was last read'),
    maxKmPerDay: z.number().describe('A reading that rises faster than this, and by 1,500 km more, is held'),
    driverIds: z.array(field.id),
    drivers: z.array(z.object({ id: field.id, displayName: z.string() })),
    archived: z.boolean(),
    version: z.number(),
  })
  .meta({ id: 'Vehicle' });
export type Vehicle = z.infer<typeof vehicleSchema>;

const use = z.object({
  hasOpenWork: z.boolean().describe('It can be neither deleted nor archived'),
  hasHistory: z.boolean().describe('It would be archived'),
  planNames: z.array(z.string()),
});
export type VehicleUse = z.infer<typeof use>;

export const describeOpenWork = (plate: string): string =>
  `${plate} has an open service request or incident. Finish or cancel that first.`;

export const vehicleEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/vehicles',
    summary: 'List vehicles by plate. Drivers get their own',
    query: pageQuery.extend({
      archived: field.queryFlag.default(false),
      driverId: field.id.optional(),
      q: field.search.optional().describe('Part of a plate, make or model'),
    }),
    response: pageOf(vehicleSchema),
  }),
  export: endpoint({
    method: 'GET',
    path: '/vehicles/export',
    summary: 'Active vehicles as CSV',
    produces: 'text/csv',
  }),
  get: endpoint({ method: 'GET', path: '/vehicles/:id', summary: 'One vehicle', response: vehicleSchema }),
  create: endpoint({
    method: 'POST',
    path: '/vehicles',
    summary: 'Add a vehicle',
    body: vehicleInput.extend({ clientId: field.clientId.optional() }),
    response: vehicleSchema,
    creates: true,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/vehicles/:id',
    summary: 'Edit a vehicle, assign its drivers, archive or restore it',
    body: vehicleInput
      .extend({
        mistakenKm: field.odometerKm.describe('With odometerKm: a lower reading that was a mistake, and is voided'),
        archived: z.boolean(),
        version: field.version,
      })
      .partial(),
    response: vehicleSchema,
  }),
  use: endpoint({
    method: 'GET',
    path: '/vehicles/:id/use',
    summary: 'What deleting a vehicle would do',
    response: use,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/vehicles/:id',
    summary: 'Delete a vehicle, or archive it if it has history. Refused while a request or incident is open',
  }),
};
