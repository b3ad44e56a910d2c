import * as z from 'zod';
import { isTimeZone } from './dates';
import { documentType } from './documents';
import { endpoint } from './endpoint';
import * as field from './fields';

const requiredTypes = z.array(documentType).max(10);

export const companySettings = z.object({
  name: field.text(1, 100),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Enter a three-letter ISO code, such as EUR.'),
  timeZone: field.text(1, 64).refine(isTimeZone, 'Enter a time zone, such as Europe/Berlin.'),
  emergencyNumber: field.phone,
  dutyNumber: field.phone.nullish().describe('Whom a driver calls or texts when no manager answers an accident report'),
  requiredVehicleDocuments: requiredTypes,
  requiredDriverDocuments: requiredTypes,
});

export const companySchema = z
  .object({
    id: field.id,
    name: z.string(),
    currency: z.string(),
    minorDigits: z.number(),
    timeZone: z.string(),
    emergencyNumber: z.string(),
    dutyNumber: z.string().nullable(),
    requiredVehicleDocuments: requiredTypes,
    requiredDriverDocuments: requiredTypes,
    createdAt: field.instant,
  })
  .meta({ id: 'Company' });
export type Company = z.infer<typeof companySchema>;

export const companyEndpoints = {
  get: endpoint({ method: 'GET', path: '/company', summary: 'Your company', response: companySchema }),
  update: endpoint({
    method: 'PATCH',
    path: '/company',
    summary: 'Change the company’s settings',
    body: companySettings.partial(),
    response: companySchema,
  }),
  requireDocuments: endpoint({
    method: 'PATCH',
    path: '/company/required-documents',
    summary: 'Set the types of document that each vehicle and each driver must have',
    body: companySettings.pick({ requiredVehicleDocuments: true, requiredDriverDocuments: true }).partial(),
  }),
  runReminders: endpoint({
    method: 'POST',
    path: '/jobs/reminders',
    summary: 'Send the company’s due reminders now',
    response: z.object({ sent: z.number() }),
  }),
};
