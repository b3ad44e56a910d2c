import { photoFile } from '../support/app';
import { day } from '../support/fleet';
import { formCase, unique } from './harness';

/** A fine of €50, or €25 if it was paid by yesterday, with its steps and its expenses. */
async function newFine({ admin, fine }) {
  const { id } = await fine({ externalRef: unique(), discountedMinor: 2500, discountUntil: day(-1) });
  const path = `/fines/${id}`;
  const stored = async () => {
    const { timeline, ...record } = await admin.api(path);
    const expenses = (await admin.api(`/expenses?sourceId=${id}`)).items.map(({ amountMinor }) => amountMinor);
    return { ...record, expenses, steps: timeline.map(({ kind }) => kind), reason: timeline.at(-1)?.text };
  };
  return { id, path, stored };
}

formCase('Add fine', 'FineForm', async ({ admin, car }) => {
  const { id, plate } = await car();
  return {
    path: '/fines/edit',
    fill: async (app) => {
      await app.tap(/^Vehicle: /);
      await app.page.getByRole('dialog').getByRole('textbox').fill(plate);
      await app.page.getByRole('dialog').getByText(plate, { exact: true }).click();
      await app.pick('Driver on duty', 'Driver One');
      await app.fill({ Reference: unique(), Violation: 'Parking', 'Amount (EUR)': 500, 'Due date': day(20) });
    },
    says: 'Driver One has been told',
    stored: async () => (await admin.api(`/fines?vehicleId=${id}`)).items,
    saved: [{ amountMinor: 50_000 }],
    edit: { fill: { 'Amount (EUR)': 50 }, stored: [{ amountMinor: 5000 }] },
  };
});

formCase('Edit fine', 'FineForm', async (world) => {
  const { id, path, stored } = await newFine(world);
  return {
    path: `/fines/edit?id=${id}`,
    fill: { 'Amount (EUR)': 600 },
    says: 'Driver One has been told',
    stored,
    saved: { amountMinor: 60_000, steps: ['changed'] },
    edit: { fill: { 'Amount (EUR)': 60 }, stored: { amountMinor: 6000 } },
    meanwhile: {
      change: () => world.admin.api(path, { dueDate: day(30) }, 'PATCH'),
      shows: 'Changed meanwhile: Due date',
      stored: { amountMinor: 60_000, dueDate: day(30) },
    },
  };
});

formCase('Mark a fine paid', 'MarkPaid', async (world) => {
  const { path, stored } = await newFine(world);
  return {
    path: `${path}/mark-paid`,
    fill: { 'Paid on': day(-2) },
    action: 'Mark paid',
    says: 'Paid, and added to History',
    stored,
    saved: { paidOn: day(-2), expenses: [2500], steps: ['paid'] },
    edit: { fill: { 'Paid on': day(0) }, stored: { paidOn: day(0), expenses: [5000] } },
    meanwhile: {
      change: () => world.admin.api(`${path}/mark-paid`, {}),
      refused: 'This fine is already paid.',
      stored: { paidOn: day(0), expenses: [5000], steps: ['paid'] },
    },
  };
});

formCase('Send a fine’s receipt', 'MarkPaid', async (world) => {
  const { path, stored } = await newFine(world);
  return {
    who: 'd1',
    path: `${path}/mark-paid`,
    fill: (app) => app.attach('Gallery', photoFile()),
    action: 'Mark paid',
    says: 'Marked as paid',
    stored,
    saved: { payableMinor: 5000, expenses: [], steps: ['pending_confirmation'] },
    edit: { fill: { 'Paid on': day(-1) }, stored: { status: 'pending_confirmation', payableMinor: 2500 } },
  };
});

formCase('Correct a fine’s payment', 'CorrectPayment', async (world) => {
  const { path, stored } = await newFine(world);
  await world.admin.api(`${path}/mark-paid`, {});
  return {
    path: `${path}/correct-payment`,
    fill: { 'Paid on': day(-2), Reason: 'Bank statement' },
    says: 'Payment saved',
    stored,
    saved: { paidOn: day(-2), expenses: [2500], steps: ['paid', 'payment_corrected'] },
    edit: { fill: { 'Paid on': day(-1) }, stored: { paidOn: day(-1), expenses: [2500] } },
    meanwhile: {
      change: () => world.admin.api(`${path}/correct-payment`, { paidOn: day(-3), reason: 'Receipt' }),
      shows: 'Changed meanwhile: Paid on',
      stored: { paidOn: day(-2), expenses: [2500] },
    },
  };
});

formCase('Dispute a fine', 'GiveReason', async (world) => {
  const { path, stored } = await newFine(world);
  return {
    who: 'd1',
    path: `${path}/dispute`,
    fill: { Reason: 'Not me' },
    action: 'Dispute',
    says: 'Fine disputed',
    stored,
    saved: { steps: ['disputed'], reason: 'Not me' },
    edit: { fill: { Reason: 'Not my car' } },
    meanwhile: {
      change: () => world.admin.api(`${path}/mark-paid`, {}),
      refused: 'This fine is already paid.',
      stored: { steps: ['paid'] },
    },
  };
});

formCase('Confirm a fine’s payment', null, async (world) => {
  const { path, stored } = await newFine(world);
  const body = new FormData();
  body.append('file', new Blob([(await photoFile()).buffer]));
  const headers = { Authorization: `Bearer ${world.d1.session.accessToken}` };
  const receipt = await (await fetch(`${world.server.url}/media`, { method: 'POST', headers, body })).json();
  await world.d1.api(`${path}/mark-paid`, { receiptPath: receipt.path });
  return {
    path,
    action: 'Confirm payment',
    says: 'Payment confirmed',
    stored,
    saved: { expenses: [5000], steps: ['pending_confirmation', 'paid'] },
  };
});
