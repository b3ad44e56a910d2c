import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findClashes } from '../src/booking';

test('a workshop is full exactly when, at some moment of the visit, it already has as many cars as it takes', () => {
  const span = fc
    .tuple(fc.nat(20), fc.integer({ min: 1, max: 8 }))
    .map(([start, length]) => ({ start, end: start + length, workshopId: 'w', workshop: 'W' }));
  fc.assert(
    fc.property(span, fc.array(span, { maxLength: 8 }), fc.integer({ min: 1, max: 3 }), (wanted, spans, capacity) => {
      const booked = spans.map((each, number) => ({
        ...each,
        id: `r${number}`,
        vehicleId: `v${number}`,
        number,
        plate: 'P',
      }));
      const moments = Array.from({ length: wanted.end - wanted.start }, (_, offset) => wanted.start + offset);
      const full = moments.some(
        (moment) => spans.filter(({ start, end }) => start <= moment && moment < end).length >= capacity,
      );
      expect(findClashes({ ...wanted, vehicleId: 'mine' }, booked, capacity, 'UTC')).toHaveLength(Number(full));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
