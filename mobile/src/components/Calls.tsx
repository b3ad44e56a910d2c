import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useAccount } from '../hooks/useAccount';
import { useHome } from '../hooks/useHome';
import { Button, SmallButton } from './Button';

const digitsOf = (phone: string): string => phone.replace('(0)', '').replace(/[^\d+]/g, '');

export const dial = (phone: string): Promise<unknown> => openURL(`tel:${digitsOf(phone)}`);

/** Android reads the body after `?` and iOS after `&`, so the address has both. */
export const writeText = (phone: string, body: string): Promise<unknown> =>
  openURL(`sms:${digitsOf(phone)}?&body=${encodeURIComponent(body)}`);

export const Call = ({ who, phone }: { who: string; phone: string | null }): ReactNode =>
  phone && (
    <SmallButton
      label={`Call ${who} · ${phone.replaceAll(' ', '\u00a0')}`}
      icon="call-outline"
      onPress={() => dial(phone)}
    />
  );

export function CallManagers(): ReactNode {
  const managers = useHome().data?.managers ?? [];
  return managers.map(({ displayName, phone }, index) => (
    <Call key={index} who={managers.length > 1 ? `manager ${displayName}` : 'manager'} phone={phone} />
  ));
}

export function CallEmergency(): ReactNode {
  const { emergencyNumber } = useAccount().company;
  return (
    <Button label={`Call ${emergencyNumber}`} icon="call-outline" danger small onPress={() => dial(emergencyNumber)} />
  );
}
