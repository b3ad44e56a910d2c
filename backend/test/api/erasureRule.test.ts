import fc from 'fast-check';
import { raw } from 'sql-template-tag';
import { expect, test } from 'vitest';
import { NARRATIVES } from '../../src/repositories/narratives';
import { askToErase, textColumns } from '../support/erasing';
import { newFleet } from '../support/fleet';
import { useServer } from '../support/server';

const server = useServer();

/** Why an erasure does not search a column. */
const UNSEARCHED = {
  'goes, or is blanked, with the member': `
    users.email users.display_name users.phone users.former_names users.former_phones users.password_hash
    users.calendar_hash users.notif_prefs fines.receipt_path client_writes.client_id`,
  'is a copy, and follows its original':
    'notifications.title notifications.body client_writes.remains standings.name standings.cells',
  'is a number, link, address, location, workshop or policy, or names a thing': `
    companies.name companies.emergency_number companies.duty_number vehicles.plate vehicles.make vehicles.model vehicles.vin
    documents.title documents.number workshops.name workshops.address workshops.phone service_requests.workshop
    fines.external_ref fines.violation fines.location fines.payment_url incidents.location_text policies.title
    policies.body_md timeline_entries.details`,
  'holds only the program’s own words, digests and paths': `
    access_codes.hash access_codes.purpose attempts.key_hash attempts.outcome attempts.request_hash client_writes.kind
    companies.currency companies.time_zone companies.required_driver_documents companies.required_vehicle_documents
    deletion_requests.status documents.scan_path documents.type ended_tokens.cause ended_tokens.hash expense_days.category
    expenses.category fines.status incidents.kind incidents.photo_paths incidents.status job_runs.cause job_runs.name
    maintenance_plans.alerts media.path media_links.path media_links.record_type media_trash.path messages.client_id
    messages.photo_path migrations.name name_places.narrative name_places.outcome notifications.category
    notifications.group_key notifications.key notifications.premise notifications.ref_path odometer_readings.decision
    odometer_readings.source odometer_readings.status outdated.subject policies.kind policies.status refresh_tokens.hash
    refresh_tokens.parent_hash service_requests.invoice_path service_requests.misfit service_requests.photo_paths
    service_requests.status service_requests.type sessions.last_used_hash standings.owner_type standings.state
    support_tickets.status timeline_entries.kind timeline_entries.status users.role users.status workshops.opening_hours`,
};
const columnsIn = (list) => list.trim().split(/\s+/);

test('every text column is either searched by an erasure, or listed with the reason why not', async () => {
  const listed = [...Object.keys(NARRATIVES), ...Object.values(UNSEARCHED).flatMap(columnsIn)];
  expect(listed.sort()).toEqual((await textColumns(server)).sort());
});

const TYPED = [...Object.keys(NARRATIVES), ...columnsIn(Object.values(UNSEARCHED)[2])];

/** Every typed text of a company, and the notices that are neither to nor about `userId`. */
async function textsOf(companyId, userId) {
  const selects = TYPED.filter((name) => !name.startsWith('companies.')).map((name) => {
    const [table, column] = name.split('.');
    const key = { timeline_entries: 'record_id, seq', ticket_messages: 'ticket_id, seq' }[table] ?? 'id';
    return `SELECT concat_ws(' ', '${name}', ${key}) AS key, ${column}::text AS text FROM ${table} WHERE company_id = '${companyId}'`;
  });
  const notices = `
    SELECT 'notice ' || id || ' ' || ref_path, title || body FROM notifications
    WHERE company_id = '${companyId}' AND user_id <> '${userId}' AND about_user_id IS DISTINCT FROM '${userId}'`;
  const rows = await server.work.db.rows(raw([...selects, notices].join(' UNION ALL ')));
  return Object.fromEntries(rows.map(({ key, text }) => [key, text]));
}

const WORDS = ['Max', 'Ford', 'Will', 'Park', 'Bill', 'a', '130'];
const name = fc.uniqueArray(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 2 }).map((words) => words.join(' '));
const sentence = fc
  .array(fc.constantFrom(...WORDS, ...WORDS, 'max', 'will', 'Maximum', 'speed'), { minLength: 3, maxLength: 7 })
  .map((words) => words.join(' '));

test('where members’ names are ordinary words, an erasure changes nothing outside the rule', async () => {
  let struck = 0;
  const company = fc.asyncProperty(
    fc.tuple(name, name, name),
    fc.infiniteStream(sentence),
    async (names, sentences) => {
      const fleet = await newFleet(server);
      const { admin, manager, d1, d2 } = fleet;
      const text = () => sentences.next().value;
      for (const [index, member] of [d1, d2, manager].entries())
        await member.patch('/me', { displayName: names[index] });

      await manager.post('/workshops', { name: text(), address: text() });
      await manager.post(`${(await fleet.policy({ title: text(), bodyMd: text() })).path}/publish`);
      await fleet.document({ type: 'other', title: text(), number: text() });
      await fleet.plan({ name: text() });
      await fleet.expense({ note: text() });
      async function recordsOf(driver, slotAt) {
        const request = await fleet.request({ description: text() }, driver);
        await manager.post(`${request.path}/schedule`, { slotAt, workshop: text() });
        await manager.post(`${request.path}/comments`, { text: text() });
        const incident = await fleet.incident(
          { description: text(), locationText: text(), otherParty: text() },
          driver,
        );
        await manager.patch(incident.path, { status: 'resolved', resolution: text() });
        const paymentUrl = `https://pay.example.com/${text().replaceAll(' ', '/')}`;
        const fine = await fleet.fine({ driverId: driver.id, violation: text(), location: text(), paymentUrl });
        await driver.post(`${fine.path}/dispute`, { reason: text() });
        return [request.id, incident.id, fine.id];
      }
      const own = await recordsOf(d1, '2027-06-03T09:00');
      await recordsOf(d2, '2027-06-04T09:00');
      for (const sender of [d2, manager]) await sender.post(`/threads/${d2.id}/messages`, { text: text() });
      await d2.post('/support-tickets', { subject: text(), text: text() });

      const { complete } = await askToErase(admin, d1);
      const before = await textsOf(admin.session.company.id, d1.id);
      await complete();
      const after = await textsOf(admin.session.company.id, d1.id);

      const nameWord = `(?:${names[0].replace(' ', '|')})`;
      for (const [key, was] of Object.entries(before)) {
        if (after[key] === was) continue;
        expect(
          own.some((id) => key.includes(id)),
          `${key} is part of their own record`,
        ).toBe(true);
        if (key.startsWith('notice')) continue;
        expect(key).toMatch(
          /^(service_requests.description|incidents.(description|resolution)|timeline_entries.text) /,
        );
        const between = after[key].split('Deleted user');
        expect(was).toMatch(new RegExp(`^${between.join(`\\b(?=[A-Z])${nameWord}(?: ${nameWord})*\\b`)}$`));
        struck += 1;
      }
    },
  );
  await fc.assert(company, { seed: 11, numRuns: 10, endOnFailure: true });
  expect(struck).toBeGreaterThan(10);
});
