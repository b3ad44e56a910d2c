import { DESK, expect, PHONE, test } from './support/app';
import { day } from './support/fleet';
import { loaded } from './support/inspect';
import { controlNetwork, savedOnDevice } from './support/network';

const rowsOf = (app) => app.screen.getByTestId('row').filter({ visible: true });
const startingWith = (app, text) => app.screen.getByRole('button', { name: new RegExp(`(^|\\s)${text}`) }).first();
const accident = ({ d1, vehicleId }) =>
  d1.api('/incidents', { vehicleId, kind: 'accident', description: 'Rear-ended', injuries: false });

async function visitOn(fleet, slotAt, description) {
  const { id } = await fleet.request({ description });
  return fleet.manager.api(`/service-requests/${id}/schedule`, { slotAt, workshop: 'Garage' });
}

test('every counter on a manager’s Home opens a list of that many', async ({ demo, open }) => {
  const app = await open(await demo.demoMember('admin'), { viewport: { width: 1280, height: 2400 } });
  const counters = app.screen.getByTestId(/^counter-/);
  await expect(counters.nth(8)).toBeVisible();
  for (const counter of await counters.all()) {
    const [name, text] = [await counter.getAttribute('data-testid'), await counter.innerText()];
    const count = Number(/\d+/.exec(text)[0]);
    await counter.click();
    await expect(counters, name).toHaveCount(0);
    await loaded(app, name);
    // The rows of Documents are vehicles and drivers, and what is counted are the marks in them.
    const mark = {
      expiredDocuments: /Expired/,
      missingDocuments: /Missing/,
      expiringDocuments: /Expiring/,
      gapsInCover: /No cover/,
    }[name.replace('counter-', '')];
    await expect(mark ? rowsOf(app).getByText(mark) : rowsOf(app), name).toHaveCount(count);
    await app.menu('Home');
  }
});

test('a driver’s Home opens the fines that it counts, and shows the plan behind three requested ones', async ({
  fleet,
  open,
}) => {
  const { admin, d1, d2, vehicleId } = fleet;
  for (const externalRef of ['A', 'B']) await fleet.fine({ externalRef });
  await fleet.fine({ externalRef: 'C', driverId: d2.id });
  await d1.api(`/fines/${(await fleet.fine({ externalRef: 'D' })).id}/dispute`, { reason: 'Not me' });
  const planIds = [];
  for (const [at, name] of ['Oil', 'Tyres', 'Belt', 'Coolant'].entries()) {
    const plan = { vehicleId, name, everyMonths: 1, lastDoneOn: day(at * 10 - 90), lastDoneKm: 45_000 };
    planIds.push((await admin.api('/maintenance-plans', plan)).id);
  }
  await fleet.request({ planIds: planIds.slice(0, 3) });

  const app = await open(d1);
  await app.sees(/Coolant.*Overdue/);
  for (const [card, count] of [
    ['2 unpaid fines', 2],
    ['1 disputed fine', 1],
  ]) {
    await startingWith(app, card).click();
    await expect(rowsOf(app)).toHaveCount(count);
    await app.tap('Back');
  }
});

test('unacknowledged accidents need attention, and their row lists only them', async ({ fleet, open }) => {
  const [seen] = [await accident(fleet), await accident(fleet), await accident(fleet)];
  await fleet.manager.api(`/incidents/${seen.id}`, { status: 'acknowledged' }, 'PATCH');
  const app = await open(fleet.manager, DESK);
  await app.sees(/Accidents to acknowledge\s*2/);
  await startingWith(app, 'Accidents to acknowledge').click();
  await expect(rowsOf(app)).toHaveCount(2);
});

for (const [look, options] of Object.entries({ phone: PHONE, desk: DESK })) {
  test(`a counter replaces a search that was left, and Open applies to a search: ${look}`, async ({ fleet, open }) => {
    await fleet.request();
    await fleet.d1.api(`/service-requests/${(await fleet.request()).id}/cancel`, {});
    await fleet.document();
    const app = await open(fleet.manager, options);

    for (const [tab, counter] of [
      ['Service', 'New requests'],
      ['Documents', 'Expiring documents'],
    ]) {
      const search = app.screen.getByRole('textbox', { name: /^Search/ });
      // Twice, since the second link is the same as the one before.
      await app.menu(tab);
      for (const text of ['zebra', 'yak']) {
        await search.fill(text);
        await app.sees('No matches');
        await app.menu('Home');
        await startingWith(app, counter).click();
        await expect(search).toHaveValue('');
        await expect(rowsOf(app)).toHaveCount(1);
      }
    }

    await app.menu('Service');
    await app.choose('All');
    await app.fill({ 'Search by number, plate or driver': 'AB 123' });
    await expect(app.page).toHaveURL(/q=AB/);
    await expect(rowsOf(app)).toHaveCount(2);
    await app.choose('Open');
    await expect(rowsOf(app)).toHaveCount(1);
    await app.page.reload();
    await expect(app.field('Search by number, plate or driver')).toHaveValue('AB 123');
  });
}

test('without a signal, Home shows the new day’s visits from the company’s midnight', async ({
  fleet,
  server,
  open,
}) => {
  await visitOn(fleet, `${day(1)}T09:00`, 'Winter tyres');
  const { slotAt: midnight } = await visitOn(fleet, `${day(2)}T00:00`, 'New wipers');
  const app = await open({ server }, { ...DESK, timezoneId: 'America/New_York' });
  await app.page.clock.install();
  await app.goTo('/');
  await app.signIn(fleet.manager);
  await app.sees('None booked');
  await savedOnDevice(app, ['/home']);

  const setNetwork = await controlNetwork(app);
  await setNetwork('offline');
  await app.page.clock.setSystemTime(Date.parse(midnight) - 90_000);
  await app.page.reload();
  await app.sees(/There may be more.*Winter tyres/);
  await app.lacks('New wipers');

  await app.page.clock.fastForward(100_000);
  await app.sees('New wipers');
  await app.lacks('Winter tyres');
});

test('a fine that stays open over midnight is fetched again, and loses its discount', async ({
  fleet,
  server,
  open,
}) => {
  const { slotAt: midnight } = await visitOn(fleet, `${day(1)}T00:00`, 'New wipers');
  const { id } = await fleet.fine({ discountedMinor: 2500, discountUntil: day(0) });
  const app = await open({ server });
  await app.page.clock.install({ time: Date.parse(midnight) - 30_000 });
  // With no event stream, only the turn of the day can make the app ask again.
  await (
    await controlNetwork(app)
  )('slow', (path) => path.startsWith('/events'));
  await app.goTo(`/fines/${id}`);
  await app.signIn(fleet.d1);
  await app.sees(/€25.00.*then €50.00/);

  const fetched = app.page.waitForRequest(`${server.url}/fines/${id}`);
  await app.page.clock.fastForward(31_000);
  await fetched;
  await app.sees(/€50.00.*Discount ended/);
});

test('the Alerts badge counts rows, and a group is marked read by itself', async ({ fleet, open }) => {
  for (const title of ['Permit', 'Toll pass', 'Fuel card', 'Lease']) await fleet.document({ type: 'other', title });
  await fleet.admin.api('/jobs/reminders', {});
  await fleet.request();
  const app = await open(fleet.manager);
  const badge = (name) =>
    expect(app.page.getByRole('navigation').getByRole('button', { name, exact: true })).toBeVisible();
  await badge('Alerts, 2');
  await app.menu('Alerts');
  await startingWith(app, '.*and more').click();
  await app.tap('Mark these read');
  await badge('Alerts, 1');
  await app.tap('All notifications');
  await app.tap('Mark all read');
  await badge('Alerts');
});

test('notification switches hold when toggled faster than the server answers, and go back when it fails', async ({
  fleet,
  open,
}) => {
  const app = await open(fleet.d1);
  await app.goTo('/notifications/settings');
  const toggle = (name) => app.screen.getByRole('switch', { name, exact: true });
  await toggle('Fines').waitFor();
  const setNetwork = await controlNetwork(app);
  await setNetwork('slow', (path) => path === '/me');
  for (const name of ['Fines', 'Policies', 'Documents', 'Policies']) await toggle(name).click();
  await expect(toggle('Fines')).not.toBeChecked();
  await setNetwork('up');
  await expect
    .poll(async () => (await fleet.d1.api('/me')).notifPrefs)
    .toEqual({ fine: false, document: false, policy: true });
  for (const [name, checked] of Object.entries({ Fines: false, Documents: false, Policies: true }))
    await expect(toggle(name)).toBeChecked({ checked });

  await setNetwork('failing', (path) => path === '/me');
  await toggle('Incidents').click();
  await app.toast(/busy/);
  await expect(toggle('Incidents')).toBeChecked();
});
