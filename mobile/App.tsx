import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { DialogHost } from './src/components/Dialog';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ToastHost } from './src/components/Toasts';
import { Root } from './src/navigation/Root';
import { store } from './src/store/store';
import { Display } from './src/theme';

export default function App(): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Provider store={store}>
          <Display>
            <StatusBar style="light" />
            <ErrorBoundary>
              <Root />
            </ErrorBoundary>
            <DialogHost />
            <ToastHost />
          </Display>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
