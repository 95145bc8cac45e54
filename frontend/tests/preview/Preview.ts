/** Drives the preview for one area: opens the app as a member, presses controls, saves screenshots. */
import { join } from 'node:path';

import type { Browser, FileChooser, Page, Request, ViewportSize } from 'playwright-core';

import { API_URL_STORAGE_KEY, PERMISSIONS_DENIED_STORAGE_KEY } from '../../dev/storageKeys';
import { SESSION_TOKEN_KEY } from '../../src/sync/session/sessionStorage';
import type { ApiSession } from '../support/server/apiSession';
import { preserveMediaQueryEvents, switchColorScheme, type ColorScheme } from './colorScheme';
import type { DemoRole, DemoSessions } from './demoSessions';

type Name = string | RegExp;

export interface PreviewOptions {
  browser: Browser;
  server: DemoSessions;
  siteUrl: string;
  viewport: ViewportSize;
  deviceScaleFactor: number;
  outputDirectory: string;
}

export const SAMPLE_PHOTO_PATH = join(__dirname, '../../dev/samples/photo.jpg');
const NOTCHED_INSETS = { top: 47, bottom: 34 };
const SMALL_PHONE_INSETS = { top: 24, bottom: 16 };
const ACTION_TIMEOUT_MS = 20_000;
const SETTLE_DELAY_MS = 120;
const THEME_SETTLE_DELAY_MS = 30;
const SETTLE_TIMEOUT_MS = 3000;

/** Chromium logs these for a refused or offline request, which the app handles. */
const HANDLED_REQUEST_ERROR = /net::ERR_INTERNET_DISCONNECTED|responded with a status of 4\d\d/;

/** Runs in the page. */
async function detectDomChange(delayMs: number) {
  let hasChanged = false;
  const observer = new MutationObserver(() => (hasChanged = true));
  observer.observe(document, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });
  await new Promise((resolve) => setTimeout(resolve, delayMs));
  // On a loaded machine, a running animation may have had no frame during the delay.
  await new Promise(requestAnimationFrame);
  observer.disconnect();
  return hasChanged;
}

export class Preview {
  readonly consoleErrors: string[] = [];
  readonly server: DemoSessions;
  private readonly pendingRequests = new Set<Request>();
  private openPage: Page | undefined;
  private colorScheme: ColorScheme = 'dark';

  constructor(private readonly options: PreviewOptions) {
    this.server = options.server;
  }

  get page() {
    if (!this.openPage) throw new Error('Call openApp before using the page');
    return this.openPage;
  }

  /** Opens a fresh install, signed in as `account`, or signed out when it is null. */
  async openApp(account: DemoRole | ApiSession | null, { arePermissionsDenied = false } = {}) {
    await this.close();
    const { browser, siteUrl, viewport, deviceScaleFactor } = this.options;
    const session = typeof account === 'string' ? await this.server.getSession(account) : account;
    const localStorage = [
      { name: API_URL_STORAGE_KEY, value: this.server.apiUrl },
      { name: 'settings.themeMode', value: 'system' },
      ...(session ? [{ name: SESSION_TOKEN_KEY, value: session.token }] : []),
      ...(arePermissionsDenied ? [{ name: PERMISSIONS_DENIED_STORAGE_KEY, value: 'true' }] : []),
    ];
    this.openPage = await browser.newPage({
      viewport,
      deviceScaleFactor,
      locale: 'en-GB',
      colorScheme: this.colorScheme,
      reducedMotion: 'reduce',
      permissions: ['clipboard-write'],
      storageState: { cookies: [], origins: [{ origin: siteUrl, localStorage }] },
    });
    this.observePage(this.page);
    await preserveMediaQueryEvents(this.page);
    const devTools = await this.page.context().newCDPSession(this.page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: viewport.height > 700 ? NOTCHED_INSETS : SMALL_PHONE_INSETS,
    });
    await this.page.goto(siteUrl);
  }

  /** A string must equal the control's whole name. Of several matches, the topmost is pressed. */
  async pressControl(role: Parameters<Page['getByRole']>[0], name: Name) {
    await this.page.getByRole(role, { name, exact: true }).last().click();
  }

  pressButton(name: Name) {
    return this.pressControl('button', name);
  }

  async fillField(label: Name, text: string) {
    const field = this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
    await field.fill(text);
    await field.blur();
  }

  /** Presses a button that opens the camera or a picker, and answers with `file`, a path or content. */
  async pickFile(
    buttonName: Name,
    file: Parameters<FileChooser['setFiles']>[0] = SAMPLE_PHOTO_PATH,
  ) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton(buttonName),
    ]);
    await chooser.setFiles(file);
  }

  /** Scrolls the topmost visible `text` to the top of its list. */
  async scrollToText(text: Name) {
    const element = this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
    await element.evaluate((node) => node.scrollIntoView());
  }

  setOnline(isOnline: boolean) {
    return this.page.context().setOffline(!isOnline);
  }

  /** Saves `<name>-dark.png` and `<name>-light.png` once the screen has settled. */
  async saveScreenshots(name: string) {
    await this.waitUntilSettled();
    await this.saveScreenshot(name);
    this.colorScheme = this.colorScheme === 'dark' ? 'light' : 'dark';
    await switchColorScheme(this.page, this.colorScheme);
    await this.waitUntilSettled(THEME_SETTLE_DELAY_MS);
    await this.saveScreenshot(name);
  }

  /** Presses a button that shares a PDF, and prints the shared document to `<name>.pdf`. */
  async savePdf(buttonName: Name, name: string) {
    const [documentPage] = await Promise.all([
      this.page.waitForEvent('popup'),
      this.pressButton(buttonName),
    ]);
    await documentPage.waitForLoadState();
    await documentPage.pdf({
      path: join(this.options.outputDirectory, `${name}.pdf`),
      preferCSSPageSize: true,
    });
    await documentPage.close();
  }

  /** Saves `failure.png`, and returns the roles and names that are on screen. */
  async describeFailure() {
    await this.openPage?.screenshot({ path: join(this.options.outputDirectory, 'failure.png') });
    return (await this.openPage?.locator('body').ariaSnapshot()) ?? '';
  }

  async close() {
    await this.openPage?.close();
    this.pendingRequests.clear();
  }

  private async saveScreenshot(name: string) {
    await this.page.screenshot({
      path: join(this.options.outputDirectory, `${name}-${this.colorScheme}.png`),
      animations: 'disabled',
    });
  }

  /** Waits for `delayMs` without a request or a DOM change. A slow upload reaches the timeout. */
  private async waitUntilSettled(delayMs = SETTLE_DELAY_MS) {
    const deadline = Date.now() + SETTLE_TIMEOUT_MS;
    while (Date.now() < deadline) {
      const previousPendingCount = this.pendingRequests.size;
      const hasChanged = await this.page.evaluate(detectDomChange, delayMs);
      if (!hasChanged && previousPendingCount + this.pendingRequests.size === 0) return;
    }
  }

  private observePage(page: Page) {
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    page.on('request', (request) => this.pendingRequests.add(request));
    page.on('requestfinished', (request) => this.pendingRequests.delete(request));
    page.on('requestfailed', (request) => this.pendingRequests.delete(request));
    page.on('pageerror', (error) => this.consoleErrors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const isError = message.type() === 'error' && !HANDLED_REQUEST_ERROR.test(message.text());
      if (isError) this.consoleErrors.push(message.text());
    });
  }
}
