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

test('a new title keeps the acknowledgements, of an archived policy too', async () => {
  const { manager, d1, policy } = await newFleet(server);
  const { path } = await policy();
  await manager.post(`${path}/publish`);
  await d1.post(`${path}/ack`);
  expect(await manager.patch(path, { title: 'Tyres' })).toMatchObject({ ackCount: 1, told: { reachedCount: 0 } });
  expect(await d1.get(path)).toMatchObject({ ackedAt: expect.any(String), ackCount: null });
  await manager.post(`${path}/archive`);
  await manager.patch(path, { title: 'Tyres, until 2027' });
  expect(await manager.list(`${path}/acks`)).toMatchObject([{ userId: d1.id }]);
});

test('drivers have only the latest notice of a policy, while it asks what the policy asks', async () => {
  const { manager, d1, policy } = await newFleet(server);
  const { path } = await policy();
  expect((await manager.post(`${path}/publish`)).told.reachedCount).toBe(2);
  await manager.patch(path, { bodyMd: 'From November.' });
  expect(await d1.titles()).toEqual(['Changed rule: Winter tyres']);
  await manager.post(`${path}/archive`);
  expect(await d1.titles()).toEqual([]);
  await manager.post(`${path}/publish`);
  expect(await d1.notices()).toMatchObject([
    { title: 'New rule: Winter tyres', body: expect.stringContaining('confirm') },
  ]);
  await manager.patch(path, { requiresAck: false });
  expect(await d1.titles()).toEqual([]);
});

test('a driver learns that a policy was archived, and nothing of a draft', async () => {
  const { manager, d1, policy } = await newFleet(server);
  const { path } = await policy();
  await expect(d1.get(path)).rejects.toMatchObject({ status: 403, code: 'forbidden' });
  await manager.post(`${path}/publish`);
  await manager.post(`${path}/archive`);
  await expect(d1.get(path)).rejects.toMatchObject({ status: 403, code: 'archived' });
  await expect(d1.post(`${path}/ack`)).rejects.toMatchObject({ status: 403, code: 'archived' });
});

test('a driver who has confirmed is not asked again when archiving or an optional spell is undone', async () => {
  const { manager, d1, d2, policy } = await newFleet(server);
  const { path } = await policy();
  await manager.post(`${path}/publish`);
  await d1.post(`${path}/ack`);
  await manager.post(`${path}/archive`);
  expect((await manager.post(`${path}/publish`)).told.reached).toMatchObject([{ id: d2.id }]);
  await manager.patch(path, { requiresAck: false });
  await manager.patch(path, { requiresAck: true });
  expect([await d1.titles(), await d2.titles()]).toEqual([[], ['Changed rule: Winter tyres']]);
});

test('a corrected title or kind is corrected in the notices', async () => {
  const { manager, d1, policy } = await newFleet(server);
  const { path } = await policy();
  await manager.post(`${path}/publish`);
  await manager.patch(path, { title: 'Summer tyres', kind: 'order' });
  expect(await d1.titles()).toEqual(['New order: Summer tyres']);
});
