/** The current time, updated at each full minute and when the app returns to the foreground. */

import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { useDevice } from '../context/DeviceContext';

export function useCurrentTime(): Date {
  const { appState } = useDevice();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const delayMs = millisecondsInMinute - (now.getTime() % millisecondsInMinute);
    const timeout = setTimeout(() => setNow(new Date()), delayMs);
    return () => clearTimeout(timeout);
  }, [now]);

  useEffect(
    () =>
      appState.subscribe((isActive) => {
        if (isActive) setNow(new Date());
      }),
    [appState],
  );

  return now;
}
