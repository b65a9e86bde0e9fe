import type { FileItem, RowNotice, SkippedRow, SkipReason } from '@progress/api';
import {
  CHAPTER_SEPARATOR,
  hasAllowedDecimals,
  LIMITS,
  lineAmount,
  toMinorUnits,
  type ProgressMode,
} from '@progress/domain';
import Big from 'big.js';
import { shorten } from './files/cells';
import { sensibleMode } from './modes';

/** An item as a file gives it, with its price in major units. */
interface Found {
  row: number;
  code: string;
  chapters: string[];
  description: string;
  unit: string;
  quantity: number;
  unitPrice: number;
  mode?: ProgressMode;
  propertyCode?: string;
  modelName?: string;
}

const allowedDecimals = (value: number) =>
  hasAllowedDecimals(value) ? value : new Big(value).round(LIMITS.decimalPlaces, Big.roundHalfUp).toNumber();
const short = (text: string) => shorten(text, LIMITS.shortText);

/** Gathers what a reader finds, so that every item is one that a budget accepts and every other row is accounted for. */
export class ItemList {
  readonly items: FileItem[] = [];
  readonly skipped: SkippedRow[] = [];
  readonly notices: RowNotice[] = [];
  total = 0;

  constructor(private readonly currency: string) {}

  /** A sum of money in whole minor units. */
  money(major: number): number {
    return lineAmount(1, toMinorUnits(major, this.currency));
  }

  skip(row: number, text: string, reason: SkipReason): void {
    this.skipped.push({ row, text: short(text), reason });
  }

  notice(
    { row, description, amount }: FileItem,
    reason: RowNotice['reason'],
    statedAmount: number | null = null,
  ) {
    this.notices.push({ row, text: short(description), reason, amount, statedAmount });
  }

  add(found: Found): FileItem | undefined {
    const item = this.toItem(found);
    if (typeof item === 'string') {
      this.skip(found.row, `${found.code} ${found.description}`.trim(), item);
      return undefined;
    }
    this.items.push(item);
    this.total += item.amount;
    if (item.description !== found.description) this.notice(item, 'text_shortened');
    return item;
  }

  private toItem(found: Found): FileItem | SkipReason {
    if (found.quantity < 0 || found.unitPrice < 0) return 'negative';
    if (!(found.quantity <= LIMITS.quantity && found.unitPrice <= LIMITS.amount)) return 'too_large';
    const quantity = allowedDecimals(found.quantity);
    const unitPrice = toMinorUnits(found.unitPrice, this.currency);
    const amount = lineAmount(quantity, unitPrice);
    if (unitPrice > LIMITS.amount || this.total + amount > LIMITS.amount) return 'too_large';
    return {
      row: found.row,
      code: short(found.code),
      chapter: shorten(found.chapters.join(CHAPTER_SEPARATOR), LIMITS.chapterText),
      description: shorten(found.description, LIMITS.longText),
      mode: found.mode ?? sensibleMode(found.unit, quantity),
      unit: short(found.unit) || null,
      quantity,
      unitPrice,
      amount,
      modeChosen: found.mode && true,
      propertyCode: found.propertyCode ? short(found.propertyCode) : undefined,
      modelName: found.modelName ? short(found.modelName) : undefined,
    };
  }
}
