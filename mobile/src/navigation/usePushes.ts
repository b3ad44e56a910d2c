import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { refetch } from '../api/calls';
import { showAlarm, showNews } from '../components/Toasts';
import type { Push } from '../offline/notices';
import { startBackgroundFetch } from '../services/backgroundFetch';
import { reportError } from '../services/crashReports';
import { onNotificationTap, showOnDevice } from '../services/deviceNotifications';
import type { PushChannel } from '../services/pushChannel';
import { openPath } from './go';

async function announce(push: Push): Promise<void> {
  if (AppState.currentState === 'background') return showOnDevice(push);
  const show = push.urgent ? showAlarm : showNews;
  show(push.title, push.body, () => openPath(push.refPath));
  if (push.urgent) await notificationAsync(NotificationFeedbackType.Warning);
}

/** Shows what is pushed, and opens the record behind a tapped notification. */
export function usePushes(channel: PushChannel, navigationReady: boolean): void {
  useEffect(() => {
    if (!navigationReady) return;
    channel.onReceive((push) => void announce(push).catch(reportError));
    // Reminders that could not be scheduled before the user answered can be now.
    channel.register().then((allowed) => allowed && refetch(['me']), reportError);
    startBackgroundFetch().catch(reportError);
    const stopTaps = onNotificationTap(openPath);
    return () => {
      stopTaps();
      channel.unregister();
    };
  }, [channel, navigationReady]);
}
