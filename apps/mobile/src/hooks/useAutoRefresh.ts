import { useEffect } from 'react';
import { AppState } from 'react-native';
import { watchOffline } from '@/services/network';
import { useRefreshStore } from '@/store/refreshStore';

/** Refreshes on opening, on returning to the app and on reconnecting. Only the user ever sends. */
export function useAutoRefresh(): void {
  const refresh = useRefreshStore((state) => state.refresh);

  useEffect(() => {
    void refresh();
    let wasOffline = false;
    const stopWatching = watchOffline((offline) => {
      if (offline !== wasOffline) void refresh();
      wasOffline = offline;
    });
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refresh();
    });
    return () => {
      stopWatching();
      returns.remove();
    };
  }, [refresh]);
}
