import { expect, test } from 'vitest';
import { describeGap, gapAfter, nextTerm } from '../src/validity';

test.each([
  ['2027-07-01', null],
  ['2027-07-02', 'No cover 1 Jul 2027'],
  ['2027-07-03', 'No cover 1–2 Jul 2027'],
  ['2027-08-03', 'No cover 1 Jul–2 Aug 2027'],
  ['2028-01-03', 'No cover 1 Jul 2027–2 Jan 2028'],
])('after 30 June, a successor from %s leaves: %s', (successorFrom, words) => {
  const gap = gapAfter({ validFrom: '2026-07-01', expiresOn: '2027-06-30', successorFrom, retired: false });
  expect(gap && describeGap(gap)).toBe(words);
});

test('a renewal is offered as long again: from the day after, or from today once lapsed', () => {
  const year = { validFrom: '2026-07-01', expiresOn: '2027-06-30' };
  expect(nextTerm(year, '2027-06-10')).toEqual({
    issuedOn: '2027-06-10',
    validFrom: '2027-07-01',
    expiresOn: '2028-06-30',
  });
  expect(nextTerm(year, '2027-07-05')).toEqual({
    issuedOn: '2027-07-05',
    validFrom: null,
    expiresOn: '2028-07-04',
  });
});
