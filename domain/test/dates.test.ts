import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayIn, startOfDay, toInstant, wallTime } from '../src/dates';

test('a wall time leads back to its instant, or to the first of two', () => {
  const minutes = fc.integer({ min: Date.UTC(2026, 0) / 60_000, max: Date.UTC(2029, 0) / 60_000 });
  fc.assert(
    fc.property(fc.noBias(minutes), fc.constantFrom(...Intl.supportedValuesOf('timeZone')), (minute, zone) => {
      const wall = new Date(minute * 60_000).toLocaleString('sv', { timeZone: zone }).slice(0, 16).replace(' ', 'T');
      expect(wallTime(minute * 60_000, zone)).toBe(wall);
      expect([0, 30, 60, 120]).toContain(minute - toInstant(wall, zone).getTime() / 60_000);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('a day whose midnight the clocks skip still has a start', () => {
  const start = startOfDay('2027-09-05', 'America/Santiago').getTime();
  expect([dayIn(start - 1, 'America/Santiago'), dayIn(start, 'America/Santiago')]).toEqual([
    '2027-09-04',
    '2027-09-05',
  ]);
});
