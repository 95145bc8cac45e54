/** Assembles the `DeviceAdapters` of the browser preview. It gets no push, and Google sign-in always cancels. */
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { DeviceAdapters } from '../../src/device/DeviceAdapters';
import { getLocale } from '../../src/device/expo/expoLocale';
import type { AppStateAdapter, NetworkAdapter } from '../../src/device/lifecycle';
import type { SecureStorageAdapter } from '../../src/device/secureStorage';
import type { SharingAdapter } from '../../src/device/sharing';
import { createBrowserAudio } from './browserAudio';
import { BrowserDateTimePicker, browserDialogs, showSharedText } from './browserDialogs';
import { createBrowserFiles } from './browserFiles';
import { getPermission } from './browserPermission';
import { browserDocuments, browserPhotos } from './browserPickers';
import { BrowserHtmlEditor, BrowserHtmlView, BrowserScannerView } from './browserViews';

const noop = (): void => undefined;

function subscribeToWindow(eventNames: string[], listener: () => void): () => void {
  const controller = new AbortController();
  for (const eventName of eventNames)
    window.addEventListener(eventName, listener, { signal: controller.signal });
  return () => controller.abort();
}

const network: NetworkAdapter = {
  subscribe: (listener) => {
    listener(navigator.onLine);
    return subscribeToWindow(['online', 'offline'], () => listener(navigator.onLine));
  },
};

const appState: AppStateAdapter = {
  subscribe: (listener) =>
    subscribeToWindow(['visibilitychange'], () => listener(!document.hidden)),
};

const secureStorage: SecureStorageAdapter = {
  getItem: (key) => Promise.resolve(localStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve().then(() => localStorage.setItem(key, value)),
  removeItem: (key) => Promise.resolve().then(() => localStorage.removeItem(key)),
};

const sharing: SharingAdapter = {
  shareText: showSharedText,
  shareTextFile: ({ fileName, mimeType, text }) => {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    return Promise.resolve();
  },
  // Opens the document in a new tab, from which the browser prints it to PDF.
  sharePdf: ({ html }) => {
    window.open(URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' })));
    return Promise.resolve();
  },
  copyToClipboard: (text) => navigator.clipboard.writeText(text),
};

export async function createBrowserDevice(): Promise<DeviceAdapters> {
  const permission = { getPermission, requestPermission: getPermission };
  return {
    appState,
    audio: await createBrowserAudio(),
    crashReporter: { reportError: console.error },
    dialogs: browserDialogs,
    documents: browserDocuments,
    files: await createBrowserFiles(),
    googleSignIn: { isAvailable: true, requestIdToken: () => Promise.resolve(null) },
    haptics: { trigger: noop },
    network,
    photos: browserPhotos,
    push: {
      ...permission,
      getDeviceToken: () => Promise.resolve(null),
      subscribeToTaps: () => noop,
    },
    scanner: { ...permission, ScannerView: BrowserScannerView },
    screenReader: { announceMessage: noop, moveFocus: noop },
    secureStorage,
    sharing,
    splash: { hide: noop },
    DateTimePicker: BrowserDateTimePicker,
    HtmlEditor: BrowserHtmlEditor,
    HtmlView: BrowserHtmlView,
    createDigest: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    generateUuid: randomUUID,
    getLocale,
    openSystemSettings: () => Promise.resolve(),
  };
}
