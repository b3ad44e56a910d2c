import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { refused } from '../support/client';
import { join, newFleet } from '../support/fleet';
import { useServer } from '../support/server';

const server = useServer();

describe('chat', () => {
  test('keeps the server’s order, counts what is unread and unanswered, and is private to its driver', async () => {
    const { manager, d1, d2 } = await newFleet(server);
    const thread = `/threads/${d1.id}`;
    for (const text of ['One', 'Two', 'Two']) await d1.post(`${thread}/messages`, { text, clientId: text });
    expect((await manager.list(`${thread}/messages`)).map((message) => message.text)).toEqual(['Two', 'One']);
    expect(await manager.list('/threads?unanswered=true')).toMatchObject([{ id: d1.id, unread: 2, lastText: 'Two' }]);
    await manager.post(`${thread}/read`);
    await manager.post(`${thread}/messages`, { photoPath: await manager.upload() });
    expect(await manager.get(thread)).toMatchObject({ unread: 0, unanswered: false });
    expect((await d1.get('/home')).threads.unread).toBe(1);
    expect((await d1.list(`${thread}/messages`))[1].readBy).toEqual([d1.id, manager.id]);
    await refused(d2.get(`${thread}/messages`), 403);
    await refused(d1.post(`${thread}/messages`, { text: ' ' }), 400, 'text');
  });

  test('lets the sender delete a message for five minutes, with its notices', async () => {
    const { manager, d1 } = await newFleet(server);
    const messages = `/threads/${d1.id}/messages`;
    const [early, late] = [
      await d1.post(messages, { text: 'Oops', clientId: 'a' }),
      await d1.post(messages, { text: 'Kept' }),
    ];
    server.setTime('2027-06-01T08:05:00Z');
    await refused(manager.delete(`${messages}/${early.id}`), 403);
    await d1.delete(`${messages}/${early.id}`);
    await d1.post(messages, { text: 'Oops', clientId: 'a' });
    server.setTime('2027-06-01T08:05:01Z');
    await refused(d1.delete(`${messages}/${late.id}`), 409);
    expect([await manager.list(messages), await manager.notices()]).toMatchObject([
      [{ text: 'Kept' }],
      [{ body: 'Kept' }],
    ]);
  });

  test('hides a deleted message’s notices, and keeps who was told but not what it said', async () => {
    const { manager, d1 } = await newFleet(server);
    const messages = `/threads/${d1.id}/messages`;
    const { id } = await d1.post(messages, { text: 'My PIN is 1234' });
    await d1.delete(`${messages}/${id}`);
    expect([await manager.notices(), (await manager.get('/home')).unreadNotifications]).toEqual([[], 0]);
    expect(
      await server.work.db.rows(sql`SELECT body, read_at FROM notifications WHERE ref_path = ${`/threads/${d1.id}`}`),
    ).toEqual(Array(2).fill({ body: '', read_at: null }));
  });

  test('keeps when a message was written, beside when it arrived', async () => {
    const { d1 } = await newFleet(server);
    const send = (writtenAt?) => d1.post(`/threads/${d1.id}/messages`, { text: 'Hello', writtenAt });
    const sentAt = '2027-06-01T08:00:00.000Z';
    const late = await send('2027-05-31T20:15:00.000Z');
    expect(late).toMatchObject({ writtenAt: '2027-05-31T20:15:00.000Z', sentAt });
    for (const writtenAt of [undefined, '2027-06-02T08:00:00Z'])
      expect(await send(writtenAt)).toMatchObject({ writtenAt: sentAt, sentAt });
    await d1.delete(`/threads/${d1.id}/messages/${late.id}`);
  });

  test('says that a message to a removed member reached nobody', async () => {
    const { manager, d1 } = await newFleet(server);
    const send = async () => (await manager.post(`/threads/${d1.id}/messages`, { text: 'Hello' })).told;
    expect(await send()).toMatchObject({ reached: [{ id: d1.id }], unreached: [] });
    await manager.delete(`/members/${d1.id}`);
    expect(await send()).toMatchObject({ reachedCount: 0, unreached: [{ id: d1.id, why: 'removed' }] });
    expect((await manager.get(`/threads/${d1.id}`)).driverStatus).toBe('removed');
  });

  test('streams each message once and in order, and catches up from the last one seen', async () => {
    const { manager, d1 } = await newFleet(server);
    const thread = `/threads/${d1.id}`;
    await d1.post(`${thread}/messages`, { text: 'Before' });
    const live = await d1.listen(`${thread}/events`);
    await Promise.all([1, 2, 3, 4].map((text) => manager.post(`${thread}/messages`, { text: String(text) })));
    await expect.poll(() => live.of('message').map((message) => message.seq)).toEqual([2, 3, 4, 5]);
    const resumed = await d1.listen(`${thread}/events`, { 'Last-Event-ID': '3' });
    await expect.poll(() => resumed.of('message').map((message) => message.seq)).toEqual([4, 5]);
  });
});

test('a ticket is answered by support, reopened by its user, and closed by either', async () => {
  const { admin, manager, d1 } = await newFleet(server);
  const agent = await join(admin, 'support');
  const path = `/support-tickets/${(await d1.post('/support-tickets', { subject: 'Sign-in', text: 'Help' })).id}`;
  await refused(manager.get(path), 403);
  expect((await agent.post(`${path}/messages`, { text: 'Try this' })).status).toBe('answered');
  expect(await d1.titles('chat')).toEqual(['Support answered: Sign-in']);
  expect((await d1.post(`${path}/messages`, { text: 'No luck' })).status).toBe('open');
  expect(await d1.post(`${path}/close`)).toMatchObject({
    status: 'closed',
    messages: [{ text: 'Help' }, { by: agent.id }, { text: 'No luck' }],
  });
});
