import { DESK, PHONE } from '../support/app';
import { day } from '../support/fleet';
import { inspect } from '../support/inspect';
import { controlNetwork } from '../support/network';
import { expect, test, unique } from './harness';
import { loseAnswer, visit } from './trials';

const amountsOf = async ({ admin }, car) =>
  (await admin.api(`/expenses?vehicleId=${car.id}`)).items.map(({ amountMinor }) => amountMinor);

test('amounts and distances are read as a Dutch browser shows them, and errors go with their banner', async ({
  world,
  open,
}) => {
  const [app, car] = [await open(world.manager, { ...DESK, locale: 'nl-NL' }), await world.car()];
  await visit(app, `/expenses/edit?vehicleId=${car.id}&category=service`);
  await app.tap('Save');
  await app.sees(/Enter an amount, such as 125,50\..*Check the marked fields/);
  await app.fill({ 'Amount (EUR)': '1,250' });
  await app.lacks('Check the marked fields');
  await app.tap('Save');
  await app.sees('Use at most 2 decimals');
  await app.save({ 'Amount (EUR)': '1.250,50', 'Odometer (km, optional)': '45,100' });
  await expect.poll(() => amountsOf(world, car)).toEqual([125_050]);
  expect(await world.admin.api(`/vehicles/${car.id}`)).toMatchObject({ odometerKm: 45_100 });
});

test('a field that both changed keeps the typing and names the other value, even once the record is deleted', async ({
  world,
  open,
}) => {
  const [app, car] = [await open(world.manager, PHONE), await world.car()];
  const expense = { vehicleId: car.id, date: day(-1), category: 'fuel', amountMinor: 5000, note: 'Diesel' };
  const path = `/expenses/${(await world.admin.api('/expenses', expense)).id}`;
  await visit(app, path.replace(/\/(?=[^/]*$)/, '/edit?id='));
  await app.fill({ 'Note (optional)': 'Mine' });
  await world.admin.api(path, { amountMinor: 6050, note: 'Theirs' }, 'PATCH');
  await app.sees(/It was €50\.00\..*Changed meanwhile to “Theirs”.*Changed meanwhile: Amount, Note/);
  await expect(app.field('Amount (EUR)')).toHaveValue('60.50');
  await inspect(app, 'form-changed-meanwhile');

  await world.admin.api(path, undefined, 'DELETE');
  await app.tap('Save');
  await app.sees(/not found|no such|does not exist/i);
  await expect(app.field('Note (optional)')).toHaveValue('Mine');
});

test('leaving a form whose answer was lost does not claim that nothing is saved', async ({ world }) => {
  const [app, car] = [await world.windowOf('manager'), await world.car()];
  await visit(app, `/expenses/edit?vehicleId=${car.id}`);
  const line = await loseAnswer(app);
  await app.save({ 'Amount (EUR)': 500 });
  await app.sees('It may have arrived all the same');
  await line.mend();
  await app.tap('Back');
  await expect(app.page.getByRole('dialog')).toContainText('may have been saved');
  await app.answer('Discard');
  expect(await amountsOf(world, car)).toEqual([50_000]);
});

test('a double click on a button that asks first neither answers nor closes its question', async ({ world }) => {
  const app = await world.windowOf('manager');
  const { id } = await world.admin.api('/workshops', { name: unique() });
  await visit(app, `/workshops/edit?id=${id}`);
  await app.button('Delete workshop').dblclick({ delay: 80 });
  await app.answer('Cancel');
  expect(await world.admin.api(`/workshops/${id}`)).toMatchObject({ id });
});

test('a save that ends after its form was left says how it ended, and closes no other screen', async ({
  world,
  open,
}) => {
  const [app, car] = [await open(world.manager, DESK), await world.car()];
  const network = await controlNetwork(app);
  for (const [line, words] of [
    ['failing', 'The server is busy'],
    ['up', 'Saved'],
  ]) {
    await visit(app, `/expenses/edit?vehicleId=${car.id}`);
    await network('slow', (path) => path === '/expenses');
    await app.save({ 'Amount (EUR)': 50 });
    await app.tap('Back');
    await app.menu('Workshops');
    await network(line, (path) => path === '/expenses');
    await app.toast(words);
    await expect(app.button('Add workshop').first()).toBeVisible();
  }
  expect(await amountsOf(world, car)).toEqual([5000]);
});
