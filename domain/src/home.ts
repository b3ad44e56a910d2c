import { mapValues } from 'es-toolkit';
import * as z from 'zod';
import { COUNTERS, type Counter } from './counters';
import { endpoint } from './endpoint';
import * as field from './fields';
import { fineSummarySchema } from './fines';
import { troubleSchema } from './health';
import { incidentSummarySchema } from './incidents';
import { maintenanceSummarySchema } from './maintenancePlans';
import { policySummarySchema } from './policies';
import { serviceRequestSchema, serviceRequestSummarySchema } from './serviceRequests';
import { documentSummarySchema } from './standings';
import { threadSummarySchema } from './threads';
import { vehicleSchema } from './vehicles';

function describeCounter({ list, filter }: Counter): z.ZodNumber {
  const query = Object.entries(filter).map(([name, value]) => `${name}=${value}`);
  return z.number().describe(`Counts GET ${list}${query.length > 0 ? '?' : ''}${query.join('&')}`);
}

const homeSchema = z.object({
  today: field.date,
  counters: z.object(mapValues(COUNTERS, describeCounter)).describe('Counted over what the caller may see'),
  unreadNotifications: z.number().describe('Stops counting at 100'),
  unreadRows: z.number().describe('The unread rows of the folded notification list. Stops counting at 100'),
  hasVehicles: z.boolean(),
  vehicles: z.array(vehicleSchema).describe('The vehicles assigned to the caller'),
  managers: z.array(z.object({ displayName: z.string(), phone: z.string() })).describe('Whom to call'),
  serviceRequests: serviceRequestSummarySchema.extend({
    upcoming: z.array(serviceRequestSchema).describe('For a manager: the first visits after today'),
  }),
  maintenance: maintenanceSummarySchema,
  documents: documentSummarySchema,
  fines: fineSummarySchema,
  incidents: incidentSummarySchema,
  threads: threadSummarySchema,
  policies: policySummarySchema,
  serverTroubles: z.array(troubleSchema).optional().describe('For an admin: what is wrong with the server'),
});
export type Home = z.infer<typeof homeSchema>;

export const homeEndpoint = endpoint({
  method: 'GET',
  path: '/home',
  summary: 'Everything that Home shows',
  response: homeSchema,
});
