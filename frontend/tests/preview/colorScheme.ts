/** Switches the emulated colour scheme of a page. */
import type { Page } from 'playwright-core';

export type ColorScheme = 'dark' | 'light';

/**
 * Chromium drops the change event of a MediaQueryList whose `matches` is read before the next
 * frame, and react-native-web reads it on every render. The getter therefore reads a new list.
 */
export function preserveMediaQueryEvents(page: Page) {
  return page.addInitScript(() => {
    const matchMedia = window.matchMedia.bind(window);
    window.matchMedia = (query) =>
      Object.defineProperty(matchMedia(query), 'matches', {
        get() {
          return matchMedia(query).matches;
        },
      });
  });
}

/** Rejects if the app does not apply `colorScheme`, which must differ from the current one. */
export async function switchColorScheme(page: Page, colorScheme: ColorScheme) {
  const previousColor = await page.evaluate(() => document.body.style.backgroundColor);
  await page.emulateMedia({ colorScheme });
  await page.waitForFunction(
    (color) => document.body.style.backgroundColor !== color,
    previousColor,
  );
}
