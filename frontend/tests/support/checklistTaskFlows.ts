/** Opens and submits the task of `assignChecklistTask` through the screens. */
import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from './interactions';

export async function openChecklistTask() {
  await pressButton(/Forklift check/);
  await screen.findByRole('checkbox', { name: 'Horn works' });
}

export async function submitChecklistTask() {
  await fillField('Tyre pressure', '42');
  await pressButton('Submit');
  await pressButton('Submit for review');
  await screen.findAllByText('Submitted');
}
