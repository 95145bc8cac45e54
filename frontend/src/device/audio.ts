/** Recording and playback of voice notes. */
import type { LocalFile } from './files';

export const MAX_RECORDING_SECONDS = 120;

/** An audio file in the cache directory. */
export interface RecordedAudio extends LocalFile {
  durationMs: number;
  sizeBytes: number;
}

export interface ActiveRecording {
  /** Settles after `stop`, or when the recording reaches `MAX_RECORDING_SECONDS`. */
  result: Promise<RecordedAudio>;
  /** Idempotent. Call it on unmount too, to release the microphone. */
  stop: () => void;
}

export type RecordingStartResult =
  { status: 'recording'; recording: ActiveRecording } | { status: 'denied' };

/** A local URI, or a URL with its `Authorization` header. */
export interface AudioSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface PlaybackStatus {
  state: 'loading' | 'playing' | 'paused' | 'ended' | 'failed';
  positionMs: number;
  /** 0 until the source has loaded. */
  durationMs: number;
}

export interface AudioPlayer {
  /** Resumes, or restarts from the beginning in the `ended` state. */
  play: () => void;
  pause: () => void;
  /** Stops playback and frees the native player. */
  release: () => void;
}

export interface AudioAdapter {
  /** Requests the microphone permission first. */
  startRecording: () => Promise<RecordingStartResult>;
  createPlayer: (source: AudioSource, onStatus: (status: PlaybackStatus) => void) => AudioPlayer;
}
