import { randomUUID } from 'node:crypto';
import { member } from './member';

/** The date so many days from the company's today. */
export const day = (offset) =>
  new Date(Date.parse(new Date().toLocaleDateString('sv', { timeZone: 'Europe/Berlin' })) + offset * 86_400_000)
    .toISOString()
    .slice(0, 10);

/** A company with only its admin. `server` gives its `url` and a `setupCode()`. */
export async function newCompany(server) {
  const email = () => `${randomUUID().slice(0, 8)}@example.com`;
  const admin = await member(server, '/companies', {
    name: 'Test fleet',
    currency: 'EUR',
    timeZone: 'Europe/Berlin',
    displayName: 'Admin',
    email: email(),
    setupCode: await server.setupCode(),
  });
  const join = async (role, displayName) =>
    member(server, '/auth/invite', {
      displayName,
      code: (await admin.api('/members', { email: email(), role })).inviteCode,
    });
  return { admin, join };
}

/** A new company with an admin, a manager, and two drivers who share a car. */
export async function newFleet(server) {
  const { admin, join } = await newCompany(server);
  const [manager, d1, d2] = await Promise.all([
    join('manager', 'Manager'),
    join('driver', 'Driver One'),
    join('driver', 'Driver Two'),
  ]);
  await manager.api('/me', { phone: '+49 30 23125 100' }, 'PATCH');
  const { id: vehicleId } = await admin.api('/vehicles', {
    plate: 'AB 123 C',
    make: 'Skoda',
    model: 'Octavia',
    year: 2024,
    odometerKm: 45_000,
    driverIds: [d1.id, d2.id],
  });
  return {
    admin,
    manager,
    d1,
    d2,
    join,
    vehicleId,
    request: (more = {}) =>
      d1.api('/service-requests', {
        vehicleId,
        type: 'repair',
        description: 'Brakes squeal',
        odometerKm: 45_000,
        preferredDate: day(3),
        ...more,
      }),
    fine: (more = {}) =>
      admin.api('/fines', {
        vehicleId,
        driverId: d1.id,
        externalRef: 'F1',
        violation: 'Speeding',
        issuedAt: `${day(-3)}T09:00`,
        amountMinor: 5000,
        dueDate: day(20),
        ...more,
      }),
    document: (more = {}) =>
      admin.api('/documents', {
        ownerType: 'vehicle',
        ownerId: vehicleId,
        type: 'insurance',
        number: 'P1',
        issuedOn: day(-345),
        expiresOn: day(19),
        ...more,
      }),
  };
}
