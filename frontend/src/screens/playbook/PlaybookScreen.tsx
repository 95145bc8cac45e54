/** Every playbook page under its section. It is a tab, and also opens from the Admin area. */

import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';

import type { PlaybookPageSummary } from '../../api';
import EmptyState from '../../components/common/EmptyState';
import FloatingButton from '../../components/common/FloatingButton';
import IconButton from '../../components/common/IconButton';
import List from '../../components/common/List';
import ListCard from '../../components/common/ListCard';
import OfflineBanner from '../../components/common/OfflineBanner';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import SearchField from '../../components/common/SearchField';
import Section from '../../components/common/Section';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePlaybookPages } from '../../hooks/usePlaybook';
import { useIsAdmin } from '../../hooks/useSession';
import { formatCount, formatDate } from '../../utils/formatters';
import { groupPagesBySection } from '../../utils/playbookSections';
import type { PlaybookSection } from '../../utils/playbookSections';
import { filterBySearchText } from '../../utils/search';

type PlaybookRow = PlaybookSection | PlaybookPageSummary;

function listRows(pages: PlaybookPageSummary[], searchText: string): PlaybookRow[] {
  const matchingPages = filterBySearchText(
    pages,
    searchText,
    (page) => `${page.section} ${page.title}`,
  );
  return groupPagesBySection(matchingPages).flatMap((section) => [section, ...section.pages]);
}

export default function PlaybookScreen(): ReactElement {
  const navigation = useAppNavigation();
  const isTab = useRoute().name !== 'PlaybookPages';
  const pagesQuery = usePlaybookPages();
  const canEdit = useIsAdmin();
  const [searchText, setSearchText] = useState('');
  const openEditor = (): void => navigation.navigate('PlaybookEditor');

  const emptyState = searchText ? (
    <EmptyState icon="search-outline" title="No matching pages" hint="Try other words." />
  ) : (
    <EmptyState
      icon="book-outline"
      title="No pages yet"
      hint={
        canEdit
          ? 'Write down what everyone should know: rules, contacts and how things work here.'
          : 'Company rules and know-how show here once an Admin writes them.'
      }
      action={canEdit ? { label: 'Write a page', onPress: openEditor } : undefined}
    />
  );

  function renderRow(row: PlaybookRow): ReactElement {
    if ('pages' in row)
      return <Section title={row.name} detail={formatCount(row.pages.length, 'page')} />;
    return (
      <ListCard
        icon="document-text-outline"
        title={row.title}
        subtitle={`Updated ${formatDate(row.updatedAt)}`}
        onPress={() => navigation.navigate('PlaybookPage', { pageId: row.id })}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        variant={isTab ? 'tab' : 'stack'}
        title="Playbook"
        actions={
          canEdit &&
          Boolean(pagesQuery.data?.length) && (
            <IconButton
              variant="header"
              icon="swap-vertical"
              label="Arrange playbook"
              onPress={() => navigation.navigate('PlaybookOutline')}
            />
          )
        }
      >
        <SearchField label="Search page titles" value={searchText} onChangeText={setSearchText} />
      </ScreenHeader>
      <OfflineBanner message="You are offline. You can read the pages that you opened before." />
      <QueryBoundary query={pagesQuery}>
        {(pages) => (
          <List
            data={listRows(pages, searchText)}
            keyExtractor={(row) => ('pages' in row ? row.name : row.id)}
            getItemType={(row) => ('pages' in row ? 'section' : 'page')}
            renderItem={({ item }) => renderRow(item)}
            ListEmptyComponent={emptyState}
            onRefresh={pagesQuery.refetch}
            hasFloatingButton={canEdit}
          />
        )}
      </QueryBoundary>
      {canEdit && <FloatingButton label="New page" onPress={openEditor} />}
    </Screen>
  );
}
