import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './app';

/** With SCREENSHOTS set, saves a picture in a window made tall enough for all that scrolls. */
export async function photograph({ page }, name) {
  if (!process.env.SCREENSHOTS) return;
  const size = page.viewportSize();
  const hidden = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('body:not(:has([role=dialog])) main div')]
        .filter(
          (box) => box.checkVisibility({ visibilityProperty: true }) && getComputedStyle(box).overflowY === 'auto',
        )
        .map((box) => box.scrollHeight - box.clientHeight),
    ),
  );
  await page.setViewportSize({ ...size, height: Math.min(size.height + hidden, 4000) });
  const file = name.replace(/[0-9a-f-]{34}/g, '').replace(/\W+/g, '_');
  await page.screenshot({ path: `${process.env.SCREENSHOTS}/${test.info().title.replace(/\W+/g, '-')}/${file}.png` });
  await page.setViewportSize(size);
}

/** No serious finding by axe, no value left unformatted, and nothing beyond the window's edge. */
export async function inspect(app, name) {
  const { page } = app;
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
  expect.soft(serious, name).toEqual([]);
  expect.soft(await page.locator('body').innerText(), name).not.toMatch(/undefined|NaN|\bnull\b/);

  const cutOff = await page.evaluate(() =>
    [...document.querySelectorAll('[dir=auto], input, button')]
      .filter(
        (element) =>
          element.checkVisibility({ visibilityProperty: true }) &&
          !element.closest('[role=radiogroup]') &&
          element.getBoundingClientRect().right > innerWidth + 1,
      )
      .map((element) => element.textContent),
  );
  expect.soft(cutOff, name).toEqual([]);
  await photograph(app, name);
}

/** Waits until the screen has all of its data. */
export async function loaded({ screen }, name) {
  await expect(screen, name).toBeVisible();
  const standIns = screen.getByRole('progressbar').or(screen.getByText(/Access denied|Not found|Try again/));
  await expect(standIns, name).toHaveCount(0);
}
