import { randomUUID } from 'node:crypto';
import { raw } from 'sql-template-tag';
import { expect, test } from 'vitest';
import { atomically } from '../../src/context';
import { SCHEMA } from '../../src/db/database';
import { loadRows, STAGING_SCHEMA, useStaging } from '../../src/repositories/snapshots';
import { addCar, newFleet } from '../support/fleet';
import { ownServer } from '../support/server';

const MIGRATIONS_OF_FIRST_RELEASE = 11;

/** Restarts the server on a 1.0.0 database that has its present members and vehicles, and these rows. */
async function upgradeFrom(server, rows) {
  const { db, runtime } = server.work;
  const tables = {};
  for (const table of ['companies', 'users', 'sessions', 'vehicles', 'vehicle_drivers'])
    tables[table] = await db.column(raw(`SELECT row_to_json(t) FROM ${table} t`));
  await runtime.database.migrate(STAGING_SCHEMA, MIGRATIONS_OF_FIRST_RELEASE);
  await atomically(server.work, async (work) => {
    await useStaging(work);
    for (const [table, content] of Object.entries({ ...tables, ...rows }))
      await loadRows(work, table, JSON.stringify(content));
  });
  await db.run(raw(`DROP SCHEMA ${SCHEMA} CASCADE; ALTER SCHEMA ${STAGING_SCHEMA} RENAME TO ${SCHEMA}`));
  await server.stop();
  await server.start();
}

test('an upgrade repairs the links that 1.0.0 got wrong, and keeps what people decided', async () => {
  const server = await ownServer();
  const { manager, car } = await newFleet(server);
  const documents = [];
  const idOf = (number) => documents.find((document) => document.number === number)?.id;

  /** One car's insurance, in the order of entry. */
  async function filed(...terms) {
    const vehicle = await addCar(manager, `UP ${documents.length}`);
    for (const [number, year, { renews, ...more } = {}] of terms) {
      const dates = { issued_on: `${year}-01-01`, valid_from: `${year}-01-01`, expires_on: `${year}-12-31` };
      const unchanged = { retired: false, watched: true, reminded_stages: [], version: 1 };
      const created_at = new Date(Date.UTC(2026, 0, 1 + documents.length));
      const ids = { id: randomUUID(), company_id: car.companyId, vehicle_id: vehicle.id, predecessor_id: idOf(renews) };
      documents.push({ ...ids, type: 'insurance', number, ...dates, ...unchanged, created_at, ...more });
    }
  }
  const history = { watched: false };
  await filed(['fixed-2', 2028], ['fixed-1', 2027]);
  await filed(
    ['middle-1', 2025, history],
    ['middle-3', 2027, { renews: 'middle-1' }],
    ['middle-2', 2026, { ...history, retired: true }],
  );
  await filed(
    ['liability-1', 2027, { ...history, title: 'Liability' }],
    ['breakdown', 2027, { ...history, title: 'Breakdown', expires_on: '2028-01-31', renews: 'liability-1' }],
    ['liability-2', 2028, { title: 'Liability', renews: 'breakdown' }],
  );
  await filed(['beside-1', 2027], ['beside-2', 2028]);
  await filed(['early-1', 2027, history], ['early-2', 2027, { expires_on: '2028-02-28', renews: 'early-1' }]);
  await filed(['kept', 2027, history], ['called-off', 2099, { ...history, renews: 'kept', retired: true, version: 2 }]);

  const notifications = [
    ['kept', '2027-12-31'],
    ['kept', '2027-06-30'],
    ['middle-1', '2025-12-31'],
  ].map(([number, expiry], index) => ({
    id: randomUUID(),
    seq: index + 1,
    company_id: car.companyId,
    user_id: manager.id,
    category: 'document',
    title: 'Insurance expiring',
    body: `${number} ${expiry}`,
    ref_path: `/documents/${idOf(number)}`,
    key: `document:${idOf(number)}:${expiry}:30`,
    urgent: false,
    created_at: server.now,
  }));
  await upgradeFrom(server, { documents, notifications });

  const after = await manager.list('/documents');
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
  expect((await manager.notices()).map(({ body }) => body)).toEqual(['kept 2027-12-31']);
  expect((await manager.get(`/documents/${idOf('kept')}`)).reminders).toHaveLength(2);
});
