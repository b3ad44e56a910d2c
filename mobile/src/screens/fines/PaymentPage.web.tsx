import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Button } from '../../components/Button';

/** Payment pages refuse to be framed, so a browser opens a tab. */
export const PaymentPage = ({ url }: { url: string }): ReactNode => (
  <Button label="Open payment page" icon="open-outline" look="outline" onPress={() => Linking.openURL(url)} />
);
