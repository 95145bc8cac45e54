/** The label above an input, and its error or hint below. */

import type { ReactElement, ReactNode } from 'react';

import AppText from './AppText';
import Column from './Column';
import ErrorText from './ErrorText';

export interface FieldMessages {
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

interface FieldFrameProps extends FieldMessages {
  label?: string;
  /** Keeps `label` for the announcement of `error` only. */
  isLabelHidden?: boolean;
  children: ReactNode;
}

export default function FieldFrame({
  label,
  isLabelHidden = false,
  hint,
  error,
  children,
}: FieldFrameProps): ReactElement {
  return (
    <Column gap="xs">
      {label && !isLabelHidden ? (
        <AppText variant="bodySmall" weight="500" tone="secondary">
          {label}
        </AppText>
      ) : null}
      {children}
      {error ? <ErrorText message={error} subject={label} /> : null}
      {hint && !error ? (
        <AppText variant="caption" tone="secondary">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}
