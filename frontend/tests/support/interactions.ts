/** User actions on the screen. Each waits until its control is there and enabled. */
import { fireEventAsync, screen } from '@testing-library/react-native';

type Name = string | RegExp;

const FOCUS_EVENT = { nativeEvent: { target: 1 } };

export async function pressControl(role: string, name: Name) {
  // The last match is the topmost: a sheet is rendered after the screen that it covers.
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await fireEventAsync.press(controls.at(-1)!);
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

/** Replaces the text of a field, then leaves the field. */
export async function fillField(label: Name, text: string) {
  const field = (await screen.findAllByLabelText(label)).at(-1)!;
  await fireEventAsync(field, 'focus', FOCUS_EVENT);
  await fireEventAsync.changeText(field, text);
  await fireEventAsync(field, 'blur', FOCUS_EVENT);
}

export async function pickDate(label: Name, date: Date) {
  await pressButton(label);
  await fireEventAsync(screen.getByTestId('date-time-picker'), 'confirm', date);
}

export async function openMenuItem(name: Name) {
  await pressButton('Open menu');
  await pressButton(name);
}
