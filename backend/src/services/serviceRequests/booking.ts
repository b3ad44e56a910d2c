import {
  DEFAULT_DURATION_MIN,
  findClashes,
  firstClosed,
  freeSlotsOn,
  type Clash,
  type Stay,
} from '@corporate-car/domain/booking';
import { addDays, MINUTE_MS, startOfDay, timeIn } from '@corporate-car/domain/dates';
import type { InputOf } from '@corporate-car/domain/endpoint';
import { describeSlot } from '@corporate-car/domain/reminders';
import type { ServiceRequestDetail, serviceRequestEndpoints as api } from '@corporate-car/domain/serviceRequests';
import { USUAL_HOURS, type Workshop } from '@corporate-car/domain/workshops';
import { compact } from 'es-toolkit';
import type { Context, Scope } from '../../context';
import { conflict, invalid } from '../../errors';
import { takeTurn } from '../../repositories/companies';
import type { StoredRequest } from '../../repositories/serviceRequests';
import { staysDuring } from '../../repositories/stays';
import { findWorkshop, findWorkshopByName } from '../../repositories/workshops';
import { differences, readInstant, requireComing } from '../shared/input';
import type { Service } from '../shared/service';
import { access, applyChange, detailOf, lapsesBy, lockAs, requireMove, requireSlotAhead } from './steps';

type Booking = Omit<InputOf<typeof api.schedule>, 'id'>;
type Place = Omit<Stay, 'start' | 'end'> & Pick<Workshop, 'openingHours' | 'capacity'> & { durationMin: number };

/** Where, and for how long. What is not given stays as it is, and a typed name that is a saved workshop's means that one. */
async function placeFor(scope: Scope, request: StoredRequest, input: Omit<Booking, 'slotAt'>): Promise<Place> {
  const { workshopId, workshop } = input.workshopId === undefined && input.workshop === undefined ? request : input;
  const saved = workshopId
    ? await findWorkshop(scope, workshopId)
    : workshop
      ? await findWorkshopByName(scope, workshop)
      : undefined;
  if (workshopId && !saved) throw invalid({ workshopId: 'Choose one of the saved workshops.' });
  return {
    vehicleId: request.vehicleId,
    workshopId: saved?.id ?? null,
    workshop: saved?.name ?? workshop ?? null,
    openingHours: saved?.openingHours ?? USUAL_HOURS,
    capacity: saved?.capacity ?? null,
    durationMin: input.durationMin ?? request.durationMin ?? DEFAULT_DURATION_MIN,
  };
}

interface Prospects {
  clashes: Clash[];
  /** Only a saved workshop's hours are known. */
  closedWarning?: string;
}

async function prospectsOf(scope: Scope, request: StoredRequest, place: Place, slotAt: string): Promise<Prospects> {
  const { timeZone } = scope.company;
  const start = Date.parse(slotAt);
  const stay = { ...place, start, end: start + place.durationMin * MINUTE_MS };
  const clashes = findClashes(stay, await staysDuring(scope, stay, request.id), place.capacity, timeZone);
  const closed = place.workshopId ? firstClosed(stay, place.openingHours, timeZone) : undefined;
  if (closed === undefined) return { clashes };
  const why =
    closed === start ? 'is closed at that time' : `closes at ${timeIn(closed, timeZone)}, before the visit ends`;
  return { clashes, closedWarning: `${place.workshop} ${why}.` };
}

function requireRoom(clashes: Clash[], overbook: boolean | undefined): void {
  const firm = clashes.find((clash) => !clash.canOverbook);
  if (firm) throw conflict('clash', `${firm.message} Choose another time.`);
  if (clashes[0] && !overbook) throw conflict('overbooking', `${clashes[0].message} Choose another time, or overbook.`);
}

const TITLES = {
  scheduled: 'Visit booked',
  moved: 'Visit moved',
  rebooked: 'Visit changed',
  kept: 'Visit stays as booked',
};

/** Books, moves or corrects the visit of a locked request. */
export async function rebook(context: Context, request: StoredRequest, input: Booking): Promise<ServiceRequestDetail> {
  const slotAt = input.slotAt ? readInstant(context, 'slotAt', input.slotAt) : request.slotAt;
  const newSlot = slotAt !== request.slotAt;
  if (!slotAt) throw invalid({ slotAt: 'Choose a future time.' });
  if (newSlot) requireComing(context, 'slotAt', slotAt);

  await takeTurn(context, 'booking');
  const place = await placeFor(context, request, input);
  const { workshop, workshopId, durationMin } = place;
  const changes = differences(request, { slotAt, workshop, workshopId, durationMin });
  const kept = Object.keys(changes).length === 0;
  // Saving the same booking again turns down a wish for another time, and puts up with a visit that no longer fits.
  if (kept && !request.askedDate && !request.misfit) return detailOf(context, request);
  if (kept) requireSlotAhead(context, request);
  const { clashes, closedWarning } = await prospectsOf(context, request, place, slotAt);
  if (!kept || (request.misfit && request.misfit !== 'closed')) requireRoom(clashes, input.overbook);

  const kind = request.status === 'new' ? 'scheduled' : newSlot ? 'moved' : kept ? 'kept' : 'rebooked';
  const before = { oldSlotAt: request.slotAt, oldWorkshopId: request.workshopId };
  const agreed = { overbooked: clashes.length > 0 && !!input.overbook, outsideHours: !!closedWarning };
  const body = describeSlot({ slotAt, workshop }, context.company.timeZone);
  return applyChange(context, request, {
    set: { ...changes, misfit: null, status: newSlot ? 'scheduled' : request.status },
    step: { kind, details: { ...before, slotAt, workshop, workshopId, durationMin, ...agreed } },
    notice: kept && !request.askedDate ? undefined : { title: TITLES[kind], body, passing: true },
  });
}

export const schedule: Service<typeof api.schedule> = async (context, input) => {
  const request = await lockAs(context, input.id, 'manager');
  requireMove(request, 'schedule', input.version);
  return rebook(context, request, input);
};

export const checkSlot: Service<typeof api.checkSlot> = async (context, input) => {
  const request = await access.get(context, input);
  const slotAt = readInstant(context, 'slotAt', input.slotAt);
  const place = await placeFor(context, request, input);
  const { clashes, closedWarning } = await prospectsOf(context, request, place, slotAt);
  return { clashes, warnings: compact([...(await lapsesBy(context, request.vehicleId, slotAt)), closedWarning]) };
};

const DAYS_OFFERED = 3;
const DAYS_SEARCHED = 90;

export const freeSlots: Service<typeof api.freeSlots> = async (context, input) => {
  const {
    today,
    now,
    company: { timeZone },
  } = context;
  const request = await access.get(context, input);
  const place = await placeFor(context, request, input);
  const wished = input.from ?? request.askedDate ?? request.preferredDate;
  const days = [];
  for (let offset = 0; offset < DAYS_SEARCHED && days.length < DAYS_OFFERED; offset += 1) {
    const day = addDays(wished < today ? today : wished, offset);
    const span = { start: startOfDay(day, timeZone).getTime(), end: startOfDay(addDays(day, 1), timeZone).getTime() };
    const booked = await staysDuring(context, { ...place, ...span }, request.id);
    const slots = freeSlotsOn({ ...place, day, timeZone, notBefore: now.getTime() }, booked);
    if (slots.length > 0) days.push({ day, slots: slots.map((slot) => new Date(slot).toISOString()) });
  }
  return { days };
};
