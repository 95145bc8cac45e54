/** Creates a checklist template, or edits the one named by the route. */

import type { ReactElement } from 'react';

import ChecklistTemplateForm from '../../components/checklists/ChecklistTemplateForm';
import NotFoundState from '../../components/common/NotFoundState';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import Skeleton from '../../components/common/Skeleton';
import { useChecklistTemplates } from '../../hooks/useChecklistTemplates';
import type { ScreenProps } from '../../navigation/types';

function ExistingTemplateForm({ templateId }: { templateId: string }): ReactElement {
  return (
    <QueryBoundary query={useChecklistTemplates()} skeleton={<Skeleton shape="field" />}>
      {(templates) => {
        const template = templates.find(({ id }) => id === templateId);
        return template ? <ChecklistTemplateForm template={template} /> : <NotFoundState />;
      }}
    </QueryBoundary>
  );
}

export default function ChecklistTemplateEditorScreen({
  route,
}: ScreenProps<'ChecklistTemplateEditor'>): ReactElement {
  const templateId = route.params?.templateId;
  return (
    <Screen>
      <ScreenHeader title={templateId ? 'Edit template' : 'New template'} />
      {templateId ? <ExistingTemplateForm templateId={templateId} /> : <ChecklistTemplateForm />}
    </Screen>
  );
}
