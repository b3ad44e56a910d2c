import { spansOn } from '@corporate-car/domain/booking';
import { dayIn, formatDay } from '@corporate-car/domain/dates';
import type { ServiceRequest } from '@corporate-car/domain/serviceRequests';
import { shortened } from '@corporate-car/domain/words';
import type { Workshop } from '@corporate-car/domain/workshops';
import type { Notice } from '../../repositories/notices';
import { sha256 } from '../accounts/secrets';

export const pathOf = (id: string): string => `/service-requests/${id}`;

/** The premise of a notice that is true for as long as a step of the timeline counts. */
export const stepPremise = ({ seq }: { seq: number }): string => `step:${seq}`;

export function noticeAbout(
  { id, number, plate }: Pick<ServiceRequest, 'id' | 'number' | 'plate'>,
  title: string,
  body: string,
): Notice {
  return {
    category: 'request',
    title: `${title}: ${plate}`,
    body: shortened(`#${number} · ${body}`),
    refPath: pathOf(id),
  };
}

/** Under what name and where a driver finds the workshop on the day of a visit, and when. */
export function directionsTo(
  { id, name, address, openingHours }: Pick<Workshop, 'id' | 'name' | 'address' | 'openingHours'>,
  slotAt: string,
  timeZone: string,
): { text: string; premise: string } {
  const day = dayIn(slotAt, timeZone);
  const hours = spansOn(day, openingHours).map(({ opens, closes }) => `${opens}–${closes}`);
  const open = hours.length > 0 ? `Open ${hours.join(', ')}` : 'Closed';
  const text = `${name}: ${address ? `${address}. ` : ''}${open} on ${formatDay(day, 'EEE d MMM')}.`;
  return { text, premise: `directions:${sha256(id + text).slice(0, 16)}` };
}
