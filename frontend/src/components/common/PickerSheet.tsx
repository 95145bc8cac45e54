/** A sheet for choosing among options. A long list is virtualized and has a search field. */

import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { filterBySearchText } from '../../utils/search';
import AppText from './AppText';
import Button from './Button';
import Column from './Column';
import LoadErrorBanner from './LoadErrorBanner';
import OptionRow from './OptionRow';
import type { QueryState } from './QueryBoundary';
import Row from './Row';
import SearchField from './SearchField';
import type { SelectOption } from './selectOption';
import Sheet from './Sheet';
import Skeleton from './Skeleton';

interface PickerSheetProps<Value> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  options: readonly SelectOption<Value>[];
  /** The query that `options` come from. Its state is shown while it has no data. */
  optionsQuery?: QueryState;
  selectedValues: readonly (Value | null)[];
  /** Called with the pressed option, whether or not it was selected. */
  onSelect: (value: Value) => void;
  /** Shows checkboxes and keeps the sheet open until Done. */
  isMultiple?: boolean;
  /** Adds "Select all", which is called with the options that match the search. */
  onSelectAll?: (values: Value[]) => void;
  /** Adds "Clear". */
  onClear?: () => void;
  emptyText?: string;
}

interface SearchableOptionsProps<Value> {
  options: readonly SelectOption<Value>[];
  renderOption: (option: SelectOption<Value>) => ReactElement;
  onSelectAll?: (values: Value[]) => void;
}

/** As many rows as fit a small phone, where a multiple choice also needs room for Done. */
const MAX_OPTIONS_WITHOUT_SEARCH = { single: 8, multiple: 6 };

function SearchableOptions<Value>({
  options,
  renderOption,
  onSelectAll,
}: SearchableOptionsProps<Value>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const matchingOptions = filterBySearchText(
    options,
    searchText,
    ({ label, description }) => `${label} ${description ?? ''}`,
  );

  return (
    <>
      <Row>
        <Column flex={1}>
          <SearchField label="Search" value={searchText} onChangeText={setSearchText} />
        </Column>
        {onSelectAll && (
          <Button
            variant="secondary"
            size="small"
            label="Select all"
            onPress={() => onSelectAll(matchingOptions.map((option) => option.value))}
          />
        )}
      </Row>
      <BottomSheetFlatList<SelectOption<Value>>
        data={matchingOptions}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <AppText tone="secondary" align="center">
            No matches. Try other words.
          </AppText>
        }
      />
    </>
  );
}

export default function PickerSheet<Value extends string | number | null>({
  options,
  optionsQuery,
  selectedValues,
  onSelect,
  isMultiple = false,
  onSelectAll,
  onClear,
  emptyText = 'Nothing to choose from yet.',
  ...sheetProps
}: PickerSheetProps<Value>): ReactElement {
  const isLoaded = !optionsQuery || optionsQuery.data !== undefined;
  const isSearchable =
    options.length > MAX_OPTIONS_WITHOUT_SEARCH[isMultiple ? 'multiple' : 'single'];

  function renderOption(option: SelectOption<Value>): ReactElement {
    return (
      <OptionRow
        key={String(option.value)}
        option={option}
        variant={isMultiple ? 'checkbox' : 'radio'}
        isSelected={selectedValues.includes(option.value)}
        onPress={() => {
          if (!isMultiple) sheetProps.onClose();
          onSelect(option.value);
        }}
      />
    );
  }

  return (
    <Sheet
      {...sheetProps}
      subtitle={isMultiple ? `${selectedValues.length} selected` : undefined}
      variant={isSearchable ? 'list' : 'content'}
    >
      {optionsQuery && <LoadErrorBanner query={optionsQuery} subject="the list" />}
      {isLoaded && options.length === 0 && <AppText tone="secondary">{emptyText}</AppText>}
      {isSearchable ? (
        <SearchableOptions
          options={options}
          renderOption={renderOption}
          onSelectAll={onSelectAll}
        />
      ) : (
        <View>{options.map(renderOption)}</View>
      )}
      {!isLoaded && !optionsQuery.error && <Skeleton variant="inline" rowCount={2} />}
      {isMultiple && (
        <Row>
          {onClear && <Button variant="outline" label="Clear" onPress={onClear} />}
          <Column flex={1}>
            <Button label="Done" onPress={sheetProps.onClose} />
          </Column>
        </Row>
      )}
    </Sheet>
  );
}
