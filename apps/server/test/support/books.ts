import { expect } from 'vitest';

export const total = (rows, field) => rows.reduce((sum, row) => sum + row[field], 0);

/** Every row of a paged route. */
export async function allPages(user, route, params, query = {}) {
  const rows = [];
  let cursor;
  do {
    const page = await user.call(route, { params, query: { ...query, cursor } });
    rows.push(...page.items);
    cursor = page.next ?? undefined;
  } while (cursor);
  return rows;
}

/** Checks that each kept total is what its items add up to, and that the ledger agrees. */
export async function expectBalancedBooks(admin, { params }) {
  const project = await admin.call('getProject', { params });
  const properties = await admin.call('listProperties', { params });
  const items = await allPages(admin, 'listItems', params, { limit: 1_000 });
  const sums = (rows) => ({
    totalBudget: total(rows, 'amount'),
    executedAmount: total(rows, 'executedAmount'),
  });

  expect(project).toMatchObject({
    ...sums(items),
    itemCount: items.length,
    propertyCount: properties.length,
  });
  for (const property of properties) {
    expect(property).toMatchObject(sums(items.filter((item) => item.propertyId === property.id)));
  }
  const chapters = await admin.call('listChapters', { params });
  expect(total(chapters, 'itemCount')).toBe(items.length);
  for (const { chapter, ...figures } of chapters) {
    const own = items.filter((item) => item.chapter === chapter);
    expect(figures).toEqual({ ...sums(own), itemCount: own.length });
  }
  expect(total(await allPages(admin, 'listLedger', params), 'amount')).toBe(project.executedAmount);
  return { project, properties, items };
}

export const refusal = (request) =>
  request.then(
    () => 'accepted',
    ({ code, details }) => (details ? { code, ...details } : { code }),
  );
