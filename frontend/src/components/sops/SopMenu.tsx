/** The SOP viewer's header menu: the version history, and Delete for those who edit SOPs. */

import { useState } from 'react';
import type { ReactElement } from 'react';

import type { Sop } from '../../api';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCanEditSops, useDeleteSop } from '../../hooks/useSops';
import { showToast } from '../../utils/toast';
import IconButton from '../common/IconButton';
import SettingsGroup from '../common/SettingsGroup';
import SettingsRow from '../common/SettingsRow';
import Sheet from '../common/Sheet';

interface SopMenuProps {
  sop: Sop;
}

export default function SopMenu({ sop }: SopMenuProps): ReactElement {
  const navigation = useAppNavigation();
  const canEdit = useCanEditSops();
  const [isOpen, setIsOpen] = useState(false);
  const { confirmDelete, isDeleting } = useDeleteSop(() => {
    showToast('success', 'SOP deleted');
    navigation.goBack();
  });

  function openVersions(): void {
    setIsOpen(false);
    navigation.push('SopVersions', { sopId: sop.id });
  }

  if (!canEdit)
    return (
      <IconButton variant="header" icon="time-outline" label="Versions" onPress={openVersions} />
    );
  return (
    <>
      <IconButton
        variant="header"
        icon="ellipsis-horizontal"
        label="More SOP actions"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={sop.title} onClose={() => setIsOpen(false)}>
        <SettingsGroup>
          <SettingsRow icon="time-outline" title="Versions" onPress={openVersions} />
          <SettingsRow
            icon="trash-outline"
            tone="error"
            title="Delete SOP"
            isDisabled={isDeleting}
            onPress={() => confirmDelete(sop)}
          />
        </SettingsGroup>
      </Sheet>
    </>
  );
}
