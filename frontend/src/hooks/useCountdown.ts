/** Counts down the seconds until a request may be repeated. */
import { useEffect, useState } from 'react';

import { ApiError } from '../services/ApiError';

export interface Countdown {
  remainingSeconds: number;
  startCountdown: (durationSeconds: number) => void;
  /** Starts the countdown if `error` carries a Retry-After time. */
  startFromError: (error: unknown) => void;
}

function createTimer(durationSeconds: number): { nowMs: number; endMs: number } {
  const nowMs = Date.now();
  return { nowMs, endMs: nowMs + durationSeconds * 1000 };
}

export function useCountdown(initialSeconds = 0): Countdown {
  // Each tick reads the clock, because timers pause while the app is in the background.
  const [timer, setTimer] = useState(() => createTimer(initialSeconds));

  useEffect(() => {
    if (timer.nowMs >= timer.endMs) return undefined;
    const timeout = setTimeout(() => setTimer({ ...timer, nowMs: Date.now() }), 1000);
    return () => clearTimeout(timeout);
  }, [timer]);

  return {
    remainingSeconds: Math.max(0, Math.ceil((timer.endMs - timer.nowMs) / 1000)),
    startCountdown: (durationSeconds) => setTimer(createTimer(durationSeconds)),
    startFromError: (error) => {
      if (error instanceof ApiError && error.retryAfterSeconds) {
        setTimer(createTimer(error.retryAfterSeconds));
      }
    },
  };
}
