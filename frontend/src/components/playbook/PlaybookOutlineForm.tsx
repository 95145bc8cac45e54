/** Renames and reorders the playbook's sections, and reorders the pages within each. */

import { useSelector } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import * as v from 'valibot';

import type { PlaybookPageSummary } from '../../api';
import { useCloseEditor } from '../../hooks/useCloseEditor';
import { useSavePlaybookOutline } from '../../hooks/usePlaybook';
import { moveItem } from '../../utils/arrays';
import { groupPagesBySection } from '../../utils/playbookSections';
import { createNameSchema } from '../../utils/validation';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Column from '../common/Column';
import FormContent from '../common/FormContent';
import Icon from '../common/Icon';
import ReorderControls from '../common/ReorderControls';
import Row from '../common/Row';
import { createValidationOptions, useAppForm } from '../forms/useAppForm';

interface PlaybookOutlineFormProps {
  pages: PlaybookPageSummary[];
}

interface PageOrderListProps extends PlaybookOutlineFormProps {
  onChange: (pages: PlaybookPageSummary[]) => void;
}

const OUTLINE_SCHEMA = v.object({
  sections: v.array(
    v.object({ name: createNameSchema(), pages: v.custom<PlaybookPageSummary[]>(Array.isArray) }),
  ),
});

function PageOrderList({ pages, onChange }: PageOrderListProps): ReactElement {
  return (
    <Column gap="none">
      {pages.map((page, index) => (
        <Row key={page.id}>
          <Icon name="document-text-outline" />
          <Column flex={1}>
            <AppText numberOfLines={2}>{page.title}</AppText>
          </Column>
          <ReorderControls
            itemLabel={page.title}
            index={index}
            itemCount={pages.length}
            onMove={(fromIndex, toIndex) => onChange(moveItem(pages, fromIndex, toIndex))}
          />
        </Row>
      ))}
    </Column>
  );
}

export default function PlaybookOutlineForm({ pages }: PlaybookOutlineFormProps): ReactElement {
  const saveMutation = useSavePlaybookOutline();
  const form = useAppForm({
    defaultValues: { sections: groupPagesBySection(pages) },
    ...createValidationOptions(OUTLINE_SCHEMA),
    onSubmit: ({ value }) =>
      saveMutation.mutate(value.sections, { onSuccess: () => closeEditor('Playbook arranged') }),
  });
  const closeEditor = useCloseEditor(useSelector(form.store, (state) => !state.isDefaultValue));

  return (
    <FormContent
      footer={
        <form.AppForm>
          <form.SaveFooter mutation={saveMutation} />
        </form.AppForm>
      }
    >
      <form.AppField name="sections">
        {(list) =>
          list.state.value.map((section, index, sections) => (
            <Card key={index}>
              <Row align="flex-start">
                <Column flex={1}>
                  <form.AppField name={`sections[${index}].name`}>
                    {(field) => (
                      <field.TextField label={`Name of section ${index + 1}`} isLabelHidden />
                    )}
                  </form.AppField>
                </Column>
                <ReorderControls
                  itemLabel={`section ${section.name}`}
                  index={index}
                  itemCount={sections.length}
                  onMove={list.swapValues}
                />
              </Row>
              <PageOrderList
                pages={section.pages}
                onChange={(orderedPages) =>
                  list.replaceValue(index, { ...section, pages: orderedPages })
                }
              />
            </Card>
          ))
        }
      </form.AppField>
    </FormContent>
  );
}
