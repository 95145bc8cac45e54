/** Records a voice note with expo-audio. */
import {
  AudioModule,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type AudioRecorder,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import {
  MAX_RECORDING_SECONDS,
  type ActiveRecording,
  type RecordedAudio,
  type RecordingStartResult,
} from '../audio';

/** AAC in an m4a file on both platforms. The low-quality preset would give AMR on Android. */
const PRESET = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 64_000 };

/** The native constructor reads the options of its platform from the top level. */
const RECORDER_OPTIONS = { ...PRESET, ...(Platform.OS === 'ios' ? PRESET.ios : PRESET.android) };

async function releaseRecorder(recorder: AudioRecorder): Promise<void> {
  recorder.release();
  await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
}

function describeRecording(uri: string, startedAtMs: number): RecordedAudio {
  const durationMs = Math.min(Date.now() - startedAtMs, MAX_RECORDING_SECONDS * 1000);
  return { uri, mimeType: 'audio/mp4', durationMs, sizeBytes: new File(uri).size };
}

/** Both platforms emit one finished status, whether `stop` or the time limit ended the recording. */
function observeRecording(recorder: AudioRecorder): ActiveRecording {
  const startedAtMs = Date.now();
  let stopRecorder: (() => void) | null = null;

  const recordedUri = new Promise<string>((resolve, reject) => {
    stopRecorder = () => void recorder.stop().catch(reject);
    recorder.addListener('recordingStatusUpdate', ({ isFinished, url, error }) => {
      if (!isFinished) return;
      stopRecorder = null;
      if (url === null) reject(new Error(`Recording failed: ${error ?? 'no file was written'}`));
      else resolve(url);
    });
  });

  return {
    result: recordedUri
      .then((uri) => describeRecording(uri, startedAtMs))
      .finally(() => releaseRecorder(recorder)),
    stop: () => {
      stopRecorder?.();
      stopRecorder = null;
    },
  };
}

export async function startRecording(): Promise<RecordingStartResult> {
  if (!(await requestRecordingPermissionsAsync()).granted) return { status: 'denied' };

  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
  const recorder = new AudioModule.AudioRecorder(RECORDER_OPTIONS);
  try {
    await recorder.prepareToRecordAsync();
    recorder.record({ forDuration: MAX_RECORDING_SECONDS });
  } catch (error) {
    await releaseRecorder(recorder);
    throw error;
  }
  return { status: 'recording', recording: observeRecording(recorder) };
}
