/** The system document picker. */
import type { LocalFile } from './files';

export interface PickedDocument extends LocalFile {
  fileName: string;
  sizeBytes: number;
}

export interface DocumentsAdapter {
  /** Resolves to null when cancelled. The file is uploaded as it is; the server decodes it. */
  pickCsvFile: () => Promise<PickedDocument | null>;
}
