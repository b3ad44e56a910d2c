import { range } from 'es-toolkit';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { shrinkProgressive } from '../../src/services/media/jpeg/progressive';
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

test.each([
  ['srgb', '4:4:4', 202],
  ['srgb', '4:2:0', 404],
  ['cmyk', '4:4:4', 101],
  ['b-w', '4:4:4', 800],
])(
  'a progressive photo in %s, %s, shrunk to %i px, looks as libjpeg reads it',
  async (space, chromaSubsampling, side) => {
    const shade = (pixel, channel) =>
      128 + 80 * Math.sin((pixel / 808 / 50) * (channel + 1) + (pixel % 808) / 12) + ((pixel * pixel) % 41);
    const scene = Buffer.from(range(808 * 600 * 3).map((n) => shade(Math.floor(n / 3), n % 3)));
    const original = await sharp(scene, { raw: { width: 808, height: 600, channels: 3 } })
      .toColourspace(space)
      .jpeg({ progressive: true, chromaSubsampling, quality: 92 })
      .toBuffer();
    const shrunk = await shrinkProgressive(original, side);
    const { width, height } = await sharp(shrunk).metadata();
    expect([width, height]).toEqual([side, Math.round((side * 600) / 808)]);

    const pixelsOf = (jpeg) =>
      sharp(jpeg).resize({ width, height, fit: 'fill', fastShrinkOnLoad: false }).raw().toBuffer();
    const [expected, actual] = [await pixelsOf(original), await pixelsOf(shrunk)];
    const errors = expected.map((value, index) => Math.abs(value - actual[index]));
    expect(errors.reduce((sum, error) => sum + error) / errors.length).toBeLessThan(5);
  },
);
