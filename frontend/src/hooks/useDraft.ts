/** Text state that survives leaving the screen and a restart. */
import { useCallback, useSyncExternalStore } from 'react';

import { useDevice } from '../context/DeviceContext';
import { useMemberRuntime } from './useMemberRuntime';

/** `key` names the field, as in `comment:<taskId>`. Set the text to '' once it is sent. */
export function useDraft(key: string): [text: string, setText: (text: string) => void] {
  const { crashReporter } = useDevice();
  const { drafts } = useMemberRuntime();
  const text = useSyncExternalStore(drafts.subscribe, () => drafts.getDraft(key));
  const setText = useCallback(
    (nextText: string) => {
      drafts.setDraft(key, nextText).catch(crashReporter.reportError);
    },
    [crashReporter, drafts, key],
  );
  return [text, setText];
}
