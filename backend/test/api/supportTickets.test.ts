import { expect, test } from 'vitest';
import { refused } from '../support/client';
import { join, newFleet } from '../support/fleet';
import { useServer } from '../support/server';

const server = useServer();

async function newTicket() {
  const { admin, d1 } = await newFleet(server);
  const agent = await join(admin, 'support', 'Agent');
  const { id } = await d1.post('/support-tickets', { subject: 'Sing-in', text: 'Hlep' });
  return { admin, agent, d1, path: `/support-tickets/${id}` };
}

test('closing a ticket tells the other side once, until a reply opens it again', async () => {
  const { admin, agent, d1, path } = await newTicket();
  expect((await agent.post(`${path}/close`)).told.reached).toMatchObject([{ id: d1.id }]);
  expect((await admin.post(`${path}/close`)).told.reachedCount).toBe(0);
  expect(await d1.titles()).toEqual(['Ticket closed: Sing-in']);
  await d1.post(`${path}/messages`, { text: 'Not solved' });
  expect((await d1.post(`${path}/close`)).told.reachedCount).toBe(2);
  expect([await d1.titles(), (await agent.titles()).at(-1)]).toEqual([[], 'Ticket closed: Sing-in']);
});

test('a corrected message is stored once, and its notice quotes the correction', async () => {
  const { admin, agent, d1, path } = await newTicket();
  await refused(agent.patch(path, { text: 'Nothing of mine' }), 403);
  await agent.post(`${path}/messages`, { text: 'Call 500' });
  await d1.patch(path, { subject: 'Sign-in', text: 'Help' });
  await refused(agent.patch(path, { subject: 'Other' }), 403);
  await agent.patch(path, { text: 'Call 50' });
  expect(await agent.patch(path, { text: 'Call 50' })).toMatchObject({
    subject: 'Sign-in',
    status: 'answered',
    messages: [
      { text: 'Help', corrections: 1 },
      { text: 'Call 50', corrections: 1 },
    ],
    told: { reachedCount: 0 },
  });
  expect(await admin.notices()).toMatchObject([{ title: 'Support ticket: Sign-in', body: 'Driver One: Help' }]);
  expect(await d1.notices()).toMatchObject([{ body: 'Agent: Call 50' }]);
});

test('an agent who becomes a driver keeps no notice of another’s ticket, until that is undone', async () => {
  const { admin, agent } = await newTicket();
  await admin.patch(`/members/${agent.id}`, { role: 'driver' });
  expect(await agent.titles()).toEqual([]);
  await admin.patch(`/members/${agent.id}`, { role: 'support' });
  expect(await agent.titles()).toEqual(['Support ticket: Sing-in']);
});
