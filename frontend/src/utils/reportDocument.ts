/** The page frame and style sheet that every PDF report shares. */

import { createTheme } from '../styles/theme';
import type { Theme } from '../styles/theme';
import { html } from './html';
import type { HtmlFragment } from './html';

interface ReportDocumentOptions {
  workspace: { name: string; accentColor: string };
  title: string;
  subtitle: string;
  body: HtmlFragment;
  /** Rules added after the shared ones. Never user input. */
  css?: string;
}

function createStyleSheet({ colors, tones }: Theme): string {
  const badgeRules = Object.entries(tones).map(
    ([tone, { tint, text }]) => `.badge.${tone} { background: ${tint}; color: ${text}; }`,
  );
  return `
    @page { size: A4; margin: 14mm;
      @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages);
        color: ${colors.textSecondary}; font: 8pt Roboto, sans-serif; } }
    * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { margin: 0; color: ${colors.text}; overflow-wrap: break-word;
      font: 10pt/1.4 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; }
    header { margin-bottom: 14pt; padding-bottom: 10pt; border-bottom: 2pt solid ${tones.accent.solid}; }
    h1, h2, h3, p { margin: 0; }
    h1 { font-size: 20pt; }
    h2 { margin: 16pt 0 6pt; font-size: 13pt; break-after: avoid; }
    h3 { font-size: 11pt; break-after: avoid; }
    table { width: 100%; border-collapse: collapse; }
    tr, img, .card { break-inside: avoid; }
    th, td { padding: 4pt 6pt; border-bottom: 0.5pt solid ${colors.border}; text-align: left; vertical-align: top; }
    th { color: ${colors.textSecondary}; font-size: 8.5pt; font-weight: 600; }
    .workspace { color: ${tones.accent.text}; font-weight: 600; }
    .secondary { color: ${colors.textSecondary}; }
    .number { text-align: right; font-variant-numeric: tabular-nums; }
    .card { margin-bottom: 8pt; padding: 10pt 12pt; border: 0.75pt solid ${colors.border}; border-radius: 8pt; }
    .badge { padding: 1.5pt 6pt; border-radius: 5pt; font-size: 8.5pt; font-weight: 600; white-space: nowrap; }
    ${badgeRules.join('\n')}`;
}

/** Returns the `html` for `SharingAdapter.sharePdf`. */
export function renderReportDocument(options: ReportDocumentOptions): string {
  const { workspace, title, subtitle, body, css = '' } = options;
  const styleSheet = createStyleSheet(createTheme(workspace.accentColor, 'light'));
  const styleElement: HtmlFragment = { markup: `<style>${styleSheet}${css}</style>` };
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body>
        <header>
          <p class="workspace">${workspace.name}</p>
          <h1>${title}</h1>
          <p class="secondary">${subtitle}</p>
        </header>
        ${body}
      </body>
    </html>`.markup;
}
