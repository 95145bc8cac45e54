/** Browser versions of the scanner, the HTML view and the HTML editor. */
import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';

import type { HtmlEditorProps, HtmlViewProps, RichTextFormat } from '../../src/device/html';
import type { ScannerViewProps } from '../../src/device/scanner';
import { convertPastedHtml } from '../../src/utils/pastedHtml';

/** `execCommand` is deprecated but has no successor. The phone's editor runs the same commands. */
const editableDocument: { execCommand: (name: string, showUi: false, value?: string) => boolean } =
  document;

const FORMAT_COMMANDS: Record<RichTextFormat, { name: string; value?: string }> = {
  heading: { name: 'formatBlock', value: 'h2' },
  subheading: { name: 'formatBlock', value: 'h3' },
  bold: { name: 'bold' },
  italic: { name: 'italic' },
  bulletList: { name: 'insertUnorderedList' },
  numberedList: { name: 'insertOrderedList' },
};

/** In place of a camera: type the text of a QR code and press Enter. */
export function BrowserScannerView({ onCodeScanned }: ScannerViewProps): ReactElement {
  return (
    <input
      autoFocus
      aria-label="QR code text"
      style={{
        position: 'absolute',
        inset: 0,
        border: 0,
        outline: 0,
        background: 'black',
        color: 'white',
        textAlign: 'center',
      }}
      onKeyDown={({ key, currentTarget }) => {
        if (key === 'Enter') onCodeScanned(currentTarget.value);
      }}
    />
  );
}

export function BrowserHtmlView({ html, accessibilityLabel }: HtmlViewProps): ReactElement {
  return (
    <iframe
      title={accessibilityLabel}
      sandbox="allow-popups allow-popups-to-escape-sandbox"
      srcDoc={`${html}<base target="_blank">`}
      style={{ flex: 1, border: 0 }}
    />
  );
}

export function BrowserHtmlEditor({
  ref,
  initialHtml,
  placeholder,
  accessibilityLabel,
  colors,
  onChange,
}: HtmlEditorProps): ReactElement {
  const [initialContent] = useState({ __html: initialHtml });
  const editorRef = useRef<HTMLDivElement>(null);
  const selectedRangeRef = useRef<Range>(undefined);

  // A toolbar button takes the focus, so the selection is saved on blur and restored for a command.
  function saveSelection(): void {
    const selection = getSelection();
    if (selection?.rangeCount) selectedRangeRef.current = selection.getRangeAt(0).cloneRange();
  }

  function runCommand(name: string, value?: string): void {
    editorRef.current?.focus();
    if (selectedRangeRef.current) {
      getSelection()?.removeAllRanges();
      getSelection()?.addRange(selectedRangeRef.current);
    }
    editableDocument.execCommand(name, false, value);
  }

  useImperativeHandle(ref, () => ({
    toggleFormat: (format) => {
      const { name, value } = FORMAT_COMMANDS[format];
      runCommand(name, value);
    },
    insertLink: (text, url) => {
      const link = Object.assign(document.createElement('a'), {
        href: url,
        textContent: text || url,
      });
      runCommand('insertHTML', link.outerHTML);
    },
    blur: () => editorRef.current?.blur(),
    getSelectedText: () => selectedRangeRef.current?.toString() ?? '',
  }));

  return (
    <>
      <style>{`[contenteditable]:empty::before { content: attr(aria-placeholder); color: ${colors.placeholder}; }`}</style>
      <div
        ref={editorRef}
        aria-placeholder={placeholder}
        contentEditable
        role="textbox"
        aria-label={accessibilityLabel}
        dangerouslySetInnerHTML={initialContent}
        onBlur={saveSelection}
        onPaste={(event) => {
          const clipboardHtml = event.clipboardData.getData('text/html');
          if (!clipboardHtml) return;
          event.preventDefault();
          editableDocument.execCommand('insertHTML', false, convertPastedHtml(clipboardHtml));
        }}
        onInput={({ currentTarget }) => onChange(currentTarget.innerHTML)}
        style={{
          flex: 1,
          overflowY: 'auto',
          padding: 16,
          outline: 0,
          font: '16px/1.5 Roboto, sans-serif',
          background: colors.background,
          color: colors.text,
        }}
      />
    </>
  );
}
