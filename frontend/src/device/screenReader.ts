/** VoiceOver and TalkBack. Both functions do nothing while the screen reader is off. */
import type { HostInstance } from 'react-native';

export interface ScreenReaderAdapter {
  /** Speaks `message` after any speech in progress. */
  announceMessage: (message: string) => void;
  moveFocus: (view: HostInstance) => void;
}
