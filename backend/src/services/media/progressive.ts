import { setImmediate as nextTurn } from 'node:timers/promises';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { BitCopier, readCodeTables, type CodeTable } from './jpegBits';
import { isMetadata, MARKER, readSegments, writeSegments, type Segment } from './jpegSegments';

// To read a progressive JPEG at any size, the decoder holds two bytes for every sample of it: 300 MB at 50 megapixels
// if its colour is not subsampled. Such a file is taken apart into one grey picture for each channel. They are shrunk
// one after another, and put together again under the original's metadata. The layouts are those of ITU-T T.81, annex B.

/** One block across and one down in each unit. */
const FULL_SAMPLING = 0x11;

interface Channel {
  id: number;
  sampling: number;
  quantisation: number;
}

const channelsOf = (frame: Buffer): Channel[] =>
  range(frame.readUInt8(5)).map((n) => ({
    id: frame.readUInt8(6 + 3 * n),
    sampling: frame.readUInt8(7 + 3 * n),
    quantisation: frame.readUInt8(8 + 3 * n),
  }));

const frameWith = (frame: Buffer, channels: Channel[]): Buffer =>
  Buffer.of(
    ...frame.subarray(0, 5),
    channels.length,
    ...channels.flatMap(({ id, sampling, quantisation }) => [id, sampling, quantisation]),
  );

/** What is in force when a scan begins. */
interface Coding {
  blocks: number;
  restartEvery: number;
  tables: Map<number, CodeTable>;
}

/** One channel's share of a scan. Channels take turns only in scans of the blocks' averages, a value or a bit each. */
function shareOf({ marker, body, coded = Buffer.of() }: Segment, id: number, coding: Coding): Segment[] {
  const members = range(body.readUInt8(0)).map((n) => {
    const selectors = body.readUInt8(2 + 2 * n);
    return { wanted: body.readUInt8(1 + 2 * n) === id, selectors, table: coding.tables.get(selectors >> 4) };
  });
  const own = members.find(({ wanted }) => wanted);
  if (!own) return [];
  if (members.length === 1) return [{ marker, body, coded }];

  const refines = body.readUInt8(body.length - 1) >> 4 > 0;
  const bits = new BitCopier(coded);
  for (let block = 0; block < coding.blocks; block += 1) {
    if (block > 0 && block % coding.restartEvery === 0) bits.passRestart();
    for (const { wanted, table } of members) {
      if (refines) bits.passBit(wanted);
      else if (table) bits.passValue(table, wanted);
      else throw new Error('The JPEG lacks a table');
    }
  }
  return [{ marker, body: Buffer.of(1, id, own.selectors, ...body.subarray(-3)), coded: bits.finish() }];
}

async function greyPictureOf(segments: Segment[], frame: Buffer, channel: Channel): Promise<Buffer> {
  const blocks = Math.ceil(frame.readUInt16BE(1) / 8) * Math.ceil(frame.readUInt16BE(3) / 8);
  const coding: Coding = { blocks, restartEvery: Infinity, tables: new Map() };
  const kept: Segment[] = [];
  for (const segment of segments.filter((each) => !isMetadata(each))) {
    const { marker, body } = segment;
    if (marker === MARKER.huffman) readCodeTables(body, coding.tables);
    if (marker === MARKER.restarts) coding.restartEvery = body.readUInt16BE() || Infinity;
    if (marker === MARKER.scan) kept.push(...shareOf(segment, channel.id, coding));
    else kept.push(marker === MARKER.progressive ? { marker, body: frameWith(body, [channel]) } : segment);
    await nextTurn();
  }
  return writeSegments(kept);
}

/** With the standard tables, so that those of any one serve for all. */
async function shrinkGrey(picture: Buffer, side: number): Promise<Segment[]> {
  const small = await sharp(picture, { failOn: 'error' })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .toColourspace('b-w')
    .jpeg({ quality: 95, optimiseCoding: false })
    .toBuffer();
  return readSegments(small).filter((segment) => !isMetadata(segment));
}

/** The same picture within a square of this side, or the file as it is if it is of another kind. */
export async function shrinkByChannel(jpeg: Buffer, side: number): Promise<Buffer> {
  const segments = readSegments(jpeg);
  const frame = segments.find(({ marker }) => marker === MARKER.progressive)?.body;
  const channels = frame ? channelsOf(frame) : [];
  if (!frame || channels.length < 2 || channels.some(({ sampling }) => sampling !== FULL_SAMPLING)) return jpeg;

  const smallChannels = channels.map((channel) => ({ ...channel, quantisation: 0 }));
  const joined = segments.filter(isMetadata);
  for (const channel of channels) {
    for (const { marker, body, coded } of await shrinkGrey(await greyPictureOf(segments, frame, channel), side)) {
      if (marker === MARKER.scan) joined.push({ marker, body: Buffer.of(1, channel.id, ...body.subarray(2)), coded });
      else if (channel === channels[0])
        joined.push({ marker, body: marker === MARKER.baseline ? frameWith(body, smallChannels) : body });
    }
  }
  return writeSegments(joined);
}
