import { range } from 'es-toolkit';
import { Bits, type CodeTable } from './bits';
import type { Channel } from './channel';
import type { Segment } from './segments';

/** What is in force when a scan begins. */
export interface Coding {
  restartEvery: number;
  tables: Map<number, CodeTable>;
}

/** The frequencies that a scan is about, and the place value of its lowest bit. */
interface Band {
  first: number;
  last: number;
  unit: number;
  refines: boolean;
}

/** Reads one channel's blocks in one scan. */
class BlockReader {
  private average = 0;
  /** How many blocks to come have no new frequency. */
  private quiet = 0;

  constructor(
    readonly channel: Channel,
    private readonly bits: Bits,
    private readonly band: Band,
    private readonly table: CodeTable | undefined,
  ) {}

  restart(): void {
    this.average = this.quiet = 0;
  }

  read(block: number): void {
    const { bits, band, channel } = this;
    if (band.first > 0) return this.readDetail(block);
    if (!band.refines) this.average += bits.signed(bits.symbol(this.table));
    channel.addToAverage(block, (band.refines ? bits.one() : this.average) * band.unit);
  }

  /** Moves to the frequency that follows so many zeros. Each on the way that is known already gets another bit. */
  private skip(block: number, from: number, zeros: number): number {
    const { bits, band, channel } = this;
    if (!band.refines || channel.isFlat(block)) return from + zeros;
    let frequency = from;
    for (let left = zeros; frequency <= band.last; frequency += 1) {
      if (channel.has(block, frequency)) channel.grow(block, frequency, bits.one() * band.unit);
      else if (left-- === 0) break;
    }
    return frequency;
  }

  private readDetail(block: number): void {
    const { bits, band } = this;
    let frequency = band.first;
    while (this.quiet === 0 && frequency <= band.last) {
      const symbol = bits.symbol(this.table);
      const zeros = symbol >> 4;
      const length = symbol & 15;
      if (length === 0 && zeros < 15) this.quiet = (1 << zeros) + bits.unsigned(zeros);
      else {
        const value = bits.signed(length) * band.unit;
        frequency = this.skip(block, frequency, zeros);
        if (value !== 0) this.channel.grow(block, frequency, value);
        frequency += 1;
      }
    }
    if (this.quiet === 0) return;
    this.skip(block, frequency, 64);
    this.quiet -= 1;
  }
}

/** Adds what one scan of a progressive JPEG says to its channels. */
export function readScan({ body, coded }: Segment, channels: Channel[], coding: Coding): void {
  const [first = 0, last = 0, places = 0] = body.subarray(-3);
  const band = { first, last, unit: 1 << (places & 15), refines: places >> 4 > 0 };
  const bits = new Bits(coded ?? Buffer.of());
  const readers = range(body.readUInt8(0)).map((n) => {
    const channel = channels.find(({ layout }) => layout.id === body.readUInt8(1 + 2 * n));
    if (!channel) throw new Error('A scan names no channel of the JPEG');
    const numbers = body.readUInt8(2 + 2 * n);
    return new BlockReader(channel, bits, band, coding.tables.get(first === 0 ? numbers >> 4 : 0x10 | (numbers & 15)));
  });
  const [leader] = readers;
  if (!leader || readers.length > channels.length) throw new Error('A scan has the wrong number of channels');

  // A channel that has a scan to itself goes block by block, and leaves out those that only fill units.
  const alone = readers.length === 1;
  const { width, height, unit, across, down } = leader.channel.layout;
  const columns = alone ? Math.ceil(width / 8) : across / unit.across;
  const units = columns * (alone ? Math.ceil(height / 8) : down / unit.down);

  for (let index = 0; index < units; index += 1) {
    if (index > 0 && coding.restartEvery > 0 && index % coding.restartEvery === 0)
      for (const each of [bits, ...readers]) each.restart();
    const column = index % columns;
    const row = Math.floor(index / columns);
    for (const reader of readers) {
      const { layout } = reader.channel;
      const wide = alone ? 1 : layout.unit.across;
      const high = alone ? 1 : layout.unit.down;
      for (let y = 0; y < high; y += 1)
        for (let x = 0; x < wide; x += 1) reader.read((row * high + y) * layout.across + column * wide + x);
    }
  }
}
