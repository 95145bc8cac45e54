/**
 * A number input that commits when it is left, so that typing 140 never stores 14. Invalid text
 * stays in the field with its error; valid text is replaced by the value as it was understood.
 */

import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../hooks/useFormatters';
import { MIN_TARGET_SIZE } from '../../styles/tokens';
import { formatDecimal, getNumberError, parseDecimal } from '../../utils/decimal';
import type { NumberRange } from '../../utils/decimal';
import AppText from './AppText';
import Button from './Button';
import TextField from './TextField';
import type { TextFieldProps } from './TextField';

interface DecimalFieldProps
  extends
    NumberRange,
    Pick<
      TextFieldProps,
      'label' | 'isLabelHidden' | 'hint' | 'error' | 'placeholder' | 'editable' | 'ref'
    > {
  value: number | null;
  unit?: string | null;
  /** Called when the field is left after an edit, with a number in range or null for blank. */
  onCommit?: (value: number | null) => void;
  /** Called on every keystroke. `value` is null for blank text and NaN for invalid text. */
  onDraftChange?: (draft: { text: string; value: number | null; isValid: boolean }) => void;
}

export default function DecimalField({
  value,
  min,
  max,
  unit,
  error,
  onCommit,
  onDraftChange,
  ...fieldProps
}: DecimalFieldProps): ReactElement {
  const { decimalSeparator } = useLocale();
  const [draftText, setDraftText] = useState<string | null>(null);
  const [isFocused, setIsFocused] = useState(false);

  const parseText = (text: string): number | null => parseDecimal(text, decimalSeparator);
  const validateText = (text: string): string | undefined =>
    getNumberError(parseText(text), { min, max }, decimalSeparator);
  const displayedText =
    draftText ??
    (value === null || Number.isNaN(value) ? '' : formatDecimal(value, decimalSeparator));

  function updateDraft(text: string): void {
    setDraftText(text);
    onDraftChange?.({ text, value: parseText(text), isValid: !validateText(text) });
  }

  function commitDraft(text: string): void {
    if (validateText(text)) return;
    setDraftText(null);
    onCommit?.(parseText(text));
  }

  function handleBlur(): void {
    setIsFocused(false);
    if (draftText !== null) commitDraft(draftText);
  }

  function toggleSign(): void {
    const trimmedText = displayedText.trim();
    const text = trimmedText.startsWith('-') ? trimmedText.slice(1) : `-${trimmedText}`;
    updateDraft(text);
    if (!isFocused) commitDraft(text);
  }

  // While typing, "1" may be the start of a valid "15", but more digits cannot fix "140".
  const exceedsMax = (parseText(displayedText) ?? 0) > Math.max(max ?? Infinity, 0);
  const draftError =
    draftText !== null && (!isFocused || exceedsMax) ? validateText(draftText) : undefined;
  // The iOS decimal pad has no minus key.
  const hasSignToggle = fieldProps.editable !== false && (min ?? -Infinity) < 0;

  return (
    <TextField
      {...fieldProps}
      keyboardType="decimal-pad"
      returnKeyType="done"
      value={displayedText}
      error={draftError ?? error}
      onChangeText={updateDraft}
      onFocus={() => setIsFocused(true)}
      onBlur={handleBlur}
      trailing={
        <>
          {unit ? (
            <AppText tone="secondary" numberOfLines={1} style={styles.unit}>
              {unit}
            </AppText>
          ) : null}
          {hasSignToggle && (
            <Button
              variant="ghost"
              size="small"
              label="+/−"
              accessibilityLabel={`Change sign of ${fieldProps.label}`}
              onPress={toggleSign}
              style={styles.signToggle}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  unit: { flexShrink: 1, paddingRight: 12 },
  signToggle: { minWidth: MIN_TARGET_SIZE },
});
