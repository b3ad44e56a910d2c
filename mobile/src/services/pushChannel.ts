import type { NotifPrefs } from '@corporate-car/domain/notifications';
import { takeNewNotices, type Push } from '../offline/notices';
import { askToNotify } from './deviceNotifications';

export interface PushChannel {
  /** Resolves to whether the device may show notifications. Pushes reach the open app either way. */
  register(): Promise<boolean>;
  /** Returns a function that stops listening. */
  onReceive(listener: (push: Push) => void): () => void;
  unregister(): void;
}

/** Push without a vendor: the event stream says that there is news, and the server is asked what it is. */
class LocalPushChannel implements PushChannel {
  private readonly listeners = new Set<(push: Push) => void>();
  private checking = Promise.resolve();

  register(): Promise<boolean> {
    return askToNotify('at start');
  }

  onReceive(listener: (push: Push) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  unregister(): void {
    this.listeners.clear();
  }

  /** A check that fails loses nothing: the next one finds the same notices. */
  check(prefs: NotifPrefs): Promise<void> {
    const deliver = (pushes: Push[]): void =>
      pushes.forEach((push) => this.listeners.forEach((listener) => listener(push)));
    return (this.checking = this.checking.then(() => takeNewNotices(prefs)).then(deliver, () => {}));
  }
}

export const pushChannel = new LocalPushChannel();
