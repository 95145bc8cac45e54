/** Asks for the address and text of a link in the rich-text editor. */

import type { ReactElement } from 'react';
import * as v from 'valibot';

import { parseLinkAddress } from '../../utils/linkAddress';
import Sheet from '../common/Sheet';
import { createValidationOptions, useAppForm } from '../forms/useAppForm';

interface LinkSheetProps {
  /** The selected text, which the link replaces. */
  initialText: string;
  onInsert: (text: string, url: string) => void;
  onClose: () => void;
}

const ADDRESS_SCHEMA = v.pipe(
  v.string(),
  v.transform(parseLinkAddress),
  v.string('Enter a web address, an email address or a phone number.'),
);
const LINK_SCHEMA = v.object({ address: ADDRESS_SCHEMA, text: v.string() });

export default function LinkSheet({
  initialText,
  onInsert,
  onClose,
}: LinkSheetProps): ReactElement {
  const form = useAppForm({
    defaultValues: { address: '', text: initialText },
    ...createValidationOptions(LINK_SCHEMA),
    onSubmit: ({ value: { address, text } }) => {
      onInsert(text.trim() ? text : address.trim(), v.parse(ADDRESS_SCHEMA, address));
      onClose();
    },
  });

  return (
    <Sheet isOpen title="Add a link" onClose={onClose}>
      <form.AppField name="address">
        {(field) => (
          <field.TextField
            label="Web address, email or phone"
            keyboardType="email-address"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </form.AppField>
      <form.AppField name="text">
        {(field) => <field.TextField label="Text to show" placeholder="Optional" />}
      </form.AppField>
      <form.AppForm>
        <form.SubmitButton label="Add link" />
      </form.AppForm>
    </Sheet>
  );
}
