import { accountEndpoints } from '@corporate-car/domain/accounts';
import { FLEET } from '@corporate-car/domain/members';
import type { NotificationCategory } from '@corporate-car/domain/notifications';
import { reminderEndpoints } from '@corporate-car/domain/reminders';
import { useState, type ReactNode } from 'react';
import { refetch, write } from '../../api/calls';
import { useRead } from '../../api/reading';
import { Banner } from '../../components/Banner';
import { SmallButton } from '../../components/Button';
import { Section } from '../../components/Card';
import { Toggle } from '../../components/form/ChoiceFields';
import { Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { ShareLink } from '../../components/ShareLink';
import { PendingPart } from '../../components/States';
import { Hint } from '../../components/Text';
import { showFailure } from '../../components/Toasts';
import { useAccount } from '../../hooks/useAccount';
import { useResolved } from '../../hooks/useResolved';
import { askToNotify, mayNotify } from '../../services/deviceNotifications';
import { CATEGORIES } from './categories';

function CalendarFeed(): ReactNode {
  const feed = useRead(reminderEndpoints.feedStatus, undefined);
  const enabled = feed.data?.enabled;
  const [url, setUrl] = useState<string>();
  return (
    <Section
      icon="calendar"
      title="Calendar feed"
      subtitle="Visits and expiry dates in your own calendar, which reminds you while this app is closed."
    >
      {url && (
        <>
          <Hint>
            Subscribe to this address in your calendar app. It is shown only now, and anyone who has it can read the
            dates.
          </Hint>
          <ShareLink url={url} />
        </>
      )}
      <PendingPart reading={feed} name="The feed’s setting" />
      {feed.data && (
        <Row wrap>
          <SmallButton
            label={enabled ? 'Get a new address' : 'Turn on'}
            onPress={async () => setUrl((await write(reminderEndpoints.startFeed, undefined)).url)}
          />
          {enabled && (
            <SmallButton
              label="Turn off"
              danger
              onPress={() => write(reminderEndpoints.stopFeed, undefined).then(() => setUrl(undefined))}
            />
          )}
        </Row>
      )}
    </Section>
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const { user, manager } = useAccount();
  const [asked, setAsked] = useState(false);
  const allowed = useResolved(asked, mayNotify);
  const inFleet = FLEET.includes(user.role);
  const categories = (Object.keys(CATEGORIES) as NotificationCategory[]).filter(
    (category) => inFleet || category === 'chat',
  );

  async function ask(): Promise<void> {
    await askToNotify('on request');
    refetch(['me']);
    setAsked(true);
  }

  return (
    <Screen title="Notification settings">
      {allowed === false && (
        <Banner
          tone="caution"
          icon="notifications-off"
          title="This device shows no notifications"
          text={`The list in the app still fills.${asked ? ' Allow them in the device’s or browser’s settings.' : ''}`}
        >
          {!asked && <SmallButton label="Allow notifications" onPress={ask} />}
        </Banner>
      )}
      <Section
        icon="notifications"
        title="Banners and sounds"
        subtitle="What is switched off still appears in the list."
      >
        {categories.map((category) => (
          <Toggle
            key={category}
            label={CATEGORIES[category].label}
            on={user.notifPrefs[category] !== false}
            hint={
              manager && category === 'incident' ? 'Technical problems only. Accidents always come through.' : undefined
            }
            onChange={(on) => write(accountEndpoints.updateMe, { notifPrefs: { [category]: on } }).catch(showFailure)}
          />
        ))}
      </Section>
      {inFleet && <CalendarFeed />}
    </Screen>
  );
}
