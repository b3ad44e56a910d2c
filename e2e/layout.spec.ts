import { expect, SMALL, test } from './support/app';
import { loaded, photograph } from './support/inspect';

const TABLES = [
  ...['/service-requests?show=all', '/fines', '/documents', '/incidents', '/maintenance-plans', '/expenses'],
  ...['/threads', '/vehicles', '/members', '/workshops', '/policies', '/support-tickets'],
];

/** The words that are split over two lines or stick out of their box, and the dates that are cut short. */
const brokenText = (boxes) =>
  boxes
    .flatMap((box) => [...box.querySelectorAll('[dir=auto]')])
    .filter(
      (text) => text.checkVisibility({ visibilityProperty: true }) && text.firstChild?.nodeType === Node.TEXT_NODE,
    )
    .flatMap((text) => {
      const split = [...text.firstChild.data.matchAll(/[\p{L}\d€.,]+/gu)].filter(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(text.firstChild, index);
        range.setEnd(text.firstChild, index + word.length);
        return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
      });
      const cut =
        text.scrollWidth > text.clientWidth + 1 ||
        (text.scrollHeight > text.clientHeight + 2 && /20\d\d/.test(text.textContent));
      return split.length > 0 || cut ? [text.textContent] : [];
    });

for (const width of [920, 1100, 1280]) {
  test(`no table breaks a word or cuts a date at ${width} wide`, async ({ demo, open }) => {
    const admin = await demo.demoMember('admin');
    const [policy] = (await admin.api('/policies?status=published')).items;
    const app = await open(admin, { viewport: { width, height: 1400 } });
    for (const path of [...TABLES, `/policies/${policy.id}/acks`]) {
      await app.moveTo(path);
      await loaded(app, path);
      expect.soft(await app.screen.getByTestId(/^(row|table-head)$/).evaluateAll(brokenText), path).toEqual([]);
      // Only the documents have too many columns for a narrow window, where they are cards.
      if (path !== '/documents' || width === 1280)
        await expect.soft(app.screen.getByTestId('table-head'), path).toBeVisible({ timeout: 2000 });
      await photograph(app, path);
    }
  });
}

test('at any text size, a tab has its whole name or only its icon', async ({ fleet, open }) => {
  for (const fontSize of [16, 18, 19, 21, 30]) {
    const app = await open(fleet.d1, { ...SMALL, fontSize });
    const tabs = app.page.getByRole('navigation');
    await expect(tabs.getByRole('button')).toHaveCount(5);
    expect(await tabs.evaluateAll(brokenText), `${fontSize}`).toEqual([]);
    expect(await tabs.evaluate((bar) => bar.scrollWidth), `${fontSize}`).toBe(SMALL.viewport.width);
    if (fontSize <= 18) await expect(tabs).toContainText('Documents');
    await photograph(app, `${fontSize}`);
  }
});

test('a form that a role may not use does not open by its address', async ({ fleet, open }) => {
  const [request, fine, document] = [await fleet.request(), await fleet.fine(), await fleet.document()];
  const forms = ['vehicles', 'workshops', 'maintenance-plans', 'expenses', 'fines', 'policies'].map(
    (name) => `/${name}/edit`,
  );
  const steps = ['book', 'progress', 'complete', 'correct-cost'].map(
    (step) => `/service-requests/${request.id}/${step}`,
  );
  const support = await fleet.join('support', 'Agent');
  const barred = [
    [
      fleet.d1,
      [
        ...forms,
        ...steps,
        `/fines/${fine.id}/reopen`,
        `/documents/${document.id}/edit`,
        `/documents/${document.id}/renew`,
        '/documents/renew',
        '/import/fines',
        '/members/invite',
        '/company',
      ],
    ],
    [fleet.manager, ['/deletion-requests']],
    [support, ['/service-requests/new', '/incidents/new', '/documents/new', '/threads']],
  ];
  for (const [member, paths] of barred) {
    const app = await open(member);
    for (const path of paths) {
      await app.moveTo(path);
      await expect.soft(app.screen, path).toContainText('Access denied', { timeout: 3000 });
      await expect.soft(app.screen.getByRole('textbox'), path).toHaveCount(0, { timeout: 1000 });
    }
    await app.tap('Go to Home');
    await app.lacks('Access denied');
  }
});
