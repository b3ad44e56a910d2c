import { notificationEndpoints, type Notification } from '@corporate-car/domain/notifications';
import type { ReactNode } from 'react';
import { write } from '../../api/calls';
import { usePages } from '../../api/reading';
import { SmallButton } from '../../components/Button';
import { ListScreen } from '../../components/ListScreen';
import { RecordCard } from '../../components/RecordCard';
import { Tag } from '../../components/Tag';
import { useAccount } from '../../hooks/useAccount';
import { go, openPath, useParams } from '../../navigation/go';
import { groupTitle } from '../../offline/notices';
import { reportError } from '../../services/crashReports';
import { CATEGORIES } from './categories';

function open({ id, read, refPath, groupKey, groupSize }: Notification): void {
  if (groupKey && groupSize > 1) return go('Notifications', { groupKey });
  if (!read) write(notificationEndpoints.update, { id, read: true }).catch(reportError);
  openPath(refPath);
}

function NoticeCard({ notice }: { notice: Notification }): ReactNode {
  const { when } = useAccount();
  const { read, title, groupSize } = notice;
  const group = groupSize > 1;
  const tone = read ? 'neutral' : notice.urgent ? 'bad' : 'brand';
  return (
    <RecordCard
      icon={group ? 'albums' : CATEGORIES[notice.category].icon}
      stripe={tone}
      title={group ? groupTitle(notice) : title}
      tag={group && <Tag label={groupSize.toLocaleString()} tone={tone} />}
      onPress={() => open(notice)}
      lines={[
        ['chatbox-outline', group ? `${title}, and more` : notice.body],
        ['time-outline', `${when(notice.createdAt)}${read ? '' : ' · Unread'}`, read ? undefined : 'brand'],
      ]}
    />
  );
}

export function NotificationsScreen(): ReactNode {
  const [{ groupKey }, setParams] = useParams('Notifications');
  return (
    <ListScreen
      title="Notifications"
      width="form"
      pages={usePages(notificationEndpoints.list, groupKey ? { groupKey } : { folded: true })}
      render={(notice) => <NoticeCard notice={notice} />}
      header={
        groupKey !== undefined && (
          <SmallButton label="All notifications" icon="arrow-back" onPress={() => setParams({ groupKey: undefined })} />
        )
      }
      actions={[
        {
          label: groupKey ? 'Mark these read' : 'Mark all read',
          icon: 'checkmark-done-outline',
          onPress: () => write(notificationEndpoints.markRead, { groupKey }),
        },
        { label: 'Settings', icon: 'settings-outline', onPress: () => go('NotificationSettings') },
      ]}
      empty={{
        icon: 'notifications-outline',
        title: 'No notifications',
        hint: 'Reminders and news about your cars appear here.',
      }}
    />
  );
}
