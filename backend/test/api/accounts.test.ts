import { describe, expect, test } from 'vitest';
import { Client, PASSWORD, refused } from '../support/client';
import { join, newCompany, newEmail, newFleet } from '../support/fleet';
import { useServer } from '../support/server';

const server = useServer();
const nobody = new Client(server);
const signIn = (email, password = PASSWORD) => nobody.post('/auth/login', { email, password });
const refresh = ({ refreshToken }) => nobody.post('/auth/refresh', { refreshToken });
const accept = (code) => nobody.post('/auth/invite', { code, displayName: 'New', password: PASSWORD });

describe('a company', () => {
  test('needs a setup code, which works once', async () => {
    await refused(newCompany(server, { setupCode: 'guess' }), 403, 'setupCode');
    const setupCode = await server.setupCode();
    await refused(newCompany(server, { setupCode, currency: 'ABC' }), 400, 'currency');
    expect((await newCompany(server, { setupCode })).session.user.role).toBe('admin');
    await refused(newCompany(server, { setupCode }), 403);
  });

  test.each([
    ['EUR', 2],
    ['JPY', 0],
    ['KWD', 3],
  ])('in %s has %i minor digits', async (currency, minorDigits) => {
    expect((await newCompany(server, { currency })).session.company).toMatchObject({ minorDigits });
  });

  test('can change its currency only until an amount exists', async () => {
    const { admin, expense } = await newFleet(server);
    expect(await admin.patch('/company', { currency: 'jpy' })).toMatchObject({ currency: 'JPY', minorDigits: 0 });
    await expense();
    await refused(admin.patch('/company', { currency: 'EUR' }), 409, 'currency');
    expect(await admin.patch('/company', { currency: 'JPY', name: 'Renamed' })).toMatchObject({ name: 'Renamed' });
  });
});

describe('signing in', () => {
  test('ignores the case and spaces of an address, and reads all of a long password', async () => {
    const password = `${'x'.repeat(80)}1`;
    const admin = await newCompany(server, { password });
    expect((await signIn(` ${admin.email.toUpperCase()} `, password)).user.id).toBe(admin.id);
    await refused(signIn(admin.email, `${'x'.repeat(80)}2`), 401);
  });

  test('throttles failures for one account, and never successes', async () => {
    const { d1, d2 } = await newFleet(server);
    for (let attempt = 0; attempt < 15; attempt += 1) await signIn(d1.email);
    for (let attempt = 0; attempt < 10; attempt += 1) await refused(signIn(d1.email, 'wrong'), 401);
    await refused(signIn(d1.email), 429);
    expect(await Promise.all(Array.from({ length: 30 }, () => signIn(d2.email)))).toHaveLength(30);
  });

  test('is no longer locked once the password is reset', async () => {
    const { manager, d1 } = await newFleet(server);
    for (let attempt = 0; attempt < 10; attempt += 1) await refused(signIn(d1.email, 'wrong'), 401);
    await refused(signIn(d1.email), 429);
    const { resetCode: code } = await manager.post(`/members/${d1.id}/reset-code`);
    await nobody.post('/auth/reset', { code, password: 'another password' });
    expect((await signIn(d1.email, 'another password')).user.id).toBe(d1.id);
  });

  test('says why it was ended', async () => {
    const { admin, manager, d1, d2 } = await newFleet(server);
    const reason = (session) => refresh(session).catch(({ message }) => message);
    const elsewhere = await refresh(await signIn(manager.email));
    await manager.post('/me/password', { currentPassword: PASSWORD, password: 'another password' });
    await admin.delete(`/members/${d1.id}`);
    await admin.post(`/deletion-requests/${(await d2.post('/deletion-requests')).id}/complete`);
    const latest = await refresh(await refresh(admin.session));
    for (const [session, words] of [
      [elsewhere, 'password was changed'],
      [d1.session, 'removed from the company'],
      [d2.session, 'erased'],
      [admin.session, 'two places'],
      [latest, 'two places'],
      [{ refreshToken: 'unknown' }, 'no longer valid'],
    ])
      expect(await reason(session)).toMatch(new RegExp(`^401 .*${words}`));
  });

  test('gives an access token that lasts 15 minutes and a refresh token that slides for 180 days', async () => {
    const admin = await newCompany(server);
    server.setTime('2027-06-01T08:14:59Z');
    expect((await admin.fetch('GET', '/me')).status).toBe(200);
    server.setTime('2027-06-01T08:15:00Z');
    expect((await admin.fetch('GET', '/me')).status).toBe(401);
    server.setTime('2027-11-20T08:00Z');
    const second = await refresh(admin.session);
    server.setTime('2028-05-01T08:00Z');
    const third = await refresh(second);
    server.setTime('2028-11-01T08:00Z');
    await refused(refresh(third), 401);
  });

  test('survives a lost refresh reply, but a replay ends the whole chain', async () => {
    const { session } = await newCompany(server);
    const [lost, kept] = [await refresh(session), await refresh(session)];
    const latest = await refresh(kept);
    await refused(refresh(lost), 401);
    await refused(refresh(latest), 401);
    await refused(new Client(server, latest).get('/me'), 401);
  });

  test('ends at sign-out, streams too', async () => {
    const admin = await newCompany(server);
    const stream = await admin.listen();
    await nobody.post('/auth/logout', { refreshToken: admin.session.refreshToken });
    await refused(admin.get('/me'), 401);
    await expect.poll(() => stream.ended).toBe(true);
  });
});

describe('a new password', () => {
  test('ends the other sign-ins', async () => {
    const admin = await newCompany(server);
    const other = await signIn(admin.email);
    await refused(
      admin.post('/me/password', { currentPassword: 'wrong', password: 'another password' }),
      400,
      'currentPassword',
    );
    await admin.post('/me/password', { currentPassword: PASSWORD, password: 'another password' });
    await refused(refresh(other), 401);
    expect((await admin.get('/me')).id).toBe((await signIn(admin.email, 'another password')).user.id);
  });

  test('is not confirmed when its key belongs to a try with another password', async () => {
    const admin = await newCompany(server);
    const change = (password) =>
      admin.send('POST', '/me/password', { currentPassword: PASSWORD, password }, { 'Idempotency-Key': 'once' });
    expect([(await change('the first try')).status, (await change('the first try')).status]).toEqual([204, 204]);
    expect((await change('the second try')).body.code).toBe('key_reused');
  });

  test('can be set with a reset code, once and within 24 hours', async () => {
    const { admin, manager, d1, d2 } = await newFleet(server);
    const reset = ({ resetCode }) =>
      nobody.post('/auth/reset', { code: resetCode.toLowerCase(), password: 'another password' });
    await refused(manager.post(`/members/${admin.id}/reset-code`), 403);
    const [first, second] = [
      await manager.post(`/members/${d1.id}/reset-code`),
      await manager.post(`/members/${d2.id}/reset-code`),
    ];
    expect((await reset(first)).user.id).toBe(d1.id);
    await refused(reset(first), 400, 'code');
    await refused(d1.get('/me'), 401);
    server.setTime('2027-06-02T08:00Z');
    await refused(reset(second), 400, 'code');
  });

  test('cannot be set with a manager’s code once its holder has become an admin', async () => {
    const { admin, manager, d1 } = await newFleet(server);
    const { resetCode } = await manager.post(`/members/${d1.id}/reset-code`);
    await admin.patch(`/members/${d1.id}`, { role: 'admin' });
    await refused(nobody.post('/auth/reset', { code: resetCode, password: 'another password' }), 400, 'code');
  });
});

describe('an invite', () => {
  test('works once, for 14 days, and a new one voids the old', async () => {
    const admin = await newCompany(server);
    const invitee = { email: newEmail(), role: 'driver' };
    const [old, fresh, late] = [
      await admin.post('/members', invitee),
      await admin.post('/members', invitee),
      await admin.post('/members', { ...invitee, email: newEmail() }),
    ];
    expect(fresh.inviteUrl).toBe(`${server.url}/app/sign-in?invite=${fresh.inviteCode}`);
    await refused(accept(old.inviteCode), 400, 'code');
    expect((await accept(fresh.inviteCode)).user.id).toBe(old.userId);
    await refused(accept(fresh.inviteCode), 400, 'code');
    server.setTime('2027-06-15T08:00Z');
    await refused(accept(late.inviteCode), 400, 'code');
  });

  test('never touches an existing account, in this company or another', async () => {
    const [{ admin, manager }, stranger] = [await newFleet(server), await newCompany(server)];
    for (const victim of [admin, stranger]) {
      await refused(manager.post('/members', { email: victim.email.toUpperCase(), role: 'driver' }), 409, 'email');
      expect((await signIn(victim.email)).user).toEqual(victim.session.user);
    }
  });

  test('brings back a removed member only for someone who may invite the role that they had', async () => {
    const { admin, manager } = await newFleet(server);
    const former = await join(admin, 'manager');
    await refused(manager.post('/members', { email: newEmail(), role: 'manager' }), 403);
    await refused(manager.delete(`/members/${former.id}`), 403);
    await admin.delete(`/members/${former.id}`);
    await refused(manager.post('/members', { email: former.email, role: 'driver' }), 403);
    const { inviteCode } = await admin.post('/members', { email: former.email, role: 'driver' });
    expect((await accept(inviteCode)).user).toMatchObject({ id: former.id, role: 'driver' });
  });
});

describe('removing a member', () => {
  test('ends access and streams, frees their car, and takes their licence out of the counters', async () => {
    const { manager, d1, d2, car, licence, request } = await newFleet(server);
    await Promise.all([licence(), request()]);
    const stream = await d1.listen();
    expect((await manager.get('/home')).counters.expiringDocuments).toBe(1);
    await manager.delete(`/members/${d1.id}`);
    await refused(d1.get('/me'), 401);
    await refused(signIn(d1.email), 401);
    await expect.poll(() => stream.ended).toBe(true);
    expect((await manager.get(`/vehicles/${car.id}`)).driverIds).toEqual([d2.id]);
    expect((await manager.get('/home')).counters).toMatchObject({ expiringDocuments: 0, newRequests: 1 });
  });

  test('is refused for the last admin, also when two remove each other at once', async () => {
    const admin = await newCompany(server);
    await refused(admin.delete(`/members/${admin.id}`), 409);
    await refused(admin.patch(`/members/${admin.id}`, { role: 'driver' }), 409);
    const other = await join(admin, 'admin');
    const statuses = await Promise.all([
      admin.status('DELETE', `/members/${other.id}`),
      other.status('DELETE', `/members/${admin.id}`),
    ]);
    expect(statuses.filter((status) => status === 204)).toHaveLength(1);
  });
});

test('a member shows until when their code works, and no longer once it is void or has run out', async () => {
  const { admin, d1 } = await newFleet(server);
  const until = async (userId) => (await admin.get(`/members/${userId}`)).codeExpiresAt;
  const [invite, reset] = [
    await admin.post('/members', { email: newEmail(), role: 'driver' }),
    await admin.post(`/members/${d1.id}/reset-code`),
  ];
  expect([await until(invite.userId), await until(d1.id)]).toEqual([invite.expiresAt, reset.expiresAt]);
  expect((await admin.patch(`/members/${d1.id}`, { role: 'manager' })).codeExpiresAt).toBeNull();
  server.setTime('2027-06-16T08:00Z');
  expect(await until(invite.userId)).toBeNull();
});

test('changes to a profile at the same moment all hold', async () => {
  const admin = await newCompany(server);
  const changes = [{ phone: '110' }, { notifPrefs: { fine: false } }, { notifPrefs: { chat: false } }];
  await Promise.all(changes.map((change) => admin.patch('/me', change)));
  expect(await admin.get('/me')).toMatchObject({ phone: '110', notifPrefs: { fine: false, chat: false } });
});
