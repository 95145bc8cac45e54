/** A row of a `SettingsGroup` that shows or hides its children when pressed. */
import { useState, type ReactElement, type ReactNode } from 'react';

import Icon from '../common/Icon';
import SettingsRow, { type SettingsRowProps } from '../common/SettingsRow';

interface ExpandableRowProps extends Pick<SettingsRowProps, 'title' | 'subtitle'> {
  children: ReactNode;
}

export default function ExpandableRow({ children, ...rowProps }: ExpandableRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <SettingsRow
        {...rowProps}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && children}
    </>
  );
}
