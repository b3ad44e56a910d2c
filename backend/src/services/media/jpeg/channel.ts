import { range, sortBy } from 'es-toolkit';

/** A block's 64 frequencies, across and down, in the order in which a file gives them. */
const ZIGZAG = sortBy(
  range(64).map((n) => ({ u: n % 8, v: n >> 3 })),
  [({ u, v }) => u + v, ({ u, v }) => ((u + v) % 2 === 0 ? u : v)],
);

export interface ChannelLayout {
  id: number;
  quantisation: number;
  /** In samples. */
  width: number;
  height: number;
  /** Its blocks in each unit of a scan that it shares with other channels. */
  unit: { across: number; down: number };
  /** Its blocks, with those that only fill the last units. */
  across: number;
  down: number;
}

/** One channel of a picture. Of each block it keeps the lowest `size` by `size` frequencies, and which others are not zero. */
export class Channel {
  private readonly kept: Int16Array;
  private readonly nonZero: Int32Array;
  private readonly slots: Int8Array;

  constructor(
    readonly layout: ChannelLayout,
    private readonly size: number,
  ) {
    this.kept = new Int16Array(layout.across * layout.down * size * size);
    this.nonZero = new Int32Array(layout.across * layout.down * 2);
    this.slots = Int8Array.from(ZIGZAG, ({ u, v }) => (u < size && v < size ? v * size + u : -1));
  }

  has(block: number, frequency: number): boolean {
    return (((this.nonZero[block * 2 + (frequency >> 5)] ?? 0) >> (frequency & 31)) & 1) === 1;
  }

  isFlat(block: number): boolean {
    return this.nonZero[block * 2] === 0 && this.nonZero[block * 2 + 1] === 0;
  }

  addToAverage(block: number, amount: number): void {
    const at = block * this.size * this.size;
    this.kept[at] = (this.kept[at] ?? 0) + amount;
  }

  /** Sets a frequency that is zero, or takes any other further from zero. */
  grow(block: number, frequency: number, amount: number): void {
    if (frequency > 63) throw new Error('A block of the JPEG is too long');
    const word = block * 2 + (frequency >> 5);
    this.nonZero[word] = (this.nonZero[word] ?? 0) | (1 << (frequency & 31));
    const slot = this.slots[frequency] ?? -1;
    if (slot < 0) return;
    const at = block * this.size * this.size + slot;
    const before = this.kept[at] ?? 0;
    this.kept[at] = before < 0 ? before - amount : before + amount;
  }

  /** The channel at `size` eighths of its width and height. `steps` is its quantisation table. */
  draw(steps: number[]): { samples: Uint8ClampedArray; width: number; height: number } {
    const { size, kept, layout } = this;
    const area = size * size;
    const wave = (frequency: number, at: number): number =>
      Math.cos(((2 * at + 1) * frequency * Math.PI) / (2 * size)) / (frequency === 0 ? Math.sqrt(8) : 2);
    // What one step of each kept frequency adds to each sample of its block.
    const shares = new Float32Array(area * area);
    for (const [index, { u, v }] of ZIGZAG.entries()) {
      if (u >= size || v >= size) continue;
      const share = (n: number): number => (steps[index] ?? 0) * wave(u, n % size) * wave(v, Math.floor(n / size));
      shares.set(range(area).map(share), (v * size + u) * area);
    }

    const [width, height] = [Math.ceil((layout.width * size) / 8), Math.ceil((layout.height * size) / 8)];
    const samples = new Uint8ClampedArray(width * height);
    const patch = new Float32Array(area);
    for (let block = 0; block < layout.across * layout.down; block += 1) {
      patch.fill(128);
      for (let slot = 0; slot < area; slot += 1) {
        const amount = kept[block * area + slot] ?? 0;
        if (amount === 0) continue;
        for (let n = 0; n < area; n += 1) patch[n] = (patch[n] ?? 0) + amount * (shares[slot * area + n] ?? 0);
      }
      const left = (block % layout.across) * size;
      const top = Math.floor(block / layout.across) * size;
      for (let y = 0; y < size && top + y < height; y += 1)
        for (let x = 0; x < size && left + x < width; x += 1)
          samples[(top + y) * width + left + x] = patch[y * size + x] ?? 0;
    }
    return { samples, width, height };
  }
}
