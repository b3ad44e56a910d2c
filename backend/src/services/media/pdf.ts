import { unsupported } from '../../errors';

/** Viewers look this far for the header. */
const MAX_BYTES_BEFORE_HEADER = 1024;
const HEADER = '%PDF-';
/** JPEG, PNG and WebP, whose metadata may well mention a PDF. */
const PHOTO_START = /^(\xff\xd8\xff|\x89PNG|RIFF)/;

export function looksLikePdf(bytes: Buffer): boolean {
  const start = bytes.toString('latin1', 0, MAX_BYTES_BEFORE_HEADER + HEADER.length);
  return start.includes(HEADER) && !PHOTO_START.test(start);
}

/** A whole PDF has its trailer after its last object. Scanners may leave out the end mark, or pad the file after it. */
export function requireWholePdf(bytes: Buffer): void {
  if (Math.max(bytes.lastIndexOf('startxref'), bytes.lastIndexOf('%%EOF')) <= bytes.lastIndexOf('endobj'))
    throw unsupported('This PDF is cut off. Save it again and retry.');
}
