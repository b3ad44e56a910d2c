import { mayAdminister, memberEndpoints, ROLES, type Invite, type Role } from '@corporate-car/domain/members';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { choicesOf } from '../../components/Chips';
import { ChoiceField } from '../../components/form/ChoiceFields';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { orBlank, useForm } from '../../components/form/useForm';
import { Screen } from '../../components/Screen';
import { ShareLink } from '../../components/ShareLink';
import { useAccount } from '../../hooks/useAccount';
import { goBack } from '../../navigation/go';

function InviteCard({ invite }: { invite: Invite }): ReactNode {
  return (
    <Section
      icon="mail"
      title="Invite ready"
      subtitle={`Give it to ${invite.email}. It works once, until ${useAccount().when(invite.expiresAt)}, and is shown only now.`}
    >
      <ShareLink url={invite.inviteUrl} code={invite.inviteCode} />
    </Section>
  );
}

function InviteSomeone({ onInvited }: { onInvited: (invite: Invite) => void }): ReactNode {
  const { user } = useAccount();
  const form = useForm({
    defaults: { email: orBlank<string>(), role: 'driver' as Role },
    save: async (values, { send }) => onInvited(await send(memberEndpoints.invite, values)),
    amend: 'again',
    fixed: ['email'],
  });
  return (
    <FormScreen title="Invite" form={form} action="Create invite">
      <Section icon="person-add" title="New member" subtitle="You get a link, a QR code and a short code to pass on.">
        <TextField {...form.field('email', 'E-mail')} kind="email" />
        <ChoiceField
          {...form.field('role', 'Role')}
          choices={choicesOf(ROLES.filter((role) => mayAdminister(user.role, role)))}
        />
      </Section>
    </FormScreen>
  );
}

export function InviteScreen(): ReactNode {
  const [invite, setInvite] = useState<Invite>();
  if (!invite) return <InviteSomeone onInvited={setInvite} />;
  return (
    <Screen title="Invite">
      <InviteCard invite={invite} />
      <Button label="Done" onPress={goBack} />
    </Screen>
  );
}
