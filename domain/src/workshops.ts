import * as z from 'zod';
import { endpoint, pageOf, pageQuery } from './endpoint';
import * as field from './fields';

const timeOfDay = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Enter a time such as 08:30.');

// A clock has no 24:00 to pick.
const closingTime = timeOfDay.overwrite((time) => (time === '00:00' ? '24:00' : time));

const openingSpan = z
  .object({ weekday: field.wholeNumber(1, 7).describe('Monday is 1'), opens: timeOfDay, closes: closingTime })
  .refine((span) => span.opens < span.closes, 'A workshop must close after it opens.');
export type OpeningSpan = z.infer<typeof openingSpan>;

export const USUAL_HOURS: OpeningSpan[] = [1, 2, 3, 4, 5].map((weekday) => ({
  weekday,
  opens: '08:00',
  closes: '17:00',
}));

const workshopInput = z.object({
  name: field.text(1, 100),
  address: field.text(0, 300).nullish(),
  phone: field.phone.nullish(),
  openingHours: z.array(openingSpan).min(1, 'Choose at least one day.').max(28).optional(),
  capacity: field.wholeNumber(1, 1000).nullish().describe('How many of the company’s cars it takes at once'),
});

const workshopSchema = z
  .object({
    id: field.id,
    name: z.string(),
    address: z.string().nullable(),
    phone: z.string().nullable(),
    openingHours: z.array(openingSpan),
    capacity: z.number().nullable(),
    version: z.number(),
  })
  .meta({ id: 'Workshop' });
export type Workshop = z.infer<typeof workshopSchema>;

export const workshopEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/workshops',
    summary: 'List workshops by name',
    query: pageQuery,
    response: pageOf(workshopSchema),
  }),
  get: endpoint({ method: 'GET', path: '/workshops/:id', summary: 'One workshop', response: workshopSchema }),
  create: endpoint({
    method: 'POST',
    path: '/workshops',
    summary: 'Save a workshop. Hours default to Monday to Friday, 08:00 to 17:00',
    body: workshopInput.extend({ clientId: field.clientId.optional() }),
    response: workshopSchema,
    creates: true,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/workshops/:id',
    summary: 'Edit a workshop. Drivers hear of a new address, and of other hours on the day of their visit',
    body: workshopInput.extend({ version: field.version }).partial(),
    response: workshopSchema,
    tells: true,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/workshops/:id',
    summary: 'Delete a workshop that has no open visit. Past visits keep its name',
  }),
};
