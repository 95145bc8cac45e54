/** The HTML document in which the reader shows a playbook page. */
import type { PlaybookPage } from '../api';
import type { Theme } from '../styles/theme';
import { formatDate } from './formatters';
import { html } from './html';

function createStyleSheet({ colors, tones, isDark }: Theme, bottomInset: number): string {
  return `
    html { color-scheme: ${isDark ? 'dark' : 'light'}; font: 16px Roboto, sans-serif; font: -apple-system-body; }
    body { margin: 0; padding: 24px 20px ${bottomInset + 32}px; line-height: 1.55; overflow-wrap: anywhere;
      background: ${colors.page}; color: ${colors.text}; }
    header { margin-bottom: 20px; padding-bottom: 16px; border-bottom: 1px solid ${colors.border}; }
    header h1 { margin: 0 0 6px; font-size: 1.6rem; }
    header p { margin: 0; font-size: 0.85rem; color: ${colors.textSecondary}; }
    h1, h2, h3, h4, h5, h6 { margin: 1.5em 0 0.4em; font-size: 1.05rem; line-height: 1.25; }
    h1, h2 { font-size: 1.25rem; }
    p, ul, ol { margin: 0 0 0.9em; }
    ul, ol { padding-inline-start: 1.5em; }
    li { margin-bottom: 0.4em; }
    a, li::marker { color: ${tones.accent.text}; font-weight: 600; }
    blockquote { margin: 0 0 0.9em; padding-inline-start: 14px; border-inline-start: 3px solid ${tones.accent.solid}; }
    pre { white-space: pre-wrap; }
    hr { border: 0; border-top: 1px solid ${colors.border}; }
    table { display: block; overflow-x: auto; border-collapse: collapse; overflow-wrap: normal; }
    td, th { padding: 8px; border: 1px solid ${colors.border}; text-align: start; }`;
}

/** The server has sanitized `bodyHtml`. The content security policy also blocks every request. */
export function createPlaybookDocument(
  page: PlaybookPage,
  theme: Theme,
  bottomInset: number,
): string {
  return html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        ${{ markup: `<style>${createStyleSheet(theme, bottomInset)}</style>` }}
      </head>
      <body dir="auto">
        <header>
          <h1>${page.title}</h1>
          <p>Updated ${formatDate(page.updatedAt)}</p>
        </header>
        ${{ markup: page.bodyHtml }}
      </body>
    </html>`.markup;
}
