/** The asset screens and the scanner. An independent decoder reads each QR code from its pixels. */
import assert from 'node:assert/strict';

import jsQR from 'jsqr';
import type { Locator } from 'playwright-core';
import { PNG } from 'pngjs';

import type { Asset } from '../../../src/api';
import type { Preview } from '../Preview';

async function decodeQrCode(element: Locator) {
  const { data, width, height } = PNG.sync.read(await element.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

async function assertQrCodesDecode(preview: Preview, asset: Asset) {
  const screenCode = preview.page.getByLabel(`QR code of ${asset.name}`);
  assert.equal(await decodeQrCode(screenCode), asset.qrCode);

  const [labelSheet] = await Promise.all([
    preview.page.waitForEvent('popup'),
    preview.pressButton('Print label'),
  ]);
  await labelSheet.setViewportSize({ width: 700, height: 1000 });
  assert.equal(await decodeQrCode(labelSheet.locator('.label')), asset.qrCode);
  await labelSheet.close();
}

/** With the demo's own assets, enough labels for three pages. */
async function captureLabelSheet(preview: Preview) {
  const { api } = await preview.server.getSession('admin');
  const bayNames = Array.from({ length: 18 }, (_name, index) => `Warehouse bay ${index + 1}`);
  for (const name of [...bayNames, 'Hydraulic dock leveller with telescopic lip, north wall']) {
    await api.post('/assets', { name, type: 'place', location: 'Main warehouse' });
  }
  await preview.openApp('admin');
  await preview.pressButton('Open menu');
  await preview.pressButton('Assets');
  await preview.pressButton('Print labels');
  await preview.saveScreenshots('labels');
  await preview.pressButton('Assets');
  await preview.pressButton(/^Select all/);
  await preview.pressButton(/^Done/);
  await preview.savePdf(/^Print \d+ labels/, 'labels');
}

export default async function captureAssets(preview: Preview) {
  const { api } = await preview.server.getSession('admin');
  const { items: assets } = (await api.get<{ items: Asset[] }>('/assets')).data;
  const van = assets.find(({ name }) => name === 'Van 3');
  assert.ok(van);

  await preview.openApp('admin');
  await preview.pressButton('Scan QR code');
  await preview.saveScreenshots('scanner');
  const codeField = preview.page.getByLabel('QR code text');
  await codeField.fill('https://example.com');
  await codeField.press('Enter');
  await preview.saveScreenshots('scanner-unknown');
  await codeField.fill(van.qrCode);
  await codeField.press('Enter');
  await preview.saveScreenshots('detail');
  await assertQrCodesDecode(preview, van);
  await preview.pressButton('Edit asset');
  await preview.saveScreenshots('editor');

  await preview.openApp('admin', { arePermissionsDenied: true });
  await preview.pressButton('Scan QR code');
  await preview.saveScreenshots('scanner-denied');
  await preview.pressButton('Search for an asset');
  await preview.saveScreenshots('list');
  await captureLabelSheet(preview);
}
