import {
  MENTIONS_PER_REVIEW,
  type deletionRequestEndpoints as api,
  type Mention,
} from '@corporate-car/domain/deletionRequests';
import type { ResultOf } from '@corporate-car/domain/endpoint';
import { groupBy, partition } from 'es-toolkit';
import type { Scope } from '../../context';
import { findPerson, otherNamesMatching, type Person } from '../../repositories/erasure';
import { waitingPlaces, type Place } from '../../repositories/namePlaces';
import { textsAt, textsMatching, type StoredText } from '../../repositories/narratives';
import { matcherFor, sievesFor, type Matcher } from './matcher';
import { keyOf, placeOf, relocate, wordsAt } from './places';

const CONTEXT_LENGTH = 70;

export interface Found {
  source: StoredText;
  place: Place;
  certain: boolean;
  /** It has been waiting since the erasure. */
  recorded?: true;
}

/** How to recognise a member who is not yet erased. */
export interface Search extends Person {
  userId: string;
  sieves: ReturnType<typeof sievesFor>;
  match: Matcher;
}

export async function searchFor(scope: Scope, userId: string): Promise<Search | undefined> {
  const person = await findPerson(scope, userId);
  if (!person) return undefined;
  const sieves = sievesFor(person);
  return { ...person, userId, sieves, match: matcherFor(person, await otherNamesMatching(scope, userId, sieves.any)) };
}

export async function findMentions(scope: Scope, { userId, sieves, match }: Search, lock: boolean): Promise<Found[]> {
  return (await textsMatching(scope, { userId, sieve: sieves.any }, lock)).flatMap((source) =>
    match(source.text, source.ownerId === userId).map((each) => ({
      source,
      place: placeOf(source, each),
      certain: each.certain,
    })),
  );
}

export async function waitingMentions(scope: Scope, userId: string, lock: boolean): Promise<Found[]> {
  const places = await waitingPlaces(scope, userId);
  const byText = groupBy(places, keyOf);
  return (await textsAt(scope, places, lock)).flatMap((source) =>
    relocate(source.text, byText[keyOf(source)] ?? []).map((place): Found => ({
      source,
      place,
      certain: false,
      recorded: true,
    })),
  );
}

/** Found by the name while it is known, and afterwards by their places. */
export async function mentionsOf(scope: Scope, userId: string): Promise<Found[]> {
  const search = await searchFor(scope, userId);
  return search ? findMentions(scope, search, false) : waitingMentions(scope, userId, false);
}

function describe({ source: { text, where, refPath }, place, certain }: Found): Mention {
  const [before, after] = [[...text.slice(0, place.start)], [...text.slice(place.start + place.length)]];
  return {
    id: place.id,
    where,
    refPath,
    before: (before.length > CONTEXT_LENGTH ? '…' : '') + before.slice(-CONTEXT_LENGTH).join(''),
    words: wordsAt(text, place),
    after: after.slice(0, CONTEXT_LENGTH).join('') + (after.length > CONTEXT_LENGTH ? '…' : ''),
    certain,
    suggested: certain || place.suggested,
  };
}

export function describeMentions(mentions: Found[]): ResultOf<typeof api.mentions> {
  const [certain, doubtful] = partition(mentions, (mention) => mention.certain);
  const likeliestFirst = partition(doubtful, ({ place }) => place.suggested).flat();
  return {
    items: [...certain, ...likeliestFirst.slice(0, MENTIONS_PER_REVIEW)].map(describe),
    more: Math.max(doubtful.length - MENTIONS_PER_REVIEW, 0),
  };
}
