/** Runs the SOP prefetch apart from the navigator, so that a task change does not render it again. */

import { useSopPrefetch } from '../../hooks/useSopPrefetch';

export default function SopPrefetcher(): null {
  useSopPrefetch();
  return null;
}
