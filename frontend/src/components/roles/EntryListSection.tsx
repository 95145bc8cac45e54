/** A section of the job role editor: its entries, or a hint while it has none, and an add button. */

import type { ReactElement } from 'react';

import { MAX_ROLE_ENTRY_COUNT } from '../../utils/jobRoleForm';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Section from '../common/Section';

interface EntryListSectionProps {
  title: string;
  emptyHint: string;
  addLabel: string;
  onAdd: () => void;
  children: ReactElement[];
}

export default function EntryListSection({
  title,
  emptyHint,
  addLabel,
  onAdd,
  children,
}: EntryListSectionProps): ReactElement {
  const isFull = children.length >= MAX_ROLE_ENTRY_COUNT;
  return (
    <Section title={title}>
      {children.length === 0 ? <AppText tone="secondary">{emptyHint}</AppText> : children}
      <Button
        variant="outline"
        size="small"
        icon="add"
        label={isFull ? `The limit is ${MAX_ROLE_ENTRY_COUNT}` : addLabel}
        isDisabled={isFull}
        onPress={onAdd}
      />
    </Section>
  );
}
