import { sentenceCase } from '@corporate-car/domain/words';
import type { ReactNode } from 'react';
import { RADIUS, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** How every status of every kind of record looks. Without a word of its own, it reads as its name. */
const STATUSES = {
  new: ['amber', 'sparkles'],
  scheduled: ['violet', 'calendar'],
  in_progress: ['sky', 'construct'],
  done: ['green', 'checkmark-circle'],
  cancelled: ['neutral', 'close-circle'],
  slot_passed: ['bad', 'alarm'],
  late: ['bad', 'alarm'],
  valid: ['good', 'checkmark-circle'],
  expiring: ['caution', 'time'],
  expired: ['bad', 'alert-circle'],
  missing: ['bad', 'help-circle'],
  gap: ['caution', 'remove-circle'],
  ok: ['good', 'checkmark-circle', 'On track'],
  due_soon: ['caution', 'time'],
  overdue: ['bad', 'alert-circle'],
  accepted: ['good', 'checkmark-circle'],
  held: ['caution', 'pause-circle'],
  void: ['neutral', 'close-circle'],
  unpaid: ['amber', 'wallet'],
  pending_confirmation: ['violet', 'hourglass'],
  disputed: ['sky', 'hand-left'],
  paid: ['green', 'checkmark-circle'],
  reported: ['bad', 'alert-circle'],
  acknowledged: ['violet', 'eye'],
  resolved: ['green', 'checkmark-circle'],
  draft: ['amber', 'create'],
  published: ['green', 'checkmark-circle'],
  archived: ['neutral', 'archive'],
  open: ['amber', 'ellipse'],
  answered: ['green', 'chatbubble'],
  closed: ['neutral', 'checkmark-done'],
  pending: ['amber', 'mail'],
  active: ['green', 'checkmark-circle'],
  removed: ['neutral', 'close-circle'],
  received: ['amber', 'time'],
  waiting: ['amber', 'time'],
  failed: ['bad', 'alert-circle'],
} satisfies Record<string, [Tone, IconName, string?]>;

export type Status = keyof typeof STATUSES;
export const toneOf = (status: Status): Tone => STATUSES[status][0];

export function Tag({ label, tone, icon }: { label: string; tone: Tone; icon?: IconName }): ReactNode {
  const { ink, wash } = useTheme().tones[tone];
  return (
    <Row
      gap={4}
      style={{
        maxWidth: '100%',
        paddingHorizontal: 10,
        paddingVertical: 4,
        borderRadius: RADIUS.control,
        backgroundColor: wash,
      }}
    >
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text type="tag" color={ink}>
        {label}
      </Text>
    </Row>
  );
}

/** `quiet` is for a status that no longer calls for anything, such as that of a renewed document. */
export function StatusTag({ status, label, quiet }: { status: Status; label?: string; quiet?: boolean }): ReactNode {
  const [tone, icon, word]: [Tone, IconName, string?] = STATUSES[status];
  return <Tag label={label ?? word ?? sentenceCase(status)} tone={quiet ? 'neutral' : tone} icon={icon} />;
}

export function Count({ count }: { count: number | undefined }): ReactNode {
  const theme = useTheme();
  if (!count) return null;
  return (
    <Row
      style={{
        minWidth: 20,
        paddingHorizontal: 5,
        paddingVertical: 2,
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
        backgroundColor: theme.tones.bad.ink,
      }}
    >
      <Text type="count" color={theme.onBrand} numberOfLines={1} allowFontScaling={false}>
        {count > 99 ? '99+' : count}
      </Text>
    </Row>
  );
}
