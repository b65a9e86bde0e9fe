import type { ItemEvent } from '@progress/api';
import { useEffect, useState } from 'react';
import { useAccount } from '@/store/accountStore';

/** Everyone's entries on an item, which only the server has. They are asked for again after each refresh. */
export function useItemEvents(projectId: string, itemId: string, refreshedAt: string | undefined) {
  const { client } = useAccount();
  const [answer, setAnswer] = useState<{ events: ItemEvent[]; status: 'asking' | 'whole' | 'unreachable' }>({
    events: [],
    status: 'asking',
  });

  useEffect(() => {
    if (!refreshedAt) return;
    let active = true;
    client.getItemHistory(projectId, itemId).then(
      (events) => active && setAnswer({ events, status: 'whole' }),
      () => active && setAnswer({ events: [], status: 'unreachable' }),
    );
    return () => {
      active = false;
    };
  }, [client, projectId, itemId, refreshedAt]);

  return answer;
}
