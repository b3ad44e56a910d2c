import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readDate, settleDateOrder } from '../../src/csv/dates';
import { amountReader, readWholeNumber } from '../../src/csv/numbers';

const EUR = { currency: 'EUR', minorDigits: 2 };
const amount = (cell, others = [], currency = EUR) => amountReader([cell, ...others], currency)(cell);

test.each([
  '2026-04-03',
  '2026/4/3',
  '20260403',
  '3.4.2026',
  '03.04.26',
  '03/04/2026',
  '3-Apr-26',
  '3rd April 2026',
  'Friday, April 3, 2026',
  '3. April 2026',
  '3 avril 2026',
  '3 апреля 2026',
  '2026-04-03 00:00:00',
])('%s is 3 April 2026', (cell) => {
  expect(readDate(cell, 'dmy', 2027).day).toBe('2026-04-03');
});

test.each([
  ['4/3/2026 7:21 PM', '19:21'],
  ['4/3/2026 12:05 am', '00:05'],
  ['2026-04-03T07:21:09Z', '07:21:09Z'],
  ['2026-04-03 07:21 +0200', '07:21+02:00'],
])('%s has the time %s', (cell, time) => {
  expect(readDate(cell, 'mdy', 2027)).toEqual({ day: '2026-04-03', time });
});

test.each(['31.02.2026', '46115', 'April 2026', '3 jui 2026', '2026-04-03 soon'])('%s is not a date', (cell) => {
  expect(readDate(cell, 'dmy', 2027)).toBeUndefined();
});

test('a file whose dates contradict each other is asked about', () => {
  expect(() =>
    settleDateOrder([
      { line: 2, text: '13/01/2026' },
      { line: 3, text: '01/13/2026' },
    ]),
  ).toThrow(/line 2.*line 3/);
});

test('an amount reads the same however a locale writes it', () => {
  fc.assert(
    fc.property(
      fc.nat(10_000_000),
      fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'pl-PL'),
      (minor, locale) => {
        expect(amount((minor / 100).toLocaleString(locale, { style: 'currency', currency: 'EUR' }))).toEqual({ minor });
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('three digits after a mark follow the rest of the file, or are refused', () => {
  expect(amount('1.250', ['19,99'])).toEqual({ minor: 125_000 });
  expect(amount('1,250', [], { currency: 'JPY', minorDigits: 0 })).toEqual({ minor: 1250 });
  expect(amount('1.005', ['0.500'], { currency: 'KWD', minorDigits: 3 })).toEqual({ minor: 1005 });
  for (const others of [[], ['19.99'], ['19.99', '19,99']]) expect(amount('1.250', others)).toHaveProperty('error');
});

test('a whole number may have thousands marks and a unit, but no fraction', () => {
  expect(['45,000', '45.000 km', '45 000', '45000.0', '45.5', '45000 mi', ''].map(readWholeNumber)).toEqual([
    45_000,
    45_000,
    45_000,
    45_000,
    NaN,
    NaN,
    NaN,
  ]);
});
