import type { Member } from '@corporate-car/domain/members';
import type { Mentions } from '../../repositories/erasure';

// These are PostgreSQL's regular expressions. Letter case and word ends are spelled out, since what the database
// takes for a letter depends on the locale that it was created with.
const WORD_CHARACTER = '[0-9A-Za-z\u00c0-\u024f\u0370-\u052f]';

const literal = (text: string): string => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
const wholeWord = (pattern: string): string => `(?<!${WORD_CHARACTER})${pattern}(?!${WORD_CHARACTER})`;

function anyCase(text: string): string {
  const forms = (letter: string): string[] => [...new Set([letter, letter.toLowerCase(), letter.toUpperCase()])];
  return [...text].map((letter) => `(?:${forms(letter).map(literal).join('|')})`).join('');
}

/** "Mark" and "MARK" are the person; "mark" is a scratch. */
function capitalised(word: string): string {
  const [first = '', ...rest] = word;
  return literal(first.toUpperCase()) + anyCase(rest.join(''));
}

/** With any spacing, and with or without the country code. */
function phonePatterns(phone: string): string[] {
  const digits = [...phone.replace(/\D/g, '')];
  if (digits.length < 6) return [];
  const gap = '[ ()./-]{0,3}';
  return [digits, digits.slice(-9)].map(
    (some) => `[+(]?(?:[0-9]${gap}){0,${digits.length - some.length + 2}}${some.join(gap)}`,
  );
}

export function mentionsOf({ displayName, email, phone }: Member): Mentions {
  const words = displayName.split(/\s+/);
  const fullNames = [words, words.toReversed()].map((order) => order.map(anyCase).join('[\\s,]+'));
  const contacts = [...(email ? [anyCase(email)] : []), ...phonePatterns(phone ?? '')];
  const parts = words.filter((word) => word.length > 2 && !/^\p{Ll}{1,3}$/u.test(word)).map(capitalised);
  return {
    anywhere: wholeWord(
      `(?:${[...contacts, ...(words.length > 1 ? fullNames : [literal(displayName), capitalised(displayName)])].join('|')})`,
    ),
    inOwnRecords: wholeWord(`(?:${[...contacts, ...fullNames, ...parts].join('|')})`),
  };
}
