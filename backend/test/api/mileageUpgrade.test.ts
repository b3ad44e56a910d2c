import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { upgradedServer } from '../support/released';

const VIN = 'WVWZZZ1JZXW000001';
const [car, twin, plan, request, service] = Array.from({ length: 5 }, () => randomUUID());

/** A car that was added at 450,000 km and corrected, beside one with its plate and VIN, as release 1.0.0 stored them. */
function addMistakes(rows) {
  const like = (table, ...changes) => rows[table].push(...changes.map((change) => ({ ...rows[table][0], ...change })));
  const admin = rows.users.find(({ role }) => role === 'admin');
  let seq = 1000;
  const fresh = () => ({ id: randomUUID(), seq: (seq += 1) });
  const reading = (km, day, source, status) => ({
    ...fresh(),
    vehicle_id: car,
    km,
    taken_at: `2027-${day}Z`,
    source,
    status,
  });
  const alert = (title, body, id) => ({
    ...fresh(),
    user_id: admin.id,
    category: 'maintenance',
    title,
    body,
    ref_path: `/maintenance-plans/${id}`,
    group_key: null,
  });
  like('vehicles', { id: car, plate: 'X 1', vin: VIN, odometer_km: 47_000 }, { id: twin, plate: 'X1', vin: VIN });
  like(
    'odometer_readings',
    { ...reading(1, '03-01T08:00', 'vehicle', 'accepted'), vehicle_id: twin },
    reading(450_000, '03-01T08:00', 'vehicle', 'void'),
    reading(45_000, '03-02T08:00', 'vehicle', 'accepted'),
    reading(45_500, '03-20T08:00', 'manual', 'held'),
    reading(46_000, '04-10T21:59:59.999', 'service', 'accepted'),
    reading(47_000, '05-01T08:00', 'request', 'accepted'),
  );
  like('expenses', {
    ...fresh(),
    id: service,
    vehicle_id: car,
    date: '2027-04-10',
    category: 'service',
    source_id: null,
  });
  like('service_requests', { id: request, number: 99, vehicle_id: car, odometer_km: 47_000, plan_ids: [] });
  const start = { vehicle_id: car, start_on: '2027-03-01', every_km: 15_000, every_months: 12 };
  const due = { id: randomUUID(), ...start, name: 'Brakes', start_km: 31_000, start_assumed: false };
  like(
    'maintenance_plans',
    { id: plan, ...start, start_km: 450_000, start_assumed: true, due_km: 465_000, due_on: '2028-03-01' },
    { ...due, due_km: 46_000, due_on: '2028-03-01' },
  );
  like(
    'notifications',
    alert('Gone overdue: X 1', 'Due at 1,000 km.', randomUUID()),
    alert('Brakes due soon: X 1', 'Due at 46,000 km or on 1 Mar 2028.', due.id),
    alert('Brakes overdue: X 1', 'Due at 46,000 km or on 1 Mar 2028.', due.id),
  );
}

test('an upgrade gives readings to their records, repairs plans and alerts, and leaves twin vehicles editable', async () => {
  const { server, signIn } = await upgradedServer(addMistakes);
  const admin = await signIn('admin');
  const readings = async () =>
    (await admin.list(`/vehicles/${car}/odometer-readings`)).map(({ km, status }) => `${km} ${status}`);
  expect(await readings()).toEqual([
    '47000 accepted',
    '46000 accepted',
    '45500 accepted',
    '45000 accepted',
    '450000 void',
  ]);
  expect(await admin.get(`/maintenance-plans/${plan}`)).toMatchObject({ dueKm: 60_000, lastDoneKmGiven: false });
  await server.runJob();
  expect((await admin.titles('maintenance')).filter((title) => title.endsWith('X 1'))).toEqual(['Brakes overdue: X 1']);

  expect((await admin.get(`/service-requests/${request}`)).reading).toEqual({ km: 47_000, status: 'accepted' });
  await admin.delete(`/expenses/${service}`);
  expect(await readings()).not.toContain('46000 accepted');
  const edited = await admin.patch(`/vehicles/${twin}`, { plate: 'X1', vin: VIN, model: 'Superb' });
  expect(edited.model).toBe('Superb');
});
