/** Picks the workspace's accent colour from swatches or as a hex code, with a live preview. */
import { useSelector } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import * as v from 'valibot';

import AccentPreview from '../../components/admin/AccentPreview';
import AccentSwatches from '../../components/admin/AccentSwatches';
import Banner from '../../components/common/Banner';
import FormContent from '../../components/common/FormContent';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import Section from '../../components/common/Section';
import { createValidationOptions, useAppForm } from '../../components/forms/useAppForm';
import { useTheme, WorkspaceThemeProvider } from '../../context/WorkspaceThemeContext';
import { useCloseEditor } from '../../hooks/useCloseEditor';
import { useCurrentWorkspace } from '../../hooks/useSession';
import { useUpdateWorkspace } from '../../hooks/useWorkspace';
import { BLACK, DEFAULT_ACCENT_COLOR } from '../../styles/palette';
import { normalizeHexColor } from '../../utils/color';
import { selectForegroundColor } from '../../utils/contrast';

const SCHEMA = v.object({
  hexCode: v.pipe(
    v.string(),
    v.check(
      (text) => normalizeHexColor(text) !== null,
      `Enter a code like ${DEFAULT_ACCENT_COLOR}.`,
    ),
  ),
});

export default function AccentColorScreen(): ReactElement {
  const { isDark } = useTheme();
  const workspace = useCurrentWorkspace();
  const saveMutation = useUpdateWorkspace();
  const form = useAppForm({
    defaultValues: { hexCode: workspace.accentColor },
    ...createValidationOptions(SCHEMA),
    onSubmit: (): void =>
      saveMutation.mutate({ accentColor }, { onSuccess: () => closeEditor('Accent colour saved') }),
  });
  const hexCode = useSelector(form.store, (state) => state.values.hexCode);
  const accentColor = normalizeHexColor(hexCode) ?? workspace.accentColor;
  const closeEditor = useCloseEditor(accentColor !== workspace.accentColor);

  return (
    <WorkspaceThemeProvider accentColor={accentColor} themeMode={isDark ? 'dark' : 'light'}>
      <Screen>
        <ScreenHeader title="Accent colour" />
        <FormContent
          footer={
            <form.AppForm>
              <form.SaveFooter mutation={saveMutation} />
            </form.AppForm>
          }
        >
          <AccentSwatches
            selectedColor={accentColor}
            onSelect={(color) => form.setFieldValue('hexCode', color)}
          />
          <form.AppField name="hexCode">
            {(field) => (
              <field.TextField
                label="Hex code"
                icon="color-palette-outline"
                autoCapitalize="characters"
                autoCorrect={false}
              />
            )}
          </form.AppField>
          <Section title="Preview">
            <AccentPreview />
          </Section>
          {selectForegroundColor(accentColor) === BLACK && (
            <Banner message="White is hard to read on this colour, so buttons and headers use black text." />
          )}
        </FormContent>
      </Screen>
    </WorkspaceThemeProvider>
  );
}
