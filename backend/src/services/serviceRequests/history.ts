import { BOOKING_STEPS } from '@corporate-car/domain/booking';
import type { TimelineEntry } from '@corporate-car/domain/timeline';

/** What the steps of a visit add up to. */
export interface History {
  /** The steps that booked the present slot and place, the latest last. */
  bookings: TimelineEntry[];
  confirmation?: TimelineEntry;
  /** A wish for another time that nobody has answered or taken back. */
  wish?: TimelineEntry;
  /** The latest word on the work under way. */
  outlook?: TimelineEntry;
}

const isBooking = ({ kind }: TimelineEntry): boolean => BOOKING_STEPS.includes(kind);

const nameOf = ({ details }: TimelineEntry): string => String(details.workshop).toLowerCase();

/** A typed workshop may have been saved since. The booking that left it says as which, whatever its name by then. */
function samePlace(bookings: TimelineEntry[], one: TimelineEntry, other: TimelineEntry): boolean {
  const [oneId, otherId] = [one, other].map(
    (booking) =>
      booking.details.workshopId ??
      bookings
        .map((left, index) => nameOf(left) === nameOf(booking) && bookings[index + 1]?.details.oldWorkshopId)
        .find(Boolean),
  );
  return oneId && otherId ? oneId === otherId : nameOf(one) === nameOf(other);
}

/**
 * An answer is about the booking that came before it. It counts while its author may answer for the car and that
 * booking is the present one, so it counts again once a mistaken move or handover is undone.
 */
export function readHistory(timeline: TimelineEntry[], answererIds: string[]): History {
  const bookings = timeline.filter(isBooking);
  const present = bookings.at(-1);
  if (!present) return { bookings: [] };

  const outlook = timeline.findLast(({ kind }) => kind === 'started' || kind === 'progress');
  const history: History = { bookings: [], outlook };
  let booking: TimelineEntry | undefined;
  for (const step of timeline) {
    if (isBooking(step)) booking = step;
    if (!booking || booking.details.slotAt !== present.details.slotAt) continue;
    const here = samePlace(bookings, booking, present);
    if (step === booking && here) history.bookings.push(step);
    if (step.kind === 'kept') history.wish = undefined;
    if (!answererIds.includes(step.actorId)) continue;
    if (step.kind === 'asked_to_move') {
      history.wish = step;
      history.confirmation = undefined;
    } else if (step.kind === 'confirmed') {
      history.wish = undefined;
      if (here) history.confirmation = step;
    }
  }
  return history;
}
