/** `SharingAdapter` on expo-sharing, expo-print and expo-clipboard. */
import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingAdapter } from '../sharing';

/** In points. iOS applies `margins`; Android applies the document's `@page` rule and `textZoom`. */
const A4_PAGE = {
  width: 595,
  height: 842,
  margins: { top: 36, right: 36, bottom: 36, left: 36 },
  textZoom: 100,
};

const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%[\]^{}`]/g;

/** `fileName` may contain a user's text, such as the asset name "Van 3/A". */
function createSharedFile(fileName: string): File {
  return new File(Paths.cache, fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '-'));
}

export const expoSharing: SharingAdapter = {
  shareText: async (message) => {
    await Share.share({ message });
  },
  shareTextFile: async ({ fileName, mimeType, text }) => {
    const file = createSharedFile(fileName);
    // Written as bytes, so that a leading byte-order mark reaches the file on both platforms.
    file.write(new TextEncoder().encode(text));
    await shareAsync(file.uri, { mimeType });
  },
  sharePdf: async ({ fileName, html }) => {
    const { uri } = await printToFileAsync({ html, ...A4_PAGE });
    const file = createSharedFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },
  copyToClipboard: async (text) => {
    await setStringAsync(text);
  },
};
