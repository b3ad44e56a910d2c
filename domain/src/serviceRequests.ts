import * as z from 'zod';
import { clashSchema, MAX_DURATION_MIN, misfitSchema } from './booking';
import { HOUR_MS } from './dates';
import { endpoint, pageOf, pageQuery } from './endpoint';
import * as field from './fields';
import { mediaPath, photoPath } from './media';
import { isManager, type Role } from './members';
import { recordReadingSchema } from './odometer';
import { timelineEntrySchema } from './timeline';

export const MAX_REQUEST_PHOTOS = 5;
export const SLOT_PASSES_AFTER_MS = 2 * HOUR_MS;

export const REQUEST_STATUSES = ['new', 'scheduled', 'in_progress', 'done', 'cancelled'] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

/** The manager's work list. */
export const WORK_QUEUES = [
  'needs_slot',
  'asked_to_move',
  'slot_passed',
  'late',
  'misfit',
  'unconfirmed',
  'today',
  'in_workshop',
  'upcoming',
] as const;
export type WorkQueue = (typeof WORK_QUEUES)[number];

const ALLOWED_FROM = {
  schedule: ['new', 'scheduled'],
  answer: ['scheduled'],
  start: ['scheduled'],
  reportProgress: ['in_progress'],
  complete: ['scheduled', 'in_progress'],
  correctCost: ['done'],
  editAsDriver: ['new'],
  editAsManager: ['new', 'scheduled', 'in_progress'],
  cancelAsDriver: ['new', 'scheduled'],
  cancelAsManager: ['new', 'scheduled', 'in_progress'],
  remove: ['new'],
} satisfies Record<string, RequestStatus[]>;
export type RequestAction = keyof typeof ALLOWED_FROM;

export const requestAllows = (status: RequestStatus, action: RequestAction): boolean =>
  ALLOWED_FROM[action].some((from) => from === status);

const requestType = z.enum(['repair', 'maintenance']);

export const serviceRequestSchema = z
  .object({
    id: field.id,
    companyId: field.id,
    number: z.number(),
    vehicleId: field.id,
    plate: z.string(),
    driverId: field.id,
    driverName: z.string(),
    broughtBy: z.string().nullable().describe('While it is scheduled: the names of the car’s present drivers'),
    type: requestType,
    description: z.string(),
    odometerKm: z.number(),
    photoPaths: z.array(z.string()),
    preferredDate: field.date,
    planIds: z.array(field.id),
    documentId: field.id.nullable().describe('The diagnostic card that this is the inspection for'),
    status: z.enum(REQUEST_STATUSES),
    slotAt: field.instant.nullable(),
    durationMin: z.number().nullable(),
    slotPassed: z.boolean().describe('Still scheduled two hours after the slot'),
    workshop: z.string().nullable(),
    workshopId: field.id.nullable(),
    misfit: misfitSchema
      .nullable()
      .describe('Why a coming visit no longer fits its workshop or its car’s other visits'),
    confirmedAt: field.instant
      .nullable()
      .describe('Set while one of the car’s drivers has confirmed this slot and place'),
    askedDate: field.date.nullable().describe('Set while a driver is asking for another time'),
    startedAt: field.instant.nullable().describe('When the work was started'),
    expectedReadyAt: field.instant.nullable(),
    late: z.boolean().describe('Still in the workshop after its ready time'),
    note: z.string().nullable().describe('Why another time is asked for, what the work waits for, or what was done'),
    costMinor: z.number().nullable(),
    completedOn: field.date.nullable(),
    invoicePath: z.string().nullable(),
    version: z.number(),
    createdAt: field.instant,
    updatedAt: field.instant,
  })
  .meta({ id: 'ServiceRequest' });
export type ServiceRequest = z.infer<typeof serviceRequestSchema>;

const response = serviceRequestSchema
  .extend({
    timeline: z.array(timelineEntrySchema),
    vehicleDriverIds: z.array(field.id),
    reading: recordReadingSchema.nullable().describe('The request’s own, unless the car already showed that figure'),
    workReading: recordReadingSchema.nullable().describe('The one entered with the finished work'),
    workshopAddress: z.string().nullable(),
    workshopPhone: z.string().nullable(),
    warnings: z.array(z.string()).describe('Documents that will have run out by the slot'),
  })
  .meta({ id: 'ServiceRequestDetail' });
export type ServiceRequestDetail = z.infer<typeof response>;

export type Part = 'manager' | 'author' | 'answerer' | 'participant';

/** The parts that a member plays in a request. A former driver of the car plays none, and only reads. */
export function partsIn(
  request: Pick<ServiceRequestDetail, 'driverId' | 'vehicleDriverIds'>,
  user: { id: string; role: Role },
): Record<Part, boolean> {
  const manager = isManager(user.role);
  const drives = request.vehicleDriverIds.includes(user.id);
  const participant = manager || drives;
  return {
    manager,
    participant,
    author: participant && request.driverId === user.id,
    answerer: drives || (manager && request.vehicleDriverIds.length === 0),
  };
}

export const serviceRequestSummarySchema = z.object({
  counts: z.record(z.enum(WORK_QUEUES), z.number()),
  visits: z.array(serviceRequestSchema).describe('The first few: today’s for a manager, the open ones for a driver'),
});

const version = field.version.optional();
const note = field.text(0, 2000).nullish();
const planIds = z.array(field.id).max(50).optional();
const durationMin = field.wholeNumber(5, MAX_DURATION_MIN);
const durationQuery = field.queryNumber(5, MAX_DURATION_MIN).optional();
const place = { workshopId: field.id.nullish(), workshop: field.text(1, 100).nullish() };
const details = z.object({
  type: requestType,
  description: field.description,
  odometerKm: field.odometerKm,
  preferredDate: field.date,
  photoPaths: z.array(photoPath).max(MAX_REQUEST_PHOTOS, `Add at most ${MAX_REQUEST_PHOTOS} photos.`).optional(),
});
const outcome = z.object({
  costMinor: field.amountMinor,
  completedOn: field.date.optional(),
  odometerKm: field.odometerKm.nullish(),
  note,
  invoicePath: mediaPath.nullish(),
  planIds,
  version,
});
const progress = z.object({ expectedReadyAt: field.instantInput.nullish(), note, version });

export const serviceRequestEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/service-requests',
    summary: 'List requests: by slot when a period or a queue of booked visits is asked for, otherwise newest first',
    query: pageQuery.extend({
      status: z.enum(REQUEST_STATUSES).optional(),
      queue: z.enum(WORK_QUEUES).optional(),
      open: field.queryFlag.optional().describe('Neither done nor cancelled, with the work under way first'),
      type: requestType.optional(),
      vehicleId: field.id.optional(),
      driverId: field.id.optional(),
      workshopId: field.id.optional(),
      from: field.date.optional().describe('Visits from this day on, cancelled ones aside'),
      to: field.date.optional(),
      on: field.date.optional().describe('Visits whose car is at the workshop on this day, as the agenda shows them'),
      q: field.search.optional().describe('A number, or part of a plate or a driver’s name'),
    }),
    response: pageOf(serviceRequestSchema),
  }),
  get: endpoint({ method: 'GET', path: '/service-requests/:id', summary: 'One request, with its timeline', response }),
  create: endpoint({
    method: 'POST',
    path: '/service-requests',
    summary: 'Request service',
    body: details.extend({
      vehicleId: field.id,
      takenAt: field.instantInput.optional().describe('When the odometer was read, if the request was queued'),
      driverId: field.id.nullish(),
      planIds,
      documentId: field.id.nullish(),
      clientId: field.clientId.optional(),
    }),
    response,
    creates: true,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/service-requests/:id',
    summary: 'Edit a request: its driver while it is new, a manager while it is open',
    body: details.extend({ ...place, version }).partial(),
    response,
    tells: true,
  }),
  remove: endpoint({ method: 'DELETE', path: '/service-requests/:id', summary: 'Delete a request while it is new' }),
  addPhoto: endpoint({
    method: 'POST',
    path: '/service-requests/:id/photos',
    summary: 'Add a photo that was uploaded after the request',
    body: z.object({ path: photoPath }),
    response,
  }),
  schedule: endpoint({
    method: 'POST',
    path: '/service-requests/:id/schedule',
    summary: 'Book or move a visit. What is left out stays as booked',
    body: z.object({
      slotAt: field.instantInput.optional(),
      durationMin: durationMin.optional(),
      ...place,
      overbook: z.boolean().optional(),
      version,
    }),
    response,
    tells: true,
  }),
  checkSlot: endpoint({
    method: 'GET',
    path: '/service-requests/:id/slot-check',
    summary: 'What a booking would clash with, and what to be warned of',
    query: z.object({ slotAt: field.instantInput, durationMin: durationQuery, ...place }),
    response: z.object({ clashes: z.array(clashSchema), warnings: z.array(z.string()) }),
  }),
  freeSlots: endpoint({
    method: 'GET',
    path: '/service-requests/:id/free-slots',
    summary: 'Free slots on the first three days that have any, from the day that the driver asked for',
    query: z.object({ from: field.date.optional(), durationMin: durationQuery, ...place }),
    response: z.object({ days: z.array(z.object({ day: field.date, slots: z.array(field.instant) })) }),
  }),
  confirm: endpoint({
    method: 'POST',
    path: '/service-requests/:id/confirm',
    summary: 'Confirm the slot, as one of the car’s drivers',
    body: z.object({ version }),
    response,
    tells: true,
  }),
  askToMove: endpoint({
    method: 'POST',
    path: '/service-requests/:id/ask-to-move',
    summary: 'Ask for another time. The slot stays until a manager moves it',
    body: z.object({ date: field.date, note, version }),
    response,
    tells: true,
  }),
  start: endpoint({
    method: 'POST',
    path: '/service-requests/:id/start',
    summary: 'Start the work',
    body: progress,
    response,
    tells: true,
  }),
  reportProgress: endpoint({
    method: 'POST',
    path: '/service-requests/:id/progress',
    summary: 'Change the expected ready time or the note of work under way',
    body: progress,
    response,
    tells: true,
  }),
  complete: endpoint({
    method: 'POST',
    path: '/service-requests/:id/complete',
    summary: 'Finish the visit and record its one expense. `planIds` defaults to the plans that the request named',
    body: outcome,
    response,
    tells: true,
  }),
  correctCost: endpoint({
    method: 'POST',
    path: '/service-requests/:id/correct-cost',
    summary: 'Correct a finished visit together with its expense, reading and plans. What is left out stays',
    body: outcome.partial().extend({
      reason: field.text(1, 2000),
      removeInvoice: z.boolean().optional().describe('A null `invoicePath` keeps the invoice'),
    }),
    response,
    tells: true,
  }),
  cancel: endpoint({
    method: 'POST',
    path: '/service-requests/:id/cancel',
    summary: 'Cancel. A manager must give a reason',
    body: z.object({ reason: note, version }),
    response,
    tells: true,
  }),
  comment: endpoint({
    method: 'POST',
    path: '/service-requests/:id/comments',
    summary: 'Add a comment to the timeline',
    body: z.object({ text: field.text(1, 2000), clientId: field.clientId.optional() }),
    response,
    creates: true,
  }),
};
