import { formCase, unique } from './harness';

async function newPolicy({ admin }, ...steps) {
  const { id } = await admin.api('/policies', {
    kind: 'rule',
    title: unique(),
    bodyMd: 'Take care.',
    requiresAck: true,
  });
  for (const step of steps) await admin.api(`/policies/${id}/${step}`, {});
  return { id, path: `/policies/${id}`, stored: () => admin.api(`/policies/${id}`) };
}

formCase('Write a policy', 'PolicyForm', async ({ admin }) => {
  const title = `Rule ${unique()}`;
  return {
    path: '/policies/edit',
    fill: { Title: title, Text: 'At most 310 km/h' },
    action: 'Save draft',
    says: 'Delete draft',
    stored: async () => (await admin.api('/policies?limit=200')).items.filter((policy) => policy.title === title),
    saved: [{ bodyMd: 'At most 310 km/h' }],
    edit: { fill: { Text: 'At most 130 km/h' }, stored: [{ bodyMd: 'At most 130 km/h' }] },
  };
});

formCase('Edit a policy that has been read', 'PolicyForm', async (world) => {
  const { id, path, stored } = await newPolicy(world, 'publish');
  await world.d1.api(`${path}/ack`, {});
  return {
    path: `/policies/edit?id=${id}`,
    fill: { Title: 'Tires' },
    says: 'Policy saved',
    stored,
    saved: { title: 'Tires', ackCount: 1 },
    edit: { fill: { Title: 'Tyres' }, stored: { title: 'Tyres', ackCount: 1 } },
    meanwhile: {
      change: () => world.admin.api(path, { kind: 'order' }, 'PATCH'),
      shows: 'Changed meanwhile: Kind',
      stored: { title: 'Tires', kind: 'order', ackCount: 1 },
    },
  };
});

formCase('Publish a policy', null, async (world) => ({
  ...(await newPolicy(world)),
  action: 'Publish',
  says: 'Policy published',
  saved: { status: 'published', version: 2 },
}));

formCase('Archive a policy', null, async (world) => ({
  ...(await newPolicy(world, 'publish')),
  action: 'Archive',
  says: 'Policy archived',
  saved: { status: 'archived', version: 3 },
}));
