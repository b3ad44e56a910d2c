import { DESK, expect, PHONE, photoFile, test } from './support/app';
import { day } from './support/fleet';
import { PASSWORD } from './support/member';

test('a problem reported with GPS is resolved with a note', async ({ fleet, open }) => {
  const [manager, driver] = [
    await open(fleet.manager),
    await open(fleet.d1, {
      ...PHONE,
      permissions: ['geolocation'],
      geolocation: { latitude: 52.52, longitude: 13.405 },
    }),
  ];
  for (const name of ['Incidents', 'Report a problem']) await driver.tap(name);
  await driver.sees('GPS: 52.52000');
  await driver.save({ Description: 'Engine light is on' }, 'Send report');
  for (const name of ['1 Open incidents', /Engine light/]) await manager.tap(name);
  await manager.sees('52.52000, 13.40500');
  await manager.choose('Resolved');
  await manager.tap('Set status');
  await manager.sees('Say how it was resolved');
  await manager.save({ Resolution: 'Sensor replaced' }, 'Set status');
  await driver.sees('Sensor replaced');
});

test('a ticket is answered and closed', async ({ fleet, server, open }) => {
  const { inviteCode } = await fleet.admin.api('/members', { email: `help.${fleet.d1.email}`, role: 'support' });
  const [agent, driver] = [
    await open(await server.member('/auth/invite', { code: inviteCode, displayName: 'Help Desk' })),
    await open(fleet.d1),
  ];
  for (const name of ['Support', 'Ask support']) await driver.tap(name);
  await driver.save({ Subject: 'New phone', Text: 'How do I sign in?' }, 'Send');
  await agent.tap(/New phone/);
  for (const Reply of ['With your e-mail.', 'And your password.']) {
    await agent.save({ Reply }, 'Send reply');
    await driver.sees(new RegExp(`Answered.*${Reply}`));
  }
  await driver.tap('Close ticket');
  await agent.sees('Closed');
});

test('a chat photo arrives, and its sender can delete it', async ({ fleet, open }) => {
  const [manager, driver] = [await open(fleet.manager, DESK), await open(fleet.d1)];
  await driver.menu('Chat');
  await manager.menu('Members');
  for (const name of [/Driver One/, 'Message', 'Add a photo']) await manager.tap(name);
  await manager.attach('Gallery', photoFile());
  await expect(manager.button('Remove Photo 1')).toBeVisible();
  await manager.tap('Send');
  await expect(driver.screen.getByAltText('Photo')).toHaveJSProperty('naturalWidth', 320);
  await manager.tap('Delete message');
  await manager.answer('Delete message');
  await driver.sees('No messages yet');
});

test('History totals the chosen period', async ({ fleet, open }) => {
  await fleet.admin.api('/expenses', {
    vehicleId: fleet.vehicleId,
    date: day(-400),
    category: 'parts',
    amountMinor: 1000,
  });
  const manager = await open(fleet.manager);
  await manager.tap('History');
  await manager.pick('Vehicle', 'AB 123 C');
  await manager.tap('Add expense');
  await manager.save({ 'Amount (EUR)': '19.99' });
  await expect(manager.screen.getByTestId('total')).toHaveText('€29.99');
  await manager.choose('This year');
  await expect(manager.screen.getByTestId('total')).toHaveText('€19.99');
});

test('a password is changed in Profile, and a forgotten one is reset by link', async ({ fleet, open }) => {
  const [manager, driver] = [await open(fleet.manager), await open(fleet.d1)];
  for (const name of ['Profile', 'Change password']) await driver.tap(name);
  await driver.save({ 'Current password': PASSWORD, 'New password': 'soon forgotten' });
  await driver.tap('Sign out');
  await manager.goTo(`/members/${fleet.d1.id}`);
  await manager.tap('Issue a reset code');
  const link = manager.page.getByRole('dialog').getByTestId('link');
  await expect(link).toBeInViewport();
  await driver.page.goto(await link.textContent());
  await driver.save({ 'New password': 'a third password' }, 'Set password');
  await driver.sees('AB 123 C');
  await expect(manager.page.getByRole('dialog')).toContainText('This code no longer works');
  await expect(link).toBeHidden();
});

test('a category that is switched off gives no banner, and still fills the list', async ({ fleet, open }) => {
  const driver = await open(fleet.d1);
  await driver.menu('Alerts');
  await driver.tap('Settings');
  await driver.field('Fines').click();
  await expect(driver.field('Fines')).not.toBeChecked();
  await driver.tap('Turn on');
  expect(await (await fetch(await driver.screen.getByTestId('link').textContent())).text()).toContain(
    'BEGIN:VCALENDAR',
  );
  await driver.tap('Back');
  await fleet.fine();
  await driver.tap(/New fine/);
  await driver.sees('Reference');
  expect(await driver.page.getByRole('status').count()).toBe(0);
});
