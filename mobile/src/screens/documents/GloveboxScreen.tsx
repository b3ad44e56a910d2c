import { documentEndpoints, documentName, kindOf } from '@corporate-car/domain/documents';
import { isInForce, isReplaced } from '@corporate-car/domain/validity';
import type { ReactNode } from 'react';
import { useRead } from '../../api/reading';
import { Grid } from '../../components/Layout';
import { Attachment } from '../../components/media/Attachments';
import { DetailLine } from '../../components/RecordCard';
import { PendingScreen, Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useAccount } from '../../hooks/useAccount';
import { go } from '../../navigation/go';
import { DocumentCard } from './DocumentCard';

export function GloveboxScreen(): ReactNode {
  const { today, when } = useAccount();
  const reading = useRead(documentEndpoints.glovebox, undefined);
  if (!reading.data) return <PendingScreen title="Glovebox" reading={reading} />;
  const { items, syncedAt } = reading.data;
  // What is in force today, and what has lapsed with nothing in its place, which a driver must know.
  const inForce = items.filter((document) => isInForce(document, today));
  const lapsed = items.filter(
    (old) =>
      old.validFrom <= today &&
      !isReplaced(old, today) &&
      !inForce.some((each) => each.ownerId === old.ownerId && kindOf(each) === kindOf(old)),
  );
  const shown = [...lapsed, ...inForce].sort(
    (a, b) => a.ownerType.localeCompare(b.ownerType) || a.ownerName.localeCompare(b.ownerName),
  );
  return (
    <Screen title="Glovebox" width="page" reload={reading.reload}>
      <DetailLine line={['cloud-done-outline', `Last synced ${when(syncedAt)}. It works without a signal.`]} />
      {shown.length === 0 && (
        <EmptyState
          icon="wallet-outline"
          title="Nothing in the glovebox"
          hint="Your licence and your cars’ documents appear here once they are on file."
          action={{ label: 'Open Documents', onPress: () => go('Documents') }}
        />
      )}
      <Grid least={400}>
        {shown.map((document) => (
          <DocumentCard key={document.id} document={{ ...document, nextReminderOn: null }} whole>
            {document.scanPath && (
              <Attachment file={document.scanPath} label={`${documentName(document)} scan`} large />
            )}
          </DocumentCard>
        ))}
      </Grid>
    </Screen>
  );
}
