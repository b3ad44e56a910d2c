import { range } from 'es-toolkit';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { shrinkByChannel } from '../../src/services/media/progressive';
import { Client, PASSWORD, photo, refused } from '../support/client';
import { newCompany } from '../support/fleet';
import { useServer } from '../support/server';

const server = useServer();
const PROGRESSIVE = { progressive: true, chromaSubsampling: '4:4:4' };

test('large progressive photos take turns, and a small photo and a sign-in pass them', async () => {
  const admin = await newCompany(server);
  const huge = await photo(5200, 4000).jpeg(PROGRESSIVE).withMetadata({ orientation: 6 }).toBuffer();
  const stored = [];
  const uploads = range(8).map(async () => stored.push(await admin.upload(huge)));
  await Promise.race(uploads);

  await Promise.all([
    admin.upload(),
    new Client(server).post('/auth/login', { email: admin.email, password: PASSWORD }),
  ]);
  expect(stored.length).toBeLessThan(7);
  await Promise.all(uploads);
  expect(await sharp(await admin.get(stored[0])).metadata()).toMatchObject({ width: 1231, height: 1600 });
  await refused(admin.upload(huge.subarray(0, huge.length / 2)), 415);
});

test.each(['srgb', 'cmyk'])('a progressive %s photo looks the same when shrunk by channel', async (space) => {
  const shade = (pixel, channel) => 128 + 120 * Math.sin((pixel / 803 / 50) * (channel + 1) + (pixel % 803) / 40);
  const scene = Buffer.from(range(803 * 605 * 3).map((n) => shade(Math.floor(n / 3), n % 3)));
  const original = await sharp(scene, { raw: { width: 803, height: 605, channels: 3 } })
    .toColourspace(space)
    .jpeg(PROGRESSIVE)
    .toBuffer();
  const shrunk = await shrinkByChannel(original, 200);
  expect(await sharp(shrunk).metadata()).toMatchObject({ width: 200, height: 151, space });

  const [expected, actual] = await Promise.all(
    [original, shrunk].map((each) => sharp(each).resize(200, 200, { fit: 'inside' }).raw().toBuffer()),
  );
  const errors = expected.map((value, index) => Math.abs(value - actual[index]));
  expect(errors.reduce((sum, error) => sum + error) / errors.length).toBeLessThan(3);
});
