/** The note and button of a sheet. The text survives closing the sheet and restarting the app. */

import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';

import { useDraft } from '../../hooks/useDraft';
import { getTextLengthError } from '../../utils/validation';
import Button from '../common/Button';
import ChipGroup from '../common/ChipGroup';
import TextField from '../common/TextField';

interface NoteFormProps {
  draftKey: string;
  label: string;
  placeholder: string;
  /** The error for a blank note. Without it, the note is optional. */
  requiredMessage?: string;
  /** Common notes, offered until the member types their own. */
  suggestions?: readonly string[];
  submitLabel: string;
  isDisabled?: boolean;
  /** Resolves to whether the note was saved. */
  onSubmit: (note: string) => Promise<boolean>;
  /** Content between the note and the button. */
  children?: ReactNode;
}

export default function NoteForm({
  draftKey,
  label,
  placeholder,
  requiredMessage,
  suggestions,
  submitLabel,
  isDisabled,
  onSubmit,
  children,
}: NoteFormProps): ReactElement {
  const [text, setText] = useDraft(draftKey);
  const [hasAttempted, setHasAttempted] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const note = text.trim();
  const blankError = note === '' ? requiredMessage : undefined;
  const lengthError = getTextLengthError(note);

  async function submitNote(): Promise<void> {
    setHasAttempted(true);
    if (blankError ?? lengthError) return;
    setIsSaving(true);
    // After a save the button stays busy, so that a tap during the closing animation does nothing.
    if (await onSubmit(note)) setText('');
    else setIsSaving(false);
  }

  return (
    <>
      <TextField
        multiline
        label={label}
        placeholder={placeholder}
        value={text}
        error={hasAttempted && !isSaving ? (blankError ?? lengthError) : lengthError}
        onChangeText={setText}
      />
      {suggestions && (note === '' || suggestions.includes(note)) && (
        <ChipGroup
          options={suggestions.map((value) => ({ value, label: value }))}
          value={note}
          onChange={setText}
        />
      )}
      {children}
      <Button
        label={submitLabel}
        isBusy={isSaving}
        isDisabled={isDisabled}
        onPress={() => void submitNote()}
      />
    </>
  );
}
