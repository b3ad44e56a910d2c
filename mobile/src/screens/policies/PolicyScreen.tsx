import { policyEndpoints } from '@corporate-car/domain/policies';
import { sentenceCase } from '@corporate-car/domain/words';
import type { ReactNode } from 'react';
import { write } from '../../api/calls';
import { useRead } from '../../api/reading';
import { Button, SmallButton } from '../../components/Button';
import { editAction } from '../../components/form/AddOrEdit';
import { Row } from '../../components/Layout';
import { RecordCard } from '../../components/RecordCard';
import { RemoveButton } from '../../components/RemoveButton';
import { PendingScreen, Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { showDone } from '../../components/Toasts';
import { useAccount } from '../../hooks/useAccount';
import { useSeen } from '../../hooks/useSeen';
import { go, useParams } from '../../navigation/go';
import { PolicyTag } from './PoliciesScreen';
import { PolicyText } from './PolicyText';

export function PolicyScreen(): ReactNode {
  const [{ id }] = useParams('Policy');
  const { manager, when } = useAccount();
  const reading = useRead(policyEndpoints.get, { id });
  useSeen(`/policies/${id}`);
  const policy = reading.data;
  if (reading.failure?.code === 'archived') {
    return (
      <Screen title="Policy">
        <EmptyState icon="archive-outline" title="Archived" hint={reading.failure.message} />
      </Screen>
    );
  }
  if (!policy) return <PendingScreen title="Policy" reading={reading} />;
  const { status, requiresAck, publishedAt, version } = policy;
  return (
    <Screen
      title={sentenceCase(policy.kind)}
      reload={reading.reload}
      actions={[manager && editAction(() => go('PolicyForm', { id }))]}
    >
      <RecordCard
        icon="book"
        title={policy.title}
        tag={<PolicyTag policy={policy} />}
        lines={[['calendar-outline', publishedAt && when(publishedAt)]]}
      >
        <PolicyText text={policy.bodyMd} />
      </RecordCard>
      {!manager && requiresAck && !policy.ackedAt && (
        <Button
          label="I have read"
          icon="checkmark-outline"
          onPress={() => write(policyEndpoints.ack, { id, version })}
        />
      )}
      {manager && (
        <>
          {status !== 'published' && (
            <Button
              label="Publish"
              icon="megaphone-outline"
              onPress={async () => showDone('Policy published', await write(policyEndpoints.publish, { id }))}
            />
          )}
          <Row wrap>
            {requiresAck && status !== 'draft' && (
              <SmallButton label="Who has read it" icon="people-outline" onPress={() => go('PolicyAcks', { id })} />
            )}
            {status === 'published' && (
              <SmallButton
                label="Archive"
                icon="archive-outline"
                onPress={async () => showDone('Policy archived', await write(policyEndpoints.archive, { id }))}
              />
            )}
            {status === 'draft' && (
              <RemoveButton
                label="Delete draft"
                warning="It goes for good."
                remove={() => write(policyEndpoints.remove, { id })}
              />
            )}
          </Row>
        </>
      )}
    </Screen>
  );
}
