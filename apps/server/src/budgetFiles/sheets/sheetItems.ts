import type { BudgetColumn, RowNotice } from '@progress/api';
import Big from 'big.js';
import { cellAt, cellText, rowText } from '../files/cells';
import type { ItemList } from '../itemList';
import type { Columns } from './columns';
import { Outline } from './outline';
import type { RoledRow } from './rowRoles';

interface Pricing {
  quantity: number;
  unitPrice: number;
  notice?: RowNotice['reason'];
}

const divided = (a: number, b: number) => (b === 0 ? 0 : new Big(a).div(b).toNumber());

/** Whichever of the quantity and the price is missing follows from the amount. */
function pricingOf({ quantity, unitPrice, amount }: RoledRow, columns: Columns): Pricing {
  const unlessUsual = (part: BudgetColumn, notice: Pricing['notice']) =>
    columns[part] === undefined ? undefined : notice;
  if (quantity !== undefined) {
    if (unitPrice !== undefined) return { quantity, unitPrice };
    return {
      quantity,
      unitPrice: divided(amount ?? 0, quantity),
      notice: unlessUsual('unitPrice', 'price_derived'),
    };
  }
  if (unitPrice && amount && amount !== unitPrice) {
    return { quantity: divided(amount, unitPrice), unitPrice, notice: 'quantity_derived' };
  }
  return { quantity: 1, unitPrice: unitPrice || (amount ?? 0), notice: unlessUsual('quantity', 'lump_sum') };
}

/** Puts each row in the list: as an item in its chapters, or as left out. */
export function collectItems(rows: RoledRow[], columns: Columns, list: ItemList): void {
  const outline = new Outline(rows);
  let [chapter, subchapter] = ['', ''];

  rows.forEach((row, at) => {
    const text = (part: BudgetColumn) => cellText(cellAt(row.cells, columns[part]));
    // People write a chapter once, beside its first row. A row that states its mode is complete in itself.
    if (row.role !== 'subtotal' && row.role !== 'heading') {
      if (row.mode || (text('chapter') && text('chapter') !== chapter))
        [chapter, subchapter] = [text('chapter'), ''];
      subchapter = text('subchapter') || subchapter;
    }
    if (row.role === 'chapter') return outline.enter(row, at);
    if (row.role === 'subtotal') outline.close(row);
    if (row.role !== 'item') return;

    const { titles, times } = outline.place(row);
    const { quantity, unitPrice, notice } = pricingOf(row, columns);
    const multiples = times.filter((factor) => factor !== 1);
    const item = list.add({
      row: row.row,
      code: row.code,
      chapters:
        columns.chapter === undefined
          ? [...titles, subchapter].filter(Boolean)
          : [chapter, subchapter].filter(Boolean),
      description: row.description || row.code,
      unit: row.unit,
      quantity: multiples.reduce((product, factor) => new Big(product).times(factor).toNumber(), quantity),
      unitPrice,
      mode: row.mode,
      propertyCode: text('property'),
      modelName: text('model'),
    });
    if (item && notice) list.notice(item, notice);
    // A difference under one whole unit of the currency is only rounding.
    if (item && row.amount !== undefined && Math.abs(quantity * unitPrice - row.amount) >= 1) {
      list.notice(item, 'amount_differs', list.money(row.amount));
    }
  });

  for (const row of rows) {
    if (row.role === 'item' || (row.role === 'chapter' && outline.holdsItems(row))) continue;
    list.skip(row.row, rowText(row.cells), row.role === 'chapter' || row.role === 'open' ? 'note' : row.role);
  }
}
