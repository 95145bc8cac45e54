/** Recovery from an error during rendering. */
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import ErrorBoundary from '../../src/components/common/ErrorBoundary';
import { pressButton } from '../support/interactions';

it('reports a render error and mounts its children again on Try again', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(jest.fn());
  const renderError = new Error('Render failed');
  const Content = jest.fn().mockImplementation(() => {
    throw renderError;
  });
  const onError = jest.fn();
  render(
    <ErrorBoundary onError={onError}>
      <Content />
    </ErrorBoundary>,
  );
  expect(onError).toHaveBeenCalledWith(renderError);

  Content.mockImplementation(() => <Text>Tasks</Text>);
  await pressButton('Try again');

  expect(screen.getByText('Tasks')).toBeOnTheScreen();
});
