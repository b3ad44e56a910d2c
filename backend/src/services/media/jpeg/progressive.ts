import { range } from 'es-toolkit';
import sharp from 'sharp';
import { readCodeTables } from './bits';
import { Channel, type ChannelLayout } from './channel';
import { readScan, type Coding } from './scan';
import { isMetadata, MARKER, readSegments, writeSegments, type Segment } from './segments';

// To read a progressive JPEG at any size, libjpeg holds two bytes for every sample: 300 MB at 50 megapixels. This reader
// keeps only the frequencies that show in the small picture. It follows ITU-T T.81, annexes B and G.

/** Encoders write about ten. Each costs a pass over the picture, however short it is. */
const MOST_SCANS = 100;

interface Size {
  width: number;
  height: number;
}

const sizeOf = (frame: Buffer): Size => ({ width: frame.readUInt16BE(3), height: frame.readUInt16BE(1) });

function layoutsOf(frame: Buffer): ChannelLayout[] {
  const { width, height } = sizeOf(frame);
  const declared = range(frame.readUInt8(5)).map((n) => {
    const [id = 0, sampling = 0, quantisation = 0] = frame.subarray(6 + 3 * n);
    return { id, quantisation, unit: { across: sampling >> 4, down: sampling & 15 } };
  });
  const widest = Math.max(...declared.map(({ unit }) => unit.across));
  const highest = Math.max(...declared.map(({ unit }) => unit.down));
  return declared.map((channel) => ({
    ...channel,
    width: Math.ceil((width * channel.unit.across) / widest),
    height: Math.ceil((height * channel.unit.down) / highest),
    across: Math.ceil(width / 8 / widest) * channel.unit.across,
    down: Math.ceil(height / 8 / highest) * channel.unit.down,
  }));
}

function quantisationTables(segments: Segment[]): Map<number, number[]> {
  const tables = new Map<number, number[]>();
  for (const { body } of segments.filter(({ marker }) => marker === MARKER.quantisation)) {
    for (let at = 0; at < body.length;) {
      const [number, bytes] = [body.readUInt8(at) & 15, (body.readUInt8(at) >> 4) + 1];
      tables.set(
        number,
        range(at + 1, (at += 1 + 64 * bytes), bytes).map((place) => body.readUIntBE(place, bytes)),
      );
    }
  }
  return tables;
}

function readChannels(segments: Segment[], frame: Buffer, small: Size): Channel[] {
  if (segments.filter(({ marker }) => marker === MARKER.scan).length > MOST_SCANS) throw new Error('Too many scans');
  const eighthsOf = ({ width, height }: Size): number =>
    Math.min(Math.ceil(8 * Math.max(small.width / width, small.height / height)), 8);
  const channels = layoutsOf(frame).map((layout) => new Channel(layout, eighthsOf(layout)));
  const coding: Coding = { restartEvery: 0, tables: new Map() };
  for (const segment of segments) {
    if (segment.marker === MARKER.huffman) readCodeTables(segment.body, coding.tables);
    if (segment.marker === MARKER.restarts) coding.restartEvery = segment.body.readUInt16BE();
    if (segment.marker === MARKER.scan) readScan(segment, channels, coding);
  }
  return channels;
}

/** With the standard tables, so that those of any one channel serve for all. */
async function asGreyJpeg(channel: Channel, steps: number[] | undefined, size: Size): Promise<Segment[]> {
  if (!steps) throw new Error('The JPEG lacks a table');
  const { samples, width, height } = channel.draw(steps);
  const grey = await sharp(samples, { raw: { width, height, channels: 1 } })
    .resize({ ...size, fit: 'fill' })
    .toColourspace('b-w')
    .jpeg({ quality: 95, optimiseCoding: false })
    .toBuffer();
  return readSegments(grey).filter((segment) => !isMetadata(segment));
}

/**
 * The same picture within a square of this side, or the file as it is if it is of another kind. The result has the
 * original's channels and metadata, so its colours and orientation are read in the same way.
 */
export async function shrinkProgressive(jpeg: Buffer, side: number): Promise<Buffer> {
  const segments = readSegments(jpeg);
  const frame = segments.find(({ marker }) => marker === MARKER.progressive)?.body;
  if (!frame) return jpeg;
  const { width, height } = sizeOf(frame);
  const scale = Math.min(side / Math.max(width, height), 1);
  const small = { width: Math.round(width * scale) || 1, height: Math.round(height * scale) || 1 };
  const channels = readChannels(segments, frame, small);
  const tables = quantisationTables(segments);

  const frameOfAll = (grey: Buffer): Buffer =>
    Buffer.of(
      ...grey.subarray(0, 5),
      channels.length,
      ...channels.flatMap(({ layout }) => [layout.id, ...grey.subarray(7)]),
    );
  const joined = segments.filter(isMetadata);
  for (const channel of channels) {
    const { id, quantisation } = channel.layout;
    for (const { marker, body, coded } of await asGreyJpeg(channel, tables.get(quantisation), small)) {
      if (marker === MARKER.scan) joined.push({ marker, body: Buffer.of(1, id, ...body.subarray(2)), coded });
      else if (channel === channels[0])
        joined.push({ marker, body: marker === MARKER.baseline ? frameOfAll(body) : body });
    }
  }
  return writeSegments(joined);
}
