import { expect, SMALL, test } from './support/app';
import { inspect } from './support/inspect';

async function published({ admin }, bodyMd) {
  const { id } = await admin.api('/policies', { kind: 'rule', title: 'Fuel', bodyMd, requiresAck: true });
  await admin.api(`/policies/${id}/publish`, {});
  return { id, path: `/policies/${id}` };
}

test('a policy shows as typed, with its addresses linked and wrapped, until it is archived', async ({
  fleet,
  open,
}) => {
  const long = `https://example.com/${'fuelcardrules'.repeat(12)}?part=a%20b`;
  const { path } = await published(fleet, `(c) "Fuel" -- see www.example.com or ${long}\n\n- ${long}\n\n## ${long}`);
  const app = await open(fleet.d1, SMALL);
  await app.goTo(path);
  await app.sees(`(c) "Fuel" -- see www.example.com or ${long}`);
  await inspect(app, 'policy with addresses');
  await app.page.evaluate(() => (window.open = (address) => void (window.name += ` ${address}`)));
  for (const address of ['www.example.com', long])
    await app.screen.getByRole('link', { name: address }).first().click();
  expect(await app.page.evaluate(() => window.name)).toBe(` http://www.example.com/ ${long}`);

  await fleet.admin.api(`${path}/archive`, {});
  await app.sees('This policy has been archived');
  await app.lacks('Access denied');
  await inspect(app, 'archived policy');
});

test('new text asks before it deletes acknowledgements', async ({ fleet, open }) => {
  const { id, path } = await published(fleet, 'Diesel only.');
  await fleet.d1.api(`${path}/ack`, {});
  await fleet.admin.api(`${path}/archive`, {});
  const app = await open(fleet.manager);
  await app.goTo(`/policies/edit?id=${id}`);
  await app.save({ Text: 'Petrol only.' });
  await expect(app.page.getByRole('dialog')).toContainText('This deletes 1 acknowledgement');
  await app.answer('Cancel');
  expect(await fleet.admin.api(path)).toMatchObject({ bodyMd: 'Diesel only.', ackCount: 1 });
  await app.tap('Save');
  await app.answer('Change the text');
  await app.toast('Policy saved');
  expect(await fleet.admin.api(path)).toMatchObject({ bodyMd: 'Petrol only.', ackCount: 0 });
});
