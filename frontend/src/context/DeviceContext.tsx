/** Gives components and hooks the `DeviceAdapters` that the entry point passed to `App`. */
import { createContext, use, type ReactElement, type ReactNode } from 'react';

import type { DeviceAdapters } from '../device/DeviceAdapters';

interface DeviceProviderProps {
  device: DeviceAdapters;
  children: ReactNode;
}

const DeviceContext = createContext<DeviceAdapters | null>(null);

export function DeviceProvider({ device, children }: DeviceProviderProps): ReactElement {
  return <DeviceContext value={device}>{children}</DeviceContext>;
}

export function useDevice(): DeviceAdapters {
  const device = use(DeviceContext);
  if (device === null) throw new Error('useDevice was called outside DeviceProvider');
  return device;
}
