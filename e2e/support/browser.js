import { execSync } from 'node:child_process';

const NOTCHED_INSETS = { top: 47, bottom: 34 };
const CLASSIC_INSETS = { top: 20, bottom: 0 };

/** Sends the preview's API requests to `serverUrl`, and resolves no host outside loopback. */
export function getLaunchOptions(serverUrl) {
  const hostRules = [
    `MAP localhost:4000 ${new URL(serverUrl).host}`,
    'MAP * ~NOTFOUND',
    'EXCLUDE 127.0.0.1',
  ];
  return {
    executablePath:
      process.env.CHROMIUM_PATH ??
      execSync('command -v chromium || command -v chromium-browser', { encoding: 'utf8' }).trim(),
    args: [`--host-resolver-rules=${hostRules.join(',')}`, '--no-proxy-server', '--disable-gpu'],
  };
}

export async function emulateSafeAreas(page) {
  const session = await page.context().newCDPSession(page);
  const insets = page.viewportSize().height > 800 ? NOTCHED_INSETS : CLASSIC_INSETS;
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/**
 * NetInfo prefers `navigator.connection`, whose change event Chromium does not always send for
 * `setOffline`. Without it, NetInfo listens to the `online` and `offline` events.
 */
export async function disableConnectionApi(page) {
  await page.addInitScript(() => delete Navigator.prototype.connection);
}

/** Stores `session` as the preview does after a sign-in. Call it before opening the app. */
export async function storeSession(page, session) {
  await page.goto('/metadata.json');
  await page.evaluate(({ token, user }) => {
    localStorage.setItem('pitchlight.sessionToken', token);
    localStorage.setItem(
      'pitchlight.currentUser',
      JSON.stringify({ formatVersion: 1, state: user }),
    );
  }, session);
}
