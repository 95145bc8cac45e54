/** The rich-text editing area, on react-native-pell-rich-editor. */
import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { actions, RichEditor, type SelectionChangeListener } from 'react-native-pell-rich-editor';

import { convertPastedHtml } from '../../utils/pastedHtml';
import type { HtmlEditorProps, RichTextFormat } from '../html';

const FORMAT_ACTIONS: Record<RichTextFormat, string> = {
  heading: actions.heading2,
  subheading: actions.heading3,
  bold: actions.setBold,
  italic: actions.setItalic,
  bulletList: actions.insertBulletsList,
  numberedList: actions.insertOrderedList,
};

const FORMATS = Object.keys(FORMAT_ACTIONS) as RichTextFormat[];

/** The library reports neither the selected text nor a paste's HTML. Plain text is left to it. */
const EVENT_SCRIPT = `
  document.addEventListener('selectionchange', () => {
    ReactNativeWebView.postMessage(JSON.stringify({ type: 'selectedText', data: String(getSelection()) }));
  });
  document.addEventListener('paste', (event) => {
    const data = event.clipboardData.getData('text/html');
    if (!data) return;
    event.preventDefault();
    event.stopPropagation();
    ReactNativeWebView.postMessage(JSON.stringify({ type: 'pastedHtml', data }));
  }, true);
  true;`;

const EDITOR_OPTIONS = {
  injectedJavaScript: EVENT_SCRIPT,
  useContainer: false,
  defaultParagraphSeparator: 'p',
  autoCapitalize: 'sentences',
  autoCorrect: true,
  pasteAsPlainText: true,
  // The default would put https:// in front of mailto: and tel: links.
  defaultHttps: false,
} as const;

/** The heading actions only set a heading, so an active one is removed by setting a paragraph. */
function getToggleAction(format: RichTextFormat, activeFormats: RichTextFormat[]): string {
  const isHeading = format === 'heading' || format === 'subheading';
  return isHeading && activeFormats.includes(format)
    ? actions.setParagraph
    : FORMAT_ACTIONS[format];
}

export default function NativeHtmlEditor({
  ref,
  initialHtml,
  colors,
  onActiveFormatsChange,
  ...editorProps
}: HtmlEditorProps): ReactElement {
  const editorRef = useRef<RichEditor>(null);
  const activeFormatsRef = useRef<RichTextFormat[]>([]);
  const selectedTextRef = useRef('');
  const [editorStyle] = useState({
    backgroundColor: colors.background,
    color: colors.text,
    placeholderColor: colors.placeholder,
    caretColor: colors.link,
    contentCSSText: 'font: 16px/1.5 system-ui, sans-serif; padding: 16px;',
    cssText: `a { color: ${colors.link}; }`,
  });

  useImperativeHandle(ref, () => ({
    toggleFormat: (format) =>
      editorRef.current?.sendAction(getToggleAction(format, activeFormatsRef.current), 'result'),
    insertLink: (text, url) => editorRef.current?.insertLink(text, url),
    blur: () => editorRef.current?.blurContentEditor(),
    getSelectedText: () => selectedTextRef.current,
  }));

  function handleMessage({ type, data = '' }: { type: string; data?: string }): void {
    if (type === 'selectedText') selectedTextRef.current = data;
    if (type !== 'pastedHtml') return;
    // `insertHTML` would restore the library's saved cursor, which a long press does not update.
    editorRef.current?.injectJavascript(
      `document.execCommand('insertHTML', false, ${JSON.stringify(convertPastedHtml(data))}); true;`,
    );
  }

  const handleSelectionChange: SelectionChangeListener = (activeActions) => {
    activeFormatsRef.current = FORMATS.filter((format) =>
      activeActions.includes(FORMAT_ACTIONS[format]),
    );
    onActiveFormatsChange(activeFormatsRef.current);
  };

  return (
    <RichEditor
      {...EDITOR_OPTIONS}
      {...editorProps}
      ref={editorRef}
      style={{ backgroundColor: colors.background }}
      editorStyle={editorStyle}
      initialContentHTML={initialHtml}
      onMessage={handleMessage}
      editorInitializedCallback={() => editorRef.current?.registerToolbar(handleSelectionChange)}
    />
  );
}
