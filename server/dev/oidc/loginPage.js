import { TEST_LOGINS } from './testLogins.js';

export function renderLoginPage() {
  const buttons = TEST_LOGINS.map(
    ({ accountId, label }) => `<button name="accountId" value="${accountId}">${label}</button>`,
  );
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Pitchlight test logins</title>
<style>
  body { max-width: 360px; margin: 48px auto; padding: 0 20px; background: #0a0a0f; color: #f0efe8; font: 16px system-ui; }
  button { width: 100%; margin-top: 12px; padding: 16px; border: 0; border-radius: 30px; background: #e8c76b; color: #15110a; font: 700 16px system-ui; }
</style>
<h1>Test logins</h1>
<p>This identity provider exists only on the development server.</p>
<form method="post">${buttons.join('')}</form>
</html>`;
}
