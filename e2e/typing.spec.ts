import { DESK, expect, test } from './support/app';
import { controlNetwork } from './support/network';

test('what is typed while a ticket reply is on its way stays', async ({ fleet, open }) => {
  const { id } = await fleet.d1.api('/support-tickets', { subject: 'Sign-in', text: 'Help' });
  const app = await open(fleet.admin, DESK);
  await app.moveTo(`/support-tickets/${id}`);
  const network = await controlNetwork(app);
  await network('slow', (path) => path.endsWith('/messages'));
  await Promise.all([app.page.waitForRequest(/messages$/), app.save({ Reply: 'Try again.' }, 'Send reply')]);
  await app.fill({ Reply: 'Try again. Or call us' });
  await network('up');
  await app.sees('Answered');
  await expect(app.field('Reply')).toHaveValue('Or call us');
});

test('a late answer about the car does not replace the driver that a manager chose', async ({ fleet, open }) => {
  const { admin, manager, d1, d2, vehicleId } = fleet;
  await admin.api(`/vehicles/${vehicleId}`, { driverIds: [d1.id] }, 'PATCH');
  const app = await open(manager, DESK);
  const network = await controlNetwork(app);
  await network('slow', (path) => path === `/vehicles/${vehicleId}`);
  await app.moveTo('/incidents/new');
  await app.pick('Vehicle', 'AB 123 C');
  await app.pick('Driver', 'Driver Two');
  await Promise.all([
    app.page.waitForEvent('requestfinished', (call) => call.url().endsWith(vehicleId)),
    network('up'),
  ]);
  await app.save({ Description: 'Engine light' }, 'Send report');
  await app.sees('Timeline');
  expect((await admin.api('/incidents')).items).toMatchObject([{ driverId: d2.id }]);
});

test('a manager who is typing a resolution is told of no status but the real one', async ({ fleet, open }) => {
  const { admin, manager, d1, vehicleId } = fleet;
  const { id } = await d1.api('/incidents', { vehicleId, kind: 'technical', description: 'Engine light' });
  const app = await open(manager, DESK);
  await app.moveTo(`/incidents/${id}`);
  await app.choose('Resolved');
  await app.fill({ Resolution: 'Sensor replaced' });
  await admin.api(`/incidents/${id}`, { status: 'acknowledged' }, 'PATCH');
  await app.sees(/Acknowledged.*Changed meanwhile: Status/);
  await app.lacks('to In progress');
});
