export const MARKER = {
  baseline: 0xc0,
  progressive: 0xc2,
  huffman: 0xc4,
  end: 0xd9,
  scan: 0xda,
  quantisation: 0xdb,
  restarts: 0xdd,
};

export interface Segment {
  marker: number;
  body: Buffer;
  /** The coded data that follows a scan's header. */
  coded?: Buffer;
}

export const isRestart = (marker: number): boolean => marker >= 0xd0 && marker <= 0xd7;
export const isMetadata = ({ marker }: Segment): boolean => marker >= 0xe0;

function endOfCoded(jpeg: Buffer, start: number): number {
  for (let at = jpeg.indexOf(0xff, start); at >= 0; at = jpeg.indexOf(0xff, at + 1)) {
    const next = jpeg.readUInt8(at + 1);
    if (next !== 0 && next !== 0xff && !isRestart(next)) return at;
  }
  throw new Error('The JPEG is cut off');
}

/** Throws if the file is not whole. */
export function readSegments(jpeg: Buffer): Segment[] {
  const segments: Segment[] = [];
  for (let at = 2; ;) {
    while (jpeg.readUInt8(at) !== 0xff || jpeg.readUInt8(at + 1) === 0xff) at += 1;
    const marker = jpeg.readUInt8(at + 1);
    if (marker === MARKER.end) return segments;
    const end = at + 2 + jpeg.readUInt16BE(at + 2);
    const body = jpeg.subarray(at + 4, end);
    at = marker === MARKER.scan ? endOfCoded(jpeg, end) : end;
    segments.push({ marker, body, coded: jpeg.subarray(end, at) });
  }
}

export const writeSegments = (segments: Segment[]): Buffer =>
  Buffer.concat([
    Buffer.of(0xff, 0xd8),
    ...segments.flatMap(({ marker, body, coded }) => [
      Buffer.of(0xff, marker, (body.length + 2) >> 8, (body.length + 2) & 0xff),
      body,
      coded ?? Buffer.of(),
    ]),
    Buffer.of(0xff, MARKER.end),
  ]);
