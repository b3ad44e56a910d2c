import { randomUUID } from 'node:crypto';
import { raw } from 'sql-template-tag';
import { expect, test } from 'vitest';
import { atomically } from '../../src/context';
import { STAGING_SCHEMA, swappingInStaging, useStaging } from '../../src/repositories/snapshots';
import { catchUp } from '../../src/services/catchUp';
import { ownServer } from '../support/server';

const [company, manager, d1, d2, car, moved, disputed, paid, required, optional] = Array.from({ length: 10 }, () =>
  randomUUID(),
);
const at = (day) => `'2027-05-0${day}T08:00Z'::timestamptz`;

const ROWS_OF_THE_FIRST_RELEASE = `
  INSERT INTO companies (id, name, currency, minor_digits, time_zone, created_at) VALUES ('${company}', 'Co', 'EUR', 2, 'UTC', ${at(1)});
  INSERT INTO users (id, company_id, role, status, email, display_name, password_hash, created_at)
  SELECT id::uuid, '${company}', role, 'active', id, role, 'x', ${at(1)}
  FROM (VALUES ('${manager}', 'manager'), ('${d1}', 'driver'), ('${d2}', 'driver')) u (id, role);
  INSERT INTO vehicles (id, company_id, plate, make, model, year, odometer_km, odometer_at, created_at)
  VALUES ('${car}', '${company}', 'A 1', 'VW', 'Golf', 2020, 1, ${at(1)}, ${at(1)});
  INSERT INTO fines (id, company_id, vehicle_id, driver_id, external_ref, violation, location, issued_at, amount_minor, due_date, status, paid_on)
  SELECT id::uuid, '${company}', '${car}', driver::uuid, ref, 'Speeding', '', ${at(1)}, 5000, '2027-06-01', status, paid_on::date
  FROM (VALUES ('${moved}', '${d2}', 'moved', 'disputed', NULL), ('${disputed}', '${d1}', 'disputed', 'disputed', NULL),
    ('${paid}', '${d1}', 'paid', 'paid', '2027-05-02')) f (id, driver, ref, status, paid_on);
  INSERT INTO expenses (id, company_id, vehicle_id, date, category, amount_minor, note, source_id, driver_id)
  VALUES (gen_random_uuid(), '${company}', '${car}', '2027-05-02', 'fine', 5000, 'As stored', '${paid}', '${d1}');
  INSERT INTO timeline_entries (record_id, seq, company_id, kind, status, actor_id, at)
  SELECT id::uuid, seq, '${company}', kind, nullif(kind, 'assigned'),
    CASE WHEN id = '${moved}' AND seq = 1 THEN '${d1}' ELSE '${manager}' END::uuid, at
  FROM (VALUES ('${moved}', 1, 'disputed', ${at(2)}), ('${moved}', 2, 'assigned', ${at(3)}), ('${disputed}', 1, 'disputed', ${at(2)}),
    ('${disputed}', 2, 'assigned', ${at(1)}),
    ('${paid}', 1, 'pending_confirmation', ${at(2)}), ('${paid}', 2, 'paid', ${at(3)})) t (id, seq, kind, at);
  INSERT INTO policies (id, company_id, kind, title, body_md, requires_ack, status, created_at)
  SELECT id::uuid, '${company}', 'rule', 'Rule', 'Text', id = '${required}', 'published', ${at(1)}
  FROM (VALUES ('${required}'), ('${optional}')) p (id);
  INSERT INTO notifications (company_id, user_id, category, title, body, ref_path, created_at)
  SELECT '${company}', reader::uuid, CASE WHEN path LIKE '/fines%' THEN 'fine' ELSE 'policy' END, title, 'Please read it', path, at
  FROM (VALUES
    ('${manager}', 'Fine disputed: moved', '/fines/${moved}', ${at(2)}), ('${d2}', 'New fine: moved', '/fines/${moved}', ${at(3)}),
    ('${d1}', 'New fine: disputed', '/fines/${disputed}', ${at(1)}), ('${manager}', 'Fine disputed: disputed', '/fines/${disputed}', ${at(2)}),
    ('${d1}', 'New fine: paid', '/fines/${paid}', ${at(1)}), ('${manager}', 'Fine payment to confirm: paid', '/fines/${paid}', ${at(2)}),
    ('${d1}', 'Fine paid: paid', '/fines/${paid}', ${at(3)}),
    ('${d1}', 'New rule: required', '/policies/${required}', ${at(1)}), ('${d1}', 'New rule: optional', '/policies/${optional}', ${at(1)})
  ) n (reader, title, path, at)`;

test('an upgrade ends the dispute of a fine that changed hands, and withdraws the notices that no longer apply', async () => {
  const { work } = await ownServer();
  await work.runtime.database.migrate(STAGING_SCHEMA, 11);
  await atomically(work, async (inside) => {
    await useStaging(inside);
    await inside.db.run(raw(ROWS_OF_THE_FIRST_RELEASE));
  });
  await work.runtime.database.migrate(STAGING_SCHEMA);
  await atomically(work, (inside) => swappingInStaging(inside, async () => {}));
  await catchUp(work);

  const column = (text) => work.db.column(raw(text));
  expect(await column('SELECT status FROM fines ORDER BY external_ref')).toEqual(['disputed', 'unpaid', 'paid']);
  expect(await column('SELECT note FROM expenses')).toEqual(['As stored']);
  expect(await column('SELECT title FROM notifications WHERE withdrawn_at IS NOT NULL ORDER BY title')).toEqual([
    'Fine disputed: moved',
    'Fine payment to confirm: paid',
    'New fine: paid',
    'New rule: optional',
  ]);
});
