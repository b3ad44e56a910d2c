import { SMALL, test } from './support/app';
import { newCompany } from './support/fleet';
import { inspect } from './support/inspect';

test('an admin hears that the server’s date jumped, and the open screen clears when it is put right', async ({
  open,
  ownServer: server,
}) => {
  const { admin } = await newCompany(server);
  const app = await open(admin, SMALL);
  await app.sees('Start your fleet');
  await server.stop();
  await server.start(365);
  await app.page.reload();
  await app.sees('Needs attention');
  await app.tap('The server’s date jumped');
  await app.sees('Correct the server’s date');
  await inspect(app, '/server');

  await server.stop();
  await server.start();
  await app.sees('Nothing needs attention');
});
