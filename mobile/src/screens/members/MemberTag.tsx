import type { Member } from '@corporate-car/domain/members';
import type { ReactNode } from 'react';
import { StatusTag } from '../../components/Tag';
import { useNow } from '../../hooks/useNow';

export function MemberTag({ member: { status, codeExpiresAt } }: { member: Member }): ReactNode {
  const now = useNow();
  const lapsed = status === 'pending' && (codeExpiresAt === null || Date.parse(codeExpiresAt) <= now);
  return <StatusTag status={lapsed ? 'expired' : status} />;
}
