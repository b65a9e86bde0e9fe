import { ApiError, type UnreadableReason } from '@progress/api';

const EXPLANATIONS: Record<UnreadableReason, string> = {
  empty: 'The file is empty.',
  not_a_table: 'The file is not a spreadsheet, CSV or BC3 file.',
  damaged: 'The workbook is damaged or incomplete. Save it again.',
  password: 'The workbook has a password. Save a copy without it.',
  open_quote: 'A quotation mark is opened and not closed properly.',
  no_such_sheet: 'The workbook has no sheet of that name.',
  bc3_certificate: 'The BC3 file is a payment certificate, not a budget.',
  bc3_no_budget: 'The BC3 file holds no budget.',
  bc3_loop: 'A concept of the BC3 file contains itself.',
  bc3_shared_code: 'Different chapters of the BC3 file have the same code.',
};

/** `places` are the rows or codes at fault. */
export function unreadable(reason: UnreadableReason, ...places: string[]): ApiError {
  const where = places.length > 0 ? ` See ${places.join(', ')}.` : '';
  return new ApiError('file_unreadable', { reason, codes: places }, EXPLANATIONS[reason] + where);
}

export const pastLimit = (reason: 'rows' | 'unpacked_bytes' | 'depth' | 'lots', limit: number): ApiError =>
  new ApiError('file_too_complex', { reason, limit });
