/** Picks a workspace's time zone. It binds to the enclosing form field. */
import type { ReactElement } from 'react';

import { useTimeZones } from '../../hooks/useWorkspace';
import { BoundSelectField } from '../forms/boundFields';

interface TimeZoneFieldProps {
  /** Listed first, also when the server's list lacks them. */
  suggestedTimeZones: string[];
  hint: string;
}

export default function TimeZoneField({
  suggestedTimeZones,
  hint,
}: TimeZoneFieldProps): ReactElement {
  const timeZonesQuery = useTimeZones();
  const timeZones = new Set([...suggestedTimeZones, ...(timeZonesQuery.data ?? [])]);
  return (
    <BoundSelectField
      label="Time zone"
      icon="globe-outline"
      hint={hint}
      options={[...timeZones].map((value) => ({ value, label: value.replace(/_/g, ' ') }))}
      optionsQuery={timeZonesQuery}
    />
  );
}
