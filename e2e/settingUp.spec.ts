import { readFile } from 'node:fs/promises';
import { loseAnswer } from './forms/trials';
import { csvFile, expect, test } from './support/app';
import { inspect } from './support/inspect';

test('the time zone is found by a city, a country or an older name', async ({ fleet, open }) => {
  const app = await open(fleet.admin);
  await app.goTo('/company');
  await app.tap('Time zone: Europe/Berlin');
  const list = app.page.getByRole('dialog');
  for (const [search, zone] of Object.entries({
    Berlin: 'Europe/Berlin',
    koln: 'Europe/Berlin',
    Japan: 'Asia/Tokyo',
    Kiev: 'Europe/Kyiv',
    'new york': 'America/New York',
  })) {
    await list.getByRole('textbox').fill(search);
    await expect(list.getByRole('radio')).toHaveText([new RegExp(zone)]);
  }
  await inspect(app, 'time zones');
  await list.getByRole('radio').click();
  await app.tap('Save');
  await app.toast('Settings saved');
  expect((await fleet.admin.api('/company')).timeZone).toBe('America/New_York');
});

test('an import whose answer was lost shows its own result, with invite links that work', async ({
  fleet,
  server,
  open,
}) => {
  const email = `new.${fleet.d1.email}`;
  const app = await open(fleet.manager);
  await app.goTo('/import/vehicles');
  await app.attach(
    'Choose file',
    csvFile(`plate,make,model,year,km,email\nN 1,VW,Golf,2020,10,${email}\nN 2,VW,Polo,2021,20,\nN 3,VW,Up,soon,30,`),
  );
  const line = await loseAnswer(app);
  await app.tap('Import 2 rows');
  await app.sees('may have been imported');
  await inspect(app, 'import without an answer');
  await line.mend();
  await app.tap('Retry');
  await app.sees(/2 rows imported.*1 row left out.*1 driver invited/);
  expect((await fleet.admin.api('/vehicles')).items).toHaveLength(3);

  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap('Download invite links')]);
  const [, code] = (await readFile(await download.path(), 'utf8')).split('\n')[1].split(',');
  expect((await server.member('/auth/invite', { code, displayName: 'New' })).email).toBe(email);
});
