/** The printable sheet of asset labels: 12 to an A4 page, with lines to cut along. */
import QRCode from 'qrcode';

import type { Asset } from '../api';
import { html, type HtmlFragment } from './html';

export const MAX_LABEL_COUNT = 600;

/** Level Q still scans with a quarter of the code scratched or dirty. */
export const QR_ERROR_CORRECTION_LEVEL = 'Q';

// A row of labels is a line box, so the default `widows` of 2 would move a row off a full page.
const STYLE_ELEMENT: HtmlFragment = {
  markup: `<style>
    @page { size: A4; margin: 36pt; }
    body { margin: 0; orphans: 1; widows: 1; font: 0/0 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; }
    .label { display: inline-block; box-sizing: border-box; width: 33.3%; height: 64mm; padding: 2mm 3mm;
      overflow: hidden; border: 0.5pt dashed silver; text-align: center; vertical-align: top; break-inside: avoid; }
    svg { width: 40mm; height: 40mm; }
    p { margin: 0; overflow: hidden; font-size: 8pt; line-height: 1.25; text-overflow: ellipsis; white-space: nowrap; }
    .name { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; font-size: 12pt;
      font-weight: 700; overflow-wrap: anywhere; white-space: normal; }
    .workspace { color: dimgray; }
  </style>`,
};

async function renderLabel(asset: Asset, workspaceName: string): Promise<HtmlFragment> {
  const markup = await QRCode.toString(asset.qrCode, {
    type: 'svg',
    errorCorrectionLevel: QR_ERROR_CORRECTION_LEVEL,
  });
  return html`<div class="label">
    ${{ markup }}
    <p class="name">${asset.name}</p>
    <p>${asset.location}</p>
    <p class="workspace">${workspaceName}</p>
  </div>`;
}

export async function renderLabelSheet(
  assets: readonly Asset[],
  workspaceName: string,
): Promise<string> {
  const labels = await Promise.all(assets.map((asset) => renderLabel(asset, workspaceName)));
  return html`<!doctype html>
    <meta charset="utf-8" />
    <title>Asset labels</title>
    ${STYLE_ELEMENT} ${labels}`.markup;
}
