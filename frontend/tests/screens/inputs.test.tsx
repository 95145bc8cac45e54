/** The shared inputs and the checklist editor, rendered without the app. */
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import type { ReactElement } from 'react';

import ChecklistEditor from '../../src/components/checklists/ChecklistEditor';
import DecimalField from '../../src/components/common/DecimalField';
import MultiSelectField from '../../src/components/common/MultiSelectField';
import SelectField from '../../src/components/common/SelectField';
import { DeviceProvider } from '../../src/context/DeviceContext';
import { NEW_CHECKLIST_ITEM } from '../../src/utils/checklistItemForm';
import { createFakeDevice } from '../support/device/fakeDevice';
import { fillField, pressButton, pressControl } from '../support/interactions';

function renderInput(input: ReactElement) {
  render(<DeviceProvider device={createFakeDevice()}>{input}</DeviceProvider>);
}

describe('DecimalField', () => {
  it('commits once, when it is left', async () => {
    const onCommit = jest.fn();
    renderInput(<DecimalField label="Load" value={null} onCommit={onCommit} />);

    await userEvent.type(screen.getByLabelText('Load'), '12,5');

    expect(onCommit.mock.calls).toEqual([[12.5]]);
  });

  it('keeps a number above max in the field and commits no prefix of it', async () => {
    const onCommit = jest.fn();
    renderInput(<DecimalField label="Load" value={null} min={0} max={100} onCommit={onCommit} />);

    await userEvent.type(screen.getByLabelText('Load'), '140');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 0 to 100.');
    expect(screen.getByLabelText('Load')).toHaveDisplayValue('140');
    expect(onCommit).not.toHaveBeenCalled();
  });

  it('negates the value with the sign toggle', async () => {
    const onCommit = jest.fn();
    renderInput(<DecimalField label="Freezer" value={18} onCommit={onCommit} />);

    await pressButton('Change sign of Freezer');

    expect(onCommit.mock.calls).toEqual([[-18]]);
  });
});

describe('MultiSelectField', () => {
  const options = Array.from({ length: 10_000 }, (_value, index) => ({
    value: index,
    label: `Café ${index}`,
  }));

  it('mounts only the first rows of 10,000 options', async () => {
    renderInput(
      <MultiSelectField label="Assets" options={options} value={[]} onChange={jest.fn()} />,
    );

    await pressButton('Assets');

    expect(screen.getAllByRole('checkbox').length).toBeLessThan(50);
  });

  it('adds all options that match the search, ignoring case and accents', async () => {
    const onChange = jest.fn();
    renderInput(
      <MultiSelectField label="Assets" options={options} value={[1]} onChange={onChange} />,
    );

    await pressButton('Assets');
    await fillField('Search', '9999 CAFE');
    await pressButton('Select all');

    expect(onChange).toHaveBeenCalledWith([1, 9999]);
  });
});

describe('SelectField whose optionsQuery has no data', () => {
  function renderSelectField(error: Error | null, value: string | null = null) {
    const refetch = jest.fn();
    renderInput(
      <SelectField
        label="Job role"
        emptyText="No job roles yet."
        options={[]}
        optionsQuery={{ data: undefined, error, refetch }}
        value={value}
        onChange={jest.fn()}
      />,
    );
    return { refetch };
  }

  it('shows a skeleton instead of emptyText while the query loads', async () => {
    renderSelectField(null);

    await pressButton('Job role');

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByText('No job roles yet.')).toBeNull();
  });

  it('offers a retry instead of emptyText after the query fails', async () => {
    const { refetch } = renderSelectField(new Error('Request failed'));

    await pressButton('Job role');
    await pressButton('Try again');

    expect(refetch).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('No job roles yet.')).toBeNull();
  });

  it('does not show the placeholder for a selected value', () => {
    renderSelectField(null, 'job-role-id');

    expect(screen.getByText('Name not loaded yet')).toBeOnTheScreen();
  });
});

describe('ChecklistEditor', () => {
  function StatefulEditor({ itemCount }: { itemCount: number }) {
    const [items, setItems] = useState(() =>
      Array.from({ length: itemCount }, (_value, index) => ({
        ...NEW_CHECKLIST_ITEM,
        label: `Check ${index + 1}`,
      })),
    );
    return <ChecklistEditor value={items} onChange={setItems} />;
  }

  function getItemLabels() {
    return screen.getAllByText(/^Check \d/).map((label) => label.props.children);
  }

  it('reorders and deletes items', async () => {
    renderInput(<StatefulEditor itemCount={3} />);

    await pressButton('Reorder');
    await pressButton('Move Check 3 up');
    await pressButton('Delete Check 1');

    expect(getItemLabels()).toEqual(['Check 3', 'Check 2']);
  });

  it('shows 500 items one page at a time and disables Add item', async () => {
    renderInput(<StatefulEditor itemCount={500} />);

    await pressControl('tab', '476–500');

    expect(getItemLabels()).toHaveLength(25);
    expect(getItemLabels().at(-1)).toBe('Check 500');
    expect(screen.getByRole('button', { name: 'Add item' })).toBeDisabled();
  });

  it('keeps a typed item when its sheet is dismissed and opened again', async () => {
    renderInput(<StatefulEditor itemCount={0} />);
    await pressButton('Add item');
    fireEvent.changeText(screen.getByLabelText('What to check'), 'Brakes');

    await pressButton('Close');
    await pressButton('Add item');

    expect(screen.getByLabelText('What to check')).toHaveDisplayValue('Brakes');
  });

  it('saves an item after a change of kind hides its invalid field', async () => {
    renderInput(<StatefulEditor itemCount={1} />);
    await pressButton('Check 1');
    await pressControl('radio', 'Choice');
    await pressButton('Save item');
    await screen.findByText('Enter at least two different options.');

    await pressControl('radio', 'Photo');
    await pressButton('Save item');

    expect(await screen.findByText('Photo · Required')).toBeOnTheScreen();
  });
});
