/** A button that offers the playbook's existing sections. */

import { useState } from 'react';
import type { ReactElement } from 'react';

import { usePlaybookPages } from '../../hooks/usePlaybook';
import { groupPagesBySection } from '../../utils/playbookSections';
import IconButton from '../common/IconButton';
import PickerSheet from '../common/PickerSheet';

interface SectionPickerProps {
  value: string;
  onChange: (section: string) => void;
}

export default function SectionPicker({
  value,
  onChange,
}: SectionPickerProps): ReactElement | null {
  const { data: pages = [] } = usePlaybookPages();
  const [isOpen, setIsOpen] = useState(false);
  if (pages.length === 0) return null;

  return (
    <>
      <IconButton icon="chevron-down" label="Choose a section" onPress={() => setIsOpen(true)} />
      <PickerSheet
        isOpen={isOpen}
        title="Section"
        options={groupPagesBySection(pages).map(({ name }) => ({ value: name, label: name }))}
        selectedValues={[value]}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
