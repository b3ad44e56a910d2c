import type { SignIn } from '@corporate-car/domain/accounts';
import { api } from '../api/api';
import { connect, hangUp, keepTokens } from '../api/http';
import { openCache, wipeCache } from '../offline/cache';
import { wipeMedia } from '../offline/media';
import { forgetNotices } from '../offline/notices';
import { forgetImports } from '../offline/sentImports';
import { closeOutbox, openOutbox } from '../offline/outbox';
import { reportError } from '../services/crashReports';
import { readValue, removeValue, writeValue } from '../storage/values';
import { accountChanged, reachChanged, signedOut, type Account } from './session';
import { store } from './store';

const ACCOUNT = 'account';
const LAST_SERVER = 'server';
/** Stored, since a sign-in can be refused in the background, long before anybody looks. */
const SIGN_OUT_REASON = 'signOutReason';

export const currentAccount = (): Account | null | undefined => store.getState().session.account;

/** Needs no network, so that the app opens with no signal. */
async function open(account: Account): Promise<void> {
  const { server, user } = account;
  const owner = `${server}:${user.id}`;
  connect({
    server,
    userId: user.id,
    onReach: (reachable) => store.dispatch(reachChanged(reachable)),
    onSignedOut: (reason) => void signOut(reason).catch(reportError),
  });
  await openCache(owner);
  store.dispatch(api.util.resetApiState());
  store.dispatch(accountChanged(account));
  openOutbox(owner);
}

let restoring: Promise<void> | undefined;

/** Once per launch, whether a person or the background fetch started it. */
export function restoreAccount(): Promise<void> {
  return (restoring ??= Promise.all([
    readValue<Account>(ACCOUNT),
    readValue<string>(LAST_SERVER),
    readValue<string>(SIGN_OUT_REASON),
  ])
    .catch(() => [])
    .then(([account, lastServer, signOutReason]) =>
      account ? open(account) : void store.dispatch(signedOut({ lastServer, signOutReason })),
    ));
}

export async function startSession(server: string, signIn: SignIn): Promise<void> {
  const account = { server, user: signIn.user, company: signIn.company };
  await keepTokens(signIn);
  await writeValue(ACCOUNT, account);
  await writeValue(LAST_SERVER, server);
  await removeValue(SIGN_OUT_REASON);
  await open(account);
}

export async function updateAccount(changes: Partial<Account>): Promise<void> {
  const before = currentAccount();
  if (!before || JSON.stringify({ ...before, ...changes }) === JSON.stringify(before)) return;
  store.dispatch(accountChanged({ ...before, ...changes }));
  await writeValue(ACCOUNT, currentAccount());
}

/** Unsent items stay on the device, for their author alone. A sign-out that the member did not ask for has a reason. */
export async function signOut(signOutReason?: string): Promise<void> {
  const account = currentAccount();
  if (!account) return;
  closeOutbox();
  try {
    await hangUp();
    // Another tab may already have signed someone else in.
    if (((await readValue<Account>(ACCOUNT)) ?? account).user.id !== account.user.id) return;
    await Promise.all([removeValue(ACCOUNT), wipeCache(), wipeMedia(), forgetNotices(), forgetImports()]);
    if (signOutReason) await writeValue(SIGN_OUT_REASON, signOutReason);
  } finally {
    store.dispatch(signedOut({ lastServer: account.server, signOutReason }));
    store.dispatch(api.util.resetApiState());
  }
}
