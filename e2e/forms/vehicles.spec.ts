import { day } from '../support/fleet';
import { formCase, unique } from './harness';

const itemsOf = async (who, path) => (await who.api(path)).items;
const counting = async (who, id) =>
  (await itemsOf(who, `/vehicles/${id}/odometer-readings?status=accepted`)).map(({ km }) => km);

formCase('Add vehicle', 'VehicleForm', async ({ admin }) => {
  const plate = unique();
  return {
    path: '/vehicles/edit',
    fill: { Plate: plate, Make: 'VW', Model: 'Golf', Year: 2024, 'Odometer (km)': 4500 },
    says: `${plate} saved`,
    stored: async () =>
      Promise.all(
        (await itemsOf(admin, `/vehicles?q=${plate}`)).map(async ({ id, model }) => [model, await counting(admin, id)]),
      ),
    saved: [['Golf', [4500]]],
    edit: { fill: { Model: 'Polo', 'Odometer (km)': 45_000 }, stored: [['Polo', [45_000]]] },
  };
});

formCase('Edit vehicle', 'VehicleForm', async ({ admin, car }) => {
  const { id, plate } = await car();
  const newPlate = unique();
  return {
    path: `/vehicles/edit?id=${id}`,
    fill: { 'Odometer (km)': 45_100 },
    says: `${plate} saved`,
    stored: async () => [(await admin.api(`/vehicles/${id}`)).plate, await counting(admin, id)],
    saved: [plate, [45_100, 45_000]],
    edit: { fill: { 'Odometer (km)': 45_200 }, stored: [plate, [45_200, 45_000]] },
    meanwhile: {
      change: () => admin.api(`/vehicles/${id}`, { plate: newPlate }, 'PATCH'),
      shows: 'Changed meanwhile: Plate',
      says: `${newPlate} saved`,
      stored: [newPlate, [45_100, 45_000]],
    },
  };
});

formCase('Log odometer', 'NewReadingScreen', async ({ admin, car }) => {
  const { id } = await car();
  return {
    who: 'd1',
    path: `/vehicles/${id}/odometer`,
    fill: { 'Odometer (km)': 45_120 },
    says: '45,120 km saved',
    stored: () => counting(admin, id),
    saved: [45_120, 45_000],
    edit: { fill: { 'Odometer (km)': 45_210 }, says: '45,210 km saved', stored: [45_210, 45_000] },
  };
});

formCase('Accept reading', null, async ({ admin, car }) => {
  const { id } = await car();
  await admin.api(`/vehicles/${id}/odometer-readings`, { km: 60_000 });
  return {
    path: `/odometer-readings?vehicleId=${id}`,
    action: 'Accept: 60,000 km',
    says: '60,000 km counts',
    stored: () => counting(admin, id),
    saved: [60_000, 45_000],
  };
});

formCase('Add plan', 'PlanForm', async ({ admin, car }) => {
  const { id } = await car();
  return {
    path: `/maintenance-plans/edit?vehicleId=${id}`,
    fill: { Name: 'Oil', 'Every (km)': 150_000 },
    says: 'Plan saved',
    stored: () => itemsOf(admin, `/maintenance-plans?vehicleId=${id}`),
    saved: [{ dueKm: 195_000 }],
    edit: { fill: { 'Every (km)': 15_000, 'Last done at (km)': 40_000 }, stored: [{ dueKm: 55_000 }] },
  };
});

formCase('Edit plan', 'PlanForm', async ({ admin, car }) => {
  const { id } = await admin.api('/maintenance-plans', { vehicleId: (await car()).id, name: 'Oil', everyKm: 15_000 });
  return {
    path: `/maintenance-plans/edit?id=${id}`,
    fill: { 'Every (km)': 20_000 },
    says: 'Plan saved',
    stored: () => admin.api(`/maintenance-plans/${id}`),
    saved: { dueKm: 65_000 },
    edit: { fill: { 'Every (km)': 10_000 }, stored: { dueKm: 55_000 } },
    meanwhile: {
      change: () => admin.api(`/maintenance-plans/${id}`, { lastDoneKm: 44_000 }, 'PATCH'),
      shows: 'Changed meanwhile: Last done at',
      stored: { dueKm: 64_000 },
    },
  };
});

formCase('Add expense', 'ExpenseForm', async ({ admin, car }) => {
  const { id } = await car();
  return {
    path: `/expenses/edit?vehicleId=${id}&category=service`,
    fill: { 'Amount (EUR)': 500, 'Odometer (km, optional)': 45_900 },
    says: 'Expense saved',
    stored: async () => [await itemsOf(admin, `/expenses?vehicleId=${id}`), await counting(admin, id)],
    saved: [[{ amountMinor: 50_000 }], [45_900, 45_000]],
    edit: {
      fill: { 'Amount (EUR)': 50, 'Odometer (km, optional)': 45_090 },
      stored: [[{ amountMinor: 5000 }], [45_090, 45_000]],
    },
  };
});

formCase('Edit expense', 'ExpenseForm', async ({ admin, car }) => {
  const expense = { vehicleId: (await car()).id, date: day(0), category: 'fuel', amountMinor: 100 };
  const { id } = await admin.api('/expenses', expense);
  return {
    path: `/expenses/edit?id=${id}`,
    fill: { 'Amount (EUR)': 500 },
    says: 'Expense saved',
    stored: () => admin.api(`/expenses/${id}`),
    saved: { amountMinor: 50_000 },
    edit: { fill: { 'Amount (EUR)': 50 }, stored: { amountMinor: 5000 } },
    meanwhile: {
      change: () => admin.api(`/expenses/${id}`, { note: 'Motorway' }, 'PATCH'),
      shows: 'Changed meanwhile: Note',
      stored: { amountMinor: 50_000, note: 'Motorway' },
    },
  };
});
