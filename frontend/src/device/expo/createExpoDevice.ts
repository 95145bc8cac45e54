/** Assembles the `DeviceAdapters` of a real phone. */
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import { Linking, Platform } from 'react-native';

import type { DeviceAdapters } from '../DeviceAdapters';
import AndroidDateTimePicker from './AndroidDateTimePicker';
import type { BuildSettings } from './buildSettings';
import { createPlayer } from './expoAudioPlayer';
import { startRecording } from './expoAudioRecorder';
import { expoDocuments } from './expoDocuments';
import { expoFiles } from './expoFiles';
import { expoHaptics } from './expoHaptics';
import { getLocale } from './expoLocale';
import { expoPhotos } from './expoPhotos';
import { createExpoPush } from './expoPush';
import { expoScanner } from './expoScanner';
import { expoSecureStorage } from './expoSecureStorage';
import { expoSharing } from './expoSharing';
import IosDateTimePicker from './IosDateTimePicker';
import { nativeDialogs } from './nativeDialogs';
import { createNativeGoogleSignIn } from './nativeGoogleSignIn';
import NativeHtmlEditor from './NativeHtmlEditor';
import NativeHtmlView from './NativeHtmlView';
import { createNativeNetwork, nativeAppState } from './nativeLifecycle';
import { nativeScreenReader } from './nativeScreenReader';
import { createSentryCrashReporter } from './sentryCrashReporter';

export function createExpoDevice({ sentryDsn, googleClientIds }: BuildSettings): DeviceAdapters {
  return {
    appState: nativeAppState,
    audio: { startRecording, createPlayer },
    crashReporter: createSentryCrashReporter(sentryDsn),
    dialogs: nativeDialogs,
    documents: expoDocuments,
    files: expoFiles,
    googleSignIn: createNativeGoogleSignIn(
      googleClientIds,
      () => import('@react-native-google-signin/google-signin'),
    ),
    haptics: expoHaptics,
    network: createNativeNetwork(),
    photos: expoPhotos,
    push: createExpoPush(),
    scanner: expoScanner,
    screenReader: nativeScreenReader,
    secureStorage: expoSecureStorage,
    sharing: expoSharing,
    splash: { hide: SplashScreen.hide },
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    HtmlEditor: NativeHtmlEditor,
    HtmlView: NativeHtmlView,
    createDigest: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    generateUuid: randomUUID,
    getLocale,
    openSystemSettings: () => Linking.openSettings(),
  };
}
