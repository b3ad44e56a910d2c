import { day } from '../support/fleet';
import { expect, formCase } from './harness';

const NEXT = { issuedOn: day(0), validFrom: day(61), expiresOn: day(384) };

/** A new car with one document, and a way to read all of that car's documents, soonest expiry first. */
async function filed({ admin, car, document }, more = {}) {
  const vehicle = await car();
  const { id } = await document({ ownerId: vehicle.id, expiresOn: day(60), ...more });
  return { id, vehicle, stored: async () => (await admin.api(`/documents?ownerId=${vehicle.id}`)).items };
}

formCase('Add document', 'NewDocumentScreen', async (world) => {
  const { vehicle, stored } = await filed(world);
  return {
    path: `/documents/new?ownerType=vehicle&ownerId=${vehicle.id}`,
    fill: { Number: 'P2', 'Issue date': day(61), 'Expiry date': day(3000) },
    says: 'Saved as a renewal',
    stored,
    saved: [{ watched: false }, { number: 'P2', expiresOn: day(3000) }],
    edit: {
      fill: { 'Title (optional)': 'Breakdown', 'Expiry date': day(300) },
      says: 'Document saved',
      stored: [{ watched: true }, { title: 'Breakdown', expiresOn: day(300) }],
    },
  };
});

formCase('Edit document', 'EditDocument', async (world) => {
  const { id, stored } = await filed(world);
  return {
    path: `/documents/${id}/edit`,
    fill: { 'Expiry date': day(500) },
    says: 'Document saved',
    stored,
    saved: [{ expiresOn: day(500) }],
    edit: { fill: { 'Expiry date': day(50) }, stored: [{ expiresOn: day(50) }] },
    meanwhile: {
      change: () => world.admin.api(`/documents/${id}`, { number: 'P9' }, 'PATCH'),
      shows: 'Changed meanwhile: Number',
      stored: [{ number: 'P9', expiresOn: day(500) }],
    },
  };
});

formCase('Renew', 'RenewDocument', async (world) => {
  const { id, stored } = await filed(world);
  return {
    path: `/documents/${id}/renew`,
    fill: { Number: 'P22' },
    action: 'Renew',
    says: 'Renewed',
    stored,
    saved: [{ number: 'P1' }, { number: 'P22', predecessorId: id }],
    edit: {
      fill: { Number: 'P2' },
      stored: [{ number: 'P1' }, { number: 'P2', validFrom: day(61), predecessorId: id }],
    },
    meanwhile: {
      change: () => world.admin.api(`/documents/${id}/renew`, { ...NEXT, number: 'THEIRS' }),
      refused: 'already been renewed',
      stored: [{ number: 'P1' }, { number: 'THEIRS' }],
    },
  };
});

formCase('Renew many', 'RenewMany', async (world) => {
  // The form ticks those that run out first, and other cases leave documents behind.
  for (const { id, expiresOn } of (await world.admin.api('/documents?renewable=true')).items)
    if (expiresOn && expiresOn <= day(40)) await world.admin.api(`/documents/${id}`, { retired: true }, 'PATCH');
  const both = { expiresOn: day(40) };
  const [first, second] = [await filed(world, both), await filed(world, both)];
  const renewals = async () => [(await first.stored()).slice(1), (await second.stored()).slice(1)].flat();
  return {
    path: '/documents/renew',
    fill: { Number: 'FLEET-22' },
    action: 'Renew 2 documents',
    says: '2 documents renewed',
    stored: renewals,
    saved: [{ number: 'FLEET-22' }, { number: 'FLEET-22' }],
    edit: { fill: { Number: 'FLEET-2' } },
    meanwhile: {
      change: () => world.admin.api(`/documents/${first.id}/renew`, { ...NEXT, number: 'THEIRS' }),
      says: '1 document renewed, 1 already renewed, retired or changed',
      stored: [{ number: 'THEIRS' }, { number: 'FLEET-22' }],
    },
  };
});

formCase('Document settings', 'DocumentSettingsScreen', async ({ admin }) => {
  const demand = (types) => admin.api('/company/required-documents', types, 'PATCH');
  await demand({ requiredVehicleDocuments: [], requiredDriverDocuments: [] });
  const tick = (label) => async (app) => {
    await expect(app.field(label)).not.toBeChecked();
    await app.field(label).click();
  };
  return {
    path: '/documents/settings',
    fill: tick('Registration'),
    says: 'Required documents saved',
    stored: () => admin.api('/company'),
    saved: { requiredVehicleDocuments: ['registration'] },
    edit: {
      fill: tick('Driving licence'),
      stored: { requiredVehicleDocuments: ['registration'], requiredDriverDocuments: ['license'] },
    },
    meanwhile: {
      change: () => demand({ requiredDriverDocuments: ['license'] }),
      shows: 'Changed meanwhile: Each driver',
      stored: { requiredVehicleDocuments: ['registration'], requiredDriverDocuments: ['license'] },
    },
  };
});

formCase('No longer needed', null, async (world) => {
  const { id, stored } = await filed(world);
  const renewal = await world.admin.api(`/documents/${id}/renew`, { ...NEXT, number: 'P2' });
  return {
    path: `/documents/${renewal.id}`,
    action: 'No longer needed',
    says: 'The term before it is watched again',
    stored,
    saved: [{ watched: true }, { retired: true }],
  };
});
