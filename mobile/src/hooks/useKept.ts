import { useState } from 'react';

/** A record or, once it can no longer be read, the last that was seen of it, so that a form on it keeps its typing. */
export function useKept<T>(record: T | undefined, id: string | undefined): T | undefined {
  const [kept, keep] = useState({ id, record });
  if (id !== kept.id || (record !== undefined && record !== kept.record)) keep({ id, record });
  return record ?? (id === kept.id ? kept.record : undefined);
}
