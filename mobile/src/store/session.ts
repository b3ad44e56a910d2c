import type { User } from '@corporate-car/domain/accounts';
import type { Company } from '@corporate-car/domain/companies';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { QueueItem } from '../offline/queueItems';

export interface Account {
  server: string;
  user: User;
  company: Company;
}

interface Session {
  /** Undefined until the device's storage has been read; null when nobody is signed in. */
  account?: Account | null;
  lastServer?: string;
  signOutReason?: string;
  offline: boolean;
  queue: QueueItem[];
  /** For each dismissed banner, what it was counting. */
  dismissed: Record<string, string>;
}

const initialState: Session = { offline: false, queue: [], dismissed: {} };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    accountChanged: (session, { payload }: PayloadAction<Account>) => void (session.account = payload),
    signedOut: (_session, { payload }: PayloadAction<Pick<Session, 'lastServer' | 'signOutReason'>>) => ({
      ...initialState,
      account: null,
      ...payload,
    }),
    reachChanged: (session, { payload }: PayloadAction<boolean>) => void (session.offline = !payload),
    queueChanged: (session, { payload }: PayloadAction<QueueItem[]>) => void (session.queue = payload),
    bannerDismissed: (session, { payload }: PayloadAction<Record<string, string>>) =>
      void Object.assign(session.dismissed, payload),
  },
});

export const { accountChanged, signedOut, reachChanged, queueChanged, bannerDismissed } = sessionSlice.actions;
