import * as z from 'zod';
import { endpoint } from './endpoint';
import * as field from './fields';
import { fineSummarySchema } from './fines';
import { incidentSummarySchema } from './incidents';
import { maintenanceSummarySchema } from './maintenancePlans';
import { policySummarySchema } from './policies';
import { serviceRequestSummarySchema } from './serviceRequests';
import { documentSummarySchema } from './standings';
import { threadSummarySchema } from './threads';
import { vehicleSchema } from './vehicles';

const homeSchema = z.object({
  today: field.date,
  counters: z
    .object({
      newRequests: z.number(),
      openIncidents: z.number(),
      unpaidFines: z.number(),
      expiringDocuments: z.number(),
      unansweredChats: z.number(),
    })
    .describe('Counted over what the caller may see'),
  unreadNotifications: z.number().describe('Stops counting at 100'),
  hasVehicles: z.boolean(),
  vehicles: z.array(vehicleSchema).describe('The vehicles assigned to the caller'),
  managers: z.array(z.object({ displayName: z.string(), phone: z.string() })).describe('Whom to call'),
  serviceRequests: serviceRequestSummarySchema,
  maintenance: maintenanceSummarySchema,
  documents: documentSummarySchema,
  fines: fineSummarySchema,
  incidents: incidentSummarySchema,
  threads: threadSummarySchema,
  policies: policySummarySchema,
});
export type Home = z.infer<typeof homeSchema>;

export const homeEndpoint = endpoint({
  method: 'GET',
  path: '/home',
  summary: 'Everything that Home shows',
  response: homeSchema,
});
