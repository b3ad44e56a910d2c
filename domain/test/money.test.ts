import fc from 'fast-check';
import { expect, test } from 'vitest';
import { moneyFormatter, parseAmount, plainAmount } from '../src/money';

test.each([
  ['125,50', 2, 12_550],
  ['19.99', 2, 1999],
  ['0', 2, 0],
  ['1.005', 3, 1005],
  ['100000', 2, 10_000_000],
])('%s with %i digits is %i', (typed, digits, minor) => {
  expect(parseAmount(typed, digits)).toEqual({ minor });
});

test.each([
  ['', 2],
  ['abc', 2],
  ['1.005', 2],
  ['125.5', 0],
  ['-1', 2],
  ['1e3', 2],
  ['100000.01', 2],
])('“%s” with %i digits is an error', (typed, digits) => {
  expect(parseAmount(typed, digits)).toHaveProperty('error');
});

test('any amount survives being shown in a field and read back', () => {
  fc.assert(
    fc.property(fc.nat(10_000_000), fc.constantFrom(0, 2, 3), (minor, digits) => {
      expect(parseAmount(plainAmount(minor, digits), digits)).toEqual({ minor });
    }),
    { seed: 1 },
  );
});

test('the company’s digits count, not the device’s idea of the currency', () => {
  expect(moneyFormatter({ currency: 'JPY', minorDigits: 2 }, 'de')(12_550)).toMatch(/^125,50/);
});
