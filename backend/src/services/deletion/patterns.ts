import { escapeRegExp, uniq } from 'es-toolkit';

// Scripts that are written without spaces have no word ends to look for.
const WORD_CHARACTER = String.raw`(?![\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}])[\p{L}\p{M}\p{N}]`;
const IN_A_WORD = `(?<=${WORD_CHARACTER})${WORD_CHARACTER}`;
const BETWEEN_NAMES = String.raw`[\s,-]+`;
const BETWEEN_DIGITS = '[ ()./-]{0,3}';
const LEAST_PHONE_DIGITS = 6;

/** Links and e-mail addresses, which a word is never struck from. */
export const LINKS = /(?:[a-z]{1,20}:\/\/|www\.)\S+|[^\s@]{1,64}@[^\s@]+\.\p{L}+/giu;

/** For JavaScript, in any letter case. */
export const wholeWords = (pattern: string): RegExp =>
  new RegExp(`(?!${IN_A_WORD})(?:${pattern})(?!${IN_A_WORD})`, 'giu');

const INSIDE_A_WORD = new RegExp(IN_A_WORD, 'uy');

export function isWordEdge(text: string, position: number): boolean {
  INSIDE_A_WORD.lastIndex = position;
  return !INSIDE_A_WORD.test(text);
}

export const wordsOf = (name: string): string[] => name.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*/gu) ?? [];

// The rest are read by PostgreSQL too. Letter case is spelled out, since there it depends on the database's locale.

export function spelled(text: string): string {
  const anyCase = (letter: string): string =>
    `(?:${uniq([letter, letter.toLowerCase(), letter.toUpperCase()]).map(escapeRegExp).join('|')})`;
  const forms = uniq([text.normalize('NFC'), text.normalize('NFD')]);
  return `(?:${forms.map((form) => [...form].map(anyCase).join('')).join('|')})`;
}

/** Also with the surname first. */
export function fullName(words: string[]): string {
  const orders = [words, [...words.slice(-1), ...words.slice(0, -1)]];
  return orders.map((order) => order.map(spelled).join(`\\.?${BETWEEN_NAMES}`)).join('|');
}

export const emailAddress = (email: string): string => `(?<![\\w.+-])${spelled(email)}(?![\\w-]|\\.\\w)`;

/** With any spacing, and with or without the country code. */
export function phoneNumber(phone: string): string[] {
  const digits = phone.replace('(0)', '').replace(/\D/g, '').replace(/^0+/, '');
  const splits = /^(\+|00)/.test(phone)
    ? [1, 2, 3].map((size) => [`(?:\\+|00)?${digits.slice(0, size)}`, digits.slice(size)])
    : [['(?:\\+|00)[0-9]{1,3}', digits]];
  return splits.flatMap(([country, rest = '']) =>
    rest.length < LEAST_PHONE_DIGITS
      ? []
      : `(?:${country}${BETWEEN_DIGITS})?(?:\\(?0${BETWEEN_DIGITS})?${[...rest].join(BETWEEN_DIGITS)}`,
  );
}
