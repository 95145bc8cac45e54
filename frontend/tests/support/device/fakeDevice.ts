/**
 * A fake phone. Its files and secure storage outlive a render, so they survive an app restart.
 * Adapter functions are Jest mocks: assert on their calls, or script one with `mockResolvedValueOnce`.
 */
import { createHash, randomUUID } from 'node:crypto';

import type { DeviceAdapters } from '../../../src/device/DeviceAdapters';
import type { DialogsAdapter } from '../../../src/device/dialogs';
import type { GoogleSignInAdapter } from '../../../src/device/googleSignIn';
import type { SecureStorageAdapter } from '../../../src/device/secureStorage';
import type { SharingAdapter } from '../../../src/device/sharing';
import { createMock } from './createMock';
import { createFakeAppState, createFakeNetwork, createFakePush } from './fakeEvents';
import { createFakeFiles } from './fakeFiles';
import { createFakeAudio, createFakeDocuments, createFakePhotos } from './fakeMedia';
import {
  createFakeHtmlEditor,
  createFakeScanner,
  FakeDateTimePicker,
  FakeHtmlView,
} from './fakeViews';

const HOST_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

function createFakeSecureStorage(): SecureStorageAdapter {
  const values = new Map<string, string>();
  return {
    getItem: (key) => Promise.resolve(values.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void values.set(key, value)),
    removeItem: (key) => Promise.resolve(void values.delete(key)),
  };
}

export function createFakeDevice() {
  const files = createFakeFiles();
  return {
    appState: createFakeAppState(),
    audio: createFakeAudio(files),
    // An unexpected error fails the test.
    crashReporter: { reportError: jest.fn((error: unknown) => console.error(error)) },
    dialogs: {
      confirm: createMock<DialogsAdapter['confirm']>(() => Promise.resolve(true)),
      chooseOption: jest
        .fn()
        .mockImplementation(({ options }) => Promise.resolve(options[0].value)),
    },
    documents: createFakeDocuments(files),
    files,
    googleSignIn: {
      isAvailable: true,
      requestIdToken: createMock<GoogleSignInAdapter['requestIdToken']>(() =>
        Promise.resolve(null),
      ),
    },
    haptics: { trigger: jest.fn() },
    network: createFakeNetwork(),
    photos: createFakePhotos(files),
    push: createFakePush(),
    scanner: createFakeScanner(),
    screenReader: { announceMessage: jest.fn(), moveFocus: jest.fn() },
    secureStorage: createFakeSecureStorage(),
    sharing: {
      shareText: createMock<SharingAdapter['shareText']>(() => Promise.resolve()),
      shareTextFile: createMock<SharingAdapter['shareTextFile']>(() => Promise.resolve()),
      sharePdf: createMock<SharingAdapter['sharePdf']>(() => Promise.resolve()),
      copyToClipboard: createMock<SharingAdapter['copyToClipboard']>(() => Promise.resolve()),
    },
    splash: { hide: jest.fn() },
    DateTimePicker: FakeDateTimePicker,
    HtmlView: FakeHtmlView,
    ...createFakeHtmlEditor(),
    createDigest: (text: string) =>
      Promise.resolve(createHash('sha256').update(text).digest('hex')),
    generateUuid: (): string => randomUUID(),
    getLocale: createMock<DeviceAdapters['getLocale']>(() => ({
      languageTag: 'en-GB',
      regionCode: 'GB',
      timeZone: HOST_TIME_ZONE,
      decimalSeparator: '.',
      uses24HourClock: true,
    })),
    openSystemSettings: jest.fn(() => Promise.resolve()),
  } satisfies DeviceAdapters;
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
