import { useState, type ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';

export function PaymentPage({ url }: { url: string }): ReactNode {
  const [shown, setShown] = useState<string>();
  return (
    <>
      <Button label="Open payment page" icon="card-outline" look="outline" onPress={() => setShown(url)} />
      {shown && (
        <Sheet title={shown.split('/')[2] ?? 'Payment'} size="full" onClose={() => setShown(undefined)}>
          <WebView
            source={{ uri: url }}
            originWhitelist={['https://*']}
            incognito
            startInLoadingState
            onNavigationStateChange={(page) => setShown(page.url)}
          />
        </Sheet>
      )}
    </>
  );
}
