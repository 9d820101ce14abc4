/** On the sign-in screen, signs in at the dev identity provider as the test login `loginLabel`. */
export async function signInAtProvider(page, t, loginLabel) {
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: t('signIn.continue') }).click();
  const popup = await popupPromise;
  await popup.getByRole('button', { name: loginLabel }).click();
}
