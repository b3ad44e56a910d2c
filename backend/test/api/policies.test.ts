import { expect, test } from 'vitest';
import { refused } from '../support/client';
import { newFleet } from '../support/fleet';
import { useServer } from '../support/server';

const server = useServer();

test('drivers see a policy only while it is published, and only a draft is deleted', async () => {
  const { manager, d1, policy } = await newFleet(server);
  const { path } = await policy();
  await refused(d1.get(path), 403);
  await manager.post(`${path}/publish`);
  await manager.post(`${path}/publish`);
  expect([(await d1.list('/policies')).length, await d1.titles()]).toEqual([1, ['New rule: Winter tyres']]);
  await refused(manager.delete(path), 409);
  await manager.post(`${path}/archive`);
  expect(await d1.list('/policies')).toEqual([]);
  await manager.delete((await policy()).path);
  expect(await manager.list('/policies')).toMatchObject([{ status: 'archived' }]);
});

test('managers see who has acknowledged, and new text asks everyone again', async () => {
  const { manager, d1, d2, policy } = await newFleet(server);
  const { path } = await policy();
  const published = await manager.post(`${path}/publish`);
  await d1.post(`${path}/ack`);
  await manager.patch(path, { ...published, kind: 'order' });
  expect(await manager.list(`${path}/acks`)).toMatchObject([{ userId: d1.id }]);
  expect(await manager.list(`${path}/acks?acknowledged=false`)).toMatchObject([{ userId: d2.id }]);
  await manager.patch(path, { bodyMd: 'From November.' });
  expect([await manager.list(`${path}/acks`), (await d1.get('/home')).policies.toAcknowledge]).toEqual([[], 1]);
  await refused(d1.post(`${path}/ack`, { version: published.version }), 409);
});
