/** What stays in a box once `sent` has gone from it: whatever was typed meanwhile. */
export const typedSince = (sent: string, now: string): string =>
  now.startsWith(sent) ? now.slice(sent.length).trimStart() : now;
