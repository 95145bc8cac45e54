/** The outbox, caches and socket of the signed-in member. */
import { useState } from 'react';

import { useSessionManager } from '../context/SessionContext';
import type { MemberRuntime } from '../sync/memberRuntime';

/** Read once, at mount: a sheet that is closing can render again after sign-out. */
export function useMemberRuntime(): MemberRuntime {
  const [runtime] = useState(useSessionManager().memberRuntime);
  if (runtime === null) throw new Error('useMemberRuntime requires session status "member"');
  return runtime;
}
