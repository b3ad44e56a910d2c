import * as z from 'zod';
import { endpoint, type InputOf } from './endpoint';
import * as field from './fields';

export const MAX_CSV_BYTES = 5 * 1024 * 1024;
/** Each step of an import works out its owners' whole histories, which takes time by the square of their length. */
export const MAX_DOCUMENTS_PER_OWNER = 200;

export interface ImportColumn {
  name: string;
  required?: true;
  /** Other headers that mean the same. Case, spaces and punctuation never matter. */
  aliases?: readonly string[];
}

const plate = { name: 'plate', aliases: ['license plate', 'licence plate', 'number plate', 'plate number'] } as const;
const driverEmail = { name: 'driverEmail', aliases: ['driver emails', 'email'] } as const;

export const IMPORT_COLUMNS = {
  vehicles: [
    { ...plate, required: true },
    { name: 'make', required: true, aliases: ['brand', 'manufacturer'] },
    { name: 'model', required: true },
    { name: 'year', required: true },
    { name: 'vin' },
    { name: 'odometerKm', required: true, aliases: ['odometer', 'km'] },
    { name: 'driverEmails', aliases: ['driver email', 'email'] },
  ],
  documents: [
    plate,
    driverEmail,
    { name: 'type', required: true, aliases: ['document type'] },
    { name: 'title' },
    { name: 'number', required: true, aliases: ['document number', 'policy number'] },
    { name: 'issuedOn', required: true, aliases: ['issued', 'issue date'] },
    { name: 'validFrom', aliases: ['start date'] },
    { name: 'expiresOn', required: true, aliases: ['expires', 'expiry', 'expiry date', 'valid until'] },
  ],
  fines: [
    { name: 'externalRef', required: true, aliases: ['reference', 'ref', 'external reference'] },
    { ...plate, required: true },
    { name: 'violation', required: true, aliases: ['offence', 'offense'] },
    { name: 'location' },
    { name: 'issuedAt', required: true, aliases: ['issued', 'issued on', 'issue date'] },
    { name: 'amount', required: true },
    { name: 'dueDate', required: true, aliases: ['due', 'due on'] },
    { name: 'discountedAmount' },
    { name: 'discountUntil' },
    { name: 'paymentUrl' },
    driverEmail,
  ],
} as const satisfies Record<string, readonly ImportColumn[]>;

export type ImportKind = keyof typeof IMPORT_COLUMNS;
export type ColumnName<K extends ImportKind> = (typeof IMPORT_COLUMNS)[K][number]['name'];

export const importHeaders = (kind: ImportKind): string[] => IMPORT_COLUMNS[kind].map((column) => column.name);

const resultSchema = z
  .object({
    imported: z.number().describe('In a dry run: how many would be'),
    rejected: z.array(z.object({ line: z.number(), message: z.string() })),
    preview: z
      .array(z.object({ line: z.number(), text: z.string() }))
      .describe('The first good rows, as they were understood'),
    headers: z.array(z.object({ header: z.string(), column: z.string().nullable() })),
    missingColumns: z.array(z.string()).describe('Only in a dry run; a real one is refused'),
    invites: z.array(z.object({ email: z.string(), inviteCode: z.string(), inviteUrl: z.string() })),
  })
  .meta({ id: 'ImportResult' });
export type ImportResult = z.infer<typeof resultSchema>;

const query = z.object({
  dryRun: field.queryFlag.default(false),
  dateOrder: z.enum(['dmy', 'mdy']).optional(),
  columns: z
    .string()
    .max(500)
    .regex(/^\d+:\w+(,\d+:\w+)*$/, 'Write it as 1:plate,4:dueDate.')
    .optional()
    .describe('What unknown headers mean, by position: `1:plate,4:dueDate`'),
});
export type ImportInput = InputOf<typeof importEndpoints.vehicles>;

const common = { method: 'POST', consumes: 'text/csv', query, response: resultSchema } as const;

export const importEndpoints = {
  vehicles: endpoint({
    ...common,
    path: '/vehicles/import',
    summary: 'Import vehicles. Drivers’ unknown e-mail addresses become invites',
  }),
  documents: endpoint({
    ...common,
    path: '/documents/import',
    summary: 'Import documents. A later one of the same type and title renews the earlier',
  }),
  fines: endpoint({ ...common, path: '/fines/import', summary: 'Import fines, rejecting references that are on file' }),
};
