import { PING_INTERVAL_MS } from '@corporate-car/domain/events';
import EventSource from 'react-native-sse';
import { watchPresence } from '../services/presence';
import { streamTarget } from './http';

const EVENTS = ['ping', 'change', 'notification', 'progress', 'resync', 'message', 'end'] as const;
/** The library keeps a stream's whole text in memory. */
const RECYCLE_MS = 10 * 60_000;
const LONGEST_WAIT_MS = 15_000;

/**
 * Keeps an event stream open while the app is in use. Whatever was sent between two connections is lost, so each new
 * one starts with `resync`. Returns a function that closes it.
 */
export function openStream(
  path: string,
  onEvent: (name: Exclude<(typeof EVENTS)[number], 'ping' | 'end'>, data?: unknown) => void,
): () => void {
  let source: EventSource<(typeof EVENTS)[number]> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let attempt = 0;
  let failures = 0;

  function drop(): void {
    attempt += 1;
    clearTimeout(timer);
    source?.removeAllEventListeners();
    source?.close();
  }

  function retry(): void {
    drop();
    timer = setTimeout(connect, Math.min(LONGEST_WAIT_MS, 500 * 2 ** failures++) * (0.5 + Math.random() / 2));
  }

  function expectPing(): void {
    clearTimeout(timer);
    timer = setTimeout(retry, PING_INTERVAL_MS * 2.5);
  }

  async function connect(): Promise<void> {
    drop();
    const mine = attempt;
    const target = await streamTarget(path).catch(() => undefined);
    if (mine !== attempt) return;
    if (!target) return retry();

    const recycleAt = Date.now() + RECYCLE_MS;
    source = new EventSource(target.url, {
      headers: target.headers,
      pollingInterval: 0,
      timeoutBeforeConnection: 0,
      lineEndingCharacter: '\n',
    });
    source.addEventListener('error', retry);
    source.addEventListener('open', () => {
      failures = 0;
      onEvent('resync');
    });
    for (const name of EVENTS) {
      source.addEventListener(name, ({ data }) => {
        expectPing();
        if (name !== 'ping' && name !== 'end') onEvent(name, JSON.parse(data ?? 'null'));
        else if (name === 'end' || Date.now() > recycleAt) retry();
      });
    }
    expectPing();
  }

  const unwatch = watchPresence((present) => (present ? void connect() : drop()));
  return () => {
    unwatch();
    drop();
  };
}
