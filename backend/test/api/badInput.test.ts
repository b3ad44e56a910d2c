import { paramsOf } from '@corporate-car/domain/endpoint';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ROUTES } from '../../src/routes';
import { Client, refused } from '../support/client';
import { newEverything } from '../support/everything';
import { newCompany, newFleet } from '../support/fleet';
import { ownServer, useServer } from '../support/server';

const server = useServer();

const UNKNOWN_ID = '00000000-0000-0000-0000-000000000000';
const AWKWARD = [
  ...[null, true, {}, [], [null], [UNKNOWN_ID, UNKNOWN_ID], UNKNOWN_ID, `/media/${UNKNOWN_ID}.jpg`],
  ...[0, -1, 1.5, 240, 1_000_000, 9_999_999, 2_000_000_000, 2 ** 31, 1e308],
  ...[
    '',
    ' ',
    'text\0text',
    "'; -- \\ %_ 😀",
    'İ'.repeat(100),
    'x'.repeat(2001),
    '#999999999',
    'W10',
    'WyJ4IiwieCJd',
    'WyJcdTAwMDAiXQ',
  ],
  ...['2027-02-30', '0000-01-01', '1900-01-01', '2199-12-31', '1900-01-01T00:00', '2199-12-31T23:59:59.999999-23:59'],
];

test.each(
  ROUTES.map((route, index) => [`${route.endpoint.method} ${route.endpoint.path}`, route, index]).filter(
    ([, { endpoint }]) => endpoint.body || endpoint.query || endpoint.path.includes(':'),
  ),
)('%s answers any value of any field without a fault', async (_name, { endpoint, guessable }, seed) => {
  // Failed guesses are throttled by address, which would hide the answers.
  const world = await newEverything(guessable ? await ownServer() : server);
  const caller =
    /confirm$|ask-to-move/.test(endpoint.path) && endpoint.path.includes('service') ? world.d1 : world.admin;
  const inAddress = { ...paramsOf(endpoint).shape, ...endpoint.query?.shape };
  let args;
  for (const [field, schema] of Object.entries({ ...inAddress, ...endpoint.body?.shape })) {
    const candidates = [
      ...AWKWARD,
      ...fc.sample(fc.json(), { seed, numRuns: 5 }).map((text) => (field in inAddress ? text : JSON.parse(text))),
      ...(field in inAddress ? [] : ['half \ud800']),
    ];
    // Every value that gets past the declaration, since those reach the database, and a sample of the rest.
    const passes = (value) => schema.safeParse(field in inAddress ? String(value) : value).success;
    const rejected = fc.sample(fc.constantFrom(...candidates.filter((value) => !passes(value))), { seed, numRuns: 3 });
    for (const value of [...candidates.filter(passes), ...rejected]) {
      args ??= await world.argsFor(endpoint, caller);
      const { status, text } = await world.call(caller, endpoint, { ...args, [field]: value });
      expect(status, `${field} = ${JSON.stringify(value)}`).toBeLessThan(500);
      if (status === 400) expect(JSON.parse(text).fields).toBeDefined();
      if (!passes(value) && !(field in inAddress)) expect(JSON.parse(text).fields).toHaveProperty(field);
      if (status < 300 && endpoint.method !== 'GET') args = undefined;
    }
  }
});

test.each([
  ['{"plate":', 'application/json', 400],
  ['[]', 'application/json', 400],
  [`{"plate":${'['.repeat(200_000)}${']'.repeat(200_000)}}`, 'application/json', 400],
  [`{"plate":"${'x'.repeat(1024 * 1024)}"}`, 'application/json', 413],
  ['{}', 'application/json; charset=latin1', 415],
  ['plate=AB', 'application/x-www-form-urlencoded', 415],
])('a body that cannot be used is refused in the usual form (%#)', async (body, type, status) => {
  const answer = await (await newCompany(server)).send('POST', '/vehicles', body, { 'Content-Type': type });
  expect(answer).toMatchObject({ status, body: { code: expect.any(String), message: expect.any(String) } });
});

test('so is a broken address or upload, and an edit that would do nothing', async () => {
  const { admin, request } = await newFleet(server);
  await refused(admin.get('/vehicles/%E0%A4%A'), 400, 'path');
  await refused(admin.get('/vehicles/7'), 400, 'id');
  await refused(admin.get('/vehicles?limit=201'), 400, 'limit');
  await refused(admin.get('/nothing'), 404);
  await refused(admin.patch((await request()).path, { status: 'done' }), 400, 'status');
  await refused(admin.post('/media', new FormData()), 400, 'file');
  expect(
    (await admin.send('POST', '/media', '--x\r\nbroken', { 'Content-Type': 'multipart/form-data; boundary=x' })).status,
  ).toBe(400);
});

test('a member has at most 50 streams', async () => {
  const admin = await newCompany(server);
  const streams = [];
  for (let count = 0; count < 51; count += 1) streams.push(await admin.listen());
  expect(streams.slice(-2).map((stream) => stream.status)).toEqual([200, 429]);
  streams[0].close();
  await expect.poll(async () => (await admin.listen()).status).toBe(200);
});

test('the request rate is limited for each member alone', async () => {
  const { d1, d2 } = await newFleet(await ownServer({ RATE_LIMIT: '20' }));
  const statuses = await Promise.all(Array.from({ length: 22 }, () => d1.status('GET', '/me')));
  expect([statuses.filter((status) => status === 429).length, await d2.status('GET', '/me')]).toEqual([2, 200]);
});

test('the log holds no tokens, codes, feed addresses or user text', async () => {
  const { manager, d1, request } = await newFleet(server);
  server.log.length = 0;
  await fetch((await d1.post('/calendar-feed')).url);
  await fetch(`${server.url}/?setupCode=SECRET`);
  await request({ description: 'SECRET' });
  await manager.get('/vehicles?q=SECRET');
  await manager.status('GET', '/SECRET');
  await expect
    .poll(() => server.log.map((line) => line.split(' ')[2]))
    .toEqual(['/calendar-feed', '/calendar/:token', '/', '-', '/service-requests', '/vehicles', '-']);
  for (const line of server.log) expect(line).toMatch(/^\S+ [A-Z]+ \S+ \d{3} \d+ms$/);
});

test('the API describes every endpoint, on a page that loads nothing from elsewhere', async () => {
  const nobody = new Client(server);
  expect(Object.values((await nobody.get('/openapi.json')).paths).flatMap(Object.keys)).toHaveLength(ROUTES.length);
  expect((await nobody.get('/docs')).toString()).not.toContain('//');
  expect(await nobody.status('GET', '/docs/swagger-ui-bundle.js')).toBe(200);
});
