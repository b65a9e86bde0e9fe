import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

const UNICODE = ['ascii', 'utf-8', 'utf-16', 'utf-16-le', 'utf-16-be'];

/** The text of a file that is in Unicode or in the given code page. */
export function decodeText(bytes: Buffer, codePage: 'cp1252' | 'cp850'): string {
  const options = { includeEncodings: [...UNICODE, codePage], noMatchEncoding: codePage };
  const { encoding } = chardet.detect(bytes, { ...options, maxBytes: bytes.length });
  return iconv.decode(bytes, encoding ?? codePage);
}

const windowsByte = (character: string) => iconv.encode(character, character > 'ÿ' ? 'cp1252' : 'latin1');

/** Budgets that passed through the wrong editor were saved with "Ã³" for "ó", or a control code for "”". */
export const mendAccents = (text: string): string =>
  text.replace(/[ÂÃ][\x80-\xbf‰‘“šœ˜]|[\x80-\x9f]/g, (garbled) =>
    iconv.decode(Buffer.concat([...garbled].map(windowsByte)), garbled.length > 1 ? 'utf8' : 'cp1252'),
  );
