/** A search input with a clear button. */

import type { ReactElement } from 'react';

import IconButton from './IconButton';
import TextField from './TextField';

interface SearchFieldProps {
  /** Both the placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export default function SearchField({
  label,
  value,
  onChangeText,
  autoFocus,
}: SearchFieldProps): ReactElement {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon="search"
      value={value}
      onChangeText={onChangeText}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        value !== '' && (
          <IconButton icon="close-circle" label="Clear search" onPress={() => onChangeText('')} />
        )
      }
    />
  );
}
