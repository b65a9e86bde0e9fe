import type { BudgetItem, RouteInput } from '@progress/api';
import { useState } from 'react';
import { callRoute } from '../../api/callRoute';
import { useRouteQuery } from '../../api/hooks';
import { useProject } from '../../app/context';
import { Loaded } from '../../components/Loaded';
import { NoMatches } from '../../components/NoMatches';
import { Pager } from '../../components/Pager';
import { BudgetLines } from './BudgetLines';

const PAGE_ITEMS = 50;
const LARGEST_PAGE = 1_000;

/** The server filters and pages, so the size of the budget never reaches the browser. */
export function ItemPages({ filter }: { filter: RouteInput<'listItems'>['query'] }) {
  const params = { projectId: useProject().id };
  const [cursors, setCursors] = useState<string[]>([]);
  const query = useRouteQuery(
    'listItems',
    { params, query: { ...filter, limit: PAGE_ITEMS, cursor: cursors.at(-1) } },
    { keepPrevious: true },
  );

  async function everyItem() {
    const items: BudgetItem[] = [];
    let cursor: string | undefined;
    do {
      const page = await callRoute('listItems', {
        params,
        query: { ...filter, limit: LARGEST_PAGE, cursor },
      });
      items.push(...page.items);
      cursor = page.next ?? undefined;
    } while (cursor);
    return items;
  }

  return (
    <Loaded query={query}>
      {({ items, next }) => (
        <>
          {items.length === 0 ? (
            <NoMatches />
          ) : (
            <BudgetLines lines={items} everyLine={next || cursors.length > 0 ? everyItem : undefined} />
          )}
          <Pager
            page={cursors.length}
            hasNext={next !== null && !query.isPlaceholderData}
            onChange={(page) =>
              setCursors(next && page > cursors.length ? [...cursors, next] : cursors.slice(0, page))
            }
          />
        </>
      )}
    </Loaded>
  );
}
