import { test as baseTest, expect } from '@playwright/test';
import { createInstance } from 'i18next';
import { resources } from '../../src/locales/resources';
import { createApiClient } from './apiClient';
import { disableConnectionApi, emulateSafeAreas, getLaunchOptions, storeSession } from './browser';
import { emulateFontScale } from './fontScale';
import { startDevServer, startPreviewServer } from './servers';

const ANIMATION_DURATION_MS = 600;

function createServerFixture(startServer) {
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  async function provideServerUrl({}, provideValue) {
    const { url, stopServer } = await startServer();
    await provideValue(url);
    await stopServer();
  }
  return [provideServerUrl, { scope: 'worker', timeout: 120_000 }];
}

export { expect };

/** Each worker has its own dev server and database, which its tests share. */
export const test = baseTest.extend({
  serverUrl: createServerFixture(startDevServer),
  previewUrl: createServerFixture(startPreviewServer),
  launchOptions: [
    ({ serverUrl }, provideValue) => provideValue(getLaunchOptions(serverUrl)),
    { scope: 'worker' },
  ],
  baseURL: ({ previewUrl }, provideValue) => provideValue(previewUrl),

  fontScale: [1, { option: true }],

  /** Fails the test on an uncaught error in the app. */
  page: async ({ page, fontScale }, provideValue) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    await emulateSafeAreas(page);
    await disableConnectionApi(page);
    if (fontScale !== 1) await page.addInitScript(emulateFontScale, fontScale);
    await provideValue(page);
    expect(pageErrors).toEqual([]);
  },

  /** A page in another browser context: a second phone. */
  secondPage: async ({ browser }, provideValue) => {
    const context = await browser.newContext();
    await provideValue(await context.newPage());
    await context.close();
  },

  /** The dev server's API and dev controls, as a guest. */
  api: ({ serverUrl }, provideValue) => provideValue(createApiClient(serverUrl)),

  /** `createMember({ nickname, role?, page? })` returns `{ user, api }`, and signs `page` in. */
  createMember: ({ api, serverUrl }, provideValue) =>
    provideValue(async ({ page, ...profile }) => {
      const session = await api.post('/dev/sessions', profile);
      if (page) await storeSession(page, session);
      return { ...session, api: createApiClient(serverUrl, session.token) };
    }),

  /** `setClock(isoTime)` sets the server's and the page's clock until the test ends. */
  setClock: async ({ api, page }, provideValue) => {
    await provideValue(async (currentTime) => {
      await api.put('/dev/clock', { currentTime });
      await page.clock.setSystemTime(currentTime);
    });
    await api.put('/dev/clock', { currentTime: new Date() });
  },

  /** The app's translation function in the project's language. */
  t: async ({ locale }, provideValue) => {
    await provideValue(
      await createInstance().init({
        resources,
        lng: locale,
        interpolation: { escapeValue: false },
      }),
    );
  },

  /** `captureScreenshot(name)` writes screenshots/<project>/<name>.png. */
  captureScreenshot: ({ page }, provideValue, { project }) =>
    provideValue(async (name) => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
    }),
});
