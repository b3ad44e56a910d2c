import { randomUUID } from 'node:crypto';
import { Client, PASSWORD } from './client';

export const newEmail = (name = 'user') =>
  `${name.toLowerCase().replace(/\W/g, '')}-${randomUUID().slice(0, 8)}@example.com`;

export async function newCompany(server, settings = {}) {
  const company = {
    name: 'Test fleet',
    currency: 'EUR',
    timeZone: 'Europe/Berlin',
    displayName: 'Admin',
    email: newEmail('admin'),
    password: PASSWORD,
  };
  return new Client(
    server,
    await new Client(server).post('/companies', { ...company, setupCode: await server.setupCode(), ...settings }),
  );
}

export async function join(admin, role, displayName = role) {
  const { inviteCode } = await admin.post('/members', { email: newEmail(displayName), role });
  return new Client(
    admin.server,
    await new Client(admin.server).post('/auth/invite', { code: inviteCode, displayName, password: PASSWORD }),
  );
}

export const addCar = (manager, plate, more = {}) =>
  manager.post('/vehicles', { plate, make: 'Skoda', model: 'Octavia', year: 2024, odometerKm: 45_000, ...more });

/** A company in Berlin with an admin, a manager, and two drivers who share one car. */
export async function newFleet(server, settings = {}, carSettings = {}) {
  const admin = await newCompany(server, settings);
  const [manager, d1, d2] = [
    await join(admin, 'manager', 'Manager'),
    await join(admin, 'driver', 'Driver One'),
    await join(admin, 'driver', 'Driver Two'),
  ];
  const car = await addCar(manager, 'AB 123 C', { driverIds: [d1.id, d2.id], ...carSettings });
  const vehicleId = car.id;
  const create = async (who, path, body) => {
    const record = await who.post(path, body);
    return { ...record, path: `${path}/${record.id}` };
  };
  const request = (more = {}, who = d1) =>
    create(who, '/service-requests', {
      vehicleId,
      type: 'maintenance',
      description: 'Oil change',
      odometerKm: car.odometerKm,
      preferredDate: '2027-06-03',
      ...more,
    });
  return {
    admin,
    manager,
    d1,
    d2,
    car,
    request,
    visit: async (slotAt = '2027-06-03T09:00', booking = {}, more = {}) => {
      const { path } = await request(more, 'vehicleId' in more ? manager : d1);
      return { ...(await manager.post(`${path}/schedule`, { slotAt, ...booking })), path };
    },
    document: (more = {}, who = manager) =>
      create(who, '/documents', {
        ownerType: 'vehicle',
        ownerId: vehicleId,
        type: 'insurance',
        number: 'P1',
        issuedOn: '2026-01-01',
        expiresOn: '2027-06-30',
        ...more,
      }),
    licence: (who = d1, more = {}) =>
      create(who, '/documents', {
        ownerType: 'driver',
        ownerId: who.id,
        type: 'license',
        number: 'L1',
        issuedOn: '2020-01-01',
        expiresOn: '2027-06-20',
        ...more,
      }),
    plan: (more = {}) =>
      create(manager, '/maintenance-plans', { vehicleId, name: 'Service', everyKm: 15_000, ...more }),
    fine: (more = {}) =>
      create(manager, '/fines', {
        vehicleId,
        driverId: d1.id,
        externalRef: randomUUID(),
        violation: 'Speeding',
        location: 'Ring road',
        issuedAt: '2027-05-28T09:00',
        amountMinor: 5000,
        dueDate: '2027-06-28',
        ...more,
      }),
    incident: (more = {}, who = d1) =>
      create(who, '/incidents', {
        vehicleId,
        kind: 'accident',
        description: 'Rear-ended at the lights',
        injuries: false,
        ...more,
      }),
    expense: (more = {}) =>
      create(manager, '/expenses', {
        vehicleId,
        date: '2027-06-01',
        category: 'service',
        amountMinor: 12_500,
        ...more,
      }),
    policy: (more = {}) =>
      create(manager, '/policies', {
        kind: 'rule',
        title: 'Winter tyres',
        bodyMd: 'From **October**.',
        requiresAck: true,
        ...more,
      }),
  };
}
