import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Left alone, NetInfo would probe one of Google's servers. Our own calls tell whether ours can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Says now, and at each change, whether a live connection is wanted. It says so again when the network changes. */
export function watchPresence(listener: (present: boolean) => void): () => void {
  const tell = (): void => listener(AppState.currentState !== 'background');
  const app = AppState.addEventListener('change', (state) => state !== 'inactive' && tell());
  let network: string | undefined;
  const unwatchNetwork = NetInfo.addEventListener(({ type }) => {
    if (network && network !== type) tell();
    network = type;
  });
  tell();
  return () => {
    app.remove();
    unwatchNetwork();
  };
}
