import { expect, test } from 'vitest';
import { DAY_MS } from '../src/dates';
import { judgeReadings } from '../src/mileage';

/** `[day, km]` is an instant, and `[[day], km]` any time on that day. The first is the figure from the vehicle's form. */
function held(...rows) {
  const readings = rows.map(([when, km, decision = null], seq) => {
    const from = [when].flat()[0] * DAY_MS;
    const to = Array.isArray(when) ? from + DAY_MS - 1 : from;
    return { km, from, to, seq, decision: seq === 0 ? 'accepted' : decision, overrules: false };
  });
  const { verdicts } = judgeReadings(readings);
  return verdicts.filter(({ status }) => status === 'held').map(({ reading }) => reading.km);
}

test('of two readings that contradict each other the later is held, until a third bears it out', () => {
  expect(held([0, 45_000], [20, 49_000], [30, 46_000])).toEqual([46_000]);
  expect(held([0, 45_000], [20, 49_000], [30, 46_000], [40, 46_500])).toEqual([49_000]);
});

test('a reading that a manager accepted outweighs any number of others', () => {
  expect(held([0, 45_000], [20, 49_000, 'accepted'], [30, 46_000], [40, 46_500])).toEqual([46_000, 46_500]);
  expect(held([0, 45_000], [10, 47_000], [20, 47_500], [30, 46_000, 'accepted'])).toEqual([47_000, 47_500]);
});

test('a very fast car is held once, and its own pace counts after that', () => {
  expect(held([0, 0], [30, 15_000])).toEqual([15_000]);
  expect(held([0, 0], [30, 15_000, 'accepted'], [60, 30_000], [90, 30_100], [120, 45_000])).toEqual([]);
});

test('a service from before the car was added must lead up to its first figure', () => {
  expect(held([0, 45_000], [[-60], 41_000], [[-30], 4300], [[-10], 46_000])).toEqual([4300, 46_000]);
});

test('a service finds its place among its day’s readings, whatever typos lie around it', () => {
  expect(held([0, 45_000], [1.3, 452_000], [1.4, 45_100], [1.6, 45_500], [1.7, 4560], [[1], 45_400])).toEqual([
    452_000, 4560,
  ]);
  expect(held([0, 45_000], [[1], 61_000, 'accepted'], [1.7, 61_100])).toEqual([]);
});
