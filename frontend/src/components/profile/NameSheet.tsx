/** Changes the member's own name. */
import type { ReactElement } from 'react';
import * as v from 'valibot';

import { useUpdateMe } from '../../hooks/useAccount';
import { useCurrentMember } from '../../hooks/useSession';
import { createNameSchema } from '../../utils/validation';
import { OWN_NAME_INPUT_PROPS } from '../auth/inputProps';
import Sheet from '../common/Sheet';
import { createValidationOptions, useAppForm } from '../forms/useAppForm';

interface NameSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

const SCHEMA = v.object({ displayName: createNameSchema('Enter your name.') });

export default function NameSheet({ isOpen, onClose }: NameSheetProps): ReactElement {
  const { displayName } = useCurrentMember();
  const saveMutation = useUpdateMe();
  const form = useAppForm({
    defaultValues: { displayName },
    ...createValidationOptions(SCHEMA),
    onSubmit: ({ value }) => saveMutation.mutate(value, { onSuccess: onClose }),
  });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Change name">
      <form.AppField name="displayName">
        {(field) => <field.TextField {...OWN_NAME_INPUT_PROPS} />}
      </form.AppField>
      <form.AppForm>
        <form.SaveFooter mutation={saveMutation} />
      </form.AppForm>
    </Sheet>
  );
}
