/** Voice notes in the browser. A recording is a sample clip, so the preview needs no microphone. */
import { Asset } from 'expo-asset';

import type {
  ActiveRecording,
  AudioAdapter,
  AudioPlayer,
  AudioSource,
  PlaybackStatus,
  RecordedAudio,
} from '../../src/device/audio';
import { MAX_RECORDING_SECONDS } from '../../src/device/audio';
import { fetchBlob } from './browserFiles';
import { getPermission } from './browserPermission';
import sampleClip from '../samples/voice-note.m4a';

const SAMPLE_CLIP_DURATION_MS = 2000;

function createRecording(clip: Blob): ActiveRecording {
  const { promise, resolve } = Promise.withResolvers<RecordedAudio>();
  const stop = (): void =>
    resolve({
      uri: URL.createObjectURL(clip),
      mimeType: 'audio/mp4',
      durationMs: SAMPLE_CLIP_DURATION_MS,
      sizeBytes: clip.size,
    });
  setTimeout(stop, MAX_RECORDING_SECONDS * 1000);
  return { result: promise, stop };
}

function createPlayer(
  source: AudioSource,
  onStatus: (status: PlaybackStatus) => void,
): AudioPlayer {
  const audio = new Audio();

  function reportState(state: PlaybackStatus['state']): void {
    onStatus({
      state,
      positionMs: audio.currentTime * 1000,
      durationMs: (audio.duration || 0) * 1000,
    });
  }

  for (const eventName of ['loadedmetadata', 'play', 'pause', 'timeupdate']) {
    audio.addEventListener(eventName, () => reportState(audio.paused ? 'paused' : 'playing'));
  }
  audio.addEventListener('ended', () => reportState('ended'));

  async function startPlayback(): Promise<void> {
    audio.src ||= URL.createObjectURL(await fetchBlob(source.uri, source.headers));
    await audio.play();
  }

  return {
    play: () => void startPlayback().catch(() => reportState('failed')),
    pause: () => audio.pause(),
    release: () => audio.pause(),
  };
}

export async function createBrowserAudio(): Promise<AudioAdapter> {
  const clip = await fetchBlob(Asset.fromModule(sampleClip).uri);
  return {
    startRecording: async () =>
      (await getPermission()) === 'denied'
        ? { status: 'denied' }
        : { status: 'recording', recording: createRecording(clip) },
    createPlayer,
  };
}
