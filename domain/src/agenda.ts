import * as z from 'zod';
import { addDays, formatDay } from './dates';
import { endpoint } from './endpoint';
import * as field from './fields';
import { serviceRequestSchema } from './serviceRequests';

export const mondayOf = (day: string): string => addDays(day, 1 - Number(formatDay(day, 'i')));
export const weekFrom = (day: string): string[] => [0, 1, 2, 3, 4, 5, 6].map((offset) => addDays(day, offset));

const agendaCellSchema = z.object({
  day: field.date,
  workshopId: field.id.nullable().describe('Null for visits at places that are not saved'),
  count: z.number(),
  visits: z
    .array(
      serviceRequestSchema
        .pick({
          id: true,
          number: true,
          plate: true,
          status: true,
          slotPassed: true,
          expectedReadyAt: true,
          late: true,
        })
        .extend({ slotAt: field.instant }),
    )
    .describe('The first eight'),
});
export type AgendaCell = z.infer<typeof agendaCellSchema>;

export const agendaEndpoint = endpoint({
  method: 'GET',
  path: '/agenda',
  summary: 'Seven days of visits, by day and workshop. A visit is on each day of its car’s stay',
  query: z.object({ from: field.date.optional().describe('This week’s Monday by default') }),
  response: z.object({
    workshops: z.array(z.object({ id: field.id, name: z.string() })),
    cells: z.array(agendaCellSchema),
  }),
});
