import { DELETED_USER } from '@corporate-car/domain/deletionRequests';
import { once, sortBy } from 'es-toolkit';
import type { Person } from '../../repositories/erasure';
import { emailAddress, fullName, inflected, LINKS, phoneNumber, plain, spelled, wholeWords, wordsOf } from './patterns';

export interface Span {
  start: number;
  end: number;
}

export interface Match extends Span {
  certain: boolean;
  suggested: boolean;
}

/** `own` says that the text is part of one of the person's own records. */
export type Matcher = (text: string, own: boolean) => Match[];

const isCapitalised = (word: string): boolean => /^[\p{Lu}\p{Lt}]/u.test(word);
const isWrittenAsName = (text: string): boolean => isCapitalised(text) && isCapitalised(wordsOf(text).at(-1) ?? '');
const hasLetters = (word: string): boolean => /\p{L}/u.test(word);
const overlap = (a: Span, b: Span): boolean => a.start < b.end && b.start < a.end;
const contains = (text: string, word: string): boolean => new RegExp(spelled(word), 'iu').test(text);

const spansOf = (text: string, pattern: RegExp): Span[] =>
  [...text.matchAll(pattern)].map(({ index, 0: words }) => ({ start: index, end: index + words.length }));

/** The words that can stand for the person alone: no initial, no number, and no "van" or "de". */
function tellingWords(name: string): string[] {
  const words = wordsOf(name).filter((word) => word.length > 1 && hasLetters(word));
  return words.some(isCapitalised) ? words.filter((word) => !/^\p{Ll}{1,3}$/u.test(word)) : words;
}

const severalWords = (names: string[]): string[][] =>
  names.map(wordsOf).filter((words) => words.length > 1 && words.some(hasLetters));

/** Regular expressions for the database: `any` passes every text with a match, and `whole` each with a suggested one. */
export function sievesFor({ email, names, phones }: Person): { any: string; whole: string } {
  const whole = [spelled(email), ...severalWords(names).map(fullName)];
  const parts = [...names.flatMap(tellingWords).map(spelled), ...phones.flatMap(phoneNumber)];
  return { any: [...whole, ...parts].join('|'), whole: whole.join('|') };
}

/** Thousands may share a word with the person, and a pattern is slow to compile. So only likely names get one. */
function fullNameFinder(names: string[]): (text: string) => Span[] {
  const all = severalWords(names).map((words) => ({
    plainWords: words.map(plain),
    pattern: once(() => wholeWords(fullName(words))),
  }));
  return (text) => {
    const plainText = plain(text);
    return all
      .filter(({ plainWords }) => plainWords.every((word) => plainText.includes(word)))
      .flatMap(({ pattern }) => spansOf(text, pattern()));
  };
}

/** "Anna Maria" is one mention of Anna Maria Roth, not two. */
function joinNeighbours(text: string, matches: Match[]): Match[] {
  const joined: Match[] = [];
  for (const match of sortBy(matches, ['start'])) {
    const last = joined.at(-1);
    const alike = last?.certain === match.certain && last.suggested === match.suggested;
    if (alike && /^[ -]$/.test(text.slice(last.end, match.start))) last.end = match.end;
    else joined.push(match);
  }
  return joined;
}

/**
 * Members choose their own name and phone, so a match proves little. Certain are only their e-mail address and, in
 * their own records, their phone and the capitalised words of their names.
 */
export function matcherFor({ email, names, phones }: Person, otherNames: string[]): Matcher {
  const address = new RegExp(emailAddress(email), 'gu');
  const numbers = phones.flatMap(phoneNumber).map(wholeWords);
  const fullNames = severalWords(names)
    .toSorted((a, b) => b.length - a.length)
    .map((words) => ({
      pattern: wholeWords(fullName(words)),
      unique: !otherNames.some((other) => words.every((word) => contains(other, word))),
    }));
  const singleWords = names.flatMap(tellingWords).map((word) => wholeWords(spelled(word)));
  const inflections = names.flatMap(tellingWords).map(inflected);
  const colleaguesIn = fullNameFinder(otherNames);
  const struck = new RegExp(DELETED_USER, 'g');

  return (text, own) => {
    const matches = spansOf(text, address).map((span) => ({ ...span, certain: true, suggested: true }));
    const untouchable = [LINKS, struck].flatMap((pattern) => spansOf(text, pattern));
    const named = once(() => colleaguesIn(text));
    const inColleaguesName = (span: Span): boolean =>
      named().some((name) => overlap(name, span) && name.end - name.start > span.end - span.start);

    /** Earlier matches go before later ones that overlap them. */
    function add(pattern: RegExp, when: (words: string) => boolean, certain: boolean, suggested = false): void {
      for (const span of spansOf(text, pattern)) {
        if (!when(text.slice(span.start, span.end))) continue;
        if ([...matches, ...untouchable].some((taken) => overlap(taken, span))) continue;
        const theirs = !inColleaguesName(span);
        matches.push({ ...span, certain: theirs && certain, suggested: theirs && suggested });
      }
    }

    for (const pattern of numbers) add(pattern, () => true, own);
    for (const { pattern, unique } of fullNames) add(pattern, (words) => !own || isWrittenAsName(words), own, unique);
    for (const pattern of singleWords) add(pattern, isCapitalised, own);
    for (const { pattern, unique } of fullNames) add(pattern, () => true, false, unique);
    for (const pattern of singleWords) add(pattern, (word) => !/^\p{Ll}{2}$/u.test(word), false);
    for (const pattern of inflections) add(pattern, (word) => !/^\p{Ll}/u.test(word), false);
    return joinNeighbours(text, matches);
  };
}
