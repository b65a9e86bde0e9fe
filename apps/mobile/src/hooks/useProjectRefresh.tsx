import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useText } from '@/i18n/useText';
import { showNotice } from '@/store/feedbackStore';
import { useRefreshStore } from '@/store/refreshStore';

/** Refreshing on request, by a button or by pulling a list. It says so when the server could not be reached. */
export function useProjectRefresh() {
  const t = useText();
  const [refreshing, setRefreshing] = useState(false);
  async function run() {
    setRefreshing(true);
    await useRefreshStore.getState().refresh();
    setRefreshing(false);
    if (useRefreshStore.getState().problem) showNotice(t('project.notRefreshed'));
  }
  const refresh = () => void run();
  return {
    refreshing,
    refresh,
    refreshControl: <RefreshControl refreshing={refreshing} onRefresh={refresh} />,
  };
}
