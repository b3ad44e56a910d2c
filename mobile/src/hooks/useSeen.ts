import { notificationEndpoints } from '@corporate-car/domain/notifications';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { write } from '../api/calls';
import { reportError } from '../services/crashReports';
import { useHome } from './useHome';

function onAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Whether someone can be looking at this screen. */
export function useInView(): boolean {
  const inFront = useSyncExternalStore(onAppState, () => AppState.currentState !== 'background');
  return useIsFocused() && inFront;
}

/** Looking at a record marks the notices about it as read. */
export function useSeen(refPath: string): void {
  const inView = useInView();
  const unread = useHome().data?.unreadNotifications;
  useEffect(() => {
    if (inView && unread !== 0) write(notificationEndpoints.markRead, { refPath }).catch(reportError);
  }, [refPath, inView, unread]);
}
