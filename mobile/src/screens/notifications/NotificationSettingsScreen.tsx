import { FLEET } from '@corporate-car/domain/members';
import { reminderEndpoints } from '@corporate-car/domain/reminders';
import { useState, type ReactNode } from 'react';
import { refetch, write } from '../../api/calls';
import { useRead } from '../../api/reading';
import { Banner } from '../../components/Banner';
import { SmallButton } from '../../components/Button';
import { Section } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { ShareLink } from '../../components/ShareLink';
import { PendingPart } from '../../components/States';
import { Hint } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useResolved } from '../../hooks/useResolved';
import { askToNotify, mayNotify } from '../../services/deviceNotifications';
import { CategorySwitches } from './CategorySwitches';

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
  const { user } = useAccount();
  const [asked, setAsked] = useState(false);
  const allowed = useResolved(asked, mayNotify);
  const inFleet = FLEET.includes(user.role);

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
        <CategorySwitches />
      </Section>
      {inFleet && <CalendarFeed />}
    </Screen>
  );
}
