import { csvFile, test } from './support/app';

test('a long import shows its progress, and then its result', async ({ fleet, open }) => {
  const app = await open(fleet.manager);
  await app.goTo('/import/vehicles');
  const rows = Array.from({ length: 3000 }, (_, n) => `LONG ${n},VW,Golf,2020,${n}`);
  await app.attach('Choose file', csvFile(['plate,make,model,year,km', ...rows].join('\n')));
  await app.tap('Import 3,000 rows');
  await app.sees(/Rows done: [\d,]+ of 3,000/);
  await app.sees('3,000 rows imported');
});
