/** A title over an optional subtitle, filling the middle of a row. */

import type { ComponentProps, ReactElement } from 'react';

import AppText from './AppText';
import Column from './Column';

/** The `AppText` props apply to the title, and `numberOfLines` to the subtitle too. */
interface RowTextProps extends Omit<ComponentProps<typeof AppText>, 'children'> {
  title: string;
  subtitle?: string | null;
}

export default function RowText({ title, subtitle, ...titleProps }: RowTextProps): ReactElement {
  return (
    <Column flex={1} gap="none">
      <AppText {...titleProps}>{title}</AppText>
      {subtitle ? (
        <AppText variant="bodySmall" tone="secondary" numberOfLines={titleProps.numberOfLines}>
          {subtitle}
        </AppText>
      ) : null}
    </Column>
  );
}
