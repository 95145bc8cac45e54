/** The recorder and player adapters, with expo-audio mocked. */
import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createPlayer } from '../../src/device/expo/expoAudioPlayer';
import { startRecording } from '../../src/device/expo/expoAudioRecorder';

jest.mock('expo-file-system', () => jest.requireActual('../support/mocks/expoFileSystem'));
jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn(() => mockRecorder) },
  RecordingPresets: {
    HIGH_QUALITY: { ios: { outputFormat: 'aac ' }, android: { outputFormat: 'mpeg4' } },
  },
  createAudioPlayer: jest.fn(() => mockPlayer),
  requestRecordingPermissionsAsync: jest.fn().mockResolvedValue({ granted: true }),
  setAudioModeAsync: jest.fn(),
}));

const expoAudio = jest.requireMock('expo-audio');

const mockRecorder = {
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  stop: jest.fn(() => Promise.resolve()),
  addListener: jest.fn(),
  release: jest.fn(),
};

const mockPlayer = {
  play: jest.fn(),
  seekTo: jest.fn(),
  addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
};

function emitStatus(emitter: { addListener: jest.Mock }, status: object) {
  emitter.addListener.mock.lastCall[1](status);
}

async function startGrantedRecording() {
  const result = await startRecording();
  if (result.status === 'denied') throw new Error('Expected the recording to start');
  return result.recording;
}

beforeEach(() => jest.clearAllMocks());

describe('startRecording', () => {
  it("records for at most 120 seconds in the platform's m4a format", async () => {
    await startGrantedRecording();

    const outputFormat = Platform.OS === 'ios' ? 'aac ' : 'mpeg4';
    expect(expoAudio.AudioModule.AudioRecorder.mock.lastCall[0]).toMatchObject({ outputFormat });
    expect(mockRecorder.record).toHaveBeenCalledWith({ forDuration: 120 });
  });

  it('stops the native recorder once', async () => {
    const recording = await startGrantedRecording();

    recording.stop();
    recording.stop();

    expect(mockRecorder.stop).toHaveBeenCalledTimes(1);
  });

  it('resolves at the time limit, and ignores a later stop', async () => {
    const recording = await startGrantedRecording();

    emitStatus(mockRecorder, { isFinished: true, url: '/cache/1.m4a', error: null });
    expect(await recording.result).toMatchObject({ uri: '/cache/1.m4a', mimeType: 'audio/mp4' });
    recording.stop();

    expect(mockRecorder.stop).not.toHaveBeenCalled();
  });

  it('rejects and releases the recorder when recording fails', async () => {
    const recording = await startGrantedRecording();

    emitStatus(mockRecorder, { isFinished: true, url: null, error: 'stop failed' });

    await expect(recording.result).rejects.toThrow('stop failed');
    expect(mockRecorder.release).toHaveBeenCalled();
  });

  it('returns denied when the microphone permission is refused', async () => {
    expoAudio.requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });

    expect(await startRecording()).toEqual({ status: 'denied' });
  });
});

describe('createPlayer', () => {
  it.each([
    ['loading', { isLoaded: false }],
    ['paused', { isLoaded: true }],
    ['playing', { isLoaded: true, playing: true }],
    ['ended', { isLoaded: true, didJustFinish: true }],
    ['failed', { error: 'Source error' }],
  ])('reports the %s state', (state, status) => {
    const onStatus = jest.fn();
    createPlayer({ uri: '/cache/1.m4a' }, onStatus);

    emitStatus(mockPlayer, { currentTime: 1.5, duration: NaN, ...status });

    expect(onStatus).toHaveBeenCalledWith({ state, positionMs: 1500, durationMs: 0 });
  });

  it('seeks to the start before replaying a finished clip', async () => {
    const player = createPlayer({ uri: '/cache/1.m4a' }, jest.fn());
    emitStatus(mockPlayer, { didJustFinish: true });

    player.play();

    await waitFor(() => expect(mockPlayer.play).toHaveBeenCalled());
    expect(mockPlayer.seekTo).toHaveBeenCalledWith(0);
  });
});

it('creates a player whose pause leaves the audio session active', () => {
  createPlayer({ uri: '/cache/note.m4a' }, jest.fn());

  expect(expoAudio.createAudioPlayer.mock.lastCall[1].keepAudioSessionActive).toBe(true);
});
