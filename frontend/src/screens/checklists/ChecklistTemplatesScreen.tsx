/** The Admin's list of checklist templates. */

import { useState } from 'react';
import type { ReactElement } from 'react';

import EmptyState from '../../components/common/EmptyState';
import FloatingButton from '../../components/common/FloatingButton';
import List from '../../components/common/List';
import ListCard from '../../components/common/ListCard';
import OfflineBanner from '../../components/common/OfflineBanner';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import SearchField from '../../components/common/SearchField';
import { useChecklistTemplates } from '../../hooks/useChecklistTemplates';
import type { ScreenProps } from '../../navigation/types';
import { formatCount } from '../../utils/formatters';
import { filterBySearchText } from '../../utils/search';

export default function ChecklistTemplatesScreen({
  navigation,
}: ScreenProps<'ChecklistTemplates'>): ReactElement {
  const templatesQuery = useChecklistTemplates();
  const [searchText, setSearchText] = useState('');
  const openEditor = (templateId?: string): void =>
    navigation.navigate('ChecklistTemplateEditor', { templateId });

  const emptyState = searchText ? (
    <EmptyState icon="search-outline" title="No matching templates" hint="Try other words." />
  ) : (
    <EmptyState
      icon="list-outline"
      title="No templates yet"
      hint="Build a checklist once, then add it to any task."
      action={{ label: 'Create template', onPress: openEditor }}
    />
  );

  return (
    <Screen>
      <ScreenHeader title="Checklist templates">
        <SearchField label="Search templates" value={searchText} onChangeText={setSearchText} />
      </ScreenHeader>
      <OfflineBanner />
      <QueryBoundary query={templatesQuery}>
        {(templates) => (
          <List
            data={filterBySearchText(templates, searchText, (template) => template.name)}
            keyExtractor={(template) => template.id}
            renderItem={({ item: template }) => (
              <ListCard
                icon="list-outline"
                title={template.name}
                subtitle={formatCount(template.items.length, 'item')}
                onPress={() => openEditor(template.id)}
              />
            )}
            ListEmptyComponent={emptyState}
            onRefresh={templatesQuery.refetch}
            hasFloatingButton
          />
        )}
      </QueryBoundary>
      <FloatingButton label="New template" onPress={openEditor} />
    </Screen>
  );
}
