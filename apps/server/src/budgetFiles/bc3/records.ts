import { textCell, cellText } from '../files/cells';
import { unreadable } from '../files/refusals';
import { decodeText, mendAccents } from '../files/text';
import type { Bc3File, Concept, Part } from './concepts';
import { Namesakes } from './namesakes';

const CERTIFICATE = '3';

const subfields = (field = '') => field.split('\\').map((value) => value.trim());
const bareCode = (code: string) => code.replace(/#{1,2}$/, '').trim();
const prose = (field = '') => cellText(textCell(field.replace(/\s{2,}|[^\S ]/g, ' ')));

function numberIn(text: string | undefined, whenEmpty: number): number {
  if (!text) return whenEmpty;
  return /^[-+]?(\d{1,20}([.,]\d{0,20})?|[.,]\d{1,20})(e[-+]?\d{1,2})?$/i.test(text)
    ? Number(text.replace(',', '.'))
    : NaN;
}

function partsIn(fields: string[], line: number): Part[] {
  // Newer files may list the parts in a third field, with a fourth subfield for percentages.
  const [values, stride] = fields[2]?.trim() ? [subfields(fields[2]), 3] : [subfields(fields[3]), 4];
  const parts: Part[] = [];
  for (let at = 0; at < values.length; at += stride) {
    const code = values[at];
    if (code)
      parts.push({ code, factor: numberIn(values[at + 1], 1), quantity: numberIn(values[at + 2], 1), line });
  }
  return parts;
}

/** Reads the records of a FIEBDC-3 file that decide its budget, and passes over the others. */
export function readRecords(bytes: Buffer): Bc3File {
  const isAnsi = /~V\|([^|~]*\|){4}\s*ANSI/i.test(bytes.toString('latin1', 0, 4_000));
  const source = mendAccents(decodeText(bytes, isAnsi ? 'cp1252' : 'cp850'));
  const file: Bc3File = { concepts: new Map(), indirectCost: 0, priceDecimals: 2 };
  const namesakes = new Namesakes();

  function concept(marked = ''): Concept {
    const code = prose(bareCode(marked));
    const known = file.concepts.get(code) ?? {
      code,
      marks: 0,
      defined: false,
      unit: '',
      summary: '',
      text: '',
      price: 0,
      isResource: false,
      measured: false,
      parts: [],
    };
    known.marks = Math.max(known.marks, /#{0,2}$/.exec(marked)?.[0].length ?? 0);
    file.concepts.set(code, known);
    return known;
  }

  let line = 1;
  for (const record of source.split('~')) {
    const fields = record.split('|');
    const codes = subfields(fields[1]?.replace(/[\r\n]/g, ''));
    const type = fields[0]?.trim().toUpperCase();
    if (type === 'V' && fields[7]?.trim() === CERTIFICATE) throw unreadable('bc3_certificate');
    if (type === 'K') {
      file.indirectCost = numberIn(subfields(fields[2])[0], 0) || 0;
      file.priceDecimals =
        Math.min(Math.trunc(Math.abs(numberIn(codes[6], 2))), 6) || (codes[6] === '0' ? 0 : 2);
    }
    if (type === 'C' && codes[0]) {
      const own = concept(codes[0]);
      own.defined = true;
      own.unit = prose(fields[2]) || own.unit;
      own.summary = prose(fields[3]) || own.summary;
      own.price = numberIn(subfields(fields[4])[0], own.price);
      own.isResource = /^[123]$/.test(fields[6]?.trim() ?? '');
      if (own.marks === 1) namesakes.noteTitle(own);
      for (const synonym of codes.slice(1).filter(Boolean)) file.concepts.set(bareCode(synonym), own);
    }
    if ((type === 'D' || type === 'Y') && codes[0]) {
      const own = concept(codes[0]);
      if (type === 'D') own.parts = [];
      const listed = partsIn(
        fields.map((field) => field.replace(/[\r\n]/g, '')),
        line,
      );
      for (const part of listed) own.parts.push(Object.assign(part, { code: concept(part.code).code }));
      namesakes.noteParts(own, listed, { appends: type === 'Y' });
    }
    if (type === 'T' && codes[0]) concept(codes[0]).text = prose(fields[2]);
    if (type === 'M' && codes[0] && codes[1]) concept(codes[0]).measured = true;
    line += record.split('\n').length - 1;
  }
  namesakes.separate(file.concepts);
  return file;
}
