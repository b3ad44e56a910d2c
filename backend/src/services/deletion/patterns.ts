import { escapeRegExp, uniq } from 'es-toolkit';

// Scripts that are written without spaces, or that join particles to a name, have no word ends to look for.
const UNSPACED = new RegExp(
  `[${['Han', 'Hiragana', 'Katakana', 'Hangul', 'Thai', 'Lao', 'Khmer', 'Myanmar'].map((name) => `\\p{sc=${name}}`).join('')}]`,
  'u',
);
const WORD_CHARACTER = String.raw`(?!${UNSPACED.source})[\p{L}\p{M}\p{N}]`;
const IN_A_WORD = `(?<=${WORD_CHARACTER})${WORD_CHARACTER}`;
const BETWEEN_NAMES = String.raw`[\s,・·-]`;
const BETWEEN_DIGITS = '[ ()./-]{0,3}';
const LEAST_PHONE_DIGITS = 6;
const LEAST_INFLECTED_LENGTH = 4;
/** "And", "to" and the like, which Arabic and Hebrew write as the next word's first letter. */
const PREFIX = '[وفبلكובלכמשה]';
/** In Latin letters, any other ending would mostly give ordinary words. */
const ENDING = String.raw`(?:s|(?:(?!\p{sc=Latin})[\p{L}\p{M}]){0,2})`;
/** What another keyboard, or Turkish capitals, make of a character. */
const TWINS: Record<string, string | undefined> = { "'": '’', '’': "'", i: 'İ', İ: 'i', I: 'ı' };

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

/** The same for every way of writing a text that `spelled` takes: without letter case, accents or curly apostrophes. */
export const plain = (text: string): string =>
  text.toLowerCase().toUpperCase().normalize('NFD').replace(/\p{M}/gu, '').replaceAll('’', "'");

/** With a prefix or a short ending, as grammar gives a name in "Annas" or "Петрову". */
export const inflected = (word: string): RegExp =>
  wholeWords(`${PREFIX}?${spelled(word)}${word.length < LEAST_INFLECTED_LENGTH ? '' : ENDING}`);

// The rest are read by PostgreSQL too. Letter case is spelled out, since there it depends on the database's locale.

function anyCase(letter: string): string {
  const capital = letter.toUpperCase();
  // Greek capitals drop their accents.
  const bare = capital.normalize('NFD').replace(/(?<=\p{sc=Greek})\p{M}+/u, '');
  const forms = [letter, letter.toLowerCase(), capital, bare.normalize(), TWINS[letter] ?? letter];
  return `(?:${uniq(forms).map(escapeRegExp).join('|')})`;
}

export function spelled(text: string): string {
  const forms = uniq([text.normalize('NFC'), text.normalize('NFD')]);
  return `(?:${forms.map((form) => [...form].map(anyCase).join('')).join('|')})`;
}

/** Also with the surname first. */
export function fullName(words: string[]): string {
  const orders = [words, [...words.slice(-1), ...words.slice(0, -1)]];
  const between = `\\.?${BETWEEN_NAMES}${words.every((word) => UNSPACED.test(word)) ? '*' : '+'}`;
  return orders.map((order) => order.map(spelled).join(between)).join('|');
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
