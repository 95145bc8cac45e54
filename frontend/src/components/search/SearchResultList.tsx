/** Search results under one heading per kind, or the results of the selected kind. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { SearchKind, SearchResults } from '../../api';
import { SPACING } from '../../styles/tokens';
import AppText from '../common/AppText';
import type { ButtonAction } from '../common/Button';
import EmptyState from '../common/EmptyState';
import List from '../common/List';
import Section from '../common/Section';
import { SEARCH_KINDS } from './searchKinds';
import SearchResultCard from './SearchResultCard';
import { useResultContents } from './useResultContents';
import type { ResultContent } from './useResultContents';

interface SearchResultListProps {
  results: SearchResults;
  searchText: string;
  selectedKind: SearchKind | undefined;
  onSelectKind: (kind: SearchKind | 'all') => void;
}

type ListRow = ResultContent | { id: string; heading: string; action?: ButtonAction };

export default function SearchResultList({
  results,
  searchText,
  selectedKind,
  onSelectKind,
}: SearchResultListProps): ReactElement {
  const contents = useResultContents(results);
  const overviewRows = SEARCH_KINDS.flatMap(({ value: kind, label }): ListRow[] => {
    if (contents[kind].length === 0) return [];
    const action = {
      label: 'Show more',
      accessibilityLabel: `Show more in ${label}`,
      onPress: (): void => onSelectKind(kind),
    };
    return [
      { id: kind, heading: label, action: results[kind].hasMore ? action : undefined },
      ...contents[kind],
    ];
  });

  return (
    <List
      data={selectedKind ? contents[selectedKind] : overviewRows}
      keyExtractor={(row) => row.id}
      getItemType={(row) => ('heading' in row ? 'heading' : 'result')}
      renderItem={({ item }) =>
        'heading' in item ? (
          <Section title={item.heading} action={item.action} />
        ) : (
          <SearchResultCard content={item} searchText={searchText} />
        )
      }
      ListEmptyComponent={
        <EmptyState
          icon="search-outline"
          title={`Nothing found for “${searchText}”`}
          hint="Check the spelling, or try fewer words."
          action={
            selectedKind && { label: 'Search everything', onPress: () => onSelectKind('all') }
          }
        />
      }
      ListFooterComponent={
        selectedKind && results[selectedKind].hasMore ? (
          <AppText variant="bodySmall" tone="secondary" align="center" style={styles.footer}>
            There are more results. Add a word to narrow them down.
          </AppText>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.lg },
});
