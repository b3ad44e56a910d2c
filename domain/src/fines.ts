import * as z from 'zod';
import { dayIn } from './dates';
import { endpoint, pageOf, pageQuery } from './endpoint';
import type { FieldErrors } from './errors';
import * as field from './fields';
import { mediaPath } from './media';
import { timelineEntrySchema } from './timeline';

export const FINE_STATUSES = ['unpaid', 'pending_confirmation', 'disputed', 'paid'] as const;
export type FineStatus = (typeof FINE_STATUSES)[number];

const ALLOWED_FROM = {
  edit: ['unpaid', 'disputed'],
  remove: ['unpaid', 'disputed'],
  payAsDriver: ['unpaid'],
  payAsManager: ['unpaid', 'disputed', 'pending_confirmation'],
  confirm: ['pending_confirmation'],
  dispute: ['unpaid'],
  reopen: ['pending_confirmation', 'disputed', 'paid'],
  correctAsDriver: ['pending_confirmation'],
  correctAsManager: ['pending_confirmation', 'paid'],
} satisfies Record<string, FineStatus[]>;
export type FineAction = keyof typeof ALLOWED_FROM;

export const fineAllows = (status: FineStatus, action: FineAction): boolean =>
  ALLOWED_FROM[action].some((from) => from === status);

const fineSchema = z
  .object({
    id: field.id,
    companyId: field.id,
    vehicleId: field.id,
    plate: z.string(),
    driverId: field.id.nullable(),
    driverName: z.string().nullable(),
    externalRef: z.string(),
    violation: z.string(),
    location: z.string(),
    issuedAt: field.instant,
    amountMinor: z.number(),
    discountUntil: field.date.nullable(),
    discountedMinor: z.number().nullable(),
    payableMinor: z.number().describe('What it costs today, or cost on the day that it was paid'),
    dueDate: field.date,
    overdue: z.boolean(),
    paymentUrl: z.string().nullable(),
    status: z.enum(FINE_STATUSES),
    receiptPath: z.string().nullable(),
    paidOn: field.date.nullable(),
    paidAt: field.instant.nullable(),
    version: z.number(),
  })
  .meta({ id: 'Fine' });
export type Fine = z.infer<typeof fineSchema>;

const response = fineSchema.extend({ timeline: z.array(timelineEntrySchema) });
export type FineDetail = z.infer<typeof response>;

/** The amounts and dates, whose changes are kept in the timeline. */
export const FINE_TERMS = ['issuedAt', 'amountMinor', 'dueDate', 'discountedMinor', 'discountUntil'] as const;
export type FineTerms = Pick<Fine, (typeof FINE_TERMS)[number]>;

/** The day of payment fixes the amount. Until there is one, it is today's. */
export function payableOn(fine: FineTerms & Partial<Pick<Fine, 'paidOn'>>, today: string): number {
  const { amountMinor, discountedMinor, discountUntil, paidOn } = fine;
  return discountUntil && (paidOn ?? today) <= discountUntil ? (discountedMinor ?? amountMinor) : amountMinor;
}

/** A fine that was fetched on another day, as it is today. A device whose clock is behind brings no discount back. */
export const fineOn = <F extends Fine>(fine: F, today: string): F => ({
  ...fine,
  payableMinor: Math.max(fine.payableMinor, payableOn(fine, today)),
  overdue: fine.overdue || (fine.dueDate < today && fine.status !== 'paid'),
});

export function discountProblems({ amountMinor, discountUntil, discountedMinor }: FineTerms): FieldErrors {
  if (discountedMinor === null) return discountUntil ? { discountedMinor: 'Enter the discounted amount too.' } : {};
  if (discountUntil === null) return { discountUntil: 'Enter the last day of the discount too.' };
  return discountedMinor > amountMinor ? { discountedMinor: 'It cannot be more than the full amount.' } : {};
}

export function dateProblems(fine: FineTerms, today: string, timeZone: string): FieldErrors {
  const issuedOn = dayIn(fine.issuedAt, timeZone);
  if (issuedOn > today) return { issuedAt: 'A fine cannot be issued in the future. Choose today or an earlier day.' };
  return {
    ...(fine.dueDate < issuedOn && { dueDate: 'It cannot be due before it was issued.' }),
    ...(fine.discountUntil &&
      fine.discountUntil < issuedOn && { discountUntil: 'The discount cannot end before the fine was issued.' }),
  };
}

export const fineInput = z.object({
  vehicleId: field.id,
  driverId: field.id.nullish(),
  externalRef: field.text(1, 100),
  violation: field.text(1, 500),
  location: field.text(0, 500).nullish(),
  issuedAt: field.instantInput,
  amountMinor: field.amountMinor,
  discountUntil: field.date.nullish(),
  discountedMinor: field.amountMinor.nullish(),
  dueDate: field.date,
  paymentUrl: field
    .text(1, 2000)
    .check(z.url({ protocol: /^https$/, error: 'Enter an address that starts with https://.' }))
    .nullish(),
});

export const fineSummarySchema = z.object({ unpaid: z.number(), toConfirm: z.number() });

const version = field.version.optional();

export const fineEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/fines',
    summary: 'List fines, newest first',
    query: pageQuery.extend({
      status: z.enum(FINE_STATUSES).optional(),
      vehicleId: field.id.optional(),
      driverId: field.id.optional(),
    }),
    response: pageOf(fineSchema),
  }),
  get: endpoint({ method: 'GET', path: '/fines/:id', summary: 'One fine', response }),
  create: endpoint({
    method: 'POST',
    path: '/fines',
    summary: 'Add a fine and tell its driver',
    body: fineInput.extend({ clientId: field.clientId.optional() }),
    response,
    creates: true,
    tells: true,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/fines/:id',
    summary:
      'Edit or assign an unpaid or disputed fine. Its driver is told of new terms; a driver’s own dispute ends when it leaves them',
    body: fineInput.extend({ version }).partial(),
    response,
    tells: true,
  }),
  remove: endpoint({ method: 'DELETE', path: '/fines/:id', summary: 'Delete an unpaid or disputed fine' }),
  markPaid: endpoint({
    method: 'POST',
    path: '/fines/:id/mark-paid',
    summary: 'A driver sends a receipt for confirmation; a manager settles the fine outright',
    body: z.object({ receiptPath: mediaPath.nullish(), paidOn: field.date.optional(), version }),
    response,
    tells: true,
  }),
  confirm: endpoint({
    method: 'POST',
    path: '/fines/:id/confirm',
    summary: 'Confirm the payment and record its one expense',
    body: z.object({ version }),
    response,
    tells: true,
  }),
  correctPayment: endpoint({
    method: 'POST',
    path: '/fines/:id/correct-payment',
    summary:
      'Correct the day or receipt of a payment; its amount and expense follow. A driver may until it is confirmed',
    body: z.object({
      paidOn: field.date.optional(),
      receiptPath: mediaPath.nullish(),
      reason: field.text(1, 2000),
      version,
    }),
    response,
    tells: true,
  }),
  dispute: endpoint({
    method: 'POST',
    path: '/fines/:id/dispute',
    summary: 'Dispute an unpaid fine',
    body: z.object({ reason: field.text(1, 2000), version }),
    response,
    tells: true,
  }),
  reopen: endpoint({
    method: 'POST',
    path: '/fines/:id/reopen',
    summary:
      'Send a payment back, or end a dispute, as unpaid. A paid fine needs a reason, and loses its expense. The receipt stays',
    body: z.object({ reason: field.text(0, 2000).nullish(), version }),
    response,
    tells: true,
  }),
};
