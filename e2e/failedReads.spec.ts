import { expect, test } from './support/app';
import { day } from './support/fleet';
import { inspect } from './support/inspect';
import { controlNetwork, savedOnDevice } from './support/network';

test('a licence saved while the look at what is on file had failed still renews the old one', async ({
  fleet,
  open,
}) => {
  const { id } = await fleet.document({ ownerType: 'driver', ownerId: fleet.d1.id, type: 'license' });
  const driver = await open(fleet.d1);
  const network = await controlNetwork(driver);
  await network('failing');
  await driver.goTo('/documents/new');
  await driver.sees('What is already on file could not be loaded');
  await network('slow');
  await driver.save({ Number: 'L2', 'Issue date': day(0), 'Expiry date': day(900) });
  await network('up');
  await driver.toast('Saved as a renewal');
  expect(await fleet.d1.api(`/documents/${id}`)).toMatchObject({ successorId: expect.any(String), watched: false });
});

test('a request never keeps another car’s odometer, and a late answer leaves a typed one alone', async ({
  fleet,
  open,
}) => {
  const van = await fleet.admin.api('/vehicles', {
    plate: 'VAN 1',
    make: 'Ford',
    model: 'Transit',
    year: 2020,
    odometerKm: 90_000,
  });
  const manager = await open(fleet.manager);
  const network = await controlNetwork(manager);
  await network('failing', (path) => path === `/vehicles/${van.id}`);
  await manager.goTo(`/service-requests/new?vehicleId=${fleet.vehicleId}`);
  const odometer = manager.field('Odometer (km)');
  await expect(odometer).toHaveValue('45000');
  await manager.pick('Vehicle', 'VAN 1');
  await manager.sees('Its drivers and odometer could not be loaded');
  await expect(odometer).toHaveValue('');
  await inspect(manager, 'request');
  await odometer.fill('90100');
  await network('up');
  await manager.tap('Try again');
  await manager.sees('VAN 1');
  await manager.save({ Description: 'Oil change' }, 'Send request');
  await manager.sees(/Odometer90,100 km/);
});

test('a message written before the thread has loaded is not shown as all of it', async ({ fleet, open }) => {
  await fleet.manager.api(`/threads/${fleet.d1.id}/messages`, { text: 'Earlier on' });
  const driver = await open(fleet.d1);
  await driver.sees('AB 123 C');
  await driver.setOffline(true);
  await driver.menu('Chat');
  await driver.save({ 'Write a message': 'Hello' }, 'Send');
  await driver.sees('Earlier messages could not be loaded');
  await inspect(driver, 'chat');
  await driver.setOffline(false);
  await expect(driver.screen.getByTestId('bubble')).toHaveText(['Hello', 'Earlier on']);
});

test('an edit form does not stay on the copy that the device had saved', async ({ fleet, open }) => {
  const { id } = await fleet.admin.api('/workshops', { name: 'Garage' });
  const manager = await open(fleet.manager);
  await manager.goTo(`/workshops/edit?id=${id}`);
  await savedOnDevice(manager, [`/workshops/${id}`]);
  const network = await controlNetwork(manager);
  await network('slow');
  await fleet.admin.api(`/workshops/${id}`, { name: 'Central Garage' }, 'PATCH');
  await manager.page.reload();
  await expect(manager.field('Name')).toHaveValue('Garage');
  await network('up');
  await expect(manager.field('Name')).toHaveValue('Central Garage');
});
