/** The title, section and rich text of a playbook page, with Save. */

import { useSelector } from '@tanstack/react-form';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';

import type { PlaybookPage } from '../../api';
import { useDevice } from '../../context/DeviceContext';
import type { HtmlEditorHandle } from '../../device/html';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCloseEditor } from '../../hooks/useCloseEditor';
import { useSavePlaybookPage } from '../../hooks/usePlaybook';
import { SPACING } from '../../styles/tokens';
import { createPlaybookPageValues, PLAYBOOK_PAGE_SCHEMA } from '../../utils/playbookForm';
import { hasVersionConflict } from '../../utils/versionConflict';
import Banner from '../common/Banner';
import Button from '../common/Button';
import Column from '../common/Column';
import ScreenFooter from '../common/ScreenFooter';
import { createValidationOptions, useAppForm } from '../forms/useAppForm';
import VersionConflictFooter from '../forms/VersionConflictFooter';
import RichTextEditor from './RichTextEditor';
import SectionPicker from './SectionPicker';

interface PlaybookPageFormProps {
  page?: PlaybookPage;
}

export default function PlaybookPageForm({ page }: PlaybookPageFormProps): ReactElement {
  const navigation = useAppNavigation();
  const editorRef = useRef<HtmlEditorHandle>(null);
  const saveMutation = useSavePlaybookPage(page?.id);
  const [editId] = useState(useDevice().generateUuid);
  const form = useAppForm({
    defaultValues: createPlaybookPageValues(page, editId),
    ...createValidationOptions(PLAYBOOK_PAGE_SCHEMA),
    onSubmit: ({ value }) =>
      saveMutation.mutate(value, { onSuccess: () => closeEditor('Page saved') }),
  });
  const closeEditor = useCloseEditor(useSelector(form.store, (state) => !state.isDefaultValue));
  const baseVersion = useSelector(form.store, (state) => state.values.baseVersion);
  const hasConflict =
    page &&
    hasVersionConflict(page, baseVersion, editId) &&
    (saveMutation.isIdle || saveMutation.isError);

  // The keyboard leaves too little room for everything, so the fields hide while the body is edited.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [isFieldFocused, setIsFieldFocused] = useState(false);
  const focusHandlers = {
    onFocus: () => setIsFieldFocused(true),
    onBlur: () => setIsFieldFocused(false),
  };

  function hideKeyboard(): void {
    editorRef.current?.blur();
    Keyboard.dismiss();
  }

  const actions = hasConflict ? (
    <VersionConflictFooter
      onViewNewer={() => navigation.push('PlaybookPage', { pageId: page.id })}
      onKeepEdit={() => {
        saveMutation.reset();
        form.setFieldValue('baseVersion', page.version);
      }}
    />
  ) : (
    <form.AppForm>
      <form.SaveFooter label="Save page" mutation={saveMutation} />
    </form.AppForm>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.form}>
      <Column style={isKeyboardVisible && !isFieldFocused ? styles.collapsedFields : styles.fields}>
        <form.AppField name="title">
          {(field) => (
            <field.TextField
              label="Title"
              placeholder="For example, Reporting an accident"
              {...focusHandlers}
            />
          )}
        </form.AppField>
        <form.AppField name="section">
          {(field) => (
            <field.TextField
              label="Section"
              placeholder="Choose or type a section"
              trailing={<SectionPicker value={field.state.value} onChange={field.handleChange} />}
              {...focusHandlers}
            />
          )}
        </form.AppField>
      </Column>
      <form.AppField name="bodyHtml">
        {({ state, handleChange }) => (
          <>
            {/* The key loads the body again when a refetch replaces an untouched, cached page. */}
            <RichTextEditor
              key={baseVersion}
              editorRef={editorRef}
              initialHtml={state.value}
              onChange={handleChange}
            />
            {state.meta.errors[0] && (
              <Banner variant="bar" tone="error" message={state.meta.errors[0].message} />
            )}
          </>
        )}
      </form.AppField>
      {isKeyboardVisible ? (
        <Button
          variant="ghost"
          size="small"
          icon="chevron-down"
          label="Done typing"
          onPress={hideKeyboard}
        />
      ) : (
        <ScreenFooter>{actions}</ScreenFooter>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
  fields: { padding: SPACING.lg },
  // Unlike `display: 'none'`, this keeps the native inputs, so focus can move between them.
  collapsedFields: { height: StyleSheet.hairlineWidth, overflow: 'hidden' },
});
