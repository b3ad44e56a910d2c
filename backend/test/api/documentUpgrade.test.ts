import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { upgradedServer } from '../support/released';

const HISTORY = { watched: false };

/** For each car, its insurance in the order of entry, as 1.0.0 stored it. */
const CARS = [
  [
    ['fixed-2', 2028],
    ['fixed-1', 2027],
  ],
  [
    ['middle-1', 2025, HISTORY],
    ['middle-3', 2027, { renews: 'middle-1' }],
    ['middle-2', 2026, { ...HISTORY, retired: true }],
  ],
  [
    ['liability-1', 2027, { ...HISTORY, title: 'Liability' }],
    ['breakdown', 2027, { ...HISTORY, title: 'Breakdown', expires_on: '2028-01-31', renews: 'liability-1' }],
    ['liability-2', 2028, { title: 'Liability', renews: 'breakdown' }],
  ],
  [
    ['beside-1', 2027],
    ['beside-2', 2028],
  ],
  [
    ['early-1', 2027, HISTORY],
    ['early-2', 2027, { expires_on: '2028-02-28', renews: 'early-1' }],
  ],
  [
    ['kept', 2027, HISTORY],
    ['called-off', 2099, { ...HISTORY, renews: 'kept', retired: true, version: 2 }],
  ],
];

const REMINDERS = [
  ['kept', '2027-12-31'],
  ['kept', '2027-06-30'],
  ['middle-1', '2025-12-31'],
];

test('an upgrade repairs the links that 1.0.0 got wrong, and keeps what people decided', async () => {
  const documents = [];
  const idOf = (number) => documents.find((document) => document.number === number)?.id;

  const { signIn } = await upgradedServer((rows) => {
    const [vehicle] = rows.vehicles;
    for (const [index, terms] of CARS.entries()) {
      const vehicle_id = randomUUID();
      rows.vehicles.push({ ...vehicle, id: vehicle_id, plate: `UP ${index}`, vin: null });
      for (const [number, year, { renews, ...more } = {}] of terms) {
        documents.push({
          ...{ id: randomUUID(), company_id: vehicle.company_id, vehicle_id, type: 'insurance', number },
          ...{ issued_on: `${year}-01-01`, valid_from: `${year}-01-01`, expires_on: `${year}-12-31` },
          ...{ predecessor_id: idOf(renews), retired: false, watched: true, reminded_stages: [], version: 1 },
          created_at: new Date(Date.UTC(2026, 0, 1 + documents.length)),
          ...more,
        });
      }
    }
    rows.documents.push(...documents);
    rows.notifications = REMINDERS.map(([number, expiry], index) => ({
      ...rows.notifications[0],
      ...{ id: randomUUID(), seq: index + 1, user_id: rows.users.find(({ role }) => role === 'manager').id },
      ...{ category: 'document', body: `${number} ${expiry}`, ref_path: `/documents/${idOf(number)}` },
      key: `document:${idOf(number)}:${expiry}:30`,
    }));
  });
  const manager = await signIn('manager');

  const after = (await manager.list('/documents')).filter(({ ownerName }) => ownerName.startsWith('UP '));
  const numbers = (wanted) => after.flatMap((document) => (wanted(document) ? document.number : [])).sort();
  const renewing = after.filter(({ predecessorId }) => predecessorId);
  expect(Object.fromEntries(renewing.map(({ number, predecessorId }) => [number, predecessorId]))).toEqual({
    'fixed-2': idOf('fixed-1'),
    'middle-2': idOf('middle-1'),
    'middle-3': idOf('middle-2'),
    'liability-2': idOf('liability-1'),
    'early-2': idOf('early-1'),
  });
  expect(numbers(({ watched }) => watched).join(' ')).toBe(
    'beside-1 beside-2 breakdown early-2 fixed-2 kept liability-2 middle-3',
  );
  expect(numbers(({ retired }) => retired)).toEqual(['called-off']);
  expect((await manager.notices('document')).map(({ body }) => body)).toEqual(['kept 2027-12-31']);
  expect((await manager.get(`/documents/${idOf('kept')}`)).reminders).toHaveLength(2);
});
