/** The formatting toolbar and the editable body of a playbook page. */

import { useState } from 'react';
import type { ReactElement, RefObject } from 'react';
import { View } from 'react-native';

import { useDevice } from '../../context/DeviceContext';
import { useTheme } from '../../context/WorkspaceThemeContext';
import type { HtmlEditorHandle, RichTextFormat } from '../../device/html';
import { createStylesHook } from '../../hooks/createStylesHook';
import { SPACING } from '../../styles/tokens';
import Row from '../common/Row';
import FormatButton from './FormatButton';
import type { FormatSymbol } from './FormatButton';
import LinkSheet from './LinkSheet';

interface RichTextEditorProps {
  editorRef: RefObject<HtmlEditorHandle | null>;
  /** Read once, at mount. */
  initialHtml: string;
  onChange: (html: string) => void;
}

const FORMAT_BUTTONS: { format: RichTextFormat; label: string; symbol: FormatSymbol }[] = [
  { format: 'heading', label: 'Heading', symbol: { text: 'H1' } },
  { format: 'subheading', label: 'Subheading', symbol: { text: 'H2' } },
  { format: 'bold', label: 'Bold', symbol: { text: 'B', style: { fontWeight: '800' } } },
  { format: 'italic', label: 'Italic', symbol: { text: 'I', style: { fontStyle: 'italic' } } },
  { format: 'bulletList', label: 'Bulleted list', symbol: { icon: 'list' } },
  { format: 'numberedList', label: 'Numbered list', symbol: { text: '1.' } },
];

export default function RichTextEditor({
  editorRef,
  initialHtml,
  onChange,
}: RichTextEditorProps): ReactElement {
  const { HtmlEditor } = useDevice();
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const [activeFormats, setActiveFormats] = useState<RichTextFormat[]>([]);
  // Null while the link sheet is closed.
  const [linkText, setLinkText] = useState<string | null>(null);

  return (
    <View style={styles.editor}>
      <Row
        accessibilityRole="toolbar"
        gap="none"
        justify="space-evenly"
        wrap
        style={styles.toolbar}
      >
        {FORMAT_BUTTONS.map(({ format, ...button }) => (
          <FormatButton
            key={format}
            {...button}
            isActive={activeFormats.includes(format)}
            onPress={() => editorRef.current?.toggleFormat(format)}
          />
        ))}
        <FormatButton
          label="Link"
          symbol={{ icon: 'link' }}
          onPress={() => {
            setLinkText(editorRef.current?.getSelectedText() ?? '');
            editorRef.current?.blur();
          }}
        />
      </Row>
      <HtmlEditor
        ref={editorRef}
        initialHtml={initialHtml}
        placeholder="Write the page…"
        accessibilityLabel="Page text"
        colors={{
          background: colors.page,
          text: colors.text,
          placeholder: colors.textSecondary,
          link: tones.accent.text,
        }}
        onChange={onChange}
        onActiveFormatsChange={setActiveFormats}
      />
      {linkText !== null && (
        <LinkSheet
          initialText={linkText}
          onInsert={(text, url) => editorRef.current?.insertLink(text, url)}
          onClose={() => setLinkText(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  editor: { flex: 1 },
  toolbar: {
    paddingVertical: SPACING.xs,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
