import { DESK, expect, SMALL, test } from './support/app';
import { day } from './support/fleet';

test('removing the manager whose phone is the duty number says so', async ({ fleet, open }) => {
  await fleet.admin.api('/company', { dutyNumber: '030 23125100' }, 'PATCH');
  const app = await open(fleet.admin, DESK);
  await app.moveTo(`/members/${fleet.manager.id}`);
  await app.tap('Remove member');
  await expect(app.page.getByRole('dialog')).toContainText('Their phone is the duty number');
});

test('an admin erases a removed member, after seeing and choosing what is struck', async ({ fleet, open }) => {
  const { admin, d1, vehicleId } = fleet;
  await d1.api('/me', { displayName: 'Max Roth' }, 'PATCH');
  const { id } = await fleet.request({ description: 'Roth heard the brakes squeal' });
  for (const note of ['Max load sticker', 'Paid back to Max Roth', 'Max bought oil'])
    await admin.api('/expenses', { vehicleId, date: day(0), category: 'other', amountMinor: 100, note });
  const app = await open(admin, DESK);
  await app.menu('Members');
  await app.tap(/^Max Roth/);
  await app.tap('Remove member');
  await expect(app.page.getByRole('dialog')).toContainText('unassigned from AB 123 C');
  await app.answer('Remove member');
  await app.sees('Removed');
  await app.tap(/^Max Roth/);
  await app.tap('Erase their data');
  await app.answer('Open request');

  await app.sees(/Struck for certain.*Roth heard the brakes squeal/);
  const box = (name) => app.screen.getByRole('checkbox', { name });
  await expect(box('Paid back')).toBeChecked();
  await expect(box('sticker')).not.toBeChecked();
  await box('bought oil').click();
  await app.tap('Erase now');
  await expect(app.page.getByRole('dialog')).toContainText('3 mentions struck, 1 kept');
  await app.answer('Erase for good');
  await app.toast('Data erased');
  expect((await admin.api('/expenses')).items.map(({ note }) => note).sort()).toEqual([
    'Deleted user bought oil',
    'Max load sticker',
    'Paid back to Deleted user',
  ]);
  expect((await admin.api(`/service-requests/${id}`)).description).toBe('Deleted user heard the brakes squeal');

  await app.menu('Members');
  await app.sees('Driver Two');
  await app.lacks(/Deleted user|Max Roth/);
});

test('mentions that nobody decided wait on the admin’s Home', async ({ fleet, open }) => {
  const { admin, d1, vehicleId } = fleet;
  await admin.api('/expenses', {
    vehicleId,
    date: day(0),
    category: 'other',
    amountMinor: 100,
    note: 'For Driver One',
  });
  await admin.api(`/deletion-requests/${(await d1.api('/deletion-requests', {})).id}/complete`, {});
  const app = await open(admin, SMALL);
  for (const name of [/mentions to review/, /^Deleted user/, 'Finish review']) await app.tap(name);
  await app.answer('Finish review');
  await app.sees('No matches');
  expect((await admin.api('/expenses')).items[0].note).toBe('For Deleted user');
});

test('a change of role to support says which cars are lost', async ({ fleet, open }) => {
  const app = await open(fleet.admin);
  await app.goTo(`/members/${fleet.d1.id}`);
  await app.sees('AB 123 C');
  await app.choose('Support');
  await expect(app.page.getByRole('dialog')).toContainText('unassigned from AB 123 C');
  await app.answer('Change role');
  await app.lacks('AB 123 C');
});

test('a forced sign-out gives its reason, also after a reload', async ({ fleet, open }) => {
  const app = await open(fleet.d1);
  await fleet.admin.api(`/members/${fleet.d1.id}`, undefined, 'DELETE');
  await app.sees('You were removed from the company');
  await app.page.reload();
  await app.sees('You were removed from the company');
  await app.signIn(fleet.d2);
  for (const name of ['Profile', 'Sign out']) await app.tap(name);
  await app.sees('Forgot your password?');
  await app.lacks('You were signed out');
});

test('an invite that is 15 days old reads Expired', async ({ fleet: { admin }, open }) => {
  await admin.api('/members', { email: `late.${admin.email}`, role: 'driver' });
  const app = await open(admin, DESK);
  await app.menu('Members');
  await app.tap(/^late\./);
  await app.sees('Pending');
  await app.page.clock.setFixedTime(Date.now() + 15 * 86_400_000);
  await app.page.reload();
  await app.sees('Expired');
  await app.lacks('Pending');
});
