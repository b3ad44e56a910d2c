import { formCase, unique } from './harness';

async function newTicket({ d1 }) {
  const path = `/support-tickets/${(await d1.api('/support-tickets', { subject: unique(), text: 'Help' })).id}`;
  return { path, stored: () => d1.api(path) };
}

formCase('Ask support', 'NewTicketScreen', async ({ d1 }) => {
  const subject = `Sign-in ${unique()}`;
  return {
    who: 'd1',
    path: '/support-tickets/new',
    fill: { Subject: subject, Text: 'Hlep' },
    action: 'Send',
    // Other cases add support agents to this company, who are told too.
    says: /Ticket opened.*(Admin.*|people have) been told/s,
    stored: async () => (await d1.api('/support-tickets?limit=200')).items.filter((each) => each.subject === subject),
    saved: [{ messages: [{ text: 'Hlep' }] }],
    edit: { fill: { Text: 'Help' }, stored: [{ messages: [{ text: 'Help' }] }] },
  };
});

formCase('Reply to a ticket', 'TicketScreen', async (world) => {
  const ticket = await newTicket(world);
  const saying = (...texts) => ({ messages: ['Help', ...texts].map((text) => ({ text })) });
  return {
    ...ticket,
    who: 'admin',
    fill: { Reply: 'Call 500' },
    action: 'Send reply',
    says: 'Driver One has been told',
    saved: saying('Call 500'),
    edit: { fill: { Reply: 'Call 50' }, stored: saying('Call 50') },
    meanwhile: {
      change: () => world.d1.api(`${ticket.path}/messages`, { text: 'Anyone?' }),
      shows: 'Anyone?',
      stored: saying('Anyone?', 'Call 500'),
    },
  };
});

formCase('Close a ticket', null, async (world) => ({
  ...(await newTicket(world)),
  who: 'admin',
  action: 'Close ticket',
  says: 'Driver One has been told',
  saved: { status: 'closed' },
}));
