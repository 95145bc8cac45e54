/** Keyboard and autofill settings of the inputs that several account forms share. */
import type { TextFieldProps } from '../common/TextField';

export const EMAIL_INPUT_PROPS = {
  icon: 'mail-outline',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies Partial<TextFieldProps>;

export const PHONE_INPUT_PROPS = {
  icon: 'call-outline',
  inputMode: 'tel',
  autoComplete: 'tel',
} satisfies Partial<TextFieldProps>;

export const OWN_NAME_INPUT_PROPS = {
  label: 'Your name',
  hint: 'Your team sees this on tasks and comments.',
  icon: 'person-outline',
  autoComplete: 'name',
  autoCapitalize: 'words',
} satisfies Partial<TextFieldProps>;
