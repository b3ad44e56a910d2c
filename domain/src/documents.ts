import * as z from 'zod';
import { endpoint, pageOf, pageQuery } from './endpoint';
import type { FieldErrors } from './errors';
import * as field from './fields';
import { mediaPath } from './media';

export const DOCUMENT_TYPES = ['insurance', 'diagnostic_card', 'registration', 'license', 'other'] as const;
export const documentType = z.enum(DOCUMENT_TYPES);
export type DocumentType = z.infer<typeof documentType>;

export const ownerType = z.enum(['vehicle', 'driver']);
export type OwnerType = z.infer<typeof ownerType>;

export const DOCUMENT_NAMES: Record<DocumentType, string> = {
  insurance: 'Insurance',
  diagnostic_card: 'Diagnostic card',
  registration: 'Registration',
  license: 'Driving licence',
  other: 'Other',
};

/** The types that forms offer for each kind of owner. */
export const USUAL_TYPES: Record<OwnerType, DocumentType[]> = {
  vehicle: ['insurance', 'diagnostic_card', 'registration', 'other'],
  driver: ['license', 'other'],
};

const documentStatus = z.enum(['valid', 'expiring', 'expired']);
export type DocumentStatus = z.infer<typeof documentStatus>;

const renews = z
  .boolean()
  .nullable()
  .describe(
    'False: it is no renewal. True: it renews an earlier term of its type and title, however far they overlap. ' +
      'Null: it does if it starts no more than 30 days before that one expires',
  );

export const documentSchema = z
  .object({
    id: field.id,
    companyId: field.id,
    ownerType,
    ownerId: field.id,
    ownerName: z.string(),
    type: documentType,
    title: z.string().nullable(),
    number: z.string(),
    issuedOn: field.date,
    validFrom: field.date,
    expiresOn: field.date.nullable(),
    scanPath: z.string().nullable(),
    status: documentStatus,
    daysLeft: z.number().nullable(),
    watched: z.boolean().describe('In reminders and counters: not renewed in time, retired or of a former owner'),
    remindedStages: z.array(z.number()),
    nextReminderOn: field.date.nullable(),
    renews,
    predecessorId: field.id.nullable(),
    successorId: field.id.nullable(),
    successorFrom: field.date.nullable(),
    retired: z.boolean(),
    version: z.number(),
  })
  .meta({ id: 'Document' });
export type Document = z.infer<typeof documentSchema>;

const detailSchema = documentSchema.extend({
  history: z.array(documentSchema).describe('Earlier records, newest first'),
  reminders: z
    .array(z.object({ userId: field.id, name: z.string(), sentAt: field.instant, seenAt: field.instant.nullable() }))
    .describe('For managers: who was told when, and whether they have seen it'),
  inspectionId: field.id.nullable().describe('The open service request for this card’s inspection'),
});
export type DocumentDetail = z.infer<typeof detailSchema>;

type Naming = Pick<Document, 'type' | 'title'>;

/** "Insurance", "Insurance (Breakdown)", "Liability insurance", "Parking permit". */
export function documentName({ type, title }: Naming): string {
  const name = DOCUMENT_NAMES[type];
  if (!title) return name;
  return type === 'other' || title.toLowerCase().includes(name.toLowerCase()) ? title : `${name} (${title})`;
}

/** The same for the terms of one document, and different for documents that are held side by side. */
export const kindOf = (document: Naming): string => `${document.type} ${documentName(document).toLowerCase()}`;

export const mayBeOpenEnded = (type: DocumentType): boolean => type === 'registration' || type === 'other';

export function documentProblems(
  document: Pick<Document, 'type' | 'issuedOn' | 'validFrom' | 'expiresOn'>,
): FieldErrors {
  const { type, issuedOn, validFrom, expiresOn } = document;
  if (expiresOn === null)
    return mayBeOpenEnded(type) ? {} : { expiresOn: 'This type of document needs an expiry date.' };
  if (expiresOn <= issuedOn) return { expiresOn: 'The expiry date must be later than the issue date.' };
  return validFrom > expiresOn ? { validFrom: 'Cover cannot start after the expiry date.' } : {};
}

const term = z.object({
  number: field.text(1, 100),
  issuedOn: field.date,
  validFrom: field.date.nullish(),
  expiresOn: field.date.nullable(),
  scanPath: mediaPath.nullish(),
});
const naming = { type: documentType, title: field.text(1, 100).nullish(), renews: renews.optional() };
export const documentInput = term.extend({ ownerType, ownerId: field.id, ...naming });
const clientId = field.clientId.optional();
const response = documentSchema;

export const documentEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/documents',
    summary: 'List documents, soonest expiry first',
    query: pageQuery.extend({
      ownerType: ownerType.optional(),
      ownerId: field.id.optional(),
      type: documentType.optional(),
      status: documentStatus.optional(),
      watched: field.queryFlag.optional(),
      renewable: field.queryFlag.optional().describe('Watched, and with no successor yet'),
    }),
    response: pageOf(documentSchema),
  }),
  export: endpoint({
    method: 'GET',
    path: '/documents/export',
    summary: 'Current documents as CSV',
    produces: 'text/csv',
  }),
  glovebox: endpoint({
    method: 'GET',
    path: '/glovebox',
    summary: 'Your own and your vehicles’ documents that are in force, yet to start, or lapsed and not replaced',
    response: z.object({ items: z.array(documentSchema), syncedAt: field.instant }),
  }),
  get: endpoint({
    method: 'GET',
    path: '/documents/:id',
    summary: 'One document, with its history',
    response: detailSchema,
  }),
  create: endpoint({
    method: 'POST',
    path: '/documents',
    summary:
      'Add a document, which takes its place among the terms of its type and title. Drivers add their own licence',
    body: documentInput.extend({ clientId }),
    response,
    creates: true,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/documents/:id',
    summary: 'Fix a mistake, or retire a document that is no longer needed',
    body: term.extend({ ...naming, retired: z.boolean(), version: field.version }).partial(),
    response,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/documents/:id',
    summary: 'Delete a document, reviving the one that it renewed',
  }),
  renew: endpoint({
    method: 'POST',
    path: '/documents/:id/renew',
    summary: 'Add the successor. The old record stays as history',
    body: term.extend({ clientId }),
    response,
    creates: true,
  }),
  renewMany: endpoint({
    method: 'POST',
    path: '/documents/renew',
    summary: 'Renew many vehicle documents with shared dates and scan. Without `number`, each keeps its own',
    body: term.extend({ documentIds: field.manyIds, number: term.shape.number.nullish() }),
    response: z.object({
      renewed: z.number(),
      skipped: z.number().describe('Those already renewed or retired, or changed meanwhile'),
    }),
    slow: true,
  }),
};
