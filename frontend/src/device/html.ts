/** Reading and editing rich text. */
import type { Ref } from 'react';

export interface HtmlViewProps {
  /** A whole document with its styles. It runs no JavaScript, and its links open outside the app. */
  html: string;
  accessibilityLabel: string;
}

export type RichTextFormat =
  'heading' | 'subheading' | 'bold' | 'italic' | 'bulletList' | 'numberedList';

export interface HtmlEditorHandle {
  toggleFormat: (format: RichTextFormat) => void;
  /** Replaces the selected text. */
  insertLink: (text: string, url: string) => void;
  /** Hides the keyboard. `Keyboard.dismiss` does not reach a web view. */
  blur: () => void;
  getSelectedText: () => string;
}

/** The editable area only. The caller draws the toolbar and drives it through `ref`. */
export interface HtmlEditorProps {
  ref: Ref<HtmlEditorHandle>;
  /** Body HTML, read once at mount. */
  initialHtml: string;
  placeholder: string;
  accessibilityLabel: string;
  colors: { background: string; text: string; placeholder: string; link: string };
  onChange: (html: string) => void;
  onActiveFormatsChange: (formats: RichTextFormat[]) => void;
}
