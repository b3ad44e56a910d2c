import type { NotificationCategory } from '@corporate-car/domain/notifications';
import type { IconName } from '../../components/Icon';

export const CATEGORIES: Record<NotificationCategory, { label: string; icon: IconName }> = {
  request: { label: 'Service requests', icon: 'construct' },
  maintenance: { label: 'Visit and maintenance reminders', icon: 'alarm' },
  document: { label: 'Documents', icon: 'document-text' },
  fine: { label: 'Fines', icon: 'receipt' },
  incident: { label: 'Incidents', icon: 'warning' },
  chat: { label: 'Chat and support', icon: 'chatbubbles' },
  policy: { label: 'Policies', icon: 'book' },
};
