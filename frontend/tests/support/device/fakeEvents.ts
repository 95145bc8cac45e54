/** Fakes for what the operating system decides: permissions, connectivity, foreground and pushes. */
import { randomUUID } from 'node:crypto';

import type { PermissionStatus } from '../../../src/device/permissions';
import type { PushAdapter, PushTap } from '../../../src/device/push';
import { createMock } from './createMock';

export function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe: (listener: (value: Value) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value: Value) => [...listeners].forEach((listener) => listener(value)),
    hasListeners: () => listeners.size > 0,
  };
}

/** Undetermined at first, and granted by the first request unless `setPermission` denied it. */
export function createFakePermission() {
  let status: PermissionStatus = 'undetermined';
  return {
    getPermission: () => Promise.resolve(status),
    requestPermission: jest.fn(() => {
      if (status === 'undetermined') status = 'granted';
      return Promise.resolve<PermissionStatus>(status);
    }),
    setPermission: (nextStatus: PermissionStatus) => {
      status = nextStatus;
    },
  };
}

export function createFakeNetwork() {
  const changes = createEmitter<boolean>();
  let isConnected = true;
  return {
    subscribe: (listener: (isConnected: boolean) => void) => {
      listener(isConnected);
      return changes.subscribe(listener);
    },
    setConnected: (value: boolean) => {
      isConnected = value;
      changes.emit(value);
    },
  };
}

export function createFakeAppState() {
  const changes = createEmitter<boolean>();
  return { subscribe: changes.subscribe, setActive: changes.emit };
}

export function createFakePush() {
  const taps = createEmitter<PushTap>();
  const token = randomUUID();
  let launchTap: PushTap | null = null;
  return {
    ...createFakePermission(),
    getDeviceToken: createMock<PushAdapter['getDeviceToken']>(() =>
      Promise.resolve({ platform: 'ios', token }),
    ),
    subscribeToTaps: (onTap: (tap: PushTap) => void) => {
      if (launchTap) onTap(launchTap);
      launchTap = null;
      return taps.subscribe(onTap);
    },
    /** Before the app is rendered, this is the tap of a cold start. */
    tapNotification: (tap: PushTap) => {
      if (taps.hasListeners()) taps.emit(tap);
      else launchTap = tap;
    },
  };
}
