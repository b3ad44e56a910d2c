import { randomUUID } from 'node:crypto';
import { httpCall } from '@corporate-car/domain/endpoint';
import { PASSWORD, photo } from './client';
import { addCar, join, newEmail, newFleet } from './fleet';

/** A company, and for each endpoint a way to make a fresh call that succeeds, about records of its first driver. */
export async function newEverything(server) {
  const fleet = await newFleet(server);
  const { admin, manager, d1, car } = fleet;
  const word = () => randomUUID().slice(0, 8);
  const after = async (record, verb, body?, who = manager) => who.post(`${(await record).path}/${verb}`, body);
  const visit = () => fleet.visit('2027-06-03T09:00', { overbook: true });
  const published = () => after(fleet.policy(), 'publish');
  const spareDriver = async () => ({ userId: (await join(admin, 'driver')).id });
  const term = { number: 'N', issuedOn: '2027-01-01', expiresOn: '2030-01-01' };
  const session = async () => (await join(admin, 'driver')).session;

  /** What `:id` stands for under each first path segment. */
  const records = {
    'service-requests': fleet.request,
    workshops: () => manager.post('/workshops', { name: word() }),
    documents: fleet.licence,
    vehicles: () => car,
    'maintenance-plans': () => fleet.plan({ name: word() }),
    'odometer-readings': () => d1.post(`/vehicles/${car.id}/odometer-readings`, { km: 45_001 }),
    expenses: fleet.expense,
    fines: fleet.fine,
    incidents: fleet.incident,
    threads: () => d1,
    'support-tickets': () => d1.post('/support-tickets', { subject: 'Help', text: 'Please' }),
    policies: fleet.policy,
    notifications: async () => (await fleet.fine(), (await d1.get('/notifications')).items[0]),
    'deletion-requests': () => d1.post('/deletion-requests'),
  };
  const id = async (record) => ({ id: (await record).id });

  /** What a call needs beyond that. */
  const more = {
    'POST /service-requests': () => ({
      vehicleId: car.id,
      type: 'repair',
      description: 'Rattles',
      odometerKm: 45_000,
      preferredDate: '2027-06-03',
    }),
    'POST /service-requests/:id/photos': async (upload) => ({ path: await upload() }),
    'POST /service-requests/:id/comments': () => ({ text: 'Hello' }),
    'POST /service-requests/:id/confirm': () => id(visit()),
    'POST /service-requests/:id/ask-to-move': async () => ({ ...(await id(visit())), date: '2027-06-09' }),
    'POST /service-requests/:id/cancel': () => ({ reason: 'Why not' }),
    'GET /service-requests/:id/slot-check': () => ({ slotAt: '2027-06-03T09:00' }),
    'POST /service-requests/:id/schedule': () => ({ slotAt: '2027-06-04T09:00', overbook: true }),
    'POST /service-requests/:id/start': () => id(visit()),
    'POST /service-requests/:id/progress': () => id(after(visit(), 'start')),
    'POST /service-requests/:id/complete': async () => ({ ...(await id(visit())), costMinor: 1 }),
    'POST /service-requests/:id/correct-cost': async () => ({
      ...(await id(after(visit(), 'complete', { costMinor: 1 }))),
      costMinor: 2,
      reason: 'Invoice',
    }),
    'POST /workshops': () => ({ name: word() }),
    'POST /documents/import': () => ({ csv: 'type,number,issuedOn,expiresOn' }),
    'POST /documents/renew': async () => ({ ...term, documentIds: [(await fleet.document()).id] }),
    'POST /documents': () => ({ ...term, ownerType: 'driver', ownerId: d1.id, type: 'license' }),
    'POST /documents/:id/renew': () => term,
    'PATCH /notifications/:id': () => ({ read: true }),
    'GET /calendar/:token': async () => ({ token: (await d1.post('/calendar-feed')).url.split('/').pop() }),
    'POST /vehicles/import': () => ({ csv: 'plate,make,model,year,km' }),
    'POST /vehicles': () => ({ plate: word(), make: 'VW', model: 'Golf', year: 2020, odometerKm: 1 }),
    'DELETE /vehicles/:id': () => id(addCar(manager, word(), { driverIds: [d1.id] })),
    'POST /maintenance-plans': () => ({ vehicleId: car.id, name: word(), everyKm: 9000 }),
    'POST /maintenance-plans/apply': () => ({ vehicleIds: [car.id], name: word(), everyKm: 9000 }),
    'POST /vehicles/:id/odometer-readings': () => ({ km: 45_001 }),
    'PATCH /odometer-readings/:id': () => ({ km: 45_002 }),
    'POST /expenses': () => ({ vehicleId: car.id, date: '2027-06-01', category: 'service', amountMinor: 1 }),
    'POST /fines/import': () => ({ csv: 'ref,plate,violation,issued,amount,due' }),
    'POST /fines': () => ({
      vehicleId: car.id,
      externalRef: word(),
      violation: 'Parking',
      issuedAt: '2027-05-01T10:00',
      amountMinor: 1,
      dueDate: '2027-07-01',
    }),
    'POST /fines/:id/mark-paid': async (upload) => ({ receiptPath: await upload() }),
    'POST /fines/:id/dispute': () => ({ reason: 'Not me' }),
    'POST /fines/:id/confirm': async () => id(after(fleet.fine(), 'mark-paid', { receiptPath: await d1.upload() }, d1)),
    'POST /fines/:id/correct-payment': async () => ({
      ...(await id(after(fleet.fine(), 'mark-paid', { receiptPath: await d1.upload() }, d1))),
      paidOn: '2027-05-30',
      reason: 'Wrong day',
    }),
    'POST /fines/:id/reopen': () => id(after(fleet.fine(), 'dispute', { reason: 'Not me' })),
    'POST /incidents': () => ({ vehicleId: car.id, kind: 'technical', description: 'Flat tyre' }),
    'POST /incidents/:id/photos': async (upload) => ({ path: await upload() }),
    'POST /threads/:id/messages': () => ({ text: 'Hello' }),
    'DELETE /threads/:id/messages/:messageId': async () => ({
      messageId: (await d1.post(`/threads/${d1.id}/messages`, { text: 'Oops' })).id,
    }),
    'POST /support-tickets': () => ({ subject: 'Help', text: 'Please' }),
    'PATCH /support-tickets/:id': () => ({ text: 'Please do' }),
    'POST /support-tickets/:id/messages': () => ({ text: 'Hello' }),
    'GET /policies/:id': () => id(published()),
    'POST /policies/:id/ack': () => id(published()),
    'POST /policies/:id/archive': () => id(published()),
    'POST /policies': () => ({ kind: 'rule', title: 'Rule', bodyMd: 'Text', requiresAck: true }),
    'GET /members/:userId': spareDriver,
    'POST /members': () => ({ email: newEmail(), role: 'driver' }),
    'PATCH /members/:userId': async () => ({ ...(await spareDriver()), role: 'support' }),
    'DELETE /members/:userId': spareDriver,
    'POST /members/:userId/reset-code': spareDriver,
    'POST /deletion-requests/:id/complete': async () =>
      id((await join(admin, 'driver', 'Leaver')).post('/deletion-requests')),
    'POST /companies': async () => ({
      name: 'Co',
      currency: 'EUR',
      timeZone: 'UTC',
      displayName: 'A',
      email: newEmail(),
      password: PASSWORD,
      setupCode: await server.setupCode(),
    }),
    'POST /auth/login': async () => ({ email: (await session()).user.email, password: PASSWORD }),
    'POST /auth/invite': async () => ({
      code: (await admin.post('/members', { email: newEmail(), role: 'driver' })).inviteCode,
      displayName: 'New',
      password: PASSWORD,
    }),
    'POST /auth/reset': async () => ({
      code: (await admin.post(`/members/${(await spareDriver()).userId}/reset-code`)).resetCode,
      password: PASSWORD,
    }),
    'POST /auth/refresh': async () => ({ refreshToken: (await session()).refreshToken }),
    'POST /auth/logout': async () => ({ refreshToken: (await session()).refreshToken }),
    'POST /me/password': () => ({ currentPassword: PASSWORD, password: PASSWORD }),
    'GET /media/:name': async () => ({
      name: (await fleet.licence(d1, { scanPath: await d1.upload() })).scanPath.split('/').pop(),
    }),
  };

  async function argsFor({ method, path }, caller) {
    const upload = () => caller.upload().catch(() => d1.upload());
    const args = (await more[`${method} ${path}`]?.(upload)) ?? {};
    return path.includes(':id') && !args.id ? { ...args, ...(await id(records[path.split('/')[1]]())) } : args;
  }

  async function call(caller, endpoint, args, moreHeaders = {}) {
    const { url, body, headers } = httpCall(endpoint, args);
    const form = endpoint.consumes === 'multipart/form-data' ? new FormData() : undefined;
    form?.append('file', new Blob([await photo().toBuffer()]));
    const response = await caller.fetch(endpoint.method, url, form ?? body, { ...headers, ...moreHeaders });
    const endless = response.headers.get('Content-Type') === 'text/event-stream';
    return { status: response.status, text: endless ? ((await response.body.cancel()) ?? '') : await response.text() };
  }

  return { ...fleet, argsFor, call };
}
