import { csvFile } from '../support/app';
import { expect, formCase, unique } from './harness';

formCase('Request service', 'NewRequest', async ({ admin, car }) => {
  const { id } = await car();
  return {
    who: 'd1',
    path: `/service-requests/new?vehicleId=${id}`,
    fill: async (app) => {
      await expect(app.field('Odometer (km)')).toHaveValue('45000');
      await app.fill({ Description: 'Brakes squeal' });
    },
    action: 'Send request',
    says: 'Next, a manager books a visit',
    stored: async () => (await admin.api(`/service-requests?vehicleId=${id}`)).items,
    saved: [{ description: 'Brakes squeal' }],
    afterLoss: (app) => app.toast('It will be sent as soon as there is a connection'),
  };
});

formCase('Import vehicles', null, async ({ admin }) => {
  const plate = unique();
  return {
    path: '/import/vehicles',
    fill: (app) => app.attach('Choose file', csvFile(`plate,make,model,year,km\n${plate},VW,Up,2020,500\n`)),
    action: 'Import 1 row',
    says: '1 row imported',
    stored: async () => (await admin.api(`/vehicles?q=${plate}`)).items,
    saved: [{ plate }],
  };
});

formCase('Delete workshop', null, async ({ admin }) => {
  const { id } = await admin.api('/workshops', { name: unique() });
  return {
    path: `/workshops/edit?id=${id}`,
    action: 'Delete workshop',
    confirm: 'Delete workshop',
    says: 'Needs attention',
    stored: async () => (await admin.api('/workshops?limit=200')).items.filter((each) => each.id === id),
    saved: [],
  };
});
