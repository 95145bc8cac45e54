/** The system share sheet and the clipboard. */

export interface SharedTextFile {
  fileName: string;
  mimeType: string;
  /** Written as UTF-8. */
  text: string;
}

export interface SharedPdf {
  fileName: string;
  /** A self-contained document: images must be `data:` URIs or inline SVG. */
  html: string;
}

export interface SharingAdapter {
  shareText: (text: string) => Promise<void>;
  shareTextFile: (file: SharedTextFile) => Promise<void>;
  /** Prints `html` to an A4 PDF and shares it. */
  sharePdf: (pdf: SharedPdf) => Promise<void>;
  copyToClipboard: (text: string) => Promise<void>;
}
