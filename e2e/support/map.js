import { expect } from '@playwright/test';

const CAMERA_ANIMATION_MS = 700;

/** Waits until the camera has stopped and every tile has loaded or failed. */
export async function waitForTiles(page) {
  await expect(page.locator('.pigeon-tiles img').first()).toBeAttached();
  await page.waitForTimeout(CAMERA_ANIMATION_MS);
  await page.waitForFunction(() =>
    [...document.querySelectorAll('.pigeon-tiles img')].every((image) => image.complete),
  );
}

/** Drags the forecast slider to `fraction` of its width. */
export async function dragSlider(page, fraction) {
  const { x, y, width, height } = await page.getByRole('slider').boundingBox();
  await page.mouse.move(x + 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * fraction, y + height / 2, { steps: 4 });
  await page.mouse.up();
}

export async function grantLocation(page, { lat, lng }) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: lat, longitude: lng });
}
