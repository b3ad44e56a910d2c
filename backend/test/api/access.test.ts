import { beforeAll, expect, test } from 'vitest';
import { ROUTES } from '../../src/routes';
import { Client } from '../support/client';
import { newEverything } from '../support/everything';
import { join, newCompany } from '../support/fleet';
import { useServer } from '../support/server';

/**
 * Who succeeds when the call is about a record of the driver's. "other" is the admin of another company, who succeeds
 * only where the call names no record, and so is about their own company.
 */
const TABLE = {
  'admin manager driver codriver support other removed nobody': `
    GET /health, GET /calendar/:token, POST /companies, POST /auth/login, POST /auth/invite, POST /auth/reset,
    POST /auth/refresh, POST /auth/logout`,
  'admin manager driver codriver support other': `
    GET /me, PATCH /me, POST /me/password, GET /company, GET /events, GET /notifications, POST /notifications/read,
    GET /support-tickets, POST /support-tickets, GET /deletion-requests, POST /deletion-requests`,
  'admin manager driver codriver other': `
    GET /home, GET /service-requests, GET /workshops, GET /documents, GET /documents/overview, GET /glovebox,
    GET /reminders, GET /calendar-feed, POST /calendar-feed, DELETE /calendar-feed, GET /vehicles,
    GET /maintenance-plans, GET /expenses, GET /expenses/export, GET /fines, GET /incidents, GET /threads,
    GET /policies, POST /media`,
  'admin manager driver codriver': `
    POST /service-requests, GET /service-requests/:id, POST /service-requests/:id/comments, GET /workshops/:id,
    GET /vehicles/:id, GET /maintenance-plans/:id, GET /vehicles/:id/odometer-readings, GET /odometer-readings/:id,
    POST /vehicles/:id/odometer-readings, GET /expenses/:id, POST /incidents, GET /policies/:id, POST /policies/:id/ack`,
  'admin manager driver': `
    PATCH /service-requests/:id, POST /service-requests/:id/photos, POST /service-requests/:id/cancel,
    GET /documents/:id, POST /documents, PATCH /documents/:id, DELETE /documents/:id, POST /documents/:id/renew,
    GET /fines/:id, POST /fines/:id/mark-paid, POST /fines/:id/dispute, GET /incidents/:id, POST /incidents/:id/photos,
    POST /incidents/:id/correct,
    GET /threads/:id, GET /threads/:id/messages, POST /threads/:id/messages, POST /threads/:id/read,
    POST /fines/:id/correct-payment, GET /threads/:id/events, PATCH /odometer-readings/:id, GET /media/:name`,
  'admin manager other': `
    PATCH /company/required-documents, POST /jobs/reminders,
    GET /agenda, POST /workshops, GET /documents/export, POST /documents/import, GET /vehicles/export,
    POST /vehicles/import, POST /vehicles, GET /odometer-readings/held, POST /fines/import, POST /policies,
    GET /members, POST /members`,
  'admin manager': `
    GET /service-requests/:id/free-slots, GET /service-requests/:id/slot-check, POST /service-requests/:id/schedule,
    POST /service-requests/:id/start, POST /service-requests/:id/progress, POST /service-requests/:id/complete,
    POST /service-requests/:id/correct-cost, PATCH /workshops/:id, DELETE /workshops/:id, POST /documents/renew,
    PATCH /vehicles/:id, DELETE /vehicles/:id, POST /maintenance-plans, POST /maintenance-plans/apply,
    GET /vehicles/:id/use, PATCH /maintenance-plans/:id, DELETE /maintenance-plans/:id, POST /odometer-readings/:id/accept,
    POST /odometer-readings/:id/void, POST /expenses, PATCH /expenses/:id, DELETE /expenses/:id, POST /fines,
    PATCH /fines/:id, DELETE /fines/:id, POST /fines/:id/confirm, POST /fines/:id/reopen, PATCH /incidents/:id,
    GET /policies/:id/acks, PATCH /policies/:id, DELETE /policies/:id, POST /policies/:id/publish,
    POST /policies/:id/archive, GET /members/:userId, DELETE /members/:userId, POST /members/:userId/reset-code`,
  'admin driver support':
    'GET /support-tickets/:id, POST /support-tickets/:id/messages, POST /support-tickets/:id/close',
  'admin driver': 'GET /deletion-requests/:id',
  'admin other': 'PATCH /company',
  admin: 'PATCH /members/:userId, GET /deletion-requests/:id/mentions, POST /deletion-requests/:id/complete',
  'driver codriver': 'POST /service-requests/:id/confirm, POST /service-requests/:id/ask-to-move',
  driver: `
    DELETE /service-requests/:id, DELETE /threads/:id/messages/:messageId, GET /notifications/:id,
    PATCH /notifications/:id, PATCH /support-tickets/:id`,
};
const ALLOWED = new Map(
  Object.entries(TABLE).flatMap(([who, names]) => names.split(',').map((name) => [name.trim(), who.split(' ')])),
);
const ENDPOINTS = ROUTES.map(({ endpoint }) => [`${endpoint.method} ${endpoint.path}`, endpoint]);
const REFUSAL = { other: 404, removed: 401, nobody: 401 };

const server = useServer();
let world;
let callers;

beforeAll(async () => {
  world = await newEverything(server);
  const { admin, manager, d1, d2 } = world;
  const removed = await join(admin, 'admin');
  await admin.delete(`/members/${removed.id}`);
  callers = {
    admin,
    manager,
    driver: d1,
    codriver: d2,
    support: await join(admin, 'support'),
    other: await newCompany(server),
    removed,
    nobody: new Client(server),
  };

  const secret = 'for-the-driver-alone';
  await Promise.all([
    world.fine({ violation: secret }),
    world.incident({ description: secret }),
    world.licence(d1, { number: secret }),
    world.request(),
    world.plan(),
    world.expense(),
    world.document(),
  ]);
  await d1.post(`/threads/${d1.id}/messages`, { text: secret });
  await d1.post('/support-tickets', { subject: secret, text: secret });
});

test('the table has a row for every endpoint, and for nothing else', () => {
  expect([...ALLOWED.keys()].sort()).toEqual(ENDPOINTS.map(([name]) => name).sort());
});

test.each(ENDPOINTS)('%s', async (name, endpoint) => {
  const [outcomes, expected] = [{}, {}];
  for (const [who, caller] of Object.entries(callers)) {
    const { status, text } = await world.call(caller, endpoint, await world.argsFor(endpoint, caller));
    outcomes[who] = status < 300 ? 'allowed' : status;
    expected[who] = ALLOWED.get(name).includes(who) ? 'allowed' : (REFUSAL[who] ?? 403);
    if (who === 'codriver' || who === 'other') expect(text).not.toContain('for-the-driver-alone');
    if ((who === 'support' || who === 'other') && name !== 'GET /calendar/:token')
      expect(text).not.toContain('AB 123 C');
  }
  expect(outcomes).toEqual(expected);
});
