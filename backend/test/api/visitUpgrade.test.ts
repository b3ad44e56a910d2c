import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { upgradedServer } from '../support/released';

const AT = '2027-06-01T07:00:00.000Z';

test('an upgrade keeps the confirmations that count, drops the others, and repeats no reminder', async () => {
  const { server, signIn } = await upgradedServer((rows) => {
    const [done] = rows.service_requests;
    const [driver, formerDriver] = rows.users.filter(({ role }) => role === 'driver');
    const manager = rows.users.find(({ role }) => role === 'manager');
    const [created, scheduled] = rows.timeline_entries;
    const notice = rows.notifications.find(({ title }) => title.startsWith('Visit booked'));

    function addConfirmed(number, slotAt, by, workshops) {
      const id = randomUUID();
      rows.service_requests.push({
        ...done,
        ...{ id, number, status: 'scheduled', slot_at: slotAt, workshop: workshops.at(-1), workshop_id: null },
        ...{ photo_paths: [], plan_ids: [], cost_minor: null, completed_on: null, confirmed_at: AT },
      });
      const [first, ...later] = workshops.map((workshop) => ({ ...scheduled, details: { slotAt, workshop } }));
      const steps = [
        created,
        first,
        { ...created, kind: 'confirmed', status: null, actor_id: by.id, details: { slotAt } },
        ...later.map((step) => ({ ...step, kind: 'rebooked', status: null, actor_id: manager.id })),
      ];
      rows.timeline_entries.push(...steps.map((step, at) => ({ ...step, record_id: id, seq: at + 1, at: AT })));
      const tell = (more) =>
        rows.notifications.push({
          ...notice,
          ...{ id: randomUUID(), seq: 100 + rows.notifications.length, user_id: by.id, created_at: AT },
          ...{ ref_path: `/service-requests/${id}`, body: `#${number}`, ...more },
        });
      tell({});
      if (later.length > 0) tell({ title: 'Visit changed: AB 123 C' });
      if (number === 2) tell({ title: 'Service visit reminder: AB 123 C', key: `visit:${id}:${slotAt}` });
    }
    addConfirmed(2, '2027-06-02T06:00:00.000Z', driver, ['Depot']);
    addConfirmed(3, '2027-06-08T07:00:00.000Z', formerDriver, ['Depot']);
    addConfirmed(4, '2027-06-09T07:00:00.000Z', driver, ['Depot', 'Van Centre']);
  });

  const driver = await signIn('driver');
  const visits = await driver.list('/service-requests?status=scheduled');
  expect(visits.map(({ number, confirmedAt }) => [number, confirmedAt])).toEqual([
    [4, null],
    [3, null],
    [2, AT],
  ]);
  await server.runJob();
  const notices = (await driver.notices()).filter(({ body }) => /^#[234]/.test(body));
  expect(notices.map(({ title, body }) => `${body.slice(0, 2)} ${title.split(':')[0]}`).sort()).toEqual([
    '#2 Service visit reminder',
    '#2 Visit booked',
    '#3 Visit booked',
    '#4 Visit changed',
  ]);
});
