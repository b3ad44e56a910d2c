import { groupBy } from '@corporate-car/domain/lists';
import { notificationEndpoints, type Notification } from '@corporate-car/domain/notifications';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { write } from '../../api/calls';
import { usePages } from '../../api/reading';
import { toggled } from '../../components/form/ChoiceFields';
import { ListScreen } from '../../components/ListScreen';
import { RecordCard } from '../../components/RecordCard';
import { Tag } from '../../components/Tag';
import { useAccount } from '../../hooks/useAccount';
import { go, openPath } from '../../navigation/go';
import { groupTitle } from '../../offline/notices';
import { reportError } from '../../services/crashReports';
import { CATEGORIES } from './categories';

function NoticeCard({ notice }: { notice: Notification }): ReactNode {
  const { id, read, refPath } = notice;
  function open(): void {
    if (!read) write(notificationEndpoints.update, { id, read: true }).catch(reportError);
    openPath(refPath);
  }
  return (
    <RecordCard
      icon={CATEGORIES[notice.category].icon}
      stripe={read ? 'neutral' : notice.urgent ? 'bad' : 'brand'}
      title={notice.title}
      onPress={open}
      lines={[
        ['chatbox-outline', notice.body],
        [
          'time-outline',
          `${useAccount().when(notice.createdAt)}${read ? '' : ' · Unread'}`,
          read ? undefined : 'brand',
        ],
      ]}
    />
  );
}

/** From this many, a day's reminders fold into one card. */
const GROUP_FROM = 3;

export function NotificationsScreen(): ReactNode {
  const pages = usePages(notificationEndpoints.list, {});
  const [unfolded, setUnfolded] = useState<(string | null)[]>([]);
  const groups = [...groupBy(pages.data ?? [], (notice) => notice.groupKey ?? notice.id).values()];
  const rows = groups.flatMap<Notification | (typeof groups)[number]>((group) =>
    group.length < GROUP_FROM ? group : [group, ...(unfolded.includes(group[0].groupKey) ? group : [])],
  );

  // Pages that fold into a few cards leave nothing to scroll, so the next ones are fetched without it.
  const fill = useEffectEvent(() => rows.length < 20 && pages.loadMore());
  useEffect(() => void fill(), [pages.data]);

  function render(row: (typeof rows)[number]): ReactNode {
    if (!Array.isArray(row)) return <NoticeCard notice={row} />;
    const [first] = row;
    const unread = row.some(({ read }) => !read);
    const more = pages.hasMore && row === groups.at(-1) ? '+' : '';
    return (
      <RecordCard
        icon="albums"
        stripe={unread ? 'brand' : 'neutral'}
        title={groupTitle(first)}
        tag={<Tag label={`${row.length}${more}`} tone={unread ? 'brand' : 'neutral'} />}
        onPress={() => setUnfolded(toggled(unfolded, first.groupKey))}
        lines={[
          ['chevron-expand-outline', unfolded.includes(first.groupKey) ? 'Hide them' : `${first.title}, and more`],
        ]}
      />
    );
  }

  return (
    <ListScreen
      title="Notifications"
      width="form"
      pages={{ ...pages, data: pages.data && rows }}
      render={render}
      actions={[
        {
          label: 'Mark all read',
          icon: 'checkmark-done-outline',
          onPress: () => write(notificationEndpoints.markRead, {}),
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
