import { isRestart } from './segments';

/** How many codes there are of each length from 1 to 16, and what they stand for. */
export interface CodeTable {
  counts: Buffer;
  symbols: Buffer;
}

/** Adds the tables that a Huffman segment defines, by their class and number. */
export function readCodeTables(body: Buffer, tables: Map<number, CodeTable>): void {
  for (let at = 0; at < body.length;) {
    const number = body.readUInt8(at);
    const counts = body.subarray(at + 1, (at += 17));
    tables.set(number, { counts, symbols: body.subarray(at, (at += counts.reduce((sum, count) => sum + count, 0))) });
  }
}

/** Reads a scan's coded data, and throws at its end. */
export class Bits {
  private at = 0;
  private byte = 0;
  private unread = 0;

  constructor(private readonly coded: Buffer) {}

  one(): number {
    if (this.unread === 0) {
      this.byte = this.coded.readUInt8(this.at);
      // A zero follows each 0xff, so that it is not taken for a marker.
      this.at += this.byte === 0xff ? 2 : 1;
      this.unread = 8;
    }
    return (this.byte >> --this.unread) & 1;
  }

  unsigned(length: number): number {
    let value = 0;
    for (let left = length; left > 0; left -= 1) value = (value << 1) | this.one();
    return value;
  }

  /** One that starts with a 0 is negative. */
  signed(length: number): number {
    const value = this.unsigned(length);
    return length === 0 || value >> (length - 1) ? value : value + 1 - (1 << length);
  }

  symbol(table: CodeTable | undefined): number {
    if (!table) throw new Error('The JPEG lacks a table');
    for (let length = 0, rank = 0, shorter = 0; ; length += 1) {
      const count = table.counts.readUInt8(length);
      rank = rank * 2 + this.one();
      if (rank < count) return table.symbols.readUInt8(shorter + rank);
      rank -= count;
      shorter += count;
    }
  }

  restart(): void {
    while (this.coded.readUInt8(this.at) !== 0xff || !isRestart(this.coded.readUInt8(this.at + 1))) this.at += 1;
    this.at += 2;
    this.unread = 0;
  }
}
