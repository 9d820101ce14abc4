const { defineConfig } = require('@playwright/test');

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];
const LOCALES = { en: 'en-GB', ko: 'ko-KR' };

const screenshotProjects = Object.entries(LOCALES).flatMap(([language, locale]) =>
  VIEWPORTS.map((viewport) => ({
    name: `${language}-${viewport.width}`,
    testDir: 'e2e/screenshots',
    use: { locale, viewport, deviceScaleFactor: 2 },
  })),
);

module.exports = defineConfig({
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  use: { hasTouch: true, actionTimeout: 20_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'flows', testDir: 'e2e/flows', use: { locale: LOCALES.en, viewport: VIEWPORTS[0] } },
    ...screenshotProjects,
  ],
});
