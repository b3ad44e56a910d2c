import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { shareText } from '../services/outside';
import { RADIUS, useTheme } from '../theme';
import { SmallButton } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { showDone } from './Toasts';

/** A link to hand to someone: as a QR code, as text, and as the short code inside it. */
export function ShareLink({ url, code }: { url: string; code?: string }): ReactNode {
  const theme = useTheme();
  return (
    <Column style={{ alignItems: 'center' }}>
      <View
        role="img"
        aria-label="QR code of the link"
        style={{ padding: 16, borderRadius: RADIUS.control, backgroundColor: theme.white }}
      >
        <QRCode value={url} size={180} color={theme.black} backgroundColor={theme.white} />
      </View>
      {code && (
        <Text type="title" testID="code" selectable center>
          {code}
        </Text>
      )}
      <Text type="small" testID="link" muted selectable center style={{ maxWidth: '100%' }}>
        {url}
      </Text>
      <Row wrap>
        <SmallButton
          label="Copy link"
          icon="copy-outline"
          onPress={async () => (await setStringAsync(url)) && showDone('Link copied')}
        />
        {shareText && <SmallButton label="Share" icon="share-outline" onPress={() => shareText?.(url)} />}
      </Row>
    </Column>
  );
}
