import { IMPORT_COLUMNS } from '@corporate-car/domain/imports';
import { expect, test } from 'vitest';
import { inChild } from '../../src/child/run';
import { newCompany } from '../support/fleet';
import { serve } from '../support/process';
import { freshSettings } from '../support/server';
import { carSheet, keyed } from '../support/sheets';

const read = (csv, timeoutMs?) =>
  inChild(
    'readSheet',
    {
      input: { file: Buffer.from(csv), charset: 'utf-8', dryRun: true },
      columns: IMPORT_COLUMNS.vehicles,
      currency: { currency: 'EUR', minorDigits: 2 },
      dateColumns: [],
      amountColumns: [],
    },
    timeoutMs,
  );

test('a file that takes too much time or memory is refused, and the next one is read', async () => {
  const refusal = { status: 413, message: expect.stringMatching(/time or memory/) };
  await expect(read(carSheet(50_000), 1)).rejects.toMatchObject(refusal);
  await expect(read(carSheet(1) + ','.repeat(30_000_000))).rejects.toMatchObject(refusal);
  expect((await read(carSheet(2))).rows.starts).toHaveLength(2);
});

test('under a 256 MB heap, blank lines are refused, and an import goes on after kill -9', async () => {
  const settings = { ...(await freshSettings()), NODE_OPTIONS: '--max-old-space-size=256' };
  const first = await serve(settings);
  const admin = await newCompany(first);
  await expect(admin.post('/vehicles/import?dryRun=true', '\n'.repeat(5 * 2 ** 20))).rejects.toThrow(/400 .*empty/);

  const [csv, headers, stream] = [carSheet(1500), keyed(), await admin.listen()];
  const cut = admin.send('POST', '/vehicles/import', csv, headers).catch(() => 'cut');
  await expect.poll(() => stream.of('progress').length, { interval: 5 }).toBeGreaterThan(1);
  await first.kill('SIGKILL');
  expect(await cut).toBe('cut');

  admin.server = await serve(settings);
  const saved = (await admin.list('/vehicles')).length;
  expect(saved > 0 && saved < 1500).toBe(true);
  expect((await admin.send('POST', '/vehicles/import', csv, headers)).body).toMatchObject({
    imported: 1500,
    rejected: [],
  });
  expect(await admin.list('/vehicles')).toHaveLength(1500);
});
