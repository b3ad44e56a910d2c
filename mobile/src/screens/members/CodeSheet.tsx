import type { Member } from '@corporate-car/domain/members';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ShareLink } from '../../components/ShareLink';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useNow } from '../../hooks/useNow';

export interface IssuedCode {
  title: string;
  code: string;
  url: string;
  expiresAt: string;
}

interface Props {
  member: Member;
  issued: IssuedCode;
  onClose: () => void;
}

/** An invite or reset code, for as long as it works. */
export function CodeSheet({ member, issued: { title, code, url, expiresAt }, onClose }: Props): ReactNode {
  const [{ when }, now] = [useAccount(), useNow()];
  // The member that was on screen when the code was issued does not know of it yet.
  const [before] = useState(member);
  const works = (member === before || member.codeExpiresAt === expiresAt) && Date.parse(expiresAt) > now;
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView contentContainerStyle={{ gap: 12 }}>
        <Text muted>
          {works
            ? `Give it to ${member.displayName}. It works once, until ${when(expiresAt)}, and is shown only now.`
            : 'This code no longer works: it has been used or replaced, or has run out.'}
        </Text>
        {works && <ShareLink url={url} code={code} />}
      </ScrollView>
    </Sheet>
  );
}
