import { randomUUID } from 'node:crypto';
import { DELETED_USER } from '@corporate-car/domain/deletionRequests';
import { TOPICS } from '@corporate-car/domain/events';
import { ROLES } from '@corporate-car/domain/members';
import { partition } from 'es-toolkit';
import type { Scope } from '../../context';
import { recordErasure, type Erasure } from '../../repositories/deletionRequests';
import { deletePersonalRecords } from '../../repositories/erasure';
import { users } from '../../repositories/members';
import { forgetWaitingPlaces, savePlaces, type NamePlace } from '../../repositories/namePlaces';
import type { StoredText } from '../../repositories/narratives';
import { ledgerChanged } from '../backups/ledgerFile';
import { detach, discardUnused } from '../media/attachments';
import { endAccess } from '../members/members';
import { changed } from '../shared/live';
import { dropStaleNotices, saveStruck, strikeFromRemains } from './copies';
import { findMentions, searchFor, waitingMentions, type Found, type Search } from './mentions';
import { keyOf, strike } from './places';

/** Ids of mentions. One that is in neither list waits. */
interface Decisions {
  strike: string[];
  keep: string[];
}

/** Strikes what is certain or ticked, and records every place. Returns the mentions that still stand. */
async function applyDecisions(scope: Scope, userId: string, mentions: Found[], decisions: Decisions): Promise<Found[]> {
  const outcomeOf = ({ certain, place }: Found): NamePlace['outcome'] =>
    certain || decisions.strike.includes(place.id) ? 'struck' : decisions.keep.includes(place.id) ? 'kept' : 'waiting';
  const texts = new Map<string, StoredText>();
  const places = mentions.map((mention): NamePlace => {
    const { text } = texts.get(keyOf(mention.source)) ?? mention.source;
    // A text's mentions come from left to right, so each has moved by as much as the text has grown.
    const place = { ...mention.place, start: mention.place.start + text.length - mention.source.text.length };
    const outcome = outcomeOf(mention);
    if (outcome === 'struck') texts.set(keyOf(place), { ...mention.source, text: strike(text, place) });
    return {
      ...place,
      // Kept words match the name, so nothing may point at them: only which text was reviewed is recorded.
      ...(outcome === 'kept' && { start: 0, length: 0, checkByte: 0 }),
      id: mention.recorded ? place.id : randomUUID(),
      companyId: scope.company.id,
      userId,
      outcome,
    };
  });
  const [struck, standing] = partition(mentions, (mention) => outcomeOf(mention) === 'struck');
  await saveStruck(scope, [...texts.values()], struck);
  await savePlaces(scope, places);
  return standing;
}

async function erase(scope: Scope, search: Search, decisions: Decisions, reviewed: Set<string>): Promise<void> {
  const { userId } = search;
  await endAccess(scope, userId, 'erased');
  await detach(scope, await deletePersonalRecords(scope, userId));
  await discardUnused(scope, { uploaderId: userId });
  const [settled, open] = partition(
    await findMentions(scope, search, true),
    ({ source, certain }) => !certain && reviewed.has(keyOf(source)),
  );
  await dropStaleNotices(scope, search, [...settled, ...(await applyDecisions(scope, userId, open, decisions))]);
  await strikeFromRemains(scope, search);
  await users.update(scope, userId, { email: null, displayName: DELETED_USER, phone: null, notifPrefs: {} });
}

async function review(scope: Scope, userId: string, decisions: Decisions): Promise<void> {
  const mentions = await waitingMentions(scope, userId, true);
  await forgetWaitingPlaces(scope, userId);
  await applyDecisions(scope, userId, mentions, decisions);
}

/**
 * Deletes what is the member's own, and takes their name out of the text that the company keeps. Once they are erased,
 * it decides the mentions that still wait.
 */
export async function eraseMember(
  scope: Scope,
  erasure: Erasure,
  decisions: Decisions = { strike: [], keep: [] },
): Promise<void> {
  const search = await searchFor(scope, erasure.userId);
  await (search ? erase(scope, search, decisions, new Set()) : review(scope, erasure.userId, decisions));
  await recordErasure(scope, erasure);
  ledgerChanged(scope);
  for (const topic of TOPICS) changed(scope, topic, { roles: ROLES.filter((role) => role !== 'driver') });
}

/** For a member whom a backup brought back. Nobody is asked again about the texts that are `reviewed`. */
export async function eraseAgain(scope: Scope, erasure: Erasure, reviewed: Set<string>): Promise<void> {
  const search = await searchFor(scope, erasure.userId);
  if (!search) return;
  await erase(scope, search, { strike: [], keep: [] }, reviewed);
  await recordErasure(scope, erasure);
}
