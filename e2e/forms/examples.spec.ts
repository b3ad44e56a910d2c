import { formCase, unique } from './harness';

formCase('Add workshop', 'WorkshopForm', async ({ admin }) => {
  const name = `Garage ${unique()}`;
  return {
    path: '/workshops/edit',
    fill: { Name: name, 'Cars at once (optional)': 20 },
    says: 'Workshop saved',
    stored: async () => (await admin.api('/workshops?limit=200')).items.filter((each) => each.name === name),
    saved: [{ capacity: 20 }],
    edit: { fill: { 'Cars at once (optional)': 2 } },
  };
});

formCase('Edit workshop', 'WorkshopForm', async ({ admin }) => {
  const { id } = await admin.api('/workshops', { name: `Garage ${unique()}`, address: 'Old Road 1' });
  return {
    path: `/workshops/edit?id=${id}`,
    fill: { 'Cars at once (optional)': 20 },
    says: 'Workshop saved',
    stored: () => admin.api(`/workshops/${id}`),
    saved: { capacity: 20 },
    edit: { fill: { 'Cars at once (optional)': 2 }, stored: { capacity: 2 } },
    meanwhile: {
      change: () => admin.api(`/workshops/${id}`, { address: 'New Road 2' }, 'PATCH'),
      shows: 'Changed meanwhile: Address',
      stored: { capacity: 20, address: 'New Road 2' },
    },
  };
});

formCase('Publish policy', null, async ({ admin }) => {
  const { id } = await admin.api('/policies', {
    title: `Rules ${unique()}`,
    kind: 'rule',
    bodyMd: 'Drive with care.',
    requiresAck: false,
  });
  return {
    path: `/policies/${id}`,
    action: 'Publish',
    says: 'Published',
    stored: () => admin.api(`/policies/${id}`),
    saved: { status: 'published' },
  };
});
