import * as z from 'zod';
import * as field from './fields';

/** One step in the append-only history of a service request, incident or fine. */
export const timelineEntrySchema = z
  .object({
    seq: z.number().describe('1, 2, 3… within the record'),
    kind: z.string(),
    status: z.string().nullable().describe('The status that this step led to, if it changed'),
    actorId: field.id,
    actorName: z.string(),
    at: field.instant,
    text: z.string().nullable().describe('The comment, reason or note'),
    details: z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()])),
  })
  .meta({ id: 'TimelineEntry' });
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;
