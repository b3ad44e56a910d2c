import { readFileSync } from 'node:fs';
import { DARK, DESK, expect, LARGE_TEXT, PHONE, SMALL, test } from './support/app';
import { inspect, loaded } from './support/inspect';
import { pathsFor } from './support/paths';

const TOURS = [
  ['admin', 'desk', DESK],
  ['admin', 'phone, dark', { ...PHONE, ...DARK }],
  ['admin', 'phone, large text', { ...PHONE, ...LARGE_TEXT }],
  ['driver', 'small phone', SMALL],
  ['driver', 'desk, dark', { ...DESK, ...DARK }],
  ['driver', 'small phone, large text', { ...SMALL, ...LARGE_TEXT }],
  ['support', 'phone', PHONE],
];

for (const [role, look, options] of TOURS) {
  test(`every screen: ${role}, ${look}`, async ({ demo, open }) => {
    test.slow();
    const member = await demo.demoMember(role);
    const app = await open({ server: demo }, options);
    async function visit(paths, go) {
      for (const path of paths) {
        await go(path);
        await loaded(app, path);
        await inspect(app, path);
      }
    }
    await visit(['/?setupCode=A', '/sign-in?invite=A', '/sign-in?reset=A', '/sign-in'], app.goTo);
    await app.signIn(member);
    await visit(await pathsFor(member), app.moveTo);
  });
}

test('the tours reach every route', async ({ demo }) => {
  const members = await Promise.all(['admin', 'driver'].map((role) => demo.demoMember(role)));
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
