import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_AMOUNT_MINOR } from '../src/fields';
import { moneyFormatter } from '../src/money';
import { amountNotation, readWholeNumber } from '../src/notation';
import { kilometres } from '../src/words';

const EUR = { currency: 'EUR', minorDigits: 2 };
const KWD = { currency: 'KWD', minorDigits: 3 };
const JPY = { currency: 'JPY', minorDigits: 0 };
const LOCALES = 'en-GB en-IN nl de de-AT de-CH fr fr-CH es pl ru pt-BR sv he ar-EG fa bn'.split(' ');

test.each([
  ['nl', EUR, '1.250,50', 125050],
  ['nl', EUR, '€ 1.250,50', 125050],
  ['nl', EUR, '1.250', 125000],
  ['nl', EUR, '12.50', 1250],
  ['nl', KWD, '1,250', 1250],
  ['en', EUR, '1.250,50', 125050],
  ['en', EUR, '1,250', 125000],
  ['en', EUR, '12,5', 1250],
  ['en', KWD, '1.250', 1250],
  ['en', JPY, '1,250,000', 1250000],
  ['fr', EUR, '1 250,50', 125050],
])('in %s, an amount in %o typed as %s is read', (locale, currency, typed, minor) => {
  expect(amountNotation(currency, locale).read(typed)).toEqual({ minor });
});

test.each([
  ['en', '1.250'],
  ['nl', '1,250'],
  ['en', '0,250'],
  ['en', '1,25,0'],
  ['en', '12 50'],
  ['en', '1,250.000,5'],
  ['en', '1.2,50'],
  ['en', '1,250 00'],
  ['en', '$50'],
  ['en', '5€0'],
  ['en', '-5'],
  ['en', '5k'],
  ['en', ''],
])('in %s, the amount "%s" is refused rather than guessed', (locale, typed) => {
  expect(amountNotation(EUR, locale).read(typed)).toHaveProperty('error');
});

test('an amount is read back as the app shows it and as its field holds it, in any locale', () => {
  const cases = [fc.constantFrom(...LOCALES), fc.constantFrom(EUR, KWD, JPY), fc.nat(MAX_AMOUNT_MINOR)] as const;
  fc.assert(
    fc.property(...cases, (locale, currency, minor) => {
      const { read, write } = amountNotation(currency, locale);
      expect([read(moneyFormatter(currency, locale)(minor)), read(write(minor))]).toEqual([{ minor }, { minor }]);
    }),
    { numRuns: 600 },
  );
});

test('a distance is read back as the app shows it and as the locale writes it', () => {
  fc.assert(
    fc.property(fc.constantFrom(...LOCALES), fc.nat(9_999_999), (locale, km) => {
      for (const typed of [kilometres(km), km.toLocaleString(locale), String(km)])
        expect(readWholeNumber(typed, locale)).toBe(km);
    }),
    { numRuns: 300 },
  );
});

test.each(['15,5', '15.000', '1,5000', '15 00', '15k', '-1', ''])('in English, "%s" is no whole number', (typed) => {
  expect(readWholeNumber(typed, 'en')).toBeUndefined();
});
