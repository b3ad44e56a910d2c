import type { LiveEvent } from '@corporate-car/domain/events';

/** `recheck` makes a stream look its member up again, and end if they are signed out. */
export type Signal = LiveEvent | { type: 'recheck' } | { type: 'end' };
export type Listener = (signal: Signal) => void;

/** Carries signals to this server's open streams and, through `forward`, to those of other servers. */
export class Bus {
  forward?: (channels: string[], signal: Signal) => void;
  private readonly listeners = new Map<string, Set<Listener>>();

  subscribe(channels: string[], listener: Listener): () => void {
    for (const channel of channels)
      this.listeners.set(channel, (this.listeners.get(channel) ?? new Set()).add(listener));
    return () => {
      for (const channel of channels) {
        const listeners = this.listeners.get(channel);
        if (listeners?.delete(listener) && listeners.size === 0) this.listeners.delete(channel);
      }
    };
  }

  listenerCount(channel: string): number {
    return this.listeners.get(channel)?.size ?? 0;
  }

  publish(channels: string[], signal: Signal): void {
    this.deliver(channels, signal);
    this.forward?.(channels, signal);
  }

  deliver(channels: string[], signal: Signal): void {
    for (const listener of new Set(channels.flatMap((channel) => [...(this.listeners.get(channel) ?? [])])))
      listener(signal);
  }

  deliverToAll(signal: Signal): void {
    this.deliver([...this.listeners.keys()], signal);
  }
}
