import fc from 'fast-check';

/** Choices that are the same for the same seed. */
export function seeded(seed) {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 2000 });
  const between = (least, most) => least + (numbers.pop() % (most - least + 1));
  return {
    between,
    chance: (share) => between(0, 99) < share * 100,
    pick: (items) => items[between(0, items.length - 1)],
    shuffled: (items) =>
      items
        .map((item) => [numbers.pop(), item])
        .sort(([a], [b]) => a - b)
        .map(([, item]) => item),
  };
}
