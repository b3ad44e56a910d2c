import { csvFile, expect, test } from './support/app';

test('a long import shows its progress, and then its result', async ({ fleet, open }) => {
  const app = await open(fleet.manager);
  await app.goTo('/import/vehicles');
  const rows = Array.from({ length: 3000 }, (_, n) => `LONG ${n},VW,Golf,2020,${n}`);
  await app.attach('Choose file', csvFile(['plate,make,model,year,km', ...rows].join('\n')));
  await app.tap('Import 3,000 rows');
  await app.sees(/Rows done: [\d,]+ of 3,000/);
  await app.sees('3,000 rows imported');
});

test('a page that was closed during an import gets its result and invite links from the same file', async ({
  fleet,
  open,
}) => {
  const app = await open(fleet.manager);
  const file = csvFile(`plate,make,model,year,km,email\nNEW 1,VW,Golf,2020,5,new-${fleet.manager.email}`);
  const chooseAfterLoading = () => app.goTo('/import/vehicles').then(() => app.attach('Choose file', file));
  await chooseAfterLoading();
  await app.sees('1 row ready');
  const stored = new Promise((resolve) =>
    app.page.route(/vehicles\/import/, (route) => route.fetch().then(resolve), { times: 1 }),
  );
  await app.tap('Import 1 row');
  await stored;

  await chooseAfterLoading();
  await app.tap('Finish import');
  await app.sees('1 row imported');
  await Promise.all([app.page.waitForEvent('download'), app.tap('Download invite links')]);
  expect((await fleet.manager.api('/vehicles')).items).toHaveLength(2);

  await app.attach('Choose file', file);
  await app.sees('There is no row to import');
});
