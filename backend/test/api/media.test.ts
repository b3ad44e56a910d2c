import { existsSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { mediaDir, mediaFile } from '../../src/disk/mediaFiles';
import { photo, refused } from '../support/client';
import { newCompany, newFleet } from '../support/fleet';
import { useServer } from '../support/server';

const server = useServer();
const onDisk = (path) => existsSync(mediaFile(server.settings.DATA_DIR, basename(path)));
const pdf = (size) => Buffer.from(`%PDF-1.4\n${' '.repeat(size)}\n%%EOF\n`);

test('a photo comes back upright, within 1,600 px, and without its EXIF', async () => {
  const admin = await newCompany(server);
  const taken = await photo(4032, 3024)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 0/1' } })
    .toBuffer();
  expect((await sharp(taken).metadata()).orientation).toBe(6);
  const path = await admin.upload(taken);
  const { width, height, exif } = await sharp(await admin.get(path)).metadata();
  expect([width, height, exif]).toEqual([1200, 1600, undefined]);
  expect((await sharp(await admin.get(`${path}?size=thumb`)).metadata()).height).toBe(320);
});

test('a file is judged by its content and size, whatever its name', async () => {
  const admin = await newCompany(server);
  const whole = await photo(800, 600).toBuffer();
  const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');
  for (const bytes of [
    heic,
    '<html><script>1</script>',
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    whole.subarray(0, whole.length / 2),
    pdf(99).subarray(0, 50),
  ]) {
    await refused(admin.upload(bytes), 415);
  }
  await refused(admin.upload(Buffer.concat([whole, Buffer.alloc(2 * 1024 * 1024)])), 413);
  await refused(admin.upload(await photo(8000, 7000).toBuffer()), 413);
  await refused(admin.upload(pdf(10 * 1024 * 1024)), 413);
  expect(await admin.get(await admin.upload(pdf(3_000_000)))).toHaveLength(pdf(3_000_000).length);
});

test('a PDF is taken with bytes before its header, padding after its end, or no end mark, but not when it is cut off', async () => {
  const admin = await newCompany(server);
  const body = '%PDF-1.4\n1 0 obj\n<<>>\nendobj\n';
  const whole = `${body}trailer\n<<>>\nstartxref\n9\n%%EOF\n`;
  for (const text of [
    `\ufeff\r\n${whole}`,
    ' '.repeat(1024) + whole,
    whole + '\0'.repeat(8192),
    whole.replace('%%EOF', ''),
  ]) {
    const path = await admin.upload(Buffer.from(text));
    expect([path.slice(-4), (await admin.get(path)).toString()]).toEqual(['.pdf', text]);
  }
  for (const text of [body, `${whole}2 0 obj\n<<>>\nendobj\n3 0 o`]) await refused(admin.upload(text), 415);
  const described = await photo()
    .withExif({ IFD0: { ImageDescription: whole } })
    .toBuffer();
  expect(await admin.upload(described)).toMatch(/\.jpg$/);
});

test('a file is as private as its record, and nobody attaches another’s upload', async () => {
  const { manager, d1, d2, request, incident } = await newFleet(server);
  const path = await d1.upload();
  await refused(manager.get(path), 403);
  await incident({ photoPaths: [path] });
  expect(await manager.status('GET', path)).toBe(200);
  await refused(d2.get(path), 403);
  for (const who of [d2, manager]) await refused(request({ photoPaths: [path] }, who), 400, 'photoPaths');
  expect(await manager.list('/service-requests')).toEqual([]);
});

test('a file goes with its record, and an unattached one is swept after a day', async () => {
  const { d1, request } = await newFleet(server);
  const [deleted, kept, stray] = [await d1.upload(), await d1.upload(), await d1.upload()];
  await request({ photoPaths: [kept] });
  await d1.delete((await request({ photoPaths: [deleted] })).path);
  await expect.poll(() => onDisk(deleted)).toBe(false);
  await server.runJob('upkeep');
  expect(onDisk(stray)).toBe(true);
  server.setTime('2027-06-02T08:01Z');
  await server.runJob('upkeep');
  expect([onDisk(kept), onDisk(stray)]).toEqual([true, false]);
  await refused(request({ photoPaths: [stray] }), 400, 'photoPaths');
});

test('a media folder that cannot be written gives a clear error and leaves no row behind', async () => {
  const admin = await newCompany(server);
  await admin.upload();
  const folder = mediaDir(server.settings.DATA_DIR);
  const rows = () => server.work.db.value({ text: 'SELECT count(*) FROM media', values: [] });
  const before = await rows();
  renameSync(folder, `${folder}.away`);
  writeFileSync(folder, '');
  await expect(admin.upload()).rejects.toThrow(/507 .*full or read-only/);
  rmSync(folder);
  renameSync(`${folder}.away`, folder);
  expect(await rows()).toBe(before);
  expect(onDisk(await admin.upload())).toBe(true);
});
