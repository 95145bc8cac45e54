/** Connectivity, foreground state and the splash screen. */

export interface NetworkAdapter {
  /** Calls `listener` with the current state, then on each change. Returns the unsubscribe function. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
}

export interface AppStateAdapter {
  /** Calls `listener` when the app enters or leaves the foreground. Returns the unsubscribe function. */
  subscribe: (listener: (isActive: boolean) => void) => () => void;
}

export interface SplashAdapter {
  /** Idempotent. The splash screen stays until this is called. */
  hide: () => void;
}
