/** The state of an operating system permission. */

/** `undetermined` means that `requestPermission` may still show a prompt. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PermissionAdapter {
  /** Never shows a prompt. */
  getPermission: () => Promise<PermissionStatus>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission: () => Promise<PermissionStatus>;
}
