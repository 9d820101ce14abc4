const { defineConfig } = require('@playwright/test');

const PHONES = {
  'en-390': { locale: 'en-GB', viewport: { width: 390, height: 844 } },
  'en-320': { locale: 'en-GB', viewport: { width: 320, height: 640 } },
  'ko-390': { locale: 'ko-KR', viewport: { width: 390, height: 844 } },
  'ko-320': { locale: 'ko-KR', viewport: { width: 320, height: 640 } },
  'en-430': { locale: 'en-GB', viewport: { width: 430, height: 932 } },
  'large-text': { locale: 'en-GB', viewport: { width: 360, height: 780 }, fontScale: 1.3 },
};

const screenshotProjects = Object.entries(PHONES).map(([name, phone]) => ({
  name,
  testDir: 'e2e/screenshots',
  use: { ...phone, deviceScaleFactor: 2 },
}));

module.exports = defineConfig({
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  use: { hasTouch: true, actionTimeout: 20_000, screenshot: 'only-on-failure' },
  projects: [{ name: 'flows', testDir: 'e2e/flows', use: PHONES['en-390'] }, ...screenshotProjects],
});
