import { range } from 'es-toolkit';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { Client, PASSWORD, photo, refused } from '../support/client';
import { newCompany } from '../support/fleet';
import { useServer } from '../support/server';

const server = useServer();
const PROGRESSIVE = { progressive: true, chromaSubsampling: '4:4:4' };

test('large progressive photos take turns, and a small photo and a sign-in pass them', async () => {
  const admin = await newCompany(server);
  const huge = await photo(4290, 3300).jpeg(PROGRESSIVE).withMetadata({ orientation: 6 }).toBuffer();
  const stored = [];
  const uploads = range(5).map(async () => stored.push(await admin.upload(huge)));
  await Promise.race(uploads);

  await Promise.all([
    admin.upload(),
    new Client(server).post('/auth/login', { email: admin.email, password: PASSWORD }),
  ]);
  expect(stored.length).toBeLessThan(4);
  await Promise.all(uploads);
  expect(await sharp(await admin.get(stored[0])).metadata()).toMatchObject({ width: 1231, height: 1600 });
  await refused(admin.upload(huge.subarray(0, huge.length / 2)), 415);
});

test('a progressive photo is taken up to 50 megapixels, unless reading it would take more memory than that usually does', async () => {
  const admin = await newCompany(server);
  expect(await admin.upload(await photo(8160, 6120).jpeg({ progressive: true }).toBuffer())).toMatch(/\.jpg$/);
  await expect(admin.upload(await photo(6000, 4200).jpeg(PROGRESSIVE).toBuffer())).rejects.toMatchObject({
    status: 413,
    message: expect.stringContaining('not progressive'),
  });
});
