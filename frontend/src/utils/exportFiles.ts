/** Names and prepares the files that go to the share sheet. */

import type { SharedTextFile } from '../device/sharing';

const BYTE_ORDER_MARK = '\uFEFF';
const RESERVED_CHARACTERS = /[\s\\/:*?"<>|#%]+/g;
// File systems allow 255 bytes, and a code point takes up to 4.
const MAX_BASE_NAME_LENGTH = 60;

/** Turns a title that may contain user input into a name that every file system accepts. */
export function createFileName(title: string, extension: 'csv' | 'pdf'): string {
  const codePoints = Array.from(title.replace(RESERVED_CHARACTERS, ' ').trim());
  return `${codePoints.slice(0, MAX_BASE_NAME_LENGTH).join('')}.${extension}`;
}

/** Restores the byte order mark that decoding the response removed. Excel needs it to read UTF-8. */
export function createCsvFile(title: string, responseText: string): SharedTextFile {
  return {
    fileName: createFileName(title, 'csv'),
    mimeType: 'text/csv',
    text: responseText.startsWith(BYTE_ORDER_MARK) ? responseText : BYTE_ORDER_MARK + responseText,
  };
}
