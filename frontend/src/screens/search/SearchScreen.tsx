/** Searches tasks, SOPs, assets, the playbook and comments while the member types. */

import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { SearchKind } from '../../api';
import EmptyState from '../../components/common/EmptyState';
import OfflineBanner from '../../components/common/OfflineBanner';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import SearchField from '../../components/common/SearchField';
import TopTabs from '../../components/common/TopTabs';
import { SEARCH_KINDS } from '../../components/search/searchKinds';
import SearchResultList from '../../components/search/SearchResultList';
import { useSearch } from '../../hooks/useSearch';
import { useServerSearchText } from '../../hooks/useServerSearchText';

const KIND_TABS = [{ value: 'all', label: 'All' } as const, ...SEARCH_KINDS];

export default function SearchScreen(): ReactElement {
  const [inputText, setInputText] = useState('');
  const [tab, setTab] = useState<SearchKind | 'all'>('all');
  const selectedKind = tab === 'all' ? undefined : tab;
  const searchText = useServerSearchText(inputText);
  const searchQuery = useSearch(searchText, selectedKind);

  return (
    <Screen>
      <ScreenHeader title="Search">
        <SearchField
          label="Search your workspace"
          value={inputText}
          onChangeText={setInputText}
          autoFocus
        />
      </ScreenHeader>
      <OfflineBanner message="You are offline. Searching saved titles only." />
      <TopTabs tabs={KIND_TABS} value={tab} onChange={setTab} />
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {searchText === '' ? (
          <EmptyState
            icon="search-outline"
            title="What are you looking for?"
            hint="The first letters of a word are enough."
          />
        ) : (
          <QueryBoundary query={searchQuery}>
            {({ text, results }) => (
              <SearchResultList
                key={`${selectedKind}:${text}`}
                results={results}
                searchText={text}
                selectedKind={selectedKind}
                onSelectKind={setTab}
              />
            )}
          </QueryBoundary>
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
