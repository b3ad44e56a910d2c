import { DESK, expect, test } from './support/app';
import { photograph } from './support/inspect';

/** What has the focus, and whether an outline on it or a ring on its field shows that. */
const focusIn = ({ page }) =>
  page.evaluate(() => {
    const element = document.activeElement;
    return {
      name: element.matches('button, input, [role]') ? (element.ariaLabel ?? element.textContent) : '',
      onPage: element !== document.body,
      hidden: Boolean(element.closest('[aria-hidden=true]')),
      inDialog: Boolean(element.closest('[role=dialog]')),
      shown:
        getComputedStyle(element).outlineStyle !== 'none' ||
        getComputedStyle(element.parentElement).boxShadow.endsWith('0px 0px 0px 2px'),
    };
  });

async function press(app, name, key = 'Enter') {
  for (let tabs = 0; !name.test((await focusIn(app)).name); tabs += 1) {
    expect(tabs, String(name)).toBeLessThan(150);
    await app.page.keyboard.press('Tab');
  }
  await photograph(app, name.source);
  await app.page.keyboard.press(key);
}

async function nextStops(app, count) {
  const stops = [];
  while (stops.length < count) {
    await app.page.keyboard.press('Tab');
    stops.push(await focusIn(app));
  }
  return stops.filter((stop) => stop.onPage);
}

test('a visit is booked by keyboard alone', async ({ fleet, open }) => {
  const { id } = await fleet.request();
  const app = await open(fleet.manager, DESK);
  for (const [name, key] of [[/Service/], [/#1 Brakes/], [/^Book visit/], [/^09:00/, 'Space'], [/^Book visit/]])
    await press(app, name, key);
  await expect.poll(async () => (await fleet.manager.api(`/service-requests/${id}`)).status).toBe('scheduled');
});

test('a screen takes the focus as it opens, each stop shows it, and the screens behind have none', async ({
  fleet,
  open,
}) => {
  await fleet.request();
  const app = await open(fleet.manager, DESK);
  for (const [name, text, first] of [
    [/Documents/, 'None on file', 'Import'],
    [/Service/, 'Brakes squeal', 'Agenda'],
    [/#1 Brakes/, 'Timeline', 'Back'],
    [/^Book visit/, '09:00', 'Back'],
  ]) {
    await press(app, name);
    await app.sees(text);
    const stops = await nextStops(app, 70);
    expect.soft(stops[0].name, text).toBe(first);
    expect
      .soft(
        stops.filter((stop) => stop.hidden || !stop.shown),
        text,
      )
      .toEqual([]);
  }
});

test('going back returns the focus to the row that was opened', async ({ fleet, open }) => {
  const app = await open(fleet.manager, DESK);
  for (const name of [/Members/, /^Driver One/]) await press(app, name);
  await app.sees('Issue a reset code');
  await press(app, /^Back/);
  await expect(app.button(/^Driver One/)).toBeFocused();
});

test('a sheet and a dialog take the focus, keep it, close on Escape and give it back', async ({ fleet, open }) => {
  const app = await open(fleet.manager, DESK);
  const dialog = app.page.getByRole('dialog');
  for (const [path, opener] of [
    [`/vehicles/${fleet.vehicleId}`, /^Delete vehicle/],
    ['/fines/edit', /^Vehicle: /],
  ]) {
    await app.goTo(path);
    await expect(app.button(opener)).toBeVisible();
    await press(app, opener);
    await expect.poll(() => focusIn(app)).toMatchObject({ inDialog: true });
    expect.soft((await nextStops(app, 8)).filter((stop) => !stop.inDialog || !stop.shown)).toEqual([]);
    await app.page.keyboard.press('Escape');
    await expect(dialog).toBeHidden();
    await expect(app.button(opener)).toBeFocused();
  }
  await app.page.keyboard.press('Enter');
  await press(app, /AB 123 C/, 'Space');
  await expect(app.button('Vehicle: AB 123 C')).toBeFocused();
  await expect(dialog).toBeHidden();
});
