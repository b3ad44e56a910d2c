import * as z from 'zod';
import * as field from './fields';

export const MAX_NAMES_TOLD = 5;

const person = z.object({ id: field.id, name: z.string() });

export const toldSchema = z
  .object({
    reached: z.array(person).describe(`The first ${MAX_NAMES_TOLD} members that this write notified, by name`),
    reachedCount: z.number(),
    unreached: z
      .array(person.extend({ why: z.enum(['pending', 'removed']) }))
      .describe('Those whom it was meant for, but who have not joined yet or have left'),
  })
  .meta({ id: 'Told' });
export type Told = z.infer<typeof toldSchema>;
