/** `DocumentsAdapter` on expo-document-picker. */
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentsAdapter } from '../documents';

/** Android's document providers disagree on the type of a `.csv` file. */
const CSV_MIME_TYPES = ['text/*', 'application/csv', 'application/vnd.ms-excel'];

export const expoDocuments: DocumentsAdapter = {
  pickCsvFile: async () => {
    const { assets } = await getDocumentAsync({ type: CSV_MIME_TYPES, copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const sizeBytes = asset.size ?? new File(asset.uri).size;
    return { uri: asset.uri, mimeType: 'text/csv', fileName: asset.name, sizeBytes };
  },
};
