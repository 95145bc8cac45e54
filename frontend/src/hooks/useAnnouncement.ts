/**
 * Has the screen reader speak `message` when it appears or changes on the focused screen.
 * `aria-live` is no substitute, because React Native implements it only on Android.
 */

import { useEffect, useEffectEvent } from 'react';

import { useDevice } from '../context/DeviceContext';
import { useIsScreenFocused } from './useIsScreenFocused';

export function useAnnouncement(message: string | undefined): void {
  const { screenReader } = useDevice();
  const isScreenFocused = useIsScreenFocused();

  const announceIfFocused = useEffectEvent((text: string) => {
    if (isScreenFocused) screenReader.announceMessage(text);
  });

  useEffect(() => {
    if (message) announceIfFocused(message);
  }, [message]);
}
