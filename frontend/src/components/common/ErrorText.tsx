/** An inline error message, which the screen reader speaks when it appears. */

import type { ReactElement } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from './AppText';

interface ErrorTextProps {
  message: string;
  /** What the error is about, such as a field's label. It is spoken before `message`. */
  subject?: string;
}

export default function ErrorText({ message, subject }: ErrorTextProps): ReactElement {
  useAnnouncement(subject ? `${subject}: ${message}` : message);
  return (
    <AppText accessibilityRole="alert" variant="bodySmall" tone="error">
      {message}
    </AppText>
  );
}
