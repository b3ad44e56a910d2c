import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { reportError } from '../services/crashReports';
import { useTheme } from '../theme';
import { EmptyState } from './States';

function Fault({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <View style={{ flex: 1, justifyContent: 'center', backgroundColor: useTheme().page }}>
      <EmptyState
        icon="warning-outline"
        title="Something went wrong"
        hint="Your records and anything waiting to be sent are safe."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </View>
  );
}

export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError = (): { failed: boolean } => ({ failed: true });

  componentDidCatch(error: Error): void {
    reportError(error);
  }

  render(): ReactNode {
    return this.state.failed ? <Fault onRetry={() => this.setState({ failed: false })} /> : this.props.children;
  }
}
