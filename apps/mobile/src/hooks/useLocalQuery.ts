import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useState } from 'react';
import { shallow } from 'zustand/shallow';
import type { Database, Topic } from '@/db/database';
import { useAccount } from '@/store/accountStore';
import { findEarlyRead, forgetEarlyRead, type Read } from './readAhead';

interface Answer<Data> {
  /** Undefined until the first read ends. It keeps its last value while it is read again. */
  data: Data | undefined;
  failed: boolean;
}

const WAITING = { data: undefined, failed: false };

/**
 * Reads the local database, and again whenever one of `topics` changes:
 * `useLocalQuery(['projects'], readProject, projectId)`. The arguments must be plain data.
 */
export function useLocalQuery<Args extends unknown[], Data>(
  topics: readonly Topic[],
  read: Read<Args, Data>,
  ...args: Args
): Answer<Data> {
  const { db } = useAccount();
  const screen = use(NavigationContext);
  const key = JSON.stringify(args);
  const [answer, setAnswer] = useState(() => ({
    data: findEarlyRead(db, read, key)?.data,
    failed: false,
    key,
  }));
  const readNow = useEffectEvent(() => {
    const early = findEarlyRead(db, read, key);
    forgetEarlyRead(read);
    return early?.reading ?? read(db, ...args);
  });
  const watch = useEffectEvent((listener: Parameters<Database['onChange']>[1]) =>
    db.onChange(topics, listener),
  );

  useEffect(() => {
    let [active, reading, stale] = [true, false, true];
    // Changes that arrive during a read cost one more read, however many they are.
    async function catchUp() {
      if (reading) return;
      reading = true;
      while (stale && active) {
        stale = false;
        const next = await readNow().then(
          (data) => ({ data, failed: false, key }),
          () => ({ data: undefined, failed: true, key }),
        );
        if (active) setAnswer((last) => (shallow(last, next) ? last : next));
      }
      reading = false;
    }
    const stop = watch((changed) => {
      stale = true;
      // Sessions change at each step of a send, which a covered screen need not draw until its return.
      const mayWait = screen?.isFocused() === false && changed.every((topic) => topic === 'sessions');
      if (!mayWait) void catchUp();
    });
    const stopAtReturn = screen?.addListener('focus', () => void catchUp());
    void catchUp();
    return () => {
      active = false;
      stop();
      stopAtReturn?.();
    };
  }, [db, key, screen]);

  return answer.key === key ? answer : WAITING;
}
