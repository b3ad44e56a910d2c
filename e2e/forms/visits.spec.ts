import { day } from '../support/fleet';
import { formCase, unique } from './harness';
import { byItself } from './trials';

/** A request for a car of its own, taken through these steps. */
async function requested({ admin, car, request }, steps = {}) {
  const path = `/service-requests/${(await request({ vehicleId: (await car()).id })).id}`;
  const take = (step, body = {}) => admin.api(`${path}/${step}`, body);
  for (const [step, body] of Object.entries(steps)) await take(step, body);
  const stored = async () => {
    const { timeline, slotAt, ...fields } = await admin.api(path);
    const slot = slotAt && new Date(slotAt).toLocaleString('sv', { timeZone: 'Europe/Berlin' }).slice(0, 16);
    const expenses = (await admin.api(`/expenses?sourceId=${fields.id}`)).items.map((each) => each.amountMinor);
    const kinds = timeline.map(({ kind }) => kind).slice(1 + Object.keys(steps).length);
    return { ...fields, slot, expenses, steps: kinds.join(' ') };
  };
  return { path, take, stored };
}

const schedule = { slotAt: `${day(3)}T09:00`, workshop: 'Depot' };

formCase('Request service', 'NewRequest', async ({ admin, car }) => {
  const { id } = await car();
  return {
    who: 'd1',
    path: `/service-requests/new?vehicleId=${id}`,
    fill: { Description: 'Brakes squeal', 'Odometer (km)': 45_100 },
    action: 'Send request',
    says: 'Next, a manager books a visit',
    stored: async () => (await admin.api(`/service-requests?vehicleId=${id}`)).items,
    saved: [{ description: 'Brakes squeal', odometerKm: 45_100 }],
    afterLoss: byItself,
  };
});

formCase('Book visit', 'Booking', async (world) => {
  const { path, stored } = await requested(world);
  return {
    path: `${path}/book`,
    fill: { 'Slot: date': day(3), 'Slot: time': '09:00' },
    action: 'Book visit',
    says: /Visit (booked|saved).*Driver One has been told/s,
    stored,
    saved: { slot: `${day(3)} 09:00`, steps: 'scheduled' },
    edit: { fill: { 'Slot: time': '10:00' }, stored: { slot: `${day(3)} 10:00`, steps: 'scheduled moved' } },
  };
});

formCase('Move visit', 'Booking', async (world) => {
  const { path, take, stored } = await requested(world, { schedule });
  return {
    path: `${path}/book`,
    fill: (app) => app.choose('2 h'),
    action: 'Move visit',
    says: 'Visit saved',
    stored,
    saved: { durationMin: 120, steps: 'rebooked' },
    edit: { fill: {}, stored: { durationMin: 120, steps: 'rebooked' } },
    meanwhile: {
      change: () => take('schedule', { slotAt: `${day(4)}T11:00`, workshop: 'Van Centre' }),
      shows: /Changed meanwhile: (Workshop name, Slot|Slot, Workshop name)/,
      stored: { durationMin: 120, slot: `${day(4)} 11:00`, workshop: 'Van Centre' },
    },
  };
});

formCase('Edit request', 'EditRequestForm', async (world) => {
  const { path, stored } = await requested(world);
  return {
    who: 'd1',
    path: `${path}/edit`,
    fill: { 'Odometer (km)': 45_200 },
    says: 'Request saved',
    stored,
    saved: { reading: { km: 45_200 }, steps: 'edited' },
    edit: { fill: { 'Odometer (km)': 45_020 }, stored: { odometerKm: 45_020, reading: { km: 45_020 } } },
    meanwhile: {
      change: () => world.admin.api(path, { description: 'Brakes and wipers' }, 'PATCH'),
      shows: 'Changed meanwhile: Description',
      stored: { odometerKm: 45_200, description: 'Brakes and wipers' },
    },
  };
});

formCase('Confirm visit', null, async (world) => {
  const { path, take, stored } = await requested(world, { schedule });
  return {
    who: 'd1',
    path,
    action: 'Confirm',
    says: 'Visit confirmed',
    stored,
    saved: { steps: 'confirmed' },
    meanwhile: {
      change: () => take('schedule', { slotAt: `${day(4)}T11:00` }),
      refused: 'Someone changed this',
      stored: { confirmedAt: null },
    },
  };
});

formCase('Ask for another time', 'AskToMoveForm', async (world) => {
  const { path, take, stored } = await requested(world, { schedule });
  return {
    who: 'd1',
    path: `${path}/ask-to-move`,
    fill: { 'A day that suits you': day(9) },
    action: 'Ask',
    says: 'Another time asked for',
    stored,
    saved: { askedDate: day(9), steps: 'asked_to_move' },
    edit: { fill: { 'A day that suits you': day(10) }, stored: { askedDate: day(10) } },
    meanwhile: { change: () => take('start'), refused: 'already in the workshop', stored: { askedDate: null } },
  };
});

formCase('Start work', 'ProgressForm', async (world) => {
  const { path, take, stored } = await requested(world, { schedule });
  return {
    path: `${path}/progress`,
    fill: { 'Note (optional)': 'Waiting for pats' },
    action: 'Start work',
    says: 'Work started',
    stored,
    saved: { status: 'in_progress', note: 'Waiting for pats', steps: 'started' },
    edit: { fill: { 'Note (optional)': 'Waiting for parts' }, stored: { note: 'Waiting for parts' } },
    meanwhile: {
      change: () => take('start', { expectedReadyAt: `${day(4)}T12:00Z` }),
      shows: 'Changed meanwhile: Expected ready',
      stored: { note: 'Waiting for pats', expectedReadyAt: `${day(4)}T12:00:00.000Z`, steps: 'started progress' },
    },
  };
});

formCase('Mark done', 'CompleteForm', async (world) => {
  const { path, take, stored } = await requested(world, { schedule, start: {} });
  return {
    path: `${path}/complete`,
    fill: { 'Cost (EUR)': 500, 'Work done (optional)': 'Pads changed' },
    action: 'Mark done',
    says: 'Done, and added to History',
    stored,
    saved: { expenses: [50_000], note: 'Pads changed', steps: 'completed' },
    edit: { fill: { 'Cost (EUR)': 50 }, stored: { costMinor: 5000, expenses: [5000], note: 'Pads changed' } },
    meanwhile: {
      change: () => take('complete', { costMinor: 50_000 }),
      refused: 'is already done',
      stored: { expenses: [50_000], note: null },
    },
  };
});

formCase('Correct a finished visit', 'CorrectForm', async (world) => {
  const { path, take, stored } = await requested(world, { schedule, start: {}, complete: { costMinor: 900 } });
  return {
    path: `${path}/correct-cost`,
    fill: { Reason: 'The invoice came', 'Odometer (km, optional)': 45_300 },
    says: 'Correction saved',
    stored,
    saved: { workReading: { km: 45_300 }, expenses: [900], steps: 'cost_corrected' },
    edit: { fill: { 'Cost (EUR)': 12 }, stored: { workReading: { km: 45_300 }, expenses: [1200] } },
    meanwhile: {
      change: () => take('correct-cost', { costMinor: 1500, reason: 'Parts' }),
      shows: 'Changed meanwhile: Cost',
      stored: { workReading: { km: 45_300 }, expenses: [1500] },
    },
  };
});

formCase('Cancel request', 'CancelForm', async (world) => {
  const { path, take, stored } = await requested(world, { schedule });
  return {
    path: `${path}/cancel`,
    fill: { Reason: 'Car sold' },
    action: 'Cancel request',
    says: 'Request cancelled',
    stored,
    saved: { status: 'cancelled', note: 'Car sold', steps: 'cancelled' },
    edit: { fill: { Reason: 'Car written off' } },
    meanwhile: {
      change: () => take('complete', { costMinor: 0 }),
      refused: 'is already done',
      stored: { status: 'done' },
    },
  };
});

formCase('Add workshop', 'WorkshopForm', async ({ admin }) => {
  const name = `Garage ${unique()}`;
  return {
    path: '/workshops/edit',
    fill: { Name: name, 'Cars at once (optional)': 20, Closes: '00:00' },
    says: 'Workshop saved',
    stored: async () =>
      (await admin.api('/workshops?limit=200')).items
        .filter((each) => each.name === name)
        .map(({ capacity, openingHours }) => [capacity, openingHours[0].closes]),
    saved: [[20, '24:00']],
    edit: { fill: { 'Cars at once (optional)': 2 }, stored: [[2, '24:00']] },
  };
});

formCase('Edit workshop', 'WorkshopForm', async ({ admin }) => {
  const path = `/workshops/${(await admin.api('/workshops', { name: `Garage ${unique()}` })).id}`;
  const openingHours = [{ weekday: 6, opens: '09:00', closes: '13:00' }];
  return {
    path: path.replace('s/', 's/edit?id='),
    fill: { 'Cars at once (optional)': 20 },
    says: 'Workshop saved',
    stored: () => admin.api(path),
    saved: { capacity: 20 },
    edit: { fill: { 'Cars at once (optional)': 2 }, stored: { capacity: 2 } },
    meanwhile: {
      change: () => admin.api(path, { address: 'New Road 2', openingHours }, 'PATCH'),
      shows: 'Changed meanwhile: Address, Opening hours',
      stored: { capacity: 20, address: 'New Road 2', openingHours },
    },
  };
});
