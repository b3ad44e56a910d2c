import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { newFleet } from '../support/fleet';
import { useServer } from '../support/server';

const server = useServer();

test('old read notices go, but not unread ones, reminders, an open visit’s or clientIds', async () => {
  const { admin, manager, d1, document, incident, visit } = await newFleet(server);
  const report = { clientId: randomUUID() };
  const accident = await incident(report);
  const [policy, booked] = [await document(), await visit()];
  server.setTime('2027-06-02T09:00Z');
  await server.runJob();
  for (const who of [manager, d1]) await who.post('/notifications/read', {});
  const paths = async (who) => (await who.notices()).map(({ refPath }) => refPath);
  const before = { admin: await paths(admin), manager: await paths(manager), d1: await paths(d1) };
  const { reminders } = await manager.get(policy.path);
  expect(before.manager).toContain(accident.path);

  server.setTime('2028-05-01T09:00Z');
  await server.runJob('upkeep');
  expect(await paths(manager)).toEqual(before.manager);

  server.setTime('2032-06-01T09:00Z');
  await server.runJob('upkeep');
  expect(await paths(manager)).toEqual(before.manager.filter((path) => path !== accident.path));
  expect([await paths(admin), await paths(d1)]).toEqual([before.admin, before.d1]);
  expect((await manager.get(policy.path)).reminders).toEqual(reminders);
  expect((await incident(report)).id).toBe(accident.id);

  await manager.post(`${booked.path}/cancel`, { reason: 'Never came' });
  await server.runJob('upkeep');
  expect(await paths(manager)).toEqual([policy.path]);
});
