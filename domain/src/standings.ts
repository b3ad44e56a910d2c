import * as z from 'zod';
import { addDays } from './dates';
import { DOCUMENT_TYPES, documentSchema, documentType, ownerType, type DocumentType } from './documents';
import { endpoint, pageOf, pageQuery } from './endpoint';
import * as field from './fields';
import { EXPIRING_DAYS, gapAfter, isInForce, isWatched, statusOn, type Term } from './validity';

/** Worst first. */
export const CONCERNS = ['expired', 'missing', 'gap', 'expiring'] as const;
export type Concern = (typeof CONCERNS)[number];
export const COVER_STATES = [...CONCERNS, 'valid'] as const;
export type CoverState = (typeof COVER_STATES)[number];

const cellSchema = z.object({
  type: documentType,
  state: z.enum(COVER_STATES),
  inForce: z.boolean(),
  documentId: field.id.nullable(),
  expiresOn: field.date.nullable(),
  gap: z.object({ from: field.date, to: field.date }).nullable(),
});
export type CoverCell = z.infer<typeof cellSchema>;

const standingSchema = z
  .object({
    ownerType,
    ownerId: field.id,
    ownerName: z.string(),
    state: z.enum(COVER_STATES),
    cells: z.array(cellSchema).describe('One for each type that is required or on file'),
  })
  .meta({ id: 'Standing' });
export type Standing = z.infer<typeof standingSchema>;

const countsSchema = z.record(z.enum(CONCERNS), z.number());
export type ConcernCounts = z.infer<typeof countsSchema>;

export interface FiledTerm extends Term {
  id: string;
  type: DocumentType;
}

export interface Assessment extends Pick<Standing, 'state' | 'cells'> {
  counts: ConcernCounts;
  /** The next day on which the same documents would be assessed differently. */
  changesOn: string | null;
}

const byExpiry = (a: Term, b: Term): number => (a.expiresOn ?? '9').localeCompare(b.expiresOn ?? '9');

/** May this vehicle or driver be on the road? */
export function assess(documents: FiledTerm[], required: DocumentType[], today: string): Assessment {
  const counts: ConcernCounts = { expired: 0, missing: 0, gap: 0, expiring: 0 };
  const cells: CoverCell[] = [];

  for (const type of DOCUMENT_TYPES) {
    const filed = documents.filter((document) => document.type === type);
    const watched = filed.filter((document) => isWatched(document, today)).sort(byExpiry);
    if (watched.length === 0 && !required.includes(type)) continue;

    const inForce = filed.some((document) => isInForce(document, today));
    const gaps = watched.flatMap((document) => gapAfter(document) ?? []);
    const states: CoverState[] = [
      ...watched.map(({ expiresOn }) => statusOn(expiresOn, today)),
      ...gaps.map(() => 'gap' as const),
    ];
    if (required.includes(type) && !inForce && !states.includes('expired')) states.push('missing');
    for (const state of states) if (state !== 'valid') counts[state] += 1;

    cells.push({
      type,
      state: CONCERNS.find((concern) => states.includes(concern)) ?? 'valid',
      inForce,
      documentId: watched[0]?.id ?? null,
      expiresOn: watched[0]?.expiresOn ?? null,
      gap: gaps[0] ?? null,
    });
  }

  const turningDays = documents.flatMap(({ validFrom, expiresOn }) =>
    expiresOn && expiresOn >= today
      ? [validFrom, addDays(expiresOn, -EXPIRING_DAYS), addDays(expiresOn, 1)]
      : [validFrom],
  );
  return {
    state: CONCERNS.find((concern) => counts[concern] > 0) ?? 'valid',
    cells,
    counts,
    changesOn: turningDays.filter((day) => day > today).sort()[0] ?? null,
  };
}

export const documentSummarySchema = z.object({
  counts: countsSchema,
  next: documentSchema.nullable().describe('For a driver: the document that runs out first'),
});

export const overviewEndpoint = endpoint({
  method: 'GET',
  path: '/documents/overview',
  summary:
    'How each vehicle and driver stands, worst first. The first page without a filter adds the counts and the coming expiries',
  query: pageQuery.extend({
    concern: z.enum(CONCERNS).optional(),
    ownerType: ownerType.optional(),
    ownerId: field.id.optional(),
    q: field.search.optional(),
  }),
  response: pageOf(standingSchema).extend({
    counts: countsSchema.optional(),
    expiriesByMonth: z.array(z.object({ month: z.string(), count: z.number() })).optional(),
  }),
});
