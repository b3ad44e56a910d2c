import { createHash, randomBytes, randomInt } from 'node:crypto';
import { Semaphore } from 'async-mutex';
import bcrypt from 'bcrypt';
import type { Work } from '../../context';

export const sha256 = (text: string): string => createHash('sha256').update(text).digest('base64url');
export const newToken = (): string => randomBytes(32).toString('base64url');

// Without the letters and digits that are mistaken for one another when read out.
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTVWXYZ23456789';
const four = (make: () => string): string[] => Array.from({ length: 4 }, make);

export const newCode = (): string =>
  four(() => four(() => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length))).join('')).join('-');
export const hashCode = (code: string): string => sha256(code.toUpperCase().replace(/[\s-]/g, ''));

// bcrypt reads only 72 bytes, so it is given a digest of the whole password.
const digest = (password: string): string => sha256(password.normalize('NFC'));

/** Node has four threads for hashes, photos and files together. A rush of sign-ins leaves two of them free. */
const hashing = new Semaphore(2);

export const hashPassword = ({ runtime }: Work, password: string): Promise<string> =>
  hashing.runExclusive(() => bcrypt.hash(digest(password), runtime.config.passwordCost));

/** Takes as long when there is no such account. */
export async function passwordMatches(work: Work, password: string, hash: string | undefined): Promise<boolean> {
  if (hash) return hashing.runExclusive(() => bcrypt.compare(digest(password), hash));
  await hashPassword(work, password);
  return false;
}
