import type { Row } from './table';

/** Rows as lines of JSON. They take a fraction of the memory of objects, and cross to another process in one copy. */
export interface PackedRows {
  bytes: Buffer;
  /** Where each row starts, in the order in which they are imported. */
  starts: Uint32Array;
}

export class RowPacker {
  private bytes = Buffer.allocUnsafe(2 ** 16);
  private length = 0;

  /** Gives where the row starts. */
  add({ line, overflows, cells }: Row): number {
    const text = `${JSON.stringify([line, Number(overflows), ...cells])}\n`;
    const start = this.length;
    this.length += Buffer.byteLength(text);
    if (this.length > this.bytes.length) this.bytes = Buffer.concat([this.bytes], this.length * 2);
    this.bytes.write(text, start);
    return start;
  }

  inOrder(starts: number[]): PackedRows {
    return { bytes: this.bytes.subarray(0, this.length), starts: Uint32Array.from(starts) };
  }
}

export function* unpackRows({ bytes, starts }: PackedRows, from = 0, to = starts.length): Generator<Row> {
  for (const start of starts.subarray(from, to)) {
    const text = bytes.toString('utf8', start, bytes.indexOf('\n', start));
    const [line, overflows, ...cells] = JSON.parse(text) as [number, number, ...string[]];
    yield { line, overflows: overflows === 1, cells };
  }
}
