import type { Filters } from './useAddressFilters';

export const SELECTION_FILTERS = ['from', 'to', 'propertyId', 'userId'] as const;
export type SelectionFilter = (typeof SELECTION_FILTERS)[number];
/** A period, a property and a capturer: how the ledger, the report and the photos are narrowed. */
export type Selection = Filters<SelectionFilter>;

export const isBackwards = ({ from, to }: Selection): boolean => Boolean(from && to && from > to);

/** An emptied date leaves that end of the period open. */
export const selectionQuery = ({ from, to, propertyId, userId }: Selection): Selection => ({
  from: from || undefined,
  to: to || undefined,
  propertyId,
  userId,
});
