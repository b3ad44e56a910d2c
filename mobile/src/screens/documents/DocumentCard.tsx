import { formatDay } from '@corporate-car/domain/dates';
import { documentName, type Document, type DocumentType, type OwnerType } from '@corporate-car/domain/documents';
import { describeExpiry, describeGap, gapAfter, statusOn } from '@corporate-car/domain/validity';
import { sentenceCase } from '@corporate-car/domain/words';
import type { ReactNode } from 'react';
import { SmallButton } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { RecordCard, type Line } from '../../components/RecordCard';
import { StatusTag } from '../../components/Tag';
import { Hint, Text } from '../../components/Text';
import { useAccount, type AccountView } from '../../hooks/useAccount';
import { go } from '../../navigation/go';

export const mayWrite = (
  { manager, user }: AccountView,
  { ownerId, type }: Pick<Document, 'ownerId' | 'type'>,
): boolean => manager || (ownerId === user.id && type === 'license');

/** What an owner's file usually starts with. */
export const firstTypeFor = (ownerType?: OwnerType): DocumentType => (ownerType === 'driver' ? 'license' : 'insurance');

function labelsOf(document: Document, today: string): Line[] {
  const { expiresOn, validFrom, nextReminderOn } = document;
  const gap = !document.retired && gapAfter(document);
  return [
    ['time-outline', expiresOn ? sentenceCase(describeExpiry(expiresOn, today)) : 'Does not expire'],
    ['play-outline', validFrom > today && !document.retired && `Starts ${formatDay(validFrom)}`, 'violet'],
    ['checkmark-done-outline', document.successorId && 'Renewed', 'good'],
    ['remove-circle-outline', gap && describeGap(gap), 'bad'],
    ['archive-outline', document.retired && 'No longer needed'],
    [
      'notifications-outline',
      nextReminderOn && nextReminderOn >= today && `Next reminder ${formatDay(nextReminderOn)}`,
    ],
  ];
}

/** The badge is worked out here, so that it stays right on a phone that has been offline for weeks. */
export function DocumentCard({
  document,
  whole,
  children,
}: {
  document: Document;
  whole?: boolean;
  children?: ReactNode;
}): ReactNode {
  const account = useAccount();
  const { id, expiresOn } = document;
  const status = statusOn(expiresOn, account.today);
  const renewable =
    !whole && status !== 'valid' && document.watched && !document.successorId && mayWrite(account, document);
  return (
    <RecordCard
      icon={
        document.type === 'license' ? 'id-card' : document.type === 'insurance' ? 'shield-checkmark' : 'document-text'
      }
      gradient="teal"
      title={documentName(document)}
      tag={<StatusTag status={status} quiet={!document.watched} />}
      onPress={whole ? undefined : () => go('Document', { id })}
      lines={[
        [document.ownerType === 'vehicle' ? 'car-outline' : 'person-outline', document.ownerName, 'brand'],
        ...labelsOf(document, account.today),
      ]}
    >
      <Row wrap spread>
        <Column gap={0} style={{ flexShrink: 1 }}>
          <Text type="label" selectable>
            {document.number}
          </Text>
          <Hint>
            {expiresOn
              ? `${formatDay(document.validFrom)} – ${formatDay(expiresOn)}`
              : `From ${formatDay(document.validFrom)}`}
          </Hint>
        </Column>
        {renewable && (
          <SmallButton
            label="Renew"
            look="filled"
            about={documentName(document)}
            onPress={() => go('DocumentStep', { id, step: 'renew' })}
          />
        )}
      </Row>
      {children}
    </RecordCard>
  );
}
