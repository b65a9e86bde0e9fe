import { foldText } from '@progress/domain';
import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';

const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const PART_LETTERS = 60;

/** Offers a workbook under a name of letters, digits and hyphens, whatever people have typed in its parts. */
export function offerWorkbook(reply: FastifyReply, nameParts: (string | undefined)[]): void {
  const name = nameParts
    .map((part = '') => [...part].slice(0, PART_LETTERS).join(''))
    .flatMap((part) => part.match(/[\p{L}\p{N}]+/gu) ?? [])
    .join('-');
  const fallback = foldText(name).replace(/[^a-z\d-]/g, '_');
  reply.type(XLSX_TYPE).headers({
    'Content-Disposition': contentDisposition(`${name}.xlsx`, { fallback: `${fallback}.xlsx` }),
    'Cache-Control': 'no-store',
  });
}
