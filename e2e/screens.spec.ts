import { readFileSync } from 'node:fs';
import AxeBuilder from '@axe-core/playwright';
import { DESK, expect, PHONE, test } from './support/app';

const SMALL = { viewport: { width: 360, height: 740 } };
const DARK = { colorScheme: 'dark' };

async function pathsFor({ api, role }) {
  const first = async (list) => (await api(list)).items[0];
  const one = async (list, ...steps) => {
    const { id, userId } = await first(list);
    return ['', ...steps].map((step) => `${list.replace(/\?.*/, '')}/${id ?? userId}${step}`);
  };
  const everyone = ['/', '/notifications', '/notifications/settings', '/profile', ...(await one('/support-tickets'))];
  if (role === 'support') return everyone;
  const { id: vehicleId } = await first('/vehicles');
  const fleet = [
    ...everyone,
    '/service-requests',
    '/documents',
    '/threads',
    '/maintenance-plans',
    '/fines',
    '/incidents',
    '/expenses',
    '/policies',
    '/support-tickets',
  ];
  if (role === 'driver') {
    return [
      ...fleet,
      ...[
        '/glovebox',
        '/service-requests/new',
        '/incidents/new?kind=accident',
        '/documents/new',
        '/support-tickets/new',
        '/profile/password',
        '/outbox',
      ],
      ...(
        await Promise.all([
          one('/service-requests?status=scheduled', '/ask-to-move', '/cancel'),
          one('/vehicles', '/odometer'),
          one('/fines', '/mark-paid', '/dispute'),
          one('/policies'),
        ])
      ).flat(),
    ];
  }
  return [
    ...fleet,
    ...[
      '/agenda',
      '/vehicles',
      '/workshops',
      '/odometer-readings',
      '/members',
      '/members/invite',
      '/deletion-requests',
      '/company',
    ],
    ...['/documents/new', '/documents/renew', `/documents/of/vehicle/${vehicleId}`, '/import/documents'],
    ...['vehicles', 'workshops', 'maintenance-plans', 'expenses', 'fines', 'policies'].map((name) => `/${name}/edit`),
    ...(
      await Promise.all([
        one('/service-requests?status=new', '/book', '/edit'),
        one('/service-requests?status=in_progress', '/progress', '/complete'),
        one('/service-requests?status=done', '/correct-cost'),
        one('/documents', '/edit', '/renew'),
        one('/policies', '/acks'),
        ...['/vehicles', '/maintenance-plans', '/fines', '/incidents', '/threads', '/members'].map((list) => one(list)),
      ])
    ).flat(),
  ];
}

async function inspect({ page, screen }, name) {
  await expect(screen).toBeVisible();
  await expect(screen.getByRole('progressbar')).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`),
      name,
    )
    .toEqual([]);
  await expect
    .soft(screen, name)
    .not.toContainText(/Access denied|Not found|could not be loaded|undefined|NaN|\bnull\b/, { timeout: 1 });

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
  if (process.env.SCREENSHOTS)
    await page.screenshot({
      path: `${process.env.SCREENSHOTS}/${test.info().title.replace(/\W+/g, '-')}/${name.replace(/[0-9a-f-]{34}/, '').replace(/\W+/g, '_')}.png`,
    });
}

const TOURS = [
  ['admin', 'desk', DESK],
  ['admin', 'phone, dark', { ...PHONE, ...DARK }],
  ['admin', 'phone, large text', PHONE, 30],
  ['driver', 'small phone', SMALL],
  ['driver', 'desk, dark', { ...DESK, ...DARK }],
  ['driver', 'small phone, large text', SMALL, 30],
  ['support', 'phone', PHONE],
];

for (const [role, look, options, fontSize = 16] of TOURS) {
  test(`every screen: ${role}, ${look}`, async ({ demo, open }) => {
    test.slow();
    const member = await demo.member('/auth/login', { email: `${role}@example.com` });
    const app = await open({ server: demo }, options);
    await (
      await app.page.context().newCDPSession(app.page)
    ).send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
    const visit = async (paths) => {
      for (const path of paths) await app.goTo(path).then(() => inspect(app, path));
    };
    await visit(['/?setupCode=A', '/sign-in?invite=A', '/sign-in?reset=A', '/sign-in']);
    await app.signIn(member);
    await visit(await pathsFor(member));
  });
}

test('the tours reach every route', async ({ demo }) => {
  const members = await Promise.all(
    ['admin', 'driver'].map((role) => demo.member('/auth/login', { email: `${role}@example.com` })),
  );
  const visited = (await Promise.all(members.map(pathsFor))).flat();
  const routes = [...readFileSync('../mobile/src/navigation/routes.ts', 'utf8').matchAll(/(?:at|>)\(\s*'(.*)'/g)].map(
    ([, path]) => path,
  );
  expect(routes.length).toBeGreaterThan(40);
  expect(
    routes.filter(
      (route) =>
        !visited.some((path) =>
          new RegExp(`^/${route.replace(/:\w+(?=\()/, '').replace(/:\w+/g, '[^/]+')}(\\?|$)`).test(path),
        ),
    ),
  ).toEqual([]);
});

test('empty, loading, failed and offline lists each say so', async ({ fleet, open }) => {
  const app = await open(fleet.admin);
  for (const path of [
    '/',
    '/service-requests',
    '/documents',
    '/threads',
    '/notifications',
    '/agenda',
    '/workshops',
    '/maintenance-plans',
    '/expenses',
    '/glovebox',
  ]) {
    await app.goTo(path);
    await inspect(app, path);
  }
  const held = [];
  await app.page.route(`${fleet.admin.server.url}/fines`, (route) => held.push(route));
  await app.goTo('/fines');
  await expect(app.screen.getByRole('progressbar')).toBeVisible();
  await app.page.route(`${fleet.admin.server.url}/fines`, (route) =>
    route.fulfill({ status: 503, json: { code: 'down', message: 'Try again in a moment.' } }),
  );
  await app.page.reload();
  await app.sees('This could not be loaded');
  await app.page.unrouteAll({ behavior: 'ignoreErrors' });
  await app.goTo('/fines');
  await app.sees('No fines');
  await app.setOffline(true);
  await app.sees(/Offline.*No fines/);
  await app.choose('Paid');
  await app.sees('Not saved on this device');
  await inspect(app, 'offline');
});

test('the desk layout works by keyboard', async ({ fleet, open }) => {
  const { id } = await fleet.request();
  const app = await open(fleet.manager, DESK);
  async function press(name, key = 'Enter') {
    const focused = () =>
      app.page.evaluate(() =>
        document.activeElement.matches('button, [role=radio]') ? document.activeElement.textContent : '',
      );
    for (let tabs = 0; !name.test(await focused()); tabs += 1) {
      expect(tabs).toBeLessThan(150);
      await app.page.keyboard.press('Tab');
    }
    await app.page.keyboard.press(key);
  }
  for (const [name, key] of [[/Service/], [/#1 Brakes/], [/^Book visit/], [/^09:00/, 'Space'], [/^Book visit/]])
    await press(name, key);
  await expect.poll(async () => (await fleet.manager.api(`/service-requests/${id}`)).status).toBe('scheduled');
});
