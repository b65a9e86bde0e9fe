import { useState } from 'react';

/** For a list that reads more rows as it is scrolled. `grow` does nothing once a read has come back short. */
export function useGrowingLimit(pageSize: number) {
  const [limit, setLimit] = useState(pageSize);
  return {
    limit,
    // Doubling keeps the total read in proportion to what was shown.
    grow: (shown: number) => setLimit(shown >= limit ? limit * 2 : limit),
    reset: () => setLimit(pageSize),
  };
}
