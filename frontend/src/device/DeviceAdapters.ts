/** Everything that the app needs from the phone. The entry point passes an implementation to `App`. */
import type { ComponentType } from 'react';

import type { AudioAdapter } from './audio';
import type { CrashReporterAdapter } from './crashReporter';
import type { DateTimePickerProps } from './dateTimePicker';
import type { DialogsAdapter } from './dialogs';
import type { DocumentsAdapter } from './documents';
import type { FilesAdapter } from './files';
import type { GoogleSignInAdapter } from './googleSignIn';
import type { HapticsAdapter } from './haptics';
import type { HtmlEditorProps, HtmlViewProps } from './html';
import type { AppStateAdapter, NetworkAdapter, SplashAdapter } from './lifecycle';
import type { DeviceLocale } from './locale';
import type { PhotosAdapter } from './photos';
import type { PushAdapter } from './push';
import type { ScannerAdapter } from './scanner';
import type { ScreenReaderAdapter } from './screenReader';
import type { SecureStorageAdapter } from './secureStorage';
import type { SharingAdapter } from './sharing';

export interface DeviceAdapters {
  appState: AppStateAdapter;
  audio: AudioAdapter;
  crashReporter: CrashReporterAdapter;
  dialogs: DialogsAdapter;
  documents: DocumentsAdapter;
  files: FilesAdapter;
  googleSignIn: GoogleSignInAdapter;
  haptics: HapticsAdapter;
  network: NetworkAdapter;
  photos: PhotosAdapter;
  push: PushAdapter;
  scanner: ScannerAdapter;
  screenReader: ScreenReaderAdapter;
  secureStorage: SecureStorageAdapter;
  sharing: SharingAdapter;
  splash: SplashAdapter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Fills its parent and scrolls its own content. */
  HtmlEditor: ComponentType<HtmlEditorProps>;
  /** Fills its parent and scrolls its own content. */
  HtmlView: ComponentType<HtmlViewProps>;
  /** SHA-256, in hexadecimal. */
  createDigest: (text: string) => Promise<string>;
  generateUuid: () => string;
  getLocale: () => DeviceLocale;
  /** Opens this app's page in the system settings, where a denied permission can be granted. */
  openSystemSettings: () => Promise<void>;
}
