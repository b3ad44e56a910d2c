import { dayIn, formatInstant, timeIn, wallTime } from '@corporate-car/domain/dates';
import { isManager } from '@corporate-car/domain/members';
import { moneyFormatter } from '@corporate-car/domain/money';
import { lruMemoize } from '@reduxjs/toolkit';
import { getCalendars, getLocales } from 'expo-localization';
import { createContext, useContext } from 'react';
import type { Account } from '../store/session';
import { useNow } from './useNow';

export const deviceZone = (): string => getCalendars()[0]?.timeZone ?? 'UTC';

/** The signed-in member, and how their company tells time and money. */
export interface AccountView extends Account {
  manager: boolean;
  today: string;
  money: (minor: number) => string;
  dayOf: (at: string) => string;
  timeOf: (at: string) => string;
  /** "Thu 3 Jun, 09:00", with the year when it is not this one. */
  when: (at: string) => string;
  /** " (Berlin time)" on a device whose clock shows another time, and otherwise empty. */
  zoneNote: string;
}

const viewOf = lruMemoize((account: Account, today: string, abroad: boolean): AccountView => {
  const { timeZone } = account.company;
  const dayOf = (at: string): string => dayIn(at, timeZone);
  return {
    ...account,
    today,
    dayOf,
    manager: isManager(account.user.role),
    money: moneyFormatter(account.company, getLocales()[0]?.languageTag),
    timeOf: (at) => timeIn(at, timeZone),
    when: (at) => formatInstant(at, timeZone, dayOf(at).startsWith(today.slice(0, 4)) ? 'EEE d MMM' : 'd MMM yyyy'),
    zoneNote: abroad ? ` (${timeZone.replace(/.*\//, '').replaceAll('_', ' ')} time)` : '',
  };
});

/** Follows the company's midnight, with or without a connection. */
export function useAccountView(account: Account): AccountView {
  const now = useNow();
  const { timeZone } = account.company;
  return viewOf(account, dayIn(now, timeZone), wallTime(now, timeZone) !== wallTime(now, deviceZone()));
}

export const AccountContext = createContext<AccountView | null>(null);

export function useAccount(): AccountView {
  const view = useContext(AccountContext);
  if (!view) throw new Error('Nobody is signed in');
  return view;
}
