/** The switch of one notification type. It saves at once, and moves back if the save fails. */
import type { ReactElement } from 'react';

import type { NotifyPrefs } from '../../api';
import { useCurrentWorkspace } from '../../hooks/useSession';
import { useUpdateWorkspace } from '../../hooks/useWorkspace';
import { getErrorMessage } from '../../services/errorMessages';
import { showToast } from '../../utils/toast';
import type { IconName } from '../common/Icon';
import SwitchRow from '../common/SwitchRow';

export interface NotifyPrefRowProps {
  type: keyof NotifyPrefs;
  title: string;
  subtitle: string;
  icon: IconName;
}

export default function NotifyPrefRow({ type, ...rowProps }: NotifyPrefRowProps): ReactElement {
  const { notifyPrefs } = useCurrentWorkspace();
  const { mutate, isPending, variables } = useUpdateWorkspace();
  const pendingValue = isPending ? variables.notifyPrefs?.[type] : undefined;

  function handleChange(isEnabled: boolean): void {
    mutate(
      { notifyPrefs: { [type]: isEnabled } },
      { onError: (error) => showToast('error', 'Could not save', getErrorMessage(error)) },
    );
  }

  return (
    <SwitchRow
      {...rowProps}
      value={pendingValue ?? notifyPrefs[type]}
      isDisabled={isPending}
      onChange={handleChange}
    />
  );
}
