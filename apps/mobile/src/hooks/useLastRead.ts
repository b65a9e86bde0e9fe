import { useState } from 'react';

/** Keeps the last answer on screen while the next one is being read. */
export function useLastRead<Data>(data: Data | undefined): Data | undefined {
  const [last, setLast] = useState(data);
  if (data !== undefined && data !== last) setLast(data);
  return data ?? last;
}
