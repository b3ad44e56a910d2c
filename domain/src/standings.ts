import * as z from 'zod';
import { addDays } from './dates';
import { DOCUMENT_TYPES, documentSchema, documentType, ownerType, type Document, type DocumentType } from './documents';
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
  title: z.string().nullable(),
  state: z.enum(COVER_STATES).describe('The worst of its concerns'),
  concerns: z.array(z.enum(CONCERNS)).describe('Each counts once in the counters'),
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
    cells: z
      .array(cellSchema)
      .describe('One for each watched document, and for each required type that has none. By type, then worst first'),
  })
  .meta({ id: 'Standing' });
export type Standing = z.infer<typeof standingSchema>;

const countsSchema = z.record(z.enum(CONCERNS), z.number());
export type ConcernCounts = z.infer<typeof countsSchema>;

export type FiledTerm = Term & Pick<Document, 'id' | 'type' | 'title'>;

export interface Assessment extends Pick<Standing, 'state' | 'cells'> {
  counts: ConcernCounts;
  /** The next day on which the same documents would be assessed differently. */
  changesOn: string | null;
}

const worstOf = (concerns: Concern[]): CoverState => CONCERNS.find((concern) => concerns.includes(concern)) ?? 'valid';

const worstFirst = (a: CoverCell, b: CoverCell): number =>
  COVER_STATES.indexOf(a.state) - COVER_STATES.indexOf(b.state) ||
  (a.expiresOn ?? '9').localeCompare(b.expiresOn ?? '9') ||
  (a.title ?? '').localeCompare(b.title ?? '');

/** A line's first watched term speaks for it. A later one, beyond a gap, shows only if it has concerns of its own. */
function cellsOfLine(line: FiledTerm[], today: string): CoverCell[] {
  const inForce = line.some((term) => isInForce(term, today));
  return line
    .filter((term) => isWatched(term, today))
    .map((term) => {
      const { id, type, title, expiresOn } = term;
      const [status, gap] = [statusOn(expiresOn, today), gapAfter(term)];
      const concerns = CONCERNS.filter((concern) => concern === status || (concern === 'gap' && gap));
      return { type, title, state: worstOf(concerns), concerns, inForce, documentId: id, expiresOn, gap };
    })
    .filter((cell, index) => index === 0 || cell.concerns.length > 0);
}

/** A required type is missing while none is in force, unless it already counts as expired. */
function withRequirement(type: DocumentType, cells: CoverCell[]): CoverCell[] {
  if (cells.some((cell) => cell.inForce || cell.state === 'expired')) return cells;
  const blank = { type, title: null, concerns: [], inForce: false, documentId: null, expiresOn: null, gap: null };
  const [first = blank, ...others] = cells;
  return [{ ...first, state: 'missing', concerns: ['missing', ...first.concerns] }, ...others];
}

/** May this vehicle or driver be on the road? Its terms come in lines, each term renewing the one before it. */
export function assess(lines: FiledTerm[][], required: DocumentType[], today: string): Assessment {
  const onFile = lines.flatMap((line) => cellsOfLine(line, today)).sort(worstFirst);
  const cells = DOCUMENT_TYPES.flatMap((type) => {
    const ofType = onFile.filter((cell) => cell.type === type);
    return required.includes(type) ? withRequirement(type, ofType) : ofType;
  });
  const concerns = cells.flatMap((cell) => cell.concerns);
  const counts: ConcernCounts = { expired: 0, missing: 0, gap: 0, expiring: 0 };
  for (const concern of concerns) counts[concern] += 1;

  const turningDays = lines
    .flat()
    .flatMap(({ validFrom, expiresOn }) =>
      expiresOn && expiresOn >= today
        ? [validFrom, addDays(expiresOn, -EXPIRING_DAYS), addDays(expiresOn, 1)]
        : [validFrom],
    );
  return {
    state: worstOf(concerns),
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
