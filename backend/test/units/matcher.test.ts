import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { matcherFor } from '../../src/services/deletion/matcher';

test('among thousands who share a first name, a colleague’s is still told apart in any spelling', () => {
  const others = [...range(10_000).map((n) => `Anna Nr${n}`), 'Anna O’Brien-Weiß', 'Anna Işık'];
  const match = matcherFor({ email: 'roth@example.com', names: ['Anna Roth'], phones: [] }, others);
  const certainty = (text) => match(text, true).map(({ certain }) => certain);
  expect(certainty('Anna called')).toEqual([true]);
  for (const colleague of ["ANNA O'BRIEN WEISS", 'ANNA IŞIK', ...range(100).map((n) => `Anna Nr${n * 99}`)])
    expect(certainty(`Ask ${colleague} about it`), colleague).toEqual([false]);
});
