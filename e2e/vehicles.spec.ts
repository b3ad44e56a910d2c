import { DESK, expect, test } from './support/app';
import { day } from './support/fleet';

const dialogOf = (app) => app.page.getByRole('dialog');

test('a driver is asked about an unusual reading at once, and told that it is held', async ({ fleet, open }) => {
  const [manager, driver] = [await open(fleet.manager), await open(fleet.d1)];
  await driver.tap('Log odometer: AB 123 C');
  await driver.save({ 'Odometer (km)': 452_000 });
  await expect(dialogOf(driver)).toContainText('407,000 km more than the last reading');
  await driver.answer('Change it');
  await expect(driver.field('Odometer (km)')).toHaveValue('452000');
  await driver.tap('Save');
  await driver.answer('Yes, save it');
  await driver.toast(/counts only once a manager accepts it/);
  await manager.tap(/Odometer readings held/);
  await manager.tap('Void: 452,000 km');
  await manager.sees('Nothing held');
  await driver.sees('45,000 km');
});

test('correcting the odometer and deleting a vehicle say what will go', async ({ fleet, open }) => {
  const { admin, vehicleId } = fleet;
  const plan = await admin.api('/maintenance-plans', { vehicleId, name: 'Oil', everyKm: 15_000 });
  const manager = await open(fleet.manager);
  await manager.moveTo(`/vehicles/${vehicleId}`);
  for (const [km, warning] of [
    [4500, 'Every higher reading is voided: 45,000 km'],
    [54_000, '4,500 km is taken as a mistake'],
  ]) {
    await manager.tap('Edit');
    await manager.save({ 'Odometer (km)': km });
    await expect(dialogOf(manager)).toContainText(warning);
    await manager.answer('Correct it');
    await manager.sees(`${km.toLocaleString('en')} km`);
  }
  await manager.tap('Delete vehicle');
  await expect(dialogOf(manager)).toContainText(
    'AB 123 C is deleted for good, with 1 maintenance plan (Oil). It is taken from Driver One, Driver Two.',
  );
  await manager.answer('Cancel');
  await fleet.document();
  await manager.tap('Delete vehicle');
  await expect(dialogOf(manager)).toContainText('so it is archived');
  expect((await admin.api(`/maintenance-plans/${plan.id}`)).state).toBe('ok');
});

test('a driver who is removed while the vehicle’s form is open can be unticked', async ({ fleet, open }) => {
  const leaver = await fleet.join('driver', 'Leaver');
  const manager = await open(fleet.manager);
  await manager.moveTo(`/vehicles/edit?id=${fleet.vehicleId}`);
  await manager.pick('Drivers', 'Leaver');
  await manager.answer('Done (3)');
  await fleet.admin.api(`/members/${leaver.id}`, undefined, 'DELETE');
  await manager.tap('Save');
  await manager.sees('Choose a current driver');
  await manager.pick('Drivers', 'Can no longer be a driver');
  await manager.answer('Done (2)');
  await manager.tap('Save');
  await manager.toast('AB 123 C saved');
});

test('History takes an archived car, keeps its period on reload, and refuses one that ends first', async ({
  fleet,
  open,
}) => {
  const { admin, vehicleId } = fleet;
  for (const [offset, amountMinor] of [
    [-400, 1000],
    [0, 250],
  ])
    await admin.api('/expenses', { vehicleId, date: day(offset), category: 'fuel', amountMinor });
  await admin.api(`/vehicles/${vehicleId}`, { archived: true }, 'PATCH');
  const manager = await open(fleet.manager, DESK);
  const total = manager.screen.getByTestId('total');
  await manager.moveTo('/expenses');
  await manager.pick('Vehicle', 'AB 123 C');
  await manager.choose('This year');
  await expect(total).toHaveText('€2.50');
  await manager.page.reload();
  await expect(manager.screen.getByRole('radio', { name: 'This year' })).toBeChecked();
  await expect(total).toHaveText('€2.50');
  await manager.choose('Choose dates');
  await manager.fill({ To: day(-500) });
  await manager.sees('Choose an end that is not before the start');
  await manager.choose('All time');
  await expect(total).toHaveText('€12.50');
});

test('a service older than every reading asks for its odometer before it moves a plan', async ({ fleet, open }) => {
  const { admin, vehicleId } = fleet;
  const plan = await admin.api('/maintenance-plans', { vehicleId, name: 'Oil', everyKm: 15_000 });
  const manager = await open(fleet.manager);
  const readings = manager.page.waitForResponse(/odometer-readings/);
  await manager.moveTo(`/expenses/edit?vehicleId=${vehicleId}&category=service&planId=${plan.id}`);
  await readings;
  await manager.save({ 'Amount (EUR)': 120, Date: day(-200) });
  await expect(dialogOf(manager)).toContainText('so Oil may fall due late');
  await manager.answer('Add it');
  await manager.save({ 'Odometer (km, optional)': 31_000 });
  await manager.toast('Expense saved');
  expect((await admin.api(`/maintenance-plans/${plan.id}`)).dueKm).toBe(46_000);
});
