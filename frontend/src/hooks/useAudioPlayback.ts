/** Plays one voice note. The native player is created on the first press and freed on unmount. */
import { useEffect, useRef, useState } from 'react';

import { useDevice } from '../context/DeviceContext';
import type { AudioPlayer, AudioSource, PlaybackStatus } from '../device/audio';

interface AudioPlayback {
  status: PlaybackStatus;
  togglePlayback: () => void;
}

const INITIAL_STATUS: PlaybackStatus = { state: 'paused', positionMs: 0, durationMs: 0 };

const openPlayers = new Set<AudioPlayer>();

export function pauseAllPlayers(): void {
  for (const player of openPlayers) player.pause();
}

function releasePlayer(player: AudioPlayer | null): void {
  if (player && openPlayers.delete(player)) player.release();
}

export function useAudioPlayback(source: AudioSource): AudioPlayback {
  const { audio } = useDevice();
  const playerRef = useRef<AudioPlayer | null>(null);
  const [status, setStatus] = useState(INITIAL_STATUS);
  useEffect(() => () => releasePlayer(playerRef.current), []);

  function togglePlayback(): void {
    pauseAllPlayers();
    if (status.state === 'playing') return;
    if (!playerRef.current || status.state === 'failed') {
      releasePlayer(playerRef.current);
      setStatus({ ...INITIAL_STATUS, state: 'loading' });
      playerRef.current = audio.createPlayer(source, setStatus);
      openPlayers.add(playerRef.current);
    }
    playerRef.current.play();
  }

  return { status, togglePlayback };
}
