import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

// What spreadsheets save. Other 8-bit encodings can't be told from Windows-1252 by a few names,
// and allowing them turns Zoë into Zoл.
const ENCODINGS = ['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'windows-1252'];

/** A file's text, or null if it isn't text. */
export function textOf(bytes: Uint8Array) {
  const { encoding } = chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: bytes.length + 1 });
  return encoding && iconv.encodingExists(encoding) ? iconv.decode(Buffer.from(bytes), encoding) : null;
}
