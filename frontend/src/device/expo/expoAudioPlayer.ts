/** Plays a voice note with expo-audio. */
import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayerOptions,
  type AudioStatus,
} from 'expo-audio';

import type { AudioPlayer, AudioSource, PlaybackStatus } from '../audio';

const PLAYER_OPTIONS: AudioPlayerOptions = {
  updateInterval: 250,
  // Otherwise iOS deactivates the session 100 ms after a pause, which stops the next clip or recording.
  keepAudioSessionActive: true,
};

function getPlaybackState(status: AudioStatus, hasEnded: boolean): PlaybackStatus['state'] {
  if (status.error) return 'failed';
  if (hasEnded) return 'ended';
  if (status.playing) return 'playing';
  return status.isLoaded ? 'paused' : 'loading';
}

function convertToMilliseconds(seconds: number): number {
  return seconds > 0 ? Math.round(seconds * 1000) : 0;
}

export function createPlayer(
  source: AudioSource,
  onStatus: (status: PlaybackStatus) => void,
): AudioPlayer {
  const player = createAudioPlayer(source, PLAYER_OPTIONS);
  let hasEnded = false;
  let isReleased = false;

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    hasEnded ||= status.didJustFinish;
    onStatus({
      state: getPlaybackState(status, hasEnded),
      positionMs: convertToMilliseconds(status.currentTime),
      durationMs: convertToMilliseconds(status.duration),
    });
  });

  async function startPlayback(): Promise<void> {
    // The native player stays at the end of a finished clip.
    if (hasEnded) await player.seekTo(0);
    hasEnded = false;
    await setAudioModeAsync({ playsInSilentMode: true });
    if (!isReleased) player.play();
  }

  function reportFailure(): void {
    if (!isReleased) onStatus({ state: 'failed', positionMs: 0, durationMs: 0 });
  }

  return {
    play: () => void startPlayback().catch(reportFailure),
    pause: () => player.pause(),
    release: () => {
      isReleased = true;
      subscription.remove();
      player.remove();
      player.release();
    },
  };
}
