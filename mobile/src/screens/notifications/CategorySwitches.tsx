import { accountEndpoints } from '@corporate-car/domain/accounts';
import { FLEET } from '@corporate-car/domain/members';
import type { NotificationCategory, NotifPrefs } from '@corporate-car/domain/notifications';
import { Mutex } from 'async-mutex';
import { startTransition, useOptimistic, type ReactNode } from 'react';
import { write } from '../../api/calls';
import { Toggle } from '../../components/form/ChoiceFields';
import { showFailure } from '../../components/Toasts';
import { useAccount } from '../../hooks/useAccount';
import { updateAccount } from '../../store/account';
import { CATEGORIES } from './categories';

/** One at a time, or "off, on" could reach the server as "on, off". */
const saving = new Mutex();

const save = (notifPrefs: NotifPrefs): Promise<void> =>
  saving.runExclusive(async () => updateAccount({ user: await write(accountEndpoints.updateMe, { notifPrefs }) }));

/** A switch moves at once, and goes back if the server does not take the change. */
export function CategorySwitches(): ReactNode {
  const { user, manager } = useAccount();
  const [prefs, showChange] = useOptimistic(user.notifPrefs, (shown, change: NotifPrefs) => ({ ...shown, ...change }));
  const categories = (Object.keys(CATEGORIES) as NotificationCategory[]).filter(
    (category) => FLEET.includes(user.role) || category === 'chat',
  );

  const toggle = (change: NotifPrefs): void =>
    startTransition(async () => {
      showChange(change);
      await save(change).catch(showFailure);
    });

  return categories.map((category) => (
    <Toggle
      key={category}
      label={CATEGORIES[category].label}
      on={prefs[category] !== false}
      hint={manager && category === 'incident' ? 'Technical problems only. Accidents always come through.' : undefined}
      onChange={(on) => toggle({ [category]: on })}
    />
  ));
}
