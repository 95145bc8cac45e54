/** The label above an input, and its error or hint below. */

import type { ReactElement, ReactNode } from 'react';

import AppText from './AppText';
import Column from './Column';

export interface FieldMessages {
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

interface FieldFrameProps extends FieldMessages {
  label?: string;
  children: ReactNode;
}

export default function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldFrameProps): ReactElement {
  return (
    <Column gap="xs">
      {label ? (
        <AppText variant="bodySmall" weight="500" tone="secondary">
          {label}
        </AppText>
      ) : null}
      {children}
      {error ? (
        <AppText accessibilityRole="alert" aria-live="polite" variant="bodySmall" tone="error">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" tone="secondary">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}
