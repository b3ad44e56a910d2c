import { DELETION_DEADLINE_DAYS, deletionRequestEndpoints } from '@corporate-car/domain/deletionRequests';
import type { Page } from '@corporate-car/domain/endpoint';
import { memberEndpoints, ROLES, type Member, type Role } from '@corporate-car/domain/members';
import { useState, type ReactNode } from 'react';
import { write } from '../../api/calls';
import { SmallButton } from '../../components/Button';
import { Section } from '../../components/Card';
import { choicesOf, Filters } from '../../components/Chips';
import { confirmed } from '../../components/Dialog';
import { Row } from '../../components/Layout';
import { RemoveButton } from '../../components/RemoveButton';
import { showDone, showFailure } from '../../components/Toasts';
import { useAccount } from '../../hooks/useAccount';
import { go } from '../../navigation/go';
import { CodeSheet, type IssuedCode } from './CodeSheet';

interface Props {
  member: Member;
  email: string;
  /** Undefined while they are not known. */
  cars: Page<{ plate: string }> | undefined;
}

function carsLost(cars: Props['cars']): string {
  if (!cars) return 'Any vehicles that they have are unassigned. ';
  const plates = cars.items.map(({ plate }) => plate).join(', ');
  return plates && `They are unassigned from ${plates}${cars.nextCursor ? ' and others' : ''}. `;
}

/** By its last digits, since either number may be written without the country code. */
function dutyWarning(phone: string | null, dutyNumber: string | null): string {
  const [theirs, duty] = [phone, dutyNumber].map((number) => number?.replace(/\D/g, '').slice(-8));
  return theirs && theirs === duty
    ? ' Their phone is the duty number, which drivers call after an accident. An admin can change it under Company.'
    : '';
}

export function AccessSection({ member, email, cars }: Props): ReactNode {
  const { userId, displayName, role, status } = member;
  const { user, company } = useAccount();
  const admin = user.role === 'admin';
  const [issued, setIssued] = useState<IssuedCode>();

  async function changeRole(next: Role): Promise<void> {
    const text =
      next === 'support'
        ? `${displayName} will see support tickets only. ${carsLost(cars)}Their licence is no longer watched. Changing back assigns no vehicle again.`
        : `What ${displayName} can see and do changes at once.`;
    if (next === role || !(await confirmed({ title: `Change the role to ${next}?`, text, yes: 'Change role' }))) return;
    const changed = await write(memberEndpoints.changeRole, { userId, role: next });
    showDone(`Role changed to ${changed.role}`);
  }

  async function issueResetCode(): Promise<void> {
    const { resetCode, resetUrl, expiresAt } = await write(memberEndpoints.issueResetCode, { userId });
    setIssued({ title: 'Reset code', code: resetCode, url: resetUrl, expiresAt });
  }

  async function inviteAgain(): Promise<void> {
    const { inviteCode, inviteUrl, expiresAt } = await write(memberEndpoints.invite, { email, role });
    setIssued({ title: 'Invite ready', code: inviteCode, url: inviteUrl, expiresAt });
  }

  async function beginErasure(): Promise<void> {
    const text = `You see what would change first. If you leave it there, it is done within ${DELETION_DEADLINE_DAYS} days, unless ${displayName} is invited again.`;
    if (await confirmed({ title: 'Open a deletion request?', text, yes: 'Open request' }))
      go('Erasure', { id: (await write(deletionRequestEndpoints.create, { userId })).id });
  }

  return (
    <Section icon="key" title="Access">
      {admin && status === 'active' && (
        <Filters
          wrap
          label="Role"
          choices={choicesOf(ROLES)}
          value={role}
          onChange={(next) => changeRole(next).catch(showFailure)}
        />
      )}
      <Row wrap>
        {status === 'active' ? (
          <SmallButton label="Issue a reset code" onPress={issueResetCode} />
        ) : (
          <SmallButton label="Invite again" onPress={inviteAgain} />
        )}
        {status !== 'removed' && (
          <RemoveButton
            label="Remove member"
            warning={`${displayName} loses access at once. ${carsLost(cars)}Their licence is no longer watched. Their records stay, and open ones are left to the managers.${dutyWarning(member.phone, company.dutyNumber)}`}
            remove={() => write(memberEndpoints.remove, { userId })}
          />
        )}
        {admin && status === 'removed' && (
          <SmallButton label="Erase their data" icon="trash-bin-outline" danger onPress={beginErasure} />
        )}
      </Row>
      {issued && <CodeSheet member={member} issued={issued} onClose={() => setIssued(undefined)} />}
    </Section>
  );
}
