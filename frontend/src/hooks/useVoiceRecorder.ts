/** Records one voice note at a time, with a timer. */
import { useEffect, useRef, useState } from 'react';

import { useDevice } from '../context/DeviceContext';
import type { ActiveRecording, RecordedAudio } from '../device/audio';
import { showToast } from '../utils/toast';
import { pauseAllPlayers } from './useAudioPlayback';

type RecorderState =
  { status: 'idle' | 'starting' | 'denied' } | { status: 'recording'; recording: ActiveRecording };

interface RecorderControls {
  state: RecorderState;
  elapsedMs: number;
  startRecording: () => Promise<void>;
}

const TIMER_INTERVAL_MS = 1000;

/** Unmounting or leaving the app stops the recording; `onRecorded` still receives it. */
export function useVoiceRecorder(onRecorded: (audio: RecordedAudio) => void): RecorderControls {
  const { appState, audio, crashReporter } = useDevice();
  const [state, setState] = useState<RecorderState>({ status: 'idle' });
  const [elapsedMs, setElapsedMs] = useState(0);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  useEffect(() => {
    if (state.status !== 'recording') return;
    const startedAtMs = Date.now();
    const timer = setInterval(() => setElapsedMs(Date.now() - startedAtMs), TIMER_INTERVAL_MS);
    const unsubscribe = appState.subscribe((isActive) => {
      if (!isActive) state.recording.stop();
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
      state.recording.stop();
    };
  }, [appState, state]);

  async function startRecording(): Promise<void> {
    pauseAllPlayers();
    setElapsedMs(0);
    setState({ status: 'starting' });
    try {
      const result = await audio.startRecording();
      setState(result);
      if (result.status === 'denied') return;
      const isAbandoned = !isMountedRef.current;
      if (isAbandoned) result.recording.stop();
      const recordedAudio = await result.recording.result;
      if (!isAbandoned) onRecorded(recordedAudio);
    } catch (error) {
      crashReporter.reportError(error);
      showToast('error', 'Could not record', 'Check that no call is using the microphone.');
    }
    setState({ status: 'idle' });
  }

  return { state, elapsedMs, startRecording };
}
