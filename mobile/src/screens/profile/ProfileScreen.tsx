import { accountEndpoints } from '@corporate-car/domain/accounts';
import { DELETION_DEADLINE_DAYS, deletionRequestEndpoints } from '@corporate-car/domain/deletionRequests';
import { counted, sentenceCase } from '@corporate-car/domain/words';
import type { ReactNode } from 'react';
import { write } from '../../api/calls';
import { useRead } from '../../api/reading';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { confirmed } from '../../components/Dialog';
import { Submit } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { useForm, valuesOf } from '../../components/form/useForm';
import { RecordCard } from '../../components/RecordCard';
import { Screen } from '../../components/Screen';
import { PendingPart } from '../../components/States';
import { showDone } from '../../components/Toasts';
import { useAccount } from '../../hooks/useAccount';
import { go } from '../../navigation/go';
import { signOut, updateAccount } from '../../store/account';
import { useSession } from '../../store/store';
import { DeletionCard, WHAT_IS_ERASED } from '../members/DeletionRequestsScreen';

async function requestDeletion(): Promise<void> {
  const text = `Within ${DELETION_DEADLINE_DAYS} days your account is closed. ${WHAT_IS_ERASED}`;
  if (await confirmed({ title: 'Delete your data?', text, yes: 'Delete my data' }))
    await write(deletionRequestEndpoints.create, {});
}

export function ProfileScreen(): ReactNode {
  const { user, company } = useAccount();
  const unsent = useSession((session) => session.queue.length);
  const deletions = useRead(deletionRequestEndpoints.list, { userId: user.id });
  const deletion = deletions.data?.items[0];
  const form = useForm({
    defaults: valuesOf(user, 'displayName', 'phone'),
    save: async (_values, { send, changes }) => {
      await updateAccount({ user: await send(accountEndpoints.updateMe, changes) });
      showDone('Profile saved');
    },
  });

  async function leave(): Promise<void> {
    const question = {
      title: `${counted(unsent, 'item')} not sent`,
      text: 'What is unsent stays on this device for you alone, and goes when you next sign in here.',
      yes: 'Keep and sign out',
    };
    if (unsent === 0 || (await confirmed(question))) await signOut();
  }

  return (
    <Screen title="Profile">
      <Section icon="person" title={`${sentenceCase(user.role)} at ${company.name}`} subtitle={user.email}>
        <TextField {...form.field('displayName', 'Name')} kind="name" />
        <TextField {...form.field('phone', 'Phone')} kind="phone" hint="So that you can be called after an accident." />
        <Submit form={form} />
      </Section>
      <RecordCard icon="lock-closed" title="Change password" onPress={() => go('Password')} />
      <RecordCard
        icon="notifications"
        gradient="sky"
        title="Notification settings"
        onPress={() => go('NotificationSettings')}
      />
      {unsent > 0 && (
        <RecordCard
          icon="cloud-upload"
          title={`${counted(unsent, 'item')} waiting to be sent`}
          onPress={() => go('Outbox')}
        />
      )}
      <Button label="Sign out" icon="log-out-outline" look="outline" onPress={leave} />
      <PendingPart reading={deletions} name="Your data deletion status" />
      {deletion ? (
        <DeletionCard request={deletion} title="Data deletion requested" />
      ) : (
        deletions.data && <Button label="Request data deletion" look="plain" danger small onPress={requestDeletion} />
      )}
    </Screen>
  );
}
