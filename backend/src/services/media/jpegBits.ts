import { isRestart } from './jpegSegments';

const LONGEST_CODE = 16;

/** For each code, with a 1 before its first bit, one more than the number of bits that follow it. */
export type CodeTable = Uint8Array;

/** Adds the tables for the blocks' average values that a Huffman segment defines, by their numbers. */
export function readCodeTables(body: Buffer, tables: Map<number, CodeTable>): void {
  for (let at = 0; at < body.length;) {
    const number = body.readUInt8(at);
    const counts = body.subarray(at + 1, (at += 1 + LONGEST_CODE));
    const table = new Uint8Array(2 << LONGEST_CODE);
    let code = 1;
    for (const count of counts) {
      code *= 2;
      for (let left = count; left > 0; left -= 1) table[code++] = body.readUInt8(at++) + 1;
    }
    if (number < 0x10) tables.set(number, table);
  }
}

/** Reads a scan's coded data, and copies the parts that are wanted. */
export class BitCopier {
  private readonly copy: Buffer;
  private readAt = 0;
  private unread = 0;
  private byte = 0;
  private written = 0;
  /** The bits of the byte being written, after a leading 1. */
  private pending = 1;

  constructor(private readonly coded: Buffer) {
    this.copy = Buffer.alloc(coded.length * 2 + 2);
  }

  private write(bit: number): void {
    this.pending = (this.pending << 1) | bit;
    if (this.pending < 0x100) return;
    this.copy[this.written] = this.pending & 0xff;
    // A zero follows each 0xff, so that it is not taken for a marker.
    this.written += this.pending === 0x1ff ? 2 : 1;
    this.pending = 1;
  }

  private fillByte(): void {
    while (this.pending > 1) this.write(1);
  }

  passBit(wanted: boolean): number {
    if (this.unread === 0) {
      this.byte = this.coded.readUInt8(this.readAt);
      this.readAt += this.byte === 0xff ? 2 : 1;
      this.unread = 8;
    }
    const bit = (this.byte >> --this.unread) & 1;
    if (wanted) this.write(bit);
    return bit;
  }

  passValue(table: CodeTable, wanted: boolean): void {
    let code = 1;
    while (table[code] === 0) code = (code << 1) | this.passBit(wanted);
    const entry = table[code];
    if (entry === undefined) throw new Error('The JPEG has an unknown code');
    for (let left = entry - 1; left > 0; left -= 1) this.passBit(wanted);
  }

  passRestart(): void {
    while (!(this.coded.readUInt8(this.readAt) === 0xff && isRestart(this.coded.readUInt8(this.readAt + 1))))
      this.readAt += 1;
    this.fillByte();
    this.written += this.coded.copy(this.copy, this.written, this.readAt, (this.readAt += 2));
    this.unread = 0;
  }

  finish(): Buffer {
    this.fillByte();
    return this.copy.subarray(0, this.written);
  }
}
