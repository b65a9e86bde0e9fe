import type { BudgetItem, BudgetLine } from '@progress/api';
import { checkItemEdit } from '@progress/domain';

/** A row of a budget table: an item with its progress, or a house model's line, which has none of its own. */
export type ShownLine = BudgetLine | BudgetItem;

export const isItem = (line: ShownLine): line is BudgetItem => 'lineId' in line;

export const isLocked = (line: ShownLine): boolean =>
  isItem(line) && checkItemEdit(line, null, line.approvedValue) !== null;

const NAME_LENGTH = 80;

/** Descriptions run to paragraphs, which a title or a button's label cannot hold. */
export const shortName = ({ description }: ShownLine): string =>
  description.length > NAME_LENGTH ? `${description.slice(0, NAME_LENGTH)}…` : description;
